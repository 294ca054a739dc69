import type { measurements as english } from '../en/measurements';

const kinds = {
  noise: 'Gürültü',
  dust: 'Toz',
  lighting: 'Aydınlatma',
  temperature: 'Sıcaklık',
  vibration: 'Titreşim',
  gas: 'Gaz',
};

const limitTypes = { maximum: 'Üst sınır', minimum: 'Alt sınır' };

const fields = {
  kind: 'Ölçüm türü',
  value: 'Ölçülen değer',
  unit: 'Ölçü birimi',
  limit: 'Sınır değer',
  limitType: 'Sınır türü',
  measuredAt: 'Ölçüm tarihi',
  nextDueAt: 'Sonraki ölçüm',
  unitId: 'Ölçüm yeri',
  notes: 'Notlar',
  reportUrl: 'Ölçüm raporu',
};

export const measurements: typeof english = {
  title: 'Ortam ölçümleri',
  detailTitle: 'Ortam ölçümü',
  add: 'Ölçüm ekle',
  addNext: 'Sonraki ölçümü ekle',
  edit: 'Ölçümü düzenle',
  search: 'Tür veya birim ara',
  emptyTitle: 'Henüz ölçüm yok',
  emptyMessage: 'Gürültü, toz, aydınlatma ve diğer ölçümleri kaydedin; her birini sınır değeriyle birlikte görün.',
  views: { latest: 'Güncel', breaches: 'Sınır dışı', overdue: 'Geciken', all: 'Tümü' },
  breachCount: '{{count}} sınır dışı',
  overdueCount: '{{count}} geciken',
  next: 'Sonraki',
  dueBeforeStart: '{{date}} veya sonrasını seçin.',
  otherKind: 'Başka bir tür…',
  newKind: 'Ne ölçüldü?',
  trend: 'Değişim',
  noLimit: 'Sınır girilmedi',
  withinLimit: 'Sınır içinde',
  limits: { maximum: 'En çok {{limit}}', minimum: 'En az {{limit}}' },
  breaches: { maximum: 'Sınırın üstünde', minimum: 'Sınırın altında' },
  breachHasNoAction: 'Bu değer sınır dışında ve henüz DÖF açılmadı.',
  actionDescription: '{{kind}}: ölçülen {{value}} değerini {{limit}} sınırına uygun hale getir',
  kinds,
  limitTypes,
  fields,
  records: { measurement: { name: 'Ortam ölçümü', fields, values: { ...kinds, ...limitTypes } } },
};
