import type { people as english } from '../en/people';

const statuses = { candidate: 'Aday', active: 'Aktif', terminationPending: 'Ayrılıyor', terminated: 'Ayrıldı' };

const fields = {
  fullName: 'Adı soyadı',
  nationalId: 'T.C. kimlik no',
  unitId: 'Birim',
  jobTitle: 'Görevi',
  hireDate: 'İşe giriş tarihi',
  birthDate: 'Doğum tarihi',
  phone: 'Telefon',
  email: 'E-posta',
  status: 'Durum',
  terminationDate: 'İşten çıkış tarihi',
};

export const people: typeof english = {
  title: 'Çalışanlar',
  fileTitle: 'Özlük dosyası',
  add: 'Çalışan ekle',
  edit: 'Çalışanı düzenle',
  search: 'Ad veya görev ara',
  count_one: '{{count}} kişi',
  count_other: '{{count, number}} kişi',
  export: 'Excel’e aktar',
  exporting: 'Excel dosyası hazırlanıyor…',
  employed: 'Çalışan',
  leavesOn: 'Çıkış tarihi {{date}}',
  emptyTitle: 'Henüz çalışan yok',
  emptyMessage: 'Elinizdeki Excel listesinden herkesi tek seferde aktarın ya da tek tek ekleyin.',
  emptyReadOnlyMessage: 'Birimlerinizin çalışanları, İK ekledikten sonra burada görünür.',
  setupTitle: 'Çalışanlarınızı ekleyin',
  setupDescription: 'Tek tek ya da Excel listesinden',
  nationalIdHolder: 'Bu kimlik numarası {{name}} adına kayıtlı.',
  candidateFileHolder:
    '{{name}} için işe alım talebiyle açılmış bir özlük dosyası var. Aynı kişiyse o dosya kullanılacak.',
  activatedFileHolder: '{{name}} bu arada çalışan olarak eklenmiş. Bu bilgiler o dosyaya kaydedilecek.',
  formerEmployeeHolder: '{{name}} daha önce burada çalışmış. Kaydederseniz eski özlük dosyasıyla yeniden işe alınır.',
  formerEmployeeNeedsHire:
    '{{name}} daha önce burada çalışmış. Yeniden işe almak için İnsan kaynakları’ndan işe alım talebi açın.',
  rehireTooEarly: 'İşten çıkış tarihinden ({{date}}) sonraki bir gün seçin.',
  missingRecipients_one: '{{count}} kişi listeden çıkarıldı: dosyası silinmiş veya birimlerinizin dışına taşınmış.',
  missingRecipients_other: '{{count}} kişi listeden çıkarıldı: dosyaları silinmiş veya birimlerinizin dışına taşınmış.',
  tabs: { identity: 'Kimlik', job: 'İş bilgileri' },
  picker: {
    selectedCount: '{{count, number}} kişi seçildi',
    selectAll: 'Tümünü seç',
    clear: 'Temizle',
    empty: 'Burada henüz çalışan yok.',
  },
  statuses,
  fields,
  errors: {
    national_id_taken: 'Bu kimlik numarası başka bir özlük dosyasında kayıtlı.',
    national_id_name_mismatch:
      'Bu kimlik numarası başka bir adla kayıtlı. Numarayı kontrol edin ya da önce o özlük dosyasını düzeltin.',
    hire_after_termination:
      'Bu tarih, işten çıkış tarihinden sonra. Yeniden işe almak için İnsan kaynakları’ndan işe alım talebi açın; bu modül kapalıysa “Çalışan ekle”yi kullanın.',
    hire_request_required:
      'Bu kişi daha önce burada çalışmış. Yeniden işe almak için İnsan kaynakları’ndan işe alım talebi açın.',
    rehire_too_early: 'İşten çıkış tarihinden sonraki bir gün seçin.',
  },
  records: {
    person: {
      name: 'Çalışan',
      fields,
      values: statuses,
      events: { changeEmployment: 'Durumu değişti', import: 'İçe aktarıldı' },
    },
    personIdentity: { name: 'Kimlik bilgileri', fields, events: { import: 'İçe aktarıldı' } },
  },
};
