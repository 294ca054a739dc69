import type { portfolio as english } from '../en/portfolio';

export const portfolio: typeof english = {
  title: 'Portföy',
  search: 'İşletme ara',
  organizationCount_one: '{{count}} işletme',
  organizationCount_other: '{{count}} işletme',
  missingCount_one: '{{count}} yükümlülük eksik',
  missingCount_other: '{{count}} yükümlülük eksik',
  noneMissing: 'Eksik yükümlülük yok',
  overdueActions_one: '{{count}} geciken DÖF',
  overdueActions_other: '{{count, number}} geciken DÖF',
  expiredTrainings_one: '{{count}} süresi dolan eğitim',
  expiredTrainings_other: '{{count, number}} süresi dolan eğitim',
  overdueAudits_one: '{{count}} geciken denetim',
  overdueAudits_other: '{{count, number}} geciken denetim',
  overdueMeasurements_one: '{{count}} geciken ölçüm',
  overdueMeasurements_other: '{{count, number}} geciken ölçüm',
  owedMinutes: 'Bu ay kalan hizmet süresi',
};
