import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../../access/members.js';
import { isInScope } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { isHeldBy, NOTES_WITH_PEOPLE } from '../medical-notes/queries.js';

type ColleagueAccess = Omit<Schemas['MedicalColleague'], 'id' | 'name' | 'email' | 'firmName'>;

/** SQL condition: no active physician holds the row of `medical_notes`. */
const IS_ORPHANED = sql`NOT EXISTS (
  SELECT FROM active_members
  WHERE active_members.org_id = medical_notes.org_id AND role = 'physician' AND ${isHeldBy(sql`user_id`)})`;

/** Selects the ids of the notes in the unit scope of `reader` that meet `condition`. */
function selectNoteIds(reader: Member, condition: Sql): Sql {
  return sql`
    SELECT medical_notes.id FROM ${NOTES_WITH_PEOPLE}
    WHERE medical_notes.org_id = ${reader.orgId} AND ${isInScope(reader, sql`people.unit_id`)} AND ${condition}`;
}

function selectGrantableNoteIds(grantor: Member, reader: Member): Sql {
  return selectNoteIds(
    reader,
    sql`${isInScope(grantor, sql`people.unit_id`)} AND ${isHeldBy(grantor.userId)} AND NOT ${isHeldBy(reader.userId)}`,
  );
}

/** Ignores unit scopes, so that an admin cannot prevent a revocation. */
function selectRevocableNoteIds(grantor: Member, reader: Member): Sql {
  return sql`
    SELECT note_id FROM medical_note_readers
    WHERE org_id = ${reader.orgId} AND reader_id = ${reader.userId} AND ${grantor.userId} = ANY (grantor_ids)`;
}

function isSubscription(author: Member, reader: Member): Sql {
  return sql`org_id = ${author.orgId} AND author_id = ${author.userId} AND reader_id = ${reader.userId}`;
}

export function getColleagueAccess({ database, member }: ReadContext, colleague: Member): Promise<ColleagueAccess> {
  return database.getRow(sql`
    SELECT status = 'active' AS "hasJoined",
      (SELECT count(*) FROM (${selectGrantableNoteIds(member, colleague)}) AS notes) AS "grantableNoteCount",
      (SELECT count(*) FROM (${selectRevocableNoteIds(member, colleague)}) AS notes) AS "revocableNoteCount",
      EXISTS (SELECT FROM medical_note_subscriptions WHERE ${isSubscription(member, colleague)}) AS "isSubscribed",
      EXISTS (
        SELECT FROM medical_notes
        WHERE org_id = ${member.orgId} AND ${isHeldBy(colleague.userId)} AND NOT ${isHeldBy(member.userId)}
      ) AS "hasOtherNotes"
    FROM memberships WHERE org_id = ${member.orgId} AND id = ${colleague.userId}`);
}

export async function hasOrphanedNotes({ database, member }: ReadContext): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT FROM medical_notes WHERE org_id = ${member.orgId} AND ${IS_ORPHANED} LIMIT 1`);
  return rowCount > 0;
}

export async function hasLockedOwnNotes({ database, member }: ReadContext): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT FROM medical_notes
    WHERE org_id = ${member.orgId} AND created_by = ${member.userId} AND NOT ${isHeldBy(member.userId)} LIMIT 1`);
  return rowCount > 0;
}

/** Resolves to the number of granted notes. */
export function insertReaderOfGrantableNotes({ database, member }: WriteContext, reader: Member): Promise<number> {
  return database.execute(sql`
    INSERT INTO medical_note_readers (org_id, note_id, reader_id, grantor_ids)
    SELECT ${member.orgId}, notes.id, ${reader.userId}, grantor.grantor_ids || ${member.userId}::uuid
    FROM (${selectGrantableNoteIds(member, reader)}) AS notes
    LEFT JOIN medical_note_readers AS grantor
      ON grantor.org_id = ${member.orgId} AND grantor.note_id = notes.id AND grantor.reader_id = ${member.userId}`);
}

/** Resolves to the number of granted notes. */
export function insertReaderOfOrphanedNotes({ database }: WriteContext, reader: Member): Promise<number> {
  return database.execute(sql`
    INSERT INTO medical_note_readers (org_id, note_id, reader_id)
    SELECT ${reader.orgId}, id, ${reader.userId} FROM (${selectNoteIds(reader, IS_ORPHANED)}) AS notes`);
}

export async function insertAuthorAsReader({ database, member }: WriteContext, noteId: string): Promise<void> {
  await database.execute(sql`
    INSERT INTO medical_note_readers (org_id, note_id, reader_id) VALUES (${member.orgId}, ${noteId}, ${member.userId})`);
}

/** Does nothing if the note is outside the unit scope of `reader`. */
export async function insertReaderOfNote(
  { database, member }: WriteContext,
  reader: Member,
  noteId: string,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO medical_note_readers (org_id, note_id, reader_id, grantor_ids)
    SELECT ${reader.orgId}, id, ${reader.userId}, ARRAY[${member.userId}::uuid]
    FROM (${selectNoteIds(reader, sql`medical_notes.id = ${noteId}`)}) AS notes`);
}

/** Also deletes the rows of those who received the notes through `reader`. Resolves to the deleted row count. */
export function deleteReaderOfRevocableNotes({ database, member }: WriteContext, reader: Member): Promise<number> {
  return database.execute(sql`
    DELETE FROM medical_note_readers
    WHERE org_id = ${member.orgId} AND note_id IN (${selectRevocableNoteIds(member, reader)})
      AND ${reader.userId} = ANY (reader_id || grantor_ids)`);
}

export async function listSubscriberIds({ database, member }: ReadContext): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT reader_id AS id FROM medical_note_subscriptions WHERE org_id = ${member.orgId} AND author_id = ${member.userId}`);
  return rows.map(({ id }) => id);
}

/** Resolves to false if the subscription already had that state. */
export async function updateSubscription(
  { database, member }: WriteContext,
  reader: Member,
  isSubscribed: boolean,
): Promise<boolean> {
  const rowCount = await database.execute(
    isSubscribed
      ? sql`
        INSERT INTO medical_note_subscriptions (org_id, author_id, reader_id)
        VALUES (${member.orgId}, ${member.userId}, ${reader.userId}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM medical_note_subscriptions WHERE ${isSubscription(member, reader)}`,
  );
  return rowCount > 0;
}
