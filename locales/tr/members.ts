import type { members as english } from '../en/members';
import { common } from './common';

const statuses = { invited: 'Davet edildi', active: 'Aktif', disabled: 'Pasif' };

const fields = {
  name: 'Ad soyad',
  email: 'E-posta',
  phone: 'Telefon',
  role: 'Rol',
  unitScope: 'Birimler',
  firmId: 'Firma',
  personId: 'Özlük dosyası',
};

export const members: typeof english = {
  title: 'Kullanıcılar ve roller',
  detailTitle: 'Kullanıcı',
  count_one: '{{count}} kullanıcı',
  count_other: '{{count}} kullanıcı',
  invitedCount: '{{count}} davetli',
  limitedTo: '{{name}} ile sınırlı',
  search: 'Ad ya da e-posta ara',
  emptyTitle: 'Burada kullanıcı yok',
  emptyMessage: 'Erişimi bu birimle sınırlı kimse yok.',
  setupTitle: 'Ekibinizi davet edin',
  setupDescription: 'Yönetici, danışman ve saha ekibi',
  invite: 'Kullanıcı davet et',
  sendInvitation: 'Daveti gönder',
  invitationSent: 'Davet gönderildi',
  notJoined: 'Henüz giriş yapmadı.',
  resend: 'Daveti yinele',
  resent: 'Davet e-postası yeniden gönderildi',
  withdraw: 'Daveti geri çek',
  withdrawTitle: '{{name}} için davet geri çekilsin mi?',
  withdrawMessage:
    '{{email}} adresinin erişimi kapanır ve kullanıcı listenizden silinir. Adres yanlışsa yeniden davet edin.',
  withdrawn: 'Davet geri çekildi',
  edit: 'Kullanıcıyı düzenle',
  access: 'Erişim',
  noFirm: 'Yok: kendi çalışanımız',
  firmUnlinked: 'Firması bağlı değil',
  deactivate: 'Pasife al',
  deactivateTitle: '{{name}} pasife alınsın mı?',
  deactivateMessage:
    'Erişimi hemen kapanır ve kayıtlarınız telefonundan silinir. Girdiği kayıtlar sizde kalır. Sonra yeniden aktif edebilirsiniz.',
  reactivate: 'Yeniden aktif et',
  openWork: {
    title: 'Açık işleri',
    warning_one: 'Üzerinde {{count}} açık görev ya da DÖF var. Başkasına atanana kadar kimseye hatırlatma gitmez.',
    warning_other: 'Üzerinde {{count}} açık görev ya da DÖF var. Başkasına atanana kadar kimseye hatırlatma gitmez.',
  },
  groups: { all: 'Tümü', active: 'Aktif', invited: 'Davetli', noAccess: 'Erişimi yok' },
  statuses,
  fields,
  hints: {
    unitScope: 'Bu birimleri ve tüm alt birimlerini görür.',
    firmId: 'Danışmanın erişimi, firması bağlı kaldıkça sürer.',
    phone: 'Atanan İSG uzmanını ve hekimi herkes arayabilir.',
    personId: 'Bu çalışan işten ayrıldığında erişimi kapanır.',
  },
  roleDescriptions: {
    admin: 'İşletmeyi, kullanıcıları ve modülleri yönetir',
    safety: 'Risk, eğitim, denetim ve olayları yürütür',
    hazmat: 'Tehlikeli madde süreçlerini yürütür',
    hr: 'Özlük dosyalarını ve işe alımı yönetir',
    ops: 'Birimlerini izler ve görev atar',
    field: 'Sahada olay, denetim ve ziyaret kaydeder',
    physician: 'Muayeneleri ve tıbbi notları tutar',
  },
  contact: { call: 'Ara', mail: 'E-posta gönder', noApp: 'Bu telefonda bunu yapabilecek bir uygulama yok.' },
  records: {
    member: {
      name: 'Kullanıcı',
      fields,
      values: common.roles,
      events: {
        invite: 'Davet edildi',
        resendInvitation: 'Davet yeniden gönderildi',
        join: 'Katıldı',
        rename: 'Adını değiştirdi',
        deactivate: 'Pasife alındı',
        reactivate: 'Yeniden aktif edildi',
      },
    },
  },
  errors: {
    admin_restricted: 'Yönetici tüm işletmeden sorumludur ve bir firmaya bağlı olamaz.',
    already_member: 'Bu e-posta adresi kullanıcı listenizde zaten var.',
    invitee_assigned:
      'Bu kişi İSG ekibinizde ya da bir kayda atanmış. Yerine başkasını atayın ya da kişiyi pasife alın.',
    last_admin: 'İşletmede en az bir aktif yönetici olmalıdır.',
    member_not_invited: 'Bu davet artık açık değil.',
    person_linked: 'Bu özlük dosyası başka bir kullanıcıya bağlı.',
  },
};
