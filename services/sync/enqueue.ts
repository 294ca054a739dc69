import type { Transaction } from '@/services/database/database';
import type { Overlay } from '@/services/database/overlays';
import {
  deleteWrite,
  findWrite,
  insertWrite,
  isCreatingPut,
  listUnsentWrites,
  listWritesOfRecord,
  type QueuedWrite,
  type WriteRequest,
} from '@/services/database/writeQueue';
import type { SyncContext } from './context';
import { buildCorrection, canReplaceWrite, rebaseBlockedWrites } from './corrections';

interface EnqueuedWrite {
  /** Undefined if nothing needs sending. */
  position?: number;
  /** The write replaced a refused one. */
  isCorrection: boolean;
}

/** Adds the edit time to a PUT, and the RecordMetadata fields to each record that the write creates. */
function stampRequest({ userId, getNow }: SyncContext, orgId: string, request: WriteRequest): WriteRequest {
  const now = getNow().toISOString();
  const metadata = { orgId, version: 0, createdAt: now, updatedAt: now, createdBy: userId };
  const { method, body, recordType, recordId } = request;

  function stampOverlay(overlay: Overlay): Overlay {
    const { type, id, kind, fields } = overlay;
    if (kind === 'create') return { ...overlay, fields: { ...metadata, ...fields, id } };
    if (type !== recordType || id !== recordId || !body || !('baseVersion' in body)) return overlay;
    // The overlay hides any newer server copy, so a further edit must not claim to be based on that copy.
    return { ...overlay, fields: { ...fields, version: body.baseVersion } };
  }

  return {
    ...request,
    body: method === 'PUT' ? { ...body, updatedAt: now } : body,
    overlays: request.overlays.map(stampOverlay),
  };
}

/**
 * Makes the writes that `refusedPut` blocks name `recordId`, the record of its correction. Later PUTs to
 * the same path are deleted, because the correction's form started from their values.
 */
async function redirectBlockedWrites(
  transaction: Transaction,
  refusedPut: QueuedWrite,
  recordId: string,
): Promise<void> {
  const refusedId = refusedPut.request.recordId;
  for (const { orgId, position, request, createdAt } of await listUnsentWrites(transaction)) {
    const requestJson = JSON.stringify(request);
    if (orgId !== refusedPut.orgId || position <= refusedPut.position || !requestJson.includes(refusedId)) continue;
    await deleteWrite(transaction, position);
    if (request.path === refusedPut.request.path) continue;
    const redirected: WriteRequest = JSON.parse(requestJson.replaceAll(refusedId, recordId));
    await insertWrite(transaction, orgId, redirected, new Date(createdAt), position);
  }
}

/**
 * Appends a write to the queue. If the server refused a PUT to the same path, a new PUT takes its position, so that
 * dependent writes still follow it, and a DELETE withdraws it. Two commands to one path can be independent, so a
 * refused command is replaced only if `refusedPosition` names it. `refusedPosition` can also name the refused PUT of a
 * new record, which `request` replaces even if it concerns another record.
 */
export function enqueueWrite(
  context: SyncContext,
  orgId: string,
  unstampedRequest: WriteRequest,
  refusedPosition?: number,
): Promise<EnqueuedWrite> {
  const request = stampRequest(context, orgId, unstampedRequest);
  const now = context.getNow();

  return context.database.runTransaction(async (transaction) => {
    const replaced = refusedPosition === undefined ? undefined : await findWrite(transaction, refusedPosition);
    if (replaced?.state === 'rejected') {
      await deleteWrite(transaction, replaced.position);
      if (isCreatingPut(replaced.request)) await redirectBlockedWrites(transaction, replaced, request.recordId);
      return { position: await insertWrite(transaction, orgId, request, now, refusedPosition), isCorrection: true };
    }

    const writes = await listWritesOfRecord(transaction, orgId, request.recordId);
    const puts = writes.filter((write) => write.request.method === 'PUT' && write.request.path === request.path);
    const refused = puts.find((write) => write.state === 'rejected');
    if (!refused || !canReplaceWrite(request, refused)) {
      return { position: await insertWrite(transaction, orgId, request, now), isCorrection: false };
    }

    // Later writes of the record were held back behind the refused one, so none of them has reached the server.
    const superseded = (request.method === 'PUT' ? puts : writes).filter((write) => write.position >= refused.position);
    for (const write of superseded) await deleteWrite(transaction, write.position);

    if (request.method === 'PUT') {
      const blockedWrites = superseded.filter((write) => write !== refused);
      const correction = buildCorrection(refused, blockedWrites, request);
      for (const write of rebaseBlockedWrites(blockedWrites, correction))
        await insertWrite(transaction, orgId, write.request, now, write.position);
      return { position: await insertWrite(transaction, orgId, correction, now, refused.position), isCorrection: true };
    }
    if (isCreatingPut(refused.request)) return { isCorrection: false };
    return { position: await insertWrite(transaction, orgId, request, now), isCorrection: false };
  });
}
