import { expect, it } from 'vitest';
import { fetchAccount } from '../organization/factories.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';

it('reports a member as active, with the ids of their organizations', async () => {
  const admin = await createAdminClient();

  expect((await fetchAccount(admin)).user).toMatchObject({ status: 'active', orgIds: [admin.orgId] });
});

it('reports a user whose only membership is deactivated as disabled', async () => {
  const admin = await createAdminClient();
  const member = await createMemberClient(admin, 'field');

  await admin.post(`/members/${member.userId}/deactivate`).expect(200);

  expect((await fetchAccount(member)).user).toMatchObject({ status: 'disabled', orgIds: [] });
});

it('lists the roles that can be assigned a training', async () => {
  const { trainingAssigneeRoles } = await fetchAccount(await createAdminClient());

  expect(trainingAssigneeRoles?.toSorted()).toEqual(['admin', 'hr', 'ops', 'physician', 'safety']);
});
