import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { personWithIdentityType } from '../../personnel/people/queries.js';
import { savePerson } from '../../personnel/people/service.js';
import { filterNewerCandidateFields } from '../candidates/queries.js';

const DETAIL_FIELDS = ['fullName', 'phone', 'email'] as const;

/** The fields that a candidate and a personnel file both have. */
type PersonalDetails = Pick<Schemas['PersonWithIdentity'], (typeof DETAIL_FIELDS)[number]>;

/**
 * For each field, the value that was entered last, unless the candidate's is empty. A candidate record can date from
 * the first employment, so it is not always newer than the file.
 */
export async function getNewestDetails(
  context: ReadContext,
  candidate: Schemas['Candidate'],
  personId: string,
): Promise<PersonalDetails> {
  const { fullName, phone, email } = await getRecord(context, personWithIdentityType, personId);
  const details = { fullName, phone, email };
  for (const field of await filterNewerCandidateFields(context, DETAIL_FIELDS, {
    candidateId: candidate.id,
    personId,
  })) {
    const value = candidate[field];
    if (value) details[field] = value;
  }
  return details;
}

/** Saved as an edit, so that an older edit that is still queued on a phone loses to it. */
export async function savePersonalDetails(
  context: WriteContext,
  personId: string,
  details: PersonalDetails,
): Promise<void> {
  const person = await getRecord(context, personWithIdentityType, personId);
  if (DETAIL_FIELDS.every((field) => details[field] === person[field])) return;
  const { nationalId, version } = person;
  if (!nationalId) throw new Error(`Person ${personId} has no nationalId.`);
  await savePerson(context, personId, {
    ...person,
    ...details,
    nationalId,
    baseVersion: version,
    updatedAt: context.now.toISOString(),
  });
}
