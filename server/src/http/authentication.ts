import type { NextFunction, Request, Response } from 'express';
import { getMember, type Member } from '../access/members.js';
import { listMemberRowsOfUser } from '../access/queries.js';
import type { Session } from '../modules/accounts/sessions/queries.js';
import { findSession } from '../modules/accounts/sessions/service.js';
import type { Runtime } from '../runtime.js';
import type { SocketIdentity } from '../sync/realtime.js';
import { UnauthorizedError } from './errors.js';

declare module 'express-serve-static-core' {
  interface Locals {
    runtime: Runtime;
    /** Set on every route that requires a token. */
    session: Session;
    /** Set on every route under /organizations/{orgId}. */
    member: Member;
  }
}

const PUBLIC_PATHS = new Set(['/health', '/auth/login', '/auth/code/request', '/auth/code/verify']);

export async function requireSession(request: Request, response: Response, next: NextFunction): Promise<void> {
  if (PUBLIC_PATHS.has(request.path)) return next();

  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(response.locals.runtime, token));
  if (!session) throw new UnauthorizedError('unauthenticated', 'The bearer token is missing, expired or revoked.');
  response.locals.session = session;
  next();
}

export async function requireMembership(
  request: Request<{ orgId: string }>,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const { runtime, session } = response.locals;
  response.locals.member = await getMember(runtime, request.params.orgId, session.userId);
  next();
}

export async function authenticateSocket(runtime: Runtime, token: string): Promise<SocketIdentity | undefined> {
  const session = await findSession(runtime, token);
  if (!session) return undefined;
  const memberRows = await listMemberRowsOfUser(runtime.database, session.userId);
  return { userId: session.userId, orgIds: memberRows.map((row) => row.orgId) };
}
