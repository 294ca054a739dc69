import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { type ApprovalRequest, buildApprovalCommand, findEligibleApprovers } from '@/models/approvals';
import { ApproverPickerSheet } from './ApproverPickerSheet';

/** Names the first remaining approver who can no longer decide, and lets an admin replace them. */
export function AbsentApproverNotice({ request }: { request: ApprovalRequest }): ReactElement | null {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { sendOnline } = useWrites();
  const canReplace = usePermission('approvalPolicy:write');
  const [isPicking, setIsPicking] = useState(false);
  const members = useReplicaQuery(findEligibleApprovers, request.kind, request.unitId).data;
  const approverId = request.approverIds.slice(request.step).find((id) => !members?.some((member) => member.id === id));
  const replacement = useOperation(
    (replacementId: string) =>
      sendOnline(buildApprovalCommand(request, 'replace-approver', { approverId, replacementId })),
    t('approvals.replaced'),
  );
  if (!members) return null;

  return (
    <>
      {approverId && (
        <Banner
          tone="warning"
          message={t('approvals.absentApprover', { name: getMemberName(approverId) })}
          action={canReplace && { label: t('approvals.replace'), onPress: () => setIsPicking(true) }}
        />
      )}
      <ApproverPickerSheet
        isVisible={isPicking}
        members={members}
        onSelect={replacement.run}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
