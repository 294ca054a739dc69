import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import type { EmergencyTeam } from './emergencyTeams';
import type { RiskAnalysis } from './riskAnalyses';

export type Obligation = Schemas['Obligation'];
export type Workplace = Schemas['Workplace'];

function isInWorkplace({ branchId, unitIds }: Workplace): Sql {
  const isInUnits = isOneOf(sql`body ->> 'unitId'`, unitIds);
  return branchId ? isInUnits : sql`(body ->> 'unitId' IS NULL OR ${isInUnits})`;
}

export function countObligations(workplaces: Workplace[]): Record<Obligation['status'] | 'all', number> {
  const counts = { all: 0, met: 0, pending: 0, missing: 0 };
  for (const { status } of workplaces.flatMap((workplace) => workplace.obligations)) {
    counts.all += 1;
    counts[status] += 1;
  }
  return counts;
}

export async function findDraftAnalysis(replica: Replica, workplace: Workplace): Promise<RiskAnalysis | undefined> {
  const where = sql`body ->> 'status' = 'draft' AND ${isInWorkplace(workplace)}`;
  return (await replica.listRecords('riskAnalysis', { where, orderBy: sql`body ->> 'date' DESC` }))[0];
}

export function listWorkplaceTeams(
  replica: Replica,
  workplace: Workplace,
  kind: EmergencyTeam['kind'],
): Promise<EmergencyTeam[]> {
  const where = sql`body ->> 'kind' = ${kind} AND ${isInWorkplace(workplace)}`;
  return replica.listRecords('emergencyTeam', { where, orderBy: sql`body ->> 'createdAt'` });
}
