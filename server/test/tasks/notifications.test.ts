import { beforeEach, describe, expect, it } from 'vitest';
import { runWithModuleDisabled } from '../access/organization-fixture.js';
import { createIncident } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createTask, editTask } from './factories.js';

let admin: TestClient;
let field: TestClient;

beforeEach(async () => {
  clock.setNow('2027-03-01T06:00:00Z');
  admin = await createAdminClient();
  field = await createMemberClient(admin, 'field');
});

function setCategory(category: string, isEnabled: boolean): Promise<unknown> {
  return field.post('/notification-settings/set-category', { category, isEnabled }).expect(204);
}

describe('a notification', () => {
  it("is removed when its record leaves the recipient's access", async () => {
    const task = await createTask(admin, { assigneeId: field.userId });
    const { cursor, records } = await field.pullChanges();

    await editTask(admin, task, { assigneeId: admin.userId });

    expect((await field.pullChanges(cursor)).removedIds.notification).toEqual([records.notification![0]!.id]);
  });

  it('is removed when its record is deleted', async () => {
    const task = await createTask(admin, { assigneeId: field.userId });
    const { cursor } = await field.pullChanges();

    await admin.delete(`/tasks/${task.id}`);

    expect((await field.pullChanges(cursor)).removedIds.notification).toHaveLength(1);
  });

  it('is hidden while its module is disabled', async () => {
    await createIncident(field);

    const hidden = await runWithModuleDisabled(admin.orgId, 'safety', () => admin.listRecords('notification'));

    expect([hidden.length, (await admin.listRecords('notification')).length]).toEqual([0, 1]);
  });

  it('is marked as read by its recipient', async () => {
    await createTask(admin, { assigneeId: field.userId });
    const [notification] = await field.listRecords('notification');

    await field.post(`/notifications/${notification!.id}/mark-read`);

    expect(await field.listRecords('notification')).toMatchObject([{ readAt: clock.getNow().toISOString() }]);
  });

  it('stays unread if it arrived after the user marked all as read offline', async () => {
    const seenTask = await createTask(admin, { assigneeId: field.userId });
    clock.advanceMinutes(1);
    const unseenTask = await createTask(admin, { assigneeId: field.userId });

    await field.post('/notifications/mark-all-read', { createdThrough: seenTask.createdAt });

    const unread = (await field.listRecords('notification')).filter(({ readAt }) => readAt === null);
    expect(unread).toMatchObject([{ linkId: unseenTask.id }]);
  });
});

describe('a muted category', () => {
  it('is not delivered', async () => {
    await setCategory('assignment', false);

    await createTask(admin, { assigneeId: field.userId });

    expect(await field.listRecords('notification')).toEqual([]);
  });

  it('stays muted when another is enabled again', async () => {
    await setCategory('assignment', false);
    await setCategory('reminder', false);

    await setCategory('assignment', true);

    expect(await field.listRecords('notificationSetting')).toMatchObject([{ mutedCategories: ['reminder'] }]);
  });
});

describe('an overwritten edit', () => {
  it.each(['before', 'after'])('reports the replaced values when it arrives %s the later edit', async (order) => {
    const task = await createTask(field);
    clock.advanceMinutes(30);
    const edits = [
      () => editTask(field, task, { notes: 'Earlier note', updatedAt: '2027-03-01T06:10:00Z' }),
      () => editTask(admin, task, { notes: 'Later note', updatedAt: '2027-03-01T06:20:00Z' }),
    ];

    for (const sendEdit of order === 'before' ? edits : edits.reverse()) await sendEdit();

    expect(await field.listRecords('notification')).toMatchObject([
      {
        body: `A later edit of “${task.title}” replaced yours.`,
        fieldChanges: { notes: { from: 'Earlier note', to: 'Later note' } },
      },
    ]);
  });
});
