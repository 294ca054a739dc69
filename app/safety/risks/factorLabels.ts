import type { risks } from '@/locales/en/risks';
import { translateKey } from '@/locales/i18n';
import type { RiskFactor } from '@/models/riskScales';
import type { Schemas } from '@/types/api';

type ValueName = keyof typeof risks.factorValues;

const VALUE_NAMES: Record<Schemas['RiskMethod'], Record<RiskFactor, Record<number, ValueName>>> = {
  matrix: {
    likelihood: { 1: 'rare', 2: 'unlikely', 3: 'possible', 4: 'likely', 5: 'almostCertain' },
    frequency: {},
    severity: { 1: 'negligible', 2: 'minor', 3: 'moderate', 4: 'major', 5: 'catastrophic' },
  },
  fineKinney: {
    likelihood: {
      0.1: 'virtuallyImpossible',
      0.2: 'practicallyImpossible',
      0.5: 'conceivable',
      1: 'remotelyPossible',
      3: 'unusual',
      6: 'quitePossible',
      10: 'expected',
    },
    frequency: { 0.5: 'yearly', 1: 'severalTimesAYear', 2: 'monthly', 3: 'weekly', 6: 'daily', 10: 'continuous' },
    severity: {
      1: 'firstAid',
      3: 'lostTime',
      7: 'seriousInjury',
      15: 'oneDeath',
      40: 'severalDeaths',
      100: 'manyDeaths',
    },
  },
};

/** A factor's value in words. Empty for a value that this release does not know. */
export function getFactorLabel(method: Schemas['RiskMethod'], factor: RiskFactor, value: number): string {
  const name = VALUE_NAMES[method][factor][value];
  return name ? translateKey(`risks.factorValues.${name}`) : '';
}
