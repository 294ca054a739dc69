import type { Member } from '../../access/members.js';
import { hasPermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import type { ReadContext } from '../../sync/context.js';
import { type CounterResult, listCounterResults } from './queries.js';
import { calculateComplianceScore, getComplianceLevel } from './score.js';

export function calculateCompliance(
  member: Member,
  results: CounterResult[],
): Omit<Schemas['Dashboard'], 'calculatedAt'> {
  const counts: Record<CounterResult['name'], Schemas['ComplianceCount']> = {
    overdueActions: { count: 0, ids: [] },
    expiredTrainings: { count: 0, ids: [] },
    overdueAudits: { count: 0, ids: [] },
    overdueMeasurements: { count: 0, ids: [] },
  };
  for (const { name, readPermission, ids } of results) {
    const total = counts[name];
    total.count += ids.length;
    if (hasPermission(member, readPermission)) total.ids = total.ids.concat(ids);
  }

  const score = calculateComplianceScore(Object.values(counts).reduce((sum, { count }) => sum + count, 0));
  return { score, complianceLevel: getComplianceLevel(score), ...counts };
}

export async function getDashboard(context: ReadContext): Promise<Schemas['Dashboard']> {
  const { member, now } = context;
  const results = await listCounterResults({ ...context, members: [member] });
  return { ...calculateCompliance(member, results), calculatedAt: now.toISOString() };
}
