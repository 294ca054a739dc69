import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api.js';
import { reviseRiskAnalysis } from '../../src/modules/risks/analyses/copying.js';
import { approveRiskAnalysis, saveRiskAnalysis } from '../../src/modules/risks/analyses/service.js';
import { saveRiskItem } from '../../src/modules/risks/items/service.js';
import { REGULATIONS } from '../../src/regulations.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { createAs, type Demo, type DemoUnitName, getRelativeDate, uploadAs, writeAs } from './demo.js';
import {
  type DemoHazard,
  FILLING_HAZARDS,
  LABORATORY_HAZARDS,
  TANK_FARM_HAZARDS,
  WAREHOUSE_HAZARDS,
} from './hazards.js';

interface DemoAnalysis {
  unit: DemoUnitName;
  method: Schemas['RiskMethod'];
  ageInDays: number;
  hazards: DemoHazard[];
}

function getDates(ageInDays: number): Schemas['RiskAnalysisDates'] {
  const date = getRelativeDate(-ageInDays);
  return {
    date,
    nextReviewAt: addToCalendarDate(date, REGULATIONS.hazardClasses.veryHazardous.riskReviewYears, 'year'),
  };
}

async function createItem(demo: Demo, analysisId: string, demoHazard: DemoHazard): Promise<void> {
  const { hazard, controls, factors, residualFactors, photoName, action } = demoHazard;
  const [likelihood, severity, frequency] = factors;
  const [residualLikelihood, residualSeverity, residualFrequency] = residualFactors ?? [];
  await createAs<Schemas['RiskItemFields']>(demo, 'safety', saveRiskItem, {
    analysisId,
    hazard,
    controls,
    likelihood,
    frequency,
    severity,
    residualLikelihood,
    residualFrequency,
    residualSeverity,
    photoUrls: photoName ? [await uploadAs(demo, 'safety', photoName)] : [],
    action: action && {
      id: randomUUID(),
      description: action.description,
      ownerUserId: demo.userIds[action.owner],
      dueAt: getRelativeDate(action.dueInDays),
      priority: 'high',
      kind: 'preventive',
    },
  });
}

async function createAnalysis(demo: Demo, { unit, method, ageInDays, hazards }: DemoAnalysis): Promise<string> {
  const id = await createAs(demo, 'safety', saveRiskAnalysis, {
    ...getDates(ageInDays),
    method,
    unitId: demo.unitIds[unit],
    team: 'Hakan Er, Elif Demir, Dr. Can Aksu, Murat Kaya',
  });
  for (const hazard of hazards) await createItem(demo, id, hazard);
  return id;
}

async function approveAnalysis(demo: Demo, id: string): Promise<void> {
  await writeAs(demo, 'admin', (context) => approveRiskAnalysis(context, id));
}

export async function seedRisks(demo: Demo): Promise<void> {
  const fillingId = await createAnalysis(demo, {
    unit: 'filling',
    method: 'matrix',
    ageInDays: 20,
    hazards: FILLING_HAZARDS,
  });
  const tankFarmId = await createAnalysis(demo, {
    unit: 'tankFarm',
    method: 'fineKinney',
    ageInDays: 705,
    hazards: TANK_FARM_HAZARDS,
  });
  const laboratoryId = await createAnalysis(demo, {
    unit: 'laboratory',
    method: 'matrix',
    ageInDays: 800,
    hazards: LABORATORY_HAZARDS,
  });
  await createAnalysis(demo, { unit: 'warehouse', method: 'matrix', ageInDays: 1, hazards: WAREHOUSE_HAZARDS });
  for (const id of [fillingId, tankFarmId, laboratoryId]) await approveAnalysis(demo, id);

  const revision = await writeAs(demo, 'safety', (context) =>
    reviseRiskAnalysis(context, laboratoryId, { ...getDates(75), id: randomUUID() }),
  );
  await approveAnalysis(demo, revision.id);
}
