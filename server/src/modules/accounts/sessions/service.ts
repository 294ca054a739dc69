import { createHash, randomBytes } from 'node:crypto';
import type { Runtime } from '../../../runtime.js';
import { addToInstant } from '../../../utils/dates.js';
import {
  deleteSession,
  extendSession,
  findUnexpiredSession,
  insertSession,
  type Session,
  type SessionWithMember,
} from './queries.js';

const IDLE_TIMEOUT_DAYS = 60;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Resolves to the bearer token, of which only the hash is stored. */
export async function createSession(
  { database, clock }: Runtime,
  userId: string,
  method: Session['method'],
  deviceName: string | null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.getNow();
  const expiresAt = addToInstant(now, IDLE_TIMEOUT_DAYS, 'day');
  await insertSession(database, { userId, tokenHash: hashToken(token), method, deviceName, now, expiresAt });
  return token;
}

/** Also extends the session's expiry, at most once an hour. */
export async function findSession(
  { database, clock }: Runtime,
  token: string,
  orgId: string | null = null,
): Promise<SessionWithMember | undefined> {
  const now = clock.getNow();
  const session = await findUnexpiredSession(database, hashToken(token), now, orgId);
  if (session && new Date(session.lastUsedAt) < addToInstant(now, -1, 'hour')) {
    await extendSession(database, session.id, now, addToInstant(now, IDLE_TIMEOUT_DAYS, 'day'));
  }
  return session;
}

export async function revokeSession(
  { database, realtime }: Runtime,
  session: Pick<Session, 'id' | 'userId'>,
): Promise<void> {
  await deleteSession(database, session);
  realtime.reauthorizeUsers([session.userId]);
}
