import type { Schemas } from '../../api.js';
import { groupItems } from '../../utils/collections.js';
import type { ClosedAction, IncidentFacts } from './queries.js';

const CLOSING_TIME_RANGES = [
  { minDays: 0, maxDays: 7 },
  { minDays: 8, maxDays: 30 },
  { minDays: 31, maxDays: 90 },
  { minDays: 91, maxDays: null },
];

function splitIdsByType(incidents: IncidentFacts[]): Schemas['IncidentGroup'] {
  return {
    accidentIds: incidents.filter(({ type }) => type === 'accident').map(({ id }) => id),
    nearMissIds: incidents.filter(({ type }) => type === 'nearMiss').map(({ id }) => id),
  };
}

export function groupIncidentsByMonth(
  incidents: IncidentFacts[],
  months: string[],
): Schemas['IncidentInsights']['byMonth'] {
  return months.map((month) => ({
    month,
    ...splitIdsByType(incidents.filter((incident) => incident.month === month)),
  }));
}

export function groupIncidentsByUnit(incidents: IncidentFacts[]): Schemas['IncidentInsights']['byUnit'] {
  return [...groupItems(incidents, (incident) => incident.unitId)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([unitId, unitIncidents]) => ({ unitId, ...splitIdsByType(unitIncidents) }));
}

function calculateMedian(sortedValues: number[]): number | null {
  const lower = sortedValues[Math.floor((sortedValues.length - 1) / 2)];
  const upper = sortedValues[Math.floor(sortedValues.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** `actions` are in ascending order of `dayCount`. */
export function summarizeClosedActions(actions: ClosedAction[]): Schemas['ActionInsights'] {
  return {
    closedCount: actions.length,
    onTimeCount: actions.filter((action) => action.isOnTime).length,
    medianDays: calculateMedian(actions.map((action) => action.dayCount)),
    ranges: CLOSING_TIME_RANGES.map(({ minDays, maxDays }) => ({
      minDays,
      maxDays,
      ids: actions
        .filter(({ dayCount }) => dayCount >= minDays && dayCount <= (maxDays ?? Infinity))
        .map(({ id }) => id),
    })),
  };
}
