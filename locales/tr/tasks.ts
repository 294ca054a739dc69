import type { tasks as english } from '../en/tasks';

const statuses = { open: 'Açık', done: 'Tamamlandı' };

const fields = {
  title: 'Başlık',
  assigneeId: 'Sorumlu',
  dueAt: 'Termin',
  unitId: 'Birim',
  notes: 'Notlar',
  linkId: 'İlgili kayıt',
  status: 'Durum',
  completedAt: 'Tamamlanma',
  completedBy: 'Tamamlayan',
};

export const tasks: typeof english = {
  title: 'Görevler',
  detailTitle: 'Görev',
  add: 'Yeni görev',
  edit: 'Görevi düzenle',
  save: 'Görevi kaydet',
  search: 'Görevlerde ara',
  complete: 'Görevi tamamla',
  completed: 'Görev tamamlandı',
  reopen: 'Yeniden aç',
  reopened: 'Görev yeniden açıldı',
  checkbox: 'Tamamlandı: {{title}}',
  openCount: '{{count}} açık',
  emptyTitle: 'Henüz görev yok',
  emptyMessage: 'Göreve bir sorumlu ve termin verin. Baret 7 gün ve 1 gün önce hatırlatır.',
  emptyViewTitle: 'Burada görev yok',
  emptyViews: {
    mine: 'Size atanmış açık görev yok.',
    all: 'Tüm görevler tamamlandı.',
    done: 'Tamamlanan görevler burada görünür.',
  },
  layouts: { list: 'Liste', month: 'Takvim' },
  views: { mine: 'Görevlerim', all: 'Açık olanlar', done: 'Bitenler' },
  groups: { overdue: 'Geciken', today: 'Bugün', upcoming: 'Önümüzdeki 7 gün', later: 'Daha sonra', done: 'Tamamlanan' },
  due: { overdue_one: '{{count}} gün gecikti', overdue_other: '{{count}} gün gecikti', inDays: '{{count}} gün kaldı' },
  dashboard: {
    title: '7 gün içindeki görevler',
    seeAll: 'Tümü ({{count}})',
    emptyTitle: 'Termini yaklaşan görev yok',
    emptyMessage: 'Görev ekleyin',
  },
  link: { none: 'Yok', search: 'Kayıtlarda ara', unavailable: 'Silinmiş veya erişiminiz yok' },
  calendar: {
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    emptyTitle: 'Bu gün için planlanmış iş yok',
    showMore: 'Daha fazla göster',
  },
  statuses,
  fields,
  records: {
    task: { name: 'Görev', fields, values: statuses, events: { complete: 'Tamamlandı', reopen: 'Yeniden açıldı' } },
  },
};
