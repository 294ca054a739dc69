// An effect is a string that names one change. A request and the audit event that it causes yield the same string.
import type { QueuedWrite, WriteRequest } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ServerHistory } from '../serverApi';
import type { SimulatedPhone } from '../simulatedPhone';

type AuditEvents = ServerHistory['auditEvents'];

const SAVE_ACTIONS = ['create', 'update', 'discardEdit'];

/** The first effect is on the request's own record. */
function listRequestEffects({ method, path, recordId, body }: WriteRequest): string[] {
  if (method === 'DELETE') return [`delete ${recordId}`];
  if (method === 'POST') return [`${path.slice(path.lastIndexOf('/') + 1)} ${recordId}`];
  const { description, hazard, action }: Partial<Schemas['ActionPlan'] & Schemas['RiskItemFields']> = body ?? {};
  return [
    `save ${recordId} as ${description ?? hazard}`,
    ...(action ? [`save ${action.id} as ${action.description}`] : []),
  ];
}

function getEventEffect({ action, recordId, fieldChanges: { description, hazard } }: AuditEvents[number]): string {
  if (SAVE_ACTIONS.includes(action)) return `save ${recordId} as ${(description ?? hazard)?.to}`;
  return `${action.replace(/[A-Z]/g, '-$&').toLowerCase()} ${recordId}`;
}

function omitSavedText(effect: string): string {
  return effect.replace(/ as .*/, '');
}

/** Includes the effects that are still in the phone's queue. */
function listActualEffects({ account }: SimulatedPhone, writes: QueuedWrite[], events: AuditEvents): string[] {
  return [
    ...events.filter(({ actorId }) => actorId === account.userId).map(getEventEffect),
    ...writes.flatMap(({ request }) => listRequestEffects(request)),
  ];
}

/** The multiset difference. */
function subtractEffects(effects: string[], subtractedEffects: string[]): string[] {
  const remaining = [...effects];
  for (const effect of subtractedEffects) {
    if (remaining.includes(effect)) remaining.splice(remaining.indexOf(effect), 1);
  }
  return remaining;
}

/** The effects of the saved entries, except those that a later entry superseded. */
function listRequiredEffects({ entries, network }: SimulatedPhone, events: AuditEvents): string[] {
  return entries.flatMap(({ request, isSaved }, entryIndex) => {
    if (!isSaved) return [];
    const effects = listRequestEffects(request);
    const recordEvents = events.filter(({ recordId }) => recordId === request.recordId);
    // Deleting a deleted record succeeds without an audit event.
    if (request.method === 'DELETE' && recordEvents.some(({ action }) => action === 'delete')) return [];
    // Deleting a record whose creation was refused needs no request.
    if (request.method === 'DELETE' && recordEvents.length === 0 && network.wasPutRefused(request.path)) return [];

    // After a refused PUT, the user's next save of that record corrects the entry, and a deletion withdraws it.
    const laterMethods = entries
      .slice(entryIndex + 1)
      .filter((later) => later.request.recordId === request.recordId && network.wasPutRefused(later.request.path))
      .map((later) => later.request.method);
    if (laterMethods.includes('DELETE')) return [];
    return request.method === 'PUT' && laterMethods.includes('PUT') ? effects.slice(1) : effects;
  });
}

export function listLostEffects(phone: SimulatedPhone, writes: QueuedWrite[], events: AuditEvents): string[] {
  const knownEffects = [
    ...listActualEffects(phone, writes, events),
    ...phone.discardedRequests.flatMap(listRequestEffects),
  ];
  return subtractEffects(listRequiredEffects(phone, events), knownEffects).map(
    (effect) => `Effect "${effect}" is neither applied nor queued.`,
  );
}

export function listRepeatedEffects(phone: SimulatedPhone, writes: QueuedWrite[], events: AuditEvents): string[] {
  const attemptedEffects = phone.entries.flatMap(({ request }) => listRequestEffects(request));
  const repeatedEffects = subtractEffects(listActualEffects(phone, writes, events), attemptedEffects);
  // A blocked edit that creates an action is sent after the correction, and repeats the correction's values.
  const allowedRepeats = phone.entries
    .map(({ request }) => request)
    .filter((request) => request.overlays[0]?.kind === 'update' && listRequestEffects(request).length > 1)
    .filter(({ path }) => phone.network.wasPutRefused(path))
    .map(({ recordId }) => `save ${recordId}`);
  return subtractEffects(repeatedEffects.map(omitSavedText), allowedRepeats).map(
    (effect) => `Effect "${effect}" is applied twice, or both applied and queued.`,
  );
}
