import sql from 'sql-template-tag';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';

export type ExportRow = Record<string, unknown>;

export function listExportRows({ database, member }: ReadContext, type: RecordType): Promise<ExportRow[]> {
  return database.listRows(sql`SELECT * FROM (${type.selectVisible(member)}) AS record ORDER BY "createdAt", id`);
}
