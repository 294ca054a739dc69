import sql from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import { riskAnalysisType } from '../analyses/queries.js';

const CONTENT_COLUMNS = sql`
  hazard, controls, photo_urls, likelihood, frequency, severity, score, level, is_action_required, residual_likelihood,
  residual_frequency, residual_severity, residual_score, residual_level`;

/** The actions of the row aliased `item`, raised in any of its revisions. */
const SELECT_ITEM_ACTIONS = sql`
  SELECT FROM risk_items AS revision
  JOIN actions ON actions.org_id = revision.org_id AND source_type = 'riskItem' AND source_id = revision.id
  WHERE revision.org_id = item.org_id AND revision.origin_id = item.origin_id`;

export const riskItemType: RecordType<Schemas['RiskItem']> = {
  name: 'riskItem',
  table: 'risk_items',
  readPermissions: ['risk:read'],
  parents: [{ type: 'riskAnalysis', column: 'analysis_id' }],
  getTitle: (item) => item.hazard,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('risk_items')}, analysis_id AS "analysisId", origin_id AS "originId", hazard, controls,
      photo_urls AS "photoUrls", likelihood, frequency, severity, score, level,
      is_action_required AS "isActionRequired", residual_likelihood AS "residualLikelihood",
      residual_frequency AS "residualFrequency", residual_severity AS "residualSeverity",
      residual_score AS "residualScore", residual_level AS "residualLevel"
    FROM risk_items
    JOIN (${riskAnalysisType.selectVisible(member)}) AS analysis ON analysis.id = analysis_id
    WHERE org_id = ${member.orgId}`,
};

export function listRiskItems({ database, member }: ReadContext, analysisId: string): Promise<Schemas['RiskItem'][]> {
  return database.listRows(sql`
    SELECT * FROM (${riskItemType.selectVisible(member)}) AS item WHERE "analysisId" = ${analysisId} ORDER BY id`);
}

export async function countRiskItems({ database, member }: ReadContext, analysisId: string): Promise<number> {
  const { count } = await database.getRow<{ count: number }>(sql`
    SELECT count(*) FROM risk_items WHERE org_id = ${member.orgId} AND analysis_id = ${analysisId}`);
  return count;
}

export async function hasItemActions({ database, member }: ReadContext, analysisId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM risk_items AS item
    WHERE org_id = ${member.orgId} AND analysis_id = ${analysisId} AND EXISTS (${SELECT_ITEM_ACTIONS})
    LIMIT 1`);
  return rowCount > 0;
}

export function findHighItemWithoutAction(
  { database, member }: ReadContext,
  itemIds: string[],
): Promise<Pick<Schemas['RiskItem'], 'id' | 'score'> | undefined> {
  return database.findRow(sql`
    SELECT id, score FROM risk_items AS item
    WHERE org_id = ${member.orgId} AND id = ANY (${itemIds}) AND is_action_required
      AND NOT EXISTS (${SELECT_ITEM_ACTIONS})
    LIMIT 1`);
}

export async function isOnlyActionOfHighItem(
  { database, member }: ReadContext,
  action: Schemas['Action'],
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM risk_items AS source
    JOIN risk_items AS item ON item.org_id = source.org_id AND item.origin_id = source.origin_id
    WHERE source.org_id = ${member.orgId} AND source.id = ${action.sourceId} AND item.is_action_required
      AND NOT EXISTS (${SELECT_ITEM_ACTIONS} AND actions.id <> ${action.id})`);
  return rowCount > 0;
}

export async function upsertRiskItem(
  { database }: WriteContext,
  edit: RecordEdit,
  item: Schemas['RiskItemContent'] & Schemas['RiskItemScores'],
): Promise<void> {
  const contentValues = sql`
    ${item.hazard}, ${item.controls}, ${item.photoUrls ?? []}, ${item.likelihood}, ${item.frequency}, ${item.severity},
    ${item.score}, ${item.level}, ${item.isActionRequired}, ${item.residualLikelihood}, ${item.residualFrequency},
    ${item.residualSeverity}, ${item.residualScore}, ${item.residualLevel}`;
  await database.execute(sql`
    INSERT INTO risk_items (${EDIT_COLUMNS}, analysis_id, origin_id, ${CONTENT_COLUMNS})
    VALUES (${listEditValues(edit)}, ${item.analysisId}, ${edit.id}, ${contentValues})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, (${CONTENT_COLUMNS}) = (${contentValues})`);
}

/** Copies items, with their file attachments, into analysis `analysisId`. */
export async function insertRiskItemCopies(
  { database, member, deviceId, now }: WriteContext,
  analysisId: string,
  copies: { sourceId: string; id: string; originId: string }[],
): Promise<void> {
  await database.execute(sql`
    WITH copies AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(copies)}) AS copy ("sourceId" uuid, id uuid, "originId" uuid)
    ), attached AS (
      INSERT INTO file_attachments (org_id, record_type, record_id, file_id)
      SELECT org_id, record_type, copies.id, file_id
      FROM copies JOIN file_attachments ON org_id = ${member.orgId} AND record_type = 'riskItem' AND record_id = "sourceId"
    )
    INSERT INTO risk_items (org_id, id, created_at, created_by, updated_at, updated_by, device_id, analysis_id, origin_id,
      ${CONTENT_COLUMNS})
    SELECT org_id, copies.id, ${now}, ${member.userId}, updated_at, ${member.userId}, ${deviceId}, ${analysisId},
      "originId", ${CONTENT_COLUMNS}
    FROM copies JOIN risk_items ON org_id = ${member.orgId} AND risk_items.id = "sourceId"`);
}

/** Call before deleting items, so that their actions stay linked to the hazard's earlier revisions. */
export async function moveActionsToOrigins({ database, member }: WriteContext, itemIds: string[]): Promise<void> {
  await database.execute(sql`
    UPDATE actions SET source_id = item.origin_id
    FROM risk_items AS item
    WHERE item.org_id = ${member.orgId} AND item.id = ANY (${itemIds}) AND item.origin_id <> item.id
      AND actions.org_id = item.org_id AND source_type = 'riskItem' AND source_id = item.id`);
}

export async function deleteRiskItems({ database, member }: WriteContext, itemIds: string[]): Promise<void> {
  await database.execute(sql`
    WITH detached AS (
      DELETE FROM file_attachments
      WHERE org_id = ${member.orgId} AND record_type = 'riskItem' AND record_id = ANY (${itemIds})
    )
    DELETE FROM risk_items WHERE org_id = ${member.orgId} AND id = ANY (${itemIds})`);
}
