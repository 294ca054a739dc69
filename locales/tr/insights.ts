import type { insights as english } from '../en/insights';

const hoursFields = { month: 'Ay', unitId: 'Birim', hours: 'Toplam çalışma saati' };

export const insights: typeof english = {
  title: 'İstatistikler',
  description: 'Eğilimler ve kaza hızları',
  trailingPeriod: 'Son 12 ay',
  daysSinceAccident_one: 'gündür iş kazası yok',
  daysSinceAccident_other: 'gündür iş kazası yok',
  noAccident: 'Kayıtlı iş kazası yok.',
  byMonth: 'Aylara göre olaylar',
  byUnit: 'Birimlere göre olaylar',
  moreUnits: 'Daha fazla birim göster',
  noIncidents: 'Bu dönemde bildirim yapılmadı.',
  accidentCount_one: '{{count}} iş kazası',
  accidentCount_other: '{{count, number}} iş kazası',
  nearMissCount_one: '{{count}} ramak kala',
  nearMissCount_other: '{{count, number}} ramak kala',
  score: {
    title: 'Uygunluk puanının seyri',
    up: '{{points}} puan arttı',
    down: '{{points}} puan düştü',
    firstDay: 'Puan günde bir kez kaydedilir. Grafik için iki gün gerekir.',
    none: 'Bu dönemde kaydedilmiş puan yok.',
  },
  frequencyRate: {
    title: 'Kaza sıklık hızı',
    formula: 'Kaza sayısı × {{referenceHours, number}} ÷ çalışma saati',
    calculation: '{{accidentCount, number}} × {{referenceHours, number}} ÷ {{hours, number}}',
  },
  severityRate: {
    title: 'Kaza ağırlık hızı',
    formula:
      '(Kayıp gün + ölüm × {{daysPerDeath, number}} + sürekli iş göremezlik derecesi × {{daysPerIncapacityDegree}}) × {{referenceHours, number}} ÷ çalışma saati',
    calculation:
      '({{lostDays, number}} + {{deathCount}} × {{daysPerDeath, number}} + {{incapacityDegrees, number}} × {{daysPerIncapacityDegree}}) × {{referenceHours, number}} ÷ {{hours, number}}',
  },
  rates: {
    title: 'Kaza hızları',
    accidents: 'İş kazaları',
    needHoursTitle: 'Çalışma saatleri eksik',
    needHours: 'Sıklık ve ağırlık hızları için her ayın çalışma saati gerekir.',
    askForHours:
      'Sıklık ve ağırlık hızları için gerekir. İK’dan veya İSG uzmanınızdan birimlerinizin saatlerini girmesini isteyin.',
    monthCount_one: '{{count}} ay için girildi',
    monthCount_other: '{{count}} ay için girildi',
    counted: 'İki hesaba da katıldı',
    excluded_one: '{{count}} kaza hesaba katılmadı',
    excluded_other: '{{count, number}} kaza hesaba katılmadı',
    excludedReason: 'O ay ve birim için çalışma saati girilmemiş',
  },
  actions: {
    title: 'DÖF kapatma süresi',
    medianDays: 'gün, açılıştan doğrulamaya (ortanca)',
    onTime: 'termininde tamamlandı',
    range: '{{minDays}}–{{maxDays}} gün',
    openRange: '{{minDays}} gün ve üzeri',
    closedIn: 'Kapatma süresi: {{range}}',
    none: 'Bu dönemde doğrulanan DÖF yok.',
  },
  hours: {
    title: 'Çalışma saatleri',
    add: 'Çalışma saati gir',
    edit: 'Çalışma saatini düzenle',
    count_one: '{{count}} çalışma saati',
    count_other: '{{count, number}} çalışma saati',
    short: '{{hours, number}} sa',
    hint: 'Bu birimde ve alt birimlerinde çalışan herkes için. Fazla mesaiyi katın; tatil ve izinleri katmayın.',
    fields: hoursFields,
  },
  errors: {
    hours_already_entered: 'Bu birimin bu aya ait saati zaten girilmiş. O kaydı düzenleyin.',
    hours_in_future: 'Bu ay henüz başlamadı.',
  },
  records: { workedHours: { name: 'Çalışma saati', fields: hoursFields } },
};
