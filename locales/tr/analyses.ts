import type { analyses as english } from '../en/analyses';

const kinds = { water: 'Su', surface: 'Yüzey', air: 'Hava', other: 'Diğer' };

const results = { awaited: 'Bekleniyor', compliant: 'Uygun', nonCompliant: 'Uygun değil' };

const fields = {
  kind: 'Analiz türü',
  title: 'Numune',
  result: 'Sonuç',
  sampledAt: 'Numune tarihi',
  nextDueAt: 'Sonraki analiz',
  unitId: 'Birim',
  laboratory: 'Laboratuvar',
  findings: 'Bulgular',
  reportUrl: 'Analiz raporu',
};

export const analyses: typeof english = {
  title: 'İşyeri analizleri',
  detailTitle: 'İşyeri analizi',
  add: 'Analiz ekle',
  addNext: 'Sonraki numuneyi ekle',
  edit: 'Analizi düzenle',
  enterResult: 'Sonucu gir',
  search: 'Analiz ara',
  emptyTitle: 'Henüz analiz yok',
  emptyMessage: 'Su, yüzey ve hava analizlerini raporlarıyla saklayın; sonraki numune zamanı size hatırlatılsın.',
  views: { latest: 'Güncel', nonCompliant: 'Uygun değil', overdue: 'Geciken', all: 'Tümü' },
  nonCompliantCount: '{{count}} uygunsuz',
  titleExample: 'Örneğin içme suyu',
  otherSamples: 'Diğer numuneler',
  actionDescription: '{{title}}: uygunsuzluğun nedenini gider ve yeniden numune al',
  kinds,
  results,
  fields,
  records: { workplaceAnalysis: { name: 'İşyeri analizi', fields, values: { ...kinds, ...results } } },
};
