import sql, { type Sql } from 'sql-template-tag';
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
import type { DeadlineSource } from '../../manifest.js';

/**
 * SQL expression: the minutes that the row of `contracts` owes in the month of `date`. A month that the term covers in
 * part owes its share by days.
 */
export function selectOwedMinutes(date: Sql): Sql {
  return sql`(
    SELECT round(monthly_minutes::numeric * (least(end_at + 1, next_start) - greatest(start_at, month_start))
      / (next_start - month_start))::integer
    FROM date_trunc('month', ${date}::timestamp) AS truncated,
      LATERAL (SELECT truncated::date, (truncated + interval '1 month')::date) AS bounds (month_start, next_start))`;
}

export const contractType: RecordType<Schemas['Contract']> = {
  name: 'contract',
  table: 'contracts',
  readPermissions: ['safetyContract:read', 'hazmatContract:read'],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('contracts')}, module, unit_id AS "unitId", firm_id AS "firmId", kind,
      start_at AS "startAt", end_at AS "endAt", monthly_minutes AS "monthlyMinutes", file_url AS "fileUrl", notes,
      (
        SELECT coalesce(json_object_agg(month, minutes), '{}')
        FROM (
          SELECT to_char(date, 'YYYY-MM') AS month, sum(minutes) AS minutes FROM visits
          WHERE visits.org_id = contracts.org_id AND contract_id = contracts.id GROUP BY 1
        ) AS months
      ) AS "deliveredMinutes",
      jsonb_build_object(
        to_char(start_at, 'YYYY-MM'), ${selectOwedMinutes(sql`start_at`)},
        to_char(end_at, 'YYYY-MM'), ${selectOwedMinutes(sql`end_at`)}
      ) AS "proratedMinutes"
    FROM contracts
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      (module = 'safety' AND ${isPermitted(member, 'safetyContract:read')})
      OR (module = 'hazmat' AND ${isPermitted(member, 'hazmatContract:read')}))`,
};

/** A renewal, which is a later contract with the same firm, service and unit, supersedes the expiry. */
export const contractDeadlineSource: DeadlineSource = {
  kind: 'contractExpiry',
  recordType: contractType,
  label: { en: 'Contract ends', tr: 'Sözleşme bitişi' },
  selectDeadlines: sql`
    SELECT contracts.org_id, contracts.id AS record_id, contracts.unit_id, firms.name AS title,
      contracts.created_by AS recipient_id, end_at AS due_date, NULL::timestamptz AS due_at
    FROM contracts
    JOIN firms ON firms.org_id = contracts.org_id AND firms.id = contracts.firm_id
    WHERE NOT EXISTS (
      SELECT FROM contracts AS renewal
      WHERE renewal.org_id = contracts.org_id AND renewal.firm_id = contracts.firm_id AND renewal.module = contracts.module
        AND renewal.kind = contracts.kind AND renewal.unit_id IS NOT DISTINCT FROM contracts.unit_id
        AND renewal.end_at > contracts.end_at)`,
};

export async function upsertContract(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ContractFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO contracts (${EDIT_COLUMNS}, module, unit_id, firm_id, kind, start_at, end_at, monthly_minutes, file_url, notes)
    VALUES (${listEditValues(edit)}, ${fields.module}, ${fields.unitId}, ${fields.firmId}, ${fields.kind},
      ${fields.startAt}, ${fields.endAt}, ${fields.monthlyMinutes}, ${fields.fileUrl}, ${fields.notes})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, firm_id = excluded.firm_id,
      kind = excluded.kind, start_at = excluded.start_at, end_at = excluded.end_at,
      monthly_minutes = excluded.monthly_minutes, file_url = excluded.file_url, notes = excluded.notes`);
}

export async function listContractIdsOfFirms({ database, member }: ReadContext, firmIds: string[]): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT id FROM contracts WHERE org_id = ${member.orgId} AND firm_id = ANY (${firmIds})`);
  return rows.map((row) => row.id);
}
