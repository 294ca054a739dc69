import type { Member } from '../../../access/members.js';
import { hasUnitInScope } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { calculateComplianceScore, getComplianceLevel } from '../../dashboard/score.js';
import { getDashboard } from '../../dashboard/service.js';
import type { Period } from '../period.js';
import { listSampledSnapshots, type ScoreItemGroup, type ScoreSnapshot } from './queries.js';

function isGroupInScope(member: Member, { unitId, holderUnitIds }: ScoreItemGroup): boolean {
  const hasHolderInScope = holderUnitIds?.some((holderUnitId) => hasUnitInScope(member, holderUnitId)) ?? true;
  return hasHolderInScope && hasUnitInScope(member, unitId);
}

function calculateScorePoint(member: Member, { date, itemGroups }: ScoreSnapshot): Schemas['ScorePoint'] {
  const groups = itemGroups.filter((group) => isGroupInScope(member, group));
  const score = calculateComplianceScore(groups.reduce((sum, group) => sum + group.count, 0));
  return { date, score, complianceLevel: getComplianceLevel(score) };
}

/** The score of the member's current unit scope on past days. The point of `today` is the dashboard's score. */
export async function listScores(
  context: ReadContext,
  period: Period,
  today: string,
): Promise<Schemas['ScorePoint'][]> {
  const snapshots = await listSampledSnapshots(context, period);
  const pastPoints = snapshots
    .filter(({ date }) => date < today)
    .map((snapshot) => calculateScorePoint(context.member, snapshot));
  if (today < period.firstDate || today > period.lastDate) return pastPoints;
  const { score, complianceLevel } = await getDashboard(context);
  return [...pastPoints, { date: today, score, complianceLevel }];
}
