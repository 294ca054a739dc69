import { findFeatureText, translateKey } from '@/locales/i18n';
import type { ApiClient } from '@/services/api/client';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { truncateText } from '@/utils/text';
import { findFieldLabel, formatFieldValue, getNamesById } from './recordText';

const MAX_VALUE_LENGTH = 120;
// Their changes would repeat the whole record.
const CREATION_ACTIONS = ['create', 'invite'];

export interface AuditEvent extends Omit<Schemas['AuditEvent'], 'id'> {
  id: string;
  /** The names of the records that `changes` refers to. */
  namesById: Record<string, string>;
}

export interface AuditEventFilter {
  actorId?: string | null;
  action?: string | null;
  recordType?: string | null;
  /** With `recordType`, selects one record's history, which needs no audit log permission. */
  recordId?: string;
  lastDate?: string | null;
}

export async function fetchAuditEvents(
  api: ApiClient,
  replica: Replica,
  { recordId, ...filter }: AuditEventFilter,
  beforeId: number | undefined,
): Promise<{ events: AuditEvent[]; nextBeforeId: number | null }> {
  const url = `/organizations/${replica.orgId}/audit-events`;
  const { events, nextBeforeId } = await api.request<Schemas['AuditEventPage']>(
    recordId
      ? { url: `${url}/${filter.recordType}/${recordId}`, params: { beforeId } }
      : { url, params: { ...filter, beforeId } },
  );
  const namesById = await getNamesById(
    replica,
    events.map((event) => event.changes),
  );
  return { events: events.map((event) => ({ ...event, id: String(event.id), namesById })), nextBeforeId };
}

/** Created, Approved, ... */
export function getEventLabel({ recordType, action }: Pick<AuditEvent, 'recordType' | 'action'>): string {
  return (
    findFeatureText(`records.${recordType}.events.${action}`) ??
    findFeatureText(`commonEvents.${action}`) ??
    translateKey('auditLog.otherEvent')
  );
}

function subtractItems(items: unknown[], otherItems: unknown[]): unknown[] {
  const otherTexts = new Set(otherItems.map((item) => JSON.stringify(item)));
  return items.filter((item) => !otherTexts.has(JSON.stringify(item)));
}

/** Empty if the values are withheld or read the same. */
function formatChange({ from, to }: Schemas['AuditFieldChange'], formatValue: (value: unknown) => string): string {
  if (Array.isArray(from) && Array.isArray(to)) {
    const addedText = formatValue(subtractItems(to, from));
    const removedText = formatValue(subtractItems(from, to));
    const parts = [
      addedText && translateKey('auditLog.itemsAdded', { items: addedText }),
      removedText && translateKey('auditLog.itemsRemoved', { items: removedText }),
    ];
    return parts.filter(Boolean).join('; ');
  }
  const fromText = formatValue(from);
  const toText = formatValue(to);
  if (fromText === toText) return '';
  return fromText ? `${fromText} → ${toText || '–'}` : toText;
}

/** One line per changed field that has a label, such as "Role: Field user → HR officer". */
export function listChangeLines(event: Pick<AuditEvent, 'recordType' | 'action' | 'changes' | 'namesById'>): string[] {
  const { recordType, action, changes, namesById } = event;
  if (CREATION_ACTIONS.includes(action)) return [];
  const formatValue = (value: unknown): string =>
    truncateText(formatFieldValue(recordType, value, namesById), MAX_VALUE_LENGTH);
  return changes.flatMap((change) => {
    const label = findFieldLabel(recordType, change.field);
    return label ? `${label}: ${formatChange(change, formatValue) || translateKey('auditLog.changed')}` : [];
  });
}
