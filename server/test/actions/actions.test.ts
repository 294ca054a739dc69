import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createIncident } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { buildActionFields, createAction, createActionComment } from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('the owner of an action', () => {
  it('is notified in their language', async () => {
    const owner = await createMemberClient(admin, 'hr', { language: 'tr' });

    const action = await createAction(admin, { ownerUserId: owner.userId });

    expect(await owner.listRecords('notification')).toMatchObject([
      { title: 'Size bir DÖF atandı', linkId: action.id },
    ]);
  });

  it('must have the unit in scope', async () => {
    const owner = await createMemberClient(admin, 'field', { unitScope: [(await createUnit(admin)).id] });
    const fields = buildActionFields(owner.userId, { unitId: (await createUnit(admin)).id });

    const response = await admin.put(`/actions/${randomUUID()}`, fields);

    expect(response.body).toMatchObject({ errors: [{ field: 'ownerUserId', code: 'assignee_out_of_scope' }] });
  });

  it('cannot edit it without the write permission', async () => {
    const owner = await createMemberClient(admin, 'ops');
    const { id } = await createAction(admin, { ownerUserId: owner.userId });

    const response = await owner.put(`/actions/${id}`, buildActionFields(owner.userId));

    expect(response.status).toBe(403);
  });

  it('receives the earlier comments on reassignment', async () => {
    const owner = await createMemberClient(admin, 'hr');
    const { id } = await createAction(admin);
    const comment = await createActionComment(admin, id);
    const { cursor } = await owner.pullChanges();

    await admin.put(`/actions/${id}`, buildActionFields(owner.userId)).expect(200);

    expect((await owner.pullChanges(cursor)).records.actionComment).toEqual([comment]);
  });
});

describe('the source of an action', () => {
  it('must be readable by the writer', async () => {
    const field = await createMemberClient(admin, 'field');
    const sourceId = (await createIncident(admin)).id;
    const fields = buildActionFields(field.userId, { sourceType: 'incident', sourceId });

    const response = await field.put(`/actions/${randomUUID()}`, fields);

    expect(response.status).toBe(404);
  });

  it('must belong to the same module', async () => {
    const sourceId = (await createIncident(admin)).id;
    const fields = buildActionFields(admin.userId, { module: 'hazmat', sourceType: 'incident', sourceId });

    const response = await admin.put(`/actions/${randomUUID()}`, fields);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'module' }] });
  });

  it('may have been deleted while the action was queued', async () => {
    const sourceId = (await createIncident(admin)).id;
    await admin.delete(`/incidents/${sourceId}`).expect(204);

    const action = await createAction(admin, { sourceType: 'incident', sourceId });

    expect(action.sourceId).toBe(sourceId);
  });

  it('is unchanged by an edit', async () => {
    const source = { sourceType: 'incident', sourceId: (await createIncident(admin)).id } as const;
    const { id } = await createAction(admin, source);

    const response = await admin.put(`/actions/${id}`, buildActionFields(admin.userId));

    expect(response.body).toMatchObject(source);
  });
});

it('refuses a safety user who saves a hazmat action under the safety module', async () => {
  const safety = await createMemberClient(admin, 'safety');
  const { id, version } = await createAction(admin, { module: 'hazmat' });

  const response = await safety.put(`/actions/${id}`, buildActionFields(safety.userId, { baseVersion: version }));

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'module' }] });
});

it('has a deadline only until it is done', async () => {
  const { id, dueAt } = await createAction(admin);

  await admin.post(`/actions/${(await createAction(admin)).id}/complete`).expect(200);

  expect(await admin.listRecords('deadline')).toMatchObject([{ kind: 'actionDue', linkId: id, dueDate: dueAt }]);
});

describe('an action comment', () => {
  it('needs text or a photo', async () => {
    const actionId = (await createAction(admin)).id;

    const response = await admin.put(`/action-comments/${randomUUID()}`, { actionId, text: ' ' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'text', code: 'required' }] });
  });

  it('is edited by its author only', async () => {
    const safety = await createMemberClient(admin, 'safety');
    const { id, actionId, version } = await createActionComment(safety, (await createAction(admin)).id);

    const response = await admin.put(`/action-comments/${id}`, { actionId, text: 'Changed', baseVersion: version });

    expect(response.status).toBe(403);
  });

  it('is deleted with its action', async () => {
    const { actionId } = await createActionComment(admin, (await createAction(admin)).id);

    await admin.delete(`/actions/${actionId}`).expect(204);

    expect(await admin.listRecords('actionComment')).toEqual([]);
  });
});
