import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { markChildRecordsChanged } from '../../../sync/queries.js';
import { applyCommand, deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { requireDateOrder } from '../../date-order.js';
import { createSignature } from '../../signatures/service.js';
import {
  countRiskItems,
  deleteRiskItems,
  hasItemActions,
  listRiskItems,
  moveActionsToOrigins,
} from '../items/queries.js';
import { markApproved, markSuperseded, riskAnalysisType, upsertRiskAnalysis } from './queries.js';

type RiskAnalysis = Schemas['RiskAnalysis'];

export function requireDraft(analysis: RiskAnalysis): void {
  if (analysis.status === 'draft') return;
  throw new ConflictError('risk_analysis_approved', `Risk analysis ${analysis.id} is approved; expected draft.`);
}

async function requireValidEdit(
  context: WriteContext,
  existing: RiskAnalysis,
  { method, unitId = null }: Schemas['RiskAnalysisFields'],
): Promise<void> {
  requireDraft(existing);
  if (method !== existing.method && (await countRiskItems(context, existing.id)) > 0) {
    throw new ValidationError({ field: 'method', code: 'risk_method_locked', message: 'is fixed while items exist' });
  }
  // Earlier revisions and actions would stay behind in the previous unit.
  if (unitId !== existing.unitId && (existing.previousId || (await hasItemActions(context, existing.id)))) {
    throw new ValidationError({
      field: 'unitId',
      code: 'risk_unit_locked',
      message: 'is fixed in a later revision and while items have actions',
    });
  }
}

export async function saveRiskAnalysis(
  context: WriteContext,
  id: string,
  input: Schemas['RiskAnalysisInput'],
): Promise<Saved<RiskAnalysis>> {
  const { unitId = null } = input;
  requirePermission(context.member, 'risk:write');
  await requireWritableUnit(context, unitId);
  requireDateOrder('nextReviewAt', input.date, input.nextReviewAt);
  return saveRecord(context, riskAnalysisType, id, input, async (edit, existing) => {
    if (existing) await requireValidEdit(context, existing, input);
    await upsertRiskAnalysis(context, edit, input);
    if (existing && existing.unitId !== unitId) await markChildRecordsChanged(context, 'riskAnalysis', [id]);
  });
}

export async function deleteRiskAnalysis(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'risk:write');
  await deleteRecord(context, riskAnalysisType, id, async (analysis) => {
    requireDraft(analysis);
    const itemIds = (await listRiskItems(context, id)).map((item) => item.id);
    await moveActionsToOrigins(context, itemIds);
    await deleteRiskItems(context, itemIds);
  });
}

export async function approveRiskAnalysis(
  context: WriteContext,
  id: string,
  { signatureUrl }: Schemas['SignatureInput'] = {},
): Promise<RiskAnalysis> {
  requirePermission(context.member, 'risk:write');
  const analysis = await getEditableRecord(context, riskAnalysisType, id);
  requireDraft(analysis);
  const items = await listRiskItems(context, id);
  if (items.length === 0) throw new ConflictError('risk_analysis_empty', `Risk analysis ${id} has no items.`);

  const signature = await createSignature(context, {
    module: 'safety',
    record: { type: riskAnalysisType, id },
    content: { analysis, items },
    signatureUrl,
  });
  if (analysis.previousId) await markSuperseded(context, analysis.previousId);
  return applyCommand(context, riskAnalysisType, analysis, 'approve', () => markApproved(context, id, signature));
}
