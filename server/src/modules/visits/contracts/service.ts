import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord, markRecordsChanged } from '../../../sync/queries.js';
import { deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { requireDateOrder } from '../../date-order.js';
import { attachFiles } from '../../files/service.js';
import { firmType } from '../../organization/firms/queries.js';
import { requireRecordPermission, requireSameModule } from '../../service-modules/rules.js';
import { matchVisits, releaseMismatchedVisits } from '../contract-matching.js';
import { contractType, listContractIdsOfFirms, upsertContract } from './queries.js';

function hasVisits(contract: Schemas['Contract']): boolean {
  return Object.keys(contract.deliveredMinutes).length > 0;
}

/** A change of one contract can change the visits and the expiry deadline of any other contract of its firm. */
async function refreshFirmContracts(context: WriteContext, firmIds: string[]): Promise<void> {
  await matchVisits(context, firmIds);
  await markRecordsChanged(context, 'contract', await listContractIdsOfFirms(context, firmIds));
}

export async function saveContract(
  context: WriteContext,
  id: string,
  input: Schemas['ContractInput'],
): Promise<Saved<Schemas['Contract']>> {
  const { module = 'safety', firmId, startAt, endAt } = input;
  requirePermission(context.member, `${module}Contract:write`);
  await requireWritableUnit(context, input.unitId);
  await getRecord(context, firmType, firmId);
  requireDateOrder('endAt', startAt, endAt, 'contract_ends_before_start');

  return saveRecord(context, contractType, id, input, async (edit, existing) => {
    requireSameModule(module, existing);
    await upsertContract(context, edit, { ...input, module });
    await attachFiles(context, contractType, id, [input.fileUrl]);
    if (existing) await releaseMismatchedVisits(context, existing, input.kind);
    await refreshFirmContracts(context, [firmId, existing?.firmId ?? firmId]);
  });
}

export async function deleteContract(context: WriteContext, id: string): Promise<void> {
  await requireRecordPermission(context, contractType, id, 'Contract:write');
  const existing = await findRecord(context, contractType, id);
  await deleteRecord(context, contractType, id, (contract) => {
    if (hasVisits(contract)) throw new ConflictError('contract_has_visits', `Contract ${id} has visits.`);
  });
  if (existing) await refreshFirmContracts(context, [existing.firmId]);
}
