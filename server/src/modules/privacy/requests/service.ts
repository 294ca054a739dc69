import { hasPermission, requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/queries.js';
import { REGULATIONS } from '../../../regulations.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { findEditState } from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import { getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { addToCalendarDate, getCalendarDate } from '../../../utils/dates.js';
import { normalizeEmail } from '../../../utils/text.js';
import { candidateType } from '../../hr/candidates/queries.js';
import { memberType } from '../../organization/members/queries.js';
import { personType } from '../../personnel/people/queries.js';
import { executeErasure } from '../erasure/execution.js';
import { planErasure } from '../erasure/plan.js';
import { buildPreview, findBlocker } from '../erasure/preview.js';
import { resolveSubject } from '../erasure/subject.js';
import { outboxJob } from '../outbox/jobs.js';
import { insertResultMail } from '../outbox/queries.js';
import { notifyAdminsOfRequest, notifySubjectOfRefusal } from './notifications.js';
import {
  type DeletionRequest,
  deletionRequestType,
  listPendingRequests,
  updateAsClosed,
  upsertDeletionRequest,
} from './queries.js';

const SUBJECT_TYPES: Record<Schemas['ErasureProfile']['type'], RecordType> = {
  member: memberType,
  person: personType,
  candidate: candidateType,
};

function createRequiredError(field: string, subjectType: string): ValidationError {
  return new ValidationError({ field, code: 'required', message: `is required for subjectType ${subjectType}` });
}

async function getSubjectFields(
  context: ReadContext,
  requestId: string,
  { subjectType, subjectId, subjectName }: Schemas['DeletionRequestFields'],
): Promise<Pick<DeletionRequest, 'subjectId' | 'subjectName'>> {
  if (subjectType === 'other') {
    if (!subjectName?.trim()) throw createRequiredError('subjectName', subjectType);
    return { subjectId: null, subjectName: subjectName.trim() };
  }
  if (!subjectId) throw createRequiredError('subjectId', subjectType);
  const type = SUBJECT_TYPES[subjectType];
  const subject = await getRecord(context, type, subjectId);
  if ((await findEditState(context, type, subjectId))?.isAnonymized) {
    throw new ConflictError('record_anonymized', `${subjectType} ${subjectId} was anonymized.`);
  }
  const [pending] = await listPendingRequests(context, [subjectId]);
  if (pending && pending.id !== requestId) {
    throw new ConflictError('deletion_pending', `${subjectType} ${subjectId} has pending request ${pending.id}.`);
  }
  return { subjectId, subjectName: type.getTitle(subject) };
}

function requirePending({ id, status }: DeletionRequest): void {
  if (status === 'pending') return;
  throw new ConflictError('deletion_closed', `Deletion request ${id} has status ${status}; expected pending.`);
}

export async function saveDeletionRequest(
  context: WriteContext,
  id: string,
  input: Schemas['DeletionRequestInput'],
): Promise<Saved<DeletionRequest>> {
  const { member } = context;
  const { subjectType, subjectId, note } = input;
  if (subjectType !== 'member' || subjectId !== member.userId) requirePermission(member, 'deletionRequest:manage');

  return saveRecord(context, deletionRequestType, id, input, async (edit, existing) => {
    // The identifiers decide what is erased, and the date sets the deadline, so only an admin enters them.
    const fields: Schemas['DeletionRequestFields'] = hasPermission(member, 'deletionRequest:manage')
      ? input
      : { ...existing, subjectType, subjectId, note };
    const today = getCalendarDate(context.now, member.timeZone);
    const receivedAt = fields.receivedAt ?? existing?.receivedAt ?? today;
    if (existing) requirePending(existing);
    if (receivedAt > today) {
      throw new ValidationError({
        field: 'receivedAt',
        code: 'received_in_future',
        message: `must not be after ${today}`,
      });
    }
    await upsertDeletionRequest(context, edit, {
      ...fields,
      ...(await getSubjectFields(context, id, fields)),
      email: fields.email && normalizeEmail(fields.email),
      receivedAt,
      dueAt: addToCalendarDate(receivedAt, REGULATIONS.privacy.responseDays, 'day'),
    });
    if (!existing) notifyAdminsOfRequest(context, id);
  });
}

async function getPendingRequest(context: ReadContext, id: string): Promise<DeletionRequest> {
  const request = await getRecord(context, deletionRequestType, id);
  requirePending(request);
  return request;
}

/** Unlike `applyCommand`, it stores no field changes, whose earlier values would identify the subject. */
async function auditClosure(context: WriteContext, id: string, action: string): Promise<DeletionRequest> {
  const request = await getRecord(context, deletionRequestType, id);
  addAuditEvent(context, deletionRequestType, request, action);
  return request;
}

export async function withdrawDeletionRequest(context: WriteContext, id: string): Promise<DeletionRequest> {
  await getPendingRequest(context, id);
  await updateAsClosed(context, id, 'withdrawn');
  return auditClosure(context, id, 'withdraw');
}

export async function declineDeletionRequest(
  context: WriteContext,
  id: string,
  { reason }: Schemas['ReasonInput'],
): Promise<DeletionRequest> {
  requirePermission(context.member, 'deletionRequest:manage');
  const request = await getPendingRequest(context, id);
  const { resultEmail } = await resolveSubject(context, request, []);
  if (resultEmail) await insertResultMail(context, id, resultEmail);
  await updateAsClosed(context, id, 'declined', reason.trim());
  notifySubjectOfRefusal(context, request);
  await enqueueJob(context, outboxJob, id);
  return auditClosure(context, id, 'decline');
}

export async function getErasurePreview(
  context: ReadContext,
  id: string,
  includedIds: string[],
): Promise<Schemas['ErasurePreview']> {
  requirePermission(context.member, 'deletionRequest:manage');
  return buildPreview(context, await planErasure(context, await getPendingRequest(context, id), includedIds));
}

/** Also completes the subject's other pending requests, such as one for their personnel file beside their own. */
export async function completeDeletionRequest(
  context: WriteContext,
  id: string,
  { previewHash, includedIds, keptKeys }: Schemas['ErasureInput'],
): Promise<DeletionRequest> {
  requirePermission(context.member, 'deletionRequest:manage');
  const request = await getPendingRequest(context, id);
  const plan = await planErasure(context, request, includedIds);
  const blocker = await findBlocker(context, plan.subject);
  if (blocker) throw new ConflictError(blocker, `Admin ${context.member.userId} is the subject of request ${id}.`);
  if (plan.hash !== previewHash) {
    throw new ConflictError('preview_outdated', `previewHash does not match the current preview of request ${id}.`);
  }

  const profileIds = plan.subject.profiles.map((profile) => profile.id);
  const otherRequests = (await listPendingRequests(context, profileIds)).filter((pending) => pending.id !== id);
  for (const completed of [request, ...otherRequests]) {
    const email = completed.email ?? plan.subject.resultEmail;
    if (email) await insertResultMail(context, completed.id, email);
    await updateAsClosed(context, completed.id, 'completed');
  }
  await executeErasure(context, plan, keptKeys);
  await enqueueJob(context, outboxJob, id);
  for (const other of otherRequests) await auditClosure(context, other.id, 'complete');
  return auditClosure(context, id, 'complete');
}
