import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { requireEditablePeople } from '../../personnel/people/service.js';
import { grantNewNote } from '../medical-access/service.js';
import { medicalNoteType, upsertMedicalNote } from './queries.js';

export async function saveMedicalNote(
  context: WriteContext,
  id: string,
  input: Schemas['MedicalNoteInput'],
): Promise<Saved<Schemas['MedicalNote']>> {
  requirePermission(context.member, 'medicalNote:write');
  return saveRecord(context, medicalNoteType, id, input, async (edit, existing) => {
    await requireEditablePeople(context, existing ? [existing.personId, input.personId] : [input.personId]);
    await upsertMedicalNote(context, edit, input);
    await attachFiles(context, medicalNoteType, id, input.fileUrls ?? []);
    if (!existing) await grantNewNote(context, id);
  });
}

export async function deleteMedicalNote(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'medicalNote:write');
  await deleteRecord(context, medicalNoteType, id, ({ personId }) => requireEditablePeople(context, [personId]));
}
