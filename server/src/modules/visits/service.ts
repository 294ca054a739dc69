import { requirePermission } from '../../access/permissions.js';
import { requireAssignee, requireWritableUnit } from '../../access/scope.js';
import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { applyCommand, deleteRecord, getRecord, type Saved, saveRecord } from '../../sync/records.js';
import { createLinkedAction } from '../actions/service.js';
import { attachFiles } from '../files/service.js';
import { firmType } from '../organization/firms/queries.js';
import { requireRecordPermission, requireSameModule } from '../service-modules/rules.js';
import { refreshDeliveredMinutes, resolveContractId } from './contract-matching.js';
import { linkRecommendationAction, upsertVisit, visitType } from './queries.js';

export async function saveVisit(
  context: WriteContext,
  id: string,
  input: Schemas['VisitInput'],
): Promise<Saved<Schemas['Visit']>> {
  const { module = 'safety', visitorUserId, unitId = null } = input;
  requirePermission(context.member, `${module}Visit:write`);
  await requireWritableUnit(context, unitId);
  if (input.firmId) await getRecord(context, firmType, input.firmId);

  return saveRecord(context, visitType, id, input, async (edit, existing) => {
    requireSameModule(module, existing);
    // A visit stays correctable after its visitor has left.
    if (visitorUserId !== existing?.visitorUserId)
      await requireAssignee(context, 'visitorUserId', visitorUserId, unitId);
    const contractId = await resolveContractId(context, { ...input, module });
    await upsertVisit(context, edit, { ...input, module, contractId });
    await attachFiles(context, visitType, id, input.photoUrls ?? []);
    await refreshDeliveredMinutes(context, [contractId, existing?.contractId]);
  });
}

export async function createRecommendationAction(
  context: WriteContext,
  id: string,
  { recommendationId, action }: Schemas['RecommendationActionInput'],
): Promise<Schemas['Visit']> {
  await requireRecordPermission(context, visitType, id, 'Action:write');
  const visit = await getRecord(context, visitType, id);
  if (!visit.recommendations.some((recommendation) => recommendation.id === recommendationId)) {
    throw new ValidationError({
      field: 'recommendationId',
      code: 'unknown_reference',
      message: `is not in visit ${id}`,
    });
  }
  const source = { module: visit.module, sourceType: 'visit', sourceId: id, unitId: visit.unitId } as const;
  return applyCommand(context, visitType, visit, 'createAction', async () => {
    await createLinkedAction(context, source, action, 'action');
    await linkRecommendationAction(context, id, recommendationId, action.id);
  });
}

export async function deleteVisit(context: WriteContext, id: string): Promise<void> {
  await requireRecordPermission(context, visitType, id, 'Visit:write');
  await deleteRecord(context, visitType, id, (visit) => refreshDeliveredMinutes(context, [visit.contractId]));
}
