import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { ALL_ROLES } from '../access/matrix.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { buildActionFields, createAction } from './factories.js';

type Status = Schemas['ActionStatus'];

const REASON = { reason: 'The guard is loose.' };
const COMMANDS_TO_REACH: Record<Status, string[]> = {
  open: [],
  inProgress: ['start'],
  done: ['complete'],
  verified: ['complete', 'verify'],
};

let admin: TestClient;
let safety: TestClient;

beforeAll(async () => {
  admin = await createAdminClient();
  safety = await createMemberClient(admin, 'safety');
});

/** Resolves to the id of an action that the admin owns. */
async function createActionWithStatus(status: Status): Promise<string> {
  const { id } = await createAction(admin);
  for (const command of COMMANDS_TO_REACH[status]) await safety.post(`/actions/${id}/${command}`).expect(200);
  return id;
}

async function listNotificationTitles(client: TestClient, actionId: string): Promise<string[]> {
  const notifications = await client.listRecords('notification');
  return notifications.filter(({ linkId }) => linkId === actionId).map(({ title }) => title);
}

async function listComments(actionId: string): Promise<Schemas['ActionComment'][]> {
  return (await safety.listRecords('actionComment')).filter((comment) => comment.actionId === actionId);
}

describe('action transitions', () => {
  it.each<[Status, string, Status | 409]>([
    ['open', 'start', 'inProgress'],
    ['open', 'complete', 'done'],
    ['open', 'verify', 409],
    ['open', 'return', 409],
    ['inProgress', 'start', 409],
    ['inProgress', 'complete', 'done'],
    ['inProgress', 'verify', 409],
    ['inProgress', 'return', 409],
    ['done', 'start', 409],
    ['done', 'complete', 409],
    ['done', 'verify', 'verified'],
    ['done', 'return', 'inProgress'],
    ['verified', 'start', 409],
    ['verified', 'complete', 409],
    ['verified', 'verify', 409],
    ['verified', 'return', 409],
  ])('from %s, %s results in %s', async (status, command, expectedStatus) => {
    const id = await createActionWithStatus(status);

    const response = await safety.post(`/actions/${id}/${command}`, command === 'return' ? REASON : undefined);

    expect(response.body.status).toBe(expectedStatus);
  });

  it('returns 403 when an admin verifies', async () => {
    const response = await admin.post(`/actions/${await createActionWithStatus('done')}/verify`);

    expect(response.status).toBe(403);
  });

  it('returns 422 for a status in a PUT', async () => {
    const fields = { ...buildActionFields(admin.userId), status: 'verified' };

    const response = await safety.put(`/actions/${await createActionWithStatus('open')}`, fields);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'status' }] });
  });

  it.each(ALL_ROLES.filter((role) => role !== 'admin'))('lets a scoped %s owner start and complete', async (role) => {
    const owner = await createMemberClient(admin, role, { unitScope: [(await createUnit(admin)).id] });
    const { id } = await createAction(admin, { ownerUserId: owner.userId });

    await owner.post(`/actions/${id}/start`).expect(200);
    await owner.post(`/actions/${id}/complete`).expect(200);

    expect(await owner.listRecords('action')).toContainEqual(expect.objectContaining({ id, status: 'done' }));
  });
});

describe('completing an action', () => {
  it('stores the evidence as a comment', async () => {
    const id = await createActionWithStatus('open');
    const evidence = { text: 'The guard is fitted.', photoUrls: [await admin.uploadFile()] };

    await admin.post(`/actions/${id}/complete`, evidence).expect(200);

    expect(await listComments(id)).toMatchObject([{ ...evidence, kind: 'evidence' }]);
  });

  it('notifies the safety role', async () => {
    const id = await createActionWithStatus('open');

    await admin.post(`/actions/${id}/complete`).expect(200);

    expect(await listNotificationTitles(safety, id)).toEqual(['Action ready to verify']);
  });
});

describe('a step that reaches the server on 10 March', () => {
  beforeEach(() => {
    clock.setNow('2027-03-10T09:00:00Z');
  });

  it.each([
    ['2027-03-08', '2027-03-08'],
    ['2027-03-11', '2027-03-10'],
    [undefined, '2027-03-10'],
  ])('stores completedAt %s as %s', async (completedAt, expectedDate) => {
    const owner = await createAdminClient();
    const { id } = await createAction(owner);

    const response = await owner.post(`/actions/${id}/complete`, { completedAt });

    expect(response.body.completedAt).toBe(expectedDate);
  });

  it.each([
    ['2027-03-09', '2027-03-09'],
    ['2027-03-07', '2027-03-10'],
  ])('stores closedAt %s as %s after a completion on 8 March', async (closedAt, expectedDate) => {
    const specialist = await createMemberClient(await createAdminClient(), 'safety');
    const { id } = await createAction(specialist);
    await specialist.post(`/actions/${id}/complete`, { completedAt: '2027-03-08' }).expect(200);

    const response = await specialist.post(`/actions/${id}/verify`, { closedAt });

    expect(response.body.closedAt).toBe(expectedDate);
  });
});

describe('returning an action', () => {
  it('requires a reason', async () => {
    const response = await safety.post(`/actions/${await createActionWithStatus('done')}/return`, { reason: ' ' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'reason' }] });
  });

  it('gives the owner a notification and the reason', async () => {
    const id = await createActionWithStatus('done');

    await safety.post(`/actions/${id}/return`, REASON).expect(200);

    expect(await listNotificationTitles(admin, id)).toEqual(['Action returned to you']);
    expect(await listComments(id)).toMatchObject([{ kind: 'returnReason', text: REASON.reason }]);
  });
});

describe('completing a returned action', () => {
  let id: string;

  beforeEach(async () => {
    id = await createActionWithStatus('done');
    await safety.post(`/actions/${id}/return`, REASON).expect(200);
  });

  it('returns 409 for a returnCount from before the return', async () => {
    const response = await admin.post(`/actions/${id}/complete`, { returnCount: 0 });

    expect(response.body).toMatchObject({ status: 409, code: 'action_returned' });
  });

  it('returns 409 for a returnCount from before a second return', async () => {
    await safety.post(`/actions/${id}/complete`).expect(200);
    await safety.post(`/actions/${id}/return`, REASON).expect(200);

    const response = await admin.post(`/actions/${id}/complete`, { returnCount: 1 });

    expect(response.body).toMatchObject({ status: 409, code: 'action_returned' });
  });

  it("accepts the feed's returnCount with a completedAt from before the return", async () => {
    const { returnCount } = (await admin.listRecords('action')).find((action) => action.id === id)!;

    const response = await admin.post(`/actions/${id}/complete`, { returnCount, completedAt: '2020-01-01' });

    expect(response.body).toMatchObject({ status: 'done', returnCount: 1 });
  });

  it('accepts a body without returnCount, as an earlier app version sends it', async () => {
    const response = await admin.post(`/actions/${id}/complete`, { completedAt: '2020-01-01', text: 'Fitted.' });

    expect(response.body.status).toBe('done');
  });
});

describe('a verified action', () => {
  it('has a closing date', async () => {
    const response = await safety.post(`/actions/${await createActionWithStatus('done')}/verify`);

    expect(response.body.closedAt).toEqual(expect.any(String));
  });

  it('cannot be edited', async () => {
    const id = await createActionWithStatus('verified');

    const response = await admin.put(`/actions/${id}`, buildActionFields(admin.userId));

    expect(response.body).toMatchObject({ status: 409, code: 'action_verified' });
  });

  it('cannot be deleted', async () => {
    const response = await admin.delete(`/actions/${await createActionWithStatus('verified')}`);

    expect(response.body).toMatchObject({ status: 409, code: 'action_verified' });
  });
});
