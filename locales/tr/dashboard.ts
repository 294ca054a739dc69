import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  title: 'Panel',
  score: 'Uygunluk puanı',
  levels: { green: 'İyi', amber: 'Geliştirilmeli', red: 'Kritik' },
  nothingOverdue: 'Geciken iş yok',
  itemsToClear_one: '100 puan için {{count}} işi tamamlayın',
  itemsToClear_other: '100 puan için {{count}} işi tamamlayın',
  counts: {
    overdueActions: 'Geciken DÖF',
    expiredTrainings: 'Süresi dolan eğitim',
    overdueAudits: 'Geciken denetim',
    overdueMeasurements: 'Geciken ölçüm',
  },
  fieldReports: {
    title: 'Sahadan son kayıtlar',
    period: 'Son {{days}} gün',
    audits: { pass: 'Denetim uygun', findings: 'Denetimde bulgu var' },
  },
  setup: { title: 'İşyerinizi hazırlayın', progress: '{{doneCount}} / {{stepCount}} tamam' },
};
