import type { emergency as english } from '../en/emergency';

const team = {
  detailTitle: 'Acil durum ekibi',
  add: 'Ekip ekle',
  edit: 'Ekibi düzenle',
  count_one: '{{count}} ekip',
  count_other: '{{count}} ekip',
  emptyTitle: 'Henüz ekip yok',
  emptyMessage:
    'Söndürme, kurtarma, koruma ve ilk yardım ekiplerini belirleyin; sayılarının yeterli olup olmadığını görün.',
  memberCount_one: '{{count}} üye',
  memberCount_other: '{{count}} üye',
  requiredSize: 'en az {{count}}',
  missingCount: '{{count}} eksik',
  complete: 'Yeterli',
  sizeHint: 'Tehlike sınıfı ve çalışan sayısına göre ekip, lideriyle birlikte en az {{count}} kişi olmalıdır.',
  ledBy: 'Lider: {{name}}',
  noLeader: 'Lider yok',
  formerMembers: 'İşten ayrıldığı için sayılmıyor: {{names}}',
  kinds: {
    firefighting: 'Söndürme ekibi',
    rescue: 'Kurtarma ekibi',
    protection: 'Koruma ekibi',
    firstAid: 'İlk yardım ekibi',
    evacuation: 'Tahliye ekibi',
  },
  fields: { kind: 'Ekip', unitId: 'Birim', leaderId: 'Lider', memberIds: 'Üyeler', planUrl: 'Ekip talimatı' },
};

const plan = {
  detailTitle: 'Acil durum planı',
  add: 'Plan ekle',
  edit: 'Planı düzenle',
  count_one: '{{count}} plan',
  count_other: '{{count}} plan',
  emptyTitle: 'Henüz plan yok',
  emptyMessage: 'Buraya eklenen acil durum planı, bağlantı olmasa da telefondan okunabilir.',
  renewal: 'Yenileme',
  downloaded: 'Bu telefonda',
  notDownloaded: 'İndirilmedi',
  noFile: 'Dosya yok',
  fileHint: 'Telefonlara önceden indirilir; bağlantı olmadan da açılır.',
  fields: {
    title: 'Başlık',
    unitId: 'Birim',
    preparedAt: 'Hazırlama tarihi',
    renewAt: 'Yenileme tarihi',
    assemblyPoint: 'Toplanma yeri',
    instructions: 'Yapılacaklar',
    fileUrl: 'Plan dosyası',
  },
};

const drill = {
  detailTitle: 'Tatbikat',
  add: 'Tatbikat ekle',
  addNext: 'Sonraki tatbikatı ekle',
  edit: 'Tatbikatı düzenle',
  count_one: '{{count}} tatbikat',
  count_other: '{{count}} tatbikat',
  emptyTitle: 'Henüz tatbikat yok',
  emptyMessage: 'Her tatbikatı ve bulgularını kaydedin; sonraki tatbikat size hatırlatılsın.',
  minutes: 'dk',
  kinds: {
    fire: 'Yangın',
    earthquake: 'Deprem',
    chemicalSpill: 'Kimyasal dökülme',
    firstAid: 'İlk yardım',
    other: 'Diğer',
  },
  fields: {
    kind: 'Tatbikat türü',
    scenario: 'Senaryo',
    unitId: 'Birim',
    heldAt: 'Tatbikat tarihi',
    nextDueAt: 'Sonraki tatbikat',
    participantCount: 'Katılımcı sayısı',
    durationMinutes: 'Süre',
    findings: 'Bulgular',
    reportUrl: 'Tatbikat raporu',
  },
};

export const emergency: typeof english = {
  title: 'Acil durum',
  views: { teams: 'Ekipler', plans: 'Planlar', drills: 'Tatbikatlar' },
  team,
  plan,
  drill,
  records: {
    emergencyTeam: {
      name: team.detailTitle,
      fields: team.fields,
      values: team.kinds,
      events: { endMembership: 'Geçmiş çalışma dönemindeki üyelik sona erdi' },
    },
    emergencyPlan: { name: plan.detailTitle, fields: plan.fields },
    drill: { name: drill.detailTitle, fields: drill.fields, values: drill.kinds },
  },
};
