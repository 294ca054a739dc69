import { SYSTEM_USER_ID } from '../../access/members.js';
import type { Runtime } from '../../runtime.js';
import { executeWrite } from '../../sync/write-path.js';
import { addToInstant } from '../../utils/dates.js';
import { deleteExpiredCredentials, deleteUnattachedFileRows, listOrganizationsWithUnattachedFiles } from './queries.js';

// A phone that returns later uploads its file again.
const UNATTACHED_FILE_RETENTION_DAYS = 7;

export async function purgeExpiredData(runtime: Runtime): Promise<void> {
  const now = runtime.clock.getNow();
  await deleteExpiredCredentials(runtime.database, now);

  const cutoff = addToInstant(now, -UNATTACHED_FILE_RETENTION_DAYS, 'day');
  for (const { orgId } of await listOrganizationsWithUnattachedFiles(runtime.database, cutoff)) {
    const files = await executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, (context) =>
      deleteUnattachedFileRows(context, cutoff),
    );
    for (const { storageKey } of files) await runtime.fileStorage.deleteFile(storageKey);
  }
}
