import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { findRegulations } from './regulations';

export type RiskScale = Schemas['RiskScale'] & { method: Schemas['RiskMethod'] };
export type RiskFactor = 'likelihood' | 'frequency' | 'severity';
export type RiskFactors = Record<RiskFactor, number | null | undefined>;
export type RiskRating = Schemas['RiskBand'] & { score: number };

/** A hazard is rated before its actions, and optionally after them. */
export type RiskStage = 'initial' | 'residual';

/** The RiskItem field that holds each value of a stage. */
export const STAGE_FIELDS = {
  initial: { likelihood: 'likelihood', frequency: 'frequency', severity: 'severity', score: 'score', level: 'level' },
  residual: {
    likelihood: 'residualLikelihood',
    frequency: 'residualFrequency',
    severity: 'residualSeverity',
    score: 'residualScore',
    level: 'residualLevel',
  },
} as const;

export async function findRiskScale(replica: Replica, method: Schemas['RiskMethod']): Promise<RiskScale | null> {
  const regulations = await findRegulations(replica);
  return regulations && { ...regulations.riskScales[method], method };
}

export function listScaleFactors(scale: Schemas['RiskScale']): RiskFactor[] {
  return scale.frequency.length > 0 ? ['likelihood', 'frequency', 'severity'] : ['likelihood', 'severity'];
}

export function getStageFactors(item: Partial<Schemas['RiskItemContent']>, stage: RiskStage): RiskFactors {
  const { likelihood, frequency, severity } = STAGE_FIELDS[stage];
  return { likelihood: item[likelihood], frequency: item[frequency], severity: item[severity] };
}

/** Null until every factor of the scale is chosen. */
export function calculateRating(scale: Schemas['RiskScale'], factors: Partial<RiskFactors>): RiskRating | null {
  const product = listScaleFactors(scale).reduce((result, factor) => result * (factors[factor] ?? 0), 1);
  // Rounded as on the server, which removes the floating-point error.
  const score = Math.round(product * 100) / 100;
  const band = scale.bands.find(({ minScore }) => score >= minScore);
  return band && score > 0 ? { ...band, score } : null;
}
