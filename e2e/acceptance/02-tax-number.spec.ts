import { expect, test } from '../support/fixtures';

test('a 9-digit tax number blocks saving', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const phone = await openPhone(admin);

  await phone.tap('Complete your company profile');
  await phone.fillField('Tax number', '123456789');
  await phone.tap('Save');

  await expect(phone.page.getByRole('alert')).toContainText('Enter 10 or 11 digits. This has 9.');
  expect(await api.listRecords(admin, 'organization')).toMatchObject([{ taxNo: null }]);
});
