import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { requireDateOrder } from '../../date-order.js';
import { markSeriesChanged } from '../series/queries.js';
import { analysisSeries, upsertWorkplaceAnalysis, workplaceAnalysisType } from './queries.js';

export async function saveWorkplaceAnalysis(
  context: WriteContext,
  id: string,
  input: Schemas['WorkplaceAnalysisInput'],
): Promise<Saved<Schemas['WorkplaceAnalysis']>> {
  requirePermission(context.member, 'workplaceAnalysis:write');
  await requireWritableUnit(context, input.unitId);
  requireDateOrder('nextDueAt', input.sampledAt, input.nextDueAt);
  return saveRecord(context, workplaceAnalysisType, id, input, async (edit, existing) => {
    if (existing) await markSeriesChanged(context, analysisSeries, id);
    await upsertWorkplaceAnalysis(context, edit, input);
    await markSeriesChanged(context, analysisSeries, id);
    await attachFiles(context, workplaceAnalysisType, id, [input.reportUrl]);
  });
}

export async function deleteWorkplaceAnalysis(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'workplaceAnalysis:write');
  await deleteRecord(context, workplaceAnalysisType, id, () => markSeriesChanged(context, analysisSeries, id));
}
