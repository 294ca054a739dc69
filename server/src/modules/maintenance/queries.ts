import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { WriteContext } from '../../sync/context.js';

function isUnattachedSince(cutoff: Date): Sql {
  return sql`greatest(uploaded_at, detached_at) < ${cutoff} AND NOT EXISTS (
    SELECT FROM file_attachments WHERE file_attachments.org_id = files.org_id AND file_id = files.id)`;
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
  await database.execute(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await database.execute(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
}

export function listOrganizationsWithUnattachedFiles(database: Database, cutoff: Date): Promise<{ orgId: string }[]> {
  return database.listRows(sql`SELECT DISTINCT org_id AS "orgId" FROM files WHERE ${isUnattachedSince(cutoff)}`);
}

export function deleteUnattachedFileRows(
  { database, member }: WriteContext,
  cutoff: Date,
): Promise<{ storageKey: string }[]> {
  return database.listRows(sql`
    DELETE FROM files WHERE org_id = ${member.orgId} AND ${isUnattachedSince(cutoff)} RETURNING storage_key AS "storageKey"`);
}

/** A killed instance leaves its running jobs locked, and graphile-worker by itself frees them only after 4 hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '15 minutes'))`);
}

export async function renewRestoreEpoch(database: Database): Promise<void> {
  await database.execute(sql`UPDATE installation SET restore_epoch = DEFAULT`);
}
