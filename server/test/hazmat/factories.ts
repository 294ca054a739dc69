import type { Schemas } from '../../src/api.js';
import type { TransportGateway } from '../../src/gateways/transport.js';
import { sendDeclarationJob } from '../../src/modules/hazmat/declarations/send-job.js';
import type { TestClient } from '../support/client.js';
import { getRuntime } from '../support/test-server.js';
import { fakeTransportGateway } from '../transport-fake.js';

type Declaration = Schemas['TransportDeclaration'];

export const WORK_PLAN_ITEM_FIELDS: Schemas['WorkPlanItemFields'] = { title: 'Vehicle audit', year: 2027, month: 3 };

export const MATERIAL_FIELDS: Schemas['MaterialFields'] = { unNumber: '1203', shippingName: 'Petrol', adrClass: '3' };

export const DECLARATION_FIELDS: Schemas['TransportDeclarationFields'] = {
  unNumber: '1203',
  quantityKg: 300,
  vehiclePlate: '41 ABC 123',
  departAt: '2027-01-11T21:30:00.000Z',
};

export const CREDENTIALS = { username: 'carrier-4711', password: 'gizli&<şifre>' };

export function createWorkPlanItem(
  client: TestClient,
  fields: Partial<Schemas['WorkPlanItemFields']> = {},
): Promise<Schemas['WorkPlanItem']> {
  return client.createRecord('work-plan-items', { ...WORK_PLAN_ITEM_FIELDS, ...fields });
}

export function createMaterial(
  client: TestClient,
  fields: Partial<Schemas['MaterialFields']> = {},
): Promise<Schemas['Material']> {
  return client.createRecord('materials', { ...MATERIAL_FIELDS, ...fields });
}

export function createDeclaration(
  client: TestClient,
  fields: Partial<Schemas['TransportDeclarationFields']> = {},
): Promise<Declaration> {
  return client.createRecord('transport-declarations', { ...DECLARATION_FIELDS, ...fields });
}

export async function fetchDeclaration(client: TestClient, id: string): Promise<Declaration> {
  return (await client.listRecords('transportDeclaration')).find((declaration) => declaration.id === id)!;
}

/** Runs one attempt of a queued declaration's job. It rejects where the worker would retry. */
export function runSendJob(
  client: TestClient,
  id: string,
  transportGateway: TransportGateway = fakeTransportGateway,
): Promise<void> {
  return sendDeclarationJob.run({ ...getRuntime(), transportGateway }, { orgId: client.orgId, recordId: id });
}

/** Queues a declaration, runs one attempt, and resolves to the resulting record. */
export async function sendDeclaration(
  client: TestClient,
  id: string,
  transportGateway?: TransportGateway,
): Promise<Declaration> {
  await client.post(`/transport-declarations/${id}/send`).expect(200);
  await runSendJob(client, id, transportGateway);
  return fetchDeclaration(client, id);
}
