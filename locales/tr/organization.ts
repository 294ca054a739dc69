import type { organization as english } from '../en/organization';

const hazardClasses = { low: 'Az tehlikeli', hazardous: 'Tehlikeli', veryHazardous: 'Çok tehlikeli' };
const unitTypes = { department: 'Bölüm', branch: 'Şube', annex: 'Eklenti' };

const fields = {
  name: 'Ticari unvan',
  taxOffice: 'Vergi dairesi',
  taxNo: 'Vergi numarası',
  sgkNo: 'SGK işyeri sicil numarası',
  hazardClass: 'Tehlike sınıfı',
  phone: 'Telefon',
  email: 'E-posta',
  address: 'Açık adres',
  district: 'İlçe',
  province: 'İl',
};

const unitFields = {
  name: 'Ad',
  type: 'Tür',
  parentId: 'Bağlı olduğu birim',
  hazardClass: fields.hazardClass,
  sgkNo: fields.sgkNo,
};

export const organization: typeof english = {
  profile: {
    title: 'İşletme profili',
    summary: 'Vergi, SGK ve iletişim',
    edit: 'Profili düzenle',
    registration: 'Vergi ve sosyal güvenlik',
    contact: 'İletişim',
  },
  onboarding: {
    title: 'İşletmenizi kurun',
    step: 'Adım {{step}}/2',
    welcome: 'Baret’e hoş geldiniz',
    nameIntroduction: 'İşletmenizin raporlarda görünecek unvanıyla başlayın.',
    profileIntroduction: 'Elinizdeki bilgileri girin. Kalanını sonra ekleyebilirsiniz.',
    finish: 'Tamamla',
  },
  setup: {
    profileTitle: 'İşletme profilini tamamlayın',
    profileDescription: 'Vergi, SGK ve iletişim bilgileri',
    unitTitle: 'İlk bölümünüzü ekleyin',
    unitDescription: 'Çalışanlar ve kayıtlar birimlere bağlıdır',
  },
  unit: { add: 'Birim ekle', edit: 'Birimi düzenle', inheritedHint: 'İşletmeyle aynıysa boş bırakın.' },
  unitTypeHints: {
    department: 'Üretim ya da depo gibi, işyerinin bir parçası.',
    branch: 'Kendi sicil numarası olabilen ayrı bir işyeri.',
    annex: 'Yemekhane ya da avlu gibi, işyerine bağlı bir yer.',
  },
  hazardClasses,
  unitTypes,
  fields,
  unitFields,
  records: {
    organization: { name: 'İşletme profili', fields, values: hazardClasses },
    unit: { name: 'Birim', fields: unitFields, values: { ...unitTypes, ...hazardClasses } },
    member: { name: 'Kullanıcı' },
  },
  errors: {
    admin_restricted: 'Yönetici tüm işletmeden sorumludur ve bir firmaya bağlı olamaz.',
    already_member: 'Bu kişi zaten davet edilmiş.',
    last_admin: 'İşletmede en az bir etkin yönetici olmalıdır.',
    member_not_invited: 'Bu davet artık açık değil.',
    unit_cycle: 'Bir birim kendi altına taşınamaz.',
    unit_has_children: 'Bu birimin alt birimleri var. Önce onları taşıyın ya da silin.',
    unit_has_people: 'Bu birimde kayıtlı çalışanlar var. Önce onları başka bir birime taşıyın.',
    unit_has_records: 'Bu birime bağlı kayıtlar var. Önce onları başka bir birime taşıyın.',
    unit_in_scope: 'Bir kullanıcının erişimi bu birimle sınırlı. Önce erişimini değiştirin.',
    unit_too_deep: 'Birimler en fazla 20 düzey iç içe olabilir.',
  },
};
