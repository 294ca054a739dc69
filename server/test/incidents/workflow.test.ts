import { beforeEach, describe, expect, it } from 'vitest';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createIncident, INCIDENT_FIELDS, INVESTIGATION, SGK_NOTICE } from './factories.js';

describe('closing an incident', () => {
  it('closes an investigated accident that has its SGK reference', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin, { type: 'accident' });
    await admin.post(`/incidents/${id}/investigate`, INVESTIGATION).expect(200);
    await admin.post(`/incidents/${id}/record-sgk-notice`, SGK_NOTICE).expect(200);

    const response = await admin.post(`/incidents/${id}/close`);

    expect(response.body).toMatchObject({ status: 'closed', closedAt: expect.any(String) });
  });

  it.each([
    ['investigation_required', 'record-sgk-notice', SGK_NOTICE],
    ['sgk_reference_required', 'investigate', INVESTIGATION],
  ])('returns %s for an accident after only %s', async (code, command, body) => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin, { type: 'accident' });
    await admin.post(`/incidents/${id}/${command}`, body).expect(200);

    const response = await admin.post(`/incidents/${id}/close`);

    expect(response.body).toMatchObject({ status: 409, code });
  });

  it.each([
    ['2027-03-08T09:00:00.000Z', '2027-03-08T09:00:00.000Z'],
    ['2027-03-11T09:00:00.000Z', '2027-03-10T09:00:00.000Z'],
  ])('stores closedAt %s as %s on 10 March', async (closedAt, expectedInstant) => {
    clock.setNow('2027-03-10T09:00:00Z');
    const admin = await createAdminClient();
    const { id } = await createIncident(admin);

    const response = await admin.post(`/incidents/${id}/close`, { closedAt });

    expect(response.body.closedAt).toBe(expectedInstant);
  });

  it('refuses to turn a closed near miss into an accident', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin);
    await admin.post(`/incidents/${id}/close`).expect(200);

    const response = await admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, type: 'accident' });

    expect(response.body).toMatchObject({ status: 409, code: 'incident_closed' });
  });
});

describe('an investigation', () => {
  it('survives closing and reopening', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin);
    await admin.post(`/incidents/${id}/investigate`, INVESTIGATION).expect(200);
    await admin.post(`/incidents/${id}/close`).expect(200);

    const response = await admin.post(`/incidents/${id}/reopen`);

    expect(response.body).toMatchObject({ ...INVESTIGATION, status: 'investigated', closedAt: null });
  });

  it('survives an edit of the report', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin);
    await admin.post(`/incidents/${id}/investigate`, INVESTIGATION).expect(200);

    const response = await admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, witnesses: 'Ali Güler' });

    expect(response.body).toMatchObject({ ...INVESTIGATION, witnesses: 'Ali Güler' });
  });

  it('prevents the reporter from deleting the report', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const { id } = await createIncident(field);
    await admin.post(`/incidents/${id}/investigate`, INVESTIGATION).expect(200);

    const response = await field.delete(`/incidents/${id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'incident_not_open' });
  });
});

describe('the SGK notice', () => {
  it.each([
    ['on a Monday', '2027-01-04T09:00:00Z', '2027-01-07'],
    ['on a Thursday, counting Saturday but not Sunday', '2027-01-07T09:00:00Z', '2027-01-11'],
    ['after midnight in Istanbul', '2027-01-04T21:30:00Z', '2027-01-08'],
    ['on the eve of Ramazan Bayramı', '2027-03-08T09:00:00Z', '2027-03-15'],
    ['before Ramazan Bayramı, counting its eve', '2027-03-06T09:00:00Z', '2027-03-13'],
    ['before Kurban Bayramı', '2027-05-14T09:00:00Z', '2027-05-21'],
    ['before the new year', '2026-12-30T09:00:00Z', '2027-01-04'],
  ])('falls due three business days after an accident %s', async (_name, occurredAt, expectedDate) => {
    const admin = await createAdminClient();

    const accident = await createIncident(admin, { type: 'accident', occurredAt });

    expect(accident.sgkDueAt).toBe(expectedDate);
  });

  it("falls due from the accident's day in a new time zone", async () => {
    const admin = await createAdminClient();
    await createIncident(admin, { type: 'accident', occurredAt: '2027-01-04T21:30:00Z' });

    await admin.put('', { name: 'Test Kimya', timeZone: 'Europe/London' }).expect(200);

    expect((await admin.pullChanges()).records).toMatchObject({
      incident: [{ sgkDueAt: '2027-01-07' }],
      deadline: [{ dueDate: '2027-01-07' }],
    });
  });

  it('cannot be dated before the accident', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin, { type: 'accident', occurredAt: '2027-01-04T09:00:00Z' });

    const response = await admin.post(`/incidents/${id}/record-sgk-notice`, {
      ...SGK_NOTICE,
      sgkReportedAt: '2027-01-03',
    });

    expect(response.body.errors).toMatchObject([{ field: 'sgkReportedAt', code: 'notice_before_accident' }]);
  });

  it('cannot be recorded for a near miss', async () => {
    const admin = await createAdminClient();
    const { id } = await createIncident(admin, { type: 'nearMiss' });

    const response = await admin.post(`/incidents/${id}/record-sgk-notice`, SGK_NOTICE);

    expect(response.body).toMatchObject({ status: 409, code: 'incident_not_accident' });
  });
});

describe('editing an accident whose SGK notice is dated 5 January', () => {
  const ACCIDENT = { ...INCIDENT_FIELDS, type: 'accident', occurredAt: '2027-01-04T09:00:00Z' } as const;
  const END_OF_NOTICE_DAY = '2027-01-05T20:59:00Z';
  const START_OF_NEXT_DAY = '2027-01-05T21:00:00Z';

  let admin: TestClient;
  let path: string;

  beforeEach(async () => {
    admin = await createAdminClient();
    path = `/incidents/${(await createIncident(admin, ACCIDENT)).id}`;
    await admin.post(`${path}/record-sgk-notice`, { ...SGK_NOTICE, sgkReportedAt: '2027-01-05' }).expect(200);
  });

  it('accepts the day of the notice', async () => {
    const response = await admin.put(path, { ...ACCIDENT, occurredAt: END_OF_NOTICE_DAY });

    expect(response.status).toBe(200);
  });

  it('refuses a later day', async () => {
    const response = await admin.put(path, { ...ACCIDENT, occurredAt: START_OF_NEXT_DAY });

    expect(response.body.errors).toMatchObject([{ field: 'occurredAt', code: 'accident_after_notice' }]);
  });

  it('refuses a later day that was set while the incident was a near miss', async () => {
    await admin.put(path, { ...ACCIDENT, type: 'nearMiss', occurredAt: START_OF_NEXT_DAY }).expect(200);

    const response = await admin.put(path, { ...ACCIDENT, occurredAt: START_OF_NEXT_DAY });

    expect(response.body.errors).toMatchObject([{ field: 'occurredAt', code: 'accident_after_notice' }]);
  });

  it('accepts an unchanged date that a new time zone moved after the notice', async () => {
    await admin.put(path, { ...ACCIDENT, occurredAt: END_OF_NOTICE_DAY }).expect(200);
    await admin.put('', { name: 'Test Kimya', timeZone: 'Asia/Baku' }).expect(200);

    const response = await admin.put(path, { ...ACCIDENT, occurredAt: END_OF_NOTICE_DAY, lostDays: 3 });

    expect(response.body.lostDays).toBe(3);
  });
});
