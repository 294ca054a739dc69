import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TransportGateway } from '../../src/gateways/transport.js';
import { createRunnerOptions } from '../../src/jobs/runner.js';
import { runWithModuleDisabled } from '../access/organization-fixture.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, getRuntime, runQueuedJobs } from '../support/test-server.js';
import { createDeclaration, DECLARATION_FIELDS, fetchDeclaration, runSendJob, sendDeclaration } from './factories.js';

const timingOutGateway: TransportGateway = { isConfigured: true, send: () => Promise.reject(new Error('Timeout.')) };

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createQueuedDeclaration(): Promise<string> {
  const { id } = await createDeclaration(admin);
  await admin.post(`/transport-declarations/${id}/send`).expect(200);
  return id;
}

describe('saving a declaration', () => {
  it('stores a draft from the four required fields', async () => {
    expect(await createDeclaration(admin)).toMatchObject({ ...DECLARATION_FIELDS, status: 'draft', remoteRef: null });
  });

  it('keeps the leading zeros of UN 0081', async () => {
    expect((await createDeclaration(admin, { unNumber: '0081' })).unNumber).toBe('0081');
  });

  it.each([
    [' 41abc 123 ', '41 ABC 123'],
    ['m-ab 1234', 'M-AB 1234'],
  ])('normalizes the plate %j', async (vehiclePlate, expectedPlate) => {
    expect((await createDeclaration(admin, { vehiclePlate })).vehiclePlate).toBe(expectedPlate);
  });

  it('replaces the additional loads, in order', async () => {
    const { id } = await createDeclaration(admin, { additionalLoads: [{ unNumber: '1090', quantityKg: 5 }] });
    const additionalLoads = [
      { unNumber: '1830', quantityKg: 12.5 },
      { unNumber: '0081', quantityKg: 1 },
    ];

    const response = await admin.put(`/transport-declarations/${id}`, { ...DECLARATION_FIELDS, additionalLoads });

    expect(response.body.additionalLoads).toMatchObject(additionalLoads);
  });

  it.each([
    ['unNumber', '123'],
    ['unNumber', 1203],
    ['quantityKg', 0],
    ['arriveAt', '2027-01-01T00:00:00Z'],
    ['status', 'sent'],
    ['remoteRef', '1'],
  ])('returns 422 naming %s for the value %j', async (field, value) => {
    const response = await admin.put(`/transport-declarations/${randomUUID()}`, {
      ...DECLARATION_FIELDS,
      [field]: value,
    });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });

  it("withholds the driver's national ID from an operations manager", async () => {
    const { id } = await createDeclaration(admin, { driverNationalId: '10000000146' });

    const declaration = await fetchDeclaration(await createMemberClient(admin, 'ops'), id);

    expect(declaration.driverNationalId).toBeNull();
  });
});

describe('sending a declaration', () => {
  it('keeps it queued until the job runs', async () => {
    const id = await createQueuedDeclaration();

    expect(await fetchDeclaration(admin, id)).toMatchObject({ status: 'queued', remoteRef: null });
  });

  it('stores the reference of an accepted declaration', async () => {
    const id = await createQueuedDeclaration();

    await runQueuedJobs();

    expect(await fetchDeclaration(admin, id)).toMatchObject({ status: 'sent', remoteRef: expect.any(String) });
  });

  it('stores the error text of a refused declaration', async () => {
    const { id } = await createDeclaration(admin, { unNumber: '9999' });

    expect(await sendDeclaration(admin, id)).toMatchObject({
      status: 'rejected',
      error: 'UN 9999 is not in the list of dangerous goods.',
    });
  });

  it('accepts a corrected declaration', async () => {
    const { id } = await createDeclaration(admin, { unNumber: '9999' });
    await sendDeclaration(admin, id);

    await admin.put(`/transport-declarations/${id}`, DECLARATION_FIELDS).expect(200);

    expect(await sendDeclaration(admin, id)).toMatchObject({ status: 'sent', error: null });
  });

  it.each([
    ['1203', 'Transport declaration sent'],
    ['9999', 'Transport declaration rejected'],
  ])('notifies the sender of the result for UN %s', async (unNumber, title) => {
    const adviser = await createMemberClient(admin, 'hazmat');
    const { id } = await createDeclaration(admin, { unNumber });

    await sendDeclaration(adviser, id);

    expect(await adviser.listRecords('notification')).toMatchObject([{ title, linkId: id }]);
  });

  it("calls the gateway without holding the organization's lock", async () => {
    const { id } = await createDeclaration(admin);
    const writingGateway = {
      isConfigured: true,
      send: async () => ({ remoteRef: (await createDeclaration(admin)).id }),
    };

    expect((await sendDeclaration(admin, id, writingGateway)).status).toBe('sent');
  });

  it('returns it to draft if the module is disabled before the job runs', async () => {
    const id = await createQueuedDeclaration();

    await runWithModuleDisabled(admin.orgId, 'hazmat', () => runSendJob(admin, id));

    expect((await fetchDeclaration(admin, id)).status).toBe('draft');
  });

  it('returns 409 while it is marked as declared by the carrier', async () => {
    const { id } = await createDeclaration(admin);
    await admin.post(`/transport-declarations/${id}/mark-carrier-declared`).expect(200);

    const response = await admin.post(`/transport-declarations/${id}/send`);

    expect(response.body).toMatchObject({ status: 409, code: 'declared_by_carrier' });
  });

  it('succeeds after the carrier mark is withdrawn', async () => {
    const { id } = await createDeclaration(admin);
    await admin.post(`/transport-declarations/${id}/mark-carrier-declared`).expect(200);

    await admin.post(`/transport-declarations/${id}/unmark-carrier-declared`).expect(200);

    expect((await sendDeclaration(admin, id)).status).toBe('sent');
  });
});

describe('marking a declaration as cancelled', () => {
  it('keeps its reference', async () => {
    const { id, remoteRef } = await sendDeclaration(admin, (await createDeclaration(admin)).id);

    const response = await admin.post(`/transport-declarations/${id}/mark-cancelled`);

    expect(response.body).toMatchObject({ status: 'sent', isCancelled: true, remoteRef });
  });

  it('is audited once when it is repeated', async () => {
    const { id } = await sendDeclaration(admin, (await createDeclaration(admin)).id);
    await admin.post(`/transport-declarations/${id}/mark-cancelled`).expect(200);

    await admin.post(`/transport-declarations/${id}/mark-cancelled`).expect(200);

    expect((await admin.get('/audit-events?action=markCancelled')).body.events).toHaveLength(1);
  });

  it('returns 409 before it is sent', async () => {
    const id = await createQueuedDeclaration();

    const response = await admin.post(`/transport-declarations/${id}/mark-cancelled`);

    expect(response.body).toMatchObject({ status: 409, code: 'declaration_not_sent' });
  });
});

describe('a gateway timeout', () => {
  it('leaves the declaration queued', async () => {
    const id = await createQueuedDeclaration();

    await expect(runSendJob(admin, id, timingOutGateway)).rejects.toThrow();

    expect(await fetchDeclaration(admin, id)).toMatchObject({ status: 'queued', lastAttemptAt: expect.any(String) });
  });

  it('reschedules the job with a delay', async () => {
    const id = await createQueuedDeclaration();

    await runOnce(createRunnerOptions({ ...getRuntime(), transportGateway: timingOutGateway }));

    const selectJob = sql`
      SELECT attempts, run_at > created_at + interval '2 seconds' AS "isDelayed"
      FROM graphile_worker._private_jobs WHERE payload ->> 'recordId' = ${id}`;
    await expect.poll(() => getRuntime().database.findRow(selectJob)).toEqual({ attempts: 1, isDelayed: true });
  });

  it('rejects the declaration after 72 hours', async () => {
    const id = await createQueuedDeclaration();
    clock.advanceMinutes(72 * 60);

    await runSendJob(admin, id, timingOutGateway);

    expect(await fetchDeclaration(admin, id)).toMatchObject({ status: 'rejected', failureReason: 'unreachable' });
  });
});

describe.each(['queued', 'sent'])('a %s declaration', (status) => {
  it.each([
    ['an edit', (path: string) => admin.put(path, { ...DECLARATION_FIELDS, quantityKg: 1 })],
    ['a deletion', (path: string) => admin.delete(path)],
    ['a second send', (path: string) => admin.post(`${path}/send`)],
    ['the carrier mark', (path: string) => admin.post(`${path}/mark-carrier-declared`)],
  ])('refuses %s', async (_name, sendWrite) => {
    const id = await createQueuedDeclaration();
    if (status === 'sent') await runSendJob(admin, id);

    const response = await sendWrite(`/transport-declarations/${id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'declaration_locked' });
  });
});
