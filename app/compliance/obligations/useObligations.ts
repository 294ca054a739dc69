import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import type { Schemas } from '@/types/api';

export function useObligations(): QueryState<Schemas['ObligationReport']> {
  const query = useServerQuery<Schemas['ObligationReport']>(`/organizations/${useMembership().orgId}/obligations`);
  return { ...query, data: query.data?.body };
}
