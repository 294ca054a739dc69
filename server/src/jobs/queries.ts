import sql from 'sql-template-tag';
import type { WriteContext } from '../sync/context.js';
import type { JobPayload, QueuedJob } from './job.js';

/** Enqueues in the write's transaction, so the job exists exactly if the write commits. */
export async function enqueueJob(
  { database, member }: WriteContext,
  job: Pick<QueuedJob, 'name'>,
  recordId: string,
): Promise<void> {
  const payload: JobPayload = { orgId: member.orgId, recordId };
  await database.execute(sql`SELECT graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`);
}
