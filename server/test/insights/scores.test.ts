import { beforeEach, expect, it } from 'vitest';
import { insertScoreSnapshot } from '../../src/modules/insights/scores/queries.js';
import { addToCalendarDate } from '../../src/utils/dates.js';
import { createAction } from '../actions/factories.js';
import { createPerson } from '../personnel/factories.js';
import { createHeldTraining, createMeasurement } from '../safety/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock, getRuntime, runScheduledJob } from '../support/test-server.js';
import { fetchInsights } from './factories.js';

const PAST_DATE = '2027-03-01';

let admin: TestClient;

beforeEach(async () => {
  // Already 20 March in Istanbul.
  clock.setNow('2027-03-19T21:07:00Z');
  admin = await createAdminClient();
});

async function storeSnapshotAndAdvanceDay(): Promise<void> {
  await runScheduledJob('storeScoreSnapshots');
  clock.advanceMinutes(24 * 60);
}

it("keeps a past day's score after the work is done", async () => {
  const action = await createAction(admin, { dueAt: PAST_DATE });
  await storeSnapshotAndAdvanceDay();

  await admin.post(`/actions/${action.id}/complete`, {}).expect(200);

  expect((await fetchInsights(admin)).scores).toMatchObject([
    { date: '2027-03-20', score: 95 },
    { date: '2027-03-21', score: 100 },
  ]);
});

it('keeps the first snapshot of a day', async () => {
  await runScheduledJob('storeScoreSnapshots');
  await createAction(admin, { dueAt: PAST_DATE });

  await storeSnapshotAndAdvanceDay();

  expect((await fetchInsights(admin)).scores).toMatchObject([{ score: 100 }, { score: 95 }]);
});

it("shows the dashboard's score for today instead of today's snapshot", async () => {
  await runScheduledJob('storeScoreSnapshots');

  await createAction(admin, { dueAt: PAST_DATE });

  expect((await fetchInsights(admin)).scores).toMatchObject([{ date: '2027-03-20', score: 95 }]);
});

it('derives past scores for a unit scope that was assigned after the snapshot', async () => {
  const branch = await createUnit(admin, { type: 'branch' });
  await createMeasurement(admin, { unitId: (await createUnit(admin, { parentId: branch.id })).id });
  await createAction(admin, { dueAt: PAST_DATE });
  await createAction(admin, { dueAt: PAST_DATE, unitId: (await createUnit(admin)).id });
  await storeSnapshotAndAdvanceDay();

  const ops = await createMemberClient(admin, 'ops', { unitScope: [branch.id] });

  expect((await fetchInsights(ops)).scores).toMatchObject([{ score: 90 }, { score: 90 }]);
});

it.each([
  ['both holders', [0, 1], 95],
  ['one holder', [1], 95],
  ['no holder', [2], 100],
])('counts an expired training like the dashboard for a scope with %s', async (_name, unitIndexes, score) => {
  const unitIds = [(await createUnit(admin)).id, (await createUnit(admin)).id, (await createUnit(admin)).id];
  await createHeldTraining(admin, [
    await createPerson(admin, { unitId: unitIds[0] }),
    await createPerson(admin, { unitId: unitIds[1] }),
  ]);
  await storeSnapshotAndAdvanceDay();

  const ops = await createMemberClient(admin, 'ops', { unitScope: unitIndexes.map((index) => unitIds[index]!) });

  expect((await fetchInsights(ops)).scores).toMatchObject([{ score }, { score }]);
});

it('samples a past year evenly, ending with its last snapshot', async () => {
  for (let age = 0; age < 48; age++) {
    const date = addToCalendarDate('2026-12-31', -age, 'day');
    await insertScoreSnapshot(getRuntime().database, admin.orgId, { date, itemGroups: [] });
  }

  const dates = (await fetchInsights(admin, 2026)).scores.map(({ date }) => date);

  expect([dates.length, ...dates.slice(-2)]).toEqual([24, '2026-12-29', '2026-12-31']);
});
