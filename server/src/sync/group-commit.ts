import type { RecordTypeName } from '../api.js';
import { hasSqlState } from '../database/errors.js';
import type { Runtime } from '../runtime.js';
import { type ClientWrite, executeClientWrite, executeClientWrites } from './client-writes.js';

// Bounds the time for which one transaction holds the organization's lock, and the work that one refusal rolls back.
const MAX_GROUP_SIZE = 10;

interface QueuedSave extends ClientWrite {
  recordId: string;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** The saves that wait for the running transaction of their organization and record type. */
export type SaveQueue = QueuedSave[];

async function commitNextGroup(runtime: Runtime, orgId: string, queue: SaveQueue): Promise<void> {
  const group = queue.splice(0, MAX_GROUP_SIZE);
  try {
    const results = await executeClientWrites(runtime, orgId, group);
    group.forEach((save, index) => save.resolve(results[index]));
  } catch (error) {
    // The whole queue is settled, so that its groups' timeouts do not add up.
    for (const save of [...group, ...queue.splice(0)]) {
      if (hasSqlState(error, 'lockTimeout')) save.reject(error);
      // In a transaction of its own, only a faulty save is refused.
      else save.resolve(executeClientWrite(runtime, save));
    }
  }
}

/**
 * Starts `save` at once if no save of its organization and type is running. Those that arrive meanwhile share the next
 * transaction, and so one lock wait and one disk flush. A save resolves only after its commit.
 */
export function executeGroupedSave(
  runtime: Runtime,
  typeName: RecordTypeName,
  recordId: string,
  save: ClientWrite,
): Promise<unknown> {
  const queueKey = `${save.orgId}:${typeName}`;
  const queue = runtime.saveQueues.get(queueKey);
  // Two saves of one record are not independent.
  if (queue?.some((queued) => queued.recordId === recordId)) return executeClientWrite(runtime, save);
  if (queue) return new Promise((resolve, reject) => queue.push({ ...save, recordId, resolve, reject }));

  const newQueue: SaveQueue = [];
  async function drainQueue(): Promise<void> {
    while (newQueue.length > 0) await commitNextGroup(runtime, save.orgId, newQueue);
    runtime.saveQueues.delete(queueKey);
  }
  runtime.saveQueues.set(queueKey, newQueue);
  return executeClientWrite(runtime, save).finally(() => void drainQueue());
}
