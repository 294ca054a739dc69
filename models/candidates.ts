import sql, { type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { foldText } from '@/utils/text';
import { type ApplicationDetails, listCandidateApplications } from './applications';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Candidate = LocalRecord<'candidate'>;
export type CandidateSummary = Candidate & { latestApplication: ApplicationDetails | undefined };
export type IdentifyingField = 'fullName' | 'email' | 'phone';

export interface CandidateFilter {
  /** `inProcess` candidates have an application that is neither hired nor rejected. */
  group: 'all' | 'inProcess';
  search: string;
  /** Leaves out this posting's applicants. */
  excludedPostingId?: string;
}

const CANDIDATES: Collection<'candidate'> = { type: 'candidate', path: '/candidates' };
// A Turkish number without its 0 or +90 prefix.
const SIGNIFICANT_DIGIT_COUNT = 10;
const MIN_COMPARED_LENGTH = 5;

function selectInProcessIds(replica: Replica): Sql {
  return sql`
    SELECT body ->> 'candidateId' FROM ${replica.selectRecords('application')}
    WHERE body ->> 'stage' NOT IN ('hired', 'rejected')`;
}

export async function listCandidates(
  replica: Replica,
  filter: CandidateFilter,
  page: Page,
): Promise<CandidateSummary[]> {
  const { group, search, excludedPostingId = '' } = filter;
  const isInGroup = group === 'all' ? sql`true` : sql`id IN (${selectInProcessIds(replica)})`;
  const where = sql`${isInGroup} AND id NOT IN (
    SELECT body ->> 'candidateId' FROM ${replica.selectRecords('application')} WHERE body ->> 'postingId' = ${excludedPostingId})`;
  const candidates = await replica.listRecords('candidate', { where, search, page });
  const applications = await listCandidateApplications(
    replica,
    candidates.map(({ id }) => id),
  );
  return candidates.map((candidate) => ({
    ...candidate,
    latestApplication: applications.find(({ candidateId }) => candidateId === candidate.id),
  }));
}

export async function countCandidatesByGroup(replica: Replica): Promise<Record<CandidateFilter['group'], number>> {
  return {
    all: await replica.countRecords('candidate'),
    inProcess: await replica.countRecords('candidate', { where: sql`id IN (${selectInProcessIds(replica)})` }),
  };
}

/** The comparable form of a value. Empty for an incomplete phone number. */
function normalizeValue(field: IdentifyingField, value: string): string {
  if (field !== 'phone') return foldText(value).replace(/\s/g, '');
  const digits = value.replace(/\D/g, '');
  return digits.length < SIGNIFICANT_DIGIT_COUNT ? '' : digits.slice(-SIGNIFICANT_DIGIT_COUNT);
}

/** A candidate other than `id` whose `field` equals `value`, ignoring case, Turkish letters and separators. */
export async function findDuplicateCandidate(
  replica: Replica,
  id: string,
  field: IdentifyingField,
  value: string,
): Promise<Candidate | null> {
  const normalizedValue = normalizeValue(field, value);
  if (normalizedValue.length < MIN_COMPARED_LENGTH) return null;
  // SQL selects a superset: the same digits in order, or the same terms anywhere.
  const filter =
    field === 'phone'
      ? { where: sql`body ->> 'phone' LIKE ${`%${[...normalizedValue].join('%')}%`}` }
      : { search: value };
  const candidates = await replica.listRecords('candidate', filter);
  return (
    candidates.find((other) => other.id !== id && normalizeValue(field, other[field] ?? '') === normalizedValue) ?? null
  );
}

export function buildCandidateSave(target: EditTarget<'candidate'>, fields: Schemas['CandidateFields']): WriteRequest {
  return buildSave(CANDIDATES, target, {
    fields,
    title: fields.fullName,
    newRecord: { unitId: null, email: null, phone: null, cvUrl: null, notes: null, ...fields },
  });
}

export function buildCandidateDeletion({ id, fullName }: Candidate): WriteRequest {
  return buildDeletion(CANDIDATES, id, fullName);
}
