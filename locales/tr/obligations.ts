import type { obligations as english } from '../en/obligations';

const emergencyRegulation = 'İşyerlerinde Acil Durumlar Hakkında Yönetmelik';
const documentProgress = '{{actual}} / {{required}} güncel';
const appointmentProgress = '{{actual, number}} görevli, {{required, number}} gerekli';
const minuteProgress = 'Bu ay {{actual, number}} / {{required, number}} dakika';
const team = {
  progress: appointmentProgress,
  rule: 'Her {{employeesPerTeamMember}} çalışana bir destek elemanı',
  source: emergencyRegulation,
};

export const obligations: typeof english = {
  title: 'Yasal yükümlülükler',
  description: 'Mevzuatın istedikleri',
  details: 'Ayrıntılar',
  employeeCount_one: '{{count}} çalışan',
  employeeCount_other: '{{count, number}} çalışan',
  metCount: '{{met}} / {{all}} tamam',
  pendingCount: '{{pending}} tanesi bu ay tamamlanmalı',
  missingCount: '{{count}} eksik',
  noneMissing: 'Eksik yok',
  validUntil: 'son gün {{date}}',
  expiredOn: '{{date}} tarihinde doldu',
  statuses: { met: 'Tamam', pending: 'Bu ay içinde', missing: 'Eksik' },
  partialScope: 'Bu işyerinin bir bölümüne erişiminiz var. Yalnızca sizin birimleriniz sayılır.',
  noHazardClass:
    'Tehlike sınıfı seçilmedi. Ekip sayıları ve hizmet süreleri hesaplanmadı; yenileme süreleri daha kısa olabilir.',
  noEmployees: 'Bu işyerinde henüz çalışan yok. Yükümlülüklerin çoğu çalışan sayısına bağlıdır.',
  emptyTitle: 'Gösterilecek yükümlülük yok',
  emptyMessage: 'İşyerinde çalışan varsa ve İSG ya da sağlık modülü açıksa burada görünür.',
  disclaimer: '{{month}} itibarıyla 6331 sayılı Kanun ve yönetmeliklerine dayanır. Hukuki görüş değildir.',
  kinds: {
    riskAnalysis: {
      title: 'Risk değerlendirmesi',
      progress: documentProgress,
      rule: 'Onaylı olmalı; en geç {{riskReviewYears}} yılda bir yenilenir',
      source: '6331 sayılı Kanun, md. 10',
    },
    emergencyPlan: {
      title: 'Acil durum planı',
      progress: documentProgress,
      rule: 'En geç {{riskReviewYears}} yılda bir yenilenir',
      source: '6331 sayılı Kanun, md. 11',
    },
    drill: {
      title: 'Tatbikat',
      progress: documentProgress,
      rule: 'En geç {{drillIntervalMonths}} ayda bir',
      source: emergencyRegulation,
    },
    firefightingTeam: { ...team, title: 'Söndürme ekibi' },
    rescueTeam: { ...team, title: 'Kurtarma ekibi' },
    protectionTeam: { ...team, title: 'Koruma ekibi' },
    firstAidTeam: {
      title: 'İlkyardımcılar',
      progress: appointmentProgress,
      rule: 'Her {{employeesPerFirstAider}} çalışana bir ilkyardımcı',
      source: 'İlkyardım Yönetmeliği',
    },
    employeeRepresentative: {
      title: 'Çalışan temsilcileri',
      progress: appointmentProgress,
      rule: 'Çalışan sayısına göre belirlenir',
      source: '6331 sayılı Kanun, md. 20',
    },
    safetyCommitteeMember: {
      title: 'İSG kurulu',
      progress: 'Zorunlu · atanan üye: {{actual}}',
      rule: '{{committeeMinEmployeeCount}} ve daha fazla çalışanı olan işyerlerinde',
      source: '6331 sayılı Kanun, md. 22',
    },
    basicTraining: {
      title: 'Temel İSG eğitimi',
      progress: '{{actual, number}} / {{required, number}} çalışanın eğitimi geçerli',
      rule: 'Her çalışan için, en geç {{trainingRenewalYears}} yıl arayla',
      source: '6331 sayılı Kanun, md. 17',
    },
    examination: {
      title: 'Sağlık muayeneleri',
      progress: '{{actual, number}} / {{required, number}} çalışanın muayenesi geçerli',
      rule: 'Her çalışan için, en geç {{examinationYears}} yıl arayla',
      source: '6331 sayılı Kanun, md. 15',
    },
    specialistMinutes: {
      title: 'İSG uzmanı süresi',
      progress: minuteProgress,
      rule: 'Çalışan başına ayda {{specialistMinutesPerEmployee}} dakika',
      source: 'İş Güvenliği Uzmanları Yönetmeliği',
    },
    physicianMinutes: {
      title: 'İşyeri hekimi süresi',
      progress: minuteProgress,
      rule: 'Çalışan başına ayda {{physicianMinutesPerEmployee}} dakika',
      source: 'İşyeri Hekimi Yönetmeliği',
    },
  },
  previousMonthShort: 'geçen ay da eksik kaldı',
};
