import sql from 'sql-template-tag';
import type { Role, Schemas } from '../../src/api.js';
import { completeTask, saveTask } from '../../src/modules/tasks/service.js';
import { createAs, type Demo, type DemoUnitName, getRelativeInstant, writeAs } from './demo.js';

type DemoTask = [title: string, creator: Role, assignee: Role, unit: DemoUnitName, dayOffset: number, time: string];

const OPEN_TASKS: DemoTask[] = [
  ['Taşeron iş izni formlarını dosyala', 'admin', 'safety', 'maintenance', -2, '17:00'],
  ['Göz duşlarını kontrol et', 'safety', 'safety', 'filling', 0, '14:00'],
  ['Döküntü kitlerindeki eksikleri tamamla', 'ops', 'field', 'tankFarm', 0, '16:30'],
  ['İSG kurulu gündemini üyelere gönder', 'admin', 'safety', 'gebze', 1, '10:00'],
  ['Ecza dolaplarının son kullanma tarihlerine bak', 'safety', 'physician', 'production', 3, '11:00'],
  ['Şubat vardiya planını onayla', 'ops', 'ops', 'production', 4, '17:00'],
  ['Tatbikat raporunu yönetime sun', 'safety', 'safety', 'gebze', 5, '15:00'],
  ['Yeni başlayanların özlük evrakını tamamla', 'admin', 'hr', 'warehouse', 7, '17:00'],
  ['Araçlardaki yazılı talimatları yenile', 'hazmat', 'hazmat', 'warehouse', 11, '12:00'],
  ['Yıllık İSG bütçesini gözden geçir', 'safety', 'admin', 'gebze', 13, '17:00'],
  ['Raf etiketlerindeki yük sınırlarını güncelle', 'safety', 'safety', 'izmir', 18, '17:00'],
];

const DONE_TASKS: DemoTask[] = [
  ['Acil çıkış armatürlerini test et', 'safety', 'field', 'warehouse', -4, '12:00'],
  ['Çeker ocak filtresini değiştir', 'ops', 'ops', 'laboratory', -1, '17:00'],
];

function addTask(demo: Demo, task: DemoTask, otherFields: Partial<Schemas['TaskFields']> = {}): Promise<string> {
  const [title, creator, assignee, unit, dayOffset, time] = task;
  const dueAt = getRelativeInstant(dayOffset, time);
  return createAs(demo, creator, saveTask, {
    title,
    assigneeId: demo.userIds[assignee],
    unitId: demo.unitIds[unit],
    dueAt,
    ...otherFields,
  });
}

export async function seedTasks(demo: Demo): Promise<void> {
  for (const task of OPEN_TASKS) await addTask(demo, task);
  for (const task of DONE_TASKS) {
    const id = await addTask(demo, task);
    await writeAs(demo, 'ops', (context) => completeTask(context, id));
  }

  const incident = await demo.runtime.database.getRow<{ id: string }>(sql`
    SELECT id FROM incidents WHERE org_id = ${demo.orgId} AND description LIKE 'Forklift%' ORDER BY occurred_at DESC`);
  await addTask(demo, ['Rampa için yaya bariyeri teklifi al', 'ops', 'safety', 'warehouse', 2, '17:00'], {
    notes: 'En az iki firmadan, montaj dahil fiyat isteyelim. Bariyer 12 metre olacak.',
    linkType: 'incident',
    linkId: incident.id,
  });
}
