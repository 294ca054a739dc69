import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { getTerminationSummaryPath } from '@/models/terminations';
import type { Schemas } from '@/types/api';

export function useTerminationSummary(personId: string): QueryState<Schemas['TerminationSummary']> {
  const { orgId } = useMembership();
  const query = useServerQuery<Schemas['TerminationSummary']>(getTerminationSummaryPath(orgId, personId));
  return { ...query, data: query.data?.body };
}
