import type { QueryState } from '@/hooks/useReplicaQuery';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useMembership } from '@/hooks/useSession';
import type { Schemas } from '@/types/api';

export function useMedicalAccess(): QueryState<Schemas['MedicalAccess']> {
  return useServerQuery(`/organizations/${useMembership().orgId}/medical-access`);
}
