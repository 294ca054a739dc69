import { runTransaction } from '../../../database/queries.js';
import type { QueuedJob, ScheduledJob } from '../../../jobs/job.js';
import type { Runtime } from '../../../runtime.js';
import { buildResultMail } from './mail-content.js';
import {
  claimResultMail,
  deleteExpiredResultMails,
  deleteFileDeletion,
  listFileDeletions,
  listResultMails,
} from './queries.js';

async function deleteErasedFiles({ database, fileStorage }: Runtime): Promise<void> {
  for (const { storageKey } of await listFileDeletions(database)) {
    await fileStorage.deleteFile(storageKey);
    await deleteFileDeletion(database, storageKey);
  }
}

async function sendResultMails({ database, pool, clock, mailer, logger }: Runtime): Promise<void> {
  await deleteExpiredResultMails(database, clock.getNow());
  for (const mail of await listResultMails(database)) {
    try {
      await runTransaction(pool, 'write', async (transaction) => {
        if (await claimResultMail(transaction, mail)) await mailer.sendMail(buildResultMail(mail));
      });
    } catch (error) {
      // Not rethrown: the job table would keep the SMTP error's text, which can quote the address.
      logger.error({ error, orgId: mail.orgId, requestId: mail.requestId }, 'Deletion result mail failed');
    }
  }
}

async function processOutboxes(runtime: Runtime): Promise<void> {
  try {
    await deleteErasedFiles(runtime);
  } finally {
    await sendResultMails(runtime);
  }
}

export const outboxJob: QueuedJob = { name: 'processDeletionOutboxes', run: processOutboxes };

export const outboxRetryJob: ScheduledJob = {
  name: 'retryDeletionOutboxes',
  cronPattern: '*/15 * * * *',
  run: processOutboxes,
};
