import sql from 'sql-template-tag';
import { SYSTEM_USER_ID } from '../../../access/members.js';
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

export const medicalNoteType: RecordType<Schemas['MedicalNote']> = {
  name: 'medicalNote',
  table: 'medical_notes',
  parents: [{ type: 'person', column: 'person_id' }],
  hasExclusiveFiles: true,
  getTitle: () => '',
  // The system user has every permission, and what a job produces can reach an admin.
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('medical_notes')}, person_id AS "personId", noted_at AS "notedAt", text,
      file_urls AS "fileUrls"
    FROM medical_notes JOIN people ON people.org_id = medical_notes.org_id AND people.id = person_id
    WHERE medical_notes.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'medicalNote:read')} AND ${member.userId !== SYSTEM_USER_ID}`,
};

export async function upsertMedicalNote(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['MedicalNoteFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO medical_notes (${EDIT_COLUMNS}, person_id, noted_at, text, file_urls)
    VALUES (${listEditValues(edit)}, ${fields.personId}, ${fields.notedAt}, ${fields.text}, ${fields.fileUrls ?? []})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, person_id = excluded.person_id,
      noted_at = excluded.noted_at, text = excluded.text, file_urls = excluded.file_urls`);
}
