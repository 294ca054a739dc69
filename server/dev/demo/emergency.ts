import type { Schemas } from '../../src/api.js';
import { saveDrill } from '../../src/modules/safety/emergency/drills/service.js';
import { saveEmergencyPlan } from '../../src/modules/safety/emergency/plans/service.js';
import { saveEmergencyTeam } from '../../src/modules/safety/emergency/teams/service.js';
import { createAs, type Demo, getRelativeDate, uploadAs } from './demo.js';
import { getDemoPersonId } from './workforce/people.js';

/** The first name is the leader's. */
const TEAMS: [Schemas['EmergencyTeam']['kind'], string[]][] = [
  ['firefighting', ['Ali Güler', 'Erkan Taş', 'Kadir Erdem', 'Murat Kaya']],
  ['rescue', ['Ahmet Yılmaz', 'Osman Bozkurt', 'Uğur Polat']],
  ['protection', ['Tolga Avcı', 'Hasan Korkmaz']],
  ['firstAid', ['Esra Yalçın', 'Gizem Özkan', 'Barış Acar']],
];

export async function seedEmergency(demo: Demo): Promise<void> {
  const { gebze, tankFarm, izmir } = demo.unitIds;
  for (const [kind, names] of TEAMS) {
    const memberIds = await Promise.all(names.map((name) => getDemoPersonId(demo, name)));
    await createAs(demo, 'safety', saveEmergencyTeam, { kind, unitId: gebze, memberIds, leaderId: memberIds[0] });
  }

  const fileUrl = await uploadAs(demo, 'safety', 'document.pdf');
  await createAs(demo, 'safety', saveEmergencyPlan, {
    title: 'Gebze fabrikası acil durum planı',
    unitId: gebze,
    preparedAt: getRelativeDate(-685),
    renewAt: getRelativeDate(45),
    assemblyPoint: 'Ana kapının yanındaki ziyaretçi otoparkı',
    instructions: [
      '1. Alarm butonuna basın ve 112’yi arayın.',
      '2. Dolumu durdurun, tank vanalarını kapatın.',
      '3. En yakın acil çıkıştan toplanma yerine gidin.',
      '4. Sayım bitmeden toplanma yerinden ayrılmayın.',
    ].join('\n'),
    fileUrl,
  });
  await createAs(demo, 'safety', saveEmergencyPlan, {
    title: 'İzmir deposu acil durum planı',
    unitId: izmir,
    preparedAt: getRelativeDate(-300),
    renewAt: getRelativeDate(1161),
    assemblyPoint: 'Kantarın önündeki açık alan',
    fileUrl,
  });

  const drills: Schemas['DrillFields'][] = [
    {
      kind: 'fire',
      scenario: 'Solvent deposunda yangın ve tahliye',
      unitId: gebze,
      heldAt: getRelativeDate(-340),
      nextDueAt: getRelativeDate(25),
      participantCount: 37,
      durationMinutes: 4.5,
      findings: 'Laboratuvarda siren zor duyuldu. Depo acil çıkışının önünde palet vardı.',
      reportUrl: fileUrl,
    },
    {
      kind: 'chemicalSpill',
      scenario: 'Tanker boşaltımında hortum patlaması',
      unitId: tankFarm,
      heldAt: getRelativeDate(-88),
      nextDueAt: getRelativeDate(277),
      participantCount: 9,
      durationMinutes: 12,
    },
  ];
  for (const fields of drills) await createAs(demo, 'safety', saveDrill, fields);
}
