import type { health as english } from '../en/health';

export const health: typeof english = {
  errors: {
    examination_in_future: 'Muayene tarihi ileri bir tarih olamaz.',
    next_examination_too_early: 'Sonraki muayene bu muayeneden önce olamaz.',
    physician_self_appointed: 'Bu rol tıbbi notları okuduğu için kendinizi işyeri hekimi yapamazsınız.',
  },
  notificationCategories: { medicalAccess: 'Tıbbi notlara yeni erişimler' },
  records: {
    examination: {
      name: 'Sağlık muayenesi',
      fields: {
        personId: 'Çalışan',
        kind: 'Muayene türü',
        examinedAt: 'Muayene tarihi',
        result: 'Sonuç',
        restrictions: 'Çalışma kısıtları',
        nextDueAt: 'Sonraki muayene',
      },
      values: {
        preEmployment: 'İşe giriş',
        periodic: 'Periyodik',
        returnToWork: 'İşe dönüş',
        fit: 'Elverişli',
        fitWithRestrictions: 'Şartlı elverişli',
        unfit: 'Elverişli değil',
      },
    },
    medicalNote: {
      name: 'Tıbbi not',
      fields: { personId: 'Çalışan', notedAt: 'Tarih', text: 'Bulgular', fileUrls: 'Tetkik sonuçları ve raporlar' },
    },
  },
};
