import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const postingType: RecordType<Schemas['Posting']> = {
  name: 'posting',
  table: 'postings',
  readPermissions: ['posting:read'],
  getTitle: (posting) => posting.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('postings')}, unit_id AS "unitId", title, description, opening_count AS "openingCount", status
    FROM postings
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'posting:read')}`,
};

export async function upsertPosting(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['PostingFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO postings (${EDIT_COLUMNS}, unit_id, title, description, opening_count)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.title}, ${fields.description}, ${fields.openingCount ?? 1})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, title = excluded.title,
      description = excluded.description, opening_count = excluded.opening_count`);
}

export async function updatePostingStatus(
  { database, member }: WriteContext,
  id: string,
  status: Schemas['Posting']['status'],
): Promise<void> {
  await database.execute(sql`UPDATE postings SET status = ${status} WHERE org_id = ${member.orgId} AND id = ${id}`);
}
