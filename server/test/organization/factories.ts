import { randomInt, randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { ModuleName, Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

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

export const TRADEMARK_FIELDS: Schemas['TrademarkFields'] = { name: 'Marsol', renewalAt: '2035-06-01' };

export function createTrademark(admin: TestClient): Promise<Schemas['Trademark']> {
  return admin.createRecord('trademarks', TRADEMARK_FIELDS);
}
