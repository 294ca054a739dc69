import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { markRecordsChanged } from '../../../sync/queries.js';
import { applyCommand, deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { normalizeEmail } from '../../../utils/text.js';
import { firmType, isTaxNoTaken, listConsultantIds, updateFirmLink, upsertFirm } from './queries.js';

type Firm = Schemas['Firm'];

export async function saveFirm(context: WriteContext, id: string, input: Schemas['FirmInput']): Promise<Saved<Firm>> {
  requirePermission(context.member, 'firm:write');
  if (await isTaxNoTaken(context, id, input.taxNo)) {
    throw new ValidationError({ field: 'taxNo', code: 'firm_exists', message: 'identifies another firm' });
  }
  const fields = { ...input, email: input.email && normalizeEmail(input.email) };
  return saveRecord(context, firmType, id, input, (edit) => upsertFirm(context, edit, fields));
}

async function setFirmLink(context: WriteContext, id: string, isLinked: boolean): Promise<Firm> {
  requirePermission(context.member, 'firm:write');
  const firm = await getRecord(context, firmType, id);
  if (firm.isLinked === isLinked) return firm;

  const consultantIds = await listConsultantIds(context, id);
  // Their hasAccess is derived from the link.
  await markRecordsChanged(context, 'member', consultantIds);
  context.accessChangedUserIds.push(...consultantIds);
  const action = isLinked ? 'link' : 'unlink';
  return applyCommand(context, firmType, firm, action, () => updateFirmLink(context, id, isLinked));
}

export function linkFirm(context: WriteContext, id: string): Promise<Firm> {
  return setFirmLink(context, id, true);
}

export function unlinkFirm(context: WriteContext, id: string): Promise<Firm> {
  return setFirmLink(context, id, false);
}

export async function deleteFirm(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'firm:write');
  await deleteRecord(context, firmType, id);
}
