import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { applyCommand, deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { type ApprovalOutcomes, submitForApproval } from '../../approvals/requests/submission.js';
import { getChangeableApplication, moveApplication } from '../applications/service.js';
import { candidateType } from '../candidates/queries.js';
import { postingType } from '../postings/queries.js';
import { findCurrentOffer, offerType, updateOfferStatus, upsertOffer } from './queries.js';

type Offer = Schemas['Offer'];
type OfferStatus = Offer['status'];

async function getOfferableApplication(context: ReadContext, id: string): Promise<Schemas['Application']> {
  const application = await getChangeableApplication(context, id);
  if (application.stage === 'rejected')
    throw new ConflictError('application_closed', `Application ${id} has stage rejected.`);
  return application;
}

function requireOfferStatus({ id, status }: Offer, expectedStatuses: OfferStatus[]): void {
  if (expectedStatuses.includes(status)) return;
  throw new ConflictError(
    'offer_status_mismatch',
    `Offer ${id} has status ${status}; expected ${expectedStatuses.join(' or ')}.`,
  );
}

async function getChangeableOffer(
  context: ReadContext,
  id: string,
  expectedStatuses: OfferStatus[],
): Promise<{ offer: Offer; application: Schemas['Application'] }> {
  requirePermission(context.member, 'recruitment:manage');
  const offer = await getRecord(context, offerType, id);
  const application = await getOfferableApplication(context, offer.applicationId);
  requireOfferStatus(offer, expectedStatuses);
  return { offer, application };
}

function changeOfferStatus(context: WriteContext, offer: Offer, status: OfferStatus, action: string): Promise<Offer> {
  return applyCommand(context, offerType, offer, action, () => updateOfferStatus(context, offer.id, status));
}

export const offerOutcomes: ApprovalOutcomes = {
  async applyChange(context, { subjectId }) {
    await changeOfferStatus(context, await getRecord(context, offerType, subjectId), 'sent', 'approve');
  },
  async restoreSubject(context, { subjectId }) {
    await changeOfferStatus(context, await getRecord(context, offerType, subjectId), 'draft', 'revise');
  },
};

export async function saveOffer(
  context: WriteContext,
  id: string,
  input: Schemas['OfferInput'],
): Promise<Saved<Offer>> {
  const { applicationId, salary } = input;
  await getOfferableApplication(context, applicationId);
  // The column would round silently, and JSON Schema's multipleOf is inexact for 0.01.
  if (Number(salary.toFixed(2)) !== salary) {
    throw new ValidationError({ field: 'salary', code: 'salary_precision', message: 'must have at most two decimals' });
  }
  return saveRecord(context, offerType, id, input, async (edit, existing) => {
    if (existing) {
      if (existing.applicationId !== applicationId)
        throw new ValidationError({ field: 'applicationId', code: 'invalid', message: 'is immutable' });
      requireOfferStatus(existing, ['draft']);
    } else if (await findCurrentOffer(context, applicationId)) {
      throw new ConflictError('offer_exists', `Application ${applicationId} has an offer that is not declined.`);
    }
    await upsertOffer(context, edit, input);
    await moveApplication(context, applicationId, { stage: 'offer' });
  });
}

export async function submitOffer(context: WriteContext, id: string): Promise<Offer> {
  const { offer, application } = await getChangeableOffer(context, id, ['draft']);
  const posting = await getRecord(context, postingType, application.postingId);
  const candidate = await getRecord(context, candidateType, application.candidateId);
  await changeOfferStatus(context, offer, 'pendingApproval', 'submit');
  await submitForApproval(context, offerOutcomes, {
    kind: 'offer',
    subjectId: id,
    subjectName: candidate.fullName,
    applicationId: application.id,
    personId: null,
    unitId: posting.unitId,
    jobTitle: posting.title,
    effectiveDate: offer.startAt,
    offerTerms: { salary: offer.salary, salaryBasis: offer.salaryBasis, terms: offer.terms },
    termination: null,
  });
  return getRecord(context, offerType, id);
}

export async function acceptOffer(context: WriteContext, id: string): Promise<Offer> {
  const { offer } = await getChangeableOffer(context, id, ['sent']);
  return changeOfferStatus(context, offer, 'accepted', 'accept');
}

export async function declineOffer(context: WriteContext, id: string): Promise<Offer> {
  const { offer } = await getChangeableOffer(context, id, ['sent', 'accepted']);
  return changeOfferStatus(context, offer, 'declined', 'decline');
}

/** The new terms need a new approval. */
export async function reviseOffer(context: WriteContext, id: string): Promise<Offer> {
  const { offer } = await getChangeableOffer(context, id, ['sent', 'accepted']);
  return changeOfferStatus(context, offer, 'draft', 'revise');
}

export async function deleteOffer(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'recruitment:manage');
  await deleteRecord(context, offerType, id, async (offer) => {
    await getChangeableApplication(context, offer.applicationId);
    requireOfferStatus(offer, ['draft']);
  });
}
