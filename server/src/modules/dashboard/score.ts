import type { Schemas } from '../../api.js';

const POINTS_PER_ITEM = 5;

/** `itemCount` sums overdue actions, expired trainings, overdue audits and overdue measurements. */
export function calculateComplianceScore(itemCount: number): number {
  return Math.max(0, 100 - POINTS_PER_ITEM * itemCount);
}

export function getComplianceLevel(score: number): Schemas['ComplianceLevel'] {
  if (score >= 80) return 'green';
  return score >= 50 ? 'amber' : 'red';
}
