import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { requireEditablePeople } from '../../personnel/people/service.js';
import { hasDuplicateDuty, responsibilityType, upsertResponsibility } from './queries.js';

export async function saveResponsibility(
  context: WriteContext,
  id: string,
  input: Schemas['ResponsibilityInput'],
): Promise<Saved<Schemas['Responsibility']>> {
  requirePermission(context.member, 'responsibility:write');
  await requireEditablePeople(context, [input.personId]);
  return saveRecord(context, responsibilityType, id, input, async (edit, existing) => {
    if (existing) await requireEditablePeople(context, [existing.personId]);
    const isEnded = Boolean(existing?.endedAt) && existing?.personId === input.personId;
    if (!isEnded && (await hasDuplicateDuty(context, id, input))) {
      throw new ValidationError({
        field: 'kind',
        code: 'duty_already_assigned',
        message: `person ${input.personId} already has a responsibility of kind ${input.kind}`,
      });
    }
    await upsertResponsibility(context, edit, input);
    await attachFiles(context, responsibilityType, id, [input.letterUrl]);
  });
}

export async function deleteResponsibility(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'responsibility:write');
  await deleteRecord(context, responsibilityType, id, ({ personId }) => requireEditablePeople(context, [personId]));
}
