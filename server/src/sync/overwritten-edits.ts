import type { ApiRecord } from '../api.js';
import { notifyMembers } from '../modules/notifications/service.js';
import { type FieldChanges, getRecordTitle } from './audit.js';
import type { WriteContext } from './context.js';
import type { RecordType } from './record-type.js';

/** Tells `editorId` that their edit lost a conflict, unless both edits hold the same values. */
export async function notifyOverwrittenEditor<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  record: Entity,
  editorId: string,
  fieldChanges: FieldChanges,
): Promise<void> {
  if (Object.keys(fieldChanges).length === 0) return;
  const title = getRecordTitle(type, record);
  await notifyMembers(context, {
    recipients: { userIds: [editorId] },
    includesActor: true,
    category: 'overwrittenEdit',
    link: { type, id: record.id },
    text: {
      en: {
        title: 'Your edit was replaced',
        body: `A later edit of ${title ? `“${title}”` : 'this record'} replaced yours.`,
      },
      tr: {
        title: 'Düzenlemenizin üzerine yazıldı',
        body: `${title ? `“${title}” kaydında` : 'Bu kayıtta'} sizden sonra yapılan düzenleme geçerli oldu.`,
      },
    },
  });
}
