import sql, { type Sql } from 'sql-template-tag';
import type { RecordTypeName, SyncState } from '@/types/api';
import type { Transaction } from './database';
import { deleteRecords, type RecordBody, upsertRecords } from './records';

/** The effect that a queued write is expected to have on one record. */
export interface Overlay {
  type: RecordTypeName;
  id: string;
  /** `update` applies only while the record exists. */
  kind: 'create' | 'update' | 'delete';
  fields: object;
}

export interface RecordKey {
  orgId: string;
  type: string;
  id: string;
}

interface OverlayRow extends Pick<Overlay, 'kind'> {
  fields: string;
  state: string;
  method: string;
}

function matchesKey({ orgId, type, id }: RecordKey): Sql {
  return sql`org_id = ${orgId} AND type = ${type} AND id = ${id}`;
}

function applyOverlay(body: RecordBody | null, { kind, fields, state, method }: OverlayRow): RecordBody | null {
  // A refused PUT stays visible so that its form can correct it. A refused command or deletion did not happen.
  if (state === 'rejected' && method !== 'PUT') return body;
  if (kind === 'delete') return null;
  // Once the server has the record, its copy replaces the local guess of the fields that it owns.
  if (kind === 'create') return body ?? JSON.parse(fields);
  return body && { ...body, ...JSON.parse(fields) };
}

function getSyncState(overlays: OverlayRow[]): SyncState {
  if (overlays.some((overlay) => overlay.state === 'rejected')) return 'rejected';
  return overlays.length > 0 ? 'pending' : 'synced';
}

/** Recomputes a row of `records` from its server copy and its overlays in queue order. */
export async function rebuildRecord(transaction: Transaction, key: RecordKey): Promise<void> {
  const [copy] = await transaction.listRows<{ body: string | null; isStale: number }>(sql`
    SELECT body, is_stale AS isStale FROM server_copies WHERE ${matchesKey(key)}`);
  if (!copy) return;
  const overlays = await transaction.listRows<OverlayRow>(sql`
    SELECT kind, fields, state, request ->> 'method' AS method
    FROM (SELECT rowid AS overlay_index, * FROM overlays WHERE ${matchesKey(key)})
    JOIN write_queue ON position = write_position
    ORDER BY position, overlay_index`);

  const body = overlays.reduce<RecordBody | null>(applyOverlay, JSON.parse(copy.body ?? 'null'));
  if (body) await upsertRecords(transaction, key.orgId, key.type, [body], getSyncState(overlays));
  else await deleteRecords(transaction, key.orgId, key.type, [key.id]);

  if (overlays.length > 0) return;
  await transaction.execute(sql`DELETE FROM server_copies WHERE ${matchesKey(key)}`);
  if (copy.isStale) await transaction.execute(sql`UPDATE records SET is_stale = 1 WHERE ${matchesKey(key)}`);
}

export async function addOverlays(
  transaction: Transaction,
  orgId: string,
  writePosition: number,
  overlays: Overlay[],
): Promise<void> {
  for (const { type, id, kind, fields } of overlays) {
    const key = { orgId, type, id };
    await transaction.execute(sql`
      INSERT OR IGNORE INTO server_copies (org_id, type, id, is_stale, body)
      SELECT ${orgId}, ${type}, ${id}, coalesce(max(is_stale), 0), max(body) FROM records WHERE ${matchesKey(key)}`);
    await transaction.execute(sql`
      INSERT INTO overlays (write_position, org_id, type, id, kind, fields)
      VALUES (${writePosition}, ${orgId}, ${type}, ${id}, ${kind}, ${fields})`);
    await rebuildRecord(transaction, key);
  }
}

export function listOverlaidKeys(transaction: Transaction, writePosition: number): Promise<RecordKey[]> {
  return transaction.listRows(
    sql`SELECT DISTINCT org_id AS orgId, type, id FROM overlays WHERE write_position = ${writePosition}`,
  );
}

/** Call after the feed stored or removed `ids` in `records`: moves those with overlays back beneath them. */
export async function reapplyOverlays(
  transaction: Transaction,
  orgId: string,
  type: string,
  ids: string[],
): Promise<void> {
  const keys = await transaction.listRows<RecordKey>(sql`
    SELECT org_id AS orgId, type, id FROM server_copies WHERE org_id = ${orgId} AND type = ${type}`);
  for (const key of keys.filter(({ id }) => ids.includes(id))) {
    await transaction.execute(sql`
      UPDATE server_copies SET is_stale = 0, body = (SELECT body FROM records WHERE ${matchesKey(key)}) WHERE ${matchesKey(key)}`);
    await rebuildRecord(transaction, key);
  }
}
