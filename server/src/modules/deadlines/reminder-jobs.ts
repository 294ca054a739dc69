import { listMembers, SYSTEM_USER_ID } from '../../access/members.js';
import type { QueuedJob, ScheduledJob } from '../../jobs/job.js';
import type { Runtime } from '../../runtime.js';
import type { WriteContext } from '../../sync/context.js';
import { executeWrite } from '../../sync/write-path.js';
import { insertNotifications, type NewNotification } from '../notifications/queries.js';
import { claimDueReminders, listOrgIdsWithDueReminders } from './queries.js';
import { formatReminder } from './reminder-text.js';
import { ORGANIZATION_REMINDER_JOB_NAME } from './service.js';

// Bounds the time for which one transaction holds the organization's lock.
const BATCH_SIZE = 200;

/** Resolves to the number of reminders handled. Those of a member who has lost access are dropped. */
async function sendReminderBatch(context: WriteContext): Promise<number> {
  const reminders = await claimDueReminders(context, BATCH_SIZE);
  const recipients = await listMembers(context, { userIds: reminders.map((reminder) => reminder.recipientId) });
  const notifications = reminders.flatMap((reminder): NewNotification[] => {
    const { id, kind, recipientId, linkType, linkId } = reminder;
    const recipient = recipients.find((member) => member.userId === recipientId);
    if (!recipient) return [];
    const label = context.registry.deadlineSources.find((source) => source.kind === kind)?.label[recipient.language];
    const text = formatReminder(reminder, label, recipient);
    return [{ id, userId: recipientId, category: 'reminder', ...text, linkType, linkId, fieldChanges: {} }];
  });
  await insertNotifications(context, notifications);
  return reminders.length;
}

async function sendOrganizationReminders(runtime: Runtime, orgId: string): Promise<void> {
  let handledCount;
  do {
    handledCount = await executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, sendReminderBatch);
  } while (handledCount === BATCH_SIZE);
}

/** Enqueued by a write that saves a deadline on its reminder day. */
export const organizationReminderJob: QueuedJob = {
  name: ORGANIZATION_REMINDER_JOB_NAME,
  run: (runtime, { orgId }) => sendOrganizationReminders(runtime, orgId),
};

export const reminderJob: ScheduledJob = {
  name: 'sendReminders',
  cronPattern: '*/5 * * * *',
  async run(runtime) {
    for (const orgId of await listOrgIdsWithDueReminders(runtime.database, runtime.clock.getNow())) {
      // A busy organization must not delay the others. The next run repeats its work.
      await sendOrganizationReminders(runtime, orgId).catch((error: unknown) =>
        runtime.logger.error({ error, orgId }, 'Sending reminders failed'),
      );
    }
  },
};
