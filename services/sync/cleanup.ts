import { truncateWriteAheadLog } from '@/services/database/database';
import { clearReplica, listFeedStates } from '@/services/database/feed';
import { deleteOtherPortfolioEntries } from '@/services/database/portfolio';
import { deleteResponses } from '@/services/database/responses';
import { deleteWrite, listAcknowledgedWrites } from '@/services/database/writeQueue';
import type { SyncContext } from './context';

/** Deletes what removed records leave on disk: their files, and their earlier versions in the database's files. */
export async function purgeRemovedData({ database, files }: SyncContext): Promise<void> {
  await files.deleteUnreferencedFiles();
  await truncateWriteAheadLog(database);
}

/** Deletes the replica, portfolio entry and downloaded files of every organization except `keptOrgIds`. */
export async function clearOtherReplicas(context: SyncContext, keptOrgIds: string[]): Promise<void> {
  const { database } = context;
  await deleteOtherPortfolioEntries(database, keptOrgIds);
  const removedStates = (await listFeedStates(database)).filter((state) => !keptOrgIds.includes(state.orgId));
  for (const { orgId } of removedStates) {
    await database.runTransaction(async (transaction) => {
      for (const write of await listAcknowledgedWrites(transaction, orgId))
        await deleteWrite(transaction, write.position);
      await clearReplica(transaction, orgId);
    });
  }
  if (removedStates.length > 0) await purgeRemovedData(context);
}

/** Deletes everything that the server sent. The queue, drafts and their files stay for the user's next sign-in. */
export async function clearServerData(context: SyncContext): Promise<void> {
  await clearOtherReplicas(context, []);
  await context.database.runTransaction((transaction) => deleteResponses(transaction, '/'));
  await truncateWriteAheadLog(context.database);
}
