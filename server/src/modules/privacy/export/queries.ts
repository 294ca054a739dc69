import sql from 'sql-template-tag';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';

export type ExportRow = Record<string, unknown>;

const BATCH_SIZE = 500;

/** Oldest first, with one batch in memory at a time. */
export async function* readExportRows({ database, member }: ReadContext, type: RecordType): AsyncGenerator<ExportRow> {
  const records = sql`(${type.selectVisible(member)}) AS record`;
  const keys = await database.listRows<{ id: string }>(sql`SELECT id FROM ${records} ORDER BY "createdAt", id`);
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const ids = keys.slice(start, start + BATCH_SIZE).map(({ id }) => id);
    yield* await database.listRows<ExportRow>(
      sql`SELECT * FROM ${records} WHERE id = ANY (${ids}) ORDER BY "createdAt", id`,
    );
  }
}
