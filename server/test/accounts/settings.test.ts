import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createSession } from '../../src/modules/accounts/sessions/service.js';
import { createIncident } from '../incidents/factories.js';
import { findMemberRecord } from '../organization/factories.js';
import { sendRequest } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

async function fetchSessions(token: string): Promise<Schemas['DeviceSession'][]> {
  return (await sendRequest('get', '/me/sessions', token).expect(200)).body;
}

it("shows a new name in each of the user's organizations", async () => {
  const [user, otherAdmin] = [await createAdminClient(), await createAdminClient()];
  await createMemberClient(otherAdmin, 'safety', { email: user.email });

  await sendRequest('put', '/me/name', user.token).send({ name: ' Elif Kaya ' }).expect(204);

  const members = [await findMemberRecord(user, user.userId), await findMemberRecord(otherAdmin, user.userId)];
  expect(members).toMatchObject([{ name: 'Elif Kaya' }, { name: 'Elif Kaya' }]);
});

it('writes notifications in the newly chosen language', async () => {
  const admin = await createAdminClient();
  await sendRequest('put', '/me/language', admin.token).send({ language: 'tr' }).expect(204);

  await createIncident(await createMemberClient(admin, 'field'));

  expect(await admin.listRecords('notification')).toMatchObject([{ title: 'Yeni ramak kala bildirimi' }]);
});

describe('signed-in devices', () => {
  it('are listed with the current one first', async () => {
    const user = await createAdminClient();
    const tabletToken = await createSession(getRuntime(), user.userId, 'password', 'Tablet');

    expect(await fetchSessions(tabletToken)).toMatchObject([
      { deviceName: 'Tablet', isCurrent: true },
      { isCurrent: false },
    ]);
  });

  it('lose their token when revoked', async () => {
    const user = await createAdminClient();
    const tabletToken = await createSession(getRuntime(), user.userId, 'password', 'Tablet');
    const [tablet] = await fetchSessions(tabletToken);

    await sendRequest('delete', `/me/sessions/${tablet!.id}`, user.token).expect(204);

    expect((await sendRequest('get', '/me', tabletToken)).status).toBe(401);
  });

  it('cannot be revoked by another user', async () => {
    const [user, otherUser] = [await createAdminClient(), await createAdminClient()];
    const [session] = await fetchSessions(user.token);

    await sendRequest('delete', `/me/sessions/${session!.id}`, otherUser.token);

    expect(await fetchSessions(user.token)).toEqual([session]);
  });
});
