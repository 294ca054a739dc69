import { describe, expect, it } from 'vitest';
import type { Role } from '../../src/api.js';
import { calculateNoticeWeeks } from '../../src/modules/hr/terminations/notice-period.js';
import { configureModule } from '../organization/factories.js';
import { buildPersonFields, createPerson, createPpeIssue } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, runScheduledJob } from '../support/test-server.js';
import {
  approveRequest,
  createTerminationRequest,
  FUTURE_TERMINATION,
  rejectRequest,
  setApprovers,
} from './factories.js';

const PAST_DATE = '2026-12-31';

/** Resolves to the id of a new person whom the membership of `client` names. */
async function createLinkedPerson(admin: TestClient, client: TestClient, role: Role): Promise<string> {
  const { id: personId } = await createPerson(admin);
  await admin.put(`/members/${client.userId}`, { role, unitScope: [], personId }).expect(200);
  return personId;
}

describe('the notice period', () => {
  it.each([
    ['2026-07-10', 2],
    ['2026-07-09', 4],
    ['2025-07-10', 4],
    ['2025-07-09', 6],
    ['2024-01-10', 6],
    ['2024-01-09', 8],
    ['2027-02-01', null],
    [null, null],
  ])('for hire date %s is %s weeks on 2027-01-09', (hireDate, expectedWeeks) => {
    expect(calculateNoticeWeeks(hireDate, '2027-01-09')).toBe(expectedWeeks);
  });

  it.each([
    ['dismissal', 8],
    ['justCause', null],
    ['probation', null],
  ] as const)('of a request for %s is %s', async (reason, noticeWeeks) => {
    const request = await createTerminationRequest(await createAdminClient(), { reason });

    expect(request.termination).toMatchObject({ noticeWeeks });
  });
});

describe('requesting a termination', () => {
  it('is not possible through a PUT', async () => {
    const admin = await createAdminClient();
    const { id } = await createPerson(admin);

    expect((await admin.put(`/people/${id}`, { ...buildPersonFields(), status: 'terminated' })).status).toBe(422);
  });

  it('refuses a date before the hire date', async () => {
    const admin = await createAdminClient();
    const { id } = await createPerson(admin, { hireDate: '2027-01-04' });

    const response = await admin.post(`/people/${id}/request-termination`, {
      ...FUTURE_TERMINATION,
      terminationDate: PAST_DATE,
    });

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'termination_before_hire' }] });
  });

  it('refuses a second pending request', async () => {
    const admin = await createAdminClient();
    const { subjectId } = await createTerminationRequest(admin);

    const response = await admin.post(`/people/${subjectId}/request-termination`, FUTURE_TERMINATION);

    expect(response.body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it('locks the personnel file', async () => {
    const admin = await createAdminClient();
    const { subjectId } = await createTerminationRequest(admin);

    const response = await admin.put(`/people/${subjectId}`, buildPersonFields());

    expect(response.body).toMatchObject({ status: 409, code: 'subject_locked' });
  });

  it('takes effect at once and is logged while approvals are disabled', async () => {
    const admin = await createAdminClient();
    await configureModule(admin, 'approvals', { isEnabled: false });
    const { id } = await createPerson(admin);

    const response = await admin.post(`/people/${id}/request-termination`, {
      ...FUTURE_TERMINATION,
      terminationDate: PAST_DATE,
    });

    expect(response.body).toMatchObject({ status: 'terminated' });
    expect((await admin.get('/audit-events?action=skipApproval')).body.events).toHaveLength(1);
  });

  it.each(['hr', 'ops'] as const)('shows an %s approver what the person holds', async (role) => {
    const admin = await createAdminClient();
    const approver = await createMemberClient(admin, role);
    await setApprovers(admin, 'termination', [approver]);
    const { id: personId } = await createPerson(admin);
    await createPpeIssue(admin, personId, { item: 'Hard hat' });
    await admin.createRecord('emergency-teams', { kind: 'rescue', memberIds: [personId] });
    await admin.createRecord('responsibilities', { personId, duty: 'Waste officer' });
    await createTerminationRequest(admin, { personId });

    const response = await approver.get(`/people/${personId}/termination-summary`);

    expect(response.body).toMatchObject({ equipment: ['Hard hat'], teamKinds: ['rescue'], duties: ['Waste officer'] });
  });
});

describe('deciding a termination', () => {
  it('terminates at once for a past date', async () => {
    const admin = await createAdminClient();

    await approveRequest(admin, await createTerminationRequest(admin, { terminationDate: PAST_DATE }));

    expect(await admin.listRecords('person')).toMatchObject([{ status: 'terminated', terminationDate: PAST_DATE }]);
  });

  it('restores the active status on rejection', async () => {
    const admin = await createAdminClient();

    await rejectRequest(admin, await createTerminationRequest(admin));

    expect(await admin.listRecords('person')).toMatchObject([{ status: 'active', terminationDate: null }]);
  });

  it.each([
    ['2031-03-30T20:59:00Z', 'terminationPending'],
    ['2031-03-30T21:00:00Z', 'terminated'],
  ])('at %s, a termination for 31 March in Istanbul leaves the status %s', async (now, status) => {
    const admin = await createAdminClient();
    await approveRequest(admin, await createTerminationRequest(admin));
    clock.setNow(now);

    await runScheduledJob('completeTerminations');

    expect(await admin.listRecords('person')).toMatchObject([{ status, terminationDate: '2031-03-31' }]);
  });

  it('does not complete an undecided termination on its day', async () => {
    const admin = await createAdminClient();
    await createTerminationRequest(admin, { terminationDate: PAST_DATE });

    await runScheduledJob('completeTerminations');

    expect(await admin.listRecords('person')).toMatchObject([{ status: 'terminationPending' }]);
  });

  it('lets an admin cancel before the date', async () => {
    const admin = await createAdminClient();
    const request = await createTerminationRequest(admin);
    await approveRequest(admin, request);

    const response = await admin.post(`/people/${request.subjectId}/cancel-termination`);

    expect(response.body).toMatchObject({ status: 'active', terminationDate: null });
  });

  it('deletes only the SGK exit notice task on cancellation', async () => {
    const admin = await createAdminClient();
    const request = await createTerminationRequest(await createMemberClient(admin, 'hr', { language: 'tr' }));
    await approveRequest(admin, request);
    const link = { linkType: 'person', linkId: request.subjectId };
    await admin.createRecord('tasks', {
      title: 'Collect keys',
      assigneeId: admin.userId,
      dueAt: '2031-03-31T14:00:00.000Z',
      ...link,
    });

    await admin.post(`/people/${request.subjectId}/cancel-termination`).expect(200);

    expect(await admin.listRecords('task')).toMatchObject([{ title: 'Collect keys' }]);
  });
});

describe("a terminated person's membership", () => {
  it('stays active until the termination date', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const personId = await createLinkedPerson(admin, field, 'field');

    await approveRequest(admin, await createTerminationRequest(admin, { personId })).expect(200);

    expect((await field.get('/changes')).status).toBe(200);
  });

  it('is deactivated by the job', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const personId = await createLinkedPerson(admin, field, 'field');
    await approveRequest(admin, await createTerminationRequest(admin, { personId }));
    clock.setNow('2031-03-31T06:00:00Z');

    await runScheduledJob('completeTerminations');

    expect((await field.get('/changes')).status).toBe(404);
  });

  it('gives the admin a task to reassign open work', async () => {
    const admin = await createAdminClient();
    const personId = await createLinkedPerson(admin, await createMemberClient(admin, 'field'), 'field');

    await approveRequest(admin, await createTerminationRequest(admin, { personId, terminationDate: PAST_DATE }));

    expect(await admin.listRecords('task')).toContainEqual(
      expect.objectContaining({ title: expect.stringMatching(/^Reassign open/), assigneeId: admin.userId }),
    );
  });

  it('passes the SGK exit notice to the admin when the requester is terminated', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const personId = await createLinkedPerson(admin, hr, 'hr');

    await approveRequest(admin, await createTerminationRequest(hr, { personId, terminationDate: PAST_DATE }));

    expect(await admin.listRecords('task')).toContainEqual(
      expect.objectContaining({
        title: 'File the SGK exit notice: Ali Yılmaz',
        assigneeId: admin.userId,
        dueAt: '2027-01-10T14:00:00.000Z',
      }),
    );
  });

  it('passes the SGK exit notice to the admin when the requester leaves on a later date', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const personId = await createLinkedPerson(admin, hr, 'hr');

    await approveRequest(admin, await createTerminationRequest(hr, { personId }));

    expect(await admin.listRecords('task')).toMatchObject([{ assigneeId: admin.userId }]);
  });

  it('stays active for the only admin', async () => {
    const admin = await createAdminClient();
    const personId = await createLinkedPerson(admin, admin, 'admin');

    await approveRequest(admin, await createTerminationRequest(admin, { personId, terminationDate: PAST_DATE })).expect(
      200,
    );

    expect(await admin.listRecords('member')).toMatchObject([{ status: 'active' }]);
  });
});
