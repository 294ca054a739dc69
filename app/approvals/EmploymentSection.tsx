import { type ReactElement, useState } from 'react';
import { ApprovalSection } from '@/components/approvals/ApprovalSection';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { listPersonRequests } from '@/models/approvals';
import { buildTerminationCancellation } from '@/models/terminations';

/** The personnel file's hire and termination requests, and the start of a termination. */
export function EmploymentSection({ personId }: { personId: string }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const person = useRecord('person', personId).data;
  const requests = useReplicaQuery(listPersonRequests, personId).data ?? [];
  const canRequest = useCanEdit('termination:request', person);
  const canCancel = usePermission('termination:cancel');
  const [isCancelling, setIsCancelling] = useState(false);
  const cancellation = useOperation(
    () => sendOnline(buildTerminationCancellation(personId)),
    t('termination.cancelled'),
  );
  if (!person) return null;

  const isTerminationScheduled = person.status === 'terminationPending' && person.terminationDate !== null;
  return (
    <>
      <ApprovalSection requests={requests} />
      {canRequest && person.status === 'active' && (
        <Button
          label={t('termination.request')}
          icon="exit-outline"
          variant="danger"
          onPress={() => navigation.navigate('TerminationForm', { personId })}
        />
      )}
      {canCancel && isTerminationScheduled && (
        <Button
          label={t('termination.cancel')}
          icon="arrow-undo-outline"
          variant="secondary"
          isBusy={cancellation.isRunning}
          onPress={() => setIsCancelling(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isCancelling}
        title={t('termination.cancelTitle')}
        message={t('termination.cancelMessage', { name: person.fullName })}
        confirm={{ label: t('termination.cancel'), onPress: cancellation.run }}
        cancelLabel={t('common.close')}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
