import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import { createDocument, createNationalId, createPerson, setEmployment } from '../personnel/factories.js';
import { formatCsv, importFile } from '../personnel/spreadsheets.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import {
  approveRequest,
  createApplication,
  createHireRequest,
  createOffer,
  createOfferRequest,
  getPendingRequest,
  OFFER_FIELDS,
  rejectRequest,
  setApprovers,
} from './factories.js';

const OLD_DETAILS = { fullName: 'Zeynep Kaya', phone: '0532 111 11 11', email: 'kaya@example.com' };
const NEW_DETAILS = { fullName: 'Zeynep Arslan', phone: '0533 222 22 22', email: 'arslan@example.com' };

async function createFormerEmployee(
  admin: TestClient,
  fields: Partial<Schemas['PersonInput']> = {},
): Promise<Schemas['PersonWithIdentity']> {
  const person = await createPerson(admin, { fullName: OLD_DETAILS.fullName, ...fields });
  await setEmployment(admin, person.id, { status: 'terminated', terminationDate: '2025-06-30' });
  return person;
}

describe('requesting a hire', () => {
  it('opens a candidate file from the candidate, posting and offer', async () => {
    const admin = await createAdminClient();
    const { id: unitId } = await createUnit(admin);

    await createHireRequest(admin, { unitId });

    expect(await admin.listRecords('person')).toMatchObject([
      {
        status: 'candidate',
        fullName: 'Zeynep Arslan',
        jobTitle: 'Process technician',
        unitId,
        hireDate: OFFER_FIELDS.startAt,
      },
    ]);
  });

  it('is refused before the offer stage', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);

    const response = await admin.post(`/applications/${id}/request-hire`, { nationalId: createNationalId() });

    expect(response.body).toMatchObject({ status: 409, code: 'application_not_at_offer' });
  });

  it('requires a national ID for a new file', async () => {
    const admin = await createAdminClient();
    const { applicationId } = await createOffer(admin);

    const response = await admin.post(`/applications/${applicationId}/request-hire`, {});

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'nationalId', code: 'required' }] });
  });

  it("refuses a current employee's national ID", async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createPerson(admin);
    const { applicationId } = await createOffer(admin);

    const response = await admin.post(`/applications/${applicationId}/request-hire`, { nationalId });

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'national_id_taken' }] });
  });

  it('reuses the file of a rejected request', async () => {
    const admin = await createAdminClient();
    const request = await createHireRequest(admin);
    await rejectRequest(admin, request);

    await admin.post(`/applications/${request.subjectId}/request-hire`, {}).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([{ id: request.personId }]);
  });

  it('is refused while the same person is under approval for another posting', async () => {
    const admin = await createAdminClient();
    const nationalId = createNationalId();
    await createHireRequest(admin, {}, nationalId);
    const { applicationId } = await createOffer(admin);

    const response = await admin.post(`/applications/${applicationId}/request-hire`, { nationalId });

    expect(response.body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it.each([
    ['move', { stage: 'screening' }],
    ['reject', { reason: 'Withdrew' }],
    ['request-hire', {}],
  ])('locks the application against %s', async (command, body) => {
    const admin = await createAdminClient();
    const { subjectId } = await createHireRequest(admin);

    const response = await admin.post(`/applications/${subjectId}/${command}`, body);

    expect(response.body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it('hires at once while approvals are disabled', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    await configureModule(admin, 'approvals', { isEnabled: false });
    const { applicationId } = await createOffer(hr, { cvUrl: await hr.uploadFile() });

    const response = await hr.post(`/applications/${applicationId}/request-hire`, { nationalId: createNationalId() });

    expect(response.body).toMatchObject({ stage: 'hired' });
  });
});

describe('deciding a hire', () => {
  it('activates the person and hires the application, also for a scoped ops approver', async () => {
    const admin = await createAdminClient();
    const { id: unitId } = await createUnit(admin);
    const ops = await createMemberClient(admin, 'ops', { unitScope: [unitId] });
    await setApprovers(admin, 'hire', [ops]);

    await approveRequest(ops, await createHireRequest(admin, { unitId, cvUrl: await admin.uploadFile() })).expect(200);

    expect((await admin.pullChanges()).records).toMatchObject({
      person: [{ status: 'active' }],
      application: [{ stage: 'hired' }],
    });
  });

  it('carries the CV into the personnel file', async () => {
    const admin = await createAdminClient();
    const cvUrl = await admin.uploadFile();
    const request = await createHireRequest(admin, { cvUrl });

    await approveRequest(admin, request);

    expect(await admin.listRecords('document')).toMatchObject([{ ownerId: request.personId, url: cvUrl }]);
  });

  it('marks a sent offer as accepted', async () => {
    const admin = await createAdminClient();
    const offerRequest = await createOfferRequest(admin);
    await approveRequest(admin, offerRequest);
    const applicationId = offerRequest.applicationId!;
    await admin.post(`/applications/${applicationId}/request-hire`, { nationalId: createNationalId() }).expect(200);

    await approveRequest(admin, await getPendingRequest(admin, applicationId));

    expect(await admin.listRecords('offer')).toMatchObject([{ status: 'accepted' }]);
  });

  it("marks an earlier hire's sent offer, and no other, as accepted in migration 0172", async () => {
    const admin = await createAdminClient();
    const { pool } = getRuntime();
    const hire = await createHireRequest(admin);
    await approveRequest(admin, hire);
    await createOffer(admin);
    await pool.query("UPDATE offers SET status = 'sent' WHERE org_id = $1", [admin.orgId]);

    await pool.query(await readFile('migrations/0172_hired_offers.sql', 'utf8'));

    const offers = await admin.listRecords('offer');
    expect(offers.filter(({ status }) => status === 'accepted')).toMatchObject([{ applicationId: hire.subjectId }]);
  });

  it('creates the follow-up tasks for the requester, physician and specialist', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const physician = await createMemberClient(admin, 'physician');
    const safety = await createMemberClient(admin, 'safety', { language: 'tr' });
    await admin
      .put('', { name: 'Test', physicianUserId: physician.userId, specialistUserId: safety.userId })
      .expect(200);

    await approveRequest(admin, await createHireRequest(hr));

    expect(await admin.listRecords('task')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          title: 'File the SGK entry notice: Zeynep Arslan',
          assigneeId: hr.userId,
          dueAt: '2031-02-02T14:00:00.000Z',
        }),
        expect.objectContaining({ title: 'Pre-employment examination: Zeynep Arslan', assigneeId: physician.userId }),
        expect.objectContaining({ title: 'İşbaşı eğitimi: Zeynep Arslan', assigneeId: safety.userId }),
      ]),
    );
  });

  it('hires once under two simultaneous approvals', async () => {
    const admin = await createAdminClient();
    const request = await createHireRequest(admin);

    const responses = await Promise.all([approveRequest(admin, request), approveRequest(admin, request)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(await admin.listRecords('task')).toHaveLength(3);
  });

  it("reactivates a former employee's file", async () => {
    const admin = await createAdminClient();
    const { id, nationalId } = await createFormerEmployee(admin);

    await approveRequest(admin, await createHireRequest(admin, {}, nationalId!));

    expect(await admin.listRecords('person')).toMatchObject([
      { id, status: 'active', hireDate: OFFER_FIELDS.startAt, terminationDate: null },
    ]);
  });

  it("restores a former employee's file on rejection", async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin);
    const peopleBefore = await admin.listRecords('person');

    await rejectRequest(admin, await createHireRequest(admin, {}, nationalId!));

    expect(await admin.listRecords('person')).toEqual(peopleBefore);
  });
});

describe('rehiring a former employee', () => {
  it("stores the candidate's phone and e-mail, and keeps the other identity fields", async () => {
    const admin = await createAdminClient();
    const { nationalId, birthDate } = await createFormerEmployee(admin, { ...OLD_DETAILS, birthDate: '1990-05-17' });

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    const { phone, email } = NEW_DETAILS;
    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email, nationalId, birthDate }]);
  });

  it("uses the candidate's name in the request and the file", async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    expect((await admin.pullChanges()).records).toMatchObject({
      approvalRequest: [{ subjectName: NEW_DETAILS.fullName }],
      person: [{ fullName: NEW_DETAILS.fullName }],
    });
  });

  it('keeps a stored value that the candidate lacks', async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, { phone: NEW_DETAILS.phone }, nationalId!));

    expect(await admin.listRecords('personIdentity')).toMatchObject([
      { phone: NEW_DETAILS.phone, email: OLD_DETAILS.email },
    ]);
  });

  it("keeps a stored value that was entered after the candidate's", async () => {
    const admin = await createAdminClient();
    const { id, nationalId, version } = await createFormerEmployee(admin, OLD_DETAILS);
    const { applicationId } = await createOffer(admin, NEW_DETAILS);
    const phone = '0534 333 33 33';
    await admin.put(`/people/${id}`, { ...OLD_DETAILS, nationalId, phone, baseVersion: version }).expect(200);
    await admin.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    await approveRequest(admin, await getPendingRequest(admin, applicationId));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email: NEW_DETAILS.email }]);
  });

  it("keeps a stored value that was imported after the candidate's", async () => {
    const admin = await createAdminClient();
    const { fullName, nationalId } = await createFormerEmployee(admin, OLD_DETAILS);
    const { applicationId } = await createOffer(admin, NEW_DETAILS);
    const phone = '0534 333 33 33';
    await importFile(
      admin,
      formatCsv([
        ['Full name', 'National ID', 'Phone'],
        [fullName, nationalId!, phone],
      ]),
    ).expect(200);
    await admin.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    await approveRequest(admin, await getPendingRequest(admin, applicationId));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email: NEW_DETAILS.email }]);
  });

  it('keeps the new job when an edit from before the rehire is synced', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const { id, fullName, nationalId, jobTitle, hireDate, version } = await createFormerEmployee(admin);
    await approveRequest(admin, await createHireRequest(admin, { fullName }, nationalId!));
    const edit = { baseVersion: version, updatedAt: '2025-06-01T09:00:00.000Z' };

    await hr.put(`/people/${id}`, { fullName, nationalId, jobTitle, hireDate, ...edit }).expect(200);

    expect(await admin.listRecords('person')).toMatchObject([
      { jobTitle: 'Process technician', hireDate: OFFER_FIELDS.startAt },
    ]);
  });

  it('keeps the stored phone and e-mail on rejection', async () => {
    const admin = await createAdminClient();
    const { nationalId, phone, email } = await createFormerEmployee(admin, OLD_DETAILS);

    await rejectRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    expect(await admin.listRecords('personIdentity')).toMatchObject([{ phone, email }]);
  });

  it('renews the file for a scoped HR officer while approvals are disabled', async () => {
    const admin = await createAdminClient();
    const { id: unitId } = await createUnit(admin);
    const hr = await createMemberClient(admin, 'hr', { unitScope: [unitId] });
    await configureModule(admin, 'approvals', { isEnabled: false });
    const { nationalId } = await createFormerEmployee(admin, { ...OLD_DETAILS, unitId });
    const { applicationId } = await createOffer(hr, { ...NEW_DETAILS, unitId });

    await hr.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);

    expect(await hr.listRecords('personIdentity')).toMatchObject([{ phone: NEW_DETAILS.phone }]);
  });

  it('audits the new phone only under the restricted record type', async () => {
    const admin = await createAdminClient();
    const { nationalId } = await createFormerEmployee(admin, OLD_DETAILS);

    await approveRequest(admin, await createHireRequest(admin, NEW_DETAILS, nationalId!));

    const events: Schemas['AuditEvent'][] = (await admin.get('/audit-events?action=update')).body.events;
    expect(events.filter((event) => JSON.stringify(event).includes(NEW_DETAILS.phone))).toMatchObject([
      { recordType: 'personIdentity' },
    ]);
  });

  it('adds no second copy of a CV that the file has', async () => {
    const admin = await createAdminClient();
    const { id, nationalId } = await createFormerEmployee(admin);
    const { url } = await createDocument(admin, { ownerType: 'person', ownerId: id });

    await approveRequest(admin, await createHireRequest(admin, { cvUrl: url }, nationalId!)).expect(200);

    expect(await admin.listRecords('document')).toHaveLength(1);
  });
});
