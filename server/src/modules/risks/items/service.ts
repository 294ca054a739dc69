import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import { REGULATIONS } from '../../../regulations.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { createLinkedAction } from '../../actions/service.js';
import { attachFiles } from '../../files/service.js';
import { riskAnalysisType } from '../analyses/queries.js';
import { requireDraft } from '../analyses/service.js';
import {
  countRiskItems,
  findHighItemWithoutAction,
  moveActionsToOrigins,
  riskItemType,
  upsertRiskItem,
} from './queries.js';
import { calculateItemScores, requireScaleValues } from './scores.js';

const MAX_ITEM_COUNT = 1000;

export function createRiskItemAction(
  context: WriteContext,
  { unitId }: Schemas['RiskAnalysis'],
  itemId: string,
  action: Schemas['NewAction'],
): Promise<void> {
  return createLinkedAction(
    context,
    { module: 'safety', sourceType: 'riskItem', sourceId: itemId, unitId },
    action,
    'action',
  );
}

/** Call after the items and their actions are stored. The error rolls the write back. */
export async function requireActionsOfHighItems(context: WriteContext, itemIds: string[]): Promise<void> {
  const item = await findHighItemWithoutAction(context, itemIds);
  if (!item) return;
  throw new ValidationError({
    field: 'action',
    code: 'risk_action_required',
    message: `is required for item ${item.id} with score ${item.score}`,
  });
}

export async function saveRiskItem(
  context: WriteContext,
  id: string,
  { action, ...input }: Schemas['RiskItemInput'],
): Promise<Saved<Schemas['RiskItem']>> {
  requirePermission(context.member, 'risk:write');
  const analysis = await getEditableRecord(context, riskAnalysisType, input.analysisId);
  requireDraft(analysis);
  const scale = REGULATIONS.riskScales[analysis.method];
  requireScaleValues(scale, input);

  const item = await saveRecord(context, riskItemType, id, input, async (edit, existing) => {
    if (existing && existing.analysisId !== analysis.id) {
      throw new ValidationError({ field: 'analysisId', code: 'invalid', message: `must be ${existing.analysisId}` });
    }
    if (!existing && (await countRiskItems(context, analysis.id)) >= MAX_ITEM_COUNT) {
      throw new ConflictError(
        'risk_item_limit',
        `Risk analysis ${analysis.id} has the limit of ${MAX_ITEM_COUNT} items.`,
      );
    }
    await upsertRiskItem(context, edit, { ...input, ...calculateItemScores(scale, input) });
    await attachFiles(context, riskItemType, id, input.photoUrls ?? []);
  });
  // Outside saveRecord, so that the action is kept even if the item's edit loses a conflict.
  if (action) await createRiskItemAction(context, analysis, id, action);
  await requireActionsOfHighItems(context, [id]);
  return item;
}

export async function deleteRiskItem(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'risk:write');
  await deleteRecord(context, riskItemType, id, async (item) => {
    requireDraft(await getEditableRecord(context, riskAnalysisType, item.analysisId));
    await moveActionsToOrigins(context, [id]);
  });
}
