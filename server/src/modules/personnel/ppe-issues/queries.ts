import sql, { join } from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import type { DeadlineSource } from '../../manifest.js';
import { updateSupersededRows } from '../supersession-queries.js';

const ISSUES_WITH_PEOPLE = sql`ppe_issues JOIN people ON people.org_id = ppe_issues.org_id AND people.id = person_id`;
const ISSUE_COLUMNS = sql`
  ${listMetadataColumns('ppe_issues')}, person_id AS "personId", item, issued_at AS "issuedAt", replace_by AS "replaceBy",
  is_superseded OR ended_at IS NOT NULL AS "isSuperseded", ended_at AS "endedAt"`;

export const ppeIssueType: RecordType<Schemas['PpeIssue']> = {
  name: 'ppeIssue',
  table: 'ppe_issues',
  readPermissions: ['ppeIssue:read'],
  parents: [{ type: 'person', column: 'person_id' }],
  getTitle: (issue) => issue.item,
  selectVisible: (member) => sql`
    SELECT ${ISSUE_COLUMNS}
    FROM ${ISSUES_WITH_PEOPLE}
    WHERE ppe_issues.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'ppeIssue:read')}`,
};

export const ppeDeadlineSource: DeadlineSource = {
  kind: 'ppeReplacement',
  recordType: ppeIssueType,
  label: { en: 'Equipment replacement', tr: 'KKD değişimi' },
  selectDeadlines: sql`
    SELECT ppe_issues.org_id, ppe_issues.id AS record_id, people.unit_id, item || ' · ' || full_name AS title,
      ppe_issues.created_by AS recipient_id, replace_by AS due_date, NULL::timestamptz AS due_at
    FROM ${ISSUES_WITH_PEOPLE}
    WHERE replace_by IS NOT NULL AND NOT is_superseded AND ended_at IS NULL AND is_identified_employee`,
};

export async function upsertPpeIssue(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['PpeIssueFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO ppe_issues (${EDIT_COLUMNS}, person_id, item, issued_at, replace_by)
    VALUES (${listEditValues(edit)}, ${fields.personId}, ${fields.item.trim()}, ${fields.issuedAt}, ${fields.replaceBy})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, person_id = excluded.person_id, item = excluded.item,
      issued_at = excluded.issued_at, replace_by = excluded.replace_by,
      ended_at = CASE WHEN ppe_issues.person_id = excluded.person_id THEN ppe_issues.ended_at END`);
}

/** Skips ids that exist, and resolves to the created records. */
export function insertPpeIssues(
  { database }: WriteContext,
  issues: { edit: RecordEdit; personId: string }[],
  { item, issuedAt, replaceBy }: Schemas['PpeItemFields'],
): Promise<Schemas['PpeIssue'][]> {
  const rows = issues.map(
    ({ edit, personId }) => sql`(${listEditValues(edit)}, ${personId}, ${item.trim()}, ${issuedAt}, ${replaceBy})`,
  );
  return database.listRows(sql`
    INSERT INTO ppe_issues (${EDIT_COLUMNS}, person_id, item, issued_at, replace_by) VALUES ${join(rows)}
    ON CONFLICT (org_id, id) DO NOTHING
    RETURNING ${ISSUE_COLUMNS}`);
}

/** Of each person's issues of one item in one employment, only the newest is current. */
export function updateSupersededPpeIssues(context: WriteContext, personIds: string[]): Promise<void> {
  const rule = {
    table: 'ppe_issues',
    partitionBy: sql`person_id, ended_at, lower(item COLLATE "tr-x-icu")`,
    orderBy: sql`issued_at DESC`,
  };
  return updateSupersededRows(context, rule, personIds);
}
