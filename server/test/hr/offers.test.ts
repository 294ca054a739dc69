import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { configureModule } from '../organization/factories.js';
import { createAdminClient } from '../support/organization.js';
import {
  approveRequest,
  createApplication,
  createOffer,
  createOfferRequest,
  OFFER_FIELDS,
  rejectRequest,
} from './factories.js';

describe('saving an offer', () => {
  it.each([0.07, 1.15, 52_500.55, 99_999_999.99])('stores the salary %d exactly', async (salary) => {
    const admin = await createAdminClient();
    const application = await createApplication(admin);

    await admin.createRecord('offers', { ...OFFER_FIELDS, applicationId: application.id, salary });

    expect(await admin.listRecords('offer')).toMatchObject([{ salary }]);
  });

  it('refuses a salary with three decimals', async () => {
    const admin = await createAdminClient();
    const { id, applicationId } = await createOffer(admin);

    const response = await admin.put(`/offers/${id}`, { ...OFFER_FIELDS, applicationId, salary: 52.125 });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'salary', code: 'salary_precision' }] });
  });

  it('moves the application to the offer stage', async () => {
    const admin = await createAdminClient();

    await createOffer(admin);

    expect(await admin.listRecords('application')).toMatchObject([{ stage: 'offer' }]);
  });

  it('refuses a rejected applicant', async () => {
    const admin = await createAdminClient();
    const { id } = await createApplication(admin);
    await admin.post(`/applications/${id}/reject`, { reason: 'Lacks experience' });

    const response = await admin.put(`/offers/${randomUUID()}`, { ...OFFER_FIELDS, applicationId: id });

    expect(response.body).toMatchObject({ status: 409, code: 'application_closed' });
  });

  it('refuses a second current offer', async () => {
    const admin = await createAdminClient();
    const { applicationId } = await createOffer(admin);

    const response = await admin.put(`/offers/${randomUUID()}`, { ...OFFER_FIELDS, applicationId });

    expect(response.body).toMatchObject({ status: 409, code: 'offer_exists' });
  });

  it('refuses a salary change under approval', async () => {
    const admin = await createAdminClient();
    const { subjectId, applicationId } = await createOfferRequest(admin);

    const response = await admin.put(`/offers/${subjectId}`, { ...OFFER_FIELDS, applicationId, salary: 90_000 });

    expect(response.body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it('refuses a salary change after approval', async () => {
    const admin = await createAdminClient();
    const request = await createOfferRequest(admin);
    await approveRequest(admin, request);

    const response = await admin.put(`/offers/${request.subjectId}`, {
      ...OFFER_FIELDS,
      applicationId: request.applicationId,
      salary: 90_000,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'offer_status_mismatch' });
  });

  it('accepts a new offer after a declined one', async () => {
    const admin = await createAdminClient();
    const request = await createOfferRequest(admin);
    await approveRequest(admin, request);
    await admin.post(`/offers/${request.subjectId}/decline`);

    const response = await admin.put(`/offers/${randomUUID()}`, {
      ...OFFER_FIELDS,
      applicationId: request.applicationId,
    });

    expect(response.body).toMatchObject({ status: 'draft' });
  });
});

describe("an offer's status", () => {
  it('becomes sent on approval', async () => {
    const admin = await createAdminClient();

    await approveRequest(admin, await createOfferRequest(admin));

    expect(await admin.listRecords('offer')).toMatchObject([{ status: 'sent' }]);
  });

  it('returns to draft on rejection', async () => {
    const admin = await createAdminClient();

    await rejectRequest(admin, await createOfferRequest(admin));

    expect(await admin.listRecords('offer')).toMatchObject([{ status: 'draft' }]);
  });

  it('becomes sent at once while approvals are disabled', async () => {
    const admin = await createAdminClient();
    await configureModule(admin, 'approvals', { isEnabled: false });
    const { id } = await createOffer(admin);

    expect((await admin.post(`/offers/${id}/submit`)).body).toMatchObject({ status: 'sent' });
  });

  it('goes from sent to declined when the applicant is rejected', async () => {
    const admin = await createAdminClient();
    const request = await createOfferRequest(admin);
    await approveRequest(admin, request);

    await admin.post(`/applications/${request.applicationId}/reject`, { reason: 'Withdrew' });

    expect(await admin.listRecords('offer')).toMatchObject([{ status: 'declined' }]);
  });

  it('cannot go from draft to accepted', async () => {
    const admin = await createAdminClient();
    const { id } = await createOffer(admin);

    expect((await admin.post(`/offers/${id}/accept`)).body).toMatchObject({ code: 'offer_status_mismatch' });
  });

  it('cannot leave draft once the applicant is rejected', async () => {
    const admin = await createAdminClient();
    const { id, applicationId } = await createOffer(admin);
    await admin.post(`/applications/${applicationId}/reject`, { reason: 'Withdrew' });

    expect((await admin.post(`/offers/${id}/submit`)).body).toMatchObject({ code: 'application_closed' });
  });
});
