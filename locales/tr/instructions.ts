import type { instructions as english } from '../en/instructions';

const fields = {
  title: 'Başlık',
  fileUrl: 'Talimat metni',
  unitId: 'Geçerli olduğu birim',
  personId: 'Çalışan',
  personIds: 'Çalışanlar',
  acknowledgedAt: 'Tebliğ zamanı',
};

export const instructions: typeof english = {
  title: 'Talimatlar',
  detailTitle: 'Talimat',
  add: 'Talimat ekle',
  edit: 'Talimatı düzenle',
  search: 'Talimat ara',
  count_one: '{{count}} talimat',
  count_other: '{{count, number}} talimat',
  emptyTitle: 'Henüz talimat yok',
  emptyMessage: 'Çalışma ya da İSG talimatını PDF’iyle ekleyin, sonra kimlere tebliğ edildiğini kaydedin.',
  personEmptyMessage: 'Bu çalışanın birimine ve tüm şirkete ait talimatlar burada görünür.',
  unitHint: 'Bu birimdeki ve alt birimlerdeki herkese tebliğ edilmesi beklenir.',
  revisionHint: 'Dosya değişse de tebliğ kayıtları kalır. Revizyonu yeni talimat olarak ekleyin.',
  deleteMessage: '“{{title}}” ve tüm tebliğ kayıtları herkes için silinir.',
  progress: '{{acknowledged, number}} / {{total, number}} kişiye tebliğ edildi',
  pendingCount: '{{count, number}} kişi kaldı',
  complete: 'Tamamlandı',
  pending: 'Bekleyen',
  pendingTitle: 'Tebliğ bekleyenler',
  acknowledged: 'Tebliğ edilen',
  acknowledgedOn: 'Tebliğ {{date}}',
  recordedBy: 'Kaydeden: {{name}}',
  record_one: 'Tebliği kaydet',
  record_other: '{{count}} kişiye tebliği kaydet',
  recorded: 'Tebliğ kaydedildi',
  withdraw: 'Tebliği geri al',
  withdrawTitle: 'Tebliğ kaydı geri alınsın mı?',
  withdrawMessage: '{{name}} yeniden tebliğ bekleyenler arasında görünür.',
  emptyRecipients: {
    pending: { title: 'Bekleyen kimse yok', message: 'Birime sonradan katılanlar burada görünür.' },
    acknowledged: {
      title: 'Henüz tebliğ kaydı yok',
      message: '“Bekleyen” listesinde talimatı okuyanları işaretleyin.',
    },
  },
  fields,
  records: {
    instruction: {
      name: 'Talimat',
      fields,
      events: { acknowledge: 'Tebliğ edildi', withdrawAcknowledgement: 'Tebliğ geri alındı' },
    },
    acknowledgement: { name: 'Tebliğ kaydı', fields },
  },
};
