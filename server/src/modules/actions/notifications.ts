import type { MemberFilter } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import { truncateText } from '../../utils/text.js';
import { notifyMembers } from '../notifications/service.js';
import { actionType } from './queries.js';

const MAX_BODY_LENGTH = 120;

const TITLES = {
  assigned: { en: 'Action assigned to you', tr: 'Size bir DÖF atandı' },
  completed: { en: 'Action ready to verify', tr: 'DÖF doğrulama bekliyor' },
  verified: { en: 'Action verified', tr: 'DÖF doğrulandı' },
  returned: { en: 'Action returned to you', tr: 'DÖF size iade edildi' },
  commented: { en: 'New comment on an action', tr: 'DÖF için yeni yorum' },
};

export function notifyActionEvent(
  context: WriteContext,
  event: keyof typeof TITLES,
  action: Pick<Schemas['Action'], 'id' | 'description'>,
  recipients: MemberFilter,
): void {
  const body = truncateText(action.description, MAX_BODY_LENGTH);
  notifyMembers(context, {
    recipients,
    category: event === 'assigned' ? 'assignment' : 'action',
    link: { type: actionType, id: action.id },
    text: { en: { title: TITLES[event].en, body }, tr: { title: TITLES[event].tr, body } },
  });
}
