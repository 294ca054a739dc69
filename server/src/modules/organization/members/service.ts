import { requirePermission } from '../../../access/permissions.js';
import { listMemberRowsOfUser } from '../../../access/queries.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/queries.js';
import type { Runtime } from '../../../runtime.js';
import { addAuditEvent, calculateFieldChanges } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { applyCommand, createRecordEdit, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { normalizeEmail } from '../../../utils/text.js';
import { findOrCreateUser, type NewUser } from '../../accounts/account/queries.js';
import { notifyPhysiciansOfAppointment, requireOtherAppointee } from '../../health/physician-appointment.js';
import { personType } from '../../personnel/people/queries.js';
import { firmType } from '../firms/queries.js';
import { invitationMailJob } from './invitation-mail.js';
import {
  findUserIdOfPerson,
  hasOtherActiveAdmin,
  insertMembership,
  listOpenInvitations,
  memberType,
  restoreMembershipStatus,
  updateMembership,
  updateMembershipStatus,
  updateOwnMembershipName,
} from './queries.js';

async function requireUnlinkedPerson(context: WriteContext, personId: string): Promise<void> {
  await getRecord(context, personType, personId);
  const userId = await findUserIdOfPerson(context, personId);
  if (userId)
    throw new ValidationError({ field: 'personId', code: 'person_linked', message: `is linked to user ${userId}` });
}

async function requireValidAccess(
  context: WriteContext,
  { role, unitScope, firmId, personId }: Schemas['MemberFields'],
  existing?: Schemas['Member'],
): Promise<void> {
  // An admin could lift their own restriction, so it would only mislead.
  if (role === 'admin' && (unitScope.length > 0 || firmId)) {
    throw new ValidationError({
      field: 'role',
      code: 'admin_restricted',
      message: 'admin admits no unitScope or firmId',
    });
  }
  for (const unitId of unitScope) await requireWritableUnit(context, unitId);
  if (firmId && firmId !== existing?.firmId && !(await getRecord(context, firmType, firmId)).isLinked) {
    throw new ValidationError({ field: 'firmId', code: 'firm_unlinked', message: `firm ${firmId} is unlinked` });
  }
  if (personId && personId !== existing?.personId) await requireUnlinkedPerson(context, personId);
}

/** An admin who is only invited does not count, since the invitation may never be accepted. */
async function requireOtherAdmin(context: WriteContext, member: Schemas['Member']): Promise<void> {
  if (member.role === 'admin' && !(await hasOtherActiveAdmin(context, member.id))) {
    throw new ConflictError('last_admin', `Member ${member.id} is the only active admin.`);
  }
}

/** Creates the membership, and the account if `invitee.email` has none. */
export async function addMember(
  context: WriteContext,
  invitee: NewUser,
  fields: Schemas['MemberFields'],
): Promise<Schemas['Member']> {
  await requireValidAccess(context, fields);
  const name = invitee.name.trim();
  const user = await findOrCreateUser(context.database, { ...invitee, name, email: normalizeEmail(invitee.email) });
  if (!(await insertMembership(context, createRecordEdit(context, user.id), name, fields))) {
    throw new ConflictError('already_member', `User ${user.id} already has a membership.`);
  }
  const member = await getRecord(context, memberType, user.id);
  addAuditEvent(context, memberType, member, 'invite', calculateFieldChanges(undefined, member));
  context.accessChangedUserIds.push(user.id);
  return member;
}

export async function inviteMember(
  context: WriteContext,
  input: Schemas['InvitationInput'],
): Promise<Schemas['Member']> {
  requirePermission(context.member, 'member:write');
  const { email, name, ...fields } = input;
  const member = await addMember(context, { email, name, language: context.member.language }, fields);
  await enqueueJob(context, invitationMailJob, member.id);
  if (member.role === 'physician') await notifyPhysiciansOfAppointment(context, member);
  return member;
}

export async function saveMember(
  context: WriteContext,
  id: string,
  input: Schemas['MemberInput'],
): Promise<Saved<Schemas['Member']>> {
  requirePermission(context.member, 'member:write');
  const member = await getRecord(context, memberType, id);
  await requireValidAccess(context, input, member);
  if (input.role !== 'admin') await requireOtherAdmin(context, member);
  context.accessChangedUserIds.push(id);
  return saveRecord(context, memberType, id, input, async (edit) => {
    if (input.role === 'physician' && member.role !== 'physician') {
      requireOtherAppointee(context, member);
      await notifyPhysiciansOfAppointment(context, member);
    }
    await updateMembership(context, edit, input);
  });
}

export async function resendInvitation(context: WriteContext, id: string): Promise<Schemas['Member']> {
  requirePermission(context.member, 'member:write');
  const member = await getRecord(context, memberType, id);
  if (member.status !== 'invited') {
    throw new ConflictError('member_not_invited', `Member ${id} has status ${member.status}; expected invited.`);
  }
  if (!member.hasAccess) throw new ConflictError('firm_unlinked', `Firm ${member.firmId} is unlinked.`);
  return applyCommand(context, memberType, member, 'resendInvitation', () =>
    enqueueJob(context, invitationMailJob, id),
  );
}

/** Checks no permission, so that a workflow such as a termination can end a membership. */
export async function endMembership(context: WriteContext, id: string): Promise<Schemas['Member']> {
  const member = await getRecord(context, memberType, id);
  if (member.status === 'disabled') return member;
  await requireOtherAdmin(context, member);
  context.accessChangedUserIds.push(id);
  return applyCommand(context, memberType, member, 'deactivate', () => updateMembershipStatus(context, id, 'disabled'));
}

export function deactivateMember(context: WriteContext, id: string): Promise<Schemas['Member']> {
  requirePermission(context.member, 'member:write');
  return endMembership(context, id);
}

export async function reactivateMember(context: WriteContext, id: string): Promise<Schemas['Member']> {
  requirePermission(context.member, 'member:write');
  const member = await getRecord(context, memberType, id);
  if (member.status !== 'disabled') return member;
  context.accessChangedUserIds.push(id);
  return applyCommand(context, memberType, member, 'reactivate', () => restoreMembershipStatus(context, id));
}

/** Renames the user in every organization that they have access to. */
export async function renameMemberships(runtime: Runtime, userId: string, name: string): Promise<void> {
  for (const { orgId } of await listMemberRowsOfUser(runtime.database, userId)) {
    await executeWrite(runtime, { orgId, userId }, async (context) => {
      const member = await getRecord(context, memberType, userId);
      if (member.name === name) return;
      await applyCommand(context, memberType, member, 'rename', () => updateOwnMembershipName(context, name));
    });
  }
}

export async function acceptInvitations(runtime: Runtime, userId: string): Promise<void> {
  for (const { orgId } of await listOpenInvitations(runtime.database, userId)) {
    await executeWrite(runtime, { orgId, userId }, async (context) => {
      const member = await getRecord(context, memberType, userId);
      if (member.status !== 'invited') return;
      await applyCommand(context, memberType, member, 'join', () => updateMembershipStatus(context, userId, 'active'));
    });
  }
}
