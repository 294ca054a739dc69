import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/api.js';
import { saveDocument } from '../../../src/modules/documents/service.js';
import { acknowledgeInstruction, saveInstruction } from '../../../src/modules/personnel/instructions/service.js';
import { distributePpe } from '../../../src/modules/personnel/ppe-issues/service.js';
import { saveQualification } from '../../../src/modules/personnel/qualifications/service.js';
import {
  createAs,
  type Demo,
  type DemoUnitName,
  getRelativeDate,
  getRelativeInstant,
  uploadAs,
  writeAs,
} from '../demo.js';
import { getDemoPersonId, listDemoPersonIds } from './people.js';

const QUALIFICATIONS: [fullName: string, kind: string, number: string, expiryDayOffset?: number][] = [
  ['Murat Kaya', 'Forklift operatör belgesi', 'G-448210'],
  ['Murat Kaya', 'İlk yardımcı belgesi', '41-20871', 10],
  ['Murat Kaya', 'Yüksekte çalışma belgesi', '7713', 420],
  ['Murat Kaya', 'ADR farkındalık belgesi', '2291', 515],
  ['Emre Aksoy', 'Forklift operatör belgesi', 'G-502377'],
  ['Tuncay Ekinci', 'Forklift operatör belgesi', 'G-391564'],
  ['Halil Uçar', 'SRC 5 (ADR) belgesi', '5-118432', -400],
  ['Halil Uçar', 'SRC 5 (ADR) belgesi', '5-204719', 1425],
  ['Zafer Başaran', 'Psikoteknik belgesi', '35-77120', 24],
  ['Erkan Taş', 'Kaynakçı belgesi (EN ISO 9606-1)', 'K-60912', -12],
  ['Osman Bozkurt', 'EKAT belgesi', 'E-14583', 760],
  ['Recep Turan', 'Kazan operatörü belgesi', 'B-2048', 1100],
  ['Gizem Özkan', 'İlk yardımcı belgesi', '41-23306', 610],
  ['Ahmet Yılmaz', 'İlk yardımcı belgesi', '41-23311', 610],
];

const EQUIPMENT: [item: string, issueDayOffset: number, lifeDayCount: number, units: DemoUnitName[]][] = [
  ['Baret', -300, 1095, ['warehouse', 'maintenance', 'tankFarm', 'izmir']],
  ['İş ayakkabısı', -410, 365, ['warehouse']],
  ['İş ayakkabısı', -52, 365, ['warehouse', 'maintenance', 'production', 'filling']],
  ['Koruyucu gözlük', -140, 730, ['laboratory', 'filling']],
  ['Tam yüz gaz maskesi', -344, 365, ['tankFarm']],
];

const INSTRUCTIONS: [title: string, unit: DemoUnitName | null, readers: DemoUnitName[], pendingCount: number][] = [
  ['Forklift kullanma talimatı', 'warehouse', ['warehouse'], 0],
  ['Kimyasal dökülmesine müdahale talimatı', 'production', ['production', 'filling', 'tankFarm'], 3],
  ['Etiketleme ve kilitleme (EKED) talimatı', 'maintenance', ['maintenance'], 1],
  [
    'Genel İSG talimatı ve taahhütnamesi',
    null,
    ['gebze', 'production', 'filling', 'tankFarm', 'laboratory', 'izmir'],
    0,
  ],
];

function getExpiryDate(dayOffset: number | undefined): string | null {
  return dayOffset === undefined ? null : getRelativeDate(dayOffset);
}

export async function seedQualifications(demo: Demo): Promise<void> {
  await writeAs(demo, 'safety', async (context) => {
    for (const [fullName, kind, number, dayOffset] of QUALIFICATIONS) {
      const fields = {
        personId: await getDemoPersonId(demo, fullName),
        kind,
        number,
        expiresAt: getExpiryDate(dayOffset),
      };
      await saveQualification(context, randomUUID(), { ...fields, updatedAt: context.now.toISOString() });
    }
  });
}

export async function seedEquipment(demo: Demo): Promise<void> {
  for (const [item, dayOffset, lifeDayCount, units] of EQUIPMENT) {
    const issues = (await listDemoPersonIds(demo, ...units)).map((personId) => ({ id: randomUUID(), personId }));
    const dates = { issuedAt: getRelativeDate(dayOffset), replaceBy: getRelativeDate(dayOffset + lifeDayCount) };
    await writeAs(demo, 'safety', (context) => distributePpe(context, { item, ...dates, issues }));
  }
}

export async function seedInstructions(demo: Demo): Promise<void> {
  const fileUrl = await uploadAs(demo, 'safety', 'document.pdf');
  for (const [index, [title, unit, readers, pendingCount]] of INSTRUCTIONS.entries()) {
    const id = await createAs(demo, 'safety', saveInstruction, { title, fileUrl, unitId: unit && demo.unitIds[unit] });
    const personIds = (await listDemoPersonIds(demo, ...readers)).slice(pendingCount);
    const acknowledgedAt = getRelativeInstant(-64 + index * 20, '08:15');
    await writeAs(demo, 'safety', (context) => acknowledgeInstruction(context, id, { personIds, acknowledgedAt }));
  }
}

export async function seedDocuments(demo: Demo): Promise<void> {
  const operatorId = await getDemoPersonId(demo, 'Murat Kaya');
  const documents: [Schemas['Document']['ownerType'], ownerId: string, name: string, expiryDayOffset?: number][] = [
    ['person', operatorId, 'İş sözleşmesi'],
    ['person', operatorId, 'SGK işe giriş bildirgesi'],
    ['person', operatorId, 'Sürücü belgesi', 930],
    ['organization', demo.orgId, 'İşyeri açma ve çalışma ruhsatı'],
    ['organization', demo.orgId, 'Tehlikeli madde faaliyet belgesi', 640],
    ['organization', demo.orgId, 'ISO 45001 sertifikası', 215],
    ['unit', demo.unitIds.gebze, 'Buhar kazanı periyodik kontrol raporu', 5],
    ['unit', demo.unitIds.izmir, 'İtfaiye uygunluk raporu', 310],
  ];
  for (const [ownerType, ownerId, name, dayOffset] of documents) {
    const role = ownerType === 'person' ? 'hr' : 'admin';
    const url = await uploadAs(demo, role, 'document.pdf');
    await createAs(demo, role, saveDocument, { ownerType, ownerId, name, url, expiresAt: getExpiryDate(dayOffset) });
  }
}
