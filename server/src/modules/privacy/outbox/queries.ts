import sql from 'sql-template-tag';
import type { Language } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import type { WriteContext } from '../../../sync/context.js';
import { addToInstant } from '../../../utils/dates.js';

// Bounds how long an undeliverable address is kept.
const MAIL_RETRY_DAYS = 30;

export interface ResultMail {
  orgId: string;
  requestId: string;
  email: string;
  language: Language;
  orgName: string | null;
  /** Null for a completed request. */
  refusalReason: string | null;
}

/** The mail is in the language of the account that has `email`, else in the admin's. */
export async function insertResultMail(
  { database, member, now }: WriteContext,
  requestId: string,
  email: string,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO pending_result_mails (org_id, request_id, email, language, expires_at)
    VALUES (${member.orgId}, ${requestId}, ${email},
      coalesce((SELECT language FROM users WHERE email = ${email}), ${member.language}),
      ${addToInstant(now, MAIL_RETRY_DAYS, 'day')})`);
}

export async function deleteExpiredResultMails(database: Database, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM pending_result_mails WHERE expires_at <= ${now}`);
}

export function listResultMails(database: Database): Promise<ResultMail[]> {
  return database.listRows(sql`
    SELECT mail.org_id AS "orgId", request_id AS "requestId", mail.email, language, organizations.name AS "orgName",
      refusal_reason AS "refusalReason"
    FROM pending_result_mails AS mail
    JOIN deletion_requests AS request ON request.org_id = mail.org_id AND request.id = request_id
    JOIN organizations ON organizations.id = mail.org_id`);
}

/** Deletes the row. Resolves to false if another transaction has claimed it. A rollback releases the claim. */
export async function claimResultMail(database: Database, { orgId, requestId }: ResultMail): Promise<boolean> {
  const rowCount = await database.execute(sql`
    DELETE FROM pending_result_mails WHERE (org_id, request_id) IN (
      SELECT org_id, request_id FROM pending_result_mails WHERE org_id = ${orgId} AND request_id = ${requestId}
      FOR UPDATE SKIP LOCKED)`);
  return rowCount === 1;
}

export function listFileDeletions(database: Database): Promise<{ storageKey: string }[]> {
  return database.listRows(sql`SELECT storage_key AS "storageKey" FROM pending_file_deletions`);
}

export async function deleteFileDeletion(database: Database, storageKey: string): Promise<void> {
  await database.execute(sql`DELETE FROM pending_file_deletions WHERE storage_key = ${storageKey}`);
}
