import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { activatePerson, createNationalId, createPerson, createQualification } from '../personnel/factories.js';
import { downloadWorkbook, formatCsv, HEADER, importFile, previewFile } from '../personnel/spreadsheets.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createFormerEmployee, createHireRequest, createOffer, getPendingRequest, rejectRequest } from './factories.js';

const CANDIDATE_FIELDS = { fullName: 'Zeynep Arslan', phone: '0533 222 22 22' };
const NAME_MISMATCH = { errors: [{ field: 'nationalId', code: 'national_id_name_mismatch' }] };

let admin: TestClient;
let nationalId: string;

beforeEach(async () => {
  admin = await createAdminClient();
  nationalId = createNationalId();
});

async function createRejectedHire(unitId?: string): Promise<Schemas['ApprovalRequest']> {
  const request = await createHireRequest(admin, { ...CANDIDATE_FIELDS, unitId }, nationalId);
  await rejectRequest(admin, request).expect(200);
  return request;
}

function addEmployee(fields: Partial<Schemas['PersonFields']> = {}): Test {
  return admin.put(`/people/${randomUUID()}`, { fullName: CANDIDATE_FIELDS.fullName, nationalId, ...fields });
}

function activateFile(personId: string | null, input: Partial<Schemas['PersonInput']> = {}, client = admin): Test {
  return activatePerson(client, personId, { fullName: CANDIDATE_FIELDS.fullName, nationalId, ...input });
}

function formatEmployeeCsv(fullName = CANDIDATE_FIELDS.fullName): string {
  return formatCsv([HEADER, [fullName, nationalId]]);
}

describe('activating a candidate file', () => {
  it('activates that file with the entered job', async () => {
    const { personId } = await createRejectedHire();
    const job = { jobTitle: 'Welder', hireDate: '2027-01-04' };

    await activateFile(personId, job).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([{ id: personId, status: 'active', ...job }]);
  });

  it('keeps a stored phone when none is entered', async () => {
    const { personId } = await createRejectedHire();

    expect((await activateFile(personId, { phone: null })).body).toMatchObject({ phone: CANDIDATE_FIELDS.phone });
  });

  it('is refused while the hire is pending', async () => {
    const { personId } = await createHireRequest(admin, CANDIDATE_FIELDS, nationalId);

    expect((await activateFile(personId)).body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it('is refused under another given name', async () => {
    const { personId } = await createRejectedHire();

    expect((await activateFile(personId, { fullName: 'Ali Arslan' })).body).toMatchObject(NAME_MISMATCH);
  });

  it('is refused with another national ID', async () => {
    const { personId } = await createRejectedHire();

    const response = await activateFile(personId, { nationalId: createNationalId() });

    expect(response.body).toMatchObject({ errors: [{ field: 'nationalId', code: 'invalid' }] });
  });

  it('is refused if the file is outside the unit scope', async () => {
    const { personId } = await createRejectedHire((await createUnit(admin)).id);
    const { id: unitId } = await createUnit(admin);
    const hr = await createMemberClient(admin, 'hr', { unitScope: [unitId] });

    await activateFile(personId, { unitId }, hr).expect(404);
  });
});

describe('a second activation from another phone', () => {
  const EARLIER_TIME = '2025-06-01T08:00:00.000Z';
  const LATER_TIME = '2025-06-01T10:00:00.000Z';
  const FIRST_FIELDS = { jobTitle: 'Welder', birthDate: '1990-05-17' };

  async function activateTwice(secondInput: Partial<Schemas['PersonInput']>): Promise<TestClient> {
    const { personId } = await createRejectedHire();
    const hr = await createMemberClient(admin, 'hr');
    await activateFile(personId, { ...FIRST_FIELDS, baseVersion: 1, updatedAt: '2025-06-01T09:00:00.000Z' }).expect(
      200,
    );
    await activateFile(personId, { ...secondInput, baseVersion: 1 }, hr).expect(200);
    return hr;
  }

  it('erases no value with an empty field', async () => {
    await activateTwice({ jobTitle: null, birthDate: null, updatedAt: LATER_TIME });

    expect((await admin.pullChanges()).records).toMatchObject({
      person: [{ jobTitle: FIRST_FIELDS.jobTitle }],
      personIdentity: [{ birthDate: FIRST_FIELDS.birthDate }],
    });
  });

  it.each([EARLIER_TIME, LATER_TIME])('adds a field that the file lacks, if entered at %s', async (updatedAt) => {
    await activateTwice({ email: 'zeynep@example.com', updatedAt });

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ email: 'zeynep@example.com' }]);
  });

  it.each([
    [EARLIER_TIME, 'Welder'],
    [LATER_TIME, 'Fitter'],
  ])('keeps the later of two job titles, if entered at %s', async (updatedAt, jobTitle) => {
    await activateTwice({ jobTitle: 'Fitter', updatedAt });

    expect(await admin.listRecords('person')).toMatchObject([{ jobTitle }]);
  });

  it('notifies the editor whose job title was replaced', async () => {
    const hr = await activateTwice({ jobTitle: 'Fitter', updatedAt: EARLIER_TIME });

    expect(await hr.listRecords('notification')).toMatchObject([{ category: 'overwrittenEdit' }]);
  });
});

it("refuses a new person with a candidate file's national ID", async () => {
  await createRejectedHire();

  expect((await addEmployee()).body).toMatchObject({ errors: [{ code: 'national_id_taken' }] });
});

it("refuses an edit that gives an employee a candidate file's national ID", async () => {
  await createRejectedHire();
  const { id } = await createPerson(admin);

  const response = await admin.put(`/people/${id}`, { ...CANDIDATE_FIELDS, nationalId, baseVersion: 1 });

  expect(response.body).toMatchObject({ errors: [{ code: 'national_id_taken' }] });
});

describe('importing an employee who has a candidate file', () => {
  it('activates that file', async () => {
    const { personId } = await createRejectedHire();

    await importFile(admin, formatEmployeeCsv()).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([{ id: personId, status: 'active' }]);
  });

  it('starts the deadlines of their records', async () => {
    const { personId } = await createRejectedHire();
    const { id } = await createQualification(admin, personId!, { expiresAt: '2032-01-01' });

    await importFile(admin, formatEmployeeCsv()).expect(200);

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: id }]);
  });

  it('previews them as new', async () => {
    await createRejectedHire();

    expect(await previewFile(admin, formatEmployeeCsv())).toMatchObject({ new: { count: 1 }, unchangedCount: 0 });
  });

  it('changes nothing while the hire is pending', async () => {
    await createHireRequest(admin, CANDIDATE_FIELDS, nationalId);

    expect(await previewFile(admin, formatEmployeeCsv())).toMatchObject({ unchangedCount: 1 });
  });

  it.each(['en', 'tr'])('changes nothing if the row is a candidate of an export in %s', async (language) => {
    await createRejectedHire();
    const workbook = await downloadWorkbook(admin, '/exports/people', { language });

    expect(await previewFile(admin, workbook)).toMatchObject({ unchangedCount: 1 });
  });

  it.each(['ADAY', 'aday', 'CANDİDATE'])('changes nothing if the status column says %s', async (status) => {
    await createRejectedHire();
    const csv = formatCsv([
      ['Ad Soyad', 'TC Kimlik No', 'Durum'],
      [CANDIDATE_FIELDS.fullName, nationalId, status],
    ]);

    expect(await previewFile(admin, csv)).toMatchObject({ unchangedCount: 1 });
  });

  it('is refused under another given name', async () => {
    await createRejectedHire();

    expect((await previewFile(admin, formatEmployeeCsv('Ali Arslan'))).faulty.rows).toMatchObject([NAME_MISMATCH]);
  });
});

describe('deleting a candidate file', () => {
  it('frees the national ID and keeps the application and request', async () => {
    const { personId } = await createRejectedHire();

    await admin.delete(`/people/${personId}`).expect(204);

    await addEmployee({ fullName: 'Ali Yılmaz' }).expect(200);
    expect((await admin.pullChanges()).records).toMatchObject({
      application: [{ personId: null }],
      approvalRequest: [{ personId: null, status: 'rejected' }],
    });
  });

  it('is refused while the hire is pending', async () => {
    const { personId } = await createHireRequest(admin);

    expect((await admin.delete(`/people/${personId}`)).body).toMatchObject({ status: 409, code: 'subject_locked' });
  });
});

describe('a hire request with a mistyped national ID', () => {
  it("is refused if the ID is a former employee's with another given name", async () => {
    const { nationalId } = await createFormerEmployee(admin, { fullName: 'Ali Arslan' });
    const { applicationId } = await createOffer(admin, CANDIDATE_FIELDS);

    const response = await admin.post(`/applications/${applicationId}/request-hire`, { nationalId });

    expect(response.body).toMatchObject(NAME_MISMATCH);
  });

  it('is corrected by the next request', async () => {
    const { subjectId, personId } = await createRejectedHire();
    const correctedId = createNationalId();

    await admin.post(`/applications/${subjectId}/request-hire`, { nationalId: correctedId }).expect(200);

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ id: personId, nationalId: correctedId }]);
  });

  it("is corrected to a former employee's file by the next request", async () => {
    const { subjectId } = await createRejectedHire();
    const { id, nationalId } = await createFormerEmployee(admin, { fullName: CANDIDATE_FIELDS.fullName });

    await admin.post(`/applications/${subjectId}/request-hire`, { nationalId }).expect(200);

    expect(await getPendingRequest(admin, subjectId)).toMatchObject({ personId: id });
  });
});

it('moves a candidate file to the unit and job of the next request', async () => {
  const { subjectId } = await createRejectedHire();
  const job = { unitId: (await createUnit(admin)).id, jobTitle: 'Welder' };

  await admin.post(`/applications/${subjectId}/request-hire`, job).expect(200);

  expect(await admin.listRecords('person')).toMatchObject([job]);
});

it.each(['ZEYNEP KAYA', 'Ayşe Zeynep Kaya', 'Kaya, Zeynep'])('rehires %s as Zeynep Arslan', async (fullName) => {
  const { id, nationalId } = await createFormerEmployee(admin, { fullName });

  expect(await createHireRequest(admin, CANDIDATE_FIELDS, nationalId!)).toMatchObject({ personId: id });
});
