import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';
import type { Member } from '../../access/members.js';
import { ValidationError } from '../../http/errors.js';

// AES key wrap (RFC 3394) with its default initial value: deterministic, authenticated encryption of a short value.
const ALGORITHM = 'id-aes256-wrap';
const INITIAL_VALUE = Buffer.alloc(8, 0xa6);
const SEQUENCE_BYTE_COUNT = 8;
const CURSOR_PATTERN = /^[0-9a-f]{48}$/;
// Issued up to version 0.2.
const UNENCRYPTED_CURSOR_PATTERN = /^\d+\.\d+\.[0-9a-f]{16}$/;

export interface Cursor {
  /** The last sequence number that the replica has. */
  sequence: number;
  /** The organization's last sequence number when the replica's first download started. */
  startSequence: number;
}

/** Depends on everything that decides which records a feed holds. A different key means the replica must be rebuilt. */
export function deriveCursorKey(
  secretKey: string,
  member: Member,
  restoreEpoch: string,
  typeNames: string[] | undefined,
): Buffer {
  const { orgId, userId, role, unitIds, modules, permissions } = member;
  const access = JSON.stringify([orgId, userId, role, unitIds, modules, permissions, restoreEpoch, typeNames]);
  return createHmac('sha256', secretKey).update(`feed-cursor:${access}`).digest();
}

/** In plaintext, the difference between two cursors would count the changes that are hidden from the member. */
export function encryptCursor({ sequence, startSequence }: Cursor, key: Buffer): string {
  const plaintext = Buffer.alloc(2 * SEQUENCE_BYTE_COUNT);
  plaintext.writeDoubleBE(sequence);
  plaintext.writeDoubleBE(startSequence, SEQUENCE_BYTE_COUNT);
  return createCipheriv(ALGORITHM, key, INITIAL_VALUE).update(plaintext).toString('hex');
}

/** Returns undefined unless `text` was encrypted with `key`. Throws 422 if it is malformed. */
export function decryptCursor(text: string, key: Buffer): Cursor | undefined {
  if (UNENCRYPTED_CURSOR_PATTERN.test(text)) return undefined;
  if (!CURSOR_PATTERN.test(text)) {
    throw new ValidationError({
      field: 'cursor',
      code: 'invalid_cursor',
      message: 'is not a cursor that the feed issued',
    });
  }
  const decipher = createDecipheriv(ALGORITHM, key, INITIAL_VALUE);
  try {
    const plaintext = decipher.update(text, 'hex');
    return { sequence: plaintext.readDoubleBE(), startSequence: plaintext.readDoubleBE(SEQUENCE_BYTE_COUNT) };
  } catch {
    return undefined;
  }
}
