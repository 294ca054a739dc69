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
