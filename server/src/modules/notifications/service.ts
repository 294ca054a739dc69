import { randomUUID } from 'node:crypto';
import { listMembers, type Member, type MemberFilter } from '../../access/members.js';
import type { Language, Schemas } from '../../api.js';
import { NotFoundError } from '../../http/errors.js';
import type { FieldChanges } from '../../sync/audit.js';
import type { WriteContext } from '../../sync/context.js';
import type { RecordType } from '../../sync/record-type.js';
import { canRecipientReadLink, insertNotifications, type NewNotification, updateAsRead } from './queries.js';

interface NotificationRequest {
  recipients: MemberFilter;
  /** By default the member who makes the write is not notified of it. */
  includesActor?: boolean;
  category: Schemas['NotificationCategory'];
  link: { type: RecordType; id: string };
  /** Shown on the lock screen, so it holds no national ID, salary or health detail. */
  text: Record<Language, { title: string; body: string }>;
  /** Values of the linked record. They are shown only inside the app. */
  fieldChanges?: FieldChanges;
}

export interface PendingNotificationRequest extends NotificationRequest {
  actorId: string;
}

/** Notifies, in their own language, each recipient who may read the linked record when the write ends. */
export function notifyMembers(context: WriteContext, request: NotificationRequest): void {
  context.notificationRequests.push({ ...request, actorId: context.member.userId });
}

function buildNotifications(request: PendingNotificationRequest, members: Member[]): NewNotification[] {
  const { recipients, includesActor, actorId, category, link, text, fieldChanges = {} } = request;
  return members
    .filter(({ userId, role }) => recipients.userIds?.includes(userId) || recipients.roles?.includes(role))
    .filter(({ userId }) => includesActor || userId !== actorId)
    .map(({ userId, language }) => ({
      id: randomUUID(),
      createdBy: actorId,
      userId,
      category,
      ...text[language],
      linkType: link.type.name,
      linkId: link.id,
      fieldChanges,
    }));
}

/** Runs two statements, however many notifications the transaction requested. */
export async function storeNotifications(context: WriteContext): Promise<void> {
  const requests = context.notificationRequests;
  if (requests.length === 0) return;
  const members = await listMembers(context, {
    userIds: requests.flatMap(({ recipients }) => recipients.userIds ?? []),
    roles: [...new Set(requests.flatMap(({ recipients }) => recipients.roles ?? []))],
  });
  const notifications = requests.flatMap((request) => buildNotifications(request, members));
  if (notifications.length === 0) return;
  const linkedTypes = [...new Set(requests.map(({ link }) => link.type))];
  await insertNotifications(context, notifications, canRecipientReadLink(members, linkedTypes));
}

/** Also succeeds once the linked record is gone, so that a request queued offline is not refused. */
export async function markNotificationRead(context: WriteContext, id: string): Promise<void> {
  if (!(await updateAsRead(context, id))) throw new NotFoundError('notification', id);
}
