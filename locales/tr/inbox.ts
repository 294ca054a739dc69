import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  title: 'Gelen kutusu',
  tab: 'Gelenler',
  notifications: 'Bildirimler',
  unread: 'Okunmamış',
  unreadBadge: 'Yeni',
  unreadCount: '{{count}} okunmamış',
  markAllRead: 'Tümünü okundu say',
  showOlder: 'Eskileri göster',
  emptyTitle: 'Yeni bildirim yok',
  emptyMessage: 'Atamalar, hatırlatmalar ve sahadan gelen bildirimler burada görünür.',
  settingsHint:
    'Bu seçimler {{name}} için tüm telefonlarınızda geçerlidir. Kapattığınız bildirimler gelen kutunuza da düşmez.',
  channelName: 'Hatırlatmalar ve bildirimler',
  summaryTitle: '{{count}} yeni bildirim',
  summaryBody: 'Okumak için gelen kutunuzu açın.',
  reminderBody_one: '{{due}} (yarın)',
  reminderBody_other: '{{due}} ({{count}} gün sonra)',
  permission: {
    request: 'Bildirimleri aç',
    undetermined: {
      title: 'Hiçbir termini kaçırmayın',
      message: 'Baret 7 gün ve 1 gün önce hatırlatır; yeni atamaları ve olayları haber verir.',
    },
    denied: {
      title: 'Bu telefonda bildirimler kapalı',
      message: 'Hatırlatmalar yalnızca gelen kutunuza düşer. Baret kapalıyken de görmek için bildirimlere izin verin.',
    },
  },
  replaced: {
    title: 'Üzerine yazılan düzenleme',
    advice: 'Sizin değerleriniz hâlâ doğruysa kaydı açıp yeniden girin.',
    yours: 'Sizin düzenlemeniz',
    kept: 'Yerine geçen',
    empty: 'Boş bırakıldı',
    unavailable: 'Erişiminiz olmayan bir kayıt',
    openRecord: 'Kaydı aç',
  },
  notificationCategories: {
    reminder: 'Termin hatırlatmaları',
    assignment: 'Bana atanan işler',
    incident: 'Yeni olaylar',
    overwrittenEdit: 'Üzerine yazılan düzenlemeler',
  },
  records: {
    notification: { name: 'Bildirim' },
    notificationSetting: { name: 'Bildirim ayarı' },
    deadline: { name: 'Termin' },
  },
};
