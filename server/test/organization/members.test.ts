import { describe, expect, it } from 'vitest';
import { createIncident } from '../incidents/factories.js';
import { createPerson } from '../personnel/factories.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { openSocket, waitForEvent } from '../support/sockets.js';
import { fetchAccount, findMemberRecord, inviteMember } from './factories.js';

describe('changing a member', () => {
  it('resets their feed without the records outside the new scope', async () => {
    const admin = await createAdminClient();
    const [keptUnit, removedUnit] = [await createUnit(admin), await createUnit(admin)];
    const keptIncident = await createIncident(admin, { unitId: keptUnit.id });
    await createIncident(admin, { unitId: removedUnit.id });
    const manager = await createMemberClient(admin, 'ops');
    const { cursor } = await manager.pullChanges();

    await admin.put(`/members/${manager.userId}`, { role: 'ops', unitScope: [keptUnit.id] }).expect(200);

    expect(await manager.pullChanges(cursor)).toMatchObject({
      isReset: true,
      records: { incident: [{ id: keptIncident.id }] },
    });
  });

  it('disconnects their socket', async () => {
    const admin = await createAdminClient();
    const manager = await createMemberClient(admin, 'ops');
    const socket = openSocket(manager.token);
    await waitForEvent(socket, 'connect');
    const reason = waitForEvent(socket, 'disconnect');

    await admin.put(`/members/${manager.userId}`, { role: 'field', unitScope: [] }).expect(200);

    expect(await reason).toBe('io server disconnect');
  });

  it("returns 422 for another member's person", async () => {
    const admin = await createAdminClient();
    const { id: personId } = await createPerson(admin);
    await inviteMember(admin, { personId }).expect(200);

    const response = await admin.put(`/members/${admin.userId}`, { role: 'admin', unitScope: [], personId });

    expect(response.body.errors).toMatchObject([{ field: 'personId', code: 'person_linked' }]);
  });
});

describe('deactivation', () => {
  it("leaves the user's other organizations accessible", async () => {
    const [admin, user] = [await createAdminClient(), await createAdminClient()];
    await createMemberClient(admin, 'safety', { email: user.email });

    await admin.post(`/members/${user.userId}/deactivate`).expect(200);

    expect((await fetchAccount(user)).memberships).toMatchObject([{ orgId: user.orgId }]);
  });

  it('is undone by a reactivation, also after it was repeated', async () => {
    const admin = await createAdminClient();
    const { userId } = await createMemberClient(admin, 'field');
    await admin.post(`/members/${userId}/deactivate`).expect(200);
    await admin.post(`/members/${userId}/deactivate`).expect(200);

    const response = await admin.post(`/members/${userId}/reactivate`);

    expect(response.body).toMatchObject({ status: 'active', hasAccess: true });
  });

  it('returns a member who never joined to invited on reactivation', async () => {
    const admin = await createAdminClient();
    const { body: invitee } = await inviteMember(admin);
    await admin.post(`/members/${invitee.id}/deactivate`).expect(200);

    expect((await admin.post(`/members/${invitee.id}/reactivate`)).body.status).toBe('invited');
  });
});

describe('the last active admin', () => {
  it('cannot take another role', async () => {
    const admin = await createAdminClient();

    const response = await admin.put(`/members/${admin.userId}`, { role: 'ops', unitScope: [] });

    expect(response.body).toMatchObject({ status: 409, code: 'last_admin' });
  });

  it('cannot be deactivated while the other admin is only invited', async () => {
    const admin = await createAdminClient();
    await inviteMember(admin, { role: 'admin' }).expect(200);

    const response = await admin.post(`/members/${admin.userId}/deactivate`);

    expect(response.body).toMatchObject({ status: 409, code: 'last_admin' });
  });

  it('remains when two admins deactivate each other simultaneously', { repeats: 9 }, async () => {
    const first = await createAdminClient();
    const second = await createMemberClient(first, 'admin');

    const responses = await Promise.all([
      first.post(`/members/${second.userId}/deactivate`),
      second.post(`/members/${first.userId}/deactivate`),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 404]);
  });
});

it("hides a member's contact details from a colleague", async () => {
  const admin = await createAdminClient();
  const { body: invitee } = await inviteMember(admin, { phone: '0500 000 00 11' });
  const colleague = await createMemberClient(admin, 'field');

  expect(await findMemberRecord(colleague, invitee.id)).toMatchObject({ email: null, phone: null });
});
