import type { Schemas } from '../../src/api.js';
import { saveWorkplaceAnalysis } from '../../src/modules/safety/analyses/service.js';
import { saveMeasurement } from '../../src/modules/safety/measurements/service.js';
import { createAs, type Demo, getRelativeDate, uploadAs } from './demo.js';

const MEASUREMENT_INTERVAL_DAYS = 183;
const ANALYSIS_INTERVAL_DAYS = 91;

interface DemoSeries extends Omit<Schemas['MeasurementFields'], 'value' | 'measuredAt' | 'nextDueAt'> {
  /** Newest first. */
  values: number[];
  newestDayOffset: number;
}

type DemoAnalysis = Omit<Schemas['WorkplaceAnalysisFields'], 'sampledAt'> & { dayOffset: number };

async function seedAnalyses(demo: Demo, reportUrl: string): Promise<void> {
  const { canteen, tankFarm } = demo.unitIds;
  const water = { kind: 'water', title: 'İçme suyu', result: 'compliant', unitId: canteen, reportUrl } as const;
  const analyses: DemoAnalysis[] = [
    { ...water, dayOffset: -165 },
    { ...water, dayOffset: -74, findings: 'Koliform ve E. coli saptanmadı. Serbest klor 0,3 mg/L.' },
    {
      kind: 'surface',
      title: 'Mutfak tezgâhı sürüntüsü',
      result: 'nonCompliant',
      unitId: canteen,
      dayOffset: -16,
      findings: 'Et hazırlık tezgâhında toplam bakteri sayısı sınırın üzerinde.',
      reportUrl,
    },
    { kind: 'air', title: 'Uçucu organik bileşikler', result: 'awaited', unitId: tankFarm, dayOffset: -3 },
  ];
  for (const { dayOffset, ...fields } of analyses) {
    await createAs(demo, 'safety', saveWorkplaceAnalysis, {
      ...fields,
      laboratory: 'Körfez Çevre Laboratuvarı',
      sampledAt: getRelativeDate(dayOffset),
      nextDueAt: getRelativeDate(dayOffset + ANALYSIS_INTERVAL_DAYS),
    });
  }
}

export async function seedMeasurements(demo: Demo): Promise<void> {
  const { filling, warehouse, production, tankFarm, maintenance } = demo.unitIds;
  const reportUrl = await uploadAs(demo, 'safety', 'document.pdf');
  const seriesList: DemoSeries[] = [
    {
      kind: 'noise',
      unit: 'dB(A)',
      limit: 85,
      unitId: filling,
      values: [87.4, 84.6, 83.1, 83.8, 81.2],
      newestDayOffset: -9,
    },
    {
      kind: 'gas',
      unit: 'ppm',
      limit: 50,
      unitId: tankFarm,
      values: [18, 26, 31],
      newestDayOffset: -21,
      notes: 'Toluen',
    },
    { kind: 'lighting', unit: 'lx', limit: 200, unitId: warehouse, values: [160, 215], newestDayOffset: -34 },
    { kind: 'vibration', unit: 'm/s²', limit: 5, unitId: maintenance, values: [2.1], newestDayOffset: -80 },
    { kind: 'dust', unit: 'mg/m³', limit: 5, unitId: production, values: [1.8, 2.4], newestDayOffset: -171 },
  ];
  for (const { values, newestDayOffset, ...fields } of seriesList) {
    for (const [index, value] of values.entries()) {
      const dayOffset = newestDayOffset - index * MEASUREMENT_INTERVAL_DAYS;
      await createAs(demo, 'safety', saveMeasurement, {
        ...fields,
        value,
        reportUrl,
        measuredAt: getRelativeDate(dayOffset),
        nextDueAt: getRelativeDate(dayOffset + MEASUREMENT_INTERVAL_DAYS),
      });
    }
  }
  await seedAnalyses(demo, reportUrl);
}
