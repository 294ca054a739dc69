import sql, { type Sql } from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { RecordTypeName, Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const candidateType: RecordType<Schemas['Candidate']> = {
  name: 'candidate',
  table: 'candidates',
  readPermissions: ['recruitment:manage'],
  getTitle: (candidate) => candidate.fullName,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('candidates')}, unit_id AS "unitId", full_name AS "fullName", email, phone,
      cv_url AS "cvUrl", notes
    FROM candidates
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'recruitment:manage')}`,
};

export async function upsertCandidate(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['CandidateFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO candidates (${EDIT_COLUMNS}, unit_id, full_name, email, phone, cv_url, notes)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.fullName}, ${fields.email}, ${fields.phone},
      ${fields.cvUrl}, ${fields.notes})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, full_name = excluded.full_name,
      email = excluded.email, phone = excluded.phone, cv_url = excluded.cv_url, notes = excluded.notes`);
}

/** Those of `fields` that, by the audit log, were set on the candidate later than on the personnel file. */
export async function filterNewerCandidateFields<Field extends string>(
  { database, member }: ReadContext,
  fields: readonly Field[],
  { candidateId, personId }: { candidateId: string; personId: string },
): Promise<Field[]> {
  const selectLastEventId = (recordTypes: RecordTypeName[], recordId: string): Sql => sql`
    SELECT coalesce(max(id), 0) FROM audit_events
    WHERE org_id = ${member.orgId} AND record_type = ANY (${recordTypes}) AND record_id = ${recordId}
      AND (action = 'create' OR (action IN ('update', 'import') AND field_changes ? field)
        -- An import that creates a person lists no fields.
        OR (action = 'import' AND field_changes = '{}'))`;
  const rows = await database.listRows<{ field: Field }>(sql`
    SELECT field FROM unnest(${fields}::text[]) AS field
    WHERE (${selectLastEventId(['candidate'], candidateId)}) > (${selectLastEventId(['person', 'personIdentity'], personId)})`);
  return rows.map(({ field }) => field);
}
