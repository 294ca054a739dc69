import type { workPlan as english } from '../en/workPlan';

const fields = { title: 'Faaliyet', year: 'Yıl', month: 'Ay', unitId: 'Birim', notes: 'Notlar' };

export const workPlan: typeof english = {
  title: 'Yıllık çalışma planı',
  reportTitle: '{{year}} TMGD çalışma planı',
  monthTitle: '{{month}} çalışma planı',
  add: 'Faaliyet ekle',
  edit: 'Faaliyeti düzenle',
  progress: '{{done}}/{{total}} tamamlandı',
  noPlan: 'Henüz plan yok',
  overdue: 'Gecikti',
  overdueCount: '{{count}} geciken',
  doneLabel: 'Tamamlandı: {{title}}',
  status: 'Durum',
  statuses: { planned: 'Planlandı', done: 'Tamamlandı' },
  employer: 'İşletme yetkilisi',
  showYear: 'Tüm yılı göster',
  emptyMonth: 'Bu ay için planlanan faaliyet yok.',
  emptyTitle: '{{year}} için henüz plan yok',
  emptyMessage: 'Bir TMGD’nin on iki olağan faaliyetiyle başlayıp uyarlayın veya kendi faaliyetlerinizi ekleyin.',
  emptyReadOnlyMessage: 'Danışmanınız planı hazırladığında burada görünür.',
  useStarter: 'Hazır planı kullan',
  copyYear: '{{year}} planını kopyala',
  starterItems: {
    inventory: 'Envanter ve sınıflandırmaların güncellenmesi',
    annualReport: 'Geçen yılın faaliyet raporunun hazırlanması',
    awarenessTraining: 'ADR farkındalık eğitimi',
    storageAudit: 'Depolama alanlarının denetimi',
    vehicleAudit: 'Araç ve teçhizat denetimi',
    safetyDataSheets: 'Güvenlik bilgi formlarının kontrolü',
    loadingAudit: 'Yükleme ve boşaltma denetimi',
    packaging: 'Ambalaj, etiket ve işaret kontrolü',
    emergencyDrill: 'Döküntü tatbikatı',
    driverDocuments: 'SRC5 ve taşıt uygunluk belgelerinin kontrolü',
    securityPlan: 'Güvenlik planı ve yazılı talimatların kontrolü',
    nextPlan: 'Gelecek yılın çalışma planının hazırlanması',
  },
  fields,
  records: {
    workPlanItem: {
      name: 'Çalışma planı faaliyeti',
      fields,
      events: { complete: 'Tamamlandı', reopen: 'Yeniden açıldı' },
    },
  },
};
