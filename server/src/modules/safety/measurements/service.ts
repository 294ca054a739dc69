import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { requireDateOrder } from '../../date-order.js';
import { markSeriesChanged } from '../series/queries.js';
import { measurementSeries, measurementType, upsertMeasurement } from './queries.js';

export async function saveMeasurement(
  context: WriteContext,
  id: string,
  input: Schemas['MeasurementInput'],
): Promise<Saved<Schemas['Measurement']>> {
  requirePermission(context.member, 'measurement:write');
  await requireWritableUnit(context, input.unitId);
  requireDateOrder('nextDueAt', input.measuredAt, input.nextDueAt);
  const limitType = input.limitType ?? (input.kind === 'lighting' ? 'minimum' : 'maximum');
  return saveRecord(context, measurementType, id, input, async (edit, existing) => {
    if (existing) await markSeriesChanged(context, measurementSeries, id);
    await upsertMeasurement(context, edit, { ...input, limitType });
    await markSeriesChanged(context, measurementSeries, id);
    await attachFiles(context, measurementType, id, [input.reportUrl]);
  });
}

export async function deleteMeasurement(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'measurement:write');
  await deleteRecord(context, measurementType, id, () => markSeriesChanged(context, measurementSeries, id));
}
