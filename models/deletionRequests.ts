import sql, { type Sql } from 'sql-template-tag';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '@/services/api/client';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, getToday } from '@/utils/dates';
import { findRegulations } from './regulations';
import { buildCommand, buildSave, type Collection, type EditTarget } from './writes';

export type DeletionRequest = LocalRecord<'deletionRequest'>;
export type RequestFields = Schemas['DeletionRequestFields'];

export const REQUEST_VIEWS = ['all', 'pending', 'closed'] as const;
export type RequestView = (typeof REQUEST_VIEWS)[number];

const REQUESTS: Collection<'deletionRequest'> = { type: 'deletionRequest', path: '/deletion-requests' };

const IS_PENDING = sql`body ->> 'status' = 'pending'`;
const VIEW_CONDITIONS: Record<RequestView, Sql> = {
  all: sql`true`,
  pending: IS_PENDING,
  closed: sql`NOT ${IS_PENDING}`,
};

/** Pending requests by due date, then the most recently closed. */
export function listDeletionRequests(
  replica: Replica,
  { view, search }: { view: RequestView; search: string },
  page: Page,
): Promise<DeletionRequest[]> {
  const orderBy = sql`${IS_PENDING} DESC, body ->> 'closedAt' DESC, body ->> 'dueAt', id`;
  return replica.listRecords('deletionRequest', { where: VIEW_CONDITIONS[view], search, orderBy, page });
}

export function countDeletionRequests(replica: Replica): Promise<Record<RequestView, number>> {
  return replica.countByCondition('deletionRequest', VIEW_CONDITIONS);
}

/** The newest request about the signed-in user. */
export async function findOwnDeletionRequest(replica: Replica): Promise<DeletionRequest | null> {
  const [request] = await replica.listRecords('deletionRequest', {
    where: sql`body ->> 'subjectId' = ${replica.userId}`,
    orderBy: sql`${IS_PENDING} DESC, body ->> 'createdAt' DESC`,
  });
  return request ?? null;
}

/** Everyone of `type` who is not anonymized, whatever their status. */
export function listSubjectOptions(
  replica: Replica,
  type: Schemas['ErasureProfile']['type'],
): Promise<Record<'value' | 'label' | 'description', string>[]> {
  return replica.listRows(sql`
    SELECT id AS value, coalesce(body ->> 'fullName', body ->> 'name') AS label,
      coalesce(body ->> 'jobTitle', body ->> 'email', '') AS description
    FROM ${replica.selectRecords(type)} WHERE body ->> 'isAnonymized' IS NOT TRUE ORDER BY sort_key`);
}

async function findSubjectName(
  replica: Replica,
  { subjectType, subjectId, subjectName }: RequestFields,
): Promise<string | null | undefined> {
  if (subjectType === 'other') return subjectName;
  if (subjectType === 'member') return (await replica.findRecord('member', subjectId))?.name;
  return (await replica.findRecord(subjectType, subjectId))?.fullName;
}

export async function buildDeletionRequestSave(
  replica: Replica,
  target: EditTarget<'deletionRequest'>,
  values: RequestFields,
): Promise<WriteRequest> {
  const subjectName = (await findSubjectName(replica, values)) ?? '';
  const receivedAt = values.receivedAt ?? getToday();
  const responseDays = (await findRegulations(replica))?.privacy.responseDays ?? 0;
  return buildSave(REQUESTS, target, {
    fields: { ...values, subjectName },
    title: subjectName,
    newRecord: {
      subjectId: null,
      nationalId: null,
      phone: null,
      email: null,
      note: null,
      ...values,
      subjectName,
      receivedAt,
      dueAt: addToDate(receivedAt, responseDays, 'day'),
      status: 'pending',
      refusalReason: null,
      closedAt: null,
    },
  });
}

export function buildRequestWithdrawal({ id, subjectName }: DeletionRequest): WriteRequest {
  return buildCommand(REQUESTS, id, { command: 'withdraw', title: subjectName, changes: { status: 'withdrawn' } });
}

export function buildRequestRefusal(id: string, reason: string): OnlineRequest {
  return { method: 'POST', path: `${REQUESTS.path}/${id}/decline`, body: { reason } };
}

export function buildRequestCompletion(id: string, input: Schemas['ErasureInput']): OnlineRequest {
  return { method: 'POST', path: `${REQUESTS.path}/${id}/complete`, body: input };
}

export function fetchErasurePreview(
  api: ApiClient,
  { orgId, id }: DeletionRequest,
  includedIds: string[],
): Promise<Schemas['ErasurePreview']> {
  return api.request({
    url: `/organizations/${orgId}${REQUESTS.path}/${id}/preview`,
    params: { includedIds: includedIds.join() || undefined },
    // The server searches all of the organization's text.
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
