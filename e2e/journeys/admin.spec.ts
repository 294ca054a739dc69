import { expect, test } from '../support/fixtures';

test('an admin adds a branch, invites a consultant to it and switches a module off', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const email = `consultant-${admin.orgId}@example.com`;
  const phone = await openPhone(admin);

  await phone.openTile('organization', 'Organization');
  await phone.tap('Add unit');
  await phone.fillField('Name', 'İzmir deposu');
  await phone.tap('Branch');
  await phone.tap('Save');

  await phone.openTile('organization', 'Firms');
  await phone.tap('Link a firm');
  await phone.fillField('Firm name', 'Körfez OSGB');
  await phone.fillField('Tax number', '1234567890');
  await phone.tap('Save');
  await phone.tap('Körfez OSGB');
  await phone.tap('Invite a consultant');
  await phone.fillField('Full name', 'Elif Demir');
  await phone.fillField('E-mail', email);
  await phone.tap('Units:');
  await phone.tapInSheet('İzmir deposu');
  await phone.chooseInSheet('Done');
  await phone.tap('Send invitation');
  await expect(phone.getText('Safety specialist · Körfez OSGB · İzmir deposu')).toBeVisible();
  await expect.poll(() => api.listMails(email)).toHaveLength(1);
  await phone.goBack();

  await phone.openTile('organization', 'Module settings');
  await phone.tap('Brand management');
  await phone.chooseInSheet('Switch off');
  await phone.goBack();
  await expect(phone.getControl('Module settings')).toContainText('5 switched on');
  await expect(phone.getControl('Trademarks')).toBeHidden();

  await phone.tap('Audit log');
  await expect(phone.getText('Modules: Brand management removed')).toBeVisible();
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
