import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createDeclaration, sendDeclaration } from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createSentDeclaration(fields: Partial<Schemas['TransportDeclarationFields']>): Promise<void> {
  await sendDeclaration(admin, (await createDeclaration(admin, fields)).id);
}

async function fetchSummary(year = 2027, client = admin): Promise<Schemas['TransportSummary']> {
  return (await client.get(`/transport-summaries/${year}`).expect(200)).body;
}

it('totals every load by class and transport mode', async () => {
  await createSentDeclaration({
    adrClass: '3',
    additionalLoads: [{ unNumber: '1830', adrClass: '8', quantityKg: 0.5 }],
  });
  await createSentDeclaration({ adrClass: '3', transportMode: 'tank', quantityKg: 20_000 });

  expect((await fetchSummary()).classes).toEqual([
    { adrClass: '3', packagesKg: 300, tankKg: 20_000, bulkKg: 0, totalKg: 20_300 },
    { adrClass: '8', packagesKg: 0.5, tankKg: 0, bulkKg: 0, totalKg: 0.5 },
  ]);
});

it('counts a shipment that the carrier declared', async () => {
  const { id } = await createDeclaration(admin);

  await admin.post(`/transport-declarations/${id}/mark-carrier-declared`).expect(200);

  expect(await fetchSummary()).toMatchObject({ declaredCount: 1, classes: [{ adrClass: null, totalKg: 300 }] });
});

it('leaves out draft and rejected declarations', async () => {
  await createDeclaration(admin);
  await sendDeclaration(admin, (await createDeclaration(admin, { unNumber: '9999' })).id);

  expect(await fetchSummary()).toEqual({ declaredCount: 0, undeclaredCount: 2, classes: [] });
});

it('leaves a cancelled shipment out of the tonnage and both counts', async () => {
  const { id } = await sendDeclaration(admin, (await createDeclaration(admin)).id);

  await admin.post(`/transport-declarations/${id}/mark-cancelled`);

  expect(await fetchSummary()).toEqual({ declaredCount: 0, undeclaredCount: 0, classes: [] });
});

it('counts a shipment again after its cancellation mark is withdrawn', async () => {
  const { id } = await sendDeclaration(admin, (await createDeclaration(admin)).id);
  await admin.post(`/transport-declarations/${id}/mark-cancelled`).expect(200);

  await admin.post(`/transport-declarations/${id}/unmark-cancelled`);

  expect(await fetchSummary()).toMatchObject({ declaredCount: 1, classes: [{ totalKg: 300 }] });
});

it("starts the year in the organization's time zone", async () => {
  await createSentDeclaration({ departAt: '2026-12-31T21:00:00.000Z' });

  expect([await fetchSummary(2026), await fetchSummary(2027)]).toMatchObject([
    { declaredCount: 0 },
    { declaredCount: 1 },
  ]);
});

it("leaves out units outside the member's scope", async () => {
  const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });

  await createSentDeclaration({ unitId: (await createUnit(admin, { name: 'Tank farm' })).id });

  expect((await fetchSummary(2027, ops)).classes).toEqual([]);
});

it('exports tonnes as numbers, with a total row', async () => {
  await createSentDeclaration({ adrClass: '3', quantityKg: 1500 });
  await createSentDeclaration({ adrClass: '6.1', transportMode: 'tank', quantityKg: 20_000 });

  const response = await admin.get('/transport-summaries/2027/export').responseType('blob').expect(200);

  expect(await readSheet(response.body)).toEqual([
    ['ADR class', 'Packages (t)', 'Tank (t)', 'Bulk (t)', 'Total (t)'],
    ['3', 1.5, 0, 0, 1.5],
    ['6.1', 0, 20, 0, 20],
    ['Total', 1.5, 20, 0, 21.5],
  ]);
});
