import { hasPermission, requirePermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import type { ReadContext } from '../../sync/context.js';
import { getCalendarDate } from '../../utils/dates.js';
import { summarizeAccidentRates } from './accident-rates.js';
import { groupIncidentsByMonth, groupIncidentsByUnit, summarizeClosedActions } from './groups.js';
import { calculatePeriod, type Period } from './period.js';
import { findLastAccident, listClosedActions, listIncidentFacts } from './queries.js';
import { listScores } from './scores/service.js';
import { listHoursEntries } from './worked-hours/queries.js';

async function getIncidentInsights(context: ReadContext, period: Period): Promise<Schemas['IncidentInsights']> {
  const incidents = await listIncidentFacts(context, period);
  const accidents = incidents.filter((incident) => incident.type === 'accident');
  return {
    lastAccident: (await findLastAccident(context)) ?? null,
    byMonth: groupIncidentsByMonth(incidents, period.months),
    byUnit: groupIncidentsByUnit(incidents),
    rates: summarizeAccidentRates(accidents, await listHoursEntries(context, period)),
  };
}

export async function getInsights(context: ReadContext, year: number | undefined): Promise<Schemas['Insights']> {
  const { member, now } = context;
  requirePermission(member, 'insights:read');
  const today = getCalendarDate(now, member.timeZone);
  const period = calculatePeriod(today, year);
  const canReadAccidents = hasPermission(member, 'incident:read') || hasPermission(member, 'incident:readAccidents');
  const canReadActions = hasPermission(member, 'safetyAction:read') || hasPermission(member, 'hazmatAction:read');
  return {
    calculatedAt: now.toISOString(),
    scores: await listScores(context, period, today),
    incidents: canReadAccidents ? await getIncidentInsights(context, period) : null,
    actions: canReadActions ? summarizeClosedActions(await listClosedActions(context, period)) : null,
  };
}
