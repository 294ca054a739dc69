import type { Schemas } from '../../src/api.js';
import { closeIncident, investigateIncident, recordSgkNotice } from '../../src/modules/incidents/commands.js';
import { saveIncident } from '../../src/modules/incidents/service.js';
import { createAs, type Demo, getRelativeDate, getRelativeInstant, uploadAs, writeAs } from './demo.js';
import { getDemoPersonId } from './workforce/people.js';

async function seedClosedAccident(demo: Demo): Promise<void> {
  const fields: Schemas['IncidentFields'] = {
    type: 'accident',
    description: 'Operatör, sıkışan bidonu çıkarırken elini konveyör korumasının kenarında kesti.',
    occurredAt: getRelativeInstant(-23, '11:20'),
    unitId: demo.unitIds.filling,
    personId: await getDemoPersonId(demo, 'Hüseyin Kurt'),
    injury: 'Sol elde kesik',
    witnesses: 'Cemal Bulut, Fatma Aslan',
    lostDays: 3,
  };
  const id = await createAs(demo, 'safety', saveIncident, fields);
  await writeAs(demo, 'safety', async (context) => {
    await recordSgkNotice(context, id, { sgkReference: '41-7730215', sgkReportedAt: getRelativeDate(-22) });
    await investigateIncident(context, id, {
      rootCauseCategory: 'procedure',
      rootCause: 'Hat talimatı, sıkışma giderilmeden önce konveyörün durdurulmasını istemiyor.',
      investigationNotes: 'Koruma sacının kenarı çapaklıydı. Sıkışma her vardiyada iki üç kez yaşanıyor.',
    });
    await closeIncident(context, id);
  });
}

export async function seedIncidents(demo: Demo): Promise<void> {
  const { unitIds } = demo;
  const fieldReports: Schemas['IncidentFields'][] = [
    {
      type: 'nearMiss',
      description: 'Forklift 2 numaralı rampada geri manevra yaparken yaya yoluna girdi. Yaralanan olmadı.',
      occurredAt: getRelativeInstant(-1, '09:35'),
      unitId: unitIds.warehouse,
      lat: 40.8431,
      lng: 29.4256,
      photoUrls: [await uploadAs(demo, 'field', 'warehouse.jpg')],
    },
    {
      type: 'nearMiss',
      description: 'T-4 tankının boşaltma hortumu kelepçesinden sızdırdı; zemin kayganlaştı.',
      occurredAt: getRelativeInstant(-6, '14:10'),
      unitId: unitIds.tankFarm,
      photoUrls: [await uploadAs(demo, 'field', 'tank-farm.jpg')],
    },
  ];
  const specialistReports: Schemas['IncidentFields'][] = [
    {
      type: 'accident',
      description: 'Depo işçisi, yükleme rampasından inerken ıslak basamakta kaydı.',
      occurredAt: getRelativeInstant(-1, '15:50'),
      unitId: unitIds.warehouse,
      personId: await getDemoPersonId(demo, 'Okan Ateş'),
      injury: 'Sağ ayak bileğinde burkulma',
      witnesses: 'Hasan Korkmaz',
      lostDays: 2,
      photoUrls: [await uploadAs(demo, 'safety', 'warehouse.jpg')],
    },
    {
      type: 'nearMiss',
      description: 'Üst raftaki streçlenmemiş paletten bir koli koridora düştü.',
      occurredAt: getRelativeInstant(-41, '16:45'),
      unitId: unitIds.izmir,
    },
  ];
  for (const fields of fieldReports) await createAs(demo, 'field', saveIncident, fields);
  for (const fields of specialistReports) await createAs(demo, 'safety', saveIncident, fields);
  await seedClosedAccident(demo);
}
