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

export const checklistType: RecordType<Schemas['Checklist']> = {
  name: 'checklist',
  table: 'checklists',
  readPermissions: ['safetyChecklist:read', 'hazmatChecklist:read'],
  getTitle: (checklist) => checklist.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('checklists')}, module, unit_id AS "unitId", name, interval_months AS "intervalMonths",
      starter_key AS "starterKey", is_archived AS "isArchived", sections
    FROM checklists
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      (module = 'safety' AND ${isPermitted(member, 'safetyChecklist:read')})
      OR (module = 'hazmat' AND ${isPermitted(member, 'hazmatChecklist:read')}))`,
};

export async function upsertChecklist(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ChecklistFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO checklists (${EDIT_COLUMNS}, module, unit_id, name, interval_months, starter_key, is_archived, sections)
    VALUES (${listEditValues(edit)}, ${fields.module}, ${fields.unitId}, ${fields.name}, ${fields.intervalMonths},
      ${fields.starterKey}, ${fields.isArchived ?? false}, ${JSON.stringify(fields.sections)})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, name = excluded.name,
      interval_months = excluded.interval_months, starter_key = excluded.starter_key,
      is_archived = excluded.is_archived, sections = excluded.sections`);
}
