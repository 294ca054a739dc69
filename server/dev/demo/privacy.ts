import { declineDeletionRequest, saveDeletionRequest } from '../../src/modules/privacy/requests/service.js';
import { createAs, type Demo, getRelativeDate, writeAs } from './demo.js';
import { getDemoPersonId } from './workforce/people.js';

function logRequest(demo: Demo, personId: string, dayOffset: number, note: string): Promise<string> {
  return createAs(demo, 'admin', saveDeletionRequest, {
    subjectType: 'person' as const,
    subjectId: personId,
    receivedAt: getRelativeDate(dayOffset),
    note,
  });
}

export async function seedPrivacy(demo: Demo): Promise<void> {
  await logRequest(
    demo,
    await getDemoPersonId(demo, 'Cemal Bulut'),
    -12,
    'Dilekçesini İnsan Kaynaklarına elden teslim etti.',
  );

  const declinedId = await logRequest(
    demo,
    await getDemoPersonId(demo, 'Hüseyin Kurt'),
    -20,
    'Talebini e-posta ile iletti.',
  );
  const reason = 'İş sözleşmeniz sürdüğü için özlük ve sağlık dosyanızı saklamakla yükümlüyüz.';
  await writeAs(demo, 'admin', (context) => declineDeletionRequest(context, declinedId, { reason }));
}
