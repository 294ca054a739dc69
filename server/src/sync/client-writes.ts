import { listMembers, SYSTEM_USER_ID } from '../access/members.js';
import { awaitPipelined } from '../database/queries.js';
import { NotFoundError } from '../http/errors.js';
import type { Runtime } from '../runtime.js';
import type { AuditEvent } from './audit.js';
import type { WriteContext } from './context.js';
import { type Actor, executeWrite } from './write-path.js';
import { claimIdempotencyKeys } from './write-queries.js';

/** A write that a client requested, and may request again. */
export interface ClientWrite extends Actor {
  idempotencyKey?: string;
  apply(context: WriteContext): Promise<unknown>;
  /** Runs in place of `apply` if the user already committed a write with `idempotencyKey`. */
  readReplayResult?(context: WriteContext): Promise<unknown>;
}

async function applyOrReplay(context: WriteContext, write: ClientWrite, newWrites: ClientWrite[]): Promise<unknown> {
  return newWrites.includes(write) ? write.apply(context) : write.readReplayResult?.(context);
}

export function executeClientWrite(runtime: Runtime, write: ClientWrite): Promise<unknown> {
  return executeWrite(runtime, write, async (context) =>
    applyOrReplay(context, write, await claimIdempotencyKeys(context, [write])),
  );
}

/**
 * Runs `writes` interleaved in one transaction, so none may read what another changes. If one fails, all do.
 * Resolves to their results, in order.
 */
export function executeClientWrites(runtime: Runtime, orgId: string, writes: ClientWrite[]): Promise<unknown[]> {
  return executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, async (context) => {
    const [members, newWrites] = await awaitPipelined([
      listMembers(context, { userIds: writes.map(({ userId }) => userId) }),
      claimIdempotencyKeys(context, writes),
    ]);

    async function applyAsMember(write: ClientWrite): Promise<unknown> {
      const member = members.find(({ userId }) => userId === write.userId);
      if (!member) throw new NotFoundError('organization', orgId);
      const auditEvents: AuditEvent[] = [];
      const memberContext = { ...context, member, deviceId: write.deviceId ?? null, auditEvents };
      const result = await applyOrReplay(memberContext, write, newWrites);
      context.auditEvents.push(...auditEvents.map((event) => ({ ...event, actorId: member.userId })));
      return result;
    }

    return awaitPipelined(writes.map(applyAsMember));
  });
}
