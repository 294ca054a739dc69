import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { materialType, upsertMaterial } from './queries.js';

export async function saveMaterial(
  context: WriteContext,
  id: string,
  input: Schemas['MaterialInput'],
): Promise<Saved<Schemas['Material']>> {
  requirePermission(context.member, 'material:write');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, materialType, id, input, async (edit) => {
    await upsertMaterial(context, edit, input);
    await attachFiles(context, materialType, id, [input.safetyDataSheetUrl]);
  });
}

export async function deleteMaterial(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'material:write');
  await deleteRecord(context, materialType, id);
}
