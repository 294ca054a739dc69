import type { modules as english } from '../en/modules';

export const modules: typeof english = {
  title: 'Modül ayarları',
  enabledCount: '{{count}} modül açık',
  names: {
    safety: 'İş güvenliği',
    hazmat: 'Tehlikeli madde',
    hr: 'İnsan kaynakları',
    approvals: 'Personel onayları',
    health: 'İş sağlığı',
    brand: 'Marka yönetimi',
  },
  descriptions: {
    safety: 'Riskler, eğitimler ve olaylar',
    hazmat: 'Maddeler ve sevkiyatlar',
    hr: 'İlanlar, adaylar ve teklifler',
    approvals: 'İşe alım, teklif ve işten çıkış',
    health: 'Muayeneler ve işe uygunluk',
    brand: 'Antet ve tescilli markalar',
  },
  alwaysOn: 'Personel, görevler ve panel her zaman açıktır.',
  disable: 'Modülü kapat',
  disableTitle: '{{name}} modülü kapatılsın mı?',
  disableMessage: 'Modül herkesin uygulamasından kalkar. Kayıtları saklanır ve yeniden açtığınızda geri gelir.',
  disableApprovalsMessage:
    'İşe alım, teklif ve işten çıkışlar onay beklemeden hemen geçerli olur. Önceki kararlar saklanır.',
  signatureTitle: 'Onaylarda imza iste',
  signatures: { approvals: 'İşe alım ve işten çıkış', hr: 'İş teklifleri', safety: 'Risk analizleri' },
  signatureNote:
    'Ekrana atılan imza şirket içi onayı belgeler; 5070 sayılı Kanun kapsamında güvenli elektronik imza değildir.',
};
