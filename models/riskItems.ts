import sql, { type Sql } from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { type Action, type ActionSource, buildActionOverlay, listSourceActions } from './actions';
import { findRiskAnalysis, type RiskAnalysisDetail } from './riskAnalyses';
import { calculateRating, getStageFactors, type RiskStage, STAGE_FIELDS } from './riskScales';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

/** A hazard with the ids of all its revisions, and the actions raised from any of them. */
export type RiskItem = LocalRecord<'riskItem'> & { revisionIds: string[]; actions: Action[] };

export interface GridPosition {
  likelihood: number;
  severity: number;
}

/** `level` is the highest in the cell: Fine-Kinney's frequency varies within one. */
export interface HeatMapCell extends GridPosition {
  count: number;
  level: Schemas['RiskLevel'];
}

export interface HeatMapSelection {
  stage: RiskStage;
  position: GridPosition | null;
}

interface RiskItemFilter extends Partial<HeatMapSelection> {
  analysisId: string;
  search?: string;
}

const RISK_ITEMS: Collection<'riskItem'> = { type: 'riskItem', path: '/risk-items' };

export const OPTIONAL_ITEM_FIELDS = {
  frequency: null,
  controls: null,
  residualLikelihood: null,
  residualFrequency: null,
  residualSeverity: null,
  photoUrls: [],
};

/** SQL expression: a value of the stage's rating. A hazard with no residual rating keeps its initial one. */
function selectStageValue(stage: RiskStage, field: keyof typeof STAGE_FIELDS.initial): Sql {
  return sql`coalesce(body ->> ${STAGE_FIELDS[stage][field]}, body ->> ${field})`;
}

async function addActions(replica: Replica, items: LocalRecord<'riskItem'>[]): Promise<RiskItem[]> {
  const originIds = items.map((item) => item.originId);
  const revisions = await replica.listRows<{ id: string; originId: string }>(sql`
    SELECT id, body ->> 'originId' AS originId FROM ${replica.selectRecords('riskItem')}
    WHERE ${isOneOf(sql`body ->> 'originId'`, originIds)}`);
  const actions = await listSourceActions(
    replica,
    revisions.map(({ id }) => id),
  );

  return items.map((item) => {
    const revisionIds = revisions.filter(({ originId }) => originId === item.originId).map(({ id }) => id);
    return {
      ...item,
      revisionIds,
      actions: actions.filter(({ sourceId }) => sourceId && revisionIds.includes(sourceId)),
    };
  });
}

/** Highest score first. */
export async function listRiskItems(
  replica: Replica,
  { analysisId, search, stage = 'initial', position }: RiskItemFilter,
  page?: Page,
): Promise<RiskItem[]> {
  const isAtPosition = position
    ? sql`${selectStageValue(stage, 'likelihood')} = ${position.likelihood}
        AND ${selectStageValue(stage, 'severity')} = ${position.severity}`
    : sql`true`;
  const where = sql`body ->> 'analysisId' = ${analysisId} AND ${isAtPosition}`;
  const orderBy = sql`body ->> 'score' DESC, sort_key, id`;
  return addActions(replica, await replica.listRecords('riskItem', { where, search, orderBy, page }));
}

/** Finds the analysis by `analysisId`, or as the parent of item `id`. */
export async function findItemAndAnalysis(
  replica: Replica,
  { id, analysisId }: { id?: string; analysisId?: string },
): Promise<{ item: RiskItem | undefined; analysis: RiskAnalysisDetail } | null> {
  const record = await replica.findRecord('riskItem', id);
  const analysis = await findRiskAnalysis(replica, record?.analysisId ?? analysisId);
  const [item] = record ? await addActions(replica, [record]) : [];
  return analysis && { item, analysis };
}

export function countRiskItems(
  replica: Replica,
  analysisId: string,
): Promise<Record<'all' | 'high' | 'withResidual', number>> {
  return replica.getRow(sql`
    SELECT count(*) AS "all", count(*) FILTER (WHERE body ->> 'isActionRequired') AS high,
      count(body ->> 'residualScore') AS withResidual
    FROM ${replica.selectRecords('riskItem')} WHERE body ->> 'analysisId' = ${analysisId}`);
}

export function listHeatMapCells(replica: Replica, analysisId: string, stage: RiskStage): Promise<HeatMapCell[]> {
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  return replica.listRows(sql`
    SELECT ${selectStageValue(stage, 'likelihood')} AS likelihood, ${selectStageValue(stage, 'severity')} AS severity,
      count(*) AS count, max(${selectStageValue(stage, 'score')}) AS score, ${selectStageValue(stage, 'level')} AS level
    FROM ${replica.selectRecords('riskItem')} WHERE body ->> 'analysisId' = ${analysisId}
    GROUP BY likelihood, severity`);
}

export function isSamePosition(first: GridPosition, second: GridPosition | null): boolean {
  return first.likelihood === second?.likelihood && first.severity === second.severity;
}

export function getItemSource(itemId: string, unitId: string | null): ActionSource {
  return { module: 'safety', sourceType: 'riskItem', sourceId: itemId, unitId };
}

function calculateItemScores(scale: Schemas['RiskScale'], item: Schemas['RiskItemContent']): Schemas['RiskItemScores'] {
  const initial = calculateRating(scale, item);
  if (!initial) throw new Error('item lacks a factor of its scale.');
  const residual = calculateRating(scale, getStageFactors(item, 'residual'));
  const { score, level, isActionRequired } = initial;
  return {
    score,
    level,
    isActionRequired,
    residualScore: residual?.score ?? null,
    residualLevel: residual?.level ?? null,
  };
}

export function buildRiskItemSave(
  target: EditTarget<'riskItem'>,
  { scale, unitId }: RiskAnalysisDetail,
  fields: Schemas['RiskItemFields'],
): WriteRequest {
  const { id, existing } = target;
  const { action, ...content } = fields;
  const scoredContent = { ...OPTIONAL_ITEM_FIELDS, ...content, ...calculateItemScores(scale, content) };
  const request = buildSave(RISK_ITEMS, target, {
    fields,
    title: content.hazard,
    newRecord: { ...scoredContent, originId: id },
  });
  // An edit changes the scores too, and `action` is no field of the record.
  const overlays: Overlay[] = existing
    ? [{ type: 'riskItem', id, kind: 'update', fields: scoredContent }]
    : request.overlays;
  if (action) overlays.push(buildActionOverlay(getItemSource(id, unitId), action));
  return { ...request, overlays };
}

export function buildRiskItemDeletion({ id, hazard }: RiskItem): WriteRequest {
  return buildDeletion(RISK_ITEMS, id, hazard);
}
