import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { countSettledWrites, findStoredBody } from '@/models/serverResults';
import { findLastSyncTime } from '@/models/syncQueue';
import { fetchAndStore } from '@/services/sync/pull';
import { useConnectivity } from './useConnectivity';
import { type QueryState, useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';
import { useThrottledValue } from './useThrottledValue';

/**
 * Reads a result that the server calculates. The stored body shows at once and offline. It is fetched again when the
 * screen gains focus and, while it has focus, on reconnect, after each of the user's own queued writes, and after a sync
 * of the open organization. Syncs cause at most one request per `minSyncIntervalMs`.
 */
export function useServerQuery<Body>(path: string, { minSyncIntervalMs = 0 } = {}): QueryState<Body> {
  const { workspace } = useSession();
  const { isOnline } = useConnectivity();
  const isFocused = useIsFocused();
  const stored = useReplicaQuery(findStoredBody<Body>, path);
  const settledWriteCount = useReplicaQuery(countSettledWrites).data;
  // A feed reset or an erasure deletes the stored body, and that sync must replace it at once.
  const syncedAt = useThrottledValue(useReplicaQuery(findLastSyncTime).data, stored.data ? minSyncIntervalMs : 0);
  const { error, refetch } = useQuery({
    queryKey: ['server', path, syncedAt, settledWriteCount, isOnline],
    queryFn: () => fetchAndStore<Body>(workspace, path),
    enabled: isFocused && syncedAt !== undefined && settledWriteCount !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
  return { data: stored.data, error: stored.error ?? error, retry: refetch };
}
