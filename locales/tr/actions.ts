import type { actions as english } from '../en/actions';

const statuses = { open: 'Açık', inProgress: 'Devam ediyor', done: 'Tamamlandı', verified: 'Doğrulandı' };
const priorities = { low: 'Düşük', medium: 'Orta', high: 'Yüksek' };
const kinds = { corrective: 'Düzeltici', preventive: 'Önleyici' };
const modules = { safety: 'İş güvenliği', hazmat: 'Tehlikeli madde' };
const commentKinds = { comment: 'Yorum', evidence: 'Kanıt', returnReason: 'İade edildi' };

const sources = {
  riskItem: 'Risk analizi',
  audit: 'Denetim',
  incident: 'Olay',
  measurement: 'Ölçüm',
  workplaceAnalysis: 'İşyeri analizi',
  visit: 'Ziyaret',
  drill: 'Tatbikat',
};

const fields = {
  description: 'Faaliyet',
  ownerUserId: 'Sorumlu',
  dueAt: 'Termin',
  priority: 'Öncelik',
  kind: 'Tür',
  module: 'Modül',
  sourceType: 'Kaynak',
  unitId: 'Birim',
  photoUrls: 'Fotoğraflar',
  status: 'Durum',
  completedAt: 'Tamamlanma tarihi',
  closedAt: 'Doğrulanma tarihi',
  text: 'Ne yapıldı?',
  reason: 'Eksik kalan nedir?',
};

export const actions: typeof english = {
  title: 'DÖF’ler',
  detailTitle: 'DÖF',
  add: 'DÖF aç',
  edit: 'DÖF’ü düzenle',
  save: 'DÖF’ü kaydet',
  search: 'DÖF’lerde ara',
  filterByUnit: 'Birime göre filtrele',
  export: 'Listeyi Excel’e aktar',
  registerName: 'DÖF takip listesi',
  descriptionPrompt: 'Ne yapılmalı?',
  emptyTitle: 'Henüz DÖF yok',
  emptyMessage: 'Bir tehlikeden, denetimden, olaydan ya da buradan düzeltici ve önleyici faaliyet açılabilir.',
  noLinkedActions: 'Henüz DÖF açılmadı.',
  ownTitle: 'DÖF’leriniz',
  seeAll: 'Tümü ({{count}})',
  openCount: '{{count}} açık',
  overdueCount: '{{count}} geciken',
  views: { active: 'Aktif', overdue: 'Geciken', mine: 'Bana atanan', toVerify: 'Doğrulanacak', verified: 'Doğrulanan' },
  emptyViews: {
    active: 'Tüm DÖF’ler doğrulandı.',
    overdue: 'Termini geçen DÖF yok.',
    mine: 'Sizi bekleyen DÖF yok.',
    toVerify: 'Doğrulama bekleyen DÖF yok.',
    verified: 'Henüz doğrulanan DÖF yok.',
  },
  emptyViewTitle: 'Burada kayıt yok',
  due: {
    overdue_one: '{{count}} gün gecikti',
    overdue_other: '{{count}} gün gecikti',
    today: 'Termin bugün',
    tomorrow: 'Termin yarın',
    later: 'Termin {{date}}',
    done: 'Bitiş {{date}}',
    verified: 'Kapanış {{date}}',
  },
  steps: {
    start: 'Başlat',
    started: 'Başlatıldı',
    complete: 'Tamamla',
    verify: 'Doğrula',
    verified: 'Doğrulandı',
    verifyTitle: 'Bu DÖF doğrulansın mı?',
    verifyMessage: 'Faaliyetin yapıldığını ve etkili olduğunu onaylıyorsunuz. DÖF kapanır ve artık değiştirilemez.',
    return: 'İade et',
    returnTitle: 'Sorumluya iade et',
    returnReason: 'İade gerekçesi',
    awaitingVerification: 'İSG uzmanı yapılan işi doğrulayınca DÖF kapanır.',
    evidencePhotos: 'Kanıt fotoğrafları',
    evidenceHint: 'Biten işin fotoğrafı uzmanın doğrulamasını kolaylaştırır.',
  },
  comments: {
    title: 'Yorumlar ve kanıtlar',
    add: 'Yorum yaz',
    edit: 'Yorumu düzenle',
    empty: 'Henüz yorum yok.',
    saveAs: 'Yorum olarak kaydet',
    contentRequired: 'Yorum yazın ya da fotoğraf ekleyin.',
    kinds: commentKinds,
  },
  statuses,
  priorities,
  kinds,
  modules,
  sources,
  fields,
  notificationCategories: { action: 'DÖF gelişmeleri' },
  errors: {
    action_not_open: 'Bu DÖF zaten başlatılmış.',
    action_not_active: 'Bu DÖF zaten tamamlanmış.',
    action_not_done: 'Yalnızca tamamlanan bir DÖF doğrulanabilir ya da iade edilebilir.',
    action_returned: 'DÖF bu arada iade edilmiş. Yeniden tamamlamadan önce iade gerekçesini okuyun.',
    action_verified: 'Bu DÖF doğrulandığı için artık değiştirilemez.',
  },
  records: {
    action: {
      name: 'DÖF',
      fields,
      values: { ...statuses, ...priorities, ...kinds, ...modules, ...sources },
      events: { start: 'Başlatıldı', complete: 'Tamamlandı', verify: 'Doğrulandı', return: 'İade edildi' },
    },
    actionComment: {
      name: 'DÖF yorumu',
      fields: { actionId: 'DÖF', text: 'Yorum', photoUrls: 'Fotoğraflar' },
    },
  },
};
