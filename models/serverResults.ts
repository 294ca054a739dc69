import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';

export async function findStoredBody<Body>(replica: Replica, path: string): Promise<Body | undefined> {
  return (await replica.findResponse<Body>(path))?.body;
}

/** The writes that were ever queued and are no longer unsent. Each acknowledgement increments it. */
export async function countSettledWrites(replica: Replica): Promise<number> {
  const [row] = await replica.readTable('write_queue').listRows<{ count: number }>(sql`
    SELECT seq - (SELECT count(*) FROM write_queue WHERE state <> 'acknowledged') AS count
    FROM sqlite_sequence WHERE name = 'write_queue'`);
  return row?.count ?? 0;
}
