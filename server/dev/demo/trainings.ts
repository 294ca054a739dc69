import type { Schemas } from '../../src/api.js';
import { addAttendees, markAttendance } from '../../src/modules/safety/trainings/attendances/service.js';
import { issueCertificates } from '../../src/modules/safety/trainings/certificates/service.js';
import { saveTraining } from '../../src/modules/safety/trainings/service.js';
import { saveTrainingTopic } from '../../src/modules/safety/trainings/topics/service.js';
import { createAs, type Demo, type DemoUnitName, getRelativeInstant, writeAs } from './demo.js';
import { getDemoPersonId, listDemoPersonIds } from './workforce/people.js';

interface DemoTraining extends Omit<Schemas['TrainingFields'], 'plannedAt'> {
  dayOffset: number;
  unitNames: DemoUnitName[];
  absentName?: string;
}

const CERTIFICATION_DELAY_DAYS = 30;
const BASIC = { topic: 'Temel İSG eğitimi', durationHours: 16, validMonths: 12, trainer: 'Elif Demir' };
const PRODUCTION_UNITS: DemoUnitName[] = ['production', 'filling', 'tankFarm'];

async function seedTraining(demo: Demo, { dayOffset, unitNames, absentName, ...fields }: DemoTraining): Promise<void> {
  const plannedAt = getRelativeInstant(dayOffset, '09:00');
  const id = await createAs(demo, 'safety', saveTraining, { ...fields, plannedAt });
  const personIds = await listDemoPersonIds(demo, ...unitNames);
  const absentId = absentName && (await getDemoPersonId(demo, absentName));
  await writeAs(demo, 'safety', async (context) => {
    if (dayOffset >= 0) await addAttendees(context, id, { personIds });
    else await markAttendance(context, id, { personIds, present: true });
    if (absentId) await markAttendance(context, id, { personIds: [absentId], present: false });
    // This assigns the numbers. The PDFs are rendered by a phone.
    if (dayOffset < -CERTIFICATION_DELAY_DAYS) await issueCertificates(context, id);
  });
}

export async function seedTrainings(demo: Demo): Promise<void> {
  const { unitIds } = demo;
  await createAs(demo, 'safety', saveTrainingTopic, {
    name: 'Kimyasal güvenliği',
    durationHours: 4,
    contents: 'Güvenlik bilgi formları, etiketleme, depolama uyumu, dökülmeye müdahale',
  });
  const trainings: DemoTraining[] = [
    {
      ...BASIC,
      topic: 'İşe başlama eğitimi',
      durationHours: 2,
      validMonths: null,
      dayOffset: -415,
      unitId: unitIds.gebze,
      unitNames: [...PRODUCTION_UNITS, 'gebze', 'warehouse', 'laboratory', 'maintenance', 'canteen'],
    },
    { ...BASIC, dayOffset: -380, unitId: unitIds.warehouse, unitNames: ['warehouse'] },
    { ...BASIC, dayOffset: -345, unitId: unitIds.maintenance, unitNames: ['maintenance'] },
    { ...BASIC, dayOffset: -240, unitId: unitIds.izmir, unitNames: ['izmir'], durationHours: 12, validMonths: 24 },
    { ...BASIC, dayOffset: -150, unitId: unitIds.gebze, unitNames: ['gebze', 'laboratory', 'canteen'] },
    { ...BASIC, dayOffset: -95, unitId: unitIds.production, unitNames: PRODUCTION_UNITS, absentName: 'Cemal Bulut' },
    {
      topic: 'İlk yardım',
      durationHours: 16,
      validMonths: 36,
      trainer: 'Dr. Can Aksu',
      assigneeId: demo.userIds.physician,
      dayOffset: -12,
      unitId: unitIds.laboratory,
      unitNames: ['laboratory'],
    },
    {
      ...BASIC,
      topic: 'Kimyasal güvenliği',
      durationHours: 4,
      dayOffset: 0,
      unitId: unitIds.filling,
      unitNames: ['filling'],
    },
    {
      ...BASIC,
      durationHours: 8,
      location: 'Eğitim salonu',
      dayOffset: 5,
      unitId: unitIds.warehouse,
      unitNames: ['warehouse'],
    },
  ];
  for (const training of trainings) await seedTraining(demo, training);
}
