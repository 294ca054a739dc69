import type { Schemas } from '../../src/api.js';
import { saveAction } from '../../src/modules/actions/service.js';
import { saveAudit } from '../../src/modules/audits/audits/service.js';
import { saveExamination } from '../../src/modules/health/examinations/service.js';
import { createOrganization, saveOrganization } from '../../src/modules/organization/profile/service.js';
import { savePerson } from '../../src/modules/personnel/people/service.js';
import { approveRiskAnalysis, saveRiskAnalysis } from '../../src/modules/risks/analyses/service.js';
import { saveRiskItem } from '../../src/modules/risks/items/service.js';
import { saveEmergencyPlan } from '../../src/modules/safety/emergency/plans/service.js';
import { saveEmergencyTeam } from '../../src/modules/safety/emergency/teams/service.js';
import { saveMeasurement } from '../../src/modules/safety/measurements/service.js';
import { saveResponsibility } from '../../src/modules/safety/responsibilities/service.js';
import { markAttendance } from '../../src/modules/safety/trainings/attendances/service.js';
import { issueCertificates } from '../../src/modules/safety/trainings/certificates/service.js';
import { saveTraining } from '../../src/modules/safety/trainings/service.js';
import { saveVisit } from '../../src/modules/visits/service.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { SECOND_ADMIN_LOGIN, THIRD_ADMIN_LOGIN } from '../logins.js';
import { createAs, type Demo, type DemoOrganization, getRelativeDate, getRelativeInstant, writeAs } from './demo.js';
import { activateLogin, addDemoMember, addFirm, HAZMAT_FIRM, SAFETY_FIRM } from './organizations.js';
import { createNationalId } from './workforce/people.js';

async function createClient(
  demo: Demo,
  adminLogin: { email: string; name: string },
  profile: Schemas['OrganizationFields'],
): Promise<DemoOrganization> {
  const { runtime } = demo;
  const { orgId, id } = await createOrganization(runtime, { ...adminLogin, language: 'tr' });
  const userIds = await executeWrite(runtime, { orgId, userId: id }, async (context) => {
    const updatedAt = context.now.toISOString();
    const safetyFirmId = await addFirm(context, SAFETY_FIRM);
    const hazmatFirmId = await addFirm(context, HAZMAT_FIRM);
    const safety = await addDemoMember(context, 'safety', { firmId: safetyFirmId });
    const physician = await addDemoMember(context, 'physician', { firmId: safetyFirmId });
    const hazmat = await addDemoMember(context, 'hazmat', { firmId: hazmatFirmId });
    await saveOrganization(context, { ...profile, specialistUserId: safety, physicianUserId: physician, updatedAt });
    return { admin: id, safety, physician, hazmat };
  });
  for (const userId of Object.values(userIds)) await activateLogin(runtime, userId);
  return { runtime, orgId, userIds: { ...demo.userIds, ...userIds } };
}

/** Resolves to the employees' ids. All of them attended one basic training on `trainingDayOffset`. */
async function seedEmployees(
  client: DemoOrganization,
  trainingDayOffset: number,
  jobTitlesByName: Record<string, string>,
): Promise<string[]> {
  const personIds: string[] = [];
  for (const [index, [fullName, jobTitle]] of Object.entries(jobTitlesByName).entries()) {
    const fields = {
      fullName,
      jobTitle,
      nationalId: createNationalId(100 + index),
      hireDate: getRelativeDate(-900 - 170 * index),
    };
    personIds.push(await createAs(client, 'admin', savePerson, fields));
  }
  const trainingId = await createAs(client, 'safety', saveTraining, {
    topic: 'Temel İSG eğitimi',
    plannedAt: getRelativeInstant(trainingDayOffset, '09:00'),
    durationHours: 12,
    validMonths: 24,
    trainer: 'Elif Demir',
  });
  await writeAs(client, 'safety', async (context) => {
    await markAttendance(context, trainingId, { personIds, present: true });
    await issueCertificates(context, trainingId);
  });
  return personIds;
}

/** Scores 65, and meets no obligation. */
async function seedCarrier(demo: Demo): Promise<void> {
  const client = await createClient(demo, SECOND_ADMIN_LOGIN, {
    name: 'Ege Lojistik Ltd. Şti.',
    district: 'Kemalpaşa',
    province: 'İzmir',
    hazardClass: 'hazardous',
  });
  await seedEmployees(client, -790, {
    'Deniz Koç': 'Genel müdür',
    'Bülent Efe': 'Tanker şoförü',
    'Necati Uysal': 'Tanker şoförü',
    'Sinan Ergin': 'Forklift operatörü',
    'Yasemin Tunç': 'Sevkiyat sorumlusu',
    'Halil Özer': 'Araç bakım ustası',
  });
  const descriptions = [
    'Yükleme rampasına tekerlek takozu konulmalı.',
    'Bakım kanalının çevresine korkuluk yapılmalı.',
    'Süresi geçen yangın söndürücüler doldurulmalı.',
    'Forklift yolları yaya yollarından ayrılmalı.',
  ];
  for (const [index, description] of descriptions.entries()) {
    await createAs<Schemas['ActionFields']>(client, 'safety', saveAction, {
      module: 'safety',
      description,
      ownerUserId: client.userIds.admin,
      dueAt: getRelativeDate(-6 - 11 * index),
    });
  }
  await createAs<Schemas['AuditFields']>(client, 'safety', saveAudit, {
    module: 'safety',
    title: 'Aktarma merkezi saha denetimi',
    result: 'pass',
    date: getRelativeDate(-130),
    nextDueAt: getRelativeDate(-40),
  });
  await createAs(client, 'safety', saveMeasurement, {
    kind: 'noise',
    value: 81,
    unit: 'dB(A)',
    limit: 85,
    measuredAt: getRelativeDate(-390),
    nextDueAt: getRelativeDate(-25),
  });
}

async function seedPackagerDocuments(client: DemoOrganization): Promise<void> {
  const [date, renewalDate] = [getRelativeDate(-200), getRelativeDate(1990)];
  const analysisId = await createAs<Schemas['RiskAnalysisFields']>(client, 'safety', saveRiskAnalysis, {
    method: 'matrix',
    date,
    nextReviewAt: renewalDate,
  });
  await createAs(client, 'safety', saveRiskItem, {
    analysisId,
    hazard: 'Koli açarken maket bıçağıyla el kesilmesi',
    likelihood: 3,
    severity: 2,
  });
  await writeAs(client, 'admin', (context) => approveRiskAnalysis(context, analysisId));
  await createAs(client, 'safety', saveEmergencyPlan, {
    title: 'Acil durum planı',
    preparedAt: date,
    renewAt: renewalDate,
  });
}

/** Scores 100, and lacks only a drill. */
async function seedPackager(demo: Demo): Promise<void> {
  const client = await createClient(demo, THIRD_ADMIN_LOGIN, {
    name: 'Trakya Ambalaj A.Ş.',
    district: 'Çorlu',
    province: 'Tekirdağ',
    hazardClass: 'low',
  });
  const personIds = await seedEmployees(client, -160, {
    'Levent Akın': 'Depo sorumlusu',
    'Pınar Sezer': 'Satış temsilcisi',
    'Cenk Durmaz': 'Paketleme işçisi',
    'Oya Keskin': 'Muhasebeci',
  });
  await seedPackagerDocuments(client);
  for (const [index, kind] of (['firefighting', 'rescue', 'protection', 'firstAid'] as const).entries()) {
    await createAs(client, 'safety', saveEmergencyTeam, { kind, memberIds: personIds.slice(index, index + 1) });
  }
  for (const [index, personId] of personIds.entries()) {
    await createAs<Schemas['ExaminationFields']>(client, 'physician', saveExamination, {
      personId,
      kind: 'periodic',
      result: 'fit',
      examinedAt: getRelativeDate(-150),
      nextDueAt: getRelativeDate(1675),
    });
    if (index > 0) continue;
    await createAs<Schemas['ResponsibilityFields']>(client, 'safety', saveResponsibility, {
      personId,
      kind: 'employeeRepresentative',
      duty: 'Çalışan temsilcisi',
    });
  }
  for (const role of ['safety', 'physician'] as const) {
    await createAs(client, role, saveVisit, {
      visitorUserId: client.userIds[role],
      date: getRelativeDate(0),
      minutes: 60,
    });
  }
}

/** The consultancies' other two clients. */
export async function seedFirms(demo: Demo): Promise<void> {
  await seedCarrier(demo);
  await seedPackager(demo);
}
