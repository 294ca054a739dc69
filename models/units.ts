import type { Replica } from '@/services/database/replica';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import type { EditTarget } from './writes';

export type Unit = LocalRecord<'unit'>;
export type UnitNode = Unit & { depth: number };

/** Depth first, with siblings in alphabetical order. A unit whose parent is out of scope is a root. */
export async function listUnitTree(replica: Replica): Promise<UnitNode[]> {
  const units = await replica.listRecords('unit');
  const childrenById = new Map<string | null, Unit[]>(units.map((unit) => [unit.id, []]));
  const roots: Unit[] = [];
  for (const unit of units) (childrenById.get(unit.parentId) ?? roots).push(unit);

  function flattenUnits(siblings: Unit[], depth: number): UnitNode[] {
    return siblings.flatMap((unit) => [
      { ...unit, depth },
      ...flattenUnits(childrenById.get(unit.id) ?? [], depth + 1),
    ]);
  }
  return flattenUnits(roots, 0);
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
