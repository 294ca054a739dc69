import {
  type InfiniteData,
  keepPreviousData,
  type Query,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { type Page, Replica } from '@/services/database/replica';
import { findActiveMembership } from '@/services/session/sessionManager';
import type { LocalRecord, RecordTypeName } from '@/types/api';
import { useSession } from './useSession';

const PAGE_SIZE = 50;

export interface QueryState<Value> {
  /** Undefined until the first result. */
  data: Value | undefined;
  error: unknown;
  retry(): void;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  loadMore(): void;
}

/** A result with the record types and tables that were read for it. */
interface TrackedResult<Value> {
  value: Value;
  topics: string[];
}

// A release build shortens function names, so cache keys identify a query function by number.
const queryIds = new Map<unknown, number>();

function getQueryId(query: unknown): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}

async function trackResult<Value>(
  replica: Replica,
  query: (replica: Replica) => Promise<Value>,
): Promise<TrackedResult<Value>> {
  const value = await query(replica);
  return { value, topics: [...replica.topics] };
}

/** Runs again the replica queries that read one of `changedTopics`. */
export async function invalidateReplicaQueries(
  queryClient: QueryClient,
  changedTopics: ReadonlySet<string>,
): Promise<void> {
  function isAffected({ queryKey }: Query): boolean {
    const data = queryClient.getQueryData<TrackedResult<unknown> | InfiniteData<TrackedResult<unknown>>>(queryKey);
    const result = data && 'pages' in data ? data.pages[0] : data;
    // A query with no result yet may have read its rows before the change.
    return result?.topics.some((topic) => changedTopics.has(topic)) ?? true;
  }
  const filters = { queryKey: ['replica'], predicate: isAffected };
  // Waits for the running queries. Cancelled by every page of a download, one with several statements would never end.
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters);
}

/** Returns a function that opens the replica, for a single read in an event handler. */
export function useReplicaFactory(): () => Replica {
  const session = useSession();
  const { database, userId } = session.workspace;
  // The queue is also read while no organization is open.
  const orgId = findActiveMembership(session)?.orgId ?? '';
  return useCallback(() => new Replica(database, orgId, userId), [database, orgId, userId]);
}

/**
 * Runs a query of models/, and again whenever a record type that it read changes.
 * `query` must be a module-level function, and `parameters` JSON values: together they are the cache key.
 */
export function useReplicaQuery<Parameters extends unknown[], Value>(
  query: (replica: Replica, ...parameters: Parameters) => Promise<Value>,
  ...parameters: Parameters
): QueryState<Value> {
  const createReplica = useReplicaFactory();
  const { data, error, refetch } = useQuery({
    queryKey: ['replica', createReplica().orgId, getQueryId(query), parameters],
    queryFn: () => trackResult(createReplica(), (replica) => query(replica, ...parameters)),
  });
  return { data: data?.value, error, retry: refetch };
}

/** Like `useReplicaQuery`, for a long list. The previous items stay on screen while `filter` changes. */
export function usePagedReplicaQuery<Filter, Item>(
  query: (replica: Replica, filter: Filter, page: Page) => Promise<Item[]>,
  filter: Filter,
): PagedQueryState<Item> {
  const createReplica = useReplicaFactory();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['replica', createReplica().orgId, getQueryId(query), 'pages', filter],
    queryFn: ({ pageParam }) =>
      trackResult(createReplica(), (replica) => query(replica, filter, { limit: PAGE_SIZE, offset: pageParam })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.value.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.value), [data]);
  return {
    data: items,
    error,
    retry: refetch,
    hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

function findRecord<Type extends RecordTypeName>(
  replica: Replica,
  type: Type,
  id: string | null | undefined,
): Promise<LocalRecord<Type> | null> {
  return replica.findRecord(type, id);
}

/** `data` is null if the replica has no such record. */
export function useRecord<Type extends RecordTypeName>(
  type: Type,
  id: string | null | undefined,
): QueryState<LocalRecord<Type> | null> {
  return useReplicaQuery(findRecord<Type>, type, id);
}
