import sql, { join } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, RecordTypeName, Schemas } from '@/types/api';
import { foldText, splitSearchTerms } from '@/utils/text';
import { formatFieldValue, getNamesById } from './recordText';
import type { EditTarget } from './writes';

export type Unit = LocalRecord<'unit'>;
export type UnitNode = Unit & { depth: number; hasChildren: boolean };

/** A record of any type that belongs to a unit. */
export interface UnitRecord {
  type: RecordTypeName;
  id: string;
  /** Empty if the type has no name field. */
  name: string;
  createdAt: string;
}

/** Depth first, with siblings in alphabetical order. A unit whose parent is out of scope is a root. */
export async function listUnitTree(replica: Replica): Promise<UnitNode[]> {
  const units = await replica.listRecords('unit');
  const childrenById = new Map<string | null, Unit[]>(units.map((unit) => [unit.id, []]));
  const roots: Unit[] = [];
  for (const unit of units) (childrenById.get(unit.parentId) ?? roots).push(unit);

  function flattenUnits(siblings: Unit[], depth: number): UnitNode[] {
    return siblings.flatMap((unit) => {
      const children = childrenById.get(unit.id) ?? [];
      return [{ ...unit, depth, hasChildren: children.length > 0 }, ...flattenUnits(children, depth + 1)];
    });
  }
  return flattenUnits(roots, 0);
}

/** Those of `listUnitTree`'s nodes whose ancestors in the tree are all expanded. */
export function listVisibleNodes(nodes: UnitNode[], isExpanded: (unitId: string) => boolean): UnitNode[] {
  // pathIds also holds the ancestors outside the member's scope, which `depth` does not count.
  return nodes.filter(({ pathIds, depth }) => pathIds.slice(-depth - 1, -1).every(isExpanded));
}

/** The nodes whose name has every term of `search`, and their ancestors. */
export function listMatchingNodes(nodes: UnitNode[], search: string): UnitNode[] {
  const terms = splitSearchTerms(search);
  const matches = nodes.filter(({ name }) => terms.every((term) => foldText(name).includes(term)));
  const shownIds = new Set(matches.flatMap((node) => node.pathIds));
  return nodes.filter((node) => shownIds.has(node.id));
}

export function listChildUnits(replica: Replica, parentId: string): Promise<Unit[]> {
  return replica.listRecords('unit', { where: sql`body ->> 'parentId' = ${parentId}` });
}

export function countUnits(replica: Replica): Promise<number> {
  return replica.countRecords('unit');
}

/** The records of `types` that belong to the unit itself, newest first. */
export async function listUnitRecords(
  replica: Replica,
  { unitId, types }: { unitId: string; types: RecordTypeName[] },
  page: Page,
): Promise<UnitRecord[]> {
  const selections = types.map(
    (type) => sql`
      SELECT type, id, body ->> 'createdAt' AS createdAt
      FROM ${replica.selectRecords(type)} WHERE body ->> 'unitId' = ${unitId}`,
  );
  const rows = await replica.listRows<Omit<UnitRecord, 'name'>>(sql`
    ${join(selections, ' UNION ALL ')} ORDER BY createdAt DESC, id LIMIT ${page.limit} OFFSET ${page.offset}`);
  const namesById = await getNamesById(replica, rows);
  return rows.map((row) => ({ ...row, name: formatFieldValue(row.type, namesById[row.id], {}) }));
}

/** The ids of the unit and all units below it. */
export async function listSubtreeIds(replica: Replica, unitId: string): Promise<string[]> {
  const ids = new Set([unitId]);
  for (const unit of await listUnitTree(replica)) {
    if (unit.parentId && ids.has(unit.parentId)) ids.add(unit.id);
  }
  return [...ids];
}

export async function getUnitNames(replica: Replica): Promise<Record<string, string>> {
  return Object.fromEntries((await replica.listRecords('unit')).map((unit) => [unit.id, unit.name]));
}

export function buildUnitSave({ id, existing }: EditTarget<'unit'>, fields: Schemas['UnitFields']): OnlineRequest {
  return { method: 'PUT', path: `/units/${id}`, body: { ...fields, baseVersion: existing?.version } };
}

export function buildUnitMove(unit: Unit, parentId: string | null): OnlineRequest {
  const { id, name, type, hazardClass, sgkNo } = unit;
  return buildUnitSave({ id, existing: unit }, { name, type, hazardClass, sgkNo, parentId });
}

export function buildUnitDeletion(id: string): OnlineRequest {
  return { method: 'DELETE', path: `/units/${id}` };
}
