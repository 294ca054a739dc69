import { type ReactElement, useState } from 'react';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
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
  const { id, filedAt, renewalAt, notes } = trademark;

  return (
    <DetailLayout
      title={t('brand.trademarks.detailTitle')}
      type="trademark"
      record={trademark}
      canEdit
      onEdit={() => navigation.navigate('TrademarkForm', { id })}
      deletion={buildTrademarkDeletion(trademark)}
      footer={termYears !== undefined && <RenewalButton trademark={trademark} termYears={termYears} />}
    >
      <RowGroup>
        <TrademarkRow trademark={trademark} />
        <FactRow label={t('brand.trademarkFields.filedAt')} value={filedAt && formatDate(filedAt)} />
        <FactRow label={t('brand.trademarkFields.renewalAt')} value={formatDate(renewalAt)} />
        {notes && <FactRow label={t('brand.trademarkFields.notes')} value={notes} />}
      </RowGroup>
    </DetailLayout>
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
