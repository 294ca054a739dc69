import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createAction } from '../actions/factories.js';
import { configureModule, createFirm } from '../organization/factories.js';
import { createHeldTraining, createMeasurement, DRILL_FIELDS, fetchDashboard } from '../safety/factories.js';
import { sendRequest, type TestClient } from '../support/client.js';
import { createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createContract, createVisit } from '../visits/factories.js';
import { createClassifiedOrganization, insertEmployees } from './factories.js';

let email: string;

beforeEach(() => {
  clock.setNow('2027-01-20T09:00:00Z');
  email = `${randomUUID()}@example.com`;
});

async function addOrganization(name?: string): Promise<{ admin: TestClient; consultant: TestClient; firmId: string }> {
  const admin = await createClassifiedOrganization('veryHazardous', name);
  const firmId = (await createFirm(admin)).id;
  return { admin, firmId, consultant: await createMemberClient(admin, 'safety', { email, firmId }) };
}

async function fetchEntries({ token }: TestClient): Promise<Schemas['PortfolioEntry'][]> {
  return (await sendRequest('get', '/me/portfolio', token).expect(200)).body.entries;
}

async function countStatements(client: TestClient, expectedEntryCount: number): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  expect(await fetchEntries(client)).toHaveLength(expectedEntryCount);
  // Strings are transaction control and the socket adapter's periodic heartbeats.
  const statementCount = querySpy.mock.calls.filter(([statement]) => typeof statement !== 'string').length;
  querySpy.mockRestore();
  return statementCount;
}

it('runs as many statements for 40 organizations as for 4', async () => {
  async function addStaffedOrganizations(organizationCount: number): Promise<void> {
    for (let index = 0; index < organizationCount; index++) await insertEmployees((await addOrganization()).admin, 3);
  }
  const { consultant } = await addOrganization();
  await addStaffedOrganizations(3);
  const expectedCount = await countStatements(consultant, 4);

  await addStaffedOrganizations(36);

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countStatements(consultant, 40)).toBe(expectedCount);
});

it('sorts by score, then by missing obligations', async () => {
  const { admin, consultant } = await addOrganization('A');
  await admin.createRecord('drills', { ...DRILL_FIELDS, heldAt: '2026-03-01' });
  await addOrganization('B');
  await createMeasurement((await addOrganization('C')).admin);

  expect(await fetchEntries(consultant)).toMatchObject([
    { orgName: 'C', score: 95, missingCount: 3 },
    { orgName: 'B', score: 100, missingCount: 3 },
    { orgName: 'A', score: 100, missingCount: 2 },
  ]);
});

it("reports the dashboard's score and counts", async () => {
  await addOrganization();
  const { admin, consultant } = await addOrganization();
  await createAction(admin, { dueAt: '2027-01-01' });
  await createHeldTraining(admin, await insertEmployees(admin, 1));
  await createMeasurement(admin);

  expect((await fetchEntries(consultant))[0]).toMatchObject({
    score: (await fetchDashboard(consultant)).score,
    counts: { overdueActions: 1, expiredTrainings: 1, overdueAudits: 0, overdueMeasurements: 1 },
  });
});

it("applies each membership's own unit scope", async () => {
  await createMeasurement((await addOrganization()).admin);
  const admin = await createClassifiedOrganization();
  const [ownUnit, otherUnit] = [await createUnit(admin), await createUnit(admin, { name: 'Laboratory' })];
  await createMeasurement(admin, { unitId: otherUnit.id });
  await insertEmployees(admin, 4, otherUnit.id);
  const consultant = await createMemberClient(admin, 'safety', { email, unitScope: [ownUnit.id] });

  expect(await fetchEntries(consultant)).toMatchObject([{ score: 95 }, { score: 100, employeeCount: 0 }]);
});

it('reports no obligations or contracts that the role may not read', async () => {
  const { admin, firmId } = await addOrganization();
  await insertEmployees(admin, 4);
  await createContract(admin, { firmId });

  expect(await fetchEntries(await createMemberClient(admin, 'field'))).toMatchObject([
    { obligationCount: 0, owedMinutes: [] },
  ]);
});

it('counts nothing from a disabled module', async () => {
  const { admin, consultant, firmId } = await addOrganization();
  await createMeasurement(admin);
  await createContract(admin, { firmId });
  await configureModule(admin, 'safety', { isEnabled: false });

  expect(await fetchEntries(consultant)).toMatchObject([{ score: 100, missingCount: 0, owedMinutes: [] }]);
});

it('omits an organization that has unlinked the firm', async () => {
  const { admin, consultant, firmId } = await addOrganization();

  await admin.post(`/firms/${firmId}/unlink`).expect(200);

  expect(await fetchEntries(consultant)).toEqual([]);
});

describe('owed minutes', () => {
  it.each([
    [960, 860],
    [200, 300],
  ])('are, for 400 by law, %i by contract and 100 delivered, %i', async (monthlyMinutes, minutes) => {
    const { admin, consultant, firmId } = await addOrganization();
    await insertEmployees(admin, 10);
    await createContract(admin, { firmId, monthlyMinutes });
    await createVisit(consultant, { firmId, minutes: 100 });

    expect((await fetchEntries(consultant))[0]?.owedMinutes).toContainEqual({ kind: 'safety', minutes });
  });

  it('are prorated in the month in which a contract starts', async () => {
    const { admin, consultant, firmId } = await addOrganization();
    await createContract(admin, { firmId, startAt: '2027-01-17', monthlyMinutes: 310 });

    expect((await fetchEntries(consultant))[0]?.owedMinutes).toEqual([{ kind: 'safety', minutes: 150 }]);
  });
});
