import sql from 'sql-template-tag';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

/** Resolves to the admin's client. */
export async function createClassifiedOrganization(
  hazardClass: Schemas['Workplace']['hazardClass'] = 'veryHazardous',
  name = 'Test Kimya',
): Promise<TestClient> {
  const admin = await createAdminClient();
  await admin.put('', { name, hazardClass, baseVersion: 1 }).expect(200);
  return admin;
}

/** Inserts in one statement, because boundary cases need up to 2,001 employees. */
export function insertEmployees(
  { orgId, userId }: TestClient,
  employeeCount: number,
  unitId: string | null = null,
): Promise<{ id: string }[]> {
  return getRuntime().database.listRows(sql`
    INSERT INTO people (org_id, id, created_at, created_by, updated_at, updated_by, unit_id, full_name, national_id)
    SELECT ${orgId}, gen_random_uuid(), now(), ${userId}, now(), ${userId}, ${unitId}, 'Employee ' || index,
      30000000000 + index + (SELECT count(*) FROM people WHERE org_id = ${orgId})
    FROM generate_series(1, ${employeeCount}) AS index
    RETURNING id`);
}

export async function fetchWorkplaces(client: TestClient): Promise<Schemas['Workplace'][]> {
  return (await client.get('/obligations').expect(200)).body.workplaces;
}

/** By kind, for the workplace of `branchId`. */
export async function fetchObligations(
  client: TestClient,
  branchId: string | null = null,
): Promise<Partial<Record<Schemas['ObligationKind'], Schemas['Obligation']>>> {
  const workplace = (await fetchWorkplaces(client)).find((candidate) => candidate.branchId === branchId)!;
  return Object.fromEntries(workplace.obligations.map((obligation) => [obligation.kind, obligation]));
}
