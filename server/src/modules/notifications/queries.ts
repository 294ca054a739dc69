import sql, { join, type Sql } from 'sql-template-tag';
import type { Member } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import { canReadLink } from '../../sync/link-queries.js';
import { listMetadataColumns } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';

export type NewNotification = Pick<
  Schemas['Notification'],
  'id' | 'createdBy' | 'userId' | 'category' | 'title' | 'body' | 'linkType' | 'linkId' | 'fieldChanges'
>;

export function createNotificationType(linkedTypes: RecordType[]): RecordType<Schemas['Notification']> {
  return {
    name: 'notification',
    table: 'notifications',
    getTitle: (notification) => notification.title,
    narrowToLinks: (names) => createNotificationType(linkedTypes.filter((type) => names.includes(type.name))),
    selectVisible: (member) => sql`
      SELECT ${listMetadataColumns('notifications')}, user_id AS "userId", category, title, body, link_type AS "linkType",
        link_id AS "linkId", format_instant(read_at) AS "readAt", field_changes AS "fieldChanges"
      FROM notifications
      WHERE org_id = ${member.orgId} AND user_id = ${member.userId} AND ${canReadLink(member, 'notifications', linkedTypes)}`,
  };
}

export const notificationSettingType: RecordType<Schemas['NotificationSetting']> = {
  name: 'notificationSetting',
  table: 'notification_settings',
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('notification_settings')}, muted_categories AS "mutedCategories"
    FROM notification_settings
    WHERE org_id = ${member.orgId} AND id = ${member.userId}`,
};

/** SQL condition for `insertNotifications`: the recipient, who is one of `members`, may read the linked record. */
export function canRecipientReadLink(members: Member[], linkedTypes: RecordType[]): Sql {
  const branches = members.map(
    (member) => sql` WHEN ${member.userId} THEN ${canReadLink(member, 'notification', linkedTypes)}`,
  );
  return sql`CASE notification.user_id ${join(branches, '')} END`;
}

/** Skips a notification that fails `condition`, whose id exists, or whose recipient has muted its category. */
export async function insertNotifications(
  { database, member, now }: WriteContext,
  notifications: NewNotification[],
  condition: Sql = sql`true`,
): Promise<void> {
  if (notifications.length === 0) return;
  await database.execute(sql`
    WITH notification (id, created_by, user_id, category, title, body, link_type, link_id, field_changes) AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(notifications)}) AS fields (id uuid, "createdBy" uuid,
        "userId" uuid, category text, title text, body text, "linkType" text, "linkId" uuid, "fieldChanges" jsonb)
    )
    INSERT INTO notifications (org_id, created_at, updated_at, updated_by,
      id, created_by, user_id, category, title, body, link_type, link_id, field_changes)
    SELECT ${member.orgId}, ${now}, ${now}, created_by, * FROM notification
    WHERE ${condition} AND NOT EXISTS (
      SELECT FROM notification_settings AS setting
      WHERE setting.org_id = ${member.orgId} AND setting.id = notification.user_id
        AND notification.category = ANY (setting.muted_categories))
    ON CONFLICT (org_id, id) DO NOTHING`);
}

/** Resolves to false if the member has no notification with `id`. */
export async function updateAsRead({ database, member, now }: WriteContext, id: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    UPDATE notifications SET read_at = coalesce(read_at, ${now})
    WHERE org_id = ${member.orgId} AND id = ${id} AND user_id = ${member.userId}`);
  return rowCount === 1;
}

export async function updateAllAsRead(
  { database, member, now }: WriteContext,
  { createdThrough }: Schemas['MarkAllReadInput'],
): Promise<void> {
  await database.execute(sql`
    UPDATE notifications SET read_at = ${now}
    WHERE org_id = ${member.orgId} AND user_id = ${member.userId} AND read_at IS NULL AND created_at <= ${createdThrough}`);
}

export async function upsertCategorySetting(
  { database, member, now }: WriteContext,
  { category, isEnabled }: Schemas['NotificationCategoryInput'],
): Promise<void> {
  const { orgId, userId } = member;
  await database.execute(sql`
    INSERT INTO notification_settings (org_id, id, created_at, created_by, updated_at, updated_by, muted_categories)
    VALUES (${orgId}, ${userId}, ${now}, ${userId}, ${now}, ${userId}, ${isEnabled ? [] : [category]})
    ON CONFLICT (org_id, id) DO UPDATE SET updated_at = excluded.updated_at,
      muted_categories = array_remove(notification_settings.muted_categories, ${category}) || excluded.muted_categories`);
}
