import { randomUUID } from 'node:crypto';
import { listMembers, type MemberFilter } from '../../access/members.js';
import type { Language, Schemas } from '../../api.js';
import { NotFoundError } from '../../http/errors.js';
import type { FieldChanges } from '../../sync/audit.js';
import type { WriteContext } from '../../sync/context.js';
import { filterReaders } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import { insertNotifications, updateAsRead } from './queries.js';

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

/** Stores a notification, in their own language, for each recipient who may read the linked record. */
export async function notifyMembers(context: WriteContext, request: NotificationRequest): Promise<void> {
  const { category, link, text, fieldChanges = {} } = request;
  const members = await listMembers(context, request.recipients);
  const candidates = members.filter((member) => request.includesActor || member.userId !== context.member.userId);
  const readers = await filterReaders(context, candidates, link.type, link.id);
  await insertNotifications(
    context,
    readers.map(({ userId, language }) => ({
      id: randomUUID(),
      userId,
      category,
      ...text[language],
      linkType: link.type.name,
      linkId: link.id,
      fieldChanges,
    })),
  );
}

/** Also succeeds once the linked record is gone, so that a request queued offline is not refused. */
export async function markNotificationRead(context: WriteContext, id: string): Promise<void> {
  if (!(await updateAsRead(context, id))) throw new NotFoundError('notification', id);
}
