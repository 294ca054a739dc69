import { findFeatureText, translateKey } from '@/locales/i18n';
import { REPLICA_HINTS } from '@/services/api/schemas';
import { listFileUrls } from '@/services/database/files';
import type { Replica } from '@/services/database/replica';
import { formatDate, formatNumber } from '@/utils/format';

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export function getRecordTypeLabel(type: string): string {
  return findFeatureText(`records.${type}.name`) ?? translateKey('common.record');
}

/** Undefined for a field that is not shown to users. */
export function findFieldLabel(type: string, field: string): string | undefined {
  return findFeatureText(`records.${type}.fields.${field}`);
}

function formatText(type: string, text: string, namesById: Record<string, string>): string {
  if (ID_PATTERN.test(text)) return namesById[text] ?? '';
  if (DATE_PATTERN.test(text)) return formatDate(text);
  if (INSTANT_PATTERN.test(text)) return formatDate(text, 'D MMM YYYY, HH:mm');
  if (listFileUrls(text).length > 0) return translateKey('common.fileCount', { count: 1 });
  return (/^\w+$/.test(text) && findFeatureText(`records.${type}.values.${text}`)) || text;
}

/** Any field's value in the user's words, for screens that show every record type. Empty if it has none. */
export function formatFieldValue(type: string, value: unknown, namesById: Record<string, string>): string {
  if (typeof value === 'string') return formatText(type, value, namesById);
  if (typeof value === 'number') return formatNumber(value);
  if (typeof value === 'boolean') return translateKey(value ? 'common.yes' : 'common.no');
  if (typeof value !== 'object' || value === null) return '';

  const fileCount = listFileUrls(value).length;
  if (Array.isArray(value) && fileCount > 0 && typeof value[0] === 'string')
    return translateKey('common.fileCount', { count: fileCount });
  const parts = Object.values(value).map((item) => formatFieldValue(type, item, namesById));
  return parts.filter(Boolean).join(Array.isArray(value) ? '; ' : ', ');
}

/** The names of the replica's records whose ids occur anywhere in `value`, for `formatFieldValue`. */
export async function getNamesById(replica: Replica, value: unknown): Promise<Record<string, string>> {
  const ids = JSON.stringify(value)
    .split('"')
    .filter((text) => ID_PATTERN.test(text));
  const namesById: Record<string, string> = {};
  for (const { type, id, body } of await replica.listRecordsOfAnyType(ids)) {
    const nameField = REPLICA_HINTS[type]?.['x-search-fields']?.[0];
    const name = nameField && body[nameField];
    if (typeof name === 'string') namesById[id] ??= name;
  }
  return namesById;
}
