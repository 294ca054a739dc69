import { isDeepStrictEqual } from 'node:util';
import type { ApiRecord, RecordTypeName } from '../api.js';
import { truncateText } from '../utils/text.js';
import type { WriteContext } from './context.js';
import type { RecordType } from './record-type.js';

const METADATA_FIELDS = new Set(['id', 'orgId', 'version', 'baseVersion', 'updatedAt', 'createdAt', 'createdBy']);
const MAX_TITLE_LENGTH = 80;

export type FieldChanges = Record<string, { from: unknown; to: unknown }>;

export interface AuditEvent {
  /** `create`, `update`, `delete`, `discardEdit`, or a command's name in camel case. */
  action: string;
  recordType: RecordTypeName;
  recordId: string;
  recordTitle: string;
  fieldChanges: FieldChanges;
  /** By default the member whose transaction stores the event. */
  actorId?: string;
  /** Set on a delete event. The audit log names a deleted record only if every admin could read it. */
  wasVisibleToAdmins?: boolean;
}

/** The fields of `after` whose values differ from those of `before`. */
export function calculateFieldChanges(before: object | undefined, after: object): FieldChanges {
  const previousValues = new Map<string, unknown>(Object.entries(before ?? {}));
  const fieldChanges: FieldChanges = {};
  for (const [field, to] of Object.entries(after)) {
    const from = previousValues.get(field) ?? null;
    if (!METADATA_FIELDS.has(field) && !isDeepStrictEqual(from, to)) fieldChanges[field] = { from, to };
  }
  return fieldChanges;
}

export function getRecordTitle<Entity extends ApiRecord>(type: RecordType<Entity>, record: Entity): string {
  return truncateText(type.getTitle(record), MAX_TITLE_LENGTH);
}

export function buildAuditEvent<Entity extends ApiRecord>(
  type: RecordType<Entity>,
  record: Entity,
  action: string,
  fieldChanges: FieldChanges = {},
): AuditEvent {
  const recordTitle = getRecordTitle(type, record);
  return { action, recordType: type.name, recordId: record.id, recordTitle, fieldChanges };
}

export function addAuditEvent<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  record: Entity,
  action: string,
  fieldChanges: FieldChanges = {},
): void {
  context.auditEvents.push(buildAuditEvent(type, record, action, fieldChanges));
}
