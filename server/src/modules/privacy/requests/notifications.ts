import { REGULATIONS } from '../../../regulations.js';
import type { WriteContext } from '../../../sync/context.js';
import { notifyMembers } from '../../notifications/service.js';
import { type DeletionRequest, deletionRequestType } from './queries.js';

export function notifyAdminsOfRequest(context: WriteContext, id: string): void {
  const { responseDays } = REGULATIONS.privacy;
  notifyMembers(context, {
    recipients: { roles: ['admin'] },
    category: 'deletionRequest',
    link: { type: deletionRequestType, id },
    text: {
      en: { title: 'New deletion request', body: `It must be answered within ${responseDays} days of its receipt.` },
      tr: {
        title: 'Yeni veri silme talebi',
        body: `Başvuru tarihinden itibaren ${responseDays} gün içinde yanıtlanmalıdır.`,
      },
    },
  });
}

export function notifySubjectOfRefusal(context: WriteContext, { id, subjectType, subjectId }: DeletionRequest): void {
  if (subjectType !== 'member' || !subjectId) return;
  notifyMembers(context, {
    recipients: { userIds: [subjectId] },
    category: 'deletionRequest',
    link: { type: deletionRequestType, id },
    text: {
      en: { title: 'Your deletion request was declined', body: 'Open it to read the reason.' },
      tr: { title: 'Veri silme talebiniz reddedildi', body: 'Gerekçeyi okumak için talebi açın.' },
    },
  });
}
