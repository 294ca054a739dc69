import sql from 'sql-template-tag';
import type { Role, Schemas } from '../../src/api.js';
import { saveActionComment } from '../../src/modules/actions/comments/service.js';
import { saveAction } from '../../src/modules/actions/service.js';
import { completeAction, returnAction, startAction, verifyAction } from '../../src/modules/actions/workflow.js';
import { createAs, type Demo, type DemoUnitName, getRelativeDate, uploadAs, writeAs } from './demo.js';

interface DemoAction extends Partial<Schemas['ActionFields']> {
  description: string;
  unit: DemoUnitName;
  owner: Role;
  dueInDays: number;
}

function createAction(
  demo: Demo,
  { unit, owner, dueInDays, module = 'safety', ...fields }: DemoAction,
): Promise<string> {
  return createAs(demo, module, saveAction, {
    ...fields,
    module,
    unitId: demo.unitIds[unit],
    ownerUserId: demo.userIds[owner],
    dueAt: getRelativeDate(dueInDays),
  });
}

async function seedIncidentAction(demo: Demo): Promise<void> {
  const incident = await demo.runtime.database.getRow<{ id: string }>(sql`
    SELECT id FROM incidents WHERE unit_id = ${demo.unitIds.warehouse} AND description LIKE 'Forklift%'`);
  const actionId = await createAction(demo, {
    description: '2 numaralı rampada yaya yolu çizilecek ve bariyerle ayrılacak',
    sourceType: 'incident',
    sourceId: incident.id,
    unit: 'warehouse',
    owner: 'field',
    dueInDays: 1,
    photoUrls: [await uploadAs(demo, 'safety', 'warehouse.jpg')],
  });
  await writeAs(demo, 'field', (context) => startAction(context, actionId));
  await createAs(demo, 'field', saveActionComment, {
    actionId,
    text: 'Çizgiler boyandı. Bariyerler yarın sabah geliyor.',
  });
  await createAs(demo, 'safety', saveActionComment, { actionId, text: 'Montaj bitene kadar rampada gözcü bulunsun.' });
}

async function seedCompletedActions(demo: Demo): Promise<void> {
  const doneId = await createAction(demo, {
    description: 'T-4 boşaltma hortumu ve kelepçeleri yenilenecek',
    unit: 'tankFarm',
    owner: 'ops',
    dueInDays: 2,
  });
  const photoUrls = [await uploadAs(demo, 'ops', 'tank-farm.jpg')];
  await writeAs(demo, 'ops', (context) =>
    completeAction(context, doneId, { text: 'Hortum değişti, 6 barda sızdırmazlık testi yapıldı.', photoUrls }),
  );

  const returnedId = await createAction(demo, {
    description: 'Mutfak girişine kaymaz paspas serilecek',
    kind: 'preventive',
    priority: 'low',
    unit: 'canteen',
    owner: 'hr',
    dueInDays: 9,
  });
  await writeAs(demo, 'hr', (context) => completeAction(context, returnedId));
  await writeAs(demo, 'safety', (context) =>
    returnAction(context, returnedId, { reason: 'Paspasın kenarları sabitlenmemiş.' }),
  );

  const verifiedId = await createAction(demo, {
    description: 'Acil çıkış kapısının önündeki paletler kaldırılacak',
    unit: 'warehouse',
    owner: 'field',
    dueInDays: 0,
  });
  await writeAs(demo, 'field', (context) => completeAction(context, verifiedId));
  await writeAs(demo, 'safety', (context) => verifyAction(context, verifiedId));
}

export async function seedActions(demo: Demo): Promise<void> {
  await seedIncidentAction(demo);
  await seedCompletedActions(demo);
  const openActions: DemoAction[] = [
    { description: 'Çeker ocağın emiş fanı onarılacak', unit: 'laboratory', owner: 'ops', dueInDays: -8 },
    {
      description: 'Kaynak işleri için sıcak çalışma izin formu hazırlanacak',
      kind: 'preventive',
      unit: 'maintenance',
      owner: 'safety',
      dueInDays: 5,
    },
    {
      module: 'hazmat',
      description: 'IBC’lerdeki solmuş Sınıf 3 tehlike etiketleri yenilenecek',
      unit: 'warehouse',
      owner: 'field',
      dueInDays: 6,
    },
    {
      module: 'hazmat',
      description: 'Araçlardaki yazılı talimatlar güncellenecek',
      kind: 'preventive',
      unit: 'izmir',
      owner: 'hazmat',
      dueInDays: 19,
    },
  ];
  for (const action of openActions) await createAction(demo, action);
}
