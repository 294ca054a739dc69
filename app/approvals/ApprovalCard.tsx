import type { ReactElement } from 'react';
import { APPROVAL_KIND_APPEARANCE } from '@/components/approvals/appearance';
import { ApprovalStatusBadge } from '@/components/approvals/ApprovalStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type ApprovalRequest, isCurrentApprover } from '@/models/approvals';
import { formatDay } from '@/utils/format';
import { joinLines, truncateText } from '@/utils/text';

const MAX_BADGE_LENGTH = 24;

function ProgressBadge({ request }: { request: ApprovalRequest }): ReactElement {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { userId } = useSession().workspace;
  if (request.status !== 'pending') return <ApprovalStatusBadge status={request.status} />;
  if (isCurrentApprover(request, userId)) return <Badge label={t('approvals.steps.yourDecision')} tone="warning" />;
  return (
    <Badge
      icon="hourglass-outline"
      label={truncateText(getMemberName(request.approverIds[request.step]), MAX_BADGE_LENGTH)}
    />
  );
}

export function ApprovalCard({ request }: { request: ApprovalRequest }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, kind, subjectName, jobTitle, effectiveDate } = request;
  const dateKey = kind === 'termination' ? 'approvals.leavesOn' : 'approvals.startsOn';

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={subjectName} />}
        title={subjectName}
        subtitle={joinLines(jobTitle, t(dateKey, { day: formatDay(effectiveDate) }))}
        badges={
          <>
            <Badge {...APPROVAL_KIND_APPEARANCE[kind]} label={t(`approvals.kinds.${kind}`)} />
            <ProgressBadge request={request} />
          </>
        }
        onPress={() => navigation.navigate('ApprovalDetail', { id })}
      />
    </RowGroup>
  );
}
