import type { Schemas } from '../../../api.js';
import { REGULATIONS } from '../../../regulations.js';
import { getRecordTitle } from '../../../sync/audit.js';
import type { ReadContext } from '../../../sync/context.js';
import { addToCalendarDate, getCalendarDate } from '../../../utils/dates.js';
import { listVisibleRecords } from '../../organization/audit-events/queries.js';
import { hasOtherActiveAdmin } from '../../organization/members/queries.js';
import { listVisiblePeople } from '../../personnel/people/queries.js';
import { listFileOwners } from './execution.js';
import { countAttachedFiles, listSignatureFileIds } from './file-queries.js';
import type { ErasurePlan, Mention, OwnedRecord } from './plan.js';
import { listExcerpts } from './redaction.js';
import { listReadableDeletedRecords } from './search-queries.js';
import type { Subject } from './subject.js';
import type { Profile } from './subject-queries.js';
import type { Treatment } from './table-policies.js';

const MAX_EXCERPT_COUNT = 3;

/** An admin cannot erase themself, so an organization always keeps one. */
export async function findBlocker(
  context: ReadContext,
  { profiles }: Subject,
): Promise<Schemas['ErasurePreview']['blocker']> {
  const { userId } = context.member;
  if (!profiles.some(({ id }) => id === userId)) return null;
  return (await hasOtherActiveAdmin(context, userId)) ? 'own_deletion' : 'last_admin';
}

function calculateRetentionPeriods({ terminationDate }: Schemas['Person']): Schemas['RetentionPeriod'][] {
  const { healthRetentionYears, socialSecurityRetentionYears } = REGULATIONS.privacy;
  const yearEnd = terminationDate && `${terminationDate.slice(0, 4)}-12-31`;
  return [
    { kind: 'health', endsAt: terminationDate && addToCalendarDate(terminationDate, healthRetentionYears, 'year') },
    { kind: 'socialSecurity', endsAt: yearEnd && addToCalendarDate(yearEnd, socialSecurityRetentionYears, 'year') },
  ];
}

async function listRunningRetentionPeriods(
  context: ReadContext,
  { profiles }: Subject,
): Promise<Schemas['RetentionPeriod'][]> {
  const today = getCalendarDate(context.now, context.member.timeZone);
  const people = await listVisiblePeople(
    context,
    profiles.map(({ id }) => id),
  );
  return people
    .filter(({ status, terminationDate }) => status !== 'candidate' || terminationDate)
    .flatMap(calculateRetentionPeriods)
    .filter(({ endsAt }) => endsAt === null || endsAt >= today);
}

function countByType(records: OwnedRecord[], treatment: Treatment): Schemas['ErasureCounts'] {
  const typeNames = records.filter((record) => record.treatment === treatment).map(({ type }) => type);
  return [...new Set(typeNames)].map((recordType) => ({
    recordType,
    count: typeNames.filter((name) => name === recordType).length,
  }));
}

type RecordLabel = Pick<Schemas['ErasureMention'], 'title' | 'createdAt'>;

const EMPTY_LABEL: RecordLabel = { title: null, createdAt: null };

/** By mention key. A record that the admin may not read has no entry. */
async function getReadableLabels(context: ReadContext, mentions: Mention[]): Promise<Map<string, RecordLabel>> {
  const labelsByKey = new Map<string, RecordLabel>();
  for (const type of context.registry.recordTypes.values()) {
    const ids = mentions.filter(({ recordType }) => recordType === type.name).map(({ recordId }) => recordId);
    if (ids.length === 0) continue;
    for (const { id } of await listReadableDeletedRecords(context, type, ids))
      labelsByKey.set(`${type.name}:${id}`, EMPTY_LABEL);
    for (const record of await listVisibleRecords(context, type, ids)) {
      labelsByKey.set(`${type.name}:${record.id}`, {
        title: getRecordTitle(type, record),
        createdAt: record.createdAt,
      });
    }
  }
  return labelsByKey;
}

/** Only the first table with a match is quoted, since a record's history and notifications repeat its text. */
function listMentionExcerpts({ matches }: Mention): string[] {
  const excerpts = matches
    .filter(({ table }) => table === matches[0]?.table)
    .flatMap(({ values, pattern }) => listExcerpts(values, pattern));
  return [...new Set(excerpts)].slice(0, MAX_EXCERPT_COUNT);
}

async function describeMentions(context: ReadContext, mentions: Mention[]): Promise<Schemas['ErasureMention'][]> {
  const labelsByKey = await getReadableLabels(context, mentions);
  return mentions.map((mention) => ({
    key: mention.key,
    recordType: mention.recordType,
    ...(labelsByKey.get(mention.key) ?? EMPTY_LABEL),
    excerpts: labelsByKey.has(mention.key) ? listMentionExcerpts(mention) : [],
    isSuggested: mention.isUnambiguous,
  }));
}

function describeProfile({ type, id, name, email, isDeleted }: Profile, isLinked: boolean): Schemas['ErasureProfile'] {
  return { type, id, name, email, isDeleted, isLinked };
}

export async function buildPreview(context: ReadContext, plan: ErasurePlan): Promise<Schemas['ErasurePreview']> {
  const { subject, hash } = plan;
  // An admin must not learn whether the subject has medical notes.
  const counted = plan.records.filter(
    ({ type, isDeleted }) => !isDeleted && type !== 'medicalNote' && type !== 'deletionRequest',
  );
  const signatureIds = await listSignatureFileIds(
    context,
    subject.profiles.map(({ id }) => id),
  );
  return {
    hash,
    blocker: await findBlocker(context, subject),
    resultEmail: subject.resultEmail,
    profiles: [
      ...subject.profiles.map((profile) => describeProfile(profile, true)),
      ...subject.namesakes.map((profile) => describeProfile(profile, false)),
    ],
    deleted: countByType(counted, 'delete'),
    anonymized: [...countByType(counted, 'anonymize'), ...countByType(counted, 'redact')],
    fileCount: signatureIds.length + (await countAttachedFiles(context, listFileOwners(counted))),
    mentions: await describeMentions(context, plan.mentions),
    retentionPeriods: await listRunningRetentionPeriods(context, subject),
  };
}
