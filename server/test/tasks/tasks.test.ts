import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createIncident } from '../incidents/factories.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createTask, editTask, TASK_FIELDS } from './factories.js';

describe('assigning a task', () => {
  it('notifies the assignee in their language', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field', { language: 'tr' });

    const task = await createTask(admin, { assigneeId: field.userId });

    expect(await field.listRecords('notification')).toMatchObject([
      { category: 'assignment', title: 'Test admin size bir görev atadı', body: task.title, linkId: task.id },
    ]);
  });

  it('does not notify again on an edit that keeps the assignee', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const task = await createTask(admin, { assigneeId: field.userId });

    await editTask(admin, task, { title: 'Inspect the showers' });

    expect(await field.listRecords('notification')).toHaveLength(1);
  });

  it('returns 422 for an assignee outside the unit', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field', { unitScope: [(await createUnit(admin)).id] });
    const fields = { ...TASK_FIELDS, assigneeId: field.userId, unitId: (await createUnit(admin)).id };

    const response = await admin.put(`/tasks/${randomUUID()}`, fields);

    expect(response.body.errors).toMatchObject([{ field: 'assigneeId', code: 'assignee_out_of_scope' }]);
  });
});

describe('linking a task', () => {
  it.each([
    { linkType: 'incident' },
    { linkId: randomUUID() },
    { linkType: 'incident', linkId: randomUUID() },
    { linkType: 'spaceship', linkId: randomUUID() },
  ])('returns 422 for the link %o', async (link) => {
    const admin = await createAdminClient();

    const response = await admin.put(`/tasks/${randomUUID()}`, { ...TASK_FIELDS, assigneeId: admin.userId, ...link });

    expect(response.body.errors).toMatchObject([{ field: 'linkId', code: 'unknown_reference' }]);
  });

  it('accepts a link to a record that was deleted meanwhile', async () => {
    const admin = await createAdminClient();
    const link = { linkType: 'incident', linkId: (await createIncident(admin)).id };
    await admin.delete(`/incidents/${link.linkId}`).expect(204);

    expect(await createTask(admin, link)).toMatchObject(link);
  });

  it('keeps a link that the editor cannot read', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const link = { linkType: 'incident', linkId: (await createIncident(admin)).id };
    const task = await createTask(admin, { assigneeId: field.userId, ...link });

    await editTask(field, task, { notes: 'Parts are ordered.' });

    expect(await admin.listRecords('task')).toMatchObject([{ ...link, notes: 'Parts are ordered.' }]);
  });
});

describe('completing a task', () => {
  it('keeps the first completion when two members complete it', async () => {
    const admin = await createAdminClient();
    const ops = await createMemberClient(admin, 'ops');
    const task = await createTask(admin);
    await ops.post(`/tasks/${task.id}/complete`);

    const response = await admin.post(`/tasks/${task.id}/complete`);

    expect(response.body).toMatchObject({ status: 'done', completedBy: ops.userId, version: task.version });
  });

  it('is undone by reopening', async () => {
    const admin = await createAdminClient();
    const task = await createTask(admin);
    await admin.post(`/tasks/${task.id}/complete`);

    const response = await admin.post(`/tasks/${task.id}/reopen`);

    expect(response.body).toEqual(task);
  });

  it.each([
    { isAssignee: true, expectedStatus: 200 },
    { isAssignee: false, expectedStatus: 403 },
  ])(
    'returns $expectedStatus to a scoped member for an organization-wide task (isAssignee: $isAssignee)',
    async ({ isAssignee, expectedStatus }) => {
      const admin = await createAdminClient();
      const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });
      const task = await createTask(admin, { assigneeId: (isAssignee ? ops : admin).userId });

      expect((await ops.post(`/tasks/${task.id}/complete`)).status).toBe(expectedStatus);
    },
  );
});
