import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { applyCommand, getRecord } from '../../../sync/records.js';
import { requireNoPendingRequest } from '../../approvals/requests/lock.js';
import { type ApprovalOutcomes, type RequestedChange, submitForApproval } from '../../approvals/requests/submission.js';
import { hasPersonDocument } from '../../documents/queries.js';
import { createDocument } from '../../documents/service.js';
import { findPersonIdByNationalId, personType } from '../../personnel/people/queries.js';
import { changeEmployment, editPerson, findOrCreateCandidatePerson } from '../../personnel/people/service.js';
import { candidateType } from '../candidates/queries.js';
import { createHireTasks } from '../follow-up-tasks.js';
import { findCurrentOffer, offerType, updateOfferStatus } from '../offers/queries.js';
import { postingType } from '../postings/queries.js';
import { getNewestDetails } from './personal-details.js';
import { applicationType, updateApplicationPerson, updateApplicationStage } from './queries.js';
import { getChangeableApplication } from './service.js';

type Application = Schemas['Application'];

const CV_DOCUMENT_NAMES = { en: 'CV', tr: 'Özgeçmiş' };

function getHiredPerson(context: ReadContext, { personId, subjectId }: RequestedChange): Promise<Schemas['Person']> {
  if (!personId) throw new Error(`The hire request of application ${subjectId} has no personId.`);
  return getRecord(context, personType, personId);
}

/** A hired application is read-only, so no user could record the reply afterwards. */
async function acceptSentOffer(context: WriteContext, applicationId: string): Promise<void> {
  const offer = await findCurrentOffer(context, applicationId);
  if (offer?.status !== 'sent') return;
  await applyCommand(context, offerType, offer, 'accept', () => updateOfferStatus(context, offer.id, 'accepted'));
}

async function addCvDocument(context: WriteContext, personId: string, url: string): Promise<void> {
  if (await hasPersonDocument(context, personId, url)) return;
  const name = CV_DOCUMENT_NAMES[context.member.language];
  await createDocument(context, { ownerType: 'person', ownerId: personId, name, url });
}

export const hireOutcomes: ApprovalOutcomes = {
  async applyChange(context, change) {
    const { subjectId, unitId, jobTitle, effectiveDate } = change;
    const person = await getHiredPerson(context, change);
    await changeEmployment(context, person.id, {
      status: 'active',
      terminationDate: null,
      hireDate: effectiveDate,
      unitId,
      jobTitle,
    });

    const application = await getRecord(context, applicationType, subjectId);
    await applyCommand(context, applicationType, application, 'hire', () =>
      updateApplicationStage(context, subjectId, 'hired'),
    );
    await acceptSentOffer(context, subjectId);

    const candidate = await getRecord(context, candidateType, application.candidateId);
    const details = await getNewestDetails(context, candidate, person.id);
    // The approvers signed subjectName, and the candidate can have been renamed since.
    await editPerson(context, person.id, { ...details, fullName: change.subjectName });
    if (candidate.cvUrl) await addCvDocument(context, person.id, candidate.cvUrl);
    await createHireTasks(context, person.id, change);
  },

  async restoreSubject(context, change) {
    const person = await getHiredPerson(context, change);
    const isFormerEmployee = person.terminationDate !== null;
    if (isFormerEmployee) await changeEmployment(context, person.id, { status: 'terminated' });
  },
};

/**
 * Resolves to the id of the file that an earlier request opened, which takes the values of `input`, unless another file
 * has `input.nationalId`. With neither, it opens a new one.
 */
async function openPersonnelFile(
  context: WriteContext,
  application: Application,
  { fullName, phone, email }: Schemas['Candidate'],
  input: Schemas['HireInput'],
): Promise<string> {
  const linkedPerson = application.personId && (await getRecord(context, personType, application.personId));
  const { nationalId } = input;
  if (linkedPerson && linkedPerson.status === 'candidate') {
    const holderId = nationalId ? await findPersonIdByNationalId(context, nationalId) : undefined;
    if (!holderId || holderId === linkedPerson.id) {
      await editPerson(context, linkedPerson.id, input);
      return linkedPerson.id;
    }
  }

  if (!nationalId)
    throw new ValidationError({
      field: 'nationalId',
      code: 'required',
      message: 'is required for a new personnel file',
    });
  const person = await findOrCreateCandidatePerson(context, { ...input, nationalId, fullName, phone, email });
  if (person.status !== 'candidate') await changeEmployment(context, person.id, { status: 'candidate' });
  return person.id;
}

export async function requestHire(
  context: WriteContext,
  id: string,
  input: Schemas['HireInput'],
): Promise<Application> {
  const application = await getChangeableApplication(context, id);
  if (application.stage !== 'offer') {
    throw new ConflictError(
      'application_not_at_offer',
      `Application ${id} has stage ${application.stage}; expected offer.`,
    );
  }
  const posting = await getRecord(context, postingType, application.postingId);
  const unitId = input.unitId ?? posting.unitId;
  const jobTitle = (input.jobTitle ?? posting.title).trim();
  const hireDate = input.hireDate ?? (await findCurrentOffer(context, id))?.startAt;
  await requireWritableUnit(context, unitId);
  if (!hireDate)
    throw new ValidationError({ field: 'hireDate', code: 'required', message: 'is required without an offer' });

  const candidate = await getRecord(context, candidateType, application.candidateId);
  const personId = await openPersonnelFile(context, application, candidate, { ...input, unitId, jobTitle, hireDate });
  await requireNoPendingRequest(context, personId);
  await applyCommand(context, applicationType, application, 'requestHire', () =>
    updateApplicationPerson(context, id, personId),
  );
  const { fullName } = await getNewestDetails(context, candidate, personId);
  await submitForApproval(context, hireOutcomes, {
    kind: 'hire',
    subjectId: id,
    subjectName: fullName,
    applicationId: id,
    personId,
    unitId,
    jobTitle,
    effectiveDate: hireDate,
    offerTerms: null,
    termination: null,
  });
  return getRecord(context, applicationType, id);
}
