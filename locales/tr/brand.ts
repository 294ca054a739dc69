import type { brand as english } from '../en/brand';

const fields = {
  logoUrl: 'Logo',
  accentColor: 'Vurgu rengi',
  displayName: 'Antetteki ad',
  headerText: 'Adın altındaki satırlar',
  footerText: 'Alt bilgi',
};

const trademarkFields = {
  name: 'Marka',
  registrationNo: 'Tescil numarası',
  classes: 'Sınıflar',
  filedAt: 'Başvuru tarihi',
  renewalAt: 'Yenileme tarihi',
  notes: 'Notlar',
};

export const brand: typeof english = {
  title: 'Antet',
  summary: 'Logo ve vurgu rengi',
  introduction: 'Tüm raporlar ve sertifikalar bu antetle basılır.',
  edit: 'Anteti düzenle',
  sample: { title: 'Örnek rapor', share: 'Örnek PDF paylaş' },
  logoFile: 'Dosya',
  logoPhoto: 'Fotoğraf',
  colorCode: 'Renk kodu',
  colorCodeError: 'Bir renk seçin ya da #2e78b7 gibi bir kod yazın.',
  colors: {
    blue: 'Mavi',
    teal: 'Petrol yeşili',
    green: 'Yeşil',
    orange: 'Turuncu',
    red: 'Kırmızı',
    purple: 'Mor',
    grey: 'Gri',
  },
  fields,
  trademarkFields,
  hints: {
    logoUrl: 'PNG dosyasının saydam zemini korunur.',
    displayName: 'Boş bırakırsanız ticari unvan yazılır.',
    headerText: 'Boş bırakırsanız işletmenin adresi ve iletişim bilgileri yazılır.',
    classes: 'Mal ve hizmet sınıfları; örneğin 1, 2, 35.',
  },
  trademarks: {
    title: 'Tescilli markalar',
    detailTitle: 'Tescilli marka',
    count_one: '{{count}} marka',
    count_other: '{{count}} marka',
    dueCount: '{{count}} yenileme',
    search: 'Marka ara',
    add: 'Marka ekle',
    edit: 'Markayı düzenle',
    classList: 'Sınıf {{classes}}',
    renewal: 'Yenileme',
    renew: 'Yenilendi olarak işaretle',
    renewMessage: 'Yenileme başvurusunu yaptıktan sonra onaylayın. Sonraki yenileme tarihi {{date}} olur.',
    emptyTitle: 'Henüz marka yok',
    emptyMessage: 'Tescilli markalarınızı ekleyin; Baret her yenilemeden önce hatırlatır.',
  },
  records: { brand: { name: 'Antet', fields }, trademark: { name: 'Tescilli marka', fields: trademarkFields } },
  errors: { logo_invalid: 'En fazla 2 MB boyutunda bir PNG ya da JPEG görseli seçin.' },
};
