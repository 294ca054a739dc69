import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createIncident, INCIDENT_FIELDS } from './factories.js';

describe('saving an incident', () => {
  it('publishes the returned record in the feed', async () => {
    const admin = await createAdminClient();

    const incident = await createIncident(admin, { lat: 40.8, lng: 29.4, photoUrls: [await admin.uploadFile()] });

    expect(await admin.listRecords('incident')).toEqual([incident]);
  });

  it('notifies the safety role', async () => {
    const admin = await createAdminClient();
    const safety = await createMemberClient(admin, 'safety', { language: 'tr' });

    const incident = await createIncident(admin);

    expect(await safety.listRecords('notification')).toMatchObject([
      { title: 'Yeni ramak kala bildirimi', linkId: incident.id },
    ]);
  });

  it('does not notify a safety user outside the unit', async () => {
    const admin = await createAdminClient();
    const safety = await createMemberClient(admin, 'safety', { unitScope: [(await createUnit(admin)).id] });

    await createIncident(admin, { unitId: (await createUnit(admin)).id });

    expect(await safety.listRecords('notification')).toEqual([]);
  });

  it.each([
    ['description', '  '],
    ['occurredAt', '2027-02-31T10:00:00Z'],
    ['type', 'fire'],
    ['lat', 91],
    ['lostDays', '3'],
    ['unknownField', 'closed'],
  ])('returns 422 naming %s for the value %j', async (field, value) => {
    const admin = await createAdminClient();

    const response = await admin.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, [field]: value });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field, code: 'invalid' }] });
  });

  it('returns 422 for a NUL character', async () => {
    const admin = await createAdminClient();

    const response = await admin.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, description: 'a\0b' });

    expect(response.status).toBe(422);
  });

  it('requires a unit from a member with a unit scope', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field', { unitScope: [(await createUnit(admin)).id] });

    const response = await field.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, unitId: null });

    expect(response.body).toMatchObject({ status: 403, code: 'unit_required' });
  });
});

describe('incident visibility', () => {
  it('gives a field user their own incidents only', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    await createIncident(admin);

    const ownIncident = await createIncident(field);

    expect(await field.listRecords('incident')).toEqual([ownIncident]);
  });

  it('gives HR accidents only', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    await createIncident(admin, { type: 'nearMiss' });

    const accident = await createIncident(admin, { type: 'accident' });

    expect(await hr.listRecords('incident')).toEqual([accident]);
  });
});
