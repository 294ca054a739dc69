import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createMedicalNote } from '../health/factories.js';
import { createIncident } from '../incidents/factories.js';
import { createNationalId, createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { configureModule, inviteMember } from './factories.js';

const HIDDEN_EVENT = { recordId: null, recordTitle: null, changes: [] };

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function fetchAuditLog(query: object): Promise<Schemas['AuditEventPage']> {
  return (await admin.get('/audit-events').query(query).expect(200)).body;
}

describe('the audit log', () => {
  it('gives the actor, record and changed values of an edit', async () => {
    const { id } = await createUnit(admin, { name: 'Depo' });
    await admin.put(`/units/${id}`, { name: 'Ana depo', type: 'department' }).expect(200);

    expect((await fetchAuditLog({ action: 'update' })).events).toMatchObject([
      { actorId: admin.userId, recordId: id, changes: [{ field: 'name', from: 'Depo', to: 'Ana depo' }] },
    ]);
  });

  it('filters by actor', async () => {
    const reporter = await createMemberClient(admin, 'field');
    await createIncident(admin);
    const incident = await createIncident(reporter);

    expect((await fetchAuditLog({ actorId: reporter.userId })).events).toMatchObject([{ recordId: incident.id }]);
  });

  it("ends lastDate at midnight of the organization's time zone", async () => {
    clock.setNow('2026-03-10T23:59:00+03:00');
    const unit = await createUnit(admin);
    clock.advanceMinutes(1);
    await createUnit(admin);

    const { events } = await fetchAuditLog({ recordType: 'unit', lastDate: '2026-03-10' });

    expect(events).toMatchObject([{ recordId: unit.id }]);
  });

  it('continues after 50 events on the next page', async () => {
    const oldestUnit = await createUnit(admin);
    for (let index = 0; index < 50; index++) await createUnit(admin);
    const { nextBeforeId } = await fetchAuditLog({ recordType: 'unit' });

    const page = await fetchAuditLog({ recordType: 'unit', beforeId: nextBeforeId });

    expect(page).toMatchObject({ events: [{ recordId: oldestUnit.id }], nextBeforeId: null });
  });

  it('withholds the id, title and fields of a record that the admin may not read', async () => {
    await createIncident(admin);
    await configureModule(admin, 'safety', { isEnabled: false }).expect(200);

    expect((await fetchAuditLog({ recordType: 'incident' })).events).toMatchObject([HIDDEN_EVENT]);
  });

  it('names a deleted record that admins could read', async () => {
    const unit = await createUnit(admin, { name: 'Depo' });
    await admin.delete(`/units/${unit.id}`).expect(204);

    expect((await fetchAuditLog({ recordType: 'unit' })).events).toMatchObject([
      { action: 'delete', recordTitle: 'Depo' },
      { action: 'create', recordTitle: 'Depo' },
    ]);
  });

  it('withholds the id, title and fields of a deleted medical note', async () => {
    const physician = await createMemberClient(admin, 'physician');
    const note = await createMedicalNote(physician, (await createPerson(admin)).id);
    await physician.delete(`/medical-notes/${note.id}`).expect(204);

    expect((await fetchAuditLog({ recordType: 'medicalNote' })).events).toMatchObject([HIDDEN_EVENT, HIDDEN_EVENT]);
  });
});

describe("a record's history", () => {
  it('withholds the values of a field that is masked for the reader', async () => {
    const { body: invitee } = await inviteMember(admin);
    const colleague = await createMemberClient(admin, 'field');

    const response = await colleague.get(`/audit-events/member/${invitee.id}`).expect(200);

    expect(response.text).not.toContain(invitee.email);
  });

  it('withholds a restricted field that a losing edit carried', async () => {
    const { id, fullName } = await createPerson(admin);
    const nationalId = createNationalId();
    const editor = await createMemberClient(admin, 'hr');
    await editor.put(`/people/${id}`, { fullName, nationalId, updatedAt: '2020-01-01T00:00:00Z' }).expect(200);
    const colleague = await createMemberClient(admin, 'field');

    const response = await colleague.get(`/audit-events/person/${id}`).expect(200);

    expect(response.text).not.toContain(nationalId);
  });

  it('returns 404 for an unknown record type', async () => {
    expect((await admin.get(`/audit-events/unknown/${admin.orgId}`)).status).toBe(404);
  });
});
