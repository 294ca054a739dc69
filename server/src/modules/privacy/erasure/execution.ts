import { randomInt, randomUUID } from 'node:crypto';
import type { WriteContext } from '../../../sync/context.js';
import { markRecordsChanged } from '../../../sync/queries.js';
import { requestMedicalReview } from '../medical-review/request.js';
import { deleteUnattachedFiles, detachRecordFiles, detachSignatures, listSignatureFileIds } from './file-queries.js';
import { buildSearchSource } from './patterns.js';
import type { ErasurePlan, OwnedRecord, TextMatch } from './plan.js';
import { hasMatch, redactValue } from './redaction.js';
import type { TableColumn } from './search-queries.js';
import { ORGANIZATION_TABLES, OWNERSHIP_POLICIES, type Treatment } from './table-policies.js';
import {
  anonymizeRows,
  clearRecordHistory,
  copyMembership,
  deleteMembership,
  deleteRows,
  deleteUserNotifications,
  replaceIdInColumns,
  shortenTruncatedTitles,
  updateAsRedacted,
  updateRowValues,
} from './write-queries.js';

// Stored in the language of the admin who completes the request.
const PLACEHOLDER_NAMES = { en: 'Deleted person', tr: 'Silinmiş kişi' };
const REDACTION_MARKERS = { en: '[deleted]', tr: '[silindi]' };
// Columns whose format admits no marker.
const FORMATTED_COLUMN_PATTERN = /(national_id|tax_no|phone|email)$/;
const ID_COLUMN_TYPES = ['uuid', '_uuid', 'jsonb'];

function redactColumn({ name, isNullable }: TableColumn, { values, pattern }: TextMatch, marker: string): unknown {
  if (!FORMATTED_COLUMN_PATTERN.test(name)) return redactValue(values[name], pattern, marker);
  // A sole trader's tax number is their national ID, and a firm needs a unique one. No national ID starts with 0.
  return isNullable ? null : `0${randomInt(1e9, 1e10)}`;
}

/** The new values of the columns that match, by column. */
function redactRow({ member }: WriteContext, columns: TableColumn[], match: TextMatch): Record<string, unknown> {
  const entries = columns
    .filter(({ table, name }) => table === match.table && hasMatch(match.values[name], match.pattern))
    .map((column) => [column.name, redactColumn(column, match, REDACTION_MARKERS[member.language])]);
  return Object.fromEntries(entries);
}

export async function redactMatches(
  context: WriteContext,
  columns: TableColumn[],
  matches: TextMatch[],
): Promise<void> {
  const storedMatches = matches.filter(({ table }) => table !== 'deadlines');
  for (const match of storedMatches) await updateRowValues(context, match, redactRow(context, columns, match));
  await shortenTruncatedTitles(
    context,
    storedMatches.map(({ recordId }) => recordId),
  );

  // No edit of a record can restore the text of its notifications.
  const editableMatches = storedMatches.filter(({ table }) => table !== 'notifications');
  for (const type of context.registry.recordTypes.values()) {
    const listRecordIds = (rows: TextMatch[]): string[] =>
      rows.filter(({ recordType }) => recordType === type.name).map(({ recordId }) => recordId);
    if (listRecordIds(matches).length === 0) continue;
    await updateAsRedacted(context, type, listRecordIds(editableMatches));
    // The write path then recomputes their deadlines.
    await markRecordsChanged(context, type.name, listRecordIds(matches));
  }
}

/** The records whose files are deleted. */
export function listFileOwners(records: OwnedRecord[]): OwnedRecord[] {
  return records.filter(
    ({ treatment, policy }) => treatment === 'delete' || (treatment === 'anonymize' && !policy.keepsFiles),
  );
}

/** A file that another record also has attached stays with that record. */
async function eraseFiles(context: WriteContext, { records, subject }: ErasurePlan, userIds: string[]): Promise<void> {
  const signatureIds = await listSignatureFileIds(context, userIds);
  await detachSignatures(context, userIds, signatureIds);
  await deleteUnattachedFiles(context, {
    ids: [...signatureIds, ...(await detachRecordFiles(context, listFileOwners(records)))],
    uploaderIds: userIds,
    nameSource: buildSearchSource(subject.identifiers),
  });
}

async function eraseRecords(context: WriteContext, records: OwnedRecord[]): Promise<void> {
  const placeholderName = PLACEHOLDER_NAMES[context.member.language];
  for (const policy of [...OWNERSHIP_POLICIES].reverse()) {
    const listIds = (treatment: Treatment): string[] =>
      records.filter((record) => record.policy === policy && record.treatment === treatment).map(({ id }) => id);
    await deleteRows(context, policy.table, listIds('delete'));
    await anonymizeRows(context, policy, listIds('anonymize'), placeholderName);
  }
  await clearRecordHistory(context, records, placeholderName);
}

/**
 * Moves the member's work to an anonymous membership with a new id. The user id would still identify them, through
 * their account in another organization or a later invitation to this one.
 */
async function eraseMembership(context: WriteContext, columns: TableColumn[], userId: string): Promise<void> {
  const newId = randomUUID();
  await copyMembership(context, userId, newId);
  await deleteUserNotifications(context, userId);
  const idColumns = columns.filter(
    ({ name, type }) => ID_COLUMN_TYPES.includes(type) && name !== 'id' && name !== 'org_id',
  );
  for (const table of ORGANIZATION_TABLES) {
    const tableColumns = idColumns.filter((column) => column.table === table);
    if (tableColumns.length > 0) await replaceIdInColumns(context, table, tableColumns, { oldId: userId, newId });
  }
  await deleteMembership(context, userId);
  context.accessChangedUserIds.push(userId);
}

/** `keptKeys` are the mentions that stay unchanged. */
export async function executeErasure(context: WriteContext, plan: ErasurePlan, keptKeys: string[]): Promise<void> {
  const keptKeySet = new Set(keptKeys);
  const chosenMatches = plan.mentions.filter(({ key }) => !keptKeySet.has(key)).flatMap(({ matches }) => matches);
  const userIds = plan.subject.profiles.filter(({ type }) => type === 'member').map(({ id }) => id);

  // Nobody can read the history of a deleted note, so it is redacted without a review.
  const deletedNoteMatches = await requestMedicalReview(context, plan.medicalMatches);
  await redactMatches(context, plan.columns, [...plan.certainMatches, ...chosenMatches, ...deletedNoteMatches]);
  // Before the records, since it finds replaced files through their audit events.
  await eraseFiles(context, plan, userIds);
  await eraseRecords(context, plan.records);
  for (const userId of userIds) await eraseMembership(context, plan.columns, userId);
}
