import sql, { type Sql } from 'sql-template-tag';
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

export const NOTES_WITH_PEOPLE = sql`
  medical_notes JOIN people ON people.org_id = medical_notes.org_id AND people.id = person_id`;

/** SQL condition: `userId` is a reader of the row of `medical_notes`. Role and unit scope apply in addition. */
export function isHeldBy(userId: string | Sql): Sql {
  return sql`EXISTS (
    SELECT FROM medical_note_readers
    WHERE org_id = medical_notes.org_id AND note_id = medical_notes.id AND reader_id = ${userId})`;
}

export const medicalNoteType: RecordType<Schemas['MedicalNote']> = {
  name: 'medicalNote',
  table: 'medical_notes',
  readPermissions: ['medicalNote:read'],
  parents: [{ type: 'person', column: 'person_id' }],
  hasExclusiveFiles: true,
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('medical_notes')}, person_id AS "personId", noted_at AS "notedAt", text,
      file_urls AS "fileUrls", pending_redactions AS "pendingRedactions"
    FROM ${NOTES_WITH_PEOPLE}
    WHERE medical_notes.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'medicalNote:read')} AND ${isHeldBy(member.userId)}`,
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
