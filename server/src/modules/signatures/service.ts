import { createHash } from 'node:crypto';
import type { ModuleName, Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import type { RecordType } from '../../sync/record-type.js';
import { getRecord } from '../../sync/records.js';
import { findFile } from '../files/queries.js';
import { attachFiles, getFileId } from '../files/service.js';
import { organizationType } from '../organization/profile/queries.js';

interface SignatureRequest {
  /** The module whose setting decides whether a signature is required. */
  module: ModuleName;
  /** The image is attached to this record, so its readers can download it. */
  record: { type: RecordType; id: string };
  /** The values that the signer approves. */
  content: object;
  signatureUrl: string | null | undefined;
  /** The record's other files, which stay attached. */
  otherFileUrls?: (string | null | undefined)[];
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

export function calculateContentHash(content: object): string {
  return createHash('sha256').update(JSON.stringify(content, sortObjectKeys)).digest('hex');
}

/** An image that is attached already could be an earlier signature, the member's own or another signer's. */
async function requireNewOwnImage(context: ReadContext, url: string): Promise<void> {
  const file = await findFile(context, getFileId(url));
  const isOwnImage = file?.uploadedBy === context.member.userId && file.contentType.startsWith('image/');
  if (isOwnImage && file.attachments.length === 0) return;
  throw new ValidationError({
    field: 'signatureUrl',
    code: 'signature_invalid',
    message: 'must be an unattached image that the signer uploaded',
  });
}

/**
 * Validates and attaches a drawn signature, and resolves to the value that the caller stores with its approval.
 * Resolves to null if there is no image and the module requires none.
 */
export async function createSignature(context: WriteContext, request: SignatureRequest): Promise<Schemas['Signature']> {
  const { module, record, content, signatureUrl, otherFileUrls = [] } = request;
  if (!signatureUrl) {
    const { signatureModules } = await getRecord(context, organizationType, context.member.orgId);
    if (!signatureModules.includes(module)) return null;
    throw new ValidationError({
      field: 'signatureUrl',
      code: 'signature_required',
      message: `is required by module ${module}`,
    });
  }

  await requireNewOwnImage(context, signatureUrl);
  await attachFiles(context, record.type, record.id, [...otherFileUrls, signatureUrl]);
  return {
    url: signatureUrl,
    signerId: context.member.userId,
    signedAt: context.now.toISOString(),
    contentHash: calculateContentHash(content),
  };
}
