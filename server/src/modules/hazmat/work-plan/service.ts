import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { applyCommand, deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { updateWorkPlanItemStatus, upsertWorkPlanItem, workPlanItemType } from './queries.js';

type WorkPlanItem = Schemas['WorkPlanItem'];

export async function saveWorkPlanItem(
  context: WriteContext,
  id: string,
  input: Schemas['WorkPlanItemInput'],
): Promise<Saved<WorkPlanItem>> {
  requirePermission(context.member, 'workPlanItem:write');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, workPlanItemType, id, input, (edit) => upsertWorkPlanItem(context, edit, input));
}

export async function deleteWorkPlanItem(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'workPlanItem:write');
  await deleteRecord(context, workPlanItemType, id);
}

/** Succeeds if the item already has `status`: two offline devices can queue the same command. */
async function changeStatus(
  context: WriteContext,
  id: string,
  action: string,
  status: WorkPlanItem['status'],
): Promise<WorkPlanItem> {
  requirePermission(context.member, 'workPlanItem:write');
  const item = await getEditableRecord(context, workPlanItemType, id);
  if (item.status === status) return item;
  return applyCommand(context, workPlanItemType, item, action, () => updateWorkPlanItemStatus(context, id, status));
}

export function completeWorkPlanItem(context: WriteContext, id: string): Promise<WorkPlanItem> {
  return changeStatus(context, id, 'complete', 'done');
}

export function reopenWorkPlanItem(context: WriteContext, id: string): Promise<WorkPlanItem> {
  return changeStatus(context, id, 'reopen', 'planned');
}
