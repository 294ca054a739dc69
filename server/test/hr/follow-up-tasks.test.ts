import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, getRuntime, runScheduledJob } from '../support/test-server.js';
import { createTask, editTask } from '../tasks/factories.js';
import { approveRequest, createHireRequest, createTerminationRequest, FUTURE_TERMINATION } from './factories.js';

const PAST_DATE = '2026-12-31';

/** Approves a future termination of a new person. */
async function scheduleTermination(admin: TestClient): Promise<{ personId: string; exitNotice: Schemas['Task'] }> {
  const request = await createTerminationRequest(admin);
  await approveRequest(admin, request).expect(200);
  const [exitNotice] = await admin.listRecords('task');
  return { personId: request.subjectId, exitNotice: exitNotice! };
}

/** Returns the tasks to their schema before the migration, then applies it. */
async function repeatFollowUpMigration(): Promise<void> {
  const { pool } = getRuntime();
  await pool.query('ALTER TABLE tasks DROP follow_up_kind, DROP follow_up_subject_id');
  await pool.query(await readFile('migrations/0171_follow_up_tasks.sql', 'utf8'));
}

describe.each(['after', 'before'])('cancelling a termination that was approved %s migration 0171', (order) => {
  async function cancelTermination(admin: TestClient, personId: string): Promise<void> {
    if (order === 'before') await repeatFollowUpMigration();
    await admin.post(`/people/${personId}/cancel-termination`).expect(200);
  }

  it.each([
    ['renamed', { title: 'Tell the accountant' }],
    ['unlinked', { linkType: null, linkId: null }],
  ])('deletes an exit notice task that was %s', async (_name, changes) => {
    const admin = await createAdminClient();
    const { personId, exitNotice } = await scheduleTermination(admin);
    await editTask(admin, exitNotice, changes);

    await cancelTermination(admin, personId);

    expect(await admin.listRecords('task')).toEqual([]);
  });

  it("keeps a user's task with the title and link of the exit notice", async () => {
    const admin = await createAdminClient();
    const { personId, exitNotice } = await scheduleTermination(admin);
    const { id } = await createTask(admin, { title: exitNotice.title, linkType: 'person', linkId: personId });

    await cancelTermination(admin, personId);

    expect(await admin.listRecords('task')).toMatchObject([{ id }]);
  });

  it("keeps the exit notice task of the person's earlier employment", async () => {
    const admin = await createAdminClient();
    const { id: personId, nationalId } = await createPerson(admin, { fullName: 'Zeynep Arslan' });
    await approveRequest(admin, await createTerminationRequest(admin, { personId, terminationDate: PAST_DATE }));
    const [earlierNotice] = await admin.listRecords('task');
    await approveRequest(admin, await createHireRequest(admin, {}, nationalId!));
    await approveRequest(admin, await createTerminationRequest(admin, { personId }));

    await cancelTermination(admin, personId);

    expect(await admin.listRecords('task')).toContainEqual(earlierNotice);
  });
});

describe("a terminated person's onboarding tasks", () => {
  it('are deleted, unlike the SGK notices', async () => {
    const admin = await createAdminClient();
    const hire = await createHireRequest(admin);
    await approveRequest(admin, hire);
    await approveRequest(admin, await createTerminationRequest(admin, { personId: hire.personId! }));
    clock.setNow('2031-03-31T06:00:00Z');

    await runScheduledJob('completeTerminations');

    expect((await admin.listRecords('task')).map(({ title }) => title).sort()).toEqual([
      'File the SGK entry notice: Zeynep Arslan',
      'File the SGK exit notice: Zeynep Arslan',
    ]);
  });

  it('are kept if done', async () => {
    const admin = await createAdminClient();
    const hire = await createHireRequest(admin);
    await approveRequest(admin, hire);
    for (const { id } of await admin.listRecords('task')) await admin.post(`/tasks/${id}/complete`).expect(200);
    clock.setNow('2031-03-31T06:00:00Z');

    await approveRequest(admin, await createTerminationRequest(admin, { personId: hire.personId! })).expect(200);

    expect((await admin.listRecords('task')).filter(({ status }) => status === 'done')).toHaveLength(3);
  });

  it('are deleted also if the requester cannot read them and approvals are disabled', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const hire = await createHireRequest(admin);
    await approveRequest(admin, hire);
    await configureModule(admin, 'approvals', { isEnabled: false });
    clock.setNow('2031-03-31T06:00:00Z');

    await hr.post(`/people/${hire.personId}/request-termination`, FUTURE_TERMINATION).expect(200);

    expect(await admin.listRecords('task')).toHaveLength(2);
  });
});
