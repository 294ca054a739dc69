import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import type { ReadContext } from '../../sync/context.js';
import { actionType } from '../actions/queries.js';
import { incidentType } from '../incidents/queries.js';
import type { Period } from './period.js';

export interface IncidentFacts extends Pick<
  Schemas['Incident'],
  'id' | 'type' | 'unitId' | 'lostDays' | 'isFatal' | 'incapacityDegree'
> {
  month: string;
  /** The units from the root down to `unitId`. */
  pathIds: string[];
}

export interface ClosedAction {
  id: string;
  dayCount: number;
  isOnTime: boolean;
}

function selectLocalDate(member: Member, instant: Sql): Sql {
  return sql`(${instant}::timestamptz AT TIME ZONE ${member.timeZone})::date`;
}

export function listIncidentFacts({ database, member }: ReadContext, period: Period): Promise<IncidentFacts[]> {
  const date = selectLocalDate(member, sql`"occurredAt"`);
  return database.listRows(sql`
    SELECT incident.id, incident.type, "unitId", "lostDays", "isFatal", "incapacityDegree",
      to_char(${date}, 'YYYY-MM-"01"') AS month, coalesce(units.path_ids, '{}') AS "pathIds"
    FROM (${incidentType.selectVisible(member)}) AS incident
    LEFT JOIN units ON units.org_id = ${member.orgId} AND units.id = "unitId"
    WHERE ${date} BETWEEN ${period.firstDate} AND ${period.lastDate}`);
}

export function findLastAccident({
  database,
  member,
  now,
}: ReadContext): Promise<{ id: string; date: string } | undefined> {
  return database.findRow(sql`
    SELECT id, ${selectLocalDate(member, sql`"occurredAt"`)} AS date
    FROM (${incidentType.selectVisible(member)}) AS incident
    WHERE type = 'accident' AND "occurredAt"::timestamptz <= ${now}
    ORDER BY "occurredAt"::timestamptz DESC
    LIMIT 1`);
}

/** In ascending order of `dayCount`. */
export function listClosedActions({ database, member }: ReadContext, period: Period): Promise<ClosedAction[]> {
  // A change of time zone can put the creation date after the stored closing date.
  return database.listRows(sql`
    SELECT id, greatest(0, "closedAt" - ${selectLocalDate(member, sql`"createdAt"`)}) AS "dayCount",
      "completedAt" <= "dueAt" AS "isOnTime"
    FROM (${actionType.selectVisible(member)}) AS action
    WHERE "closedAt" BETWEEN ${period.firstDate} AND ${period.lastDate}
    ORDER BY "dayCount"`);
}
