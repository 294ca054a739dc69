import sql, { type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { listAssignableMembers, type Member } from './members';

export type ApprovalRequest = LocalRecord<'approvalRequest'>;
export type ApprovalKind = Schemas['ApprovalKind'];
export type ApprovalGroup = 'waiting' | 'own' | 'pending' | 'decided';
type ApprovalPolicy = LocalRecord<'approvalPolicy'>;

export interface ApprovalFilter {
  group: ApprovalGroup;
  search: string;
}

const IS_PENDING = sql`body ->> 'status' = 'pending'`;
const NEWEST_FIRST = sql`coalesce(body ->> 'decidedAt', body ->> 'createdAt') DESC`;

function getGroupConditions({ userId }: Replica): Record<ApprovalGroup, Sql> {
  return {
    waiting: sql`${IS_PENDING} AND body -> 'approverIds' ->> (body ->> 'step') = ${userId}`,
    own: sql`body ->> 'requesterId' = ${userId}`,
    pending: IS_PENDING,
    decided: sql`NOT ${IS_PENDING}`,
  };
}

/** Requests that wait for the user are oldest first, and the others newest first. */
export function listApprovalRequests(
  replica: Replica,
  { group, search }: ApprovalFilter,
  page?: Page,
): Promise<ApprovalRequest[]> {
  const orderBy = group === 'waiting' ? sql`body ->> 'createdAt'` : NEWEST_FIRST;
  return replica.listRecords('approvalRequest', { where: getGroupConditions(replica)[group], search, orderBy, page });
}

export function countWaitingRequests(replica: Replica): Promise<number> {
  return replica.countRecords('approvalRequest', { where: getGroupConditions(replica).waiting });
}

export function countRequestsByGroup(replica: Replica): Promise<Record<ApprovalGroup, number>> {
  return replica.countByCondition('approvalRequest', getGroupConditions(replica));
}

export function listPersonRequests(replica: Replica, personId: string): Promise<ApprovalRequest[]> {
  return replica.listRecords('approvalRequest', {
    where: sql`body ->> 'personId' = ${personId}`,
    orderBy: NEWEST_FIRST,
  });
}

/** The requests for the application's hire and offers. */
export function listApplicationRequests(replica: Replica, applicationId: string): Promise<ApprovalRequest[]> {
  const where = sql`body ->> 'applicationId' = ${applicationId}`;
  return replica.listRecords('approvalRequest', { where, orderBy: NEWEST_FIRST });
}

export function listOfferRequests(replica: Replica, offerId: string): Promise<ApprovalRequest[]> {
  return replica.listRecords('approvalRequest', {
    where: sql`body ->> 'subjectId' = ${offerId}`,
    orderBy: NEWEST_FIRST,
  });
}

/** The members whom the server accepts as approvers of `kind` in `unitId`. Null until it has sent its role table. */
export async function findEligibleApprovers(
  replica: Replica,
  kind: ApprovalKind,
  unitId: string | null,
): Promise<Member[] | null> {
  const roles = (await replica.findResponse<Schemas['Account']>('/me'))?.body.approverRoles?.[kind];
  if (!roles) return null;
  return (await listAssignableMembers(replica, unitId)).filter(({ role }) => roles.includes(role));
}

export async function findApprovalPolicy(replica: Replica, kind: ApprovalKind): Promise<ApprovalPolicy | null> {
  return (await replica.listRecords('approvalPolicy', { where: sql`body ->> 'kind' = ${kind}` }))[0] ?? null;
}

export function isCurrentApprover({ status, approverIds, step }: ApprovalRequest, userId: string): boolean {
  return status === 'pending' && approverIds[step] === userId;
}

export function buildApprovalCommand(
  { id }: ApprovalRequest,
  command: 'approve' | 'reject' | 'withdraw' | 'replace-approver',
  body?: object,
): OnlineRequest {
  return { method: 'POST', path: `/approval-requests/${id}/${command}`, body };
}

export function buildApprovalPolicySave(
  existing: ApprovalPolicy | null,
  fields: Schemas['ApprovalPolicyFields'],
): OnlineRequest {
  const path = `/approval-policies/${existing?.id ?? createId()}`;
  return { method: 'PUT', path, body: { ...fields, baseVersion: existing?.version } };
}
