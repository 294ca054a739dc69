import type { documents as english } from '../en/documents';

const fields = { url: 'Dosya', name: 'Belge adı', ownerId: 'Ait olduğu yer', expiresAt: 'Geçerlilik tarihi' };

export const documents: typeof english = {
  title: 'Belgeler',
  companyTitle: 'Şirket belgeleri',
  detailTitle: 'Belge',
  add: 'Belge ekle',
  edit: 'Belgeyi düzenle',
  details: 'Ayrıntılar',
  addedBy: 'Ekleyen',
  addedOn: 'Eklenme tarihi',
  count_one: '{{count}} belge',
  count_other: '{{count, number}} belge',
  emptyTitle: 'Henüz belge yok',
  emptyMessage: 'Fotoğrafını çekin ya da PDF seçin.',
  suggestions: {
    person: 'İş sözleşmesi|Kimlik fotokopisi|Diploma|Sürücü belgesi|İkametgâh belgesi|SGK işe giriş bildirgesi',
    company: 'İşyeri açma ve çalışma ruhsatı|Vergi levhası|İtfaiye raporu|Çevre izin belgesi|İmza sirküleri',
  },
  expiry: {
    none: 'Süresiz',
    until: 'Bitiş {{date}}',
    expired: 'Süresi doldu',
    expiring: 'Süresi yaklaşan',
    lastDay: 'Son gün',
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
    dueCount: '{{count, number}} uyarı',
    expiredCount: '{{count, number}} süresi dolan',
    expiringCount: '{{count, number}} süresi yaklaşan',
    hint: '7 gün ve 1 gün önce hatırlatılır.',
  },
  fields,
  records: { document: { name: 'Belge', fields } },
};
