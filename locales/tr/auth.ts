import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'İş e-postası',
  password: 'Şifre',
  signIn: {
    title: 'Baret’e giriş yapın',
    tagline: 'İş güvenliği ve çalışanlarınız tek yerde.',
    submit: 'Giriş yap',
    requestCode: 'Tek kullanımlık kod gönder',
    firstTime: 'İlk girişiniz mi, şifrenizi mi unuttunuz?\nE-postanızı yazıp kod isteyin.',
    footnote: 'Hesaplar davetle açılır.\nErişim için yöneticinize başvurun.',
    sessionEnded: 'Oturumunuz sona erdi. Gönderilmemiş kayıtlarınız duruyor; yeniden giriş yapınca gönderilecek.',
  },
  code: {
    title: 'E-postanıza bakın',
    subtitle: '{{email}} adresine 6 haneli bir kod gönderdik.',
    label: 'Tek kullanımlık kod',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi. Önceki kodlar artık geçersiz.',
    footnote: 'Kod 10 dakika içinde bir kez kullanılabilir.',
  },
  setPassword: {
    first: {
      title: 'Şifre belirleyin',
      subtitle: 'Bir dahaki sefere kod beklemeden giriş yapabilirsiniz.',
      skip: 'Şimdi değil',
    },
    reset: {
      title: 'Yeni şifre ister misiniz?',
      subtitle: 'Yeni şifre, diğer cihazlardaki oturumlarınızı kapatır.',
      skip: 'Şifrem aynı kalsın',
    },
    label: 'Yeni şifre',
    hint: 'En az 10 karakter.',
    submit: 'Şifreyi kaydet',
    saved: 'Şifre kaydedildi',
  },
  picker: { title: 'İşletme seçin', emptyTitle: 'İşletme yok' },
  firstSync: {
    title: 'Çevrimdışı kullanıma hazırlanıyor',
    message: 'Baret kayıtlarınızı bir kez indirir. Sonrasında internet olmadan da çalışır.',
    progress: 'İndirilen kayıt: {{recordCount}}',
  },
  signOut: {
    title: 'Çıkış yap',
    question: 'Baret’ten çıkış yapılsın mı?',
    message: 'İşletmenizin kayıtları bu telefondan kaldırılır. Yeniden giriş için bağlantı gerekir.',
    unsent_one:
      '{{count}} kayıt henüz gönderilmedi. Bu telefonda kalır; siz burada yeniden giriş yapana kadar kimse göremez.',
    unsent_other:
      '{{count}} kayıt henüz gönderilmedi. Bu telefonda kalır; siz burada yeniden giriş yapana kadar kimse göremez.',
  },
  errors: {
    no_access: 'Erişiminiz yok, yöneticinizle iletişime geçin',
    invalid_credentials: 'Şifre hatalı. Şifreniz yoksa ya da unuttuysanız tek kullanımlık kod isteyin.',
    invalid_code: 'Kod hatalı ya da süresi dolmuş. 5 hatalı denemeden sonra yeni kod gerekir.',
    wrong_password: 'Mevcut şifreniz doğrulanamadı. Tek kullanımlık kodla giriş yaparak sıfırlayabilirsiniz.',
    mail_unavailable: 'E-posta gönderilemedi. Birkaç dakika sonra yeniden deneyin.',
  },
};
