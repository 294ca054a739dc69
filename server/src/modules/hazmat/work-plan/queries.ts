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

export const workPlanItemType: RecordType<Schemas['WorkPlanItem']> = {
  name: 'workPlanItem',
  table: 'work_plan_items',
  readPermissions: ['workPlanItem:read'],
  getTitle: (item) => item.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('work_plan_items')}, unit_id AS "unitId", year, month, title, notes, status
    FROM work_plan_items
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'workPlanItem:read')}`,
};

export async function upsertWorkPlanItem(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['WorkPlanItemFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO work_plan_items (${EDIT_COLUMNS}, unit_id, year, month, title, notes)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.year}, ${fields.month}, ${fields.title}, ${fields.notes})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, year = excluded.year,
      month = excluded.month, title = excluded.title, notes = excluded.notes`);
}

export async function updateWorkPlanItemStatus(
  { database, member }: WriteContext,
  id: string,
  status: Schemas['WorkPlanItem']['status'],
): Promise<void> {
  await database.execute(
    sql`UPDATE work_plan_items SET status = ${status} WHERE org_id = ${member.orgId} AND id = ${id}`,
  );
}
