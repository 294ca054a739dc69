import { createHash } from 'node:crypto';
import { listMembers, type Member, SYSTEM_USER_ID } from '../../access/members.js';
import type { QueuedJob, ScheduledJob } from '../../jobs/job.js';
import type { Runtime } from '../../runtime.js';
import type { WriteContext } from '../../sync/context.js';
import { executeWrite } from '../../sync/write-path.js';
import type { DeadlineSource } from '../manifest.js';
import { insertNotifications, type NewNotification } from '../notifications/queries.js';
import { claimDueReminders, type DueReminder, filterReadableReminders, listOrgIdsWithDueReminders } from './queries.js';
import { formatReminder } from './reminder-text.js';
import { ORGANIZATION_REMINDER_JOB_NAME } from './service.js';

// Bounds the time for which one transaction holds the organization's lock.
const BATCH_SIZE = 200;

function buildNotification(source: DeadlineSource, reminder: DueReminder, member: Member): NewNotification {
  const { userId } = member;
  // A substitute's id is derived too, so that claiming the reminder again adds nothing.
  const id =
    userId === reminder.recipientId
      ? reminder.id
      : createHash('md5')
          .update(reminder.id + userId)
          .digest('hex');
  const text = formatReminder(reminder, source.label[member.language], member);
  return {
    id,
    createdBy: SYSTEM_USER_ID,
    userId,
    category: 'reminder',
    ...text,
    linkType: reminder.linkType,
    linkId: reminder.linkId,
    fieldChanges: {},
  };
}

/** A reminder whose recipient can no longer read its record goes to the admins who can. */
async function sendSourceReminders(
  context: WriteContext,
  source: DeadlineSource,
  reminders: DueReminder[],
): Promise<void> {
  const members = await listMembers(context, {
    userIds: reminders.map(({ recipientId }) => recipientId),
    roles: ['admin'],
  });
  const notifications: NewNotification[] = [];

  async function addNotifications(member: Member, candidates: DueReminder[]): Promise<void> {
    const readable = await filterReadableReminders(context.database, member, source.recordType, candidates);
    notifications.push(...readable.map((reminder) => buildNotification(source, reminder, member)));
  }

  for (const member of members) {
    const own = reminders.filter(({ recipientId }) => recipientId === member.userId);
    await addNotifications(member, own);
  }
  const undelivered = reminders.filter(({ id }) => !notifications.some((notification) => notification.id === id));
  for (const admin of members.filter(({ role }) => role === 'admin')) await addNotifications(admin, undelivered);
  await insertNotifications(context, notifications);
}

/** Resolves to the number of reminders handled. */
async function sendReminderBatch(context: WriteContext): Promise<number> {
  const reminders = await claimDueReminders(context, BATCH_SIZE);
  for (const source of context.registry.deadlineSources) {
    const sourceReminders = reminders.filter(({ kind }) => kind === source.kind);
    if (sourceReminders.length > 0) await sendSourceReminders(context, source, sourceReminders);
  }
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
