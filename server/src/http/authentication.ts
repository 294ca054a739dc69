import type { NextFunction, Request, Response } from 'express';
import { addPermissions, type Member } from '../access/members.js';
import { listMemberRowsOfUser } from '../access/queries.js';
import type { Session, SessionWithMember } from '../modules/accounts/sessions/queries.js';
import { findSession } from '../modules/accounts/sessions/service.js';
import type { Runtime } from '../runtime.js';
import type { FeedHead } from '../sync/feed/queries.js';
import type { SocketIdentity } from '../sync/realtime.js';
import { NotFoundError, UnauthorizedError } from './errors.js';

declare module 'express-serve-static-core' {
  interface Locals {
    runtime: Runtime;
    /** Set on every route that requires a token. */
    session: Session;
    /** Set on every route under /organizations/{orgId}. */
    member: Member;
    /** Set with `member`. */
    feedHead: FeedHead;
  }
}

const PUBLIC_PATHS = new Set(['/health', '/auth/login', '/auth/code/request', '/auth/code/verify']);

async function getSession(request: Request, runtime: Runtime, orgId?: string): Promise<SessionWithMember> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(runtime, token, orgId));
  if (!session) throw new UnauthorizedError('unauthenticated', 'The bearer token is missing, expired or revoked.');
  return session;
}

/** Checks the session too, in the same query. */
export async function requireMembership(
  request: Request<{ orgId: string }>,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const { runtime } = response.locals;
  const { memberRow, feedHead, ...session } = await getSession(request, runtime, request.params.orgId);
  if (!memberRow) throw new NotFoundError('organization', request.params.orgId);
  response.locals.session = session;
  response.locals.member = addPermissions(runtime.registry, memberRow);
  response.locals.feedHead = feedHead;
  next();
}

export async function requireSession(request: Request, response: Response, next: NextFunction): Promise<void> {
  if (!PUBLIC_PATHS.has(request.path)) response.locals.session ??= await getSession(request, response.locals.runtime);
  next();
}

export async function authenticateSocket(runtime: Runtime, token: string): Promise<SocketIdentity | undefined> {
  const session = await findSession(runtime, token);
  if (!session) return undefined;
  const memberRows = await listMemberRowsOfUser(runtime.database, session.userId);
  return { userId: session.userId, orgIds: memberRows.map((row) => row.orgId) };
}
