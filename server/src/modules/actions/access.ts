import { requirePermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import { ConflictError } from '../../http/errors.js';
import type { ReadContext } from '../../sync/context.js';
import { getEditableRecord, getRecord } from '../../sync/records.js';
import { requireRecordPermission } from '../service-modules/rules.js';
import { actionType } from './queries.js';

export async function getAction(context: ReadContext, id: string): Promise<Schemas['Action']> {
  await requireRecordPermission(context, actionType, id, 'Action:readOwn');
  return getRecord(context, actionType, id);
}

/** Throws 403 unless the member owns the action or may edit it. */
export async function getOwnedOrEditableAction(context: ReadContext, id: string): Promise<Schemas['Action']> {
  const action = await getAction(context, id);
  if (action.ownerUserId === context.member.userId) return action;
  requirePermission(context.member, `${action.module}Action:write`);
  return getEditableRecord(context, actionType, id);
}

export function requireUnverified(action: Schemas['Action']): void {
  if (action.status === 'verified') throw new ConflictError('action_verified', `Action ${action.id} is verified.`);
}
