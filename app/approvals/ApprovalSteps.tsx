import type { ReactElement } from 'react';
import { Timeline, type TimelineEntry } from '@/components/ui/Timeline';
import { useMemberNames } from '@/hooks/useNames';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { ApprovalRequest } from '@/models/approvals';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

type StepEntry = Omit<TimelineEntry, 'key'>;

interface Props {
  request: ApprovalRequest;
  isSignatureRequired: boolean;
}

export function ApprovalSteps({ request, isSignatureRequired }: Props): ReactElement {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { userId } = useSession().workspace;
  const [currentApproverId, ...laterApproverIds] = request.approverIds.slice(request.step);
  const decisionTime = request.decidedAt ? formatDayAndTime(request.decidedAt) : '';

  function getCurrentEntry(): StepEntry {
    if (currentApproverId !== userId) {
      return {
        icon: 'hourglass-outline',
        tone: 'warning',
        title: getMemberName(currentApproverId),
        subtitle: t('approvals.steps.deciding'),
      };
    }
    const subtitle = t(isSignatureRequired ? 'approvals.steps.signatureRequired' : 'approvals.steps.approveOrReject');
    return { icon: 'create-outline', tone: 'info', title: t('approvals.steps.yourDecision'), subtitle };
  }

  function listRemainingEntries(): StepEntry[] {
    switch (request.status) {
      case 'pending':
        return [
          getCurrentEntry(),
          ...laterApproverIds.map((id): StepEntry => ({
            icon: 'ellipse-outline',
            tone: 'neutral',
            title: getMemberName(id),
            subtitle: t('approvals.steps.later'),
          })),
        ];
      case 'rejected': {
        const title = t('approvals.steps.rejectedBy', { name: getMemberName(currentApproverId) });
        return [{ icon: 'close', tone: 'danger', title, subtitle: `${decisionTime}\n${request.reason}` }];
      }
      case 'withdrawn':
        return [
          {
            icon: 'arrow-undo-outline',
            tone: 'neutral',
            title: t('approvals.statuses.withdrawn'),
            subtitle: decisionTime,
          },
        ];
      case 'approved':
        if (request.approverIds.length > 0) return [];
        return [{ icon: 'checkmark', tone: 'success', title: t('approvals.steps.skipped'), subtitle: decisionTime }];
    }
  }

  const entries: StepEntry[] = [
    {
      icon: 'paper-plane',
      tone: 'neutral',
      title: t('approvals.steps.requestedBy', { name: getMemberName(request.requesterId) }),
      subtitle: formatDayAndTime(request.createdAt),
    },
    ...request.approvedSteps.map(({ approverId, approvedAt, signature }): StepEntry => ({
      icon: 'checkmark',
      tone: 'success',
      title: t('approvals.steps.approvedBy', { name: getMemberName(approverId) }),
      subtitle: joinParts(formatDayAndTime(approvedAt), signature && t('approvals.steps.signed')),
    })),
    ...listRemainingEntries(),
  ];
  return <Timeline entries={entries.map((entry, index) => ({ ...entry, key: String(index) }))} />;
}
