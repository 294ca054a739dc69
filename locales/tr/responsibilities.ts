import type { responsibilities as english } from '../en/responsibilities';

const kinds = {
  employeeRepresentative: 'Çalışan temsilcisi',
  safetyCommitteeMember: 'İSG kurulu üyesi',
  employerRepresentative: 'İşveren vekili',
  supportStaff: 'Destek elemanı',
  equipmentOfficer: 'KKD sorumlusu',
  wasteOfficer: 'Atık sorumlusu',
  other: 'Başka bir görev',
};

const fields = {
  personId: 'Çalışan',
  kind: 'Görev',
  duty: 'Görevin adı',
  assignedAt: 'Atama tarihi',
  endedAt: 'Bitiş tarihi',
  notes: 'Notlar',
  letterUrl: 'Atama yazısı',
};

export const responsibilities: typeof english = {
  title: 'Sorumluluklar',
  detailTitle: 'Sorumluluk',
  add: 'Görev ata',
  edit: 'Görevi düzenle',
  search: 'Ad veya görev ara',
  count_one: '{{count}} görev',
  count_other: '{{count}} görev',
  emptyTitle: 'Henüz görev atanmadı',
  emptyMessage: 'Çalışan temsilcilerini, İSG kurulu üyelerini ve diğer sorumluları belirleyin.',
  views: { all: 'Tümü', employeeRepresentative: 'Temsilciler', safetyCommitteeMember: 'İSG kurulu' },
  since: 'Atama: {{date}}',
  assignedOn: 'Atama: {{date}}',
  endedOn: 'Ayrılışla sona erdi: {{date}}',
  noDuties: 'Bu çalışana atanmış bir görev yok.',
  hasLeft: 'İşten ayrıldı',
  kinds,
  fields,
  records: {
    responsibility: { name: 'Sorumluluk', fields, values: kinds, events: { end: 'İşten ayrılışla sona erdi' } },
  },
  errors: { duty_already_assigned: 'Bu görev bu çalışana zaten atanmış.' },
};
