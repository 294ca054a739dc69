import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { ModuleName, Role } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import { ALL_ROLES, type Scenario } from './matrix.js';

export interface MatrixOrganization extends Omit<Scenario, 'owner'> {
  otherUnitId: string;
}

export async function createClientPerRole(
  admin: TestClient,
  unitScope: string[] = [],
): Promise<Record<Role, TestClient>> {
  const entries = [];
  for (const role of ALL_ROLES)
    entries.push([role, await createMemberClient(admin, role, role === 'admin' ? {} : { unitScope })]);
  return Object.fromEntries(entries);
}

export async function createMatrixOrganization(): Promise<MatrixOrganization> {
  const admin = await createAdminClient();
  const clients = { ...(await createClientPerRole(admin)), admin };
  return {
    clients,
    unitId: (await createUnit(admin)).id,
    otherUnitId: (await createUnit(admin, { name: 'Laboratory' })).id,
  };
}

export async function createDeactivatedClient(admin: TestClient, role: Role): Promise<TestClient> {
  const client = await createMemberClient(admin, role);
  await getRuntime().database.execute(sql`UPDATE memberships SET status = 'disabled' WHERE id = ${client.userId}`);
  return client;
}

export async function createUnlinkedConsultantClient(admin: TestClient, role: Role): Promise<TestClient> {
  const client = await createMemberClient(admin, role);
  const firmId = randomUUID();
  await getRuntime().database.execute(sql`
    WITH firm AS (
      INSERT INTO firms (org_id, id, created_at, created_by, updated_at, updated_by, name, kind, tax_no, is_linked)
      VALUES (${admin.orgId}, ${firmId}, now(), ${admin.userId}, now(), ${admin.userId}, 'Unlinked firm', 'safety',
        lpad(nextval('change_sequence')::text, 10, '0'), false)
    )
    UPDATE memberships SET firm_id = ${firmId} WHERE id = ${client.userId}`);
  return client;
}

export async function runWithModuleDisabled<Result>(
  orgId: string,
  module: ModuleName,
  callback: () => Promise<Result>,
): Promise<Result> {
  const { database } = getRuntime();
  await database.execute(sql`UPDATE organizations SET modules = array_remove(modules, ${module}) WHERE id = ${orgId}`);
  try {
    return await callback();
  } finally {
    await database.execute(
      sql`UPDATE organizations SET modules = array_append(modules, ${module}) WHERE id = ${orgId}`,
    );
  }
}
