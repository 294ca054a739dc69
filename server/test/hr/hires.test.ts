import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { configureModule } from '../organization/factories.js';
import { createNationalId, createPerson } from '../personnel/factories.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import {
  approveRequest,
  createApplication,
  createFormerEmployee,
  createHireRequest,
  createOffer,
  createOfferRequest,
  getPendingRequest,
  OFFER_FIELDS,
  rejectRequest,
  setApprovers,
} from './factories.js';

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
