import type { organization as english } from '../en/organization';
import { modules } from './modules';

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
  naceCode: 'NACE kodu',
  timeZone: 'Saat dilimi',
  specialistUserId: 'İSG uzmanı',
  physicianUserId: 'İşyeri hekimi',
  modules: 'Modüller',
  signatureModules: 'İmza istenen modüller',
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
    naceCodeHint: 'Vergi levhanızdaki 6 haneli faaliyet kodu.',
    timeZoneHint: 'Terminler ve hatırlatmalar bu şehrin saatine göre işler.',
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
    teamTitle: 'İSG ekibinizi atayın',
    teamDescription: 'İSG uzmanı ve işyeri hekimi',
  },
  team: {
    title: 'İSG ekibiniz',
    assign: 'Atama yap',
    empty: 'Henüz İSG uzmanı ya da işyeri hekimi atanmadı.',
    introduction: 'Telefon numaraları ve e-posta adresleriyle birlikte herkesin panelinde görünürler.',
    duties: { specialist: 'İSG uzmanı', physician: 'İşyeri hekimi' },
    invite: { specialist: 'Uzman davet et', physician: 'Hekim davet et' },
  },
  timeZoneCities: { Istanbul: 'İstanbul', London: 'Londra', Bucharest: 'Bükreş', Moscow: 'Moskova', Algiers: 'Cezayir', Cairo: 'Kahire', Nicosia: 'Lefkoşa', Riyadh: 'Riyad', Baku: 'Bakü', Tashkent: 'Taşkent' },
  unit: {
    treeTitle: 'Organizasyon',
    count_one: '{{count}} birim',
    count_other: '{{count}} birim',
    emptyTitle: 'Henüz birim yok',
    emptyMessage: 'Çalışanlar ve kayıtlar şubelere, bölümlere ve eklentilere bağlanır.',
    expand: 'Genişlet: {{name}}',
    collapse: 'Daralt: {{name}}',
    addBelow: 'Alt birim ekle',
    rename: 'Adını değiştir ya da düzenle',
    move: 'Taşı',
    moveTitle: '{{name}} nereye taşınsın?',
    moved: 'Taşındı',
    topLevel: 'En üst düzey',
    deleteTitle: 'Bu birim silinsin mi?',
    refusalTitle: '{{name}} silinemiyor',
    refusalLinks: { unit_has_children: 'Alt birimleri göster', unit_has_people: 'Personeli göster', unit_has_records: 'Kayıtları göster', unit_in_scope: 'Kullanıcıları göster' },
    children: 'Alt birimler',
    records: 'Kayıtlar',
    recordsSummary: 'Bu birime bağlı tüm kayıtlar',
    noRecordsTitle: 'Gösterilecek kayıt yok',
    noRecordsMessage: 'Kapalı modüllerin kayıtları ve rolünüzün göremediği kayıtlar listelenmez.',
 add: 'Birim ekle', edit: 'Birimi düzenle', inheritedHint: 'İşletmeyle aynıysa boş bırakın.' },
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
    organization: { name: 'İşletme profili', fields, values: { ...hazardClasses, ...modules.names }, events: { configureModule: 'Modüller değişti' } },
    unit: { name: 'Birim', fields: unitFields, values: { ...unitTypes, ...hazardClasses } },
  },
  errors: {
    unit_cycle: 'Bir birim kendi altına taşınamaz.',
    unit_has_children: 'Bu birimin alt birimleri var. Önce onları taşıyın ya da silin.',
    unit_has_people: 'Bu birimde kayıtlı çalışanlar var. Önce onları başka bir birime taşıyın.',
    unit_has_records: 'Bu birime bağlı kayıtlar var. Önce onları başka bir birime taşıyın.',
    unit_in_scope: 'Bir kullanıcının erişimi bu birimle sınırlı. Önce erişimini değiştirin.',
    unit_too_deep: 'Birimler en fazla 20 düzey iç içe olabilir.',
  },
};
