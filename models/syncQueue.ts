import sql from 'sql-template-tag';
import { type Draft, listDrafts } from '@/services/database/drafts';
import { findFeedState } from '@/services/database/feed';
import type { Replica } from '@/services/database/replica';
import { isCreatingPut, listUnsentWrites, listWritesOfRecord, type QueuedWrite } from '@/services/database/writeQueue';

/** Over all of the user's organizations. */
export function listQueueEntries(replica: Replica): Promise<QueuedWrite[]> {
  return listUnsentWrites(replica.readTable('write_queue'));
}

/** Over all of the user's organizations. */
export async function countQueueEntries(replica: Replica): Promise<{ pending: number; rejected: number }> {
  const [counts] = await replica.readTable('write_queue').listRows<{ pending: number; rejected: number }>(sql`
    SELECT count(*) FILTER (WHERE state = 'pending') AS pending, count(*) FILTER (WHERE state = 'rejected') AS rejected
    FROM write_queue`);
  return counts ?? { pending: 0, rejected: 0 };
}

/** The refused PUT that would have created record `id`. */
export async function findRefusedCreation(replica: Replica, id: string): Promise<QueuedWrite | undefined> {
  const writes = await listWritesOfRecord(replica.readTable('write_queue'), replica.orgId, id);
  return writes.find(({ state, request }) => state === 'rejected' && isCreatingPut(request));
}

/** Null until the organization's first download is complete. */
export async function findLastSyncTime(replica: Replica): Promise<string | null> {
  return (await findFeedState(replica.readTable('feed_states'), replica.orgId))?.syncedAt ?? null;
}

export async function countDownloadedRecords(replica: Replica): Promise<number> {
  const [row] = await replica.readTable('feed_states').listRows<{ count: number }>(sql`
    SELECT count(*) AS count FROM records WHERE org_id = ${replica.orgId}`);
  return row?.count ?? 0;
}

export async function findDraft(replica: Replica, key: string): Promise<Draft | null> {
  return (await listDrafts(replica.readTable('drafts'), replica.orgId)).find((draft) => draft.key === key) ?? null;
}
