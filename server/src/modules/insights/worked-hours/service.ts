import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { hasOtherEntry, upsertWorkedHours, workedHoursType } from './queries.js';

export async function saveWorkedHours(
  context: WriteContext,
  id: string,
  input: Schemas['WorkedHoursInput'],
): Promise<Saved<Schemas['WorkedHours']>> {
  requirePermission(context.member, 'workedHours:write');
  await requireWritableUnit(context, input.unitId);
  if (input.month > getCalendarDate(context.now, context.member.timeZone)) {
    throw new ValidationError({ field: 'month', code: 'hours_in_future', message: `${input.month} is after today` });
  }
  return saveRecord(context, workedHoursType, id, input, async (edit) => {
    if (await hasOtherEntry(context, id, input)) {
      throw new ValidationError({
        field: 'month',
        code: 'hours_already_entered',
        message: `${input.month} already has an entry for unitId ${input.unitId ?? null}`,
      });
    }
    await upsertWorkedHours(context, edit, input);
  });
}

export async function deleteWorkedHours(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'workedHours:write');
  await deleteRecord(context, workedHoursType, id);
}
