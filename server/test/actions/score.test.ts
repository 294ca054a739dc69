import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createAction } from './factories.js';

const YESTERDAY = '2027-03-14';
const TODAY = '2027-03-15';

let admin: TestClient;

beforeEach(async () => {
  // 23:59 in Istanbul.
  clock.setNow(`${TODAY}T20:59:00Z`);
  admin = await createAdminClient();
});

async function fetchDashboard(client: TestClient): Promise<Schemas['Dashboard']> {
  return (await client.get('/dashboard').expect(200)).body;
}

it.each([
  [1, 95, 'green'],
  [4, 80, 'green'],
  [5, 75, 'amber'],
  [10, 50, 'amber'],
  [11, 45, 'red'],
  [21, 0, 'red'],
])('scores %i overdue actions as %i, %s', async (actionCount, score, complianceLevel) => {
  for (let index = 0; index < actionCount; index++) await createAction(admin, { dueAt: YESTERDAY });

  expect(await fetchDashboard(admin)).toMatchObject({ score, complianceLevel, overdueActions: { count: actionCount } });
});

it('does not count an action that is due today', async () => {
  await createAction(admin, { dueAt: TODAY });

  expect((await fetchDashboard(admin)).score).toBe(100);
});

it("counts an action from midnight in the organization's time zone", async () => {
  const { id } = await createAction(admin, { dueAt: TODAY });

  clock.advanceMinutes(1);

  expect((await fetchDashboard(admin)).overdueActions).toEqual({ count: 1, ids: [id] });
});

it.each([
  ['start', 95],
  ['complete', 100],
])('scores an overdue action after %s as %i', async (command, score) => {
  const { id } = await createAction(admin, { dueAt: YESTERDAY });

  await admin.post(`/actions/${id}/${command}`).expect(200);

  expect((await fetchDashboard(admin)).score).toBe(score);
});

it("counts only the viewer's unit scope", async () => {
  const unitId = (await createUnit(admin)).id;
  const ops = await createMemberClient(admin, 'ops', { unitScope: [unitId] });
  const { id } = await createAction(admin, { dueAt: YESTERDAY, unitId });
  await createAction(admin, { dueAt: YESTERDAY, unitId: (await createUnit(admin)).id });

  expect((await fetchDashboard(ops)).overdueActions).toEqual({ count: 1, ids: [id] });
});

it('counts both modules, and lists the ids of those that the role reads', async () => {
  const hazmat = await createMemberClient(admin, 'hazmat');
  await createAction(admin, { dueAt: YESTERDAY });
  const { id } = await createAction(admin, { dueAt: YESTERDAY, module: 'hazmat' });

  expect((await fetchDashboard(hazmat)).overdueActions).toEqual({ count: 2, ids: [id] });
});

it('does not count a disabled module', async () => {
  await createAction(admin, { dueAt: YESTERDAY, module: 'hazmat' });

  await configureModule(admin, 'hazmat', { isEnabled: false });

  expect((await fetchDashboard(admin)).score).toBe(100);
});
