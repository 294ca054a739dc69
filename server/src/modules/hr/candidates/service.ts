import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { markChildRecordsChanged } from '../../../sync/queries.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { normalizeEmail } from '../../../utils/text.js';
import { attachFiles } from '../../files/service.js';
import { candidateType, upsertCandidate } from './queries.js';

export async function saveCandidate(
  context: WriteContext,
  id: string,
  input: Schemas['CandidateInput'],
): Promise<Saved<Schemas['Candidate']>> {
  requirePermission(context.member, 'recruitment:manage');
  await requireWritableUnit(context, input.unitId);
  const fields = {
    ...input,
    fullName: input.fullName.trim(),
    phone: input.phone?.trim(),
    email: input.email && normalizeEmail(input.email),
  };
  return saveRecord(context, candidateType, id, input, async (edit, existing) => {
    await upsertCandidate(context, edit, fields);
    await attachFiles(context, candidateType, id, [input.cvUrl]);
    // The unit decides who sees the applications, and the name is the title of their interview deadlines.
    if (existing) await markChildRecordsChanged(context, 'candidate', [id]);
  });
}

export async function deleteCandidate(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'recruitment:manage');
  await deleteRecord(context, candidateType, id);
}
