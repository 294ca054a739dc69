import sql, { join } from 'sql-template-tag';
import { REPLICA_HINTS } from '@/services/api/schemas';
import type { Page, Replica } from '@/services/database/replica';
import type { RecordTypeName } from '@/types/api';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { formatFieldValue } from './recordText';
import { getUnitNames } from './units';

/** A record that a task can link to. */
export interface LinkTarget {
  type: RecordTypeName;
  id: string;
  name: string;
  description: string;
}

function listSearchFields(type: RecordTypeName): string[] {
  return REPLICA_HINTS[type]?.['x-search-fields'] ?? [];
}

/** Those of `types` that can be searched by name, and of which the replica holds a record. */
export async function filterLinkableTypes(replica: Replica, types: RecordTypeName[]): Promise<RecordTypeName[]> {
  const checks = types
    .filter((type) => listSearchFields(type).length > 0)
    .map((type) => sql`SELECT ${type} AS type WHERE EXISTS ${replica.selectRecords(type)}`);
  return (await replica.listRows<{ type: RecordTypeName }>(join(checks, ' UNION ALL '))).map((row) => row.type);
}

export async function listLinkTargets(
  replica: Replica,
  { type, search }: { type: RecordTypeName | undefined; search: string },
  page: Page,
): Promise<LinkTarget[]> {
  if (!type) return [];
  const unitNames = await getUnitNames(replica);
  return (await replica.listRecords(type, { search, page })).map((record) => {
    const values = new Map<string, unknown>(Object.entries(record));
    const texts = listSearchFields(type).map((field) => formatFieldValue(type, values.get(field), {}));
    const date = formatDay(
      String(values.get('date') ?? values.get('occurredAt') ?? values.get('plannedAt') ?? record.createdAt),
    );
    const description = joinParts(unitNames[String(values.get('unitId'))], date);
    return { type, id: record.id, name: texts.find(Boolean) ?? '', description };
  });
}
