import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { requireRecordPermission, requireSameModule } from '../../service-modules/rules.js';
import { checklistType, upsertChecklist } from './queries.js';

export async function saveChecklist(
  context: WriteContext,
  id: string,
  input: Schemas['ChecklistInput'],
): Promise<Saved<Schemas['Checklist']>> {
  requirePermission(context.member, `${input.module}Checklist:write`);
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, checklistType, id, input, async (edit, existing) => {
    requireSameModule(input.module, existing);
    await upsertChecklist(context, edit, input);
  });
}

/** The foreign key of `audits` refuses the deletion of a checklist that was used. */
export async function deleteChecklist(context: WriteContext, id: string): Promise<void> {
  await requireRecordPermission(context, checklistType, id, 'Checklist:write');
  await deleteRecord(context, checklistType, id);
}
