import { PALETTE } from '@/constants/palette';
import type { ReportContext } from '@/hooks/useReports';
import { translateKey } from '@/locales/i18n';
import type { Action } from '@/models/actions';
import { getMemberNames } from '@/models/members';
import { listLevelCounts, type RiskAnalysisDetail } from '@/models/riskAnalyses';
import {
  type GridPosition,
  type HeatMapCell,
  listHeatMapCells,
  listRiskItems,
  type RiskItem,
} from '@/models/riskItems';
import { listScaleFactors, type RiskScale, type RiskStage, STAGE_FIELDS } from '@/models/riskScales';
import type { Replica } from '@/services/database/replica';
import { buildHtml, type Content, type Markup } from '@/services/reports/html';
import {
  renderBadge,
  renderFacts,
  renderPhotos,
  renderSection,
  renderSignatureLines,
  renderTable,
  type Report,
} from '@/services/reports/layout';
import { formatDate, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { getDisplayStatus, LEVEL_APPEARANCE, STATUS_TONES } from './appearance';
import { describeHeatMapCell } from './heatMapCells';

type MemberNames = Record<string, string>;

const STYLE_SHEET = buildHtml`<style>
  .overview { display: flex; align-items: flex-start; gap: 20pt; }
  .heat-map { width: 250pt; flex: none; table-layout: fixed; }
  .heat-map td, .heat-map th { height: 22pt; padding: 2pt; text-align: center; vertical-align: middle; font-weight: bold; }
  .heat-map caption { caption-side: bottom; padding-top: 3pt; }
  .items .photos img { height: 64pt; }
</style>`;

function renderHeatMap(scale: RiskScale, cells: HeatMapCell[]): Markup {
  function renderCell(position: GridPosition): Markup {
    const { tone, value } = describeHeatMapCell(scale, cells, position);
    const { text, tint } = PALETTE.light.tones[tone];
    return buildHtml`<td style="color: ${text}; background: ${tint}">${value}</td>`;
  }

  const rows = [...scale.likelihood].reverse().map((likelihood) => {
    const rowCells = scale.severity.map((severity) => renderCell({ likelihood, severity }));
    return buildHtml`<tr><th>${formatNumber(likelihood)}</th>${rowCells}</tr>`;
  });
  return buildHtml`<table class="heat-map">
    <caption class="muted">${translateKey('risks.report.heatMapCaption')}</caption>
    ${rows}
    <tr><th></th>${scale.severity.map((severity) => buildHtml`<th>${severity}</th>`)}</tr>
  </table>`;
}

/** High ≥ 15 · Medium ≥ 8 · Low < 8 */
function describeBands({ bands }: RiskScale): string {
  const descriptions = bands.map(({ level, minScore }, index) => {
    const range = index < bands.length - 1 ? `≥ ${minScore}` : `< ${bands[index - 1]?.minScore}`;
    return `${translateKey(`risks.levels.${level}`)} ${range}`;
  });
  return joinParts(...descriptions);
}

async function renderOverview(replica: Replica, analysis: RiskAnalysisDetail): Promise<Markup> {
  const { id, method, scale, approvedAt } = analysis;
  const unit = await replica.findRecord('unit', analysis.unitId);
  const status = getDisplayStatus(analysis);
  const levelBadges = (await listLevelCounts(replica, [id])).map(({ level, count }) => [
    renderBadge(`${translateKey(`risks.levels.${level}`)} ${count}`, LEVEL_APPEARANCE[level].tone),
    ' ',
  ]);
  const facts = renderFacts([
    [translateKey('common.unit'), unit?.name ?? translateKey('common.wholeOrganization')],
    [translateKey('risks.report.status'), renderBadge(translateKey(`risks.statuses.${status}`), STATUS_TONES[status])],
    [translateKey('risks.analysisFields.date'), formatDate(analysis.date)],
    [translateKey('risks.report.approvedAt'), approvedAt && formatDate(approvedAt)],
    [translateKey('risks.analysisFields.nextReviewAt'), formatDate(analysis.nextReviewAt)],
    [
      translateKey('risks.analysisFields.method'),
      joinParts(translateKey(`risks.methods.${method}`), translateKey(`risks.methodHints.${method}`)),
    ],
    [translateKey('risks.report.levels'), describeBands(scale)],
    [translateKey('risks.analysisFields.team'), analysis.team],
    [translateKey('risks.tabs.hazards'), levelBadges],
  ]);
  const heatMap = renderHeatMap(scale, await listHeatMapCells(replica, id, 'initial'));
  return buildHtml`<div class="overview">${facts}${heatMap}</div>`;
}

function renderRating(scale: RiskScale, item: RiskItem, stage: RiskStage): Content {
  const names = STAGE_FIELDS[stage];
  const score = item[names.score];
  const level = item[names.level];
  if (!score || !level) return null;
  const label = `${formatNumber(score)} ${translateKey(`risks.levels.${level}`)}`;
  const factors = listScaleFactors(scale).map((factor) => formatNumber(item[names[factor]] ?? 0));
  return buildHtml`${renderBadge(label, LEVEL_APPEARANCE[level].tone)}<div class="muted">${factors.join(' × ')}</div>`;
}

function renderAction({ description, ownerUserId, dueAt, status }: Action, memberNames: MemberNames): Markup {
  const details = joinParts(memberNames[ownerUserId], formatDate(dueAt), translateKey(`actions.statuses.${status}`));
  return buildHtml`<div>${description}</div><div class="muted">${details}</div>`;
}

/** Embeds only the first photo of each hazard: the phone holds the whole document in memory. */
async function renderItemTable(
  { replica, loadImages }: ReportContext,
  { id, scale }: RiskAnalysisDetail,
  memberNames: MemberNames,
): Promise<Markup> {
  const rows: Content[][] = [];
  for (const item of await listRiskItems(replica, { analysisId: id })) {
    rows.push([
      rows.length + 1,
      [item.hazard, renderPhotos(await loadImages(item.photoUrls.slice(0, 1)))],
      item.controls,
      renderRating(scale, item, 'initial'),
      item.actions.map((action) => renderAction(action, memberNames)),
      renderRating(scale, item, 'residual'),
    ]);
  }
  const columns = ['hazard', 'controls', 'score', 'action', 'residualScore'] as const;
  const headers = [
    translateKey('risks.report.number'),
    ...columns.map((column) => translateKey(`risks.itemFields.${column}`)),
  ];
  return buildHtml`<div class="items">${renderTable(headers, rows, [5, 24, 21, 15, 20, 15])}</div>`;
}

async function renderApproval(
  { loadImages }: ReportContext,
  { createdBy, approvedBy, signature }: RiskAnalysisDetail,
  memberNames: MemberNames,
): Promise<Markup> {
  const [signatureDataUri] = await loadImages(signature ? [signature.url] : []);
  return renderSignatureLines([
    { role: translateKey('risks.preparedBy'), name: memberNames[createdBy] },
    { role: translateKey('risks.approvedBy'), name: approvedBy && memberNames[approvedBy], signatureDataUri },
    { role: translateKey('risks.employer') },
  ]);
}

export async function buildRiskAnalysisReport(context: ReportContext, analysis: RiskAnalysisDetail): Promise<Report> {
  const memberNames = await getMemberNames(context.replica);
  return {
    title: analysis.name,
    subtitle: translateKey('risks.revision', { number: analysis.revision }),
    orientation: 'landscape',
    body: [
      STYLE_SHEET,
      await renderOverview(context.replica, analysis),
      renderSection(translateKey('risks.tabs.hazards'), await renderItemTable(context, analysis, memberNames)),
      await renderApproval(context, analysis, memberNames),
    ],
  };
}
