import sql, { type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import type { EditTarget } from './writes';

export type Member = LocalRecord<'member'>;

/** `email` is set in an invitation only. */
export type MemberFormValues = Schemas['MemberEditFields'] & { email?: string };

export const MEMBER_GROUPS = ['all', 'active', 'invited', 'noAccess'] as const;

export type MemberGroup = (typeof MEMBER_GROUPS)[number];

export interface WorkItem {
  type: 'task' | 'action';
  id: string;
  title: string;
  dueAt: string;
}

interface MemberFilter {
  group: MemberGroup;
  /** A unit that the member's scope names. */
  unitId?: string;
  search?: string;
}

const GROUP_CONDITIONS: Record<MemberGroup, Sql> = {
  all: sql`true`,
  active: sql`body ->> 'hasAccess' AND body ->> 'status' = 'active'`,
  invited: sql`body ->> 'hasAccess' AND body ->> 'status' = 'invited'`,
  noAccess: sql`NOT body ->> 'hasAccess'`,
};

function buildCondition({ group, unitId }: MemberFilter): Sql {
  if (!unitId) return GROUP_CONDITIONS[group];
  return sql`${GROUP_CONDITIONS[group]} AND ${unitId} IN (SELECT value FROM json_each(body, '$.unitScope'))`;
}

export function listMembers(replica: Replica, filter: MemberFilter, page: Page): Promise<Member[]> {
  return replica.listRecords('member', { where: buildCondition(filter), search: filter.search, page });
}

export function countMembersByGroup(replica: Replica, unitId?: string): Promise<Record<MemberGroup, number>> {
  return replica.countByCondition('member', GROUP_CONDITIONS, buildCondition({ group: 'all', unitId }));
}

export function listConsultants(replica: Replica, firmId: string): Promise<Member[]> {
  return replica.listRecords('member', { where: sql`body ->> 'firmId' = ${firmId}` });
}

/** The unfinished tasks and actions that are assigned to `userId`, the earliest due first. */
export function listOpenWork(replica: Replica, userId: string): Promise<WorkItem[]> {
  return replica.listRows(sql`
    SELECT type, id, body ->> 'title' AS title, body ->> 'dueAt' AS dueAt FROM ${replica.selectRecords('task')}
    WHERE body ->> 'assigneeId' = ${userId} AND body ->> 'status' = 'open'
    UNION ALL
    SELECT type, id, body ->> 'description', body ->> 'dueAt' FROM ${replica.selectRecords('action')}
    WHERE body ->> 'ownerUserId' = ${userId} AND body ->> 'status' IN ('open', 'inProgress')
    ORDER BY dueAt`);
}

export async function getMemberNames(replica: Replica): Promise<Record<string, string>> {
  return Object.fromEntries((await replica.listRecords('member')).map((member) => [member.id, member.name]));
}

/** The members who can be the assignee, owner or approver of a record in `unitId`. */
export async function listAssignableMembers(replica: Replica, unitId: string | null): Promise<Member[]> {
  const members = await replica.listRecords('member', { where: sql`body ->> 'hasAccess'` });
  const unit = await replica.findRecord('unit', unitId);
  if (!unit) return members;
  return members.filter(({ unitScope }) => unitScope.length === 0 || unitScope.some((id) => unit.pathIds.includes(id)));
}

/** An invitation for a new member, and an edit otherwise. The form hides the scope and firm of an admin, who has none. */
export function buildMemberSave({ id, existing }: EditTarget<'member'>, values: MemberFormValues): OnlineRequest {
  const fields = values.role === 'admin' ? { ...values, unitScope: [], firmId: null } : values;
  if (!existing) return { method: 'POST', path: '/invitations', body: fields };
  return { method: 'PUT', path: `/members/${id}`, body: { ...fields, baseVersion: existing.version } };
}

export function buildMemberCommand(
  id: string,
  command: 'resend-invitation' | 'deactivate' | 'reactivate',
): OnlineRequest {
  return { method: 'POST', path: `/members/${id}/${command}` };
}

export function buildInvitationWithdrawal(id: string): OnlineRequest {
  return { method: 'DELETE', path: `/members/${id}` };
}
