import { listUnsentWrites, type QueuedWrite } from '@/services/database/writeQueue';
import { dependsOn } from '@/services/sync/push';
import type { Schemas } from '@/types/api';
import type { Account, ServerHistory } from './serverApi';
import type { SimulatedPhone } from './simulatedPhone';
import type { Entry, Simulation } from './simulation';

type AuditEvents = ServerHistory['auditEvents'];

async function fetchIncidents({ server }: Simulation, account: Account): Promise<Schemas['Incident'][]> {
  return (await (await server.send(account, 'GET', '/changes?types=incident')).json()).records.incident ?? [];
}

function isApplied({ recordId, description }: Entry, events: AuditEvents): boolean {
  if (description === null) return events.some((event) => event.recordId === recordId && event.action === 'delete');
  return events.some((event) => event.fieldChanges.description?.to === description);
}

function isQueued({ recordId, description }: Entry, writes: QueuedWrite[]): boolean {
  return writes.some(
    ({ request }) =>
      request.recordId === recordId && (description ? request.title === description : request.method === 'DELETE'),
  );
}

/** Each description is unique, so an edit that changes none, or sets one again, is a second application. */
function listRepeatedEdits(events: AuditEvents): string[] {
  const descriptions = events
    .filter(({ action }) => action !== 'delete')
    .map(({ fieldChanges }) => fieldChanges.description?.to);
  return descriptions.flatMap((description, index) =>
    description && descriptions.indexOf(description) === index ? [] : `Edit ${index} was applied twice.`,
  );
}

async function listPhoneViolations(
  simulation: Simulation,
  phone: SimulatedPhone,
  events: AuditEvents,
): Promise<string[]> {
  const { workspace, replica } = (await phone.openApp())!;
  const writes = await listUnsentWrites(workspace.database);
  const rejectedWrites = writes.filter((write) => write.state === 'rejected' && write.problem);
  const violations = writes
    .filter((write) => !rejectedWrites.some((rejected) => write === rejected || dependsOn(write, rejected)))
    .map((write) => `Write ${write.position} is neither sent nor shown with a reason.`);

  const entries = simulation.savedEntries.filter((entry) => entry.phone === phone);
  for (const entry of entries.filter((candidate) => !isApplied(candidate, events) && !isQueued(candidate, writes))) {
    // After a refusal, the user's next save of that record corrects the entry, and a deletion withdraws it.
    const wasRefused = phone.network.refusedUrls.has(`/organizations/${replica.orgId}/incidents/${entry.recordId}`);
    const isLastAttempt =
      entry ===
      simulation.attemptedEntries.findLast((other) => other.phone === phone && other.recordId === entry.recordId);
    const hasReachedServer = events.some((event) => event.recordId === entry.recordId);
    const isWithdrawal = entry.description === null && !hasReachedServer;
    if (!wasRefused || (isLastAttempt && !isWithdrawal))
      violations.push(`Entry ${entry.description} of ${entry.recordId} is lost.`);
  }

  const isUnqueued = ({ id }: { id: string }) => !writes.some(({ request }) => request.recordId === id);
  const serializeRecords = (records: { id: string }[]) =>
    records
      .filter(isUnqueued)
      .map((record) => JSON.stringify(record))
      .sort()
      .join();
  const expected = (await fetchIncidents(simulation, phone.account)).map((incident) => ({
    ...incident,
    syncState: 'synced',
  }));
  if (serializeRecords(await replica.listRecords('incident')) !== serializeRecords(expected)) {
    violations.push("The replica differs from its user's view on the server.");
  }
  return violations.map((violation) => `Phone ${simulation.phones.indexOf(phone)}: ${violation}`);
}

function listSilentOverwrites(
  { savedEntries, restrictedUserIds }: Simulation,
  { auditEvents, notifications }: ServerHistory,
): string[] {
  const findEntry = (description: string | null | undefined) =>
    description ? savedEntries.find((entry) => entry.description === description) : undefined;

  return auditEvents.flatMap(({ action, actorId, recordId, fieldChanges: { description } }) => {
    const entry = findEntry(description?.to);
    const previousEditorId = findEntry(description?.from)?.phone.account.userId;
    const isBlindUpdate =
      action === 'update' && entry && entry.previousDescription !== description?.from && previousEditorId !== actorId;
    const loserId = action === 'discardEdit' ? actorId : isBlindUpdate && previousEditorId;
    // Only a reader of the record is notified.
    if (!loserId || restrictedUserIds.has(loserId)) return [];
    const isNotified = notifications.some(
      ({ userId, category, linkId }) => userId === loserId && linkId === recordId && category === 'overwrittenEdit',
    );
    return isNotified ? [] : `User ${loserId} was not notified of losing an edit of ${recordId}.`;
  });
}

async function listCorruptFiles(simulation: Simulation): Promise<string[]> {
  const { server, admin, photosByUrl } = simulation;
  const violations: string[] = [];
  for (const url of (await fetchIncidents(simulation, admin)).flatMap((incident) => incident.photoUrls)) {
    const bytes = Buffer.from(await (await server.send(admin, 'GET', url.slice(url.indexOf('/files/')))).arrayBuffer());
    if (!bytes.equals(photosByUrl.get(url)!)) violations.push(`File ${url} differs from the photo that was taken.`);
  }
  return violations;
}

/** Empty once the phones have converged and the sync promise holds. */
export async function listViolations(simulation: Simulation): Promise<string[]> {
  const history = await simulation.server.fetchHistory(simulation.admin.orgId);
  const events = history.auditEvents.filter((event) => event.recordType === 'incident');
  const phoneViolations = await Promise.all(
    simulation.phones.map((phone) => listPhoneViolations(simulation, phone, events)),
  );
  return [
    ...listRepeatedEdits(events),
    ...phoneViolations.flat(),
    ...listSilentOverwrites(simulation, history),
    ...(await listCorruptFiles(simulation)),
  ];
}
