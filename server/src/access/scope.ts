import { ForbiddenError, NotFoundError, ValidationError } from '../http/errors.js';
import type { ReadContext } from '../sync/context.js';
import { findMember, type Member } from './members.js';
import { hasUnit } from './queries.js';

/** A record with no unit is in every member's scope. */
export function hasUnitInScope(member: Member, unitId: string | null | undefined): boolean {
  return !unitId || member.unitIds === null || member.unitIds.includes(unitId);
}

/** Requires that the member may write records of `unitId`. Only unrestricted members write records with no unit. */
export async function requireWritableUnit(
  { database, member }: ReadContext,
  unitId: string | null | undefined,
): Promise<void> {
  if (!unitId) {
    if (member.unitIds === null) return;
    throw new ForbiddenError('unit_required', 'unitId is required for a member with a unit scope.');
  }
  const isAccessible = member.unitIds?.includes(unitId) ?? (await hasUnit(database, member.orgId, unitId));
  if (!isAccessible) throw new NotFoundError('unit', unitId);
}

/** Requires that the user named by request field `field` is an active member with `unitId` in scope. */
export async function requireAssignee(
  context: ReadContext,
  field: string,
  userId: string,
  unitId: string | null | undefined,
): Promise<Member> {
  const assignee = await findMember(context, context.member.orgId, userId);
  if (!assignee) {
    throw new ValidationError({ field, code: 'unknown_reference', message: `user ${userId} is not an active member` });
  }
  if (!hasUnitInScope(assignee, unitId)) {
    throw new ValidationError({
      field,
      code: 'assignee_out_of_scope',
      message: `user ${userId} lacks unit ${unitId} in scope`,
    });
  }
  return assignee;
}
