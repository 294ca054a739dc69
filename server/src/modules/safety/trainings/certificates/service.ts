import { requirePermission } from '../../../../access/permissions.js';
import type { Schemas } from '../../../../api.js';
import { ConflictError } from '../../../../http/errors.js';
import type { WriteContext } from '../../../../sync/context.js';
import { applyCommand, getRecord } from '../../../../sync/records.js';
import { getCalendarDate } from '../../../../utils/dates.js';
import { attachFiles } from '../../../files/service.js';
import { attendanceType } from '../attendances/queries.js';
import { trainingType, updateTrainingStatus } from '../queries.js';
import { hasSameCertificateFields } from '../service.js';
import { assignCertificateNumbers, getCertifiedTraining, updateCertificateUrl } from './queries.js';

export async function issueCertificates(context: WriteContext, trainingId: string): Promise<Schemas['Training']> {
  requirePermission(context.member, 'training:write');
  const training = await getRecord(context, trainingType, trainingId);
  if (training.status === 'certified') return training;
  if (training.status === 'planned') {
    throw new ConflictError('training_not_held', `Training ${trainingId} has status planned; expected held.`);
  }
  return applyCommand(context, trainingType, training, 'issueCertificates', async () => {
    await assignCertificateNumbers(context, trainingId, getCalendarDate(context.now, context.member.timeZone));
    await updateTrainingStatus(context, trainingId);
  });
}

/** A PDF that was rendered offline can arrive after a correction of the training, or after its number was revoked. */
async function isOutdatedFile(
  context: WriteContext,
  attendance: Schemas['Attendance'],
  { certificateNo, training }: Schemas['CertificateFile'],
): Promise<boolean> {
  if (certificateNo && certificateNo !== attendance.certificateNo) return true;
  if (!training) return false;
  return !hasSameCertificateFields(training, await getCertifiedTraining(context, attendance.trainingId));
}

/** The first PDF stays, so two phones can run one batch. An anonymized attendee gets none, since it would name them. */
export async function attachCertificate(
  context: WriteContext,
  attendanceId: string,
  file: Schemas['CertificateFile'],
): Promise<Schemas['Attendance']> {
  const { certificateUrl } = file;
  requirePermission(context.member, 'training:write');
  const attendance = await getRecord(context, attendanceType, attendanceId);
  if (attendance.certificateNo === null) {
    throw new ConflictError('certificate_not_issued', `Attendance ${attendanceId} has no certificateNo.`);
  }
  if (attendance.certificateUrl !== null || attendance.isAnonymized) return attendance;
  if (await isOutdatedFile(context, attendance, file)) return attendance;
  return applyCommand(context, attendanceType, attendance, 'attachCertificate', async () => {
    await attachFiles(context, attendanceType, attendanceId, [certificateUrl]);
    await updateCertificateUrl(context, attendanceId, certificateUrl);
  });
}
