import { createHash, randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import type { Member } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.js';
import type { Runtime } from '../../runtime.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import { findRecord } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import { executeWrite } from '../../sync/write-path.js';
import { truncateText } from '../../utils/text.js';
import { clearUploaders, type FileRow, findFile, replaceAttachments, upsertFile } from './queries.js';

const CONTENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
const MAX_NAME_LENGTH = 200;

export function getFileUrl(orgId: string, fileId: string): string {
  return `/organizations/${orgId}/files/${fileId}`;
}

export function getFileId(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export async function storeFile(
  runtime: Runtime,
  uploader: Pick<Member, 'orgId' | 'userId'>,
  upload: { id: string; name: string; bytes: Uint8Array },
): Promise<Schemas['StoredFile']> {
  const { id, bytes } = upload;
  // The detector throws on a truncated container.
  const contentType = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (!contentType || !CONTENT_TYPES.includes(contentType)) {
    throw new ValidationError({ field: 'file', code: 'file_type_unsupported', message: 'must be a JPEG, PNG or PDF' });
  }
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const file = { id, name: truncateText(upload.name, MAX_NAME_LENGTH), contentType, byteCount: bytes.length, sha256 };

  // A new key for each upload, so that neither a second upload nor a concurrent purge can touch these bytes.
  const uploadKey = `${uploader.orgId}/${randomUUID()}`;
  await runtime.fileStorage.writeFile(uploadKey, bytes);
  let storedKey: string | undefined;
  try {
    // Assigned before the commit: if the commit's outcome is unknown, the bytes must stay.
    await executeWrite(runtime, uploader, async (context) => (storedKey = await upsertFile(context, file, uploadKey)));
  } finally {
    if (storedKey !== uploadKey) await runtime.fileStorage.deleteFile(uploadKey);
  }
  if (!storedKey) throw new ConflictError('file_immutable', `File ${id} exists with different content.`);
  return { ...file, url: getFileUrl(uploader.orgId, id) };
}

async function canReadFile(context: ReadContext, file: FileRow): Promise<boolean> {
  if (file.attachments.length === 0) return file.uploadedBy === context.member.userId;
  for (const { recordType, recordId } of file.attachments) {
    const type = context.registry.recordTypes.get(recordType);
    if (type && (await findRecord(context, type, recordId))) return true;
  }
  return false;
}

/** A file is readable with any record that it is attached to, and by its uploader until then. */
export async function getReadableFile(context: ReadContext, id: string): Promise<FileRow> {
  const file = await findFile(context, id);
  if (!file || !(await canReadFile(context, file))) throw new NotFoundError('file', id);
  return file;
}

async function canAttachFile(
  context: ReadContext,
  file: FileRow,
  type: RecordType,
  recordId: string,
): Promise<boolean> {
  const isHeldExclusively = file.attachments.some(
    ({ recordType }) => recordType !== type.name && context.registry.recordTypes.get(recordType)?.hasExclusiveFiles,
  );
  if (isHeldExclusively) return false;
  // An offline edit can still list a file that a concurrent edit removed from the same record.
  const wasAttached = file.detachedFrom === `${type.name}:${recordId}`;
  return wasAttached || file.uploadedBy === context.member.userId || canReadFile(context, file);
}

/** Makes `urls` the record's complete set of files. Null and undefined entries are skipped. */
export async function attachFiles(
  context: WriteContext,
  type: RecordType,
  recordId: string,
  urls: (string | null | undefined)[],
): Promise<void> {
  const fileIds: string[] = [];
  for (const url of urls) {
    if (!url) continue;
    const fileId = getFileId(url);
    const file = url === getFileUrl(context.member.orgId, fileId) ? await findFile(context, fileId) : undefined;
    if (!file || !(await canAttachFile(context, file, type, recordId))) {
      throw new ConflictError('file_missing', `File ${url} is not uploaded or not accessible.`);
    }
    fileIds.push(fileId);
  }
  await replaceAttachments(context, type.name, recordId, fileIds);
  // Otherwise an uploader who loses access to the record could still attach its file, or download it once detached.
  if (type.hasExclusiveFiles) await clearUploaders(context, fileIds);
}
