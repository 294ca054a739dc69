import type { Role, Schemas } from '../../src/api.js';
import { createTestAccount, type TestAccountOptions } from './accounts.js';
import { TestClient } from './client.js';
import { getRuntime } from './test-server.js';

async function createClient(options: TestAccountOptions): Promise<TestClient> {
  const { orgId, userId, email, token } = await createTestAccount(getRuntime(), options);
  return new TestClient(orgId, userId, email, token);
}

/** Creates an empty organization, and resolves to its admin's client. */
export function createAdminClient(): Promise<TestClient> {
  return createClient({});
}

/** Adds a member to the organization of `admin`. */
export function createMemberClient(
  admin: TestClient,
  role: Role,
  options: TestAccountOptions = {},
): Promise<TestClient> {
  return createClient({ ...options, orgId: admin.orgId, role });
}

export function createUnit(admin: TestClient, fields: Partial<Schemas['UnitFields']> = {}): Promise<Schemas['Unit']> {
  return admin.createRecord('units', { name: 'Warehouse', type: 'department', ...fields });
}
