import type { Member } from '../../access/members.js';
import { hasPermission, requirePermission } from '../../access/permissions.js';
import { requireWritableUnit } from '../../access/scope.js';
import type { Schemas } from '../../api.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/queries.js';
import type { WriteContext } from '../../sync/context.js';
import { deleteRecord, getRecord, type Saved, saveRecord } from '../../sync/records.js';
import { getCalendarDate } from '../../utils/dates.js';
import { attachFiles } from '../files/service.js';
import { notifyMembers } from '../notifications/service.js';
import { personType } from '../personnel/people/queries.js';
import { accidentMailJob } from './accident-mail/jobs.js';
import { incidentType, listAccidentDates, updateSgkDueDate, upsertIncident } from './queries.js';
import { calculateSgkDueDate } from './sgk-deadline.js';

const NOTIFICATION_TITLES = {
  nearMiss: { en: 'New near miss', tr: 'Yeni ramak kala bildirimi' },
  accident: { en: 'New work accident', tr: 'Yeni iş kazası bildirimi' },
};

function notifyNewIncident(context: WriteContext, id: string, type: Schemas['Incident']['type']): void {
  const titles = NOTIFICATION_TITLES[type];
  notifyMembers(context, {
    recipients: { roles: ['admin', 'safety', 'hr'] },
    category: 'incident',
    link: { type: incidentType, id },
    text: {
      en: { title: titles.en, body: `Reported by ${context.member.name}` },
      tr: { title: titles.tr, body: `Bildiren: ${context.member.name}` },
    },
  });
}

/** Once a report is investigated or closed, only those who investigate may change or delete it. */
function requireChangeable(member: Member, { id, status }: Schemas['Incident']): void {
  if (status === 'open' || hasPermission(member, 'incident:investigate')) return;
  throw new ConflictError('incident_not_open', `Incident ${id} has status ${status}; expected open.`);
}

/** An unchanged date is accepted, because a change of time zone can move an accident after its notice. */
function requireNotAfterSgkNotice(member: Member, existing: Schemas['Incident'], accidentDate: string): void {
  const { type, occurredAt, sgkReportedAt } = existing;
  if (!sgkReportedAt || accidentDate <= sgkReportedAt) return;
  if (type === 'accident' && accidentDate === getCalendarDate(new Date(occurredAt), member.timeZone)) return;
  throw new ValidationError({
    field: 'occurredAt',
    code: 'accident_after_notice',
    message: `${accidentDate} is after sgkReportedAt ${sgkReportedAt}`,
  });
}

export async function saveIncident(
  context: WriteContext,
  id: string,
  input: Schemas['IncidentInput'],
): Promise<Saved<Schemas['Incident']>> {
  requirePermission(context.member, 'incident:write');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, incidentType, id, input, async (edit, existing) => {
    if (existing) requireChangeable(context.member, existing);
    // Otherwise an accident could be closed without its investigation and SGK reference.
    if (existing?.status === 'closed' && existing.type !== input.type) {
      throw new ConflictError('incident_closed', `Incident ${id} has status closed, so its type cannot change.`);
    }
    if (input.personId && input.personId !== existing?.personId) await getRecord(context, personType, input.personId);

    const isAccident = input.type === 'accident';
    const date = getCalendarDate(new Date(input.occurredAt), context.member.timeZone);
    if (existing && isAccident) requireNotAfterSgkNotice(context.member, existing, date);
    await upsertIncident(context, edit, { ...input, sgkDueAt: isAccident ? calculateSgkDueDate(date) : null });
    if (existing || input.photoUrls?.length) await attachFiles(context, incidentType, id, input.photoUrls ?? []);

    const isNewAccident = isAccident && existing?.type !== 'accident';
    if (!existing || isNewAccident) notifyNewIncident(context, id, input.type);
    if (isNewAccident) await enqueueJob(context, accidentMailJob, id);
  });
}

/** Call after a change of time zone, which can move an accident to another day. */
export async function recalculateSgkDueDates(context: WriteContext): Promise<void> {
  for (const accident of await listAccidentDates(context)) {
    const sgkDueAt = calculateSgkDueDate(accident.date);
    if (sgkDueAt !== accident.sgkDueAt) await updateSgkDueDate(context, accident.id, sgkDueAt);
  }
}

export async function deleteIncident(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'incident:write');
  await deleteRecord(context, incidentType, id, (incident) => requireChangeable(context.member, incident));
}
