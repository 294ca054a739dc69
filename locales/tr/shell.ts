import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  organizations: 'İşletmeler',
  newOrganization: 'Yeni işletme',
  modulesTitle: 'Modüller',
  moduleGoneTitle: 'Bu modül kullanılamıyor',
  moduleGoneMessage: 'Modül kapatılmış ya da rolünüz değişmiş.',
  modules: {
    safety: { title: 'İş güvenliği', description: 'Riskler, denetimler ve olaylar' },
    hazmat: { title: 'Tehlikeli madde', description: 'Maddeler ve sevkiyatlar' },
    personnel: { title: 'Personel', description: 'Özlük dosyaları ve yeterlilikler' },
    hr: { title: 'İnsan kaynakları', description: 'İlanlar ve adaylar' },
    health: { title: 'İş sağlığı', description: 'Muayeneler ve işe uygunluk' },
    organization: { title: 'İşletme', description: 'Profil ve organizasyon' },
  },
  fieldEntry: {
    title: 'Saha kaydı',
    subtitle: 'İnternet olmadan da çalışır',
    drafts: 'Taslaklar',
    recent: 'Son kayıtlarınız',
    emptyTitle: 'Henüz kayıt yok',
    emptyMessage: 'Sahada girdiğiniz kayıtlar burada görünür.',
  },
  insecureServer: {
    title: 'Baret güvenli bağlantı kuramıyor',
    message:
      'Bu sürümde güvenli (https://) bir sunucu adresi yok; bu yüzden hiçbir veri gönderilmez. Yöneticinizden yeni bir sürüm isteyin.',
  },
  failure: { title: 'Baret bir sorunla karşılaştı', message: 'Kaydettiğiniz her şey bu telefonda duruyor.' },
};
