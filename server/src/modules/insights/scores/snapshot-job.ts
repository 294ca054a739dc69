import { getMember, SYSTEM_USER_ID } from '../../../access/members.js';
import { runTransaction } from '../../../database/queries.js';
import type { ScheduledJob } from '../../../jobs/job.js';
import type { Runtime } from '../../../runtime.js';
import { getDashboard } from '../../dashboard/service.js';
import { insertScoreSnapshot, listMissingSnapshots, listScoreItemGroups, type ScoreItemGroup } from './queries.js';

function readScoreItemGroups({ pool, registry }: Runtime, orgId: string, now: Date): Promise<ScoreItemGroup[]> {
  return runTransaction(pool, 'snapshot', async (database) => {
    const member = await getMember({ database, registry }, orgId, SYSTEM_USER_ID);
    const context = { database, registry, member, now };
    return listScoreItemGroups(context, await getDashboard(context));
  });
}

/**
 * Stores one snapshot per organization and day. It runs hourly, because days start at different times and a failed
 * snapshot needs a retry. A snapshot is not a synced record, so it does not take the organization's write lock.
 */
export const scoreSnapshotJob: ScheduledJob = {
  name: 'storeScoreSnapshots',
  cronPattern: '7 * * * *',
  async run(runtime) {
    const now = runtime.clock.getNow();
    for (const { orgId, date } of await listMissingSnapshots(runtime.database, now)) {
      try {
        const itemGroups = await readScoreItemGroups(runtime, orgId, now);
        await insertScoreSnapshot(runtime.database, orgId, { date, itemGroups });
      } catch (error) {
        runtime.logger.error({ error, orgId }, 'Storing the score snapshot failed');
      }
    }
  },
};
