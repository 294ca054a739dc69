import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../../access/queries.js';
import type { Schemas } from '../../../../api.js';
import type { WriteContext } from '../../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../../sync/queries.js';
import type { RecordType } from '../../../../sync/record-type.js';
import type { DeadlineSource } from '../../../manifest.js';
import { isNewestInSeries, type Series } from '../../series/queries.js';

export const drillType: RecordType<Schemas['Drill']> = {
  name: 'drill',
  table: 'drills',
  readPermissions: ['drill:read'],
  getTitle: (drill) => drill.scenario,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('drills')}, unit_id AS "unitId", kind, scenario, held_at AS "heldAt",
      next_due_at AS "nextDueAt", participant_count AS "participantCount", duration_minutes AS "durationMinutes",
      findings, report_url AS "reportUrl"
    FROM drills
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'drill:read')}`,
};

export const drillSeries: Series = { type: drillType, keyColumns: ['kind'], dateColumn: 'held_at' };

export const drillDeadlineSource: DeadlineSource = {
  kind: 'drillDue',
  recordType: drillType,
  label: { en: 'Drill', tr: 'Tatbikat' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, unit_id, scenario AS title, created_by AS recipient_id, next_due_at AS due_date,
      NULL::timestamptz AS due_at
    FROM drills WHERE next_due_at IS NOT NULL AND ${isNewestInSeries(drillSeries)}`,
};

export async function upsertDrill(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['DrillFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO drills (${EDIT_COLUMNS}, unit_id, kind, scenario, held_at, next_due_at, participant_count,
      duration_minutes, findings, report_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.kind}, ${fields.scenario}, ${fields.heldAt},
      ${fields.nextDueAt}, ${fields.participantCount}, ${fields.durationMinutes}, ${fields.findings}, ${fields.reportUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, kind = excluded.kind,
      scenario = excluded.scenario, held_at = excluded.held_at, next_due_at = excluded.next_due_at,
      participant_count = excluded.participant_count, duration_minutes = excluded.duration_minutes,
      findings = excluded.findings, report_url = excluded.report_url`);
}
