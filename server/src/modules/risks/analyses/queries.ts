import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const riskAnalysisType: RecordType<Schemas['RiskAnalysis']> = {
  name: 'riskAnalysis',
  table: 'risk_analyses',
  readPermissions: ['risk:read'],
  getTitle: (analysis) => analysis.title ?? '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('risk_analyses')}, unit_id AS "unitId", title, team, method, date,
      next_review_at AS "nextReviewAt", status, revision, previous_id AS "previousId", is_superseded AS "isSuperseded",
      approved_by AS "approvedBy", format_instant(approved_at) AS "approvedAt", signature
    FROM risk_analyses
    WHERE org_id = ${member.orgId} AND ${isPermitted(member, 'risk:read')} AND ${isInScope(member, sql`unit_id`)}`,
};

export const SELECT_REVIEW_DEADLINES = sql`
  SELECT analysis.org_id, analysis.id AS record_id, unit_id, coalesce(title, units.name, organizations.name, '') AS title,
    analysis.created_by AS recipient_id, next_review_at AS due_date, NULL::timestamptz AS due_at
  FROM risk_analyses AS analysis
  JOIN organizations ON organizations.id = analysis.org_id
  LEFT JOIN units ON units.org_id = analysis.org_id AND units.id = unit_id
  WHERE analysis.status = 'approved' AND NOT is_superseded`;

/** `previous` makes a new row the next revision of that analysis. */
export async function upsertRiskAnalysis(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['RiskAnalysisFields'],
  previous?: Schemas['RiskAnalysis'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO risk_analyses (${EDIT_COLUMNS}, unit_id, title, team, method, date, next_review_at, previous_id, revision)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.title}, ${fields.team}, ${fields.method}, ${fields.date},
      ${fields.nextReviewAt}, ${previous?.id}, ${(previous?.revision ?? 0) + 1})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, title = excluded.title,
      team = excluded.team, method = excluded.method, date = excluded.date, next_review_at = excluded.next_review_at`);
}

export async function hasNextRevision({ database, member }: ReadContext, id: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM risk_analyses WHERE org_id = ${member.orgId} AND previous_id = ${id}`);
  return rowCount > 0;
}

export async function markApproved(
  { database, member, now }: WriteContext,
  id: string,
  signature: Schemas['Signature'],
): Promise<void> {
  await database.execute(sql`
    UPDATE risk_analyses SET status = 'approved', approved_by = ${member.userId}, approved_at = ${now},
      signature = ${signature}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function markSuperseded({ database, member }: WriteContext, id: string): Promise<void> {
  await database.execute(
    sql`UPDATE risk_analyses SET is_superseded = true WHERE org_id = ${member.orgId} AND id = ${id}`,
  );
}
