import type { health as english } from '../en/health';

const fields = {
  personId: 'Çalışan',
  kind: 'Muayene türü',
  examinedAt: 'Muayene tarihi',
  result: 'Sonuç',
  restrictions: 'Çalışma kısıtları',
  nextDueAt: 'Sonraki muayene',
};
const noteFields = {
  personId: 'Çalışan',
  notedAt: 'Tarih',
  text: 'Bulgular',
  fileUrls: 'Tetkik sonuçları ve raporlar',
};
const kinds = {
  preEmployment: 'İşe giriş muayenesi',
  periodic: 'Periyodik muayene',
  returnToWork: 'İşe dönüş muayenesi',
};
const results = { fit: 'Elverişli', fitWithRestrictions: 'Şartlı elverişli', unfit: 'Elverişli değil' };

export const health: typeof english = {
  title: 'Sağlık muayeneleri',
  tab: 'Sağlık',
  add: 'Yeni muayene',
  addHint: 'Sonuç ve sonraki tarih',
  edit: 'Muayeneyi düzenle',
  examinations: 'Muayeneler',
  examinedOn: 'Son muayene: {{date}}',
  dueOn: 'En geç {{date}}',
  neverExamined: 'Muayenesi yok',
  neverExaminedMessage: 'İşyeri hekimi bir muayene kaydettiğinde işe uygunluk durumu burada görünür.',
  superseded: 'Bunun yerine {{date}} tarihli muayene geçerlidir.',
  openNewest: 'Muayeneyi aç',
  restrictionsHint: 'Bunu yöneticiler okur. Çalışanın yapmaması gereken işleri yazın, tanıyı yazmayın.',
  intervalHint_one: 'Bu tehlike sınıfında en geç yılda bir tekrarlanır.',
  intervalHint_other: 'Bu tehlike sınıfında en geç {{count}} yılda bir tekrarlanır.',
  fields,
  kinds,
  results,
  shortResults: { fit: 'Elverişli', fitWithRestrictions: 'Şartlı', unfit: 'Elverişsiz' },
  tiles: { due: 'Muayenesi gelenler', restricted: 'Çalışma kısıtları', all: 'Tüm çalışanlar' },
  categories: { due: 'Zamanı gelen', restricted: 'Kısıtlı', all: 'Tümü', candidates: 'Adaylar' },
  empty: {
    due: {
      title: 'Muayenesi gelen yok',
      message: 'Herkes muayene edilmiş; önümüzdeki {{days}} günde süresi dolan muayene yok.',
    },
    restricted: {
      title: 'Çalışma kısıtı yok',
      message: 'Elverişli olmayan veya şartlı elverişli çalışanlar burada görünür.',
    },
    all: { title: 'Henüz çalışan yok', message: 'Personel bölümüne eklenen çalışanlar burada görünür.' },
  },
  note: {
    title: 'Tıbbi not',
    section: 'Tıbbi notlar',
    add: 'Not ekle',
    new: 'Yeni tıbbi not',
    edit: 'Tıbbi notu düzenle',
    dated: '{{date}} tarihli not',
    none: 'Henüz not yok',
    confidential: 'Notları ve eklerini yalnızca işyeri hekimleri görür. Yöneticiler göremez.',
    file: 'Ek {{number}}',
    fields: noteFields,
  },
  report: {
    share: 'Uygunluk raporunu paylaş',
    title: 'İşe uygunluk raporu',
    opinion: 'Kanaat ve sonuç',
    statements: {
      fit: 'Yukarıda bilgileri verilen çalışan muayene edilmiş olup görevinde çalışmaya elverişlidir.',
      fitWithRestrictions:
        'Yukarıda bilgileri verilen çalışan muayene edilmiş olup aşağıdaki kısıtlara uyulması şartıyla çalışmaya elverişlidir.',
      unfit: 'Yukarıda bilgileri verilen çalışan muayene edilmiş olup görevinde çalışmaya elverişli değildir.',
    },
    notice: 'Bu rapor tanı veya tetkik sonucu içermez. Bunlar işyeri hekimi tarafından gizli tutulur.',
  },
  errors: {
    examination_in_future: 'Muayene tarihi ileri bir tarih olamaz.',
    next_examination_too_early: 'Sonraki muayene bu muayeneden önce olamaz.',
    physician_self_appointed: 'Bu rol tıbbi notları okuduğu için kendinizi işyeri hekimi yapamazsınız.',
  },
  notificationCategories: { medicalAccess: 'Tıbbi notlara yeni erişimler' },
  records: {
    examination: { name: 'Sağlık muayenesi', fields, values: { ...kinds, ...results } },
    medicalNote: { name: 'Tıbbi not', fields: noteFields },
  },
};
