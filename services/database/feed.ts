import sql from 'sql-template-tag';
import type { Schemas } from '@/types/api';
import type { Reader, Transaction } from './database';
import { reapplyOverlays, rebuildOverlaidRecords, type RecordKey } from './overlays';
import { deleteRecords, upsertRecords } from './records';
import { deleteResponses } from './responses';

export interface FeedState {
  orgId: string;
  cursor: string;
  /** When a pull last reached the end of the feed; null during the first download. */
  syncedAt: string | null;
}

export function listFeedStates(reader: Reader): Promise<FeedState[]> {
  return reader.listRows(sql`SELECT org_id AS orgId, cursor, synced_at AS syncedAt FROM feed_states`);
}

export async function findFeedState(reader: Reader, orgId: string): Promise<FeedState | null> {
  return (await listFeedStates(reader)).find((state) => state.orgId === orgId) ?? null;
}

/** Whether the phone holds one of the records, even beneath an overlay that deletes it. */
export async function hasAnyRecord(
  reader: Reader,
  orgId: string,
  idsByType: Schemas['FeedPage']['removedIds'],
): Promise<boolean> {
  const hasKey = sql`stored.org_id = ${orgId} AND stored.type = types.key AND stored.id = ids.value`;
  const rows = await reader.listRows(sql`
    SELECT 1 FROM json_each(${idsByType}) AS types, json_each(types.value) AS ids
    WHERE EXISTS (SELECT 1 FROM records AS stored WHERE ${hasKey})
      OR EXISTS (SELECT 1 FROM server_copies AS stored WHERE ${hasKey})
    LIMIT 1`);
  return rows.length > 0;
}

/** Records stay readable during a reset. Those that the new download does not repeat are deleted at its end. */
async function markRecordsStale(transaction: Transaction, orgId: string): Promise<void> {
  await transaction.execute(sql`UPDATE records SET is_stale = 1 WHERE org_id = ${orgId}`);
  await transaction.execute(sql`UPDATE server_copies SET is_stale = 1 WHERE org_id = ${orgId}`);
  await deleteResponses(transaction, `/organizations/${orgId}`);
}

async function deleteStaleRecords(transaction: Transaction, orgId: string): Promise<void> {
  const staleRecords = sql`records INDEXED BY stale_records WHERE org_id = ${orgId} AND is_stale = 1`;
  const types = await transaction.listRows<{ type: string }>(sql`SELECT DISTINCT type FROM ${staleRecords}`);
  types.forEach(({ type }) => transaction.markChanged(type));
  if (types.length > 0) await transaction.execute(sql`DELETE FROM ${staleRecords}`);

  const isStaleCopy = sql`org_id = ${orgId} AND is_stale = 1`;
  const keys = await transaction.listRows<RecordKey>(
    sql`SELECT org_id AS orgId, type, id FROM server_copies WHERE ${isStaleCopy}`,
  );
  if (keys.length > 0)
    await transaction.execute(sql`UPDATE server_copies SET body = NULL, is_stale = 0 WHERE ${isStaleCopy}`);
  await rebuildOverlaidRecords(transaction, keys);
}

/** Stores a page together with its cursor. */
export async function applyFeedPage(
  transaction: Transaction,
  orgId: string,
  page: Schemas['FeedPage'],
  now: Date,
): Promise<void> {
  if (page.isReset) await markRecordsStale(transaction, orgId);
  // A stored response can name the person whose data was erased.
  if (page.records.erasure) await deleteResponses(transaction, `/organizations/${orgId}`);
  for (const [type, records] of Object.entries(page.records)) {
    await upsertRecords(transaction, orgId, type, records, 'synced');
    await reapplyOverlays(
      transaction,
      orgId,
      type,
      records.map((record) => record.id),
    );
  }
  for (const [type, ids] of Object.entries(page.removedIds)) {
    await deleteRecords(transaction, orgId, type, ids);
    await reapplyOverlays(transaction, orgId, type, ids);
  }
  if (!page.hasNextPage) await deleteStaleRecords(transaction, orgId);

  await transaction.execute(sql`
    INSERT INTO feed_states (org_id, cursor, synced_at)
    VALUES (${orgId}, ${page.cursor}, ${page.hasNextPage ? null : now.toISOString()})
    ON CONFLICT DO UPDATE SET cursor = excluded.cursor, synced_at = coalesce(excluded.synced_at, synced_at)`);
  transaction.markChanged('feed_states');
}

/** Deletes what the server sent for an organization. Its queued writes and drafts stay. */
export async function clearReplica(transaction: Transaction, orgId: string): Promise<void> {
  await markRecordsStale(transaction, orgId);
  await deleteStaleRecords(transaction, orgId);
  await transaction.execute(sql`DELETE FROM feed_states WHERE org_id = ${orgId}`);
  transaction.markChanged('feed_states');
}
