import { findFeatureText, translate } from '@/locales/i18n';
import type { ApiClient } from '@/services/api/client';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { truncateText } from '@/utils/text';
import { findFieldLabel, formatFieldValue, getNamesById } from './recordText';

const MAX_VALUE_LENGTH = 120;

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
    translate('auditLog.otherEvent')
  );
}

/** One line per changed field that has a label, such as "Role: Field user → HR officer". */
export function listChangeLines({ recordType, action, changes, namesById }: AuditEvent): string[] {
  if (action === 'create') return [];
  return changes.flatMap(({ field, from, to }) => {
    const label = findFieldLabel(recordType, field);
    if (!label) return [];
    const [fromText, toText] = [from, to].map((value) =>
      truncateText(formatFieldValue(recordType, value, namesById), MAX_VALUE_LENGTH),
    );
    if (fromText === toText) return translate('auditLog.fieldChanged', { label });
    return fromText ? `${label}: ${fromText} → ${toText || '–'}` : `${label}: ${toText}`;
  });
}
