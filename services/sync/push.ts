import { hasErrorCode, isRefusal, ProblemError } from '@/services/api/errors';
import { listFileUrls } from '@/services/database/files';
import {
  findWrite,
  listCreatedIds,
  listUnsentWrites,
  type QueuedWrite,
  updateWriteState,
  type WriteRequest,
} from '@/services/database/writeQueue';
import type { SyncContext } from './context';

/** A command also changes records other than its own, such as a training's attendance rows. */
function hasCommonRecord(first: WriteRequest, second: WriteRequest): boolean {
  if (first.recordId === second.recordId) return true;
  const firstKeys = new Set(first.overlays.map(({ type, id }) => type + id));
  return second.overlays.some(({ type, id }) => firstKeys.has(type + id));
}

/** A write depends on an earlier one that changes the same record, or creates a record that it names. */
function dependsOn(write: QueuedWrite, earlier: QueuedWrite): boolean {
  if (write.orgId !== earlier.orgId || write.position <= earlier.position) return false;
  if (hasCommonRecord(write.request, earlier.request)) return true;
  const requestText = write.request.path + JSON.stringify(write.request.body);
  return listCreatedIds(earlier.request).some((id) => requestText.includes(id));
}

function isHeld(write: QueuedWrite, heldWrites: QueuedWrite[]): boolean {
  return write.state === 'rejected' || heldWrites.some((earlier) => dependsOn(write, earlier));
}

/** Those of the unsent `writes` that wait for a refused write, directly or through another blocked one. */
export function listBlockedWrites(writes: QueuedWrite[]): QueuedWrite[] {
  const heldWrites: QueuedWrite[] = [];
  for (const write of writes) if (isHeld(write, heldWrites)) heldWrites.push(write);
  return heldWrites.filter((write) => write.state === 'pending');
}

async function sendWrite({ api, files }: SyncContext, { orgId, idempotencyKey, request }: QueuedWrite): Promise<void> {
  const fileUrls = listFileUrls(request.body);
  const config = {
    method: request.method,
    url: `/organizations/${orgId}${request.path}`,
    data: request.body,
    headers: { 'Idempotency-Key': idempotencyKey },
  };

  await files.uploadFiles(fileUrls, { isForced: false });
  try {
    await api.request(config);
  } catch (error) {
    // The server purges files that stay unattached, and a restore can lose them.
    if (!hasErrorCode(error, 'file_missing')) throw error;
    await files.uploadFiles(fileUrls, { isForced: true });
    await api.request(config);
  }
  files.releaseFiles(fileUrls);
}

/** Sends the pending writes in order. Throws if any of them should be retried. */
export async function pushWrites(context: SyncContext, onAcknowledged: (orgId: string) => void): Promise<void> {
  const { database } = context;
  const heldWrites: QueuedWrite[] = [];
  let serverError: unknown;

  for (const { position } of await listUnsentWrites(database)) {
    // Read again: the user may have corrected or discarded it while earlier writes were being sent.
    const write = await findWrite(database, position);
    if (!write) continue;
    if (isHeld(write, heldWrites)) {
      heldWrites.push(write);
      continue;
    }

    try {
      await sendWrite(context, write);
      await database.runTransaction((transaction) => updateWriteState(transaction, position, 'acknowledged'));
      onAcknowledged(write.orgId);
    } catch (error) {
      heldWrites.push(write);
      if (!(error instanceof ProblemError)) throw error;
      const { problem } = error;
      const state = isRefusal(error) ? 'rejected' : 'pending';
      // A 500 or 507 can concern this write alone. Any other retryable status would meet the following writes too.
      if (state === 'pending' && ![500, 507].includes(problem.status)) throw error;
      if (state === 'pending') serverError = error;
      await database.runTransaction((transaction) => updateWriteState(transaction, position, state, problem));
    }
  }
  if (serverError) throw serverError;
}
