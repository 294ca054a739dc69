import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { hasSqlState } from '../../../database/errors.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { countUnitDependents, unitType, updateSubtreePaths, upsertUnit } from './queries.js';

const MAX_UNIT_DEPTH = 20;

export async function saveUnit(
  context: WriteContext,
  id: string,
  input: Schemas['UnitInput'],
): Promise<Saved<Schemas['Unit']>> {
  requirePermission(context.member, 'unit:write');
  const parent = input.parentId ? await getRecord(context, unitType, input.parentId) : undefined;
  if (parent?.pathIds.includes(id))
    throw new ConflictError('unit_cycle', `parentId ${parent.id} is in the subtree of unit ${id}.`);

  return saveRecord(context, unitType, id, input, async (edit) => {
    // Only a branch is a registered workplace.
    await upsertUnit(context, edit, input.type === 'branch' ? input : { ...input, hazardClass: null, sgkNo: null });
    if ((await updateSubtreePaths(context, id)) > MAX_UNIT_DEPTH) {
      throw new ValidationError({
        field: 'parentId',
        code: 'unit_too_deep',
        message: `exceeds the depth limit of ${MAX_UNIT_DEPTH}`,
      });
    }
  });
}

export async function deleteUnit(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'unit:write');
  const { childCount, personCount, scopedMemberCount } = await countUnitDependents(context, id);
  if (childCount > 0) throw new ConflictError('unit_has_children', `Unit ${id} has ${childCount} child units.`);
  if (personCount > 0) throw new ConflictError('unit_has_people', `Unit ${id} has ${personCount} people.`);
  // An emptied unitScope would grant the whole organization.
  if (scopedMemberCount > 0)
    throw new ConflictError('unit_in_scope', `Unit ${id} is in the unitScope of ${scopedMemberCount} members.`);

  try {
    await deleteRecord(context, unitType, id);
  } catch (error) {
    if (!hasSqlState(error, 'foreignKeyViolation')) throw error;
    throw new ConflictError('unit_has_records', `Unit ${id} is referenced by ${error.table}.`);
  }
}
