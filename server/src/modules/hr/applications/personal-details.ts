import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { personWithIdentityType } from '../../personnel/people/queries.js';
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
