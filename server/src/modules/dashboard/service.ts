import { hasPermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import type { ReadContext } from '../../sync/context.js';
import { getCalendarDate } from '../../utils/dates.js';
import type { ComplianceCounter } from '../manifest.js';
import { calculateComplianceScore, getComplianceLevel } from './score.js';

export async function getDashboard(context: ReadContext): Promise<Schemas['Dashboard']> {
  const today = getCalendarDate(context.now, context.member.timeZone);
  const counts: Record<ComplianceCounter['name'], Schemas['ComplianceCount']> = {
    overdueActions: { count: 0, ids: [] },
    expiredTrainings: { count: 0, ids: [] },
    overdueAudits: { count: 0, ids: [] },
    overdueMeasurements: { count: 0, ids: [] },
  };
  for (const counter of context.registry.complianceCounters) {
    const ids = await counter.listIds(context, today);
    const total = counts[counter.name];
    total.count += ids.length;
    if (hasPermission(context.member, counter.readPermission)) total.ids = total.ids.concat(ids);
  }

  const score = calculateComplianceScore(Object.values(counts).reduce((sum, { count }) => sum + count, 0));
  return { score, complianceLevel: getComplianceLevel(score), calculatedAt: context.now.toISOString(), ...counts };
}
