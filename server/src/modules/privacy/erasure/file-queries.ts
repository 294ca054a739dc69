import sql from 'sql-template-tag';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { type RecordReference, refersToAny } from './search-queries.js';

export async function countAttachedFiles(
  { database, member }: ReadContext,
  records: RecordReference[],
): Promise<number> {
  const { fileCount } = await database.getRow<{ fileCount: number }>(sql`
    SELECT count(DISTINCT file_id) AS "fileCount" FROM file_attachments
    WHERE org_id = ${member.orgId} AND ${refersToAny(records)}`);
  return fileCount;
}

/** Resolves to the ids of the records' files, with those that only their audit events still name. */
export async function detachRecordFiles(
  { database, member }: WriteContext,
  records: RecordReference[],
): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    WITH detached AS (
      DELETE FROM file_attachments WHERE org_id = ${member.orgId} AND ${refersToAny(records)} RETURNING file_id
    )
    SELECT file_id AS id FROM detached
    UNION
    SELECT captures[1]::uuid
    FROM audit_events, regexp_matches(field_changes::text, '/files/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})', 'g') AS captures
    WHERE org_id = ${member.orgId} AND ${refersToAny(records)}`);
  return rows.map(({ id }) => id);
}

export async function listSignatureFileIds({ database, member }: ReadContext, signerIds: string[]): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT right(signature ->> 'url', 36) AS id
    FROM (
      SELECT signature FROM risk_analyses WHERE org_id = ${member.orgId}
      UNION ALL
      SELECT step -> 'signature' FROM approval_requests, jsonb_array_elements(approved_steps) AS step
      WHERE org_id = ${member.orgId}
    ) AS signatures
    WHERE signature ->> 'signerId' = ANY (${signerIds})`);
  return rows.map(({ id }) => id);
}

/** The approvals stay, with their approver and time. `fileIds` are the signers' signature images. */
export async function detachSignatures(
  { database, member }: WriteContext,
  signerIds: string[],
  fileIds: string[],
): Promise<void> {
  const isOwnStep = sql`step -> 'signature' ->> 'signerId' = ANY (${signerIds})`;
  await database.execute(sql`
    WITH analyses AS (
      UPDATE risk_analyses SET signature = NULL WHERE org_id = ${member.orgId} AND signature ->> 'signerId' = ANY (${signerIds})
    ), requests AS (
      UPDATE approval_requests SET approved_steps = (
        SELECT jsonb_agg(CASE WHEN ${isOwnStep} THEN step || '{"signature": null}' ELSE step END ORDER BY step_index)
        FROM jsonb_array_elements(approved_steps) WITH ORDINALITY AS steps (step, step_index))
      WHERE org_id = ${member.orgId} AND EXISTS (SELECT FROM jsonb_array_elements(approved_steps) AS step WHERE ${isOwnStep})
    )
    DELETE FROM file_attachments WHERE org_id = ${member.orgId} AND file_id = ANY (${fileIds})`);
}

/**
 * Deletes the rows of the unattached files that meet one of the criteria, and moves their storage keys to the outbox.
 * `nameSource` is a regular expression.
 */
export async function deleteUnattachedFiles(
  { database, member }: WriteContext,
  { ids, uploaderIds, nameSource }: { ids: string[]; uploaderIds: string[]; nameSource: string },
): Promise<void> {
  await database.execute(sql`
    WITH deleted AS (
      DELETE FROM files
      WHERE org_id = ${member.orgId} AND (id = ANY (${ids}) OR uploaded_by = ANY (${uploaderIds}) OR name ~ ${nameSource})
        AND NOT EXISTS (SELECT FROM file_attachments WHERE org_id = files.org_id AND file_id = files.id)
      RETURNING storage_key
    )
    INSERT INTO pending_file_deletions SELECT storage_key FROM deleted`);
}
