import { listMembersOfUser, type Member } from '../../../access/members.js';
import { hasPermission } from '../../../access/permissions.js';
import type { ViewerContext } from '../../../access/viewer-queries.js';
import type { Schemas } from '../../../api.js';
import { runTransaction } from '../../../database/queries.js';
import type { Runtime } from '../../../runtime.js';
import { groupItems } from '../../../utils/collections.js';
import { type CounterResult, listCounterResults } from '../../dashboard/queries.js';
import { calculateCompliance } from '../../dashboard/service.js';
import { getWorkplacesByOrgId } from '../obligations/service.js';
import { type ContractShortfall, listContractShortfalls } from './queries.js';

interface OrganizationFacts {
  counterResults: CounterResult[];
  workplaces: Schemas['Workplace'][];
  shortfalls: ContractShortfall[];
}

/** A surplus at one workplace does not offset a shortfall at another. */
function sumLegalShortfall(obligations: Schemas['Obligation'][], kind: Schemas['ObligationKind']): number {
  return obligations
    .filter((obligation) => obligation.kind === kind)
    .reduce((sum, { required, actual }) => sum + Math.max(0, required - actual), 0);
}

/** One visit counts toward both the law and a contract, so the greater shortfall is owed. */
function listOwedMinutes(
  obligations: Schemas['Obligation'][],
  shortfalls: ContractShortfall[],
): Schemas['OwedMinutes'][] {
  const minutesByKind = new Map([
    ['safety', sumLegalShortfall(obligations, 'specialistMinutes')],
    ['physician', sumLegalShortfall(obligations, 'physicianMinutes')],
  ]);
  for (const [kind, kindShortfalls] of groupItems(shortfalls, (shortfall) => shortfall.kind)) {
    const contractMinutes = kindShortfalls.reduce((sum, { minutes }) => sum + minutes, 0);
    minutesByKind.set(kind, Math.max(contractMinutes, minutesByKind.get(kind) ?? 0));
  }
  return [...minutesByKind].map(([kind, minutes]) => ({ kind, minutes })).filter(({ minutes }) => minutes > 0);
}

function buildEntry(
  member: Member,
  { counterResults, workplaces, shortfalls }: OrganizationFacts,
): Schemas['PortfolioEntry'] {
  const compliance = calculateCompliance(member, counterResults);
  const obligations = workplaces.flatMap((workplace) => workplace.obligations);
  const readableShortfalls = shortfalls.filter(({ module }) => hasPermission(member, `${module}Contract:read`));
  return {
    orgId: member.orgId,
    orgName: member.orgName,
    score: compliance.score,
    complianceLevel: compliance.complianceLevel,
    counts: {
      overdueActions: compliance.overdueActions.count,
      expiredTrainings: compliance.expiredTrainings.count,
      overdueAudits: compliance.overdueAudits.count,
      overdueMeasurements: compliance.overdueMeasurements.count,
    },
    employeeCount: workplaces.reduce((sum, { employeeCount }) => sum + employeeCount, 0),
    obligationCount: obligations.length,
    missingCount: obligations.filter(({ status }) => status === 'missing').length,
    owedMinutes: listOwedMinutes(obligations, readableShortfalls),
  };
}

async function listEntries(context: ViewerContext): Promise<Schemas['PortfolioEntry'][]> {
  const { members } = context;
  if (members.length === 0) return [];

  const resultsByOrgId = groupItems(await listCounterResults(context), (result) => result.orgId);
  const workplacesByOrgId = await getWorkplacesByOrgId(context);
  const shortfallsByOrgId = groupItems(await listContractShortfalls(context), (shortfall) => shortfall.orgId);
  const entries = members.map((member) =>
    buildEntry(member, {
      counterResults: resultsByOrgId.get(member.orgId) ?? [],
      workplaces: workplacesByOrgId.get(member.orgId) ?? [],
      shortfalls: shortfallsByOrgId.get(member.orgId) ?? [],
    }),
  );
  // The sort is stable, and `members` is in name order.
  return entries.sort((first, second) => first.score - second.score || second.missingCount - first.missingCount);
}

export async function getPortfolio({ pool, registry, clock }: Runtime, userId: string): Promise<Schemas['Portfolio']> {
  const now = clock.getNow();
  const entries = await runTransaction(pool, 'snapshot', async (database) => {
    const members = await listMembersOfUser({ database, registry }, userId);
    return listEntries({ database, registry, members, now });
  });
  return { calculatedAt: now.toISOString(), entries };
}
