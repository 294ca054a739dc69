import { requirePermission } from '../../../../access/permissions.js';
import { requireWritableUnit } from '../../../../access/scope.js';
import type { Schemas } from '../../../../api.js';
import type { WriteContext } from '../../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../../sync/records.js';
import { attachFiles } from '../../../files/service.js';
import { requireDateOrder } from '../../../date-order.js';
import { emergencyPlanType, upsertEmergencyPlan } from './queries.js';

export async function saveEmergencyPlan(
  context: WriteContext,
  id: string,
  input: Schemas['EmergencyPlanInput'],
): Promise<Saved<Schemas['EmergencyPlan']>> {
  requirePermission(context.member, 'emergency:write');
  await requireWritableUnit(context, input.unitId);
  requireDateOrder('renewAt', input.preparedAt, input.renewAt);
  return saveRecord(context, emergencyPlanType, id, input, async (edit) => {
    await upsertEmergencyPlan(context, edit, input);
    await attachFiles(context, emergencyPlanType, id, [input.fileUrl]);
  });
}

export async function deleteEmergencyPlan(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'emergency:write');
  await deleteRecord(context, emergencyPlanType, id);
}
