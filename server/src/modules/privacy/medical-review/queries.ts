import sql from 'sql-template-tag';
import type { Member } from '../../../access/members.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { medicalNoteType } from '../../health/medical-notes/queries.js';

/** Leaves `version` unchanged, so queued edits still apply. Resolves to the ids of the notes that exist. */
export async function addPendingRedactions(
  { database, member }: WriteContext,
  redactions: { noteId: string; text: string }[],
): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    UPDATE medical_notes SET pending_redactions = ARRAY(SELECT DISTINCT unnest(pending_redactions || added.texts) ORDER BY 1)
    FROM (
      SELECT "noteId", array_agg(text) AS texts
      FROM jsonb_to_recordset(${JSON.stringify(redactions)}) AS redaction ("noteId" uuid, text text) GROUP BY "noteId"
    ) AS added
    WHERE org_id = ${member.orgId} AND id = added."noteId"
    RETURNING id`);
  return rows.map(({ id }) => id);
}

export async function deletePendingRedactions(
  { database, member }: WriteContext,
  noteId: string,
  texts: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE medical_notes SET pending_redactions = nullif(
      ARRAY(SELECT unnest(pending_redactions) EXCEPT SELECT unnest(${texts}::text[]) ORDER BY 1), '{}')
    WHERE org_id = ${member.orgId} AND id = ${noteId}`);
}

/** One of `noteIds` that `reader` may read. */
export async function findReadableNoteId(
  { database }: ReadContext,
  reader: Member,
  noteIds: string[],
): Promise<string | undefined> {
  const row = await database.findRow<{ id: string }>(sql`
    SELECT id FROM (${medicalNoteType.selectVisible(reader)}) AS note WHERE id = ANY (${noteIds}) LIMIT 1`);
  return row?.id;
}
