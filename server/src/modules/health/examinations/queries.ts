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
import type { DeadlineSource } from '../../manifest.js';
import { updateSupersededRows } from '../../personnel/supersession-queries.js';

const EXAMINATIONS_WITH_PEOPLE = sql`
  examinations JOIN people ON people.org_id = examinations.org_id AND people.id = person_id`;

export const examinationType: RecordType<Schemas['Examination']> = {
  name: 'examination',
  table: 'examinations',
  readPermissions: ['examination:read'],
  parents: [{ type: 'person', column: 'person_id' }],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('examinations')}, person_id AS "personId", kind, examined_at AS "examinedAt", result,
      restrictions, next_due_at AS "nextDueAt"
    FROM ${EXAMINATIONS_WITH_PEOPLE}
    WHERE examinations.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'examination:read')}`,
};

export const examinationDeadlineSource: DeadlineSource = {
  kind: 'examinationDue',
  recordType: examinationType,
  label: { en: 'Health examination', tr: 'Sağlık muayenesi' },
  selectDeadlines: sql`
    SELECT examinations.org_id, examinations.id AS record_id, people.unit_id, full_name AS title,
      examinations.created_by AS recipient_id, next_due_at AS due_date, NULL::timestamptz AS due_at
    FROM ${EXAMINATIONS_WITH_PEOPLE}
    WHERE NOT is_superseded AND is_identified_employee`,
};

export async function upsertExamination(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ExaminationFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO examinations (${EDIT_COLUMNS}, person_id, kind, examined_at, result, restrictions, next_due_at)
    VALUES (${listEditValues(edit)}, ${fields.personId}, ${fields.kind}, ${fields.examinedAt}, ${fields.result},
      ${fields.restrictions}, ${fields.nextDueAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, person_id = excluded.person_id, kind = excluded.kind,
      examined_at = excluded.examined_at, result = excluded.result, restrictions = excluded.restrictions,
      next_due_at = excluded.next_due_at`);
}

/** Of each person's examinations, only the newest is current. */
export function updateSupersededExaminations(context: WriteContext, personIds: string[]): Promise<void> {
  const rule = { table: 'examinations', partitionBy: sql`person_id`, orderBy: sql`examined_at DESC` };
  return updateSupersededRows(context, rule, personIds);
}
