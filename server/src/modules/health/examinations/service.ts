import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord } from '../../../sync/queries.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { requireDateOrder } from '../../date-order.js';
import { requireEditablePeople } from '../../personnel/people/service.js';
import { examinationType, updateSupersededExaminations, upsertExamination } from './queries.js';

function requireValidDates({ examinedAt, nextDueAt }: Schemas['ExaminationFields'], today: string): void {
  if (examinedAt > today) {
    throw new ValidationError({
      field: 'examinedAt',
      code: 'examination_in_future',
      message: `${examinedAt} is after today, ${today}`,
    });
  }
  requireDateOrder('nextDueAt', examinedAt, nextDueAt, 'next_examination_too_early');
}

function getRestrictions({ result, restrictions }: Schemas['ExaminationFields']): string | null {
  if (result !== 'fitWithRestrictions') return null;
  const text = restrictions?.trim();
  if (text) return text;
  throw new ValidationError({ field: 'restrictions', code: 'required', message: `is required for result ${result}` });
}

export async function saveExamination(
  context: WriteContext,
  id: string,
  input: Schemas['ExaminationInput'],
): Promise<Saved<Schemas['Examination']>> {
  requirePermission(context.member, 'examination:write');
  requireValidDates(input, getCalendarDate(context.now, context.member.timeZone));
  const fields = { ...input, restrictions: getRestrictions(input) };
  return saveRecord(context, examinationType, id, fields, async (edit, existing) => {
    const personIds = existing ? [existing.personId, input.personId] : [input.personId];
    await requireEditablePeople(context, personIds);
    await upsertExamination(context, edit, fields);
    await updateSupersededExaminations(context, personIds);
  });
}

export async function deleteExamination(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'examination:write');
  const examination = await findRecord(context, examinationType, id);
  await deleteRecord(context, examinationType, id, ({ personId }) => requireEditablePeople(context, [personId]));
  if (examination) await updateSupersededExaminations(context, [examination.personId]);
}
