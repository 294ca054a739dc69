import { hasPermission, requirePermission } from '../../../access/permissions.js';
import { requireAssignee, requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { markChildRecordsChanged } from '../../../sync/queries.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { addToCalendarDate, getCalendarDate } from '../../../utils/dates.js';
import { notifyMembers } from '../../notifications/service.js';
import { deleteAttendances, listAttendeeIds, updateLatestAttendances } from './attendances/queries.js';
import { clearCertificateFiles, getCertifiedTraining } from './certificates/queries.js';
import { listTrainingValidities, trainingType, updateValidUntil, upsertTraining } from './queries.js';
import { resolveTopic } from './topics/service.js';

type Training = Schemas['Training'];

const CERTIFICATE_FIELDS: (keyof Schemas['CertifiedTraining'])[] = [
  'topicId',
  'plannedAt',
  'durationHours',
  'delivery',
  'trainer',
  'provider',
  'validUntil',
];

export function hasSameCertificateFields(
  first: Schemas['CertifiedTraining'],
  second: Schemas['CertifiedTraining'],
): boolean {
  return CERTIFICATE_FIELDS.every((field) => first[field] === second[field]);
}

function calculateValidUntil(
  { plannedAt, validMonths }: Pick<Training, 'plannedAt' | 'validMonths'>,
  timeZone: string,
): string | null {
  if (validMonths === null) return null;
  return addToCalendarDate(getCalendarDate(new Date(plannedAt), timeZone), validMonths, 'month');
}

/** A training with people present counts as held, so it cannot be on a later day than today. */
export function requireStarted({ member, now }: WriteContext, plannedAt: string): void {
  const today = getCalendarDate(now, member.timeZone);
  if (getCalendarDate(new Date(plannedAt), member.timeZone) <= today) return;
  throw new ValidationError({
    field: 'plannedAt',
    code: 'training_in_future',
    message: `${plannedAt} is after ${today}`,
  });
}

async function requireTrainingAssignee(context: WriteContext, userId: string, unitId: string | null): Promise<void> {
  const assignee = await requireAssignee(context, 'assigneeId', userId, unitId);
  if (hasPermission(assignee, 'training:read')) return;
  throw new ValidationError({
    field: 'assigneeId',
    code: 'assignee_cannot_read_trainings',
    message: `role ${assignee.role} lacks permission training:read`,
  });
}

function notifyAssignee(context: WriteContext, id: string, assigneeId: string, topicName: string): void {
  notifyMembers(context, {
    recipients: { userIds: [assigneeId] },
    category: 'assignment',
    link: { type: trainingType, id },
    text: {
      en: { title: 'Training assigned to you', body: topicName },
      tr: { title: 'Size bir eğitim atandı', body: topicName },
    },
  });
}

/** After a correction, certificates keep their numbers and need new PDFs. */
async function applyEditToAttendances(context: WriteContext, existing: Training): Promise<void> {
  if (hasSameCertificateFields(existing, await getCertifiedTraining(context, existing.id))) return;
  await clearCertificateFiles(context, existing.id);
  await updateLatestAttendances(context, await listAttendeeIds(context, existing.id));
  await markChildRecordsChanged(context, 'training', [existing.id]);
}

export async function saveTraining(
  context: WriteContext,
  id: string,
  input: Schemas['TrainingInput'],
): Promise<Saved<Training>> {
  requirePermission(context.member, 'training:write');
  const unitId = input.unitId ?? null;
  await requireWritableUnit(context, unitId);
  const validUntil = calculateValidUntil(input, context.member.timeZone);

  return saveRecord(context, trainingType, id, input, async (edit, existing) => {
    if (existing && existing.status !== 'planned') requireStarted(context, input.plannedAt);
    const topic = await resolveTopic(context, input);
    const assigneeId = input.assigneeId ?? existing?.assigneeId ?? context.member.userId;
    const isReassigned = assigneeId !== existing?.assigneeId;
    // An old training stays editable after its assignee has left.
    if (isReassigned || unitId !== existing?.unitId) await requireTrainingAssignee(context, assigneeId, unitId);

    await upsertTraining(context, edit, { ...input, topicId: topic.id, assigneeId, validUntil });
    if (existing) await applyEditToAttendances(context, existing);
    if (isReassigned) notifyAssignee(context, id, assigneeId, topic.name);
  });
}

/** Call after a change of time zone, which can move a training to another day. */
export async function recalculateValidities(context: WriteContext): Promise<void> {
  for (const training of await listTrainingValidities(context)) {
    const validUntil = calculateValidUntil(training, context.member.timeZone);
    if (validUntil === training.validUntil) continue;
    await updateValidUntil(context, training.id, validUntil);
    await clearCertificateFiles(context, training.id);
    await markChildRecordsChanged(context, 'training', [training.id]);
  }
}

export async function deleteTraining(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'training:write');
  await deleteRecord(context, trainingType, id, async () => {
    const personIds = await listAttendeeIds(context, id);
    await clearCertificateFiles(context, id);
    await deleteAttendances(context, id);
    await updateLatestAttendances(context, personIds);
  });
}
