import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';

export const incidentType: RecordType<Schemas['Incident']> = {
  name: 'incident',
  table: 'incidents',
  // An accident's description can hold a health detail.
  getTitle: (incident) => (incident.type === 'nearMiss' ? incident.description : ''),
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('incidents')}, unit_id AS "unitId", type, format_instant(occurred_at) AS "occurredAt",
      description, lat, lng, photo_urls AS "photoUrls", lost_days AS "lostDays"
    FROM incidents
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      ${isPermitted(member, 'incident:read')}
      OR (${isPermitted(member, 'incident:readAccidents')} AND type = 'accident')
      OR (${isPermitted(member, 'incident:readOwn')} AND created_by = ${member.userId}))`,
};

export async function upsertIncident(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['IncidentFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO incidents (${EDIT_COLUMNS}, unit_id, type, occurred_at, description, lat, lng, photo_urls, lost_days)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.type}, ${fields.occurredAt}, ${fields.description},
      ${fields.lat}, ${fields.lng}, ${fields.photoUrls ?? []}, ${fields.lostDays ?? 0})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, type = excluded.type,
      occurred_at = excluded.occurred_at, description = excluded.description, lat = excluded.lat, lng = excluded.lng,
      photo_urls = excluded.photo_urls, lost_days = excluded.lost_days`);
}
