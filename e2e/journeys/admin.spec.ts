import { expect, test } from '../support/fixtures';

test('an admin sets up an empty organization with a branch, a consultant and its modules', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createAccount();
  const email = `consultant-${admin.orgId}@example.com`;
  const phone = await openPhone(admin);
  await phone.fillField('Legal name', 'Toros Döküm A.Ş.');
  await phone.tap('Continue');
  await phone.tap('Finish');

  await phone.tap('Add your first department');
  await phone.fillField('Name', 'İzmir deposu');
  await phone.tap('Branch');
  await phone.tap('Save');

  await phone.tap('Assign your safety team');
  await phone.tap('Invite a specialist');
  await phone.fillField('Full name', 'Elif Demir');
  await phone.fillField('E-mail', email);
  await phone.tap('Units:');
  await phone.tapInSheet('İzmir deposu');
  await phone.chooseInSheet('Done');
  await phone.tap('Link a firm');
  await phone.fillField('Firm name', 'Körfez OSGB');
  await phone.fillField('Tax number', '1234567890');
  await phone.tap('Save');
  await expect(phone.getControl('Firm: Körfez OSGB')).toBeVisible();
  await phone.tap('Send invitation');
  await expect(phone.getControl('Safety specialist: Elif Demir')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getControl('Elif Demir Specialist')).toBeVisible();
  await expect.poll(() => api.listMails(email)).toHaveLength(1);

  await phone.openTile('organization', 'Users and roles');
  await expect(phone.getText('Safety specialist · Körfez OSGB · İzmir deposu')).toBeVisible();
  await phone.goBack();

  await phone.tap('Module settings');
  await phone.tap('Brand management');
  await phone.chooseInSheet('Switch off');
  await phone.goBack();
  await expect(phone.getControl('Module settings')).toContainText('5 switched on');
  await expect(phone.getControl('Trademarks')).toBeHidden();

  await phone.tap('Audit log');
  await expect(phone.getText('Modules: Brand management removed')).toBeVisible();
});
