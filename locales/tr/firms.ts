import type { firms as english } from '../en/firms';

const kinds = { safety: 'İş sağlığı ve güvenliği', hazmat: 'Tehlikeli madde', hr: 'İnsan kaynakları' };

const fields = { name: 'Firma unvanı', kind: 'Hizmet', taxNo: 'Vergi numarası', phone: 'Telefon', email: 'E-posta' };

export const firms: typeof english = {
  title: 'Firmalar',
  detailTitle: 'Firma',
  add: 'Firma bağla',
  added: 'Firma bağlandı',
  edit: 'Firmayı düzenle',
  count_one: '{{count}} firma',
  count_other: '{{count}} firma',
  linkedCount: '{{count}} bağlı',
  consultantCount_one: '{{count}} danışman',
  consultantCount_other: '{{count}} danışman',
  consultants: 'Danışmanlar',
  noConsultants: 'Bu firmadan henüz kimse davet edilmedi.',
  invite: 'Danışman davet et',
  linked: 'Bağlı',
  unlinked: 'Bağlantı kaldırıldı',
  unlinkedNotice: 'Bu firmanın danışmanlarının erişimi yok. Girdikleri kayıtlar sizde kalır.',
  unlink: 'Bağlantıyı kaldır',
  unlinkTitle: '{{name}} ile bağlantı kaldırılsın mı?',
  unlinkMessage:
    'Tüm danışmanlarının erişimi hemen kapanır ve kayıtlarınız telefonlarından silinir. Firmayı sonra yeniden bağlayabilirsiniz.',
  link: 'Yeniden bağla',
  emptyTitle: 'Henüz firma yok',
  emptyMessage: 'Çalıştığınız OSGB, TMGDK ya da İK firmasını bağlayın, ardından danışmanlarını davet edin.',
  kinds,
  kindHints: {
    safety: 'Ortak sağlık ve güvenlik birimi (OSGB)',
    hazmat: 'Tehlikeli madde güvenlik danışmanlığı kuruluşu (TMGDK)',
    hr: 'İşe alım ya da İK danışmanlık firması',
  },
  fields,
  records: {
    firm: { name: 'Firma', fields, values: kinds, events: { link: 'Yeniden bağlandı', unlink: 'Bağlantı kaldırıldı' } },
  },
  errors: {
    firm_exists: 'Bu vergi numarasıyla bir firma listenizde zaten var.',
    firm_unlinked: 'Bu firmanın bağlantısı kaldırılmış. Önce yeniden bağlayın.',
  },
};
