import type { ApiRecord } from '../api.js';
import { notifyMembers } from '../modules/notifications/service.js';
import { type FieldChanges, getRecordTitle } from './audit.js';
import type { WriteContext } from './context.js';
import type { RecordType } from './record-type.js';

export function invertFieldChanges(fieldChanges: FieldChanges): FieldChanges {
  return Object.fromEntries(
    Object.entries(fieldChanges).map(([field, { from, to }]) => [field, { from: to, to: from }]),
  );
}

/**
 * Tells `editorId` that their edit lost a conflict, unless both edits hold the same values.
 * `fieldChanges` go from the editor's values to the winning ones.
 */
export function notifyOverwrittenEditor<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  record: Entity,
  editorId: string,
  fieldChanges: FieldChanges,
): void {
  if (Object.keys(fieldChanges).length === 0) return;
  const title = getRecordTitle(type, record);
  notifyMembers(context, {
    recipients: { userIds: [editorId] },
    includesActor: true,
    category: 'overwrittenEdit',
    link: { type, id: record.id },
    // A request can also carry fields of other records, which the readers of this one may not see.
    fieldChanges: Object.fromEntries(Object.entries(fieldChanges).filter(([field]) => field in record)),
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
