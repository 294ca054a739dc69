import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  records: {
    notification: { name: 'Bildirim' },
    notificationSetting: { name: 'Bildirim ayarı' },
    deadline: { name: 'Termin' },
  },
};
