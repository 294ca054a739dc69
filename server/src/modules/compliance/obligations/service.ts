import type { Member } from '../../../access/members.js';
import { hasPermission, requirePermission } from '../../../access/permissions.js';
import type { ViewerContext } from '../../../access/viewer-queries.js';
import type { Permission, Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { groupItems } from '../../../utils/collections.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { listPeriodicRecords, listUnitTotals, listWorkplaceRows, type UnitKey, type WorkplaceRow } from './queries.js';
import { calculateObligations, sumTotals } from './rules.js';

/** A permission lapses with its module, so these also remove the obligations of a disabled module. */
const READ_PERMISSIONS: Record<Schemas['ObligationKind'], Permission> = {
  riskAnalysis: 'risk:read',
  emergencyPlan: 'emergency:read',
  drill: 'drill:read',
  firefightingTeam: 'emergency:read',
  rescueTeam: 'emergency:read',
  protectionTeam: 'emergency:read',
  firstAidTeam: 'emergency:read',
  employeeRepresentative: 'responsibility:read',
  safetyCommitteeMember: 'responsibility:read',
  basicTraining: 'training:read',
  examination: 'examination:read',
  specialistMinutes: 'safetyVisit:read',
  physicianMinutes: 'safetyVisit:read',
};

function canReadObligation(member: Member, { kind }: Schemas['Obligation']): boolean {
  return hasPermission(member, 'obligation:read') && hasPermission(member, READ_PERMISSIONS[kind]);
}

function formatUnitKey({ orgId, unitId }: UnitKey): string {
  return `${orgId}/${unitId}`;
}

export async function getWorkplacesByOrgId(context: ViewerContext): Promise<Map<string, Schemas['Workplace'][]>> {
  const rowsByOrgId = groupItems(await listWorkplaceRows(context), (row) => row.orgId);
  const totalsByUnit = groupItems(await listUnitTotals(context), formatUnitKey);
  const recordsByUnit = groupItems(await listPeriodicRecords(context), formatUnitKey);

  function buildWorkplace(member: Member, { orgId, ...workplace }: WorkplaceRow): Schemas['Workplace'] {
    // People and records with no unit belong to the organization's own workplace.
    const unitIds = workplace.branchId ? workplace.unitIds : [null, ...workplace.unitIds];
    const unitKeys = unitIds.map((unitId) => formatUnitKey({ orgId, unitId }));
    const totals = unitKeys.flatMap((key) => totalsByUnit.get(key) ?? []);
    const obligations = calculateObligations({
      hazardClass: workplace.hazardClass,
      totals,
      records: unitKeys.flatMap((key) => recordsByUnit.get(key) ?? []),
      today: getCalendarDate(context.now, member.timeZone),
    });
    return {
      ...workplace,
      employeeCount: sumTotals(totals, 'employees'),
      obligations: obligations.filter((obligation) => canReadObligation(member, obligation)),
    };
  }

  return new Map(
    context.members.map((member) => [
      member.orgId,
      (rowsByOrgId.get(member.orgId) ?? []).map((row) => buildWorkplace(member, row)),
    ]),
  );
}

export async function getObligations(context: ReadContext): Promise<Schemas['ObligationReport']> {
  const { member, now } = context;
  requirePermission(member, 'obligation:read');
  const workplacesByOrgId = await getWorkplacesByOrgId({ ...context, members: [member] });
  return { calculatedAt: now.toISOString(), workplaces: workplacesByOrgId.get(member.orgId) ?? [] };
}
