import sql from 'sql-template-tag';
import type { WriteContext } from '../../../sync/context.js';

interface NoteRedaction {
  /** The notes whose text, history, notifications or file names are redacted. */
  noteIds: string[];
  /** The redacted values of notes and notifications, by `table:id` and column. */
  valuesByKey: Record<string, Record<string, unknown>>;
}

/**
 * Updates every note of the organization and every notification of a note exactly once, redacted or not. The ids and
 * sequence numbers in the admin's feed therefore do not reveal which notes, or how many, hold the searched text.
 */
export async function rewriteMedicalNotes(
  { database, member }: WriteContext,
  { noteIds, valuesByKey }: NoteRedaction,
): Promise<void> {
  const values = sql`${JSON.stringify(valuesByKey)}::jsonb`;
  await database.execute(sql`
    UPDATE medical_notes
    SET text = coalesce(${values} -> ('medical_notes:' || id) ->> 'text', text),
      version = version + (id = ANY (${noteIds}))::integer
    WHERE org_id = ${member.orgId}`);
  await database.execute(sql`
    UPDATE changes SET redacted_version = version FROM medical_notes
    WHERE medical_notes.org_id = ${member.orgId} AND id = ANY (${noteIds})
      AND changes.org_id = medical_notes.org_id AND record_type = 'medicalNote' AND record_id = id`);
  await database.execute(sql`
    UPDATE notifications SET field_changes = coalesce(${values} -> ('notifications:' || id) -> 'field_changes', field_changes)
    WHERE org_id = ${member.orgId} AND link_type = 'medicalNote'`);
}
