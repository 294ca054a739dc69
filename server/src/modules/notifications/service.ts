import { listMembers, type MemberFilter } from '../../access/members.js';
import type { Language, Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import { filterReaders } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import { insertNotifications } from './queries.js';

interface NotificationRequest {
  recipients: MemberFilter;
  /** By default the member who makes the write is not notified of it. */
  includesActor?: boolean;
  category: Schemas['NotificationCategory'];
  link: { type: RecordType; id: string };
  /** Shown on the lock screen, so it holds no national ID, salary or health detail. */
  text: Record<Language, { title: string; body: string }>;
}

/** Stores a notification, in their own language, for each recipient who may read the linked record. */
export async function notifyMembers(context: WriteContext, request: NotificationRequest): Promise<void> {
  const { category, link, text } = request;
  const members = await listMembers(context, request.recipients);
  const candidates = members.filter((member) => request.includesActor || member.userId !== context.member.userId);
  const readers = await filterReaders(context, candidates, link.type, link.id);
  await insertNotifications(
    context,
    readers.map(({ userId, language }) => ({
      userId,
      category,
      ...text[language],
      linkType: link.type.name,
      linkId: link.id,
    })),
  );
}
