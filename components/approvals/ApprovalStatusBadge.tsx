import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import type { ApprovalRequest } from '@/models/approvals';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', withdrawn: 'neutral' } as const;

export function ApprovalStatusBadge({ status }: Pick<ApprovalRequest, 'status'>): ReactElement {
  const t = useTranslate();
  return <Badge label={t(`approvals.statuses.${status}`)} tone={TONES[status]} />;
}
