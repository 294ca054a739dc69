import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord } from '../../../sync/queries.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { requireEditablePeople } from '../people/service.js';
import { qualificationType, updateSupersededQualifications, upsertQualification } from './queries.js';

export async function saveQualification(
  context: WriteContext,
  id: string,
  input: Schemas['QualificationInput'],
): Promise<Saved<Schemas['Qualification']>> {
  requirePermission(context.member, 'qualification:write');
  return saveRecord(context, qualificationType, id, input, async (edit, existing) => {
    const personIds = existing ? [existing.personId, input.personId] : [input.personId];
    await requireEditablePeople(context, personIds);
    await upsertQualification(context, edit, input);
    await updateSupersededQualifications(context, personIds);
  });
}

export async function deleteQualification(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'qualification:write');
  const qualification = await findRecord(context, qualificationType, id);
  await deleteRecord(context, qualificationType, id, ({ personId }) => requireEditablePeople(context, [personId]));
  if (qualification) await updateSupersededQualifications(context, [qualification.personId]);
}
