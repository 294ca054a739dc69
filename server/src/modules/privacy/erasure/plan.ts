import type { RecordTypeName } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';
import { listVisiblePeople } from '../../personnel/people/queries.js';
import { calculateContentHash } from '../../signatures/service.js';
import type { DeletionRequest } from '../requests/queries.js';
import { buildNamePartSource, buildSearchSource, createWholeWordPattern } from './patterns.js';
import { hasMatch, listMatchedTexts } from './redaction.js';
import {
  getTableType,
  listColumns,
  listNotificationsByActors,
  type RecordReference,
  searchTable,
  type TableColumn,
  type TextRow,
} from './search-queries.js';
import { resolveSubject, type Subject } from './subject.js';
import { listOwnedRows } from './subject-queries.js';
import {
  OWNERSHIP_POLICIES,
  type OwnershipPolicy,
  REFERENCED_TYPES,
  SEARCHED_TABLES,
  type Treatment,
} from './table-policies.js';

export interface OwnedRecord extends RecordReference {
  policy: OwnershipPolicy;
  treatment: Treatment;
  /** Deleted earlier: only audit events, notifications and unattached files remain. */
  isDeleted: boolean;
}

export interface TextMatch extends TextRow {
  pattern: RegExp;
}

/** A record that is not the subject's and names them. The admin decides whether it is redacted. */
export interface Mention {
  key: string;
  recordType: RecordTypeName;
  recordId: string;
  matches: TextMatch[];
  /** False if every match could also mean a namesake. */
  isUnambiguous: boolean;
}

/** Everything that an erasure changes. The preview and the completion are built from the same plan. */
export interface ErasurePlan {
  subject: Subject;
  columns: TableColumn[];
  records: OwnedRecord[];
  /** Matches that need no decision. */
  certainMatches: TextMatch[];
  mentions: Mention[];
  /** In other people's medical notes. Absent from the preview, where any word entered as a name would search them. */
  medicalMatches: TextMatch[];
  hash: string;
}

/** Clients choose ids, so an id is unique only within its record type. */
function canReferTo(type: RecordType, column: string, ownerType: RecordTypeName): boolean {
  const referencedType = column === 'id' ? type.name : REFERENCED_TYPES[column];
  return referencedType ? ownerType === referencedType : ownerType !== 'deletionRequest';
}

async function listOwnedRecords(context: ReadContext, roots: RecordReference[]): Promise<OwnedRecord[]> {
  const records: OwnedRecord[] = [];
  for (const policy of OWNERSHIP_POLICIES) {
    const type = getTableType(context, policy.table);
    const owners = [...roots, ...records.filter(({ treatment }) => treatment === 'delete')];
    const recordsById = new Map<string, OwnedRecord>();
    for (const [column, treatment] of Object.entries(policy.ownerColumns)) {
      const ownerIds = owners.filter((owner) => canReferTo(type, column, owner.type)).map(({ id }) => id);
      for (const row of await listOwnedRows(context, type, column, ownerIds)) {
        if (!recordsById.has(row.id)) recordsById.set(row.id, { ...row, type: type.name, policy, treatment });
      }
    }
    records.push(...recordsById.values());
  }
  return records;
}

/** A hire request opens a personnel file. It is deleted with its candidate, unless a record that stays refers to it. */
async function planCandidateFileDeletion(context: ReadContext, records: OwnedRecord[]): Promise<OwnedRecord[]> {
  const retained = records.filter(
    ({ type, treatment, isDeleted }) => treatment === 'anonymize' && !isDeleted && type !== 'deletionRequest',
  );
  const people = await listVisiblePeople(
    context,
    retained.map(({ id }) => id),
  );
  if (people.filter(({ status }) => status === 'candidate').length < retained.length) return records;
  return records.map((record) => (retained.includes(record) ? { ...record, treatment: 'delete' } : record));
}

function omitClearedColumns(row: TextRow): TextRow {
  const clearedColumns = OWNERSHIP_POLICIES.find(({ table }) => table === row.table)?.clearedColumns ?? [];
  return {
    ...row,
    values: Object.fromEntries(Object.entries(row.values).filter(([column]) => !clearedColumns.includes(column))),
  };
}

/** In the subject's own `records`, a given name or the surname alone also matches. */
async function listMatches(
  context: ReadContext,
  columns: TableColumn[],
  { identifiers }: Subject,
  records: OwnedRecord[],
): Promise<TextMatch[]> {
  const source = buildSearchSource(identifiers);
  const generalPattern = createWholeWordPattern(source);
  const ownRecordPattern = createWholeWordPattern(source, buildNamePartSource(identifiers.names));
  const matches: TextMatch[] = [];
  for (const table of SEARCHED_TABLES) {
    const tableColumns = columns.filter((column) => column.table === table);
    for (const row of await searchTable(context, table, tableColumns, { source, records })) {
      const match = row.isOwned
        ? { ...omitClearedColumns(row), pattern: ownRecordPattern }
        : { ...row, pattern: generalPattern };
      if (hasMatch(match.values, match.pattern)) matches.push(match);
    }
  }
  return matches;
}

function groupByRecord(matches: TextMatch[], { namesakes }: Subject): Mention[] {
  const namesakePatterns = namesakes.map(({ identifiers }) => createWholeWordPattern(buildSearchSource(identifiers)));
  const isUnambiguous = (text: string): boolean => !namesakePatterns.some((pattern) => hasMatch(text, pattern));
  const mentionsByKey = new Map<string, Mention>();
  for (const match of matches) {
    const { recordType, recordId } = match;
    const key = `${recordType}:${recordId}`;
    const mention = mentionsByKey.get(key) ?? { key, recordType, recordId, matches: [], isUnambiguous: false };
    mention.matches.push(match);
    mention.isUnambiguous ||= listMatchedTexts(match.values, match.pattern).some(isUnambiguous);
    mentionsByKey.set(key, mention);
  }
  return [...mentionsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1));
}

function isMedicalMatch({ recordType, isOwned }: TextMatch): boolean {
  return recordType === 'medicalNote' && !isOwned;
}

export async function planErasure(
  context: ReadContext,
  request: DeletionRequest,
  includedIds: string[],
): Promise<ErasurePlan> {
  const subject = await resolveSubject(context, request, includedIds);
  const profileIds = subject.profiles.map(({ id }) => id);
  const namesakeIds = subject.namesakes.map(({ id }) => id);
  const roots: RecordReference[] = [{ type: 'deletionRequest', id: request.id }, ...subject.profiles];
  const records = await planCandidateFileDeletion(context, await listOwnedRecords(context, roots));
  const columns = await listColumns(context);
  const allMatches = await listMatches(context, columns, subject, records);
  const matches = allMatches.filter((match) => !isMedicalMatch(match));
  const medicalMatches = allMatches.filter(isMedicalMatch);

  // A notification names the member whose write caused it, and a deadline is recomputed from its record.
  const causedNotificationIds = new Set<unknown>(
    (await listNotificationsByActors(context, profileIds)).map(({ id }) => id),
  );
  const isCertain = ({ table, isOwned, rowKey }: TextMatch): boolean =>
    isOwned || table === 'deadlines' || (table === 'notifications' && causedNotificationIds.has(rowKey.id));
  const mentions = groupByRecord(
    matches.filter((match) => !isCertain(match) && !namesakeIds.includes(match.recordId)),
    subject,
  );

  const hash = calculateContentHash({ profileIds, namesakeIds, mentionKeys: mentions.map(({ key }) => key) });
  return { subject, columns, records, certainMatches: matches.filter(isCertain), mentions, medicalMatches, hash };
}
