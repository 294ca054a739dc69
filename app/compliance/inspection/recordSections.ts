import { translateKey } from '@/locales/i18n';
import { getAuditTitle } from '@/models/audits';
import { listInspectedRecords } from '@/models/inspectionFile';
import { formatReading, getMeasurementKindLabel, isBreach, type Measurement } from '@/models/measurements';
import { listLevelCounts } from '@/models/riskAnalyses';
import { renderActionTable } from '@/services/reports/actions';
import { buildHtml, type Content, type Markup } from '@/services/reports/html';
import { renderBadge } from '@/services/reports/layout';
import type { SectionContext } from './sectionContext';
import { renderColumns, renderDate } from './tables';

export async function renderRiskSummary({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const analyses = await listInspectedRecords(replica, scope, 'riskAnalysis');
  const levelCounts = await listLevelCounts(
    replica,
    analyses.map(({ id }) => id),
  );
  const rows = analyses.map(({ id, unitId, title, method, date, nextReviewAt }) => [
    [getUnitName(unitId), title && `\n${title}`],
    translateKey(`risks.methods.${method}`),
    renderDate(date),
    renderDate(nextReviewAt),
    levelCounts
      .filter(({ analysisId }) => analysisId === id)
      .map(({ level, count }) => `${translateKey(`risks.levels.${level}`)}: ${count}`)
      .join(', '),
  ]);
  return renderColumns(['unit', 'method', 'date', 'nextDueAt', 'riskLevels'], rows);
}

export async function renderDrills({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const rows = (await listInspectedRecords(replica, scope, 'drill')).map((drill) => [
    renderDate(drill.heldAt),
    getUnitName(drill.unitId),
    drill.scenario,
    drill.participantCount,
    drill.findings,
  ]);
  return renderColumns(['date', 'unit', 'scenario', 'participantCount', 'findings'], rows);
}

function renderLimitStatus(measurement: Measurement): Content {
  if (measurement.limit === null) return null;
  return isBreach(measurement)
    ? renderBadge(translateKey(`measurements.breaches.${measurement.limitType}`), 'danger')
    : renderBadge(translateKey('measurements.withinLimit'), 'success');
}

export async function renderMeasurements({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const rows = (await listInspectedRecords(replica, scope, 'measurement')).map((measurement) => [
    getMeasurementKindLabel(measurement.kind),
    getUnitName(measurement.unitId),
    renderDate(measurement.measuredAt),
    formatReading(measurement),
    measurement.limit !== null && formatReading({ value: measurement.limit, unit: measurement.unit }),
    renderLimitStatus(measurement),
    renderDate(measurement.nextDueAt),
  ]);
  return renderColumns(['kind', 'unit', 'date', 'value', 'limit', 'result', 'nextDueAt'], rows);
}

export async function renderAudits({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const rows = (await listInspectedRecords(replica, scope, 'audit')).map((audit) => [
    renderDate(audit.date),
    getAuditTitle(audit),
    getUnitName(audit.unitId),
    audit.score !== null && translateKey('audits.percent', { score: audit.score }),
    renderBadge(translateKey(`audits.results.${audit.result}`), audit.result === 'pass' ? 'success' : 'warning'),
    audit.isLatest && renderDate(audit.nextDueAt),
  ]);
  return renderColumns(['date', 'subject', 'unit', 'score', 'result', 'nextDueAt'], rows);
}

export async function renderRecommendations({
  replica,
  scope,
  memberNames,
  getUnitName,
}: SectionContext): Promise<Markup> {
  const rows = (await listInspectedRecords(replica, scope, 'visit')).map((visit) => [
    renderDate(visit.date),
    memberNames[visit.visitorUserId],
    getUnitName(visit.unitId),
    visit.recommendations.map(({ text }, index) => `${index + 1}. ${text}`).join('\n'),
  ]);
  return renderColumns(['date', 'visitor', 'unit', 'recommendations'], rows);
}

export async function renderIncidents({ replica, scope, getUnitName }: SectionContext): Promise<Markup> {
  const rows = (await listInspectedRecords(replica, scope, 'incident')).map((incident) => {
    const isAccident = incident.type === 'accident';
    return [
      [
        renderDate(incident.occurredAt),
        '\n',
        renderBadge(translateKey(`incidents.types.${incident.type}`), isAccident ? 'danger' : 'warning'),
      ],
      [incident.description, buildHtml`<div class="muted">${getUnitName(incident.unitId)}</div>`],
      isAccident && incident.lostDays,
      isAccident && (incident.sgkReference ?? translateKey('incidents.sgk.pending')),
      translateKey(`incidents.statuses.${incident.status}`),
    ];
  });
  return renderColumns(['date', 'description', 'lostDays', 'sgkReference', 'status'], rows, [17, 44, 9, 16, 14]);
}

export async function renderActions({ replica, scope, memberNames }: SectionContext): Promise<Markup> {
  return renderActionTable(await listInspectedRecords(replica, scope, 'action'), memberNames);
}
