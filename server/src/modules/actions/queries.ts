import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../access/members.js';
import { isInScope, isPermitted } from '../../access/queries.js';
import { isInViewerScope } from '../../access/viewer-queries.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';

export type ActionProgress = Pick<Schemas['Action'], 'status' | 'completedAt' | 'closedAt' | 'returnCount'>;

const IS_UNFINISHED = sql`status IN ('open', 'inProgress')`;

function isReadableInModule(member: Member, module: Schemas['ServiceModule']): Sql {
  return sql`(module = ${module} AND (
    ${isPermitted(member, `${module}Action:read`)}
    OR (${isPermitted(member, `${module}Action:readOwn`)} AND owner_user_id = ${member.userId})
    OR (${isPermitted(member, `${module}Action:write`)} AND created_by = ${member.userId})))`;
}

export const actionType: RecordType<Schemas['Action']> = {
  name: 'action',
  table: 'actions',
  getTitle: (action) => action.description,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('actions')}, module, unit_id AS "unitId", source_type AS "sourceType",
      source_id AS "sourceId", description, kind, priority, owner_user_id AS "ownerUserId", due_at AS "dueAt",
      photo_urls AS "photoUrls", status, completed_at AS "completedAt", closed_at AS "closedAt",
      return_count AS "returnCount"
    FROM actions
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}
      AND (${isReadableInModule(member, 'safety')} OR ${isReadableInModule(member, 'hazmat')})`,
};

export const SELECT_ACTION_DEADLINES = sql`
  SELECT org_id, id AS record_id, unit_id, description AS title, owner_user_id AS recipient_id, due_at AS due_date,
    NULL::timestamptz AS due_at
  FROM actions WHERE ${IS_UNFINISHED}`;

export function selectOverdueActionIds(module: Schemas['ServiceModule']): Sql {
  return sql`
    SELECT id FROM actions
    WHERE org_id = viewer.org_id AND module = ${module} AND ${IS_UNFINISHED} AND due_at < viewer.today
      AND ${isInViewerScope(sql`unit_id`)}
    ORDER BY due_at, id`;
}

/** An update leaves the module and the source unchanged. */
export async function upsertAction(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ActionFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO actions (${EDIT_COLUMNS}, module, unit_id, source_type, source_id, description, kind, priority,
      owner_user_id, due_at, photo_urls)
    VALUES (${listEditValues(edit)}, ${fields.module}, ${fields.unitId}, ${fields.sourceType}, ${fields.sourceId},
      ${fields.description}, ${fields.kind ?? 'corrective'}, ${fields.priority ?? 'medium'}, ${fields.ownerUserId},
      ${fields.dueAt}, ${fields.photoUrls ?? []})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id,
      description = excluded.description, kind = excluded.kind, priority = excluded.priority,
      owner_user_id = excluded.owner_user_id, due_at = excluded.due_at, photo_urls = excluded.photo_urls`);
}

export async function updateActionProgress(
  { database, member }: WriteContext,
  id: string,
  { status, completedAt, closedAt, returnCount }: ActionProgress,
): Promise<void> {
  await database.execute(sql`
    UPDATE actions SET status = ${status}, completed_at = ${completedAt}, closed_at = ${closedAt},
      return_count = ${returnCount}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}
