import sql from 'sql-template-tag';
import type { Database } from '../../../database/database.js';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces the user's earlier code. */
export async function upsertSignInCode(
  database: Database,
  userId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sign_in_codes (user_id, code_hash, expires_at) VALUES (${userId}, ${codeHash}, ${expiresAt})
    ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts one attempt and expires the code on a match, in one statement, so that parallel requests cannot reuse it. */
export async function redeemSignInCode(
  database: Database,
  userId: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const attempt = await database.findRow<{ isMatch: boolean }>(sql`
    UPDATE sign_in_codes
    SET attempt_count = attempt_count + 1,
      expires_at = CASE WHEN code_hash = ${codeHash} THEN '-infinity' ELSE expires_at END
    WHERE user_id = ${userId} AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPT_COUNT}
    RETURNING code_hash = ${codeHash} AS "isMatch"`);
  return attempt?.isMatch ?? false;
}
