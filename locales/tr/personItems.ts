import type { personItems as english } from '../en/personItems';

const qualificationFields = {
  personId: 'Çalışan',
  kind: 'Yeterlilik',
  number: 'Belge numarası',
  expiresAt: 'Geçerlilik tarihi',
};

const ppeFields = {
  personId: 'Çalışan',
  issues: 'Teslim alanlar',
  item: 'Donanım',
  issuedAt: 'Teslim tarihi',
  endedAt: 'Bitiş tarihi',
  replaceBy: 'Değişim tarihi',
};

export const personItems: typeof english = {
  needsAttention: 'İşlem gerekenler',
  qualification: {
    title: 'Yeterlilikler',
    add: 'Yeterlilik ekle',
    edit: 'Yeterliliği düzenle',
    renew: 'Yenilenen belgeyi ekle',
    search: 'Yeterlilik veya ad ara',
    valid: 'Geçerli',
    superseded: 'Yenilenenler',
    count_one: '{{count}} belge',
    count_other: '{{count, number}} belge',
    number: 'No: {{number}}',
    emptyTitle: 'Henüz yeterlilik yok',
    emptyMessage: 'Operatör ve mesleki yeterlilik belgeleri, kimin hangi işi yapabileceğini gösterir.',
    suggestions:
      'Forklift operatör belgesi|İlk yardımcı belgesi|Yüksekte çalışma belgesi|MYK mesleki yeterlilik belgesi',
    fields: qualificationFields,
  },
  ppeIssue: {
    title: 'KKD zimmetleri',
    tab: 'KKD',
    add: 'KKD zimmetle',
    edit: 'Zimmeti düzenle',
    renew: 'Yenisini zimmetle',
    search: 'Donanım veya ad ara',
    valid: 'Kullanımda',
    superseded: 'Değiştirilenler',
    ended: 'Geçmiş çalışma döneminden',
    count_one: '{{count}} donanım kullanımda',
    count_other: '{{count, number}} donanım kullanımda',
    issuedOn: 'Teslim {{date}}',
    replaceOn: 'Değişim {{date}}',
    emptyTitle: 'Henüz KKD zimmeti yok',
    emptyMessage: 'Teslim edilen baret, maske ve ayakkabıları kaydedin; değişim zamanı gelince hatırlatılsın.',
    suggestions: 'Baret|İş ayakkabısı|Koruyucu gözlük|İş eldiveni|Kulak koruyucu|Yarım yüz maskesi',
    fields: ppeFields,
  },
  errors: { replacement_before_issue: 'Teslim tarihinden önce olmayan bir tarih seçin.' },
  records: {
    qualification: { name: 'Yeterlilik', fields: qualificationFields },
    ppeIssue: { name: 'KKD zimmeti', fields: ppeFields, events: { end: 'İşten ayrılışla sona erdi' } },
  },
};
