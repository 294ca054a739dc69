import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime, mailer, runQueuedJobs } from '../support/test-server.js';
import { fetchAccount, findMemberRecord, inviteMember } from './factories.js';

it('mails the lower-cased address', async () => {
  const email = `${randomUUID()}@example.com`;
  await inviteMember(await createAdminClient(), { email: ` ${email.toUpperCase()} ` }).expect(200);

  await runQueuedJobs();

  expect(mailer.listMailsTo(email)).toMatchObject([{ subject: 'You are invited to Baret' }]);
});

it('mails an open invitation again on a resend', async () => {
  const admin = await createAdminClient();
  const { body: invitee } = await inviteMember(admin);

  await admin.post(`/members/${invitee.id}/resend-invitation`).expect(200);
  await runQueuedJobs();

  expect(mailer.listMailsTo(invitee.email)).toHaveLength(2);
});

it('returns 409 for a resend to a member who has joined', async () => {
  const admin = await createAdminClient();

  const response = await admin.post(`/members/${admin.userId}/resend-invitation`);

  expect(response.body).toMatchObject({ status: 409, code: 'member_not_invited' });
});

it('returns 409 for the address of an existing member', async () => {
  const admin = await createAdminClient();
  const { email } = await createMemberClient(admin, 'ops');

  expect((await inviteMember(admin, { email })).body).toMatchObject({ status: 409, code: 'already_member' });
});

it('returns 422 for an admin with a unit scope', async () => {
  const admin = await createAdminClient();

  const response = await inviteMember(admin, { role: 'admin', unitScope: [(await createUnit(admin)).id] });

  expect(response.body.errors).toMatchObject([{ field: 'role', code: 'admin_restricted' }]);
});

it("leaves an existing account's name unchanged", async () => {
  const user = await createAdminClient();

  await inviteMember(await createAdminClient(), { email: user.email, name: 'Another name' }).expect(200);

  expect((await fetchAccount(user)).user.name).toBe('Test admin');
});

it('becomes an active membership when the invitee opens the app', async () => {
  const [admin, user] = [await createAdminClient(), await createAdminClient()];
  await inviteMember(admin, { email: user.email }).expect(200);

  await fetchAccount(user);

  expect(await findMemberRecord(admin, user.userId)).toMatchObject({ status: 'active' });
});

describe('withdrawing an invitation', () => {
  it('removes the member from the feed', async () => {
    const admin = await createAdminClient();
    const { body: invitee } = await inviteMember(admin);
    const { cursor } = await admin.pullChanges();

    await admin.delete(`/members/${invitee.id}`).expect(204);

    expect((await admin.pullChanges(cursor)).removedIds.member).toEqual([invitee.id]);
  });

  it('deletes an account that has no other membership', async () => {
    const admin = await createAdminClient();
    const { body: invitee } = await inviteMember(admin);

    await admin.delete(`/members/${invitee.id}`).expect(204);

    expect(await getRuntime().database.listRows(sql`SELECT id FROM users WHERE id = ${invitee.id}`)).toEqual([]);
  });

  it("leaves the invitee's other organization accessible", async () => {
    const [admin, user] = [await createAdminClient(), await createAdminClient()];
    await inviteMember(admin, { email: user.email }).expect(200);

    await admin.delete(`/members/${user.userId}`).expect(204);

    expect((await fetchAccount(user)).memberships).toMatchObject([{ orgId: user.orgId }]);
  });

  it('allows a new invitation of the same account', async () => {
    const [admin, user] = [await createAdminClient(), await createAdminClient()];
    await inviteMember(admin, { email: user.email }).expect(200);
    await admin.delete(`/members/${user.userId}`).expect(204);

    await inviteMember(admin, { email: user.email }).expect(200);

    expect(await findMemberRecord(admin, user.userId)).toMatchObject({ status: 'invited' });
  });

  it('returns 409 for a member who has joined', async () => {
    const admin = await createAdminClient();
    const { userId } = await createMemberClient(admin, 'field');

    expect((await admin.delete(`/members/${userId}`)).body).toMatchObject({ status: 409, code: 'member_not_invited' });
  });

  it('returns 409 for an invitee who is the assigned specialist', async () => {
    const admin = await createAdminClient();
    const { body: invitee } = await inviteMember(admin, { role: 'safety' });
    await admin.put('', { name: 'Test Kimya', specialistUserId: invitee.id }).expect(200);

    expect((await admin.delete(`/members/${invitee.id}`)).body).toMatchObject({
      status: 409,
      code: 'invitee_assigned',
    });
  });
});
