import { requirePermission } from '../../../access/permissions.js';
import { hasSqlState } from '../../../database/errors.js';
import { ConflictError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { deleteRecord } from '../../../sync/records.js';
import { deleteUserWithoutMemberships } from '../../accounts/account/queries.js';
import { memberType } from './queries.js';

/** A member who has joined is deactivated instead, because records and audit events name them. */
export async function withdrawInvitation(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'member:write');
  if (id === context.member.userId) throw new ConflictError('member_not_invited', `Member ${id} is the caller.`);

  try {
    await deleteRecord(context, memberType, id, ({ status }) => {
      if (status === 'invited') return;
      throw new ConflictError('member_not_invited', `Member ${id} has status ${status}; expected invited.`);
    });
  } catch (error) {
    if (!hasSqlState(error, 'foreignKeyViolation')) throw error;
    throw new ConflictError('invitee_assigned', `Member ${id} is referenced by ${error.table}.`);
  }
  await deleteUserWithoutMemberships(context.database, id);
  context.accessChangedUserIds.push(id);
}
