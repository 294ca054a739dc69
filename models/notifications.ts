import sql from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildCommand } from './writes';

export type Notification = LocalRecord<'notification'>;
export type NotificationFilter = 'all' | 'unread';

const IS_UNREAD = sql`body ->> 'readAt' IS NULL`;

/** Newest first. */
export function listNotifications(replica: Replica, filter: NotificationFilter, page?: Page): Promise<Notification[]> {
  const where = filter === 'unread' ? IS_UNREAD : undefined;
  return replica.listRecords('notification', { where, orderBy: sql`body ->> 'createdAt' DESC, id`, page });
}

export async function countNotifications(replica: Replica): Promise<Record<NotificationFilter, number>> {
  return {
    all: await replica.countRecords('notification'),
    unread: await replica.countRecords('notification', { where: IS_UNREAD }),
  };
}

export function buildMarkRead({ id, title }: Notification, now: Date): WriteRequest {
  const changes = { readAt: now.toISOString() };
  return buildCommand({ type: 'notification', path: '/notifications' }, id, { command: 'mark-read', title, changes });
}

/** Null if nothing is unread. */
export async function buildMarkAllRead(replica: Replica, now: Date): Promise<WriteRequest | null> {
  const unread = await listNotifications(replica, 'unread');
  const [newest] = unread;
  if (!newest) return null;
  return {
    method: 'POST',
    path: '/notifications/mark-all-read',
    body: { createdThrough: newest.createdAt } satisfies Schemas['MarkAllReadInput'],
    recordType: 'notification',
    recordId: newest.id,
    title: translateKey('inbox.markAllRead'),
    overlays: unread.map(({ id }) => ({
      type: 'notification',
      id,
      kind: 'update',
      fields: { readAt: now.toISOString() },
    })),
  };
}

export async function listMutedCategories(replica: Replica): Promise<string[]> {
  return (await replica.findRecord('notificationSetting', replica.userId))?.mutedCategories ?? [];
}

export async function buildCategoryChange(
  replica: Replica,
  { category, isEnabled, title }: { category: string; isEnabled: boolean; title: string },
): Promise<WriteRequest> {
  const others = (await listMutedCategories(replica)).filter((muted) => muted !== category);
  const fields = { mutedCategories: isEnabled ? others : [...others, category] };
  const overlay = { type: 'notificationSetting', id: replica.userId, fields } as const;
  return {
    method: 'POST',
    path: '/notification-settings/set-category',
    body: { category, isEnabled },
    recordType: 'notificationSetting',
    recordId: replica.userId,
    title,
    // The record exists only after the member's first change.
    overlays: [
      { ...overlay, kind: 'create' },
      { ...overlay, kind: 'update' },
    ],
  };
}
