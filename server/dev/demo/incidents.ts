import type { Schemas } from '../../src/api.js';
import { saveIncident } from '../../src/modules/incidents/service.js';
import { createAs, type Demo, getRelativeInstant, uploadAs } from './demo.js';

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
      description: 'Operatör, sıkışan bidonu çıkarırken elini konveyör korumasının kenarında kesti.',
      occurredAt: getRelativeInstant(-23, '11:20'),
      unitId: unitIds.filling,
      lostDays: 3,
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
}
