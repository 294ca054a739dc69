import sql from 'sql-template-tag';
import { REPLICA_HINTS } from '@/services/api/schemas';
import type { Page, Replica } from '@/services/database/replica';
import type { RecordTypeName } from '@/types/api';
import { joinParts } from '@/utils/text';
import { formatFieldValue } from './recordText';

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
  const linkableTypes: RecordTypeName[] = [];
  for (const type of types.filter((candidate) => listSearchFields(candidate).length > 0)) {
    const rows = await replica.listRows(sql`SELECT 1 FROM ${replica.selectRecords(type)} LIMIT 1`);
    if (rows.length > 0) linkableTypes.push(type);
  }
  return linkableTypes;
}

export async function listLinkTargets(
  replica: Replica,
  { type, search }: { type: RecordTypeName | undefined; search: string },
  page: Page,
): Promise<LinkTarget[]> {
  if (!type) return [];
  return (await replica.listRecords(type, { search, page })).map((record) => {
    const values = new Map<string, unknown>(Object.entries(record));
    const texts = listSearchFields(type).map((field) => formatFieldValue(type, values.get(field), {}));
    const [name = '', ...details] = texts.filter(Boolean);
    return { type, id: record.id, name, description: joinParts(...details) };
  });
}
