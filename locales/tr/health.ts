import type { health as english } from '../en/health';

const fields = {
  personId: 'Çalışan',
  kind: 'Muayene türü',
  examinedAt: 'Muayene tarihi',
  result: 'Sonuç',
  restrictions: 'Çalışma kısıtları',
  nextDueAt: 'Sonraki muayene',
};
const noteFields = {
  personId: 'Çalışan',
  notedAt: 'Tarih',
  text: 'Bulgular',
  fileUrls: 'Tetkik sonuçları ve raporlar',
};
const kinds = {
  preEmployment: 'İşe giriş muayenesi',
  periodic: 'Periyodik muayene',
  returnToWork: 'İşe dönüş muayenesi',
};
const results = { fit: 'Elverişli', fitWithRestrictions: 'Şartlı elverişli', unfit: 'Elverişli değil' };

export const health: typeof english = {
  title: 'Sağlık muayeneleri',
  tab: 'Sağlık',
  add: 'Yeni muayene',
  addHint: 'Sonuç ve sonraki tarih',
  edit: 'Muayeneyi düzenle',
  examinations: 'Muayeneler',
  examinedOn: 'Son muayene: {{date}}',
  dueOn: 'En geç {{date}}',
  neverExamined: 'Muayenesi yok',
  neverExaminedMessage: 'İşyeri hekimi bir muayene kaydettiğinde işe uygunluk durumu burada görünür.',
  superseded: 'Bunun yerine {{date}} tarihli muayene geçerlidir.',
  openNewest: 'Muayeneyi aç',
  restrictionsHint: 'Bunu yöneticiler okur. Çalışanın yapmaması gereken işleri yazın, tanıyı yazmayın.',
  intervalHint_one: 'Bu tehlike sınıfında en geç yılda bir tekrarlanır.',
  intervalHint_other: 'Bu tehlike sınıfında en geç {{count}} yılda bir tekrarlanır.',
  fields,
  kinds,
  results,
  shortResults: { fit: 'Elverişli', fitWithRestrictions: 'Şartlı', unfit: 'Elverişsiz' },
  tiles: { due: 'Muayenesi gelenler', restricted: 'Çalışma kısıtları', all: 'Tüm çalışanlar' },
  categories: { due: 'Zamanı gelen', restricted: 'Kısıtlı', all: 'Tümü', candidates: 'Adaylar' },
  empty: {
    due: {
      title: 'Muayenesi gelen yok',
      message: 'Herkes muayene edilmiş; önümüzdeki {{days}} günde süresi dolan muayene yok.',
    },
    restricted: {
      title: 'Çalışma kısıtı yok',
      message: 'Elverişli olmayan veya şartlı elverişli çalışanlar burada görünür.',
    },
    all: { title: 'Henüz çalışan yok', message: 'Personel bölümüne eklenen çalışanlar burada görünür.' },
  },
  note: {
    title: 'Tıbbi not',
    section: 'Tıbbi notlar',
    add: 'Not ekle',
    new: 'Yeni tıbbi not',
    edit: 'Tıbbi notu düzenle',
    dated: '{{date}} tarihli not',
    none: 'Henüz not yok',
    confidential: 'Notu yalnızca yazan hekim ile notun devredildiği hekimler görür. Yöneticiler göremez.',
    file: 'Ek {{number}}',
    fields: noteFields,
  },
  access: {
    title: 'Not devri',
    summary: 'Tıbbi notlarınızı kimler okur',
    explanation:
      'Tıbbi notları yalnızca hekim devredebilir; yönetici devredemez. Ayrılmadan önce notlarınızı devredin; siz ayrıldıktan sonra da meslektaşınızda kalır.',
    emptyTitle: 'Tek işyeri hekimi sizsiniz',
    emptyMessage: 'Yönetici yeni bir hekim atadığında tıbbi notlarınızı buradan devredersiniz.',
    neededTitle: 'Diğer hekimlerin notları için devir gerekir',
    neededMessage: 'Başka bir hekimin bu çalışanla ilgili notu olabilir.',
    orphanedTitle: 'Devredilmemiş notlar var',
    orphanedMessage: 'Bu notların hekimi ayrılmış. Baret sunucunuzu işleten kişi notları size devredebilir.',
    otherNotes: 'Bu hekimde okuyamadığınız notlar var. Kendisinden devir isteyin.',
    lockedTitle: 'Önceki notlarınız kilitli',
    lockedHint: 'Notlar silinmedi. Yeniden erişmek için dokunun.',
    lockedMessage:
      'Hekim erişiminiz bir ara kapatıldığı için notlarınız kilitlendi. Notlar silinmedi.\n\nNotlar bir meslektaşınızdaysa ondan devir isteyin. Değilse Baret sunucunuzu işleten kişiden notları size devretmesini isteyin. Yönetici bunu yapamaz.',
    departureWarning:
      'Önce hekimden tıbbi notlarını devretmesini isteyin. Kendi yazdıkları dahil tüm notlara erişimi kapanır ve bu erişimi siz geri veremezsiniz.',
    notJoined: 'Henüz giriş yapmadı',
    grantedNotes: 'Devrettiğiniz notlar',
    grantableNotes: 'Devretmediğiniz notlar',
    subscribed: 'Yeni notlarınızı görür',
    grant: 'Notları devret',
    changeSharing: 'Paylaşımı değiştir',
    grantTitle: 'Tıbbi notlar paylaşılsın mı?',
    grantMessage_one:
      'Bu hekim {{count}} notu ekleri ve geçmişiyle okuyabilecek, düzenleyebilecek ve başka bir hekime devredebilecek.',
    grantMessage_other:
      'Bu hekim {{count, number}} notu ekleri ve geçmişiyle okuyabilecek, düzenleyebilecek ve başka bir hekime devredebilecek.',
    nothingGrantable:
      'Bu hekime devredilecek başka notunuz yok. Paylaştığınız notları okuyabilir, düzenleyebilir ve devredebilir.',
    physician: 'Hekim',
    email: 'E-posta',
    subscribe: 'Yeni notlarımı paylaş',
    subscribeHint: 'Bundan sonra yazacağınız her not',
    verifyAddress: 'Önce bu adresi meslektaşınıza doğrulatın. Yönetici, bir hesaba istediği adı verebilir.',
    confirmGrant_one: '{{count}} notu devret',
    confirmGrant_other: '{{count, number}} notu devret',
    revoke: 'Erişimi kaldır',
    revokeTitle: 'Notlarınıza erişim kaldırılsın mı?',
    revokeMessage:
      '{{name}} ({{email}}) ve notları ondan devralanlar, yazdığınız ya da devrettiğiniz notları artık okuyamaz. Yeni notlarınız da paylaşılmaz. Kendi notları onlarda kalır.',
    revoked: 'Erişim kaldırıldı',
  },
  review: {
    title: 'İncelenecek notlar',
    count_one: '{{count}} not',
    count_other: '{{count, number}} not',
    explanation:
      'Bu notlarda, talebi üzerine verileri silinen bir kişi geçiyor olabilir. Notları yalnızca hekim değiştirebilir.',
    emptyTitle: 'İncelenecek not yok',
    emptyMessage: 'Verileri silinen bir kişinin geçtiği notlar burada görünür.',
    cardTitle: 'Veri silme talebi',
    cardMessage:
      'Notta, geçmişinde ya da dosya adlarında geçen şu ifadeler bir silme talebiyle eşleşti. Kişiyi tanımlayanları işaretleyin. Başkasına ait ya da tıbben gerekli olanları bırakın.',
    redact: 'İşaretlenenleri sil',
    redactTitle: 'Bu nottan silinsin mi?',
    redactMessage: '{{texts}} nottan, notun geçmişinden ve dosya adlarından silinecek. Bu işlem geri alınamaz.',
    keep: 'Notu olduğu gibi bırak',
    keepTitle: 'Not olduğu gibi kalsın mı?',
    keepMessage: '{{texts}} silinmeyecek ve not inceleme listesinden çıkacak.',
  },
  report: {
    share: 'Uygunluk raporunu paylaş',
    title: 'İşe uygunluk raporu',
    opinion: 'Kanaat ve sonuç',
    statements: {
      fit: 'Yukarıda bilgileri verilen çalışan muayene edilmiş olup görevinde çalışmaya elverişlidir.',
      fitWithRestrictions:
        'Yukarıda bilgileri verilen çalışan muayene edilmiş olup aşağıdaki kısıtlara uyulması şartıyla çalışmaya elverişlidir.',
      unfit: 'Yukarıda bilgileri verilen çalışan muayene edilmiş olup görevinde çalışmaya elverişli değildir.',
    },
    notice: 'Bu rapor tanı veya tetkik sonucu içermez. Bunlar işyeri hekimi tarafından gizli tutulur.',
  },
  errors: {
    examination_in_future: 'Muayene tarihi ileri bir tarih olamaz.',
    grant_outdated: 'Not sayısı bu arada değiştiği için devir yapılmadı. Kontrol edip yeniden deneyin.',
    next_examination_too_early: 'Sonraki muayene bu muayeneden önce olamaz.',
    review_outdated: 'Bu not zaten incelenmiş. Notu yeniden kontrol edin.',
    physician_self_appointed: 'Bu rol tıbbi notları okuduğu için kendinizi işyeri hekimi yapamazsınız.',
  },
  notificationCategories: {
    medicalAccess: 'Yeni hekimler ve not devirleri',
    medicalReview: 'İncelenecek tıbbi notlar',
  },
  records: {
    examination: { name: 'Sağlık muayenesi', fields, values: { ...kinds, ...results } },
    medicalNote: { name: 'Tıbbi not', fields: noteFields },
    member: {
      events: {
        grantMedicalAccess: 'Tıbbi notlar devredildi',
        grantOrphanedNotes: 'Sahipsiz notlar devredildi',
        endMedicalSubscription: 'Not paylaşımı durduruldu',
        revokeMedicalAccess: 'Not erişimi kaldırıldı',
      },
    },
  },
};
