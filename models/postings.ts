import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Posting = LocalRecord<'posting'>;

export interface PostingFilter {
  status: Posting['status'] | 'all';
  search: string;
}

const POSTINGS: Collection<'posting'> = { type: 'posting', path: '/postings' };
const STATUS_CONDITIONS = {
  all: sql`true`,
  open: sql`body ->> 'status' = 'open'`,
  draft: sql`body ->> 'status' = 'draft'`,
  closed: sql`body ->> 'status' = 'closed'`,
};

export function listPostings(replica: Replica, { status, search }: PostingFilter, page: Page): Promise<Posting[]> {
  const where = STATUS_CONDITIONS[status];
  const orderBy = sql`CASE body ->> 'status' WHEN 'open' THEN 0 WHEN 'draft' THEN 1 ELSE 2 END, body ->> 'createdAt' DESC`;
  return replica.listRecords('posting', { where, search, orderBy, page });
}

export function countPostingsByStatus(replica: Replica): Promise<Record<PostingFilter['status'], number>> {
  return replica.countByCondition('posting', STATUS_CONDITIONS);
}

/** The open postings that the candidate has not applied to. A member with a unit scope cannot add to an organization-wide one. */
export function listApplicablePostings(
  replica: Replica,
  candidateId: string,
  hasUnitScope: boolean,
): Promise<Posting[]> {
  const isEditable = hasUnitScope ? sql`body ->> 'unitId' IS NOT NULL` : sql`true`;
  const where = sql`body ->> 'status' = 'open' AND ${isEditable} AND id NOT IN (
    SELECT body ->> 'postingId' FROM ${replica.selectRecords('application')} WHERE body ->> 'candidateId' = ${candidateId})`;
  return replica.listRecords('posting', { where });
}

export function buildPostingSave(target: EditTarget<'posting'>, fields: Schemas['PostingFields']): WriteRequest {
  return buildSave(POSTINGS, target, {
    fields,
    title: fields.title,
    newRecord: { unitId: null, openingCount: 1, description: null, ...fields, status: 'draft' },
  });
}

export function buildPostingStatusChange({ id, title }: Posting, status: 'open' | 'closed'): WriteRequest {
  return buildCommand(POSTINGS, id, { command: status === 'open' ? 'open' : 'close', title, changes: { status } });
}

export function buildPostingDeletion({ id, title }: Posting): WriteRequest {
  return buildDeletion(POSTINGS, id, title);
}
