import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api.js';
import { saveContract } from '../../src/modules/visits/contracts/service.js';
import { createRecommendationAction, saveVisit } from '../../src/modules/visits/service.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { createAs, type Demo, type DemoUnitName, getRelativeDate, uploadAs, writeAs } from './demo.js';

type Visitor = 'safety' | 'physician' | 'hazmat';
type RoutineVisit = [visitor: Visitor, dayOfMonth: number, minutes: number, unit: DemoUnitName, notes: string];

const ROUTINE_VISITS: RoutineVisit[] = [
  ['safety', 4, 450, 'production', 'Üretim alanında saha turu yapıldı, makine koruyucuları kontrol edildi.'],
  ['physician', 6, 360, 'gebze', 'Periyodik muayeneler yapıldı, ecza dolapları kontrol edildi.'],
  ['hazmat', 7, 480, 'tankFarm', 'Tanker dolumu izlendi; taşıma evrakı ve levhalar kontrol edildi.'],
  ['safety', 11, 450, 'maintenance', 'Sıcak iş izinleri ve kilitleme-etiketleme uygulaması incelendi.'],
  ['safety', 18, 450, 'gebze', 'İSG kurulu toplandı, açık DÖF’ler gözden geçirildi.'],
  ['physician', 20, 330, 'canteen', 'Yemekhane hijyeni ve soğuk zincir kayıtları denetlendi.'],
  ['safety', 25, 450, 'izmir', 'Raf sistemleri ve yükleme rampası incelendi.'],
];

function getMonthDate(monthOffset: number, dayOfMonth: number): string {
  const firstDate = addToCalendarDate(`${getRelativeDate(0).slice(0, 7)}-01`, monthOffset, 'month');
  return addToCalendarDate(firstDate, dayOfMonth - 1, 'day');
}

function getFirmFields(demo: Demo, visitor: Visitor): { module: Schemas['ServiceModule']; firmId: string } {
  const module = visitor === 'hazmat' ? 'hazmat' : 'safety';
  return { module, firmId: demo.firmIds[module] };
}

async function addContract(demo: Demo, kind: Visitor, monthlyMinutes: number, endAt: string): Promise<void> {
  const fileUrl = await uploadAs(demo, 'admin', 'document.pdf');
  const term = { startAt: getMonthDate(-2, 1), endAt };
  await createAs(demo, 'admin', saveContract, { ...getFirmFields(demo, kind), ...term, kind, monthlyMinutes, fileUrl });
}

function addVisit(
  demo: Demo,
  visitor: Visitor,
  fields: Omit<Schemas['VisitFields'], 'visitorUserId'>,
): Promise<string> {
  return createAs(demo, visitor, saveVisit, {
    ...getFirmFields(demo, visitor),
    visitorUserId: demo.userIds[visitor],
    ...fields,
  });
}

async function addVisitWithRecommendations(demo: Demo): Promise<void> {
  const recommendation = { id: randomUUID(), text: 'Akü şarj alanına göz duşu ve havalandırma fanı eklenmeli.' };
  const id = await addVisit(demo, 'safety', {
    date: getRelativeDate(-1),
    minutes: 240,
    unitId: demo.unitIds.warehouse,
    notes: 'Depo şefiyle birlikte rampa, raf koridorları ve akü şarj alanı gezildi.',
    recommendations: [recommendation, { id: randomUUID(), text: 'B koridorundaki eğilmiş raf ayağı değiştirilmeli.' }],
    lat: 40.8431,
    lng: 29.4256,
    photoUrls: [await uploadAs(demo, 'safety', 'warehouse.jpg')],
  });
  const action = {
    id: randomUUID(),
    description: recommendation.text,
    ownerUserId: demo.userIds.ops,
    dueAt: getRelativeDate(20),
  };
  await writeAs(demo, 'safety', (context) =>
    createRecommendationAction(context, id, { recommendationId: recommendation.id, action }),
  );
}

export async function seedVisits(demo: Demo): Promise<void> {
  await addContract(demo, 'safety', 1800, getMonthDate(10, 0));
  await addContract(demo, 'physician', 675, getRelativeDate(22));
  await addContract(demo, 'hazmat', 480, getMonthDate(10, 0));

  for (const monthOffset of [-2, -1, 0]) {
    // The specialist missed last month's final visit.
    const visits = monthOffset === -1 ? ROUTINE_VISITS.slice(0, -1) : ROUTINE_VISITS;
    for (const [visitor, dayOfMonth, minutes, unit, notes] of visits) {
      const date = getMonthDate(monthOffset, dayOfMonth);
      if (date < getRelativeDate(-1))
        await addVisit(demo, visitor, { date, minutes, unitId: demo.unitIds[unit], notes });
    }
  }
  await addVisitWithRecommendations(demo);
}
