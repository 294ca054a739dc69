import type { materials as english } from '../en/materials';
import { hazmat } from './hazmat';

const fields = {
  tradeName: 'Ticari adı',
  unitId: 'Birim',
  storageLocation: 'Depolama yeri',
  storedQuantity: 'Stok miktarı',
  storedQuantityUnit: 'Ölçü birimi',
  safetyDataSheetUrl: 'Güvenlik bilgi formu',
  safetyDataSheetReviewAt: 'Sonraki kontrol',
};

export const materials: typeof english = {
  title: 'Madde envanteri',
  detailTitle: 'Tehlikeli madde',
  add: 'Madde ekle',
  edit: 'Maddeyi düzenle',
  declare: 'Sevkiyat bildir',
  search: 'Ad veya UN numarası ara',
  count_one: '{{count}} madde',
  count_other: '{{count, number}} madde',
  storage: 'Depolama',
  transport: 'Taşıma',
  sheetDue: 'GBF gerekli',
  sheetDueCount: '{{count}} GBF',
  sheetMissing: 'Güvenlik bilgi formu yok',
  sheetMissingMessage: 'Bu maddenin güvenlik bilgi formu yok.',
  sheetOverdue: 'GBF kontrolü gecikti',
  sheetOffline: 'Telefonda, çevrimdışı okunabilir',
  sheetNotDownloaded: 'Henüz telefonda değil. Bağlantı gelince indirilir.',
  emptyTitle: 'Henüz madde yok',
  emptyMessage:
    'Tehlikeli maddelerinizi güvenlik bilgi formlarıyla ekleyin. Bilgileri taşıma bildirimlerine hazır gelir.',
  fields,
  records: {
    material: { name: 'Tehlikeli madde', fields: { ...hazmat.fields, ...fields }, values: hazmat.physicalStates },
  },
};
