import type { Schemas } from '../../src/api.js';
import { saveMaterial } from '../../src/modules/hazmat/materials/service.js';
import { completeWorkPlanItem, saveWorkPlanItem } from '../../src/modules/hazmat/work-plan/service.js';
import { createAs, type Demo, getRelativeDate, uploadAs, writeAs } from './demo.js';
import { seedShipments } from './hazardous-goods/shipments.js';
import { SUBSTANCES } from './hazardous-goods/substances.js';

const WORK_PLAN: [month: number, title: string][] = [
  [1, 'Envanter ve sınıflandırmaların güncellenmesi'],
  [1, 'Tank sahası dolum denetimi'],
  [2, 'Geçen yılın faaliyet raporunun hazırlanması'],
  [3, 'Depo personeline ADR farkındalık eğitimi'],
  [4, 'Depolama alanlarının denetimi'],
  [5, 'Araç ve teçhizat denetimi'],
  [6, 'Güvenlik bilgi formlarının kontrolü'],
  [6, 'IBC periyodik muayenelerinin takibi'],
  [7, 'Yükleme ve boşaltma denetimi'],
  [9, 'Döküntü tatbikatı'],
  [10, 'SRC5 ve taşıt uygunluk belgelerinin kontrolü'],
  [12, 'Gelecek yılın çalışma planının hazırlanması'],
];

async function seedWorkPlan(demo: Demo): Promise<void> {
  const now = new Date();
  for (const [index, [month, title]] of WORK_PLAN.entries()) {
    const id = await createAs(demo, 'hazmat', saveWorkPlanItem, { title, month, year: now.getFullYear() });
    const isDone = index === 0 || month <= now.getMonth();
    if (isDone) await writeAs(demo, 'hazmat', (context) => completeWorkPlanItem(context, id));
  }
}

async function seedMaterials(demo: Demo): Promise<void> {
  const { tankFarm, warehouse, maintenance, laboratory } = demo.unitIds;
  const safetyDataSheetUrl = await uploadAs(demo, 'hazmat', 'document.pdf');
  const materials: Schemas['MaterialFields'][] = [
    { ...SUBSTANCES.acetone, unitId: tankFarm, storageLocation: 'T-2 tankı', storedQuantity: 18_000 },
    {
      ...SUBSTANCES.methanol,
      unitId: tankFarm,
      storageLocation: 'T-4 tankı',
      storedQuantity: 24_000,
      tradeName: 'Metil alkol %99,8',
    },
    {
      ...SUBSTANCES.sulphuricAcid,
      unitId: tankFarm,
      storageLocation: 'Asit tankı',
      storedQuantity: 9000,
      safetyDataSheetReviewAt: getRelativeDate(-12),
    },
    { ...SUBSTANCES.petrol, unitId: maintenance, storageLocation: 'Yanıcı madde deposu', storedQuantity: 600 },
    {
      ...SUBSTANCES.causticSoda,
      unitId: warehouse,
      storageLocation: 'B-3 rafı',
      storedQuantity: 7500,
      tradeName: 'Payet kostik',
      safetyDataSheetReviewAt: getRelativeDate(19),
    },
    { ...SUBSTANCES.sodiumNitrate, unitId: warehouse, storageLocation: 'Oksitleyici bölmesi', storedQuantity: 4000 },
    { ...SUBSTANCES.sulphur, unitId: warehouse, storageLocation: '1 numaralı silo', storedQuantity: 12_000 },
    {
      ...SUBSTANCES.nitrogen,
      unitId: laboratory,
      storageLocation: 'Tüp kafesi',
      storedQuantity: 46,
      safetyDataSheetUrl: null,
      safetyDataSheetReviewAt: null,
    },
  ];
  for (const [index, material] of materials.entries()) {
    const fields: Schemas['MaterialFields'] = {
      safetyDataSheetUrl,
      safetyDataSheetReviewAt: getRelativeDate(120 + 30 * index),
      storedQuantityUnit: material.physicalState === 'liquid' ? 'L' : 'kg',
      ...material,
    };
    await createAs(demo, 'hazmat', saveMaterial, fields);
  }
}

export async function seedHazmat(demo: Demo): Promise<void> {
  await seedWorkPlan(demo);
  await seedMaterials(demo);
  await seedShipments(demo);
}
