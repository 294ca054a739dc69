import { expect, it } from 'vitest';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { createTask } from '../tasks/factories.js';
import { inviteMember } from './factories.js';

const name = 'Test Kimya';

it.each(['Europe/Gebze', '+03:00', 'asia/baku', 'SystemV/AST4'])('returns 422 for time zone %s', async (timeZone) => {
  const admin = await createAdminClient();

  const response = await admin.put('', { name, timeZone });

  expect(response.body.errors).toMatchObject([{ field: 'timeZone', code: 'invalid' }]);
});

it('keeps the time zone when an edit omits it', async () => {
  const admin = await createAdminClient();
  await admin.put('', { name, timeZone: 'Asia/Baku' }).expect(200);

  expect((await admin.put('', { name })).body.timeZone).toBe('Asia/Baku');
});

it("moves a deadline to its instant's date in a new time zone", async () => {
  const admin = await createAdminClient();
  await createTask(admin, { dueAt: '2035-03-10T01:00:00+03:00' });

  await admin.put('', { name, timeZone: 'Europe/London' }).expect(200);

  expect(await admin.listRecords('deadline')).toMatchObject([{ dueDate: '2035-03-09' }]);
});

it("syncs the assigned specialist's contact details to every member", async () => {
  const admin = await createAdminClient();
  const { body: specialist } = await inviteMember(admin, { role: 'safety', phone: '0500 000 00 11' });
  const colleague = await createMemberClient(admin, 'field');
  const { cursor } = await colleague.pullChanges();

  await admin.put('', { name, specialistUserId: specialist.id }).expect(200);

  const { records } = await colleague.pullChanges(cursor);
  expect(records.member).toMatchObject([{ email: specialist.email, phone: '0500 000 00 11' }]);
});

it('withdraws those details when the assignment ends', async () => {
  const admin = await createAdminClient();
  await admin.put('', { name, specialistUserId: admin.userId }).expect(200);
  const colleague = await createMemberClient(admin, 'field');
  const { cursor } = await colleague.pullChanges();

  await admin.put('', { name, specialistUserId: null }).expect(200);

  expect((await colleague.pullChanges(cursor)).records.member).toMatchObject([{ id: admin.userId, email: null }]);
});

it('accepts an edit that keeps a physician who was since deactivated', async () => {
  const admin = await createAdminClient();
  const { userId: physicianUserId } = await createMemberClient(admin, 'physician');
  await admin.put('', { name, physicianUserId }).expect(200);
  await admin.post(`/members/${physicianUserId}/deactivate`).expect(200);

  expect((await admin.put('', { name, physicianUserId, naceCode: '203011' })).body.naceCode).toBe('203011');
});
