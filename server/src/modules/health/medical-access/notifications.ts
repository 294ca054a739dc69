import type { WriteContext } from '../../../sync/context.js';
import { notifyMembers } from '../../notifications/service.js';
import { memberType } from '../../organization/members/queries.js';

export function notifyReaderOfGrant(context: WriteContext, readerId: string): void {
  const { name } = context.member;
  notifyMembers(context, {
    recipients: { userIds: [readerId] },
    category: 'medicalAccess',
    link: { type: memberType, id: readerId },
    text: {
      en: { title: 'Medical notes handed over', body: `${name} gave you access to medical notes.` },
      tr: { title: 'Tıbbi notlar size devredildi', body: `${name} size tıbbi notlara erişim verdi.` },
    },
  });
}

export function notifyReaderOfRevocation(context: WriteContext, readerId: string): void {
  const { name } = context.member;
  notifyMembers(context, {
    recipients: { userIds: [readerId] },
    category: 'medicalAccess',
    link: { type: memberType, id: readerId },
    text: {
      en: { title: 'Access to notes revoked', body: `${name} no longer shares medical notes with you.` },
      tr: { title: 'Not erişiminiz kaldırıldı', body: `${name} artık tıbbi notları sizinle paylaşmıyor.` },
    },
  });
}
