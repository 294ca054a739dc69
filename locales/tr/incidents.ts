import type { incidents as english } from '../en/incidents';

const types = { nearMiss: 'Ramak kala', accident: 'İş kazası' };

const fields = {
  type: 'Tür',
  description: 'Ne oldu?',
  occurredAt: 'Zaman',
  unitId: 'Birim',
  photoUrls: 'Fotoğraflar',
  lat: 'Enlem',
  lng: 'Boylam',
  lostDays: 'Kayıp iş günü',
};

export const incidents: typeof english = {
  title: 'Olaylar',
  detailTitle: 'Olay',
  report: 'Olay bildir',
  edit: 'Bildirimi düzenle',
  save: 'Bildirimi kaydet',
  search: 'Olaylarda ara',
  thisMonth: 'Bu ay {{count}}',
  reportedBy: 'Bildiren',
  emptyTitle: 'Henüz olay yok',
  emptyMessage: 'Ramak kala olayları ve iş kazaları bildirildiği anda burada görünür.',
  types,
  typeHints: { nearMiss: 'Yaralanan olmadı', accident: 'Yaralanan var' },
  fields,
  records: { incident: { name: 'Olay', fields, values: types } },
};
