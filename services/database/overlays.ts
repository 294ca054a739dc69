import sql, { type Sql } from 'sql-template-tag';
import type { RecordTypeName, SyncState } from '@/types/api';
import type { Transaction } from './database';
import { deleteRecords, type RecordBody, upsertRecords } from './records';
import { isOneOf } from './replica';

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

interface RecordSet extends Omit<RecordKey, 'id'> {
  ids: string[];
}

interface OverlayRow extends Pick<Overlay, 'id' | 'kind'> {
  fields: string;
  state: string;
  method: string;
}

function isInSet({ orgId, type, ids }: RecordSet): Sql {
  return sql`org_id = ${orgId} AND type = ${type} AND ${isOneOf(sql`id`, ids)}`;
}

function listIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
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

/** Recomputes rows of `records` from their server copies and their overlays in queue order. */
async function rebuildRecords(transaction: Transaction, recordSet: RecordSet): Promise<void> {
  const { orgId, type } = recordSet;
  const copies = await transaction.listRows<{ id: string; body: string | null; isStale: number }>(sql`
    SELECT id, body, is_stale AS isStale FROM server_copies WHERE ${isInSet(recordSet)}`);
  // Materialized, so that a request with many overlays is parsed once.
  const overlayRows = await transaction.listRows<OverlayRow>(sql`
    WITH matches AS (SELECT rowid AS overlay_index, * FROM overlays WHERE ${isInSet(recordSet)}),
    writes AS MATERIALIZED (
      SELECT position, state, request ->> 'method' AS method FROM write_queue
      WHERE position IN (SELECT write_position FROM matches))
    SELECT id, kind, fields, state, method FROM matches JOIN writes ON position = write_position
    ORDER BY position, overlay_index`);
  const overlaysById = new Map<string, OverlayRow[]>(copies.map(({ id }) => [id, []]));
  for (const overlay of overlayRows) overlaysById.get(overlay.id)?.push(overlay);

  const results = copies.map(({ id, body, isStale }) => {
    const overlays = overlaysById.get(id) ?? [];
    const overlaidBody = overlays.reduce<RecordBody | null>(applyOverlay, JSON.parse(body ?? 'null'));
    return { id, isStale, body: overlaidBody, syncState: getSyncState(overlays) };
  });
  for (const syncState of new Set(results.map((result) => result.syncState))) {
    const bodies = results.flatMap((result) => (result.body && result.syncState === syncState ? [result.body] : []));
    await upsertRecords(transaction, orgId, type, bodies, syncState);
  }
  await deleteRecords(transaction, orgId, type, listIds(results.filter(({ body }) => !body)));

  const settled = results.filter(({ syncState }) => syncState === 'synced');
  if (settled.length === 0) return;
  const staleIds = listIds(settled.filter(({ isStale }) => isStale));
  await transaction.execute(sql`DELETE FROM server_copies WHERE ${isInSet({ orgId, type, ids: listIds(settled) })}`);
  await transaction.execute(sql`UPDATE records SET is_stale = 1 WHERE ${isInSet({ orgId, type, ids: staleIds })}`);
}

/** Runs a fixed number of statements per record type, because every statement crosses to native code. */
export async function rebuildOverlaidRecords(transaction: Transaction, keys: RecordKey[]): Promise<void> {
  const recordSets = new Map<string, RecordSet>();
  for (const { orgId, type, id } of keys) {
    const recordSet = recordSets.get(orgId + type) ?? { orgId, type, ids: [] };
    recordSet.ids.push(id);
    recordSets.set(orgId + type, recordSet);
  }
  for (const recordSet of recordSets.values()) await rebuildRecords(transaction, recordSet);
}

export async function addOverlays(
  transaction: Transaction,
  orgId: string,
  writePosition: number,
  overlays: Overlay[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO overlays (write_position, org_id, type, id, kind, fields)
    SELECT ${writePosition}, ${orgId}, value ->> 'type', value ->> 'id', value ->> 'kind', value -> 'fields'
    FROM json_each(${overlays}) ORDER BY key`);
  await transaction.execute(sql`
    INSERT OR IGNORE INTO server_copies (org_id, type, id, is_stale, body)
    SELECT org_id, type, id, coalesce(is_stale, 0), json(body)
    FROM overlays LEFT JOIN records USING (org_id, type, id) WHERE write_position = ${writePosition}`);
  await rebuildOverlaidRecords(transaction, await listOverlaidKeys(transaction, writePosition));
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
  const copies = await transaction.listRows<{ id: string }>(sql`
    SELECT id FROM server_copies WHERE org_id = ${orgId} AND type = ${type}`);
  const copiedIds = new Set(listIds(copies));
  const recordSet = { orgId, type, ids: ids.filter((id) => copiedIds.has(id)) };
  if (recordSet.ids.length === 0) return;
  await transaction.execute(sql`
    UPDATE server_copies SET is_stale = 0,
      body = (SELECT json(body) FROM records WHERE org_id = ${orgId} AND type = ${type} AND id = server_copies.id)
    WHERE ${isInSet(recordSet)}`);
  await rebuildRecords(transaction, recordSet);
}
