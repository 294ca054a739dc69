import sql from 'sql-template-tag';
import { getLanguage, translateKey } from '@/locales/i18n';
import { listFeedStates } from '@/services/database/feed';
import { Replica } from '@/services/database/replica';
import { storeShownMessages } from '@/services/database/shownMessages';
import type { Workspace } from '@/services/session/workspace';
import type { Schemas } from '@/types/api';
import { formatDate, formatTime } from '@/utils/format';
import type { PushMessage, ScheduledMessage } from './types';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 50;
const MAX_SEPARATE_MESSAGE_COUNT = 5;

async function listReplicas({ database, userId }: Workspace): Promise<Replica[]> {
  return (await listFeedStates(database)).map(({ orgId }) => new Replica(database, orgId, userId));
}

function buildMessages(orgId: string, notifications: Schemas['Notification'][]): PushMessage[] {
  if (notifications.length > MAX_SEPARATE_MESSAGE_COUNT) {
    const title = translateKey('inbox.summaryTitle', { count: notifications.length });
    return [{ id: `summary:${orgId}`, title, body: translateKey('inbox.summaryBody'), orgId, link: null }];
  }
  return notifications.map(({ id, title, body, category, linkType, linkId }) => ({
    id,
    title,
    body,
    orgId,
    link: { id, category, linkType, linkId },
  }));
}

/** Passes to `showMessage` each unread notification that this phone has neither shown nor scheduled. */
export async function showNewMessages(
  workspace: Workspace,
  showMessage: (message: PushMessage) => Promise<void>,
): Promise<void> {
  for (const replica of await listReplicas(workspace)) {
    const notifications = await replica.listRecords('notification', {
      where: sql`body ->> 'readAt' IS NULL AND id NOT IN (SELECT id FROM shown_messages)`,
      orderBy: sql`body ->> 'createdAt'`,
    });
    for (const message of buildMessages(replica.orgId, notifications)) await showMessage(message);
    const shown = notifications.map(({ id }) => ({ id, showAt: null }));
    await storeShownMessages(workspace.database, shown);
  }
}

function buildReminder(
  deadline: Schemas['Deadline'],
  { id, dayOffset, remindAt }: Schemas['Reminder'],
): ScheduledMessage {
  const { orgId, label, title, dueDate, dueAt, linkType, linkId } = deadline;
  const due = [formatDate(dueDate, 'D MMMM'), dueAt && formatTime(dueAt)].filter(Boolean).join(', ');
  return {
    id,
    title: [label[getLanguage()], title].filter(Boolean).join(': '),
    body: translateKey('inbox.reminderBody', { due, count: dayOffset }),
    orgId,
    link: { id, category: 'reminder', linkType, linkId },
    showAt: remindAt,
  };
}

async function listOrganizationReminders(replica: Replica, now: Date): Promise<ScheduledMessage[]> {
  const setting = await replica.findRecord('notificationSetting', replica.userId);
  if (setting?.mutedCategories.includes('reminder')) return [];

  // A task that was completed, moved or deleted offline keeps its deadline until the server hears of it.
  const isCurrent = sql`deadline.body ->> 'linkType' <> 'task' OR EXISTS (
    SELECT 1 FROM ${replica.selectRecords('task')} AS task
    WHERE task.id = deadline.body ->> 'linkId' AND task.body ->> 'completedAt' IS NULL
      AND task.body ->> 'dueAt' = deadline.body ->> 'dueAt')`;
  const rows = await replica.listRows<{ deadline: string; reminder: string }>(sql`
    SELECT json(deadline.body) AS deadline, reminder.value AS reminder
    FROM ${replica.selectRecords('deadline')} AS deadline, json_each(deadline.body, '$.reminders') AS reminder
    WHERE deadline.body ->> 'dueDate' >= date(${now.toISOString()})
      AND reminder.value ->> 'remindAt' > ${now.toISOString()} AND (${isCurrent})
    ORDER BY reminder.value ->> 'remindAt', deadline.id LIMIT ${MAX_SCHEDULED_COUNT}`);
  return rows.map((row) => buildReminder(JSON.parse(row.deadline), JSON.parse(row.reminder)));
}

/** The nearest reminders after `now`, over all of the user's organizations. */
export async function listNearestReminders(workspace: Workspace, now: Date): Promise<ScheduledMessage[]> {
  const replicas = await listReplicas(workspace);
  const reminders = await Promise.all(replicas.map((replica) => listOrganizationReminders(replica, now)));
  return reminders
    .flat()
    .sort((first, second) => Date.parse(first.showAt) - Date.parse(second.showAt))
    .slice(0, MAX_SCHEDULED_COUNT);
}
