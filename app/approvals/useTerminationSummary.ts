import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import { getTerminationSummaryPath } from '@/models/terminations';
import type { Schemas } from '@/types/api';

export function useTerminationSummary(personId: string): QueryState<Schemas['TerminationSummary']> {
  return useServerQuery(getTerminationSummaryPath(useMembership().orgId, personId));
}
