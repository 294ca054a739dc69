import { createHash } from 'node:crypto';
import type { Member } from '../../access/members.js';
import { ValidationError } from '../../http/errors.js';

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{16})$/;

export interface Cursor {
  /** The last sequence number that the replica has. */
  sequence: number;
  /** The organization's last sequence number when the replica's first download started. */
  startSequence: number;
  accessHash: string;
}

/** Covers everything that decides which records a feed holds. A different hash means the replica must be rebuilt. */
export function calculateAccessHash(member: Member, restoreEpoch: string, typeNames: string[] | undefined): string {
  const { orgId, userId, role, unitIds, modules, permissions } = member;
  const access = JSON.stringify([orgId, userId, role, unitIds, modules, permissions, restoreEpoch, typeNames]);
  return createHash('sha256').update(access).digest('hex').slice(0, 16);
}

export function formatCursor({ sequence, startSequence, accessHash }: Cursor): string {
  return `${sequence}.${startSequence}.${accessHash}`;
}

export function parseCursor(text: string): Cursor {
  const [, sequence, startSequence, accessHash] = CURSOR_PATTERN.exec(text) ?? [];
  if (!accessHash) {
    throw new ValidationError({
      field: 'cursor',
      code: 'invalid_cursor',
      message: 'is not a cursor that the feed issued',
    });
  }
  return { sequence: Number(sequence), startSequence: Number(startSequence), accessHash };
}
