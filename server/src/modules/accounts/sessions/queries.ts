import sql from 'sql-template-tag';
import { type MemberRow, SELECT_MEMBERS } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import { type FeedHead, selectFeedHead } from '../../../sync/feed/queries.js';

export interface Session {
  id: string;
  userId: string;
  method: 'password' | 'code';
  createdAt: string;
  lastUsedAt: string;
}

/** With what a request under an organization reads first, so that a pull with no changes is one query. */
export interface SessionWithMember extends Session {
  /** The user's active membership in the requested organization. */
  memberRow: MemberRow | null;
  feedHead: FeedHead;
}

interface NewSession extends Pick<Session, 'userId' | 'method'> {
  tokenHash: string;
  deviceName: string | null;
  now: Date;
  expiresAt: Date;
}

export async function insertSession(database: Database, session: NewSession): Promise<void> {
  await database.execute(sql`
    INSERT INTO sessions (user_id, token_hash, method, device_name, created_at, last_used_at, expires_at)
    VALUES (${session.userId}, ${session.tokenHash}, ${session.method}, ${session.deviceName}, ${session.now},
      ${session.now}, ${session.expiresAt})`);
}

export function findUnexpiredSession(
  database: Database,
  tokenHash: string,
  now: Date,
  orgId: string | null,
): Promise<SessionWithMember | undefined> {
  return database.findRow(sql`
    SELECT id, user_id AS "userId", method, created_at AS "createdAt", last_used_at AS "lastUsedAt",
      (SELECT row_to_json(member) FROM (${SELECT_MEMBERS} WHERE org_id = ${orgId} AND user_id = sessions.user_id) AS member)
        AS "memberRow",
      (SELECT row_to_json(head) FROM (${selectFeedHead(orgId)}) AS head) AS "feedHead"
    FROM sessions WHERE token_hash = ${tokenHash} AND expires_at > ${now}`);
}

export async function extendSession(database: Database, id: string, now: Date, expiresAt: Date): Promise<void> {
  await database.execute(sql`UPDATE sessions SET last_used_at = ${now}, expires_at = ${expiresAt} WHERE id = ${id}`);
}

export function listDeviceSessions(
  database: Database,
  current: Session,
  now: Date,
): Promise<Schemas['DeviceSession'][]> {
  return database.listRows(sql`
    SELECT id, device_name AS "deviceName", created_at AS "createdAt", last_used_at AS "lastUsedAt",
      id = ${current.id} AS "isCurrent"
    FROM sessions WHERE user_id = ${current.userId} AND expires_at > ${now}
    ORDER BY "isCurrent" DESC, last_used_at DESC`);
}

export async function deleteSession(database: Database, { id, userId }: Pick<Session, 'id' | 'userId'>): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE id = ${id} AND user_id = ${userId}`);
}

export async function deleteOtherSessions(database: Database, session: Session): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE user_id = ${session.userId} AND id <> ${session.id}`);
}
