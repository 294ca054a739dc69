import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import { sendRequest, type TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import {
  approveRequest,
  createHireRequest,
  createOfferRequest,
  createTerminationRequest,
  rejectRequest,
  setApprovers,
} from './factories.js';

/** A request by `hr` that `ops` and then `admin` decide. */
async function createTwoStepRequest(): Promise<
  Record<'admin' | 'hr' | 'ops', TestClient> & { request: Schemas['ApprovalRequest'] }
> {
  const admin = await createAdminClient();
  const hr = await createMemberClient(admin, 'hr');
  const ops = await createMemberClient(admin, 'ops');
  await setApprovers(admin, 'termination', [ops, admin]);
  return { admin, hr, ops, request: await createTerminationRequest(hr) };
}

async function listApprovalTitles(client: TestClient): Promise<string[]> {
  const notifications = await client.listRecords('notification');
  return notifications.filter(({ category }) => category === 'approval').map(({ title }) => title);
}

describe('the approver list', () => {
  it('defaults to the first admin', async () => {
    const admin = await createAdminClient();
    const secondAdmin = await createMemberClient(admin, 'admin');

    expect(await createTerminationRequest(secondAdmin)).toMatchObject({ approverIds: [admin.userId] });
  });

  it.each([
    ['offer', 'ops'],
    ['hire', 'safety'],
  ] as const)('of kind %s refuses the role %s', async (kind, role) => {
    const admin = await createAdminClient();
    const { userId } = await createMemberClient(admin, role);

    const response = await admin.put(`/approval-policies/${randomUUID()}`, { kind, approverIds: [userId] });

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'approver_role_invalid' }] });
  });

  it('has its eligible roles in the account', async () => {
    const admin = await createAdminClient();

    const account = (await sendRequest('get', '/me', admin.token)).body;

    expect(account.approverRoles).toMatchObject({ hire: ['admin', 'hr', 'ops'], offer: ['admin', 'hr'] });
  });

  it('skips an approver scoped to another unit', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });
    await setApprovers(admin, 'termination', [ops, hr]);
    const person = await createPerson(admin, { unitId: (await createUnit(admin)).id });

    expect(await createTerminationRequest(admin, { personId: person.id })).toMatchObject({ approverIds: [hr.userId] });
  });

  it("gives a deactivated approver's step to the first admin", async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');
    const ops = await createMemberClient(admin, 'ops');
    await setApprovers(admin, 'termination', [ops, hr]);
    await admin.post(`/members/${ops.userId}/deactivate`);

    expect(await createTerminationRequest(hr)).toMatchObject({ approverIds: [admin.userId, hr.userId] });
  });
});

describe('a two-step request', () => {
  it.each([approveRequest, rejectRequest])('refuses $name out of order', async (decideRequest) => {
    const { admin, request } = await createTwoStepRequest();

    expect((await decideRequest(admin, request)).body).toMatchObject({ status: 409, code: 'approval_out_of_order' });
  });

  it('refuses approval by a requester who is not in the list', async () => {
    const { hr, request } = await createTwoStepRequest();

    expect((await approveRequest(hr, request)).status).toBe(403);
  });

  it('stays pending after the first step', async () => {
    const { ops, request } = await createTwoStepRequest();

    expect((await approveRequest(ops, request)).body).toMatchObject({ status: 'pending', step: 1 });
  });

  it('notifies only the first approver at the start', async () => {
    const { admin, ops } = await createTwoStepRequest();

    expect([await listApprovalTitles(ops), await listApprovalTitles(admin)]).toEqual([
      ['Termination request waits for your decision'],
      [],
    ]);
  });

  it('notifies the next approver after a step', async () => {
    const { admin, ops, request } = await createTwoStepRequest();

    await approveRequest(ops, request);

    expect(await listApprovalTitles(admin)).toEqual(['Termination request waits for your decision']);
  });

  it('notifies the requester after the last step', async () => {
    const { admin, hr, ops, request } = await createTwoStepRequest();
    await approveRequest(ops, request);

    await approveRequest(admin, request);

    expect(await listApprovalTitles(hr)).toEqual(['Termination request approved']);
  });

  it('restores the subject on withdrawal', async () => {
    const { hr, request } = await createTwoStepRequest();

    await hr.post(`/approval-requests/${request.id}/withdraw`).expect(200);

    expect(await hr.listRecords('person')).toMatchObject([{ status: 'active' }]);
  });

  it('refuses withdrawal by anyone but the requester', async () => {
    const { admin, request } = await createTwoStepRequest();

    expect((await admin.post(`/approval-requests/${request.id}/withdraw`)).status).toBe(403);
  });
});

describe('disabling the approvals module', () => {
  it('is refused while a hire request is pending', async () => {
    const admin = await createAdminClient();
    await createHireRequest(admin);

    const response = await configureModule(admin, 'approvals', { isEnabled: false });

    expect(response.body).toMatchObject({ status: 409, code: 'approvals_pending' });
  });

  it('is refused while a termination request is pending and hr is disabled', async () => {
    const admin = await createAdminClient();
    await createTerminationRequest(admin);
    await configureModule(admin, 'hr', { isEnabled: false });

    const response = await configureModule(admin, 'approvals', { isEnabled: false });

    expect(response.body).toMatchObject({ status: 409, code: 'approvals_pending' });
  });

  it.each([createHireRequest, createOfferRequest])(
    'withdraws the request of $name while hr is disabled',
    async (createRequest) => {
      const admin = await createAdminClient();
      await createRequest(admin);
      await configureModule(admin, 'hr', { isEnabled: false });

      await configureModule(admin, 'approvals', { isEnabled: false });

      await configureModule(admin, 'hr', { isEnabled: true });
      await configureModule(admin, 'approvals', { isEnabled: true });
      expect((await admin.pullChanges()).records).toMatchObject({
        approvalRequest: [{ status: 'withdrawn' }],
        offer: [{ status: 'draft' }],
      });
    },
  );
});

describe('replacing an approver', () => {
  it('passes the step of a deactivated approver to the replacement', async () => {
    const { admin, hr, ops, request } = await createTwoStepRequest();
    await admin.post(`/members/${ops.userId}/deactivate`);

    await admin.post(`/approval-requests/${request.id}/replace-approver`, {
      approverId: ops.userId,
      replacementId: hr.userId,
    });

    expect((await approveRequest(hr, request)).body).toMatchObject({ step: 1 });
  });

  it('is refused while the approver can still decide', async () => {
    const { admin, ops, request } = await createTwoStepRequest();

    const response = await admin.post(`/approval-requests/${request.id}/replace-approver`, {
      approverId: ops.userId,
      replacementId: admin.userId,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'approver_not_replaceable' });
  });
});
