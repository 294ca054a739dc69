import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Role, Schemas } from '../../src/api.js';
import { saveApprovalPolicy } from '../../src/modules/approvals/policies/service.js';
import { approveRequest } from '../../src/modules/approvals/requests/service.js';
import { requestHire } from '../../src/modules/hr/applications/hire.js';
import {
  moveApplication,
  rejectApplication,
  saveApplication,
  scheduleInterview,
} from '../../src/modules/hr/applications/service.js';
import { saveCandidate } from '../../src/modules/hr/candidates/service.js';
import { acceptOffer, saveOffer, submitOffer } from '../../src/modules/hr/offers/service.js';
import { closePosting, openPosting, savePosting } from '../../src/modules/hr/postings/service.js';
import { requestTermination } from '../../src/modules/hr/terminations/service.js';
import { configureModule } from '../../src/modules/organization/modules/service.js';
import { addToInstant } from '../../src/utils/dates.js';
import { foldText } from '../../src/utils/text.js';
import { createAs, type Demo, getRelativeDate, getRelativeInstant, uploadAs, writeAs } from './demo.js';
import { getDemoPersonId } from './workforce/people.js';

/** Notes by full name. */
const CANDIDATES = {
  'Zeynep Arslan': 'Kimya teknikeri, dört yıl reaktör deneyimi. Vardiyalı çalışabilir.',
  'Burak Öztürk': 'Boya sektöründe üç yıl DCS operatörlüğü yapmış.',
  'İrem Şahin': 'Yeni mezun. Stajını laboratuvarımızda yaptı.',
  'Kerem Aydın': 'Ahmet Yılmaz’ın referansı. Gebze’de oturuyor.',
  'Deniz Karaca': 'Altı yıl proses deneyimi. İhbar süresi dört hafta.',
  'Ceren Bilgin': 'İlaç sektöründe iki yıl üretim operatörlüğü.',
  'Oğuz Erkan': 'Forklift belgesi var; depo pozisyonlarına da uygun.',
  'Melis Uysal': 'Kalite kontrolden üretime geçmek istiyor.',
  'Tarık Gündüz': 'Reach truck deneyimi ve geçerli operatör belgesi var.',
  'Nihan Soylu': 'GC ve HPLC cihazlarında beş yıl deneyim.',
};

type CandidateName = keyof typeof CANDIDATES;
type AddApplication = (fullName: CandidateName, postingId: string, daysAgo: number) => Promise<string>;

/** The demo with its clock set back, so that stages and histories have an age. */
function rewindDemo(demo: Demo, dayCount: number): Demo {
  return { ...demo, runtime: { ...demo.runtime, clock: { getNow: () => addToInstant(new Date(), -dayCount, 'day') } } };
}

async function seedCandidates(demo: Demo): Promise<AddApplication> {
  const cvUrl = await uploadAs(demo, 'hr', 'document.pdf');
  const candidateIds = new Map<string, string>();
  await writeAs(rewindDemo(demo, 40), 'hr', async (context) => {
    for (const [index, [fullName, notes]] of Object.entries(CANDIDATES).entries()) {
      const id = randomUUID();
      const contact = {
        email: `${foldText(fullName).replace(' ', '.')}@example.com`,
        phone: `0555 000 01 ${10 + index}`,
      };
      await saveCandidate(context, id, { fullName, notes, cvUrl, ...contact, updatedAt: context.now.toISOString() });
      candidateIds.set(fullName, id);
    }
  });
  return (fullName, postingId, daysAgo) =>
    createAs(rewindDemo(demo, daysAgo), 'hr', saveApplication, {
      postingId,
      candidateId: candidateIds.get(fullName) ?? '',
    });
}

async function createOpenPosting(demo: Demo, fields: Schemas['PostingFields']): Promise<string> {
  const id = await createAs(demo, 'hr', savePosting, fields);
  await writeAs(demo, 'hr', (context) => openPosting(context, id));
  return id;
}

async function approveStep(demo: Demo, role: Role, subjectId: string, signatureUrl?: string): Promise<void> {
  const { id } = await demo.runtime.database.getRow<{ id: string }>(sql`
    SELECT id FROM approval_requests WHERE org_id = ${demo.orgId} AND subject_id = ${subjectId} AND status = 'pending'`);
  await writeAs(demo, role, (context) => approveRequest(context, id, { signatureUrl }));
}

async function signStep(demo: Demo, role: 'ops' | 'admin', subjectId: string): Promise<void> {
  await approveStep(demo, role, subjectId, await uploadAs(demo, role, `signature-${role}.png`));
}

async function createSubmittedOffer(
  demo: Demo,
  applicationId: string,
  salary: number,
  startAt: string,
): Promise<string> {
  const terms = 'Servis, yemek ve tamamlayıcı sağlık sigortası';
  const id = await createAs(demo, 'hr', saveOffer, { applicationId, salary, startAt, terms });
  await writeAs(demo, 'hr', (context) => submitOffer(context, id));
  return id;
}

async function createHireRequest(
  demo: Demo,
  applicationId: string,
  salary: number,
  nationalId: string,
  startAt: string,
): Promise<void> {
  const offerId = await createSubmittedOffer(demo, applicationId, salary, startAt);
  await approveStep(demo, 'admin', offerId);
  await writeAs(demo, 'hr', async (context) => {
    await acceptOffer(context, offerId);
    await requestHire(context, applicationId, { nationalId });
  });
}

async function seedFilledPosting(demo: Demo, addApplication: AddApplication): Promise<void> {
  const postingId = await createOpenPosting(rewindDemo(demo, 40), {
    title: 'Kalite kontrol analisti',
    unitId: demo.unitIds.laboratory,
  });
  const hiredId = await addApplication('Nihan Soylu', postingId, 35);
  const rejectedId = await addApplication('İrem Şahin', postingId, 33);
  await createHireRequest(rewindDemo(demo, 8), hiredId, 68_000, '10000000146', getRelativeDate(9));
  await signStep(rewindDemo(demo, 7), 'ops', hiredId);
  await signStep(rewindDemo(demo, 6), 'admin', hiredId);
  await writeAs(rewindDemo(demo, 6), 'hr', async (context) => {
    await rejectApplication(context, rejectedId, { reason: 'Kadro doldu' });
    await closePosting(context, postingId);
  });
}

async function seedTechnicianPosting(demo: Demo, addApplication: AddApplication): Promise<void> {
  const postingId = await createOpenPosting(rewindDemo(demo, 20), {
    title: 'Proses teknisyeni',
    unitId: demo.unitIds.production,
    openingCount: 2,
    description: 'Reaktör ve karışım hatlarında üç vardiya çalışacak, kimya teknolojisi mezunu teknisyen aranıyor.',
  });
  await addApplication('Ceren Bilgin', postingId, 2);
  await addApplication('Oğuz Erkan', postingId, 1);
  const screenedId = await addApplication('Melis Uysal', postingId, 6);
  await writeAs(rewindDemo(demo, 4), 'hr', (context) => moveApplication(context, screenedId, { stage: 'screening' }));
  const unscheduledId = await addApplication('İrem Şahin', postingId, 12);
  await writeAs(rewindDemo(demo, 9), 'hr', (context) =>
    moveApplication(context, unscheduledId, { stage: 'interview' }),
  );

  const interviews: [CandidateName, string][] = [
    ['Zeynep Arslan', getRelativeInstant(3, '14:00')],
    ['Burak Öztürk', getRelativeInstant(4, '10:30')],
  ];
  for (const [index, [fullName, interviewAt]] of interviews.entries()) {
    const id = await addApplication(fullName, postingId, 10);
    await writeAs(rewindDemo(demo, 2 + index), 'hr', (context) => scheduleInterview(context, id, { interviewAt }));
  }

  const sentOfferId = await createSubmittedOffer(
    rewindDemo(demo, 4),
    await addApplication('Deniz Karaca', postingId, 18),
    62_500,
    getRelativeDate(30),
  );
  await approveStep(rewindDemo(demo, 3), 'admin', sentOfferId);
  await createSubmittedOffer(demo, await addApplication('Kerem Aydın', postingId, 15), 57_750, getRelativeDate(23));
}

async function seedForkliftPosting(demo: Demo, addApplication: AddApplication): Promise<void> {
  const postingId = await createOpenPosting(rewindDemo(demo, 25), {
    title: 'Forklift operatörü',
    unitId: demo.unitIds.warehouse,
  });
  await addApplication('Oğuz Erkan', postingId, 5);
  await createHireRequest(
    rewindDemo(demo, 1),
    await addApplication('Tarık Gündüz', postingId, 21),
    48_250,
    '10000000214',
    getRelativeDate(16),
  );
}

async function seedTermination(demo: Demo): Promise<void> {
  const personId = await getDemoPersonId(demo, 'Barış Acar');
  await writeAs(rewindDemo(demo, 2), 'hr', (context) =>
    requestTermination(context, personId, { terminationDate: getRelativeDate(54), reason: 'resignation' }),
  );
  await signStep(rewindDemo(demo, 1), 'ops', personId);
}

export async function seedHr(demo: Demo): Promise<void> {
  const approverIds = [demo.userIds.ops, demo.userIds.admin];
  await writeAs(demo, 'admin', (context) => configureModule(context, 'approvals', { requiresSignature: true }));
  for (const kind of ['hire', 'termination'] as const)
    await createAs(demo, 'admin', saveApprovalPolicy, { kind, approverIds });

  const addApplication = await seedCandidates(demo);
  await seedFilledPosting(demo, addApplication);
  await seedForkliftPosting(demo, addApplication);
  await seedTechnicianPosting(demo, addApplication);
  await createAs(demo, 'hr', savePosting, { title: 'Elektrik bakım teknisyeni', unitId: demo.unitIds.maintenance });
  await seedTermination(demo);
}
