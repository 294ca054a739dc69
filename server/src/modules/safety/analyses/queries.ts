import sql from 'sql-template-tag';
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
import { isNewestInSeries, type Series } from '../series/queries.js';

export const workplaceAnalysisType: RecordType<Schemas['WorkplaceAnalysis']> = {
  name: 'workplaceAnalysis',
  table: 'workplace_analyses',
  readPermissions: ['workplaceAnalysis:read'],
  getTitle: (analysis) => analysis.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('workplace_analyses')}, unit_id AS "unitId", kind, title, result,
      sampled_at AS "sampledAt", next_due_at AS "nextDueAt", laboratory, findings, report_url AS "reportUrl"
    FROM workplace_analyses
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}
      AND ${isPermitted(member, 'workplaceAnalysis:read')}`,
};

export const analysisSeries: Series = {
  type: workplaceAnalysisType,
  keyColumns: ['kind', 'title'],
  dateColumn: 'sampled_at',
};

export const analysisDeadlineSource: DeadlineSource = {
  kind: 'workplaceAnalysisDue',
  recordType: workplaceAnalysisType,
  label: { en: 'Workplace analysis', tr: 'İşyeri analizi' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, unit_id, title, created_by AS recipient_id, next_due_at AS due_date,
      NULL::timestamptz AS due_at
    FROM workplace_analyses WHERE next_due_at IS NOT NULL AND ${isNewestInSeries(analysisSeries)}`,
};

export async function upsertWorkplaceAnalysis(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['WorkplaceAnalysisFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO workplace_analyses (${EDIT_COLUMNS}, unit_id, kind, title, result, sampled_at, next_due_at, laboratory,
      findings, report_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.kind}, ${fields.title.trim()}, ${fields.result},
      ${fields.sampledAt}, ${fields.nextDueAt}, ${fields.laboratory}, ${fields.findings}, ${fields.reportUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, kind = excluded.kind,
      title = excluded.title, result = excluded.result, sampled_at = excluded.sampled_at,
      next_due_at = excluded.next_due_at, laboratory = excluded.laboratory, findings = excluded.findings,
      report_url = excluded.report_url`);
}
