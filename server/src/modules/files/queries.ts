import sql from 'sql-template-tag';
import type { RecordTypeName, Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';

export type FileMetadata = Omit<Schemas['StoredFile'], 'url'>;

export interface FileRow extends FileMetadata {
  storageKey: string;
  /** Null once the file has been attached to a record whose type has exclusive files. */
  uploadedBy: string | null;
  /** `type:id` of the last record that an edit removed the file from. */
  detachedFrom: string | null;
  attachments: { recordType: string; recordId: string }[];
}

export function findFile({ database, member }: ReadContext, id: string): Promise<FileRow | undefined> {
  return database.findRow(sql`
    SELECT id, name, content_type AS "contentType", byte_count AS "byteCount", sha256, uploaded_by AS "uploadedBy",
      storage_key AS "storageKey", detached_from AS "detachedFrom",
      ARRAY(
        SELECT json_build_object('recordType', record_type, 'recordId', record_id)
        FROM file_attachments WHERE org_id = files.org_id AND file_id = files.id
      ) AS attachments
    FROM files WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Resolves to the row's storage key, which a repeated upload leaves as it is, or to undefined if the bytes differ. */
export async function upsertFile(
  { database, member, now }: WriteContext,
  file: FileMetadata,
  storageKey: string,
): Promise<string | undefined> {
  const row = await database.findRow<{ storageKey: string }>(sql`
    INSERT INTO files (org_id, id, name, content_type, byte_count, sha256, storage_key, uploaded_by, uploaded_at)
    VALUES (${member.orgId}, ${file.id}, ${file.name}, ${file.contentType}, ${file.byteCount}, ${file.sha256},
      ${storageKey}, ${member.userId}, ${now})
    ON CONFLICT (org_id, id) DO UPDATE SET uploaded_by = excluded.uploaded_by, uploaded_at = excluded.uploaded_at
    WHERE files.sha256 = excluded.sha256
    RETURNING storage_key AS "storageKey"`);
  return row?.storageKey;
}

/** Uploading the same bytes again sets the uploader anew. */
export async function clearUploaders({ database, member }: WriteContext, fileIds: string[]): Promise<void> {
  await database.execute(
    sql`UPDATE files SET uploaded_by = NULL WHERE org_id = ${member.orgId} AND id = ANY (${fileIds})`,
  );
}

export async function replaceAttachments(
  { database, member, now }: WriteContext,
  recordType: RecordTypeName,
  recordId: string,
  fileIds: string[],
): Promise<void> {
  await database.execute(sql`
    WITH detached AS (
      DELETE FROM file_attachments
      WHERE org_id = ${member.orgId} AND record_type = ${recordType} AND record_id = ${recordId}
        AND file_id <> ALL (${fileIds}::uuid[])
      RETURNING file_id, record_type || ':' || record_id AS record_key
    ), marked AS (
      UPDATE files SET detached_from = record_key, detached_at = ${now}
      FROM detached WHERE files.org_id = ${member.orgId} AND files.id = detached.file_id
    )
    INSERT INTO file_attachments (org_id, record_type, record_id, file_id)
    SELECT ${member.orgId}, ${recordType}, ${recordId}, unnest(${fileIds}::uuid[])
    ON CONFLICT DO NOTHING`);
}
