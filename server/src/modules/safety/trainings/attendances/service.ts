import { requirePermission } from '../../../../access/permissions.js';
import type { Schemas } from '../../../../api.js';
import { ConflictError } from '../../../../http/errors.js';
import type { WriteContext } from '../../../../sync/context.js';
import { findRecord, markRecordsChanged } from '../../../../sync/queries.js';
import { applyCommand, deleteRecord, getRecord } from '../../../../sync/records.js';
import { capInstant } from '../../../../utils/dates.js';
import { requireEditablePeople } from '../../../personnel/people/service.js';
import { trainingType, updateTrainingStatus } from '../queries.js';
import { requireStarted } from '../service.js';
import {
  attendanceType,
  countAffectedCertificates,
  insertAttendances,
  type Marks,
  updateLatestAttendances,
  updateMarks,
} from './queries.js';

// Attendance follows the person's unit, so a member with a unit scope also records it in an organization-wide training.

export async function addAttendees(
  context: WriteContext,
  trainingId: string,
  { personIds }: Schemas['AttendeeSelection'],
): Promise<Schemas['Training']> {
  requirePermission(context.member, 'training:write');
  const training = await getRecord(context, trainingType, trainingId);
  await requireEditablePeople(context, personIds);
  return applyCommand(context, trainingType, training, 'addAttendees', () =>
    insertAttendances(context, trainingId, personIds),
  );
}

export async function markAttendance(
  context: WriteContext,
  trainingId: string,
  { personIds, present, markedAt }: Schemas['AttendanceMarks'],
): Promise<Schemas['Training']> {
  requirePermission(context.member, 'training:write');
  const training = await getRecord(context, trainingType, trainingId);
  await requireEditablePeople(context, personIds);
  if (present) requireStarted(context, training.plannedAt);

  const marks: Marks = { personIds, present, markedAt: capInstant(markedAt, context.now) };
  if (!present && (await countAffectedCertificates(context, trainingId, marks)) > 0) {
    throw new ConflictError('attendee_certified', `personIds includes a certified attendee of training ${trainingId}.`);
  }

  return applyCommand(context, trainingType, training, 'markAttendance', async () => {
    await insertAttendances(context, trainingId, personIds);
    await updateMarks(context, trainingId, marks);
    await updateLatestAttendances(context, personIds);
    await updateTrainingStatus(context, trainingId);
  });
}

export async function deleteAttendance(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'training:write');
  const attendance = await findRecord(context, attendanceType, id);
  await deleteRecord(context, attendanceType, id, ({ personId }) => requireEditablePeople(context, [personId]));
  if (!attendance) return;
  await updateLatestAttendances(context, [attendance.personId]);
  await updateTrainingStatus(context, attendance.trainingId);
  // The attendee may have been the last one for whom the training has an expiry deadline.
  await markRecordsChanged(context, 'training', [attendance.trainingId]);
}
