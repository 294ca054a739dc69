import { findEligibleApprovers } from '@/models/approvals';
import { TestPhone } from '../support/testPhone';

it("selects approvers by the account's role table", async () => {
  const phone = new TestPhone();
  for (const role of ['admin', 'safety'] as const)
    phone.server.putRecord('member', { name: role, role, hasAccess: true });
  const { replica } = await phone.signIn();
  jest
    .spyOn(replica, 'findResponse')
    .mockResolvedValue({ body: { approverRoles: { offer: ['safety'] } }, fetchedAt: '' });

  expect(await findEligibleApprovers(replica, 'offer', null)).toMatchObject([{ role: 'safety' }]);
});
