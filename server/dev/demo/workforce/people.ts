import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { savePerson } from '../../../src/modules/personnel/people/service.js';
import { type Demo, type DemoUnitName, getRelativeDate, writeAs } from '../demo.js';

/** Job titles by full name. */
const PEOPLE_BY_UNIT: [DemoUnitName, Record<string, string>][] = [
  [
    'gebze',
    {
      'Hakan Er': 'Genel müdür',
      'Selin Yıldız': 'İnsan kaynakları uzmanı',
      'Nurcan Özdemir': 'Muhasebe sorumlusu',
      'Tolga Avcı': 'Güvenlik görevlisi',
    },
  ],
  [
    'production',
    {
      'Onur Çelik': 'Üretim müdürü',
      'Ahmet Yılmaz': 'Vardiya amiri',
      'Gökhan Doğan': 'Vardiya amiri',
      'Merve Kılıç': 'Proses mühendisi',
      'İbrahim Şahin': 'Reaktör operatörü',
      'Ramazan Koç': 'Reaktör operatörü',
      'Uğur Polat': 'Karışım operatörü',
      'Volkan Işık': 'Karışım operatörü',
    },
  ],
  [
    'filling',
    {
      'Mehmet Öztürk': 'Dolum operatörü',
      'Fatma Aslan': 'Dolum operatörü',
      'Hüseyin Kurt': 'Dolum operatörü',
      'Sevgi Çetin': 'Etiketleme operatörü',
      'Yasemin Kara': 'Paketleme işçisi',
      'Serkan Güneş': 'Paketleme işçisi',
      'Cemal Bulut': 'Hat sorumlusu',
    },
  ],
  [
    'tankFarm',
    {
      'Mustafa Yavuz': 'Tank sahası sorumlusu',
      'Kadir Erdem': 'Tank operatörü',
      'Sinan Tekin': 'Tank operatörü',
      'Halil Uçar': 'Tanker şoförü',
    },
  ],
  [
    'warehouse',
    {
      'Murat Kaya': 'Forklift operatörü',
      'Emre Aksoy': 'Forklift operatörü',
      'Hasan Korkmaz': 'Depo şefi',
      'Derya Şimşek': 'Sevkiyat sorumlusu',
      'Yusuf Keskin': 'Depo işçisi',
      'Okan Ateş': 'Depo işçisi',
    },
  ],
  [
    'laboratory',
    {
      'Esra Yalçın': 'Kalite kontrol şefi',
      'Gizem Özkan': 'Kimyager',
      'Barış Acar': 'Laboratuvar teknisyeni',
      'Şule Ünal': 'Laboratuvar teknisyeni',
    },
  ],
  [
    'maintenance',
    {
      'Ali Güler': 'Bakım şefi',
      'Osman Bozkurt': 'Elektrik teknisyeni',
      'Erkan Taş': 'Kaynakçı',
      'Çağrı Sarı': 'Mekanik bakım ustası',
      'Recep Turan': 'Kazan operatörü',
    },
  ],
  ['canteen', { 'Hatice Gül': 'Aşçı', 'Emine Coşkun': 'Yemekhane görevlisi' }],
  [
    'izmir',
    {
      'Levent Sezer': 'Depo müdürü',
      'Özge Duman': 'Sevkiyat sorumlusu',
      'Tuncay Ekinci': 'Forklift operatörü',
      'İsmail Toprak': 'Depo işçisi',
      'Zafer Başaran': 'Kamyon şoförü',
    },
  ],
];

/** A synthetic national ID with valid check digits. */
export function createNationalId(index: number): string {
  const digits = [...String(100_000_100 + index * 37)].map(Number);
  const weightedSum = digits.reduce((sum, digit, position) => sum + digit * (position % 2 === 0 ? 7 : 9), 0);
  digits.push(weightedSum % 10);
  digits.push(digits.reduce((sum, digit) => sum + digit) % 10);
  return digits.join('');
}

export async function seedPeople(demo: Demo): Promise<void> {
  const people = PEOPLE_BY_UNIT.flatMap(([unitName, jobTitles]) =>
    Object.entries(jobTitles).map(([fullName, jobTitle]) => ({ fullName, jobTitle, unitId: demo.unitIds[unitName] })),
  );
  await writeAs(demo, 'hr', async (context) => {
    for (const [index, person] of people.entries()) {
      await savePerson(context, randomUUID(), {
        ...person,
        nationalId: createNationalId(index),
        hireDate: getRelativeDate(-420 - ((index * 613) % 2900)),
        birthDate: getRelativeDate(-10_500 - ((index * 1777) % 9000)),
        phone: `0555 000 00 ${10 + index}`,
        updatedAt: context.now.toISOString(),
      });
    }
  });
}

export async function getDemoPersonId({ runtime, orgId }: Demo, fullName: string): Promise<string> {
  const { id } = await runtime.database.getRow<{ id: string }>(sql`
    SELECT id FROM people WHERE org_id = ${orgId} AND full_name = ${fullName}`);
  return id;
}

/** The employees of exactly these units, in name order. */
export async function listDemoPersonIds({ runtime, unitIds }: Demo, ...unitNames: DemoUnitName[]): Promise<string[]> {
  const rows = await runtime.database.listRows<{ id: string }>(sql`
    SELECT id FROM people WHERE unit_id = ANY (${unitNames.map((name) => unitIds[name])}) AND is_employed ORDER BY full_name`);
  return rows.map((row) => row.id);
}
