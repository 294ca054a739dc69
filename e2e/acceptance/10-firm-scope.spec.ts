import type { Account, TestApi } from '../support/api';
import { expect, test } from '../support/fixtures';

const FIRM_FIELDS = { name: 'Anadolu TMGDK', kind: 'hazmat', taxNo: '1234567890' };

/** Creates an organization that links the firm and invites its consultant. */
async function createLinkedOrganization(
  api: TestApi,
  name: string,
  email?: string,
): Promise<{ admin: Account; consultant: Account; firmId: string }> {
  const admin = await api.createOrganization(name);
  const firmId = await api.createRecord(admin, 'firms', FIRM_FIELDS);
  return { admin, firmId, consultant: await api.createMember(admin, 'hazmat', { firmId, email }) };
}

test("a consultant's picker lists only the organizations that link their firm", async ({ api, openPhone }) => {
  const { consultant } = await createLinkedOrganization(api, 'Organization A');
  await createLinkedOrganization(api, 'Organization C', consultant.email);
  const unlinked = await createLinkedOrganization(api, 'Organization B', consultant.email);
  await api.send(unlinked.admin, 'POST', `/firms/${unlinked.firmId}/unlink`);
  await api.createOrganization('Organization D');

  const phone = await openPhone(consultant);

  await expect(phone.page.getByText(/^Organization [A-D]$/)).toHaveText(['Organization A', 'Organization C']);
});

test("unlinking the firm closes the organization in the consultant's open app", async ({ api, openPhone }) => {
  const { admin, consultant, firmId } = await createLinkedOrganization(api, 'Organization A');
  const phone = await openPhone(consultant);
  await expect(phone.getText('Compliance score')).toBeVisible();

  await api.send(admin, 'POST', `/firms/${firmId}/unlink`);

  await expect(phone.getText('No access, contact your administrator')).toBeVisible();
});

test('an entry queued before an offline organization switch reaches its own organization', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization('Organization A');
  await createLinkedOrganization(api, 'Organization B', admin.email);
  const phone = await openPhone(admin);
  // The score appears once the organization is downloaded.
  await expect(phone.getControl('Organization B')).toContainText('100');
  await phone.tap('Organization A');
  await phone.tap('Complete your company profile');
  await phone.setOffline(true);
  await phone.fillField('Tax office', 'İlyasbey');
  await phone.tap('Save');

  await phone.chooseFromSideMenu('Organization B');
  await expect(phone.page.getByRole('heading', { name: 'Organization B' })).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => api.listRecords(admin, 'organization')).toMatchObject([{ taxOffice: 'İlyasbey' }]);
});

test("a narrowed unit scope removes records from the user's open app", async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const unitId = await api.createRecord(admin, 'units', { name: 'Depo', type: 'department' });
  await api.createRecord(admin, 'units', { name: 'Laboratuvar', type: 'department' });
  const manager = await api.createMember(admin, 'ops');
  const phone = await openPhone(manager);
  await phone.openTile('organization', 'Organization');
  await expect(phone.getText('Laboratuvar')).toBeVisible();

  await api.send(admin, 'PUT', `/members/${manager.userId}`, { role: 'ops', unitScope: [unitId] });

  await expect(phone.getText('Laboratuvar')).toBeHidden();
  await expect(phone.getText('Depo')).toBeVisible();
});
