import { requirePermission } from '../../access/permissions.js';
import { requireAssignee, requireWritableUnit } from '../../access/scope.js';
import type { Schemas } from '../../api.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { findEditState, markChildRecordsChanged } from '../../sync/queries.js';
import { deleteRecord, getRecord, type Saved, saveRecord } from '../../sync/records.js';
import { attachFiles } from '../files/service.js';
import { requireRecordPermission, requireSameModule } from '../service-modules/rules.js';
import { isOnlyActionOfHighItem } from '../risks/items/queries.js';
import { requireUnverified } from './access.js';
import { deleteCommentsOfAction } from './comments/queries.js';
import { notifyActionEvent } from './notifications.js';
import { actionType, upsertAction } from './queries.js';

type ActionSource = Required<Pick<Schemas['ActionFields'], 'module' | 'sourceType' | 'sourceId'>> &
  Pick<Schemas['ActionFields'], 'unitId'>;

async function requireSource(context: WriteContext, fields: Schemas['ActionFields']): Promise<void> {
  const { sourceType, sourceId } = fields;
  if (!sourceType && !sourceId) return;
  const type = sourceType && context.registry.recordTypes.get(sourceType);
  if (!type || !sourceId) {
    const field = sourceId ? 'sourceType' : 'sourceId';
    throw new ValidationError({ field, code: 'required', message: 'sourceType and sourceId are set together' });
  }
  // An action outlives its source, so one that was queued offline is accepted after the source's deletion.
  if ((await findEditState(context, type, sourceId))?.isDeleted) return;
  const source = await getRecord(context, type, sourceId);
  requireSameModule(fields.module, { module: 'safety', ...source });
}

export async function saveAction(
  context: WriteContext,
  id: string,
  input: Schemas['ActionInput'],
): Promise<Saved<Schemas['Action']>> {
  const { description, ownerUserId, unitId = null } = input;
  requirePermission(context.member, `${input.module}Action:write`);
  await requireWritableUnit(context, unitId);
  await requireAssignee(context, 'ownerUserId', ownerUserId, unitId);

  return saveRecord(context, actionType, id, input, async (edit, existing) => {
    if (existing) {
      requireSameModule(input.module, existing);
      requireUnverified(existing);
    } else {
      await requireSource(context, input);
    }
    await upsertAction(context, edit, input);
    await attachFiles(context, actionType, id, input.photoUrls ?? []);

    const hasNewOwner = existing?.ownerUserId !== ownerUserId;
    if (existing && (hasNewOwner || existing.unitId !== unitId)) await markChildRecordsChanged(context, 'action', [id]);
    if (hasNewOwner) notifyActionEvent(context, 'assigned', { id, description }, { userIds: [ownerUserId] });
  });
}

/**
 * Creates an action within the write that stores its source. An id that was already used is skipped, so a repeated
 * PUT of the source neither overwrites nor restores the action. `fieldPath` locates `action` in the request body.
 */
export async function createLinkedAction(
  context: WriteContext,
  source: ActionSource,
  { id, ...plan }: Schemas['NewAction'],
  fieldPath: string,
): Promise<void> {
  if (await findEditState(context, actionType, id)) return;
  await requireAssignee(context, `${fieldPath}.ownerUserId`, plan.ownerUserId, source.unitId);
  await saveAction(context, id, { ...plan, ...source, updatedAt: context.now.toISOString() });
}

export async function deleteAction(context: WriteContext, id: string): Promise<void> {
  await requireRecordPermission(context, actionType, id, 'Action:write');
  await deleteRecord(context, actionType, id, async (action) => {
    requireUnverified(action);
    if (await isOnlyActionOfHighItem(context, action)) {
      throw new ConflictError('risk_only_action', `Action ${id} is the only one of high risk item ${action.sourceId}.`);
    }
    await deleteCommentsOfAction(context, id);
  });
}
