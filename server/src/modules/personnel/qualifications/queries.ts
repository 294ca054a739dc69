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
import { updateSupersededRows } from '../supersession-queries.js';

const QUALIFICATIONS_WITH_PEOPLE = sql`
  qualifications JOIN people ON people.org_id = qualifications.org_id AND people.id = person_id`;

export const qualificationType: RecordType<Schemas['Qualification']> = {
  name: 'qualification',
  table: 'qualifications',
  readPermissions: ['qualification:read'],
  parents: [{ type: 'person', column: 'person_id' }],
  getTitle: (qualification) => qualification.kind,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('qualifications')}, person_id AS "personId", kind, number, expires_at AS "expiresAt",
      is_superseded AS "isSuperseded"
    FROM ${QUALIFICATIONS_WITH_PEOPLE}
    WHERE qualifications.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'qualification:read')}`,
};

export const qualificationDeadlineSource: DeadlineSource = {
  kind: 'qualificationExpiry',
  recordType: qualificationType,
  label: { en: 'Qualification expiry', tr: 'Yeterlilik belgesi bitişi' },
  selectDeadlines: sql`
    SELECT qualifications.org_id, qualifications.id AS record_id, people.unit_id, kind || ' · ' || full_name AS title,
      qualifications.created_by AS recipient_id, expires_at AS due_date, NULL::timestamptz AS due_at
    FROM ${QUALIFICATIONS_WITH_PEOPLE}
    WHERE expires_at IS NOT NULL AND NOT is_superseded AND is_identified_employee`,
};

export async function upsertQualification(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['QualificationFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO qualifications (${EDIT_COLUMNS}, person_id, kind, number, expires_at)
    VALUES (${listEditValues(edit)}, ${fields.personId}, ${fields.kind.trim()}, ${fields.number}, ${fields.expiresAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, person_id = excluded.person_id, kind = excluded.kind,
      number = excluded.number, expires_at = excluded.expires_at`);
}

/** Of each person's qualifications of one kind, only the one that lasts longest is current. */
export function updateSupersededQualifications(context: WriteContext, personIds: string[]): Promise<void> {
  const rule = {
    table: 'qualifications',
    partitionBy: sql`person_id, lower(kind COLLATE "tr-x-icu")`,
    orderBy: sql`expires_at DESC NULLS FIRST`,
  };
  return updateSupersededRows(context, rule, personIds);
}
