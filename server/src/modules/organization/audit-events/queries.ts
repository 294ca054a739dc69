import sql, { empty } from 'sql-template-tag';
import type { ApiRecord } from '../../../api.js';
import type { AuditEvent } from '../../../sync/audit.js';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';

export interface AuditEventFilter {
  beforeId?: number;
  actorId?: string;
  action?: string;
  recordType?: string;
  recordId?: string;
  lastDate?: string;
}

export interface AuditEventRow extends AuditEvent {
  id: number;
  actorId: string;
  createdAt: string;
}

/** Newest first. `wasVisibleToAdmins` is that of the record's delete event, on each of its events. */
export function listAuditEventRows(
  { database, member }: ReadContext,
  { beforeId, actorId, action, recordType, recordId, lastDate }: AuditEventFilter,
  limit: number,
): Promise<AuditEventRow[]> {
  return database.listRows(sql`
    SELECT id, actor_id AS "actorId", action, record_type AS "recordType", record_id AS "recordId",
      record_title AS "recordTitle", field_changes AS "fieldChanges", created_at AS "createdAt",
      (
        SELECT bool_or(was_visible_to_admins) FROM audit_events AS sibling
        WHERE (sibling.org_id, sibling.record_id, sibling.record_type) = (event.org_id, event.record_id, event.record_type)
      ) AS "wasVisibleToAdmins"
    FROM audit_events AS event
    WHERE org_id = ${member.orgId}
      ${beforeId ? sql`AND id < ${beforeId}` : empty}
      ${actorId ? sql`AND actor_id = ${actorId}` : empty}
      ${action ? sql`AND action = ${action}` : empty}
      ${recordType ? sql`AND record_type = ${recordType}` : empty}
      ${recordId ? sql`AND record_id = ${recordId}` : empty}
      ${lastDate ? sql`AND created_at < (${lastDate}::date + 1)::timestamp AT TIME ZONE ${member.timeZone}` : empty}
    ORDER BY id DESC
    LIMIT ${limit}`);
}

export function listVisibleRecords(
  { database, member }: ReadContext,
  type: RecordType,
  ids: string[],
): Promise<ApiRecord[]> {
  return database.listRows(sql`SELECT * FROM (${type.selectVisible(member)}) AS record WHERE id = ANY (${ids})`);
}
