import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { findLastSyncTime } from '@/models/syncQueue';
import type { Replica } from '@/services/database/replica';
import type { StoredResponse } from '@/services/database/responses';
import { fetchAndStore } from '@/services/sync/pull';
import { useConnectivity } from './useConnectivity';
import { type QueryState, useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';

function findStoredResponse<Body>(replica: Replica, path: string): Promise<StoredResponse<Body> | null> {
  return replica.findResponse(path);
}

/**
 * Reads a result that the server calculates. The stored response shows at once and offline; it is fetched again when
 * the screen gains focus and, while it has focus, on reconnect and after each sync of the open organization.
 */
export function useServerQuery<Body>(path: string): QueryState<StoredResponse<Body>> {
  const { workspace } = useSession();
  const { isOnline } = useConnectivity();
  const isFocused = useIsFocused();
  const stored = useReplicaQuery(findStoredResponse<Body>, path);
  const syncedAt = useReplicaQuery(findLastSyncTime).data;
  const { error, refetch } = useQuery({
    queryKey: ['server', path, syncedAt, isOnline],
    queryFn: () => fetchAndStore<Body>(workspace, path),
    enabled: isFocused && syncedAt !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
  return { data: stored.data ?? undefined, error: stored.error ?? error, retry: refetch };
}
