import sql from 'sql-template-tag';
import { REPLICA_HINTS } from '@/services/api/schemas';
import type { SyncState } from '@/types/api';
import { foldText, toSortKey } from '@/utils/text';
import type { Transaction } from './database';
import { isOneOf } from './replica';

export type RecordBody = Record<string, unknown>;

export async function upsertRecords(
  transaction: Transaction,
  orgId: string,
  type: string,
  records: RecordBody[],
  syncState: SyncState,
): Promise<void> {
  const searchFields = REPLICA_HINTS[type]?.['x-search-fields'] ?? [];
  const rows = records.map((record) => {
    const texts = searchFields.map((field) => String(record[field] ?? ''));
    return [record.id, toSortKey(texts[0] ?? ''), foldText(texts.join(' ')), record];
  });
  // One statement per page: every call crosses to native code. WHERE true tells the parser that ON starts the upsert.
  // Materialized, because json_each serializes an element again for each use of `value`.
  await transaction.execute(sql`
    WITH entries AS MATERIALIZED (SELECT jsonb(value) AS entry FROM json_each(${rows}))
    INSERT INTO records (org_id, type, sync_state, id, sort_key, search_text, body)
    SELECT ${orgId}, ${type}, ${syncState}, entry ->> 0, entry ->> 1, entry ->> 2, jsonb_extract(entry, '$[3]')
    FROM entries WHERE true
    ON CONFLICT DO UPDATE SET sync_state = excluded.sync_state, is_stale = 0, sort_key = excluded.sort_key,
      search_text = excluded.search_text, body = excluded.body`);
  transaction.markChanged(type);
}

export async function deleteRecords(
  transaction: Transaction,
  orgId: string,
  type: string,
  ids: string[],
): Promise<void> {
  const rowCount = await transaction.execute(sql`
    DELETE FROM records WHERE org_id = ${orgId} AND type = ${type} AND ${isOneOf(sql`id`, ids)}`);
  if (rowCount > 0) transaction.markChanged(type);
}
