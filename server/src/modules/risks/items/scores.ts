import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';

type Factor = number | null | undefined;

const FACTOR_FIELDS = [
  ['likelihood', 'residualLikelihood'],
  ['frequency', 'residualFrequency'],
  ['severity', 'residualSeverity'],
] as const;

function listFactorErrors(field: string, value: Factor, scaleValues: number[]): Schemas['FieldError'][] {
  if (!value) return scaleValues.length > 0 ? [{ field, code: 'required', message: 'is required by the method' }] : [];
  if (scaleValues.includes(value)) return [];
  return [{ field, code: 'invalid', message: `${value} is not one of the method's values [${scaleValues.join()}]` }];
}

/** Requires a value of `scale` for every factor. The residual factors are all set or all absent. */
export function requireScaleValues(scale: Schemas['RiskScale'], item: Schemas['RiskItemContent']): void {
  const hasResidual = FACTOR_FIELDS.some(([, residualField]) => item[residualField]);
  const errors = FACTOR_FIELDS.flatMap(([field, residualField]) => [
    ...listFactorErrors(field, item[field], scale[field]),
    ...(hasResidual ? listFactorErrors(residualField, item[residualField], scale[field]) : []),
  ]);
  if (errors.length > 0) throw new ValidationError(...errors);
}

function calculateRating(
  scale: Schemas['RiskScale'],
  likelihood: number,
  frequency: Factor,
  severity: number,
): Schemas['RiskBand'] & { score: number } {
  // Every product has at most two decimals; rounding removes the floating-point error.
  const score = Math.round(likelihood * (frequency ?? 1) * severity * 100) / 100;
  const band = scale.bands.find(({ minScore }) => score >= minScore);
  if (!band) throw new Error(`No band of the risk scale holds score ${score}.`);
  return { ...band, score };
}

export function calculateItemScores(
  scale: Schemas['RiskScale'],
  item: Schemas['RiskItemContent'],
): Schemas['RiskItemScores'] {
  const { score, level, isActionRequired } = calculateRating(scale, item.likelihood, item.frequency, item.severity);
  const residual =
    item.residualLikelihood && item.residualSeverity
      ? calculateRating(scale, item.residualLikelihood, item.residualFrequency, item.residualSeverity)
      : undefined;
  return {
    score,
    level,
    isActionRequired,
    residualScore: residual?.score ?? null,
    residualLevel: residual?.level ?? null,
  };
}
