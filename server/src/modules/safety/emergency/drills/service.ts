import { requirePermission } from '../../../../access/permissions.js';
import { requireWritableUnit } from '../../../../access/scope.js';
import type { Schemas } from '../../../../api.js';
import type { WriteContext } from '../../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../../sync/records.js';
import { attachFiles } from '../../../files/service.js';
import { requireDateOrder } from '../../../date-order.js';
import { markSeriesChanged } from '../../series/queries.js';
import { drillSeries, drillType, upsertDrill } from './queries.js';

export async function saveDrill(
  context: WriteContext,
  id: string,
  input: Schemas['DrillInput'],
): Promise<Saved<Schemas['Drill']>> {
  requirePermission(context.member, 'drill:write');
  await requireWritableUnit(context, input.unitId);
  requireDateOrder('nextDueAt', input.heldAt, input.nextDueAt);
  return saveRecord(context, drillType, id, input, async (edit, existing) => {
    if (existing) await markSeriesChanged(context, drillSeries, id);
    await upsertDrill(context, edit, input);
    await markSeriesChanged(context, drillSeries, id);
    await attachFiles(context, drillType, id, [input.reportUrl]);
  });
}

export async function deleteDrill(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'drill:write');
  await deleteRecord(context, drillType, id, () => markSeriesChanged(context, drillSeries, id));
}
