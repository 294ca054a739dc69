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

export const emergencyPlanType: RecordType<Schemas['EmergencyPlan']> = {
  name: 'emergencyPlan',
  table: 'emergency_plans',
  readPermissions: ['emergency:read'],
  getTitle: (plan) => plan.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('emergency_plans')}, unit_id AS "unitId", title, prepared_at AS "preparedAt",
      renew_at AS "renewAt", assembly_point AS "assemblyPoint", instructions, file_url AS "fileUrl"
    FROM emergency_plans
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'emergency:read')}`,
};

export const planDeadlineSource: DeadlineSource = {
  kind: 'emergencyPlanRenewal',
  recordType: emergencyPlanType,
  label: { en: 'Emergency plan renewal', tr: 'Acil durum planı yenileme' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, unit_id, title, created_by AS recipient_id, renew_at AS due_date,
      NULL::timestamptz AS due_at
    FROM emergency_plans`,
};

export async function upsertEmergencyPlan(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['EmergencyPlanFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO emergency_plans (${EDIT_COLUMNS}, unit_id, title, prepared_at, renew_at, assembly_point, instructions,
      file_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.title}, ${fields.preparedAt}, ${fields.renewAt},
      ${fields.assemblyPoint}, ${fields.instructions}, ${fields.fileUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, title = excluded.title,
      prepared_at = excluded.prepared_at, renew_at = excluded.renew_at, assembly_point = excluded.assembly_point,
      instructions = excluded.instructions, file_url = excluded.file_url`);
}
