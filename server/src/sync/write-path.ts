import { getMember } from '../access/members.js';
import { awaitPipelined, runTransaction } from '../database/queries.js';
import { refreshLinkedRecords } from '../modules/deadlines/service.js';
import { storeNotifications } from '../modules/notifications/service.js';
import type { Runtime } from '../runtime.js';
import type { WriteContext } from './context.js';
import { insertAuditEvents, lockOrganization } from './write-queries.js';

export interface Actor {
  orgId: string;
  /** SYSTEM_USER_ID for a job or command. */
  userId: string;
  deviceId?: string;
}

/**
 * The only way to change an organization's data. The lock serializes its writers, so rules need no further locking,
 * and change sequence order equals commit order. Send mail, call other systems and parse files outside `write`.
 */
export async function executeWrite<Result>(
  runtime: Runtime,
  actor: Actor,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { registry, realtime } = runtime;
  const accessChangedUserIds: string[] = [];

  const result = await runTransaction(runtime.pool, 'write', async (database) => {
    const [startSequence, member] = await awaitPipelined([
      lockOrganization(database, actor.orgId),
      // Read under the lock, so that an access change committed while waiting applies.
      getMember({ database, registry }, actor.orgId, actor.userId),
    ]);
    const context: WriteContext = {
      database,
      registry,
      member,
      now: runtime.clock.getNow(),
      deviceId: actor.deviceId ?? null,
      auditEvents: [],
      notificationRequests: [],
      accessChangedUserIds,
    };
    const writeResult = await write(context);
    await awaitPipelined([
      insertAuditEvents(context),
      refreshLinkedRecords(context, startSequence),
      storeNotifications(context),
    ]);
    return writeResult;
  });

  realtime.announceChanges(actor.orgId);
  realtime.reauthorizeUsers(accessChangedUserIds);
  return result;
}
