import sql, { type Sql } from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import { isInViewerScope } from '../../../access/viewer-queries.js';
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

/** The audits that supersede each other. */
type AuditSeries = Pick<Schemas['AuditFields'], 'module' | 'unitId' | 'checklistId'>;

export const auditType: RecordType<Schemas['Audit']> = {
  name: 'audit',
  table: 'audits',
  readPermissions: ['safetyAudit:read', 'safetyAudit:readOwn', 'hazmatAudit:read', 'hazmatAudit:readOwn'],
  getTitle: (audit) => audit.title ?? '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('audits')}, module, unit_id AS "unitId", checklist_id AS "checklistId", title, date,
      result, findings, next_due_at AS "nextDueAt", sections, score, lat, lng, photo_urls AS "photoUrls",
      is_latest AS "isLatest"
    FROM audits
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      (module = 'safety' AND ${isPermitted(member, 'safetyAudit:read')})
      OR (module = 'safety' AND ${isPermitted(member, 'safetyAudit:readOwn')} AND created_by = ${member.userId})
      OR (module = 'hazmat' AND ${isPermitted(member, 'hazmatAudit:read')})
      OR (module = 'hazmat' AND ${isPermitted(member, 'hazmatAudit:readOwn')} AND created_by = ${member.userId}))`,
};

export const SELECT_AUDIT_DEADLINES = sql`
  SELECT audits.org_id, audits.id AS record_id, unit_id, concat_ws(' · ', title, units.name) AS title,
    audits.created_by AS recipient_id, next_due_at AS due_date, NULL::timestamptz AS due_at
  FROM audits
  LEFT JOIN units ON units.org_id = audits.org_id AND units.id = audits.unit_id
  WHERE is_latest AND next_due_at IS NOT NULL`;

export async function upsertAudit(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['AuditFields'] & Pick<Schemas['Audit'], 'score'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO audits (${EDIT_COLUMNS}, module, unit_id, checklist_id, title, date, result, findings, next_due_at,
      sections, score, lat, lng, photo_urls)
    VALUES (${listEditValues(edit)}, ${fields.module}, ${fields.unitId}, ${fields.checklistId}, ${fields.title},
      ${fields.date}, ${fields.result}, ${fields.findings}, ${fields.nextDueAt},
      ${JSON.stringify(fields.sections ?? [])}, ${fields.score}, ${fields.lat}, ${fields.lng}, ${fields.photoUrls ?? []})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id,
      checklist_id = excluded.checklist_id, title = excluded.title, date = excluded.date, result = excluded.result,
      findings = excluded.findings, next_due_at = excluded.next_due_at, sections = excluded.sections,
      score = excluded.score, lat = excluded.lat, lng = excluded.lng, photo_urls = excluded.photo_urls`);
}

/** Moves `is_latest` to the newest audit of the series. It updates only the rows whose flag changes. */
export async function updateLatestAudit(
  { database, member }: WriteContext,
  { module, unitId, checklistId }: AuditSeries,
): Promise<void> {
  // IS NOT DISTINCT FROM cannot use an index.
  const isInSeries = sql`
    org_id = ${member.orgId} AND module = ${module}
    AND ${unitId ? sql`unit_id = ${unitId}` : sql`unit_id IS NULL`}
    AND ${checklistId ? sql`checklist_id = ${checklistId}` : sql`checklist_id IS NULL`}`;
  await database.execute(sql`
    WITH newest AS (SELECT id FROM audits WHERE ${isInSeries} ORDER BY date DESC, created_at DESC, id LIMIT 1)
    UPDATE audits SET is_latest = NOT is_latest
    FROM newest WHERE ${isInSeries} AND is_latest <> (audits.id = newest.id)`);
}

export function selectOverdueAuditIds(module: Schemas['ServiceModule']): Sql {
  return sql`
    SELECT id FROM audits
    WHERE org_id = viewer.org_id AND module = ${module} AND is_latest AND next_due_at < viewer.today
      AND ${isInViewerScope(sql`unit_id`)}`;
}
