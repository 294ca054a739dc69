import type { contracts as english } from '../en/contracts';

const kinds = {
  safety: 'İş güvenliği uzmanlığı',
  physician: 'İşyeri hekimliği',
  healthStaff: 'Diğer sağlık personeli',
  hazmat: 'TMGD hizmeti',
  other: 'Diğer hizmet',
};

const fields = {
  firmId: 'Firma',
  kind: 'Hizmet',
  unitId: 'Birim',
  startAt: 'Başlangıç',
  endAt: 'Bitiş',
  monthlyMinutes: 'Aylık hizmet süresi',
  fileUrl: 'İmzalı sözleşme',
  notes: 'Notlar',
};

export const contracts: typeof english = {
  title: 'Sözleşmeler',
  detailTitle: 'Sözleşme',
  add: 'Yeni sözleşme',
  edit: 'Sözleşmeyi düzenle',
  renew: 'Sözleşmeyi yenile',
  save: 'Sözleşmeyi kaydet',
  emptyTitle: 'Henüz sözleşme yok',
  emptyMessage: 'Firmanın her ay verdiği hizmet süresini izleyin; sözleşme bitmeden size hatırlatılsın.',
  noFirms: 'Henüz bağlı firma yok. Yönetici, İşletme menüsündeki Firmalar bölümünden firma bağlayabilir.',
  activeCount: '{{count}} yürürlükte',
  endingCount: '{{count}} bitiyor',
  startsOn: 'Başlangıç: {{date}}',
  endedOn: 'Sona erdi: {{date}}',
  lastDay: 'Son gün',
  daysLeft_one: '{{count}} gün kaldı',
  daysLeft_other: '{{count, number}} gün kaldı',
  term: 'Dönem',
  thisMonth: 'Bu ay',
  minutesAfterSync: 'Hizmet süreleri eşitlemeden sonra görünür.',
  minutesByMonth: 'Aylık hizmet süreleri',
  showEarlierMonths: 'Önceki ayları göster',
  minutesDelivered: '{{deliveredMinutes, number}} / {{owedMinutes, number}} dk',
  shortfall: '{{minutes, number}} dk eksik',
  legalMinutes: 'Tehlike sınıfına göre {{employeeCount, number}} çalışan için {{minutes, number}} dakika gerekir.',
  useLegalMinutes: '{{minutes, number}} dk olarak gir',
  fields,
  errors: {
    contract_ends_before_start: 'Bitiş tarihi başlangıçtan önce olamaz.',
    contract_has_visits: 'Bu sözleşmeye bağlı ziyaretler olduğu için sözleşme silinemez.',
  },
  records: { contract: { name: 'Sözleşme', fields, values: kinds } },
};
