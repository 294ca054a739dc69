import sql, { join } from 'sql-template-tag';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import { listMetadataColumns } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';

type NewNotification = Pick<Schemas['Notification'], 'userId' | 'category' | 'title' | 'body' | 'linkType' | 'linkId'>;

export const notificationType: RecordType<Schemas['Notification']> = {
  name: 'notification',
  table: 'notifications',
  getTitle: (notification) => notification.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('notifications')}, user_id AS "userId", category, title, body, link_type AS "linkType",
      link_id AS "linkId", format_instant(read_at) AS "readAt"
    FROM notifications
    WHERE org_id = ${member.orgId} AND user_id = ${member.userId}`,
};

export async function insertNotifications(
  { database, member, now }: WriteContext,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const rows = notifications.map(
    ({ userId, category, title, body, linkType, linkId }) => sql`(
      ${member.orgId}, gen_random_uuid(), ${now}, ${member.userId}, ${now}, ${member.userId},
      ${userId}, ${category}, ${title}, ${body}, ${linkType}, ${linkId})`,
  );
  await database.execute(sql`
    INSERT INTO notifications (org_id, id, created_at, created_by, updated_at, updated_by,
      user_id, category, title, body, link_type, link_id)
    VALUES ${join(rows)}`);
}
