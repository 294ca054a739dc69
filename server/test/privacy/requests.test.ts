import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, mailer, runQueuedJobs, runScheduledJob } from '../support/test-server.js';
import { dumpDatabase, filterLines } from './dumps.js';
import { buildOwnFields, buildPersonSubject, createDeletionRequest, eraseSubject } from './factories.js';

let admin: TestClient;
let member: TestClient;

beforeEach(async () => {
  clock.setNow('2027-01-09T22:30:00Z');
  admin = await createAdminClient();
  member = await createMemberClient(admin, 'field');
});

describe('a request', () => {
  it("is due 30 days after its receipt in the organization's time zone", async () => {
    expect(await createDeletionRequest(member, buildOwnFields(member))).toMatchObject({
      status: 'pending',
      receivedAt: '2027-01-10',
      dueAt: '2027-02-09',
    });
  });

  it('takes identifiers and a receipt date only from an admin', async () => {
    const fields = { ...buildOwnFields(member), email: 'other@example.com', receivedAt: '2020-01-01' };

    expect(await createDeletionRequest(member, fields)).toMatchObject({ email: null, receivedAt: '2027-01-10' });
  });

  it.each([
    ['receivedAt', { subjectType: 'other', subjectName: 'Ada Er', receivedAt: '2027-01-11' }],
    ['subjectName', { subjectType: 'other', subjectName: ' ' }],
    ['subjectId', { subjectType: 'person' }],
  ])('returns 422 for an invalid %s', async (field, fields) => {
    expect((await admin.put(`/deletion-requests/${randomUUID()}`, fields)).body).toMatchObject({
      status: 422,
      errors: [{ field }],
    });
  });

  it('is refused while its subject has a pending one', async () => {
    await createDeletionRequest(admin, buildOwnFields(member));

    const response = await member.put(`/deletion-requests/${randomUUID()}`, buildOwnFields(member));

    expect(response.body).toMatchObject({ status: 409, code: 'deletion_pending' });
  });

  it('notifies the admin, and reminds them 7 days before it is due', async () => {
    await createDeletionRequest(member, buildOwnFields(member));
    clock.setNow('2027-02-02T05:00:00Z');

    await runScheduledJob('sendReminders');

    expect((await admin.listRecords('notification')).map(({ category }) => category).sort()).toEqual([
      'deletionRequest',
      'reminder',
    ]);
  });

  it('cannot be decided once it is withdrawn', async () => {
    const { id } = await createDeletionRequest(member, buildOwnFields(member));
    await member.post(`/deletion-requests/${id}/withdraw`).expect(200);

    const response = await admin.post(`/deletion-requests/${id}/decline`, { reason: 'Still employed' });

    expect(response.body).toMatchObject({ status: 409, code: 'deletion_closed' });
  });

  it("is completed with the request for the same person's personnel file", async () => {
    const person = await createPerson(admin);
    await admin
      .put(`/members/${member.userId}`, { role: 'field', unitScope: [], personId: person.id, baseVersion: 1 })
      .expect(200);
    await createDeletionRequest(member, buildOwnFields(member));

    await eraseSubject(admin, buildPersonSubject(person));

    const expected = { status: 'completed', subjectName: 'Deleted person' };
    expect(await admin.listRecords('deletionRequest')).toMatchObject([expected, expected]);
  });
});

describe('the result mail', () => {
  it('gives the reason of a refusal, and its address is not kept', async () => {
    const email = 'driver@example.com';
    const { id } = await createDeletionRequest(admin, { subjectType: 'other', subjectName: 'Ada Er', email });

    await admin.post(`/deletion-requests/${id}/decline`, { reason: 'A lawsuit is pending.' }).expect(200);
    await runQueuedJobs();

    expect(mailer.listMailsTo(email)).toMatchObject([{ text: expect.stringContaining('A lawsuit is pending.') }]);
    expect(filterLines(await dumpDatabase(), [email])).toEqual([]);
  });

  it('is sent once after a mail outage, and its address is not kept', async () => {
    mailer.isAvailable = false;
    await eraseSubject(admin, buildOwnFields(member));
    mailer.isAvailable = true;

    await Promise.all([runScheduledJob('retryDeletionOutboxes'), runScheduledJob('retryDeletionOutboxes')]);

    expect(mailer.listMailsTo(member.email)).toMatchObject([{ text: expect.stringContaining('has been deleted') }]);
    expect(filterLines(await dumpDatabase(), [member.email])).toEqual([]);
  });

  it('is discarded with its address after 30 days of failures', async () => {
    mailer.isAvailable = false;
    await eraseSubject(admin, buildOwnFields(member));
    clock.setNow('2027-02-09T00:00:00Z');

    await runScheduledJob('retryDeletionOutboxes');

    expect(filterLines(await dumpDatabase(), [member.email])).toEqual([]);
  });
});
