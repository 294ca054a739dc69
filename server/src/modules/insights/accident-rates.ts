import type { Schemas } from '../../api.js';
import { REGULATIONS } from '../../regulations.js';
import type { IncidentFacts } from './queries.js';
import type { HoursEntry } from './worked-hours/queries.js';

interface RateInputs {
  hours: number;
  accidentCount: number;
  lostDays: number;
  deathCount: number;
  incapacityDegrees: number;
}

export function calculateRates(inputs: RateInputs): { frequencyRate: number; severityRate: number } {
  const { referenceHours, daysPerDeath, daysPerIncapacityDegree } = REGULATIONS.accidentRates;
  const chargedDays =
    inputs.lostDays + inputs.deathCount * daysPerDeath + inputs.incapacityDegrees * daysPerIncapacityDegree;
  return {
    frequencyRate: (inputs.accidentCount * referenceHours) / inputs.hours,
    severityRate: (chargedDays * referenceHours) / inputs.hours,
  };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getEntryKey(month: string, unitId: string | null): string {
  return `${month}:${unitId}`;
}

/**
 * Numerator and denominator cover the same work: an accident counts only if an entry of its month includes its unit,
 * and an entry that another entry includes adds no hours.
 */
export function summarizeAccidentRates(
  accidents: IncidentFacts[],
  entries: HoursEntry[],
): Schemas['AccidentRates'] | null {
  if (entries.length === 0) return null;
  const entryKeys = new Set(entries.map(({ month, unitId }) => getEntryKey(month, unitId)));
  const countCoveringEntries = ({ month, pathIds }: IncidentFacts | HoursEntry): number =>
    [null, ...pathIds].filter((unitId) => entryKeys.has(getEntryKey(month, unitId))).length;

  const outermostEntries = entries.filter((entry) => countCoveringEntries(entry) === 1);
  const counted = accidents.filter((accident) => countCoveringEntries(accident) > 0);
  const excluded = accidents.filter((accident) => countCoveringEntries(accident) === 0);
  const totals = {
    hours: sumValues(outermostEntries.map((entry) => entry.hours)),
    lostDays: sumValues(counted.map((accident) => accident.lostDays)),
    deathCount: counted.filter((accident) => accident.isFatal).length,
    // A death is already charged as full incapacity.
    incapacityDegrees: sumValues(counted.map((accident) => (accident.isFatal ? 0 : accident.incapacityDegree))),
  };
  return {
    ...totals,
    ...calculateRates({ ...totals, accidentCount: counted.length }),
    monthCount: new Set(entries.map((entry) => entry.month)).size,
    accidentIds: counted.map((accident) => accident.id),
    excludedAccidentIds: excluded.map((accident) => accident.id),
  };
}
