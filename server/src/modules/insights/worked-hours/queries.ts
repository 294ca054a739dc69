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
import type { Period } from '../period.js';

export interface HoursEntry extends Pick<Schemas['WorkedHours'], 'month' | 'unitId' | 'hours'> {
  /** The units from the root down to `unitId`. */
  pathIds: string[];
}

export const workedHoursType: RecordType<Schemas['WorkedHours']> = {
  name: 'workedHours',
  table: 'worked_hours',
  readPermissions: ['workedHours:read'],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('worked_hours')}, unit_id AS "unitId", month, hours
    FROM worked_hours
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'workedHours:read')}`,
};

/** A member with a unit scope gets no organization-wide entry, since it includes units whose accidents they cannot see. */
export function listHoursEntries({ database, member }: ReadContext, period: Period): Promise<HoursEntry[]> {
  return database.listRows(sql`
    SELECT month, "unitId", hours, coalesce(units.path_ids, '{}') AS "pathIds"
    FROM (${workedHoursType.selectVisible(member)}) AS entry
    LEFT JOIN units ON units.org_id = ${member.orgId} AND units.id = "unitId"
    WHERE month BETWEEN ${period.firstDate} AND ${period.lastDate}
      AND ("unitId" IS NOT NULL OR ${member.unitIds === null})`);
}

export async function hasOtherEntry(
  { database, member }: ReadContext,
  id: string,
  { month, unitId }: Schemas['WorkedHoursFields'],
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT FROM worked_hours
    WHERE org_id = ${member.orgId} AND month = ${month} AND unit_id IS NOT DISTINCT FROM ${unitId} AND id <> ${id}`);
  return rowCount > 0;
}

export async function upsertWorkedHours(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['WorkedHoursFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO worked_hours (${EDIT_COLUMNS}, unit_id, month, hours)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.month}, ${fields.hours})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, month = excluded.month,
      hours = excluded.hours`);
}
