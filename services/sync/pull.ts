import { applyFeedPage, clearReplica, findFeedState, listFeedStates } from '@/services/database/feed';
import { deleteOtherPortfolioEntries } from '@/services/database/portfolio';
import { findResponse, storeResponse } from '@/services/database/responses';
import { deleteWrite, listAcknowledgedWrites } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { SyncContext } from './context';

const PAGE_SIZE = 2000;

type PullContext = Pick<SyncContext, 'api' | 'database' | 'getNow'>;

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

/** Fetches and stores the organization's next feed page. */
export async function pullPage({ api, database, getNow }: PullContext, orgId: string): Promise<Schemas['FeedPage']> {
  // Read before the request: only a write acknowledged by now is certain to be in the feed's last page.
  const acknowledgedWrites = await listAcknowledgedWrites(database, orgId);
  const cursor = (await findFeedState(database, orgId))?.cursor;
  const page = await api.request<Schemas['FeedPage']>({
    url: `/organizations/${orgId}/changes`,
    params: { cursor, limit: PAGE_SIZE },
  });

  await database.runTransaction(async (transaction) => {
    await applyFeedPage(transaction, orgId, page, getNow());
    if (page.hasNextPage) return;
    for (const write of acknowledgedWrites) await deleteWrite(transaction, write.position);
  });
  return page;
}

/** Deletes the replica, portfolio entry and downloaded files of every organization except `keptOrgIds`. */
export async function clearOtherReplicas({ database, files }: SyncContext, keptOrgIds: string[]): Promise<void> {
  await deleteOtherPortfolioEntries(database, keptOrgIds);
  const removedStates = (await listFeedStates(database)).filter((state) => !keptOrgIds.includes(state.orgId));
  for (const { orgId } of removedStates) {
    await database.runTransaction(async (transaction) => {
      for (const write of await listAcknowledgedWrites(transaction, orgId))
        await deleteWrite(transaction, write.position);
      await clearReplica(transaction, orgId);
    });
  }
  if (removedStates.length > 0) await files.deleteUnreferencedFiles();
}
