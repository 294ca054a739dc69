// An embedded record is one that a PUT creates alongside its own, such as a risk item's action or an audit's actions.
import type { Overlay } from '@/services/database/overlays';
import { listCreatedIds, type QueuedWrite, type WriteRequest } from '@/services/database/writeQueue';

function hasId(value: unknown): value is { id: string } {
  return typeof value === 'object' && value !== null && 'id' in value;
}

/** The ids of the records that `request` embeds in `fieldValues`, by default in its whole body. */
function listEmbeddedIds(request: WriteRequest, fieldValues: unknown[] = Object.values(request.body ?? {})): string[] {
  const objects = fieldValues.flat().filter(hasId);
  return listCreatedIds(request).filter((id) => objects.some((object) => object.id === id));
}

function pickEmbeddingFields(request: WriteRequest): object {
  const fields = Object.entries(request.body ?? {});
  return Object.fromEntries(fields.filter(([, value]) => listEmbeddedIds(request, [value]).length > 0));
}

function omitUndefinedFields(body: object): object {
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== undefined));
}

/** Keeps the fields and overlays that only the earlier request has. */
function mergeRequests(earlier: WriteRequest, later: WriteRequest): WriteRequest {
  const recreatedIds = listCreatedIds(later);
  const isKept = (overlay: Overlay): boolean => !recreatedIds.includes(overlay.id);
  return {
    ...later,
    body: { ...earlier.body, ...later.body },
    overlays: [...earlier.overlays.filter(isKept), ...later.overlays],
  };
}

/** False if `request` lacks a record that `refused` embeds, and its form may never have shown that record. */
export function canReplaceWrite(request: WriteRequest, refused: QueuedWrite): boolean {
  if (request.method === 'DELETE' || request.isBasedOnRefusal) return true;
  const embeddedIds = listEmbeddedIds(request);
  return listEmbeddedIds(refused.request).every((id) => embeddedIds.includes(id));
}

/** Merges a refused PUT, the PUTs of the same record that it blocks, and the user's new `request`. */
export function buildCorrection(
  refused: QueuedWrite,
  blockedWrites: QueuedWrite[],
  request: WriteRequest,
): WriteRequest {
  const blockedRequests = blockedWrites.map((write) => write.request);
  const requests = [refused.request, ...blockedRequests, request];
  const merged = requests.reduce(mergeRequests);
  // A blocked edit's records fill an empty field, because its values can require them: a high risk needs an action.
  const body: object = Object.assign(
    {},
    ...blockedRequests.map(pickEmbeddingFields),
    omitUndefinedFields({ ...merged.body, ...pickEmbeddingFields(refused.request), ...request.body }),
  );
  const keptIds = listEmbeddedIds({ ...merged, body });
  const droppedIds = requests.flatMap((source) => listEmbeddedIds(source)).filter((id) => !keptIds.includes(id));
  return { ...merged, body, overlays: merged.overlays.filter(({ id }) => !droppedIds.includes(id)) };
}

/**
 * Those of `blockedWrites` that embed a record which `correction` lacks, with the correction's other values. They must
 * still be sent, because the correction's form shows only the refused write's embedded records.
 */
export function rebaseBlockedWrites(blockedWrites: QueuedWrite[], correction: WriteRequest): QueuedWrite[] {
  const correctionIds = listEmbeddedIds(correction);
  // Without fields, because the correction's overlay has them. It marks the record as pending or refused.
  const recordOverlay: Overlay = { type: correction.recordType, id: correction.recordId, kind: 'update', fields: {} };

  return blockedWrites.flatMap((write) => {
    const missingIds = listEmbeddedIds(write.request).filter((id) => !correctionIds.includes(id));
    if (missingIds.length === 0) return [];
    const body = { ...correction.body, ...pickEmbeddingFields(write.request) };
    const overlays = [recordOverlay, ...write.request.overlays.filter(({ id }) => missingIds.includes(id))];
    return { ...write, request: { ...correction, body, overlays } };
  });
}
