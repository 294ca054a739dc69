import { pickSchemaFields } from '@/services/api/schemas';
import type { Overlay } from '@/services/database/overlays';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { buildActionOverlay } from './actions';
import { DRAFT_STATE, RISK_ANALYSES, type RiskAnalysisDetail } from './riskAnalyses';
import { getItemSource, type RiskItem } from './riskItems';

function buildItemOverlay(source: RiskItem, ids: Pick<RiskItem, 'id' | 'analysisId' | 'originId'>): Overlay {
  const fields = {
    ...pickSchemaFields('RiskItemContent', source),
    ...pickSchemaFields('RiskItemScores', source),
    ...ids,
  };
  return { type: 'riskItem', id: ids.id, kind: 'create', fields };
}

/** The request's record is the new draft, so that later writes of that draft wait for it. */
function buildDraftCommand(
  source: RiskAnalysisDetail,
  command: 'revise' | 'copy',
  { items, ...fields }: Schemas['RiskAnalysisRevision'] | Schemas['RiskAnalysisCopy'],
  lineage?: Pick<RiskAnalysisDetail, 'revision' | 'previousId'>,
): WriteRequest {
  const draft = { ...pickSchemaFields('RiskAnalysisSubject', source), ...fields, ...DRAFT_STATE, ...lineage };
  return {
    method: 'POST',
    path: `${RISK_ANALYSES.path}/${source.id}/${command}`,
    body: { ...fields, items },
    recordType: 'riskAnalysis',
    recordId: fields.id,
    title: source.name,
    overlays: [{ type: 'riskAnalysis', id: fields.id, kind: 'create', fields: draft }],
  };
}

function getItemIdsByOriginId(overlays: Overlay[]): Map<unknown, string> {
  return new Map(overlays.flatMap(({ id, fields }) => ('originId' in fields ? [[fields.originId, id]] : [])));
}

/**
 * A correction reuses the ids of `refusedRequest`, which later writes may name. Items are matched by `originId`,
 * because `previous` can be a later revision than the one that `refusedRequest` started from.
 */
export function buildRiskAnalysisRevision(
  previous: RiskAnalysisDetail,
  sourceItems: RiskItem[],
  dates: Schemas['RiskAnalysisDates'],
  refusedRequest?: WriteRequest,
): WriteRequest {
  const analysisId = refusedRequest?.recordId ?? createId();
  const refusedItemIds = getItemIdsByOriginId(refusedRequest?.overlays ?? []);
  const items: Schemas['RiskItemCopy'][] = [];
  const overlays: Overlay[] = [];
  for (const item of sourceItems) {
    const id = refusedItemIds.get(item.originId) ?? createId();
    items.push({ sourceId: item.id, id });
    overlays.push(buildItemOverlay(item, { id, analysisId, originId: item.originId }));
  }
  const lineage = { revision: previous.revision + 1, previousId: previous.id };
  const request = buildDraftCommand(previous, 'revise', { ...dates, id: analysisId, items }, lineage);
  return { ...request, overlays: [...request.overlays, ...overlays] };
}

/** The analysis that a revise or copy command starts from. */
export function getSourceAnalysisId({ path }: WriteRequest): string {
  return path.slice(`${RISK_ANALYSES.path}/`.length, path.lastIndexOf('/'));
}

/**
 * Each high item gets a new action under `assignment`, worded like its first action in the source.
 * A correction reuses the ids of `refusedCopy`, which later writes may name.
 */
export function buildRiskAnalysisCopy(
  source: RiskAnalysisDetail,
  sourceItems: RiskItem[],
  destination: Schemas['RiskAnalysisDates'] & { unitId: string },
  assignment: Pick<Schemas['ActionPlan'], 'ownerUserId' | 'dueAt'>,
  refusedCopy?: Schemas['RiskAnalysisCopy'],
): WriteRequest {
  const analysisId = refusedCopy?.id ?? createId();
  const items: Schemas['RiskItemCopy'][] = [];
  const overlays: Overlay[] = [];
  for (const item of sourceItems) {
    const refusedItem = refusedCopy?.items?.find(({ sourceId }) => sourceId === item.id);
    const id = refusedItem?.id ?? createId();
    const description = item.actions[0]?.description ?? item.hazard;
    const action: Schemas['NewAction'] | undefined = item.isActionRequired
      ? { ...assignment, id: refusedItem?.action?.id ?? createId(), description, priority: 'high', kind: 'preventive' }
      : undefined;
    items.push({ sourceId: item.id, id, action });
    overlays.push(buildItemOverlay(item, { id, analysisId, originId: id }));
    if (action) overlays.push(buildActionOverlay(getItemSource(id, destination.unitId), action));
  }
  const request = buildDraftCommand(source, 'copy', { ...destination, id: analysisId, items });
  return { ...request, overlays: [...request.overlays, ...overlays] };
}
