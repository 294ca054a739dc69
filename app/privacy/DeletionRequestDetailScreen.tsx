import { type ReactElement, useState } from 'react';
import { ReasonSheet } from '@/components/ReasonSheet';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildRequestRefusal, buildRequestWithdrawal, type DeletionRequest } from '@/models/deletionRequests';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { DeletionRequestCard } from './DeletionRequestCard';

const OPTIONAL_FIELDS = ['email', 'nationalId', 'phone', 'note'] as const;

function RequestFacts({ request }: { request: DeletionRequest }): ReactElement {
  const t = useTranslate();
  const { dueAt, closedAt } = request;
  return (
    <RowGroup>
      <FactRow label={t('privacy.fields.dueAt')} value={formatDate(dueAt)} />
      {closedAt && <FactRow label={t('privacy.detail.closedAt')} value={formatDate(closedAt)} />}
      {OPTIONAL_FIELDS.filter((field) => request[field]).map((field) => (
        <FactRow key={field} label={t(`privacy.fields.${field}`)} value={request[field]} />
      ))}
    </RowGroup>
  );
}

function DecisionButtons({ id }: { id: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <>
      <Button label={t('privacy.detail.review')} onPress={() => navigation.navigate('ErasureReview', { id })} />
      <Button label={t('privacy.detail.decline')} variant="secondary" onPress={() => setIsDeclining(true)} />
      <ReasonSheet
        isVisible={isDeclining}
        tone="danger"
        title={t('privacy.detail.declineTitle')}
        label={t('privacy.detail.reason')}
        submitLabel={t('privacy.detail.decline')}
        suggestions={[t('privacy.detail.identityReason'), t('privacy.detail.retentionReason')]}
        onSubmit={(reason) => sendOnline(buildRequestRefusal(id, reason))}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}

function DeletionRequestDetail({ request }: { request: DeletionRequest }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const canManage = usePermission('deletionRequest:manage');
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const withdrawal = useOperation(() => queueWrite(buildRequestWithdrawal(request)), t('privacy.detail.withdrawn'));
  const { id, status, refusalReason, syncState } = request;
  const isPending = status === 'pending';
  const withdrawAction: SheetAction = {
    label: t('privacy.detail.withdraw'),
    icon: 'arrow-undo-outline',
    onPress: () => setIsWithdrawing(true),
  };
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('DeletionRequestForm', { id }),
  };

  return (
    <Screen
      title={t('privacy.detail.title')}
      actions={isPending ? [editAction, withdrawAction] : undefined}
      footer={
        isPending && (canManage ? <DecisionButtons id={id} /> : <Button {...withdrawAction} variant="secondary" />)
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <DeletionRequestCard request={request} />
        {isPending && !canManage && syncState === 'synced' && (
          <Banner tone="info" message={t('privacy.detail.waiting')} />
        )}
        {status === 'completed' && <Banner tone="success" message={t('privacy.detail.completed')} />}
        {refusalReason && <Banner tone="danger" title={t('privacy.detail.refusalTitle')} message={refusalReason} />}
        <RequestFacts request={request} />
        <RecordHistory type="deletionRequest" id={id} />
      </ScreenContent>
      <ConfirmSheet
        isVisible={isWithdrawing}
        icon="arrow-undo-outline"
        title={withdrawAction.label}
        message={t('privacy.detail.withdrawMessage')}
        confirm={{ label: withdrawAction.label, onPress: withdrawal.run }}
        onClose={() => setIsWithdrawing(false)}
      />
    </Screen>
  );
}

export function DeletionRequestDetailScreen({ route }: ScreenProps<'DeletionRequestDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="deletionRequest" id={route.params.id} title={t('privacy.detail.title')}>
      {(request) => <DeletionRequestDetail request={request} />}
    </RecordLoader>
  );
}
