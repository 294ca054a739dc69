import type { auditLog as english } from '../en/auditLog';

export const auditLog: typeof english = {
  title: 'İşlem kayıtları',
  summary: 'Kim neyi değiştirdi',
  emptyTitle: 'Henüz işlem kaydı yok',
  emptyMessage: 'İşletmenizin kayıtlarında yapılan her değişiklik burada görünür.',
  offlineMessage: 'İşlem kayıtları sunucudan okunur. Bağlantı gelince yüklenir.',
  hiddenRecord: 'Ayrıntılar gizli',
  changed: 'değişti',
  itemsAdded: '{{items}} eklendi',
  itemsRemoved: '{{items}} çıkarıldı',
  otherEvent: 'Güncellendi',
  commonEvents: {
    create: 'Oluşturuldu',
    update: 'Düzenlendi',
    delete: 'Silindi',
    discardEdit: 'Sonraki düzenleme geçerli oldu',
  },
  filters: {
    title: 'Filtreler',
    actor: 'Kullanıcı',
    anyActor: 'Herkes',
    recordType: 'Kayıt türü',
    anyRecordType: 'Tüm türler',
    lastDate: 'Şu tarihe kadar',
    anyDate: 'Tüm günler',
  },
  history: {
    title: 'Geçmiş',
    showEarlier: 'Öncekileri göster',
    offline: 'Geçmişin tamamı bağlantı gelince yüklenir.',
    loadFailed: 'Geçmişin tamamı yüklenemedi.',
  },
};
