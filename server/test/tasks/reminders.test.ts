import { beforeEach, describe, expect, it } from 'vitest';
import { createTask as createFollowUpTask } from '../../src/modules/tasks/service.js';
import { createServer } from '../../src/server.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { createFirm } from '../organization/factories.js';
import { createMeasurement } from '../safety/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock, getRuntime, runQueuedJobs, runScheduledJob } from '../support/test-server.js';
import { createContract } from '../visits/factories.js';
import { createTask, editTask, TASK_FIELDS } from './factories.js';

// Tasks are due on 15 March at 14:00 in Istanbul.
const FIRST_REMINDER_TIME = '2027-03-08T08:00';
const SECOND_REMINDER_TIME = '2027-03-14T08:00';
const FIRST_BODY = '15 March, 14:00 (in 7 days)';
const SECOND_BODY = '15 March, 14:00 (tomorrow)';

let admin: TestClient;

function setIstanbulTime(time: string): void {
  clock.setNow(`${time}:00+03:00`);
}

async function runJobAt(...times: string[]): Promise<void> {
  for (const time of times) {
    setIstanbulTime(time);
    await runScheduledJob('sendReminders');
  }
}

async function listReminderBodies(client = admin): Promise<string[]> {
  return (await client.listRecords('notification'))
    .filter(({ category }) => category === 'reminder')
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map(({ body }) => body);
}

beforeEach(async () => {
  setIstanbulTime('2027-03-01T09:00');
  admin = await createAdminClient();
});

describe('the reminder job', () => {
  it('reminds once 7 days before and once 1 day before', async () => {
    await createTask(admin);

    await runJobAt('2027-03-07T12:00', FIRST_REMINDER_TIME, '2027-03-08T08:05', '2027-03-11T08:00');
    await runJobAt(SECOND_REMINDER_TIME, '2027-03-14T20:00', '2027-03-15T08:00', '2027-03-16T08:00');

    expect(await listReminderBodies()).toEqual([FIRST_BODY, SECOND_BODY]);
  });

  it('sends nothing between midnight and 08:00 in Istanbul', async () => {
    await createTask(admin);

    await runJobAt('2027-03-08T00:00', '2027-03-08T07:59');

    expect(await listReminderBodies()).toEqual([]);
  });

  it('counts days from the due date in Istanbul, not in UTC', async () => {
    await createTask(admin, { dueAt: '2027-03-15T23:59:00+03:00' });
    await createTask(admin, { dueAt: '2027-03-16T00:00:00+03:00' });

    await runJobAt(FIRST_REMINDER_TIME, '2027-03-08T23:59', '2027-03-09T08:00');

    expect(await listReminderBodies()).toEqual(['15 March, 23:59 (in 7 days)', '16 March, 00:00 (in 7 days)']);
  });

  it('reminds a moved deadline afresh, and not for its old date', async () => {
    const task = await createTask(admin);
    await runJobAt(FIRST_REMINDER_TIME);

    await editTask(admin, task, { dueAt: '2027-03-25T14:00:00+03:00' });
    await runJobAt(SECOND_REMINDER_TIME, '2027-03-18T08:00');

    expect(await listReminderBodies()).toEqual([FIRST_BODY, '25 March, 14:00 (in 7 days)']);
  });

  it('does not remind a completed task', async () => {
    await admin.post(`/tasks/${(await createTask(admin)).id}/complete`).expect(200);

    await runJobAt(FIRST_REMINDER_TIME, SECOND_REMINDER_TIME);

    expect(await listReminderBodies()).toEqual([]);
  });

  it('does not repeat a reminder when the task is reopened on its day', async () => {
    const task = await createTask(admin);
    await runJobAt(FIRST_REMINDER_TIME);

    await admin.post(`/tasks/${task.id}/complete`).expect(200);
    await admin.post(`/tasks/${task.id}/reopen`).expect(200);
    await runJobAt('2027-03-08T09:00');

    expect(await listReminderBodies()).toEqual([FIRST_BODY]);
  });

  it.each([
    ['the first reminder day', '2027-03-10T11:00', ['15 March, 14:00 (in 5 days)']],
    ['both reminder days', '2027-03-15T09:00', ['15 March, 14:00 (today)']],
    ['the deadline', '2027-03-15T14:01', []],
  ])('catches up at most once after an outage across %s', async (_name, restartTime, expectedBodies) => {
    await createTask(admin);

    await runJobAt(restartTime, restartTime);

    expect(await listReminderBodies()).toEqual(expectedBodies);
  });

  it('sends each of 450 reminders once when two instances run together', async () => {
    await executeWrite(getRuntime(), admin, async (context) => {
      for (let index = 0; index < 450; index++)
        await createFollowUpTask(context, { ...TASK_FIELDS, assigneeId: admin.userId });
    });
    const secondInstance = createServer(getRuntime());
    await secondInstance.listen();
    setIstanbulTime(FIRST_REMINDER_TIME);

    await Promise.all([runScheduledJob('sendReminders'), runScheduledJob('sendReminders', secondInstance.runtime)]);
    await secondInstance.close();

    expect(await listReminderBodies()).toHaveLength(450);
  });

  it('reminds at once a deadline that is saved on its reminder day', async () => {
    setIstanbulTime('2027-03-08T00:30');

    await createTask(admin);
    await runQueuedJobs();

    expect(await listReminderBodies()).toEqual([FIRST_BODY]);
  });

  it('skips a reminder day that had passed when the deadline was saved', async () => {
    setIstanbulTime('2027-03-11T10:00');
    await createTask(admin);

    await runJobAt('2027-03-11T10:05', SECOND_REMINDER_TIME);

    expect(await listReminderBodies()).toEqual([SECOND_BODY]);
  });

  it('reminds the current assignee in their language', async () => {
    const field = await createMemberClient(admin, 'field', { language: 'tr' });
    await editTask(admin, await createTask(admin), { assigneeId: field.userId });

    await runJobAt(FIRST_REMINDER_TIME);

    expect([await listReminderBodies(admin), await listReminderBodies(field)]).toEqual([
      [],
      ['15 Mart, 14:00 (7 gün sonra)'],
    ]);
  });

  it('reminds the admins if the assignee was deactivated', async () => {
    const field = await createMemberClient(admin, 'field');
    await createTask(field);
    await admin.post(`/members/${field.userId}/deactivate`).expect(200);

    await runJobAt(FIRST_REMINDER_TIME, '2027-03-08T08:05');

    expect(await listReminderBodies()).toEqual([FIRST_BODY]);
  });

  it("reminds the admins if the task has left the assignee's scope", async () => {
    const field = await createMemberClient(admin, 'field');
    await createTask(field, { unitId: (await createUnit(admin)).id });
    const otherUnit = await createUnit(admin, { name: 'Laboratory' });
    await admin.put(`/members/${field.userId}`, { role: 'field', unitScope: [otherUnit.id] }).expect(200);

    await runJobAt(FIRST_REMINDER_TIME);

    expect(await listReminderBodies()).toEqual([FIRST_BODY]);
  });

  it('does not remind a member who muted reminders', async () => {
    await createTask(admin);
    await admin.post('/notification-settings/set-category', { category: 'reminder', isEnabled: false });

    await runJobAt(FIRST_REMINDER_TIME);

    expect(await listReminderBodies()).toEqual([]);
  });
});

describe('a synced deadline', () => {
  it('lists the times at which the job reminds', async () => {
    const task = await createTask(admin);

    expect(await admin.listRecords('deadline')).toMatchObject([
      {
        linkId: task.id,
        dueDate: '2027-03-15',
        reminders: [
          { dayOffset: 7, remindAt: '2027-03-08T05:00:00.000Z' },
          { dayOffset: 1, remindAt: '2027-03-14T05:00:00.000Z' },
        ],
      },
    ]);
  });

  it("shares each reminder's id with the server's notification", async () => {
    await createTask(admin);
    const [deadline] = await admin.listRecords('deadline');

    await runJobAt(FIRST_REMINDER_TIME);

    expect(await admin.listRecords('notification')).toMatchObject([{ id: deadline!.reminders[0]!.id }]);
  });

  it('has no reminders for a reader who is not its recipient', async () => {
    const ops = await createMemberClient(admin, 'ops');

    await createTask(admin);

    expect(await ops.listRecords('deadline')).toMatchObject([{ reminders: [] }]);
  });

  it('is removed from the replica of a member who loses its record', async () => {
    const field = await createMemberClient(admin, 'field');
    const task = await createTask(admin, { assigneeId: field.userId });
    const { cursor, records } = await field.pullChanges();

    await editTask(admin, task, { assigneeId: admin.userId });

    expect((await field.pullChanges(cursor)).removedIds.deadline).toEqual([records.deadline![0]!.id]);
  });
});

describe("a deadline's title", () => {
  it('follows a renamed unit', async () => {
    const { id, type } = await createUnit(admin, { name: 'Warehouse' });
    await createMeasurement(admin, { unitId: id });

    await admin.put(`/units/${id}`, { name: 'Paint shop', type }).expect(200);

    expect(await admin.listRecords('deadline')).toMatchObject([{ title: 'Paint shop' }]);
  });

  it('follows a renamed firm', async () => {
    const { id, kind, taxNo } = await createFirm(admin);
    await createContract(admin, { firmId: id });

    await admin.put(`/firms/${id}`, { name: 'Marmara OSGB', kind, taxNo }).expect(200);

    expect(await admin.listRecords('deadline')).toMatchObject([{ title: 'Marmara OSGB' }]);
  });

  it('follows a renamed organization', async () => {
    await admin.put('', { name: 'Test Kimya' }).expect(200);
    await createMeasurement(admin);

    await admin.put('', { name: 'Marmara Kimya' }).expect(200);

    expect(await admin.listRecords('deadline')).toMatchObject([{ title: 'Marmara Kimya' }]);
  });
});
