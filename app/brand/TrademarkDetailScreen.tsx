import { type ReactElement, useState } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { findRegulations } from '@/models/regulations';
import { buildTrademarkDeletion, buildTrademarkRenewal, type Trademark } from '@/models/trademarks';
import type { ScreenProps } from '@/types/navigation';
import { addToDate } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { TrademarkRow } from './TrademarkRow';

function RenewalButton({ trademark, termYears }: { trademark: Trademark; termYears: number }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  const nextRenewalAt = addToDate(trademark.renewalAt, termYears, 'year');
  const renewal = useOperation(() => queueWrite(buildTrademarkRenewal(trademark, nextRenewalAt)), t('common.saved'));
  const label = t('brand.trademarks.renew');
  return (
    <>
      <Button label={label} icon="refresh" isBusy={renewal.isRunning} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="refresh"
        title={trademark.name}
        message={t('brand.trademarks.renewMessage', { date: formatDate(nextRenewalAt) })}
        confirm={{ label, onPress: renewal.run }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function TrademarkDetail({ trademark }: { trademark: Trademark }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const termYears = useReplicaQuery(findRegulations).data?.trademarkTermYears;
  const deleteAction = useDeleteAction(buildTrademarkDeletion(trademark));
  const { id, filedAt, renewalAt, notes } = trademark;

  return (
    <Screen
      title={t('brand.trademarks.detailTitle')}
      actions={[
        {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('TrademarkForm', { id }),
        },
        deleteAction,
      ]}
      footer={termYears !== undefined && <RenewalButton trademark={trademark} termYears={termYears} />}
    >
      <ScreenContent>
        <SyncNotice state={trademark.syncState} />
        <RowGroup>
          <TrademarkRow trademark={trademark} />
          <FactRow label={t('brand.trademarkFields.filedAt')} value={filedAt && formatDate(filedAt)} />
          <FactRow label={t('brand.trademarkFields.renewalAt')} value={formatDate(renewalAt)} />
          {notes && <FactRow label={t('brand.trademarkFields.notes')} value={notes} />}
        </RowGroup>
        <RecordHistory type="trademark" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function TrademarkDetailScreen({ route }: ScreenProps<'TrademarkDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="trademark" id={route.params.id} title={t('brand.trademarks.detailTitle')}>
      {(trademark) => <TrademarkDetail trademark={trademark} />}
    </RecordLoader>
  );
}
