import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const responsibilityType: RecordType<Schemas['Responsibility']> = {
  name: 'responsibility',
  table: 'responsibilities',
  readPermissions: ['responsibility:read'],
  parents: [{ type: 'person', column: 'person_id' }],
  getTitle: (responsibility) => responsibility.duty,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('responsibilities')}, person_id AS "personId", kind, duty, assigned_at AS "assignedAt",
      responsibilities.notes, letter_url AS "letterUrl", ended_at AS "endedAt"
    FROM responsibilities
    JOIN people ON people.org_id = responsibilities.org_id AND people.id = person_id
    WHERE responsibilities.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'responsibility:read')}`,
};

/** Whether a current responsibility other than `id` gives the person the same common duty. */
export async function hasDuplicateDuty(
  { database, member }: ReadContext,
  id: string,
  { personId, kind }: Schemas['ResponsibilityFields'],
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM responsibilities
    WHERE org_id = ${member.orgId} AND person_id = ${personId} AND kind = ${kind} AND kind <> 'other' AND id <> ${id}
      AND ended_at IS NULL`);
  return rowCount > 0;
}

export async function upsertResponsibility(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ResponsibilityFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO responsibilities (${EDIT_COLUMNS}, person_id, kind, duty, assigned_at, notes, letter_url)
    VALUES (${listEditValues(edit)}, ${fields.personId}, ${fields.kind ?? 'other'}, ${fields.duty}, ${fields.assignedAt},
      ${fields.notes}, ${fields.letterUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, person_id = excluded.person_id, kind = excluded.kind,
      duty = excluded.duty, assigned_at = excluded.assigned_at, notes = excluded.notes, letter_url = excluded.letter_url,
      ended_at = CASE WHEN responsibilities.person_id = excluded.person_id THEN responsibilities.ended_at END`);
}
