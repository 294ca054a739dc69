import { findMember, listMembers, type Member } from '../../../access/members.js';
import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, NotFoundError } from '../../../http/errors.js';
import { addAuditEvent, calculateFieldChanges } from '../../../sync/audit.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { memberType } from '../../organization/members/queries.js';
import { notifyReaderOfGrant, notifyReaderOfRevocation } from './notifications.js';
import {
  deleteReaderOfRevocableNotes,
  getColleagueAccess,
  hasLockedOwnNotes,
  hasOrphanedNotes,
  insertAuthorAsReader,
  insertReaderOfGrantableNotes,
  insertReaderOfNote,
  insertReaderOfOrphanedNotes,
  listSubscriberIds,
  updateSubscription,
} from './queries.js';

/** Throws 404 unless `userId` is an active physician other than the member. */
async function getColleague(context: ReadContext, userId: string): Promise<Member> {
  const colleague = await findMember(context, context.member.orgId, userId);
  if (colleague?.role !== 'physician' || userId === context.member.userId) throw new NotFoundError('physician', userId);
  return colleague;
}

async function auditAccessChange(context: WriteContext, reader: Member, action: string, values = {}): Promise<void> {
  const record = await getRecord(context, memberType, reader.userId);
  addAuditEvent(context, memberType, record, action, calculateFieldChanges(undefined, values));
}

export async function getMedicalAccess(context: ReadContext): Promise<Schemas['MedicalAccess']> {
  requirePermission(context.member, 'medicalNote:read');
  const colleagues: Schemas['MedicalColleague'][] = [];
  for (const physician of await listMembers(context, { roles: ['physician'] })) {
    const { userId: id, name, email, firmName } = physician;
    if (id === context.member.userId) continue;
    colleagues.push({ id, name, email, firmName, ...(await getColleagueAccess(context, physician)) });
  }
  colleagues.sort((first, second) => (first.name + first.email).localeCompare(second.name + second.email, 'tr'));
  return {
    colleagues,
    hasOrphanedNotes: await hasOrphanedNotes(context),
    hasLockedOwnNotes: await hasLockedOwnNotes(context),
  };
}

export async function grantMedicalAccess(
  context: WriteContext,
  readerId: string,
  input: Schemas['MedicalGrantInput'],
): Promise<void> {
  requirePermission(context.member, 'medicalNote:write');
  const reader = await getColleague(context, readerId);
  const noteCount = await insertReaderOfGrantableNotes(context, reader);
  // An admin can widen the reader's unit scope while the confirmation is open.
  if (noteCount !== input.noteCount) {
    throw new ConflictError('grant_outdated', `noteCount is ${input.noteCount}; ${noteCount} notes are grantable.`);
  }
  const isSubscriptionChanged = await updateSubscription(context, reader, input.isSubscribed);
  if (isSubscriptionChanged && !input.isSubscribed) await auditAccessChange(context, reader, 'endMedicalSubscription');
  if (noteCount > 0 || (isSubscriptionChanged && input.isSubscribed)) {
    await auditAccessChange(context, reader, 'grantMedicalAccess', input);
    notifyReaderOfGrant(context, readerId);
  }
}

export async function revokeMedicalAccess(context: WriteContext, readerId: string): Promise<void> {
  requirePermission(context.member, 'medicalNote:write');
  const reader = await getColleague(context, readerId);
  const rowCount = await deleteReaderOfRevocableNotes(context, reader);
  const wasSubscribed = await updateSubscription(context, reader, false);
  if (rowCount === 0 && !wasSubscribed) return;
  await auditAccessChange(context, reader, 'revokeMedicalAccess');
  notifyReaderOfRevocation(context, readerId);
}

/** Grants a note that the member has just created to the member and their subscribers. */
export async function grantNewNote(context: WriteContext, noteId: string): Promise<void> {
  await insertAuthorAsReader(context, noteId);
  const subscribers = await listMembers(context, { userIds: await listSubscriberIds(context) });
  for (const subscriber of subscribers) await insertReaderOfNote(context, subscriber, noteId);
}

/**
 * Grants the notes that no active physician holds, and resolves to their number. It checks no permission: only the
 * operator's command may call it, never a route.
 */
export async function grantOrphanedNotes(context: WriteContext, readerId: string): Promise<number> {
  const reader = await getColleague(context, readerId);
  const noteCount = await insertReaderOfOrphanedNotes(context, reader);
  if (noteCount > 0) {
    await auditAccessChange(context, reader, 'grantOrphanedNotes', { noteCount });
    notifyReaderOfGrant(context, readerId);
  }
  return noteCount;
}
