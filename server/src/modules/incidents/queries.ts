import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import { personType } from '../personnel/people/queries.js';

export type RegisterRow = Schemas['Incident'] & {
  localDate: string;
  localTime: string;
  unitName: string | null;
  personName: string | null;
  reporterName: string | null;
};

export const incidentType: RecordType<Schemas['Incident']> = {
  name: 'incident',
  table: 'incidents',
  readPermissions: ['incident:read', 'incident:readAccidents', 'incident:readOwn'],
  hasIndependentSaves: true,
  // An accident's description can hold a health detail.
  getTitle: (incident) => (incident.type === 'nearMiss' ? incident.description : ''),
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('incidents')}, unit_id AS "unitId", type, format_instant(occurred_at) AS "occurredAt",
      description, lat, lng, photo_urls AS "photoUrls", lost_days AS "lostDays", person_id AS "personId", injury,
      is_fatal AS "isFatal", incapacity_degree AS "incapacityDegree",
      witnesses, status, root_cause AS "rootCause", root_cause_category AS "rootCauseCategory",
      investigation_notes AS "investigationNotes", investigated_by AS "investigatedBy",
      format_instant(closed_at) AS "closedAt", sgk_due_at AS "sgkDueAt", sgk_reference AS "sgkReference",
      sgk_reported_at AS "sgkReportedAt", is_anonymized AS "isAnonymized"
    FROM incidents
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      ${isPermitted(member, 'incident:read')}
      OR (${isPermitted(member, 'incident:readAccidents')} AND type = 'accident')
      OR (${isPermitted(member, 'incident:readOwn')} AND created_by = ${member.userId}))`,
};

export const SELECT_SGK_DEADLINES = sql`
  SELECT incidents.org_id, incidents.id AS record_id, unit_id, coalesce(units.name, '') AS title,
    incidents.created_by AS recipient_id, sgk_due_at AS due_date, NULL::timestamptz AS due_at
  FROM incidents
  LEFT JOIN units ON units.org_id = incidents.org_id AND units.id = incidents.unit_id
  WHERE incidents.type = 'accident' AND sgk_reference IS NULL AND sgk_due_at IS NOT NULL`;

export function listRegisterRows({ database, member }: ReadContext): Promise<RegisterRow[]> {
  const localTimestamp = sql`(incident."occurredAt"::timestamptz AT TIME ZONE ${member.timeZone})`;
  return database.listRows(sql`
    SELECT incident.*, ${localTimestamp}::date AS "localDate", to_char(${localTimestamp}, 'HH24:MI') AS "localTime",
      units.name AS "unitName", person."fullName" AS "personName", memberships.name AS "reporterName"
    FROM (${incidentType.selectVisible(member)}) AS incident
    LEFT JOIN units ON units.org_id = ${member.orgId} AND units.id = incident."unitId"
    LEFT JOIN (${personType.selectVisible(member)}) AS person ON person.id = incident."personId"
    LEFT JOIN memberships ON memberships.org_id = ${member.orgId} AND memberships.id = incident."createdBy"
    ORDER BY incident."occurredAt" DESC`);
}

export async function upsertIncident(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['IncidentFields'] & Pick<Schemas['Incident'], 'sgkDueAt'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO incidents (${EDIT_COLUMNS}, unit_id, type, occurred_at, description, lat, lng, photo_urls, lost_days,
      person_id, injury, is_fatal, incapacity_degree, witnesses, sgk_due_at)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.type}, ${fields.occurredAt}, ${fields.description},
      ${fields.lat}, ${fields.lng}, ${fields.photoUrls ?? []}, ${fields.lostDays ?? 0}, ${fields.personId},
      ${fields.injury}, ${fields.isFatal ?? false}, ${fields.incapacityDegree ?? 0}, ${fields.witnesses}, ${fields.sgkDueAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, type = excluded.type,
      occurred_at = excluded.occurred_at, description = excluded.description, lat = excluded.lat, lng = excluded.lng,
      photo_urls = excluded.photo_urls, lost_days = excluded.lost_days, person_id = excluded.person_id,
      injury = excluded.injury, is_fatal = excluded.is_fatal, incapacity_degree = excluded.incapacity_degree,
      witnesses = excluded.witnesses, sgk_due_at = excluded.sgk_due_at`);
}

export async function updateInvestigation(
  { database, member }: WriteContext,
  id: string,
  input: Schemas['InvestigationInput'],
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET status = 'investigated', root_cause = ${input.rootCause},
      root_cause_category = ${input.rootCauseCategory}, investigation_notes = ${input.investigationNotes},
      investigated_by = ${member.userId}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function updateIncidentStatus(
  { database, member }: WriteContext,
  id: string,
  status: Schemas['Incident']['status'],
  closedAt: Date | null,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET status = ${status}, closed_at = ${closedAt}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** `date` is in the member's time zone. Ignores visibility. */
export function listAccidentDates({
  database,
  member,
}: ReadContext): Promise<{ id: string; date: string; sgkDueAt: string }[]> {
  return database.listRows(sql`
    SELECT id, date(occurred_at AT TIME ZONE ${member.timeZone}) AS date, sgk_due_at AS "sgkDueAt"
    FROM incidents WHERE org_id = ${member.orgId} AND sgk_due_at IS NOT NULL`);
}

export async function updateSgkDueDate(
  { database, member }: WriteContext,
  id: string,
  sgkDueAt: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET sgk_due_at = ${sgkDueAt} WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function updateSgkNotice(
  { database, member }: WriteContext,
  id: string,
  reference: string,
  reportedAt: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE incidents SET sgk_reference = ${reference}, sgk_reported_at = ${reportedAt}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}
