import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type AuditEvent, type AuditEventFilter, fetchAuditEvents } from '@/models/auditEvents';
import { useConnectivity } from './useConnectivity';
import { type PagedQueryState, useReplicaFactory } from './useReplicaQuery';
import { useSession } from './useSession';

/**
 * Fetches audit events, and again on reconnect or when `revision` changes. They are never stored on the phone, so that
 * a deleted or anonymized record leaves no earlier values there.
 */
export function useAuditEvents(filter: AuditEventFilter, revision?: unknown): PagedQueryState<AuditEvent> {
  const { api } = useSession().workspace;
  const { isOnline } = useConnectivity();
  const createReplica = useReplicaFactory();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: ['auditEvents', createReplica().orgId, filter, revision],
    queryFn: ({ pageParam }) => fetchAuditEvents(api, createReplica(), filter, pageParam || undefined),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextBeforeId,
    enabled: isOnline,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const events = useMemo(() => data?.pages.flatMap((page) => page.events), [data]);
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return { data: events, error, retry: refetch, loadMore, hasNextPage };
}
