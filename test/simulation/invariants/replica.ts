import sql from 'sql-template-tag';
import type { Reader } from '@/services/database/database';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';

interface RecordKey {
  type: string;
  id: string;
}

function formatKey({ type, id }: RecordKey): string {
  return `${type} ${id}`;
}

function listOverlaidKeys(writes: QueuedWrite[]): string[] {
  return writes.flatMap(({ request }) => request.overlays.map(formatKey));
}

/** The overlays and server copies that belong to none of the unsent `writes`. */
export async function listOrphanedOverlays(reader: Reader, writes: QueuedWrite[]): Promise<string[]> {
  const overlaidKeys = listOverlaidKeys(writes);
  const rows = await reader.listRows<RecordKey>(
    sql`SELECT type, id FROM overlays UNION SELECT type, id FROM server_copies`,
  );
  return rows
    .map(formatKey)
    .filter((key) => !overlaidKeys.includes(key))
    .map((key) => `${key} has an overlay or server copy without an unsent write.`);
}

/** Compares the records of every type with a first download, except those that the unsent `writes` overlay. */
export async function listReplicaDifferences(
  reader: Reader,
  writes: QueuedWrite[],
  firstDownload: Schemas['FeedPage']['records'],
): Promise<string[]> {
  const rows = await reader.listRows<RecordKey & { syncState: string; body: string }>(sql`
    SELECT type, id, sync_state AS syncState, json(body) AS body FROM records`);
  const actual = new Map(rows.map((row) => [formatKey(row), `${row.syncState} ${row.body}`]));
  const expected = new Map(
    Object.entries(firstDownload).flatMap(([type, records]) =>
      records.map((record) => [formatKey({ type, id: record.id }), `synced ${JSON.stringify(record)}`] as const),
    ),
  );
  const overlaidKeys = listOverlaidKeys(writes);
  return [...new Set([...actual.keys(), ...expected.keys()])]
    .filter((key) => !overlaidKeys.includes(key) && actual.get(key) !== expected.get(key))
    .map((key) => `${key} differs from a first download: ${actual.get(key)}; expected ${expected.get(key)}.`);
}
