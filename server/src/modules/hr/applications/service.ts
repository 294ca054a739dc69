import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  applyCommand,
  deleteRecord,
  getEditableRecord,
  getRecord,
  type Saved,
  saveRecord,
} from '../../../sync/records.js';
import { requireNoPendingRequest } from '../../approvals/requests/lock.js';
import { candidateType } from '../candidates/queries.js';
import { findCurrentOffer, offerType, updateOfferStatus } from '../offers/queries.js';
import { postingType } from '../postings/queries.js';
import {
  applicationType,
  hasApplication,
  updateApplicationStage,
  updateInterviewTime,
  upsertApplication,
} from './queries.js';

type Application = Schemas['Application'];

/** Throws unless the member may change the application, and it is neither hired nor under approval. */
export async function getChangeableApplication(context: ReadContext, id: string): Promise<Application> {
  requirePermission(context.member, 'recruitment:manage');
  const application = await getRecord(context, applicationType, id);
  await getEditableRecord(context, postingType, application.postingId);
  if (application.stage === 'hired')
    throw new ConflictError('application_closed', `Application ${id} has stage hired.`);
  await requireNoPendingRequest(context, id);
  return application;
}

async function requireNewApplication(context: ReadContext, fields: Schemas['ApplicationFields']): Promise<void> {
  const posting = await getEditableRecord(context, postingType, fields.postingId);
  const candidate = await getRecord(context, candidateType, fields.candidateId);
  if (posting.status !== 'open') {
    throw new ConflictError('posting_not_open', `Posting ${posting.id} has status ${posting.status}; expected open.`);
  }
  if (await hasApplication(context, fields)) {
    throw new ConflictError('already_applied', `Candidate ${candidate.id} already applied to posting ${posting.id}.`);
  }
}

export async function saveApplication(
  context: WriteContext,
  id: string,
  input: Schemas['ApplicationInput'],
): Promise<Saved<Application>> {
  requirePermission(context.member, 'recruitment:manage');
  return saveRecord(context, applicationType, id, input, async (edit, existing) => {
    if (!existing) await requireNewApplication(context, input);
    for (const field of ['postingId', 'candidateId'] as const) {
      if (existing && existing[field] !== input[field])
        throw new ValidationError({ field, code: 'invalid', message: 'is immutable' });
    }
    await upsertApplication(context, edit, input);
  });
}

export async function moveApplication(
  context: WriteContext,
  id: string,
  { stage }: Schemas['ApplicationMove'],
): Promise<Application> {
  const application = await getChangeableApplication(context, id);
  if (application.stage === stage) return application;
  return applyCommand(context, applicationType, application, 'move', () => updateApplicationStage(context, id, stage));
}

export async function scheduleInterview(
  context: WriteContext,
  id: string,
  { interviewAt }: Schemas['InterviewInput'],
): Promise<Application> {
  const application = await getChangeableApplication(context, id);
  return applyCommand(context, applicationType, application, 'scheduleInterview', async () => {
    await updateApplicationStage(context, id, 'interview');
    await updateInterviewTime(context, id, interviewAt);
  });
}

/** Also closes an offer that the applicant has received. */
export async function rejectApplication(
  context: WriteContext,
  id: string,
  { reason }: Schemas['ReasonInput'],
): Promise<Application> {
  const application = await getChangeableApplication(context, id);
  const offer = await findCurrentOffer(context, id);
  if (offer && offer.status !== 'draft') {
    await applyCommand(context, offerType, offer, 'decline', () => updateOfferStatus(context, offer.id, 'declined'));
  }
  return applyCommand(context, applicationType, application, 'reject', () =>
    updateApplicationStage(context, id, 'rejected', reason),
  );
}

export async function deleteApplication(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'recruitment:manage');
  await deleteRecord(context, applicationType, id, async () => {
    await getChangeableApplication(context, id);
  });
}
