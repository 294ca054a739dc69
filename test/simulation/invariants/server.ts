import { listFileUrls } from '@/services/database/files';
import type { Schemas } from '@/types/api';
import type { ServerHistory } from '../serverApi';
import type { Entry } from '../simulatedPhone';
import type { Simulation } from '../simulation';

type ServerRecords = Schemas['FeedPage']['records'];

function listAcceptedCommands({ phones }: Simulation, command: string): Entry[] {
  return phones.flatMap(({ entries, network }) =>
    entries.filter(
      ({ request }) =>
        request.path.endsWith(`/${command}`) && network.listAcceptedBodies().includes(JSON.stringify(request.body)),
    ),
  );
}

export function listSilentOverwrites(
  { organization, previousDescriptions }: Simulation,
  { auditEvents, notifications }: ServerHistory,
): string[] {
  const incidentEvents = auditEvents.filter(({ recordType }) => recordType === 'incident');

  /** The description that an edit started from. A correction started from the same one as its refused edit. */
  function getBaseDescription(description: string): string | undefined {
    const previous = previousDescriptions.get(description);
    const hasReachedServer = incidentEvents.some(({ fieldChanges }) => fieldChanges.description?.to === previous);
    return previous && !hasReachedServer ? getBaseDescription(previous) : previous;
  }

  return incidentEvents.flatMap(({ action, actorId, recordId, fieldChanges: { description } }) => {
    if (!description) return [];
    const previousEditorId = incidentEvents.find(
      ({ fieldChanges }) => fieldChanges.description?.to === description.from,
    )?.actorId;
    const isBlindUpdate =
      action === 'update' && getBaseDescription(description.to) !== description.from && previousEditorId !== actorId;
    const loserId = action === 'discardEdit' ? actorId : isBlindUpdate && previousEditorId;
    // Only a reader of the record is notified.
    if (!loserId || organization.wasRestricted(loserId)) return [];
    const isNotified = notifications.some(
      ({ userId, category, linkId }) => userId === loserId && linkId === recordId && category === 'overwrittenEdit',
    );
    return isNotified ? [] : `User ${loserId} was not notified of losing an edit of ${recordId}.`;
  });
}

/** An accepted completion's text and photo exist as long as its action does. */
export function listLostEvidence(simulation: Simulation, { action = [], actionComment = [] }: ServerRecords): string[] {
  return listAcceptedCommands(simulation, 'complete').flatMap(({ request: { recordId, body } }) => {
    if (!action.some(({ id }) => id === recordId)) return [];
    const { commentId, text, photoUrls }: Schemas['ActionCompletion'] = body ?? {};
    const comment = actionComment.find(({ id }) => id === commentId);
    const isStored = comment?.text === text && comment?.photoUrls.join() === photoUrls?.join();
    return isStored ? [] : `The evidence of action ${recordId} is lost.`;
  });
}

/** An attendance row that was never deleted holds each accepted mark, or a later one. */
export function listLostMarks(
  simulation: Simulation,
  { training, attendance = [] }: ServerRecords,
  { auditEvents }: ServerHistory,
): string[] {
  // The admin cannot read a disabled module's records.
  if (!training) return [];
  return listAcceptedCommands(simulation, 'mark-attendance').flatMap(({ request, attemptedAt }) => {
    const rowId = request.overlays.find(({ type }) => type === 'attendance')?.id;
    if (auditEvents.some(({ action, recordId }) => action === 'delete' && recordId === rowId)) return [];
    const { present, markedAt = '' }: Partial<Schemas['AttendanceMarks']> = request.body ?? {};
    const row = attendance.find(({ id }) => id === rowId);
    // The server caps a future markedAt at its own time, which is not before attemptedAt.
    const minimumTimeMs = Math.min(Date.parse(markedAt), attemptedAt.getTime());
    const isKept =
      row?.markedAt === markedAt ? row.present === present : Date.parse(row?.markedAt ?? '') >= minimumTimeMs;
    return isKept ? [] : `Attendance ${rowId} lost the mark of ${markedAt} to that of ${row?.markedAt}.`;
  });
}

export async function listCorruptFiles(
  { server, organization, phones }: Simulation,
  { incident, actionComment }: ServerRecords,
): Promise<string[]> {
  const attachedUrls = listFileUrls([incident, actionComment]);
  const violations: string[] = [];
  for (const { url, bytes } of phones.flatMap(({ photos }) => photos)) {
    if (!attachedUrls.includes(url)) continue;
    const response = await server.send(organization.admin, 'GET', url.slice(url.indexOf('/files/')));
    if (!Buffer.from(await response.arrayBuffer()).equals(bytes))
      violations.push(`File ${url} differs from the photo that was taken.`);
  }
  return violations;
}
