import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord, markChildRecordsChanged } from '../../../sync/queries.js';
import { createRecordEdit, deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { capInstant } from '../../../utils/dates.js';
import { attachFiles } from '../../files/service.js';
import { requireEditablePeople } from '../people/service.js';
import {
  deleteAcknowledgement,
  instructionType,
  instructionWithAcknowledgementsType,
  upsertAcknowledgements,
  upsertInstruction,
} from './queries.js';

export async function saveInstruction(
  context: WriteContext,
  id: string,
  input: Schemas['InstructionInput'],
): Promise<Saved<Schemas['InstructionWithAcknowledgements']>> {
  requirePermission(context.member, 'instruction:write');
  await requireWritableUnit(context, input.unitId);
  await saveRecord(context, instructionType, id, input, async (edit, existing) => {
    await upsertInstruction(context, edit, input);
    await attachFiles(context, instructionType, id, [input.fileUrl]);
    if (existing && existing.unitId !== (input.unitId ?? null)) {
      await markChildRecordsChanged(context, 'instruction', [id]);
    }
  });
  return findRecord(context, instructionWithAcknowledgementsType, id);
}

export async function deleteInstruction(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'instruction:write');
  await deleteRecord(context, instructionType, id);
}

export async function acknowledgeInstruction(
  context: WriteContext,
  id: string,
  { personIds, acknowledgedAt }: Schemas['AcknowledgementInput'],
): Promise<Schemas['InstructionWithAcknowledgements']> {
  requirePermission(context.member, 'instruction:write');
  const instruction = await getRecord(context, instructionType, id);
  await requireEditablePeople(context, personIds);

  const acknowledgements = personIds.map((personId) => ({ edit: createRecordEdit(context), personId }));
  await upsertAcknowledgements(context, id, acknowledgements, capInstant(acknowledgedAt, context.now));
  addAuditEvent(context, instructionType, instruction, 'acknowledge', { personIds: { from: null, to: personIds } });
  return getRecord(context, instructionWithAcknowledgementsType, id);
}

export async function withdrawAcknowledgement(
  context: WriteContext,
  id: string,
  { personId }: Schemas['AcknowledgementWithdrawalInput'],
): Promise<Schemas['InstructionWithAcknowledgements']> {
  requirePermission(context.member, 'instruction:write');
  const instruction = await getRecord(context, instructionType, id);
  await requireEditablePeople(context, [personId]);

  if (await deleteAcknowledgement(context, id, personId)) {
    const fieldChanges = { personId: { from: personId, to: null } };
    addAuditEvent(context, instructionType, instruction, 'withdrawAcknowledgement', fieldChanges);
  }
  return getRecord(context, instructionWithAcknowledgementsType, id);
}
