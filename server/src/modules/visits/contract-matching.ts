import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { markRecordsChanged } from '../../sync/queries.js';
import {
  type CoveringContract,
  listCoveringContracts,
  listUnmatchedVisits,
  releaseVisits,
  updateVisitContract,
} from './queries.js';

// Both a role and a contract kind. The minutes of one do not discharge the contract for the other.
const PROFESSIONS = ['safety', 'physician'];

/** The only contract for the visitor's role, else the only one that is not for another profession. */
function findDefaultContractId(contracts: CoveringContract[]): string | undefined {
  const roleContracts = contracts.filter(({ kind, visitorRole }) => kind === visitorRole);
  const candidates =
    roleContracts.length > 0
      ? roleContracts
      : contracts.filter(({ kind, visitorRole }) => !PROFESSIONS.includes(kind) || !PROFESSIONS.includes(visitorRole));
  return candidates.length === 1 ? candidates[0]?.id : undefined;
}

/** The contract that the visit counts toward. `contractId` is optional because a field user cannot read contracts. */
export async function resolveContractId(
  context: WriteContext,
  visit: Schemas['VisitFields'],
): Promise<string | undefined> {
  const contracts = await listCoveringContracts(context, visit);
  if (!visit.contractId) return findDefaultContractId(contracts);
  if (contracts.some(({ id }) => id === visit.contractId)) return visit.contractId;
  throw new ValidationError({
    field: 'contractId',
    code: 'visit_outside_contract',
    message: `contract ${visit.contractId} does not cover the visit's module, firmId, unitId and date`,
  });
}

export function refreshDeliveredMinutes(
  context: WriteContext,
  contractIds: (string | null | undefined)[],
): Promise<void> {
  const uniqueIds = new Set(contractIds.filter((id) => typeof id === 'string'));
  return markRecordsChanged(context, 'contract', [...uniqueIds]);
}

/** Call after an edit of `previous` that stored `kind`. */
export function releaseMismatchedVisits(
  context: WriteContext,
  previous: Schemas['Contract'],
  kind: string,
): Promise<void> {
  // While the kind is unchanged, a visit of the other profession has this contract because its user chose it.
  const hasNewProfession = kind !== previous.kind && PROFESSIONS.includes(kind);
  const otherProfessions = hasNewProfession ? PROFESSIONS.filter((profession) => profession !== kind) : [];
  return releaseVisits(context, previous.id, otherProfessions);
}

/** Gives the firms' visits that have no contract their default one. */
export async function matchVisits(context: WriteContext, firmIds: string[]): Promise<void> {
  for (const visit of await listUnmatchedVisits(context, firmIds)) {
    const contractId = findDefaultContractId(await listCoveringContracts(context, visit));
    if (contractId) await updateVisitContract(context, visit.id, contractId);
  }
}
