import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Schemas } from '../../src/api.js';
import { saveExamination } from '../../src/modules/health/examinations/service.js';
import { grantMedicalAccess } from '../../src/modules/health/medical-access/service.js';
import { saveMedicalNote } from '../../src/modules/health/medical-notes/service.js';
import { addMember } from '../../src/modules/organization/members/service.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { SECOND_PHYSICIAN_LOGIN } from '../logins.js';
import { createAs, type Demo, getRelativeDate, uploadAs, writeAs } from './demo.js';
import { activateLogin } from './organizations.js';
import { getDemoPersonId } from './workforce/people.js';

type DemoExamination = Partial<Schemas['ExaminationFields']> & { dayOffset: number };

/** Every other employee had a periodic examination in the last year and is fit. */
const EXAMINATIONS_BY_NAME: Record<string, DemoExamination[]> = {
  'Serkan Güneş': [],
  'İsmail Toprak': [],
  'Kadir Erdem': [{ dayOffset: -384 }],
  'Erkan Taş': [{ dayOffset: -371 }],
  'Gizem Özkan': [{ dayOffset: -353 }],
  'Hatice Gül': [{ dayOffset: -344 }],
  'Hüseyin Kurt': [{ dayOffset: -210 }, { dayOffset: -19, kind: 'returnToWork' }],
  'Recep Turan': [
    { dayOffset: -96, result: 'fitWithRestrictions', restrictions: 'Yüksekte ve kapalı alanda çalışamaz.' },
  ],
  'Murat Kaya': [
    { dayOffset: -402 },
    { dayOffset: -40, result: 'fitWithRestrictions', restrictions: '15 kg üzerindeki yükleri elle kaldıramaz.' },
  ],
};

async function seedExaminations(demo: Demo): Promise<void> {
  const people = await demo.runtime.database.listRows<{ id: string; fullName: string }>(sql`
    SELECT id, full_name AS "fullName" FROM people WHERE org_id = ${demo.orgId} AND is_employed ORDER BY full_name`);
  await writeAs(demo, 'physician', async (context) => {
    for (const [index, person] of people.entries()) {
      const examinations = EXAMINATIONS_BY_NAME[person.fullName] ?? [{ dayOffset: -30 - ((index * 53) % 270) }];
      for (const { dayOffset, ...fields } of examinations) {
        const examinedAt = getRelativeDate(dayOffset);
        await saveExamination(context, randomUUID(), {
          personId: person.id,
          kind: 'periodic',
          result: 'fit',
          examinedAt,
          nextDueAt: addToCalendarDate(examinedAt, 1, 'year'),
          ...fields,
          updatedAt: context.now.toISOString(),
        });
      }
    }
  });
}

/** She grants her note to the first physician, and has received none of his. */
async function seedSecondPhysician(demo: Demo): Promise<void> {
  const { id } = await writeAs(demo, 'admin', (context) =>
    addMember(
      context,
      { ...SECOND_PHYSICIAN_LOGIN, language: 'tr' },
      { role: 'physician', unitScope: [], firmId: demo.firmIds.safety },
    ),
  );
  await activateLogin(demo.runtime, id);
  const secondDemo = { ...demo, userIds: { ...demo.userIds, physician: id } };
  await createAs(secondDemo, 'physician', saveMedicalNote, {
    personId: await getDemoPersonId(demo, 'Recep Turan'),
    notedAt: getRelativeDate(-6),
    text: 'Baş dönmesi atakları seyrekleşmiş. KBB kontrolüne kadar yüksekte çalışma kısıtı sürsün.',
  });
  await writeAs(secondDemo, 'physician', (context) =>
    grantMedicalAccess(context, demo.userIds.physician, { noteCount: 1, isSubscribed: true }),
  );
}

export async function seedHealth(demo: Demo): Promise<void> {
  await seedExaminations(demo);
  await seedSecondPhysician(demo);
  await createAs(demo, 'physician', saveMedicalNote, {
    personId: await getDemoPersonId(demo, 'Murat Kaya'),
    notedAt: getRelativeDate(-40),
    text: 'Üç aydır süren bel ağrısı. MR: L4-L5 düzeyinde hafif disk taşması. Fizik tedaviye yönlendirildi; altı ay sonra kontrol.',
    fileUrls: [await uploadAs(demo, 'physician', 'document.pdf')],
  });
  await createAs(demo, 'physician', saveMedicalNote, {
    personId: await getDemoPersonId(demo, 'Hüseyin Kurt'),
    notedAt: getRelativeDate(-19),
    text: 'Sol eldeki kesi iyileşiyor, kavrama gücü tam. Tetanoz aşısı yapıldı.',
  });
}
