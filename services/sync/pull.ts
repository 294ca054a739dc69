import { applyFeedPage, findFeedState, hasAnyRecord } from '@/services/database/feed';
import { findResponse, storeResponse } from '@/services/database/responses';
import { deleteWrite, listAcknowledgedWrites, type QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { SyncContext } from './context';

const PAGE_SIZE = 2000;
// On Android a timeout covers the whole transfer, and a full page on a weak signal exceeds the default.
const PAGE_TIMEOUT_MS = 60_000;

type PullContext = Pick<SyncContext, 'api' | 'database' | 'getNow'>;

interface FetchedPage {
  page: Schemas['FeedPage'];
  acknowledgedWrites: QueuedWrite[];
}

/** `removedIds` also names changed records that the member never saw; `hasRemovedRecords` ignores those. */
export type StoredPage = Schemas['FeedPage'] & { hasRemovedRecords: boolean };

interface PullOptions {
  onStored(page: StoredPage): void;
  /** Called before each download after the first. */
  shouldPause(): boolean;
}

/** Fetches `path`, and stores the response for offline use. */
export async function fetchAndStore<Body>({ api, database, getNow }: PullContext, path: string): Promise<Body> {
  const body = await api.request<Body>({ url: path });
  await storeResponse(database, path, body, getNow());
  return body;
}

/** Stores the dashboard only if its figures changed, because several lists read its ids and would query again. */
export async function pullDashboard({ api, database, getNow }: PullContext, orgId: string): Promise<void> {
  const path = `/organizations/${orgId}/dashboard`;
  const dashboard = await api.request<Schemas['Dashboard']>({ url: path });
  const stored = await findResponse<Schemas['Dashboard']>(database, path);
  if (JSON.stringify({ ...stored?.body, calculatedAt: dashboard.calculatedAt }) === JSON.stringify(dashboard)) return;
  await storeResponse(database, path, dashboard, getNow());
}

async function fetchPage({ api, database }: PullContext, orgId: string, cursor?: string): Promise<FetchedPage> {
  // Read before the request: only a write acknowledged by now is certain to be in the feed's last page.
  const acknowledgedWrites = await listAcknowledgedWrites(database, orgId);
  const page = await api.request<Schemas['FeedPage']>({
    url: `/organizations/${orgId}/changes`,
    params: { cursor, limit: PAGE_SIZE },
    timeout: PAGE_TIMEOUT_MS,
  });
  return { page, acknowledgedWrites };
}

function storePage(
  { database, getNow }: PullContext,
  orgId: string,
  { page, acknowledgedWrites }: FetchedPage,
): Promise<StoredPage> {
  return database.runTransaction(async (transaction) => {
    const hasRemovedRecords = await hasAnyRecord(transaction, orgId, page.removedIds);
    await applyFeedPage(transaction, orgId, page, getNow());
    if (!page.hasNextPage) for (const write of acknowledgedWrites) await deleteWrite(transaction, write.position);
    return { ...page, hasRemovedRecords };
  });
}

/** Stores each feed page while the next one downloads. Resolves to whether it reached the end of the feed. */
export async function pullPages(context: PullContext, orgId: string, options: PullOptions): Promise<boolean> {
  let fetchedPage = await fetchPage(context, orgId, (await findFeedState(context.database, orgId))?.cursor);
  for (;;) {
    const { cursor, hasNextPage } = fetchedPage.page;
    const nextDownload = hasNextPage && !options.shouldPause() ? fetchPage(context, orgId, cursor) : undefined;
    // Prevents an unhandled rejection until the download is awaited.
    nextDownload?.catch(() => {});
    options.onStored(await storePage(context, orgId, fetchedPage));
    if (!nextDownload) return !hasNextPage;
    fetchedPage = await nextDownload;
  }
}
