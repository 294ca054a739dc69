import { randomInt, randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { ModuleName, Schemas } from '../../src/api.js';
import { sendRequest, type TestClient } from '../support/client.js';

export function buildFirmFields(): Schemas['FirmFields'] {
  return { name: 'Test OSGB', kind: 'safety', taxNo: String(randomInt(1e9, 1e10)) };
}

export function createFirm(admin: TestClient, fields: Partial<Schemas['FirmFields']> = {}): Promise<Schemas['Firm']> {
  return admin.createRecord('firms', { ...buildFirmFields(), ...fields });
}

export function inviteMember(admin: TestClient, fields: Partial<Schemas['InvitationInput']> = {}): Test {
  const email = `${randomUUID()}@example.com`;
  return admin.post('/invitations', { email, name: 'Invitee', role: 'field', unitScope: [], ...fields });
}

export function configureModule(admin: TestClient, module: ModuleName, settings: Schemas['ModuleSettings']): Test {
  return admin.post(`/modules/${module}/configure`, settings);
}

export const TRADEMARK_FIELDS: Schemas['TrademarkFields'] = {
  name: 'Marsol',
  registrationNo: '2025/014382',
  classes: '1, 2',
  filedAt: '2025-06-01',
  notes: 'Word mark',
  renewalAt: '2035-06-01',
};

export function createTrademark(admin: TestClient): Promise<Schemas['Trademark']> {
  return admin.createRecord('trademarks', TRADEMARK_FIELDS);
}

export async function fetchAccount(client: TestClient): Promise<Schemas['Account']> {
  return (await sendRequest('get', '/me', client.token).expect(200)).body;
}

export async function findMemberRecord(reader: TestClient, userId: string): Promise<Schemas['Member'] | undefined> {
  return (await reader.listRecords('member')).find((member) => member.id === userId);
}
