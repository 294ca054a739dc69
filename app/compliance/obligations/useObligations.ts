import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import type { Schemas } from '@/types/api';

// The server reads every employee for this result, and every write of any member causes a sync.
const SUMMARY_SYNC_INTERVAL_MS = 60_000;

export function useObligations(options?: { minSyncIntervalMs: number }): QueryState<Schemas['ObligationReport']> {
  return useServerQuery(`/organizations/${useMembership().orgId}/obligations`, options);
}

/** For a card or tile, which stays on screen for long. Other members' writes reach it within a minute. */
export function useWorkplaceSummaries(): Schemas['Workplace'][] {
  return useObligations({ minSyncIntervalMs: SUMMARY_SYNC_INTERVAL_MS }).data?.workplaces ?? [];
}
