import { randomUUID } from 'node:crypto';
import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError } from '../../../http/errors.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { findEditState } from '../../../sync/queries.js';
import { createRecordEdit, getEditableRecord, getRecord } from '../../../sync/records.js';
import { requireDateOrder } from '../../date-order.js';
import { insertRiskItemCopies, listRiskItems } from '../items/queries.js';
import { createRiskItemAction, requireActionsOfHighItems } from '../items/service.js';
import { hasNextRevision, riskAnalysisType, upsertRiskAnalysis } from './queries.js';

type RiskAnalysis = Schemas['RiskAnalysis'];

async function createDraft(
  context: WriteContext,
  fields: Schemas['RiskAnalysisFields'] & { id: string },
  previous?: RiskAnalysis,
): Promise<RiskAnalysis> {
  requireDateOrder('nextReviewAt', fields.date, fields.nextReviewAt);
  if (await findEditState(context, riskAnalysisType, fields.id)) {
    throw new ConflictError('duplicate', `Risk analysis id ${fields.id} is taken.`);
  }
  await upsertRiskAnalysis(context, createRecordEdit(context, fields.id), fields, previous);
  const draft = await getRecord(context, riskAnalysisType, fields.id);
  addAuditEvent(context, riskAnalysisType, draft, 'create');
  return draft;
}

/** One entry per item of `source`: the requested one, or one with a generated id. */
async function listItemCopies(
  context: WriteContext,
  source: RiskAnalysis,
  requestedCopies: Schemas['RiskItemCopy'][] = [],
): Promise<(Schemas['RiskItemCopy'] & { originId: string })[]> {
  const copiesBySourceId = new Map(requestedCopies.map((copy) => [copy.sourceId, copy]));
  return (await listRiskItems(context, source.id)).map(({ id, originId }) => ({
    ...(copiesBySourceId.get(id) ?? { sourceId: id, id: randomUUID() }),
    originId,
  }));
}

async function createItemActions(
  context: WriteContext,
  draft: RiskAnalysis,
  copies: Schemas['RiskItemCopy'][],
): Promise<void> {
  for (const { id, action } of copies) {
    if (action) await createRiskItemAction(context, draft, id, action);
  }
  await requireActionsOfHighItems(
    context,
    copies.map((copy) => copy.id),
  );
}

export async function reviseRiskAnalysis(
  context: WriteContext,
  id: string,
  { items, ...fields }: Schemas['RiskAnalysisRevision'],
): Promise<RiskAnalysis> {
  requirePermission(context.member, 'risk:write');
  const previous = await getEditableRecord(context, riskAnalysisType, id);
  if (previous.status !== 'approved') {
    throw new ConflictError('risk_analysis_not_approved', `Risk analysis ${id} is a draft; expected approved.`);
  }
  if (await hasNextRevision(context, id)) {
    throw new ConflictError('risk_analysis_revised', `Risk analysis ${id} has a later revision.`);
  }

  const draft = await createDraft(context, { ...previous, ...fields }, previous);
  const copies = await listItemCopies(context, previous, items);
  await insertRiskItemCopies(context, draft.id, copies);
  await createItemActions(context, draft, copies);
  addAuditEvent(context, riskAnalysisType, previous, 'revise');
  return draft;
}

export async function copyRiskAnalysis(
  context: WriteContext,
  id: string,
  { items, ...fields }: Schemas['RiskAnalysisCopy'],
): Promise<RiskAnalysis> {
  requirePermission(context.member, 'risk:write');
  const source = await getRecord(context, riskAnalysisType, id);
  await requireWritableUnit(context, fields.unitId);

  const draft = await createDraft(context, { ...source, ...fields });
  // Each copy is its own origin: an action in the source's unit does not control the hazard in another.
  const copies = (await listItemCopies(context, source, items)).map((copy) => ({ ...copy, originId: copy.id }));
  await insertRiskItemCopies(context, draft.id, copies);
  await createItemActions(context, draft, copies);
  return draft;
}
