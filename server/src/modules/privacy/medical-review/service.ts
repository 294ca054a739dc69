import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError } from '../../../http/errors.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { medicalNoteType } from '../../health/medical-notes/queries.js';
import { redactMatches } from '../erasure/execution.js';
import { buildExactSource, createWholeWordPattern } from '../erasure/patterns.js';
import type { TextMatch } from '../erasure/plan.js';
import { hasMatch } from '../erasure/redaction.js';
import { listColumns, searchTable } from '../erasure/search-queries.js';
import { DERIVED_TEXT_TABLES } from '../erasure/table-policies.js';
import { deletePendingRedactions } from './queries.js';

/** Redacts `texts` in the note, its history, its notifications and its file names. */
async function redactNote(context: WriteContext, id: string, texts: string[]): Promise<void> {
  const pattern = createWholeWordPattern(buildExactSource(texts));
  const columns = await listColumns(context);
  const matches: TextMatch[] = [];
  for (const table of [medicalNoteType.table, ...DERIVED_TEXT_TABLES]) {
    const tableColumns = columns.filter((column) => column.table === table);
    const rows = await searchTable(context, table, tableColumns, { records: [{ type: 'medicalNote', id }] });
    matches.push(...rows.filter(({ values }) => hasMatch(values, pattern)).map((row) => ({ ...row, pattern })));
  }
  await redactMatches(context, columns, matches);
}

export async function reviewMedicalNote(
  context: WriteContext,
  id: string,
  { redactedTexts, keptTexts }: Schemas['MedicalReviewInput'],
): Promise<Schemas['MedicalNote']> {
  requirePermission(context.member, 'medicalNote:write');
  const note = await getRecord(context, medicalNoteType, id);
  const reviewedTexts = [...redactedTexts, ...keptTexts];
  if (!reviewedTexts.every((text) => note.pendingRedactions?.includes(text))) {
    throw new ConflictError('review_outdated', `A reviewed text is not in pendingRedactions of medicalNote ${id}.`);
  }
  await deletePendingRedactions(context, id, reviewedTexts);
  if (redactedTexts.length > 0) {
    await redactNote(context, id, redactedTexts);
    // Admins read the action names. A distinct one would tell them that a note held the name that they entered.
    addAuditEvent(context, medicalNoteType, note, 'update');
  }
  return getRecord(context, medicalNoteType, id);
}
