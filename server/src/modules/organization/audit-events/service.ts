import { requirePermission } from '../../../access/permissions.js';
import type { ApiRecord, Schemas } from '../../../api.js';
import { NotFoundError } from '../../../http/errors.js';
import type { FieldChanges } from '../../../sync/audit.js';
import type { ReadContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { type AuditEventFilter, type AuditEventRow, listAuditEventRows, listVisibleRecords } from './queries.js';

const PAGE_SIZE = 50;

/**
 * An event stores what its actor saw or sent, which can be more than the reader may see. So a field that `record`
 * lacks is left out, and a null field, which `selectVisible` may have masked, is listed without its values.
 */
function listReadableChanges(fieldChanges: FieldChanges, record: ApiRecord): Schemas['AuditFieldChange'][] {
  return Object.entries(record)
    .filter(([field]) => field in fieldChanges)
    .map(([field, value]) => (value === null ? { field } : { field, ...fieldChanges[field] }));
}

/** `record` is the event's record as the reader sees it now, or undefined if it is deleted or hidden from them. */
function redactEvent(row: AuditEventRow, record: ApiRecord | undefined): Schemas['AuditEvent'] {
  const { fieldChanges, wasVisibleToAdmins, ...event } = row;
  if (record) return { ...event, changes: listReadableChanges(fieldChanges, record) };
  return { ...event, recordId: null, recordTitle: wasVisibleToAdmins ? event.recordTitle : null, changes: [] };
}

async function readEventPage(context: ReadContext, filter: AuditEventFilter): Promise<Schemas['AuditEventPage']> {
  const rows = await listAuditEventRows(context, filter, PAGE_SIZE + 1);
  const recordsByKey = new Map<string, ApiRecord>();
  for (const type of context.registry.recordTypes.values()) {
    const ids = rows.filter((row) => row.recordType === type.name).map((row) => row.recordId);
    const records = ids.length > 0 ? await listVisibleRecords(context, type, ids) : [];
    for (const record of records) recordsByKey.set(`${type.name}:${record.id}`, record);
  }

  const events = rows
    .slice(0, PAGE_SIZE)
    .map((row) => redactEvent(row, recordsByKey.get(`${row.recordType}:${row.recordId}`)));
  const lastEvent = events.at(-1);
  return { events, nextBeforeId: lastEvent && rows.length > PAGE_SIZE ? lastEvent.id : null };
}

export function listAuditEvents(context: ReadContext, filter: AuditEventFilter): Promise<Schemas['AuditEventPage']> {
  requirePermission(context.member, 'auditLog:read');
  return readEventPage(context, filter);
}

export async function listRecordHistory(
  context: ReadContext,
  filter: { recordType: string; recordId: string; beforeId?: number },
): Promise<Schemas['AuditEventPage']> {
  const type = context.registry.recordTypes.get(filter.recordType);
  if (!type) throw new NotFoundError(filter.recordType, filter.recordId);
  await getRecord(context, type, filter.recordId);
  return readEventPage(context, filter);
}
