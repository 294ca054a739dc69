import type { ReactElement } from 'react';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { COMPLIANCE_TONES, findDashboard } from '@/models/dashboard';
import { Badge } from './ui/Badge';

export function OrganizationScore({ orgId }: { orgId: string }): ReactElement | null {
  const dashboard = useReplicaQuery(findDashboard, orgId).data;
  return dashboard ? (
    <Badge label={String(dashboard.score)} tone={COMPLIANCE_TONES[dashboard.complianceLevel]} />
  ) : null;
}
