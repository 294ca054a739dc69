import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  language: 'Dil',
  languageHint: 'E-postalarınız ve bildirimleriniz de bu dilde gelir.',
  theme: 'Tema',
  themes: { system: 'Otomatik', light: 'Açık', dark: 'Koyu' },
  security: 'Güvenlik',
  name: { title: 'Adınızı değiştirin', label: 'Ad soyad', hint: 'Tüm işletmelerinizde bu adla görünürsünüz.' },
  password: {
    change: 'Şifreyi değiştir',
    set: 'Şifre belirle',
    summary: 'Diğer cihazlardaki oturumlar kapanır',
    current: 'Mevcut şifre',
  },
  devices: {
    title: 'Açık oturumlar',
    summary: 'Kayıp ya da eski telefonda oturumu kapatın',
    current: 'Bu telefon',
    unnamed: 'Bilinmeyen cihaz',
    signedInOn: 'Giriş: {{date}}',
    lastUsed: 'Son etkinlik: {{day}}',
    revoke: 'Oturumu kapat',
    revokeTitle: '{{name}} oturumu kapatılsın mı?',
    revokeMessage: 'Cihaz ilk bağlandığında işletmenizin kayıtları ondan silinir.',
    revoked: 'Cihazın oturumu kapatıldı',
  },
};
