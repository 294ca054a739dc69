import { ProblemError } from '@/services/api/errors';
import { deleteWrite, findWrite, updateWriteState, type WriteRequest } from '@/services/database/writeQueue';
import type { Workspace } from '@/services/session/workspace';
import { createId } from '@/utils/ids';
import { enqueueWrite } from './enqueue';

const REFUSAL_TIMEOUT_MS = 2000;
const PULL_TIMEOUT_MS = 5000;

export type OnlineRequest = Pick<WriteRequest, 'method' | 'path' | 'body'>;

async function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([promise, new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)))]);
  clearTimeout(timer);
}

/**
 * Queues a write. Once this resolves, the entry reaches the server or appears under "Needs your attention".
 * A refusal that arrives at once is thrown as ProblemError instead, while the caller still holds the input.
 */
export async function submitWrite(
  workspace: Workspace,
  orgId: string,
  request: WriteRequest,
  refusedPosition?: number,
): Promise<void> {
  const { position, isCorrection } = await enqueueWrite(workspace, orgId, request, refusedPosition);
  const pushed = workspace.sync.requestPush();
  if (position === undefined || !workspace.sync.status.getState().isOnline) return;

  await waitWithTimeout(pushed, REFUSAL_TIMEOUT_MS);
  const write = await findWrite(workspace.database, position);
  if (write?.state !== 'rejected' || !write.problem) return;
  // A correction carries an entry that was already reported as saved, so it stays in the queue.
  if (!isCorrection) await discardWrite(workspace, position);
  throw new ProblemError(write.problem);
}

/** Sends a write that is never queued, and resolves to its response once the replica has caught up. */
export async function sendOnlineWrite<Body>(
  { api, sync, getNow }: Workspace,
  orgId: string,
  { method, path, body }: OnlineRequest,
): Promise<Body> {
  const response = await api.request<Body>({
    method,
    url: `/organizations/${orgId}${path}`,
    data: method === 'PUT' ? { ...body, updatedAt: getNow().toISOString() } : body,
    headers: { 'Idempotency-Key': createId() },
  });
  await waitWithTimeout(sync.requestPull(orgId), PULL_TIMEOUT_MS);
  return response;
}

export async function retryWrite({ database, sync }: Workspace, position: number): Promise<void> {
  await database.runTransaction((transaction) => updateWriteState(transaction, position, 'pending'));
  await sync.requestPush();
}

export async function discardWrite({ database, sync }: Workspace, position: number): Promise<void> {
  await database.runTransaction((transaction) => deleteWrite(transaction, position));
  // Releases the writes that waited behind it.
  void sync.requestPush();
}
