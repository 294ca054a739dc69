import { getMember, listMembers, type Member } from '../../access/members.js';
import { hasUnitInScope, requireAssignee } from '../../access/scope.js';
import type { Role, Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { ReadContext } from '../../sync/context.js';
import { getFirstAdminId, listPolicyApproverIds } from './policies/queries.js';

type ApprovalScope = Pick<Schemas['ApprovalContent'], 'kind' | 'unitId'>;

// An offer's approver reads its salary.
export const APPROVER_ROLES: Record<Schemas['ApprovalKind'], Role[]> = {
  hire: ['admin', 'hr', 'ops'],
  termination: ['admin', 'hr', 'ops'],
  offer: ['admin', 'hr'],
};

export function canApprove(member: Member, { kind, unitId }: ApprovalScope): boolean {
  return APPROVER_ROLES[kind].includes(member.role) && hasUnitInScope(member, unitId);
}

/** Requires that the user named by request field `field` can approve requests of `kind` in `unitId`. */
export async function requireApprover(
  context: ReadContext,
  field: string,
  userId: string,
  { kind, unitId }: ApprovalScope,
): Promise<void> {
  const { role } = await requireAssignee(context, field, userId, unitId);
  if (APPROVER_ROLES[kind].includes(role)) return;
  throw new ValidationError({
    field,
    code: 'approver_role_invalid',
    message: `role ${role} cannot approve kind ${kind}`,
  });
}

export async function getFirstAdmin(context: ReadContext): Promise<Member> {
  return getMember(context, context.member.orgId, await getFirstAdminId(context));
}

/**
 * The approvers of a new request. Those scoped to other units are skipped. The first admin takes the step of one
 * who has lost access or their role, and is the only approver if no step remains.
 */
export async function resolveApproverIds(context: ReadContext, { kind, unitId }: ApprovalScope): Promise<string[]> {
  const userIds = await listPolicyApproverIds(context, kind);
  const members = await listMembers(context, { userIds });
  const firstAdminId = await getFirstAdminId(context);

  const approverIds = userIds.flatMap((userId) => {
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member || !APPROVER_ROLES[kind].includes(member.role)) return [firstAdminId];
    return hasUnitInScope(member, unitId) ? [userId] : [];
  });
  return approverIds.length > 0 ? [...new Set(approverIds)] : [firstAdminId];
}
