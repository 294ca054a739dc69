import sql, { raw } from 'sql-template-tag';
import type { Schemas } from '../../api.js';
import type { ReadContext } from '../../sync/context.js';
import type { RecordType } from '../../sync/record-type.js';

/** Ignores visibility, so that a record of a disabled module is refused as `module_disabled` rather than 404. */
export async function findRecordModule(
  { database, member }: ReadContext,
  type: RecordType,
  id: string,
): Promise<Schemas['ServiceModule'] | undefined> {
  const row = await database.findRow<{ module: Schemas['ServiceModule'] }>(sql`
    SELECT module FROM ${raw(type.table)} WHERE org_id = ${member.orgId} AND id = ${id}`);
  return row?.module;
}
