import { expect, test } from '../support/fixtures';

test('a declaration that the transport system refuses is rejected with the error text', async ({ api, openPhone }) => {
  const adviser = await api.createMember(await api.createOrganization(), 'hazmat');
  const phone = await openPhone(adviser);
  await phone.openTile('hazmat', 'Transport declarations');
  await phone.tap('New declaration');
  await phone.fillField('UN number', '1203');
  await phone.fillField('Net weight', '300');
  await phone.fillField('Vehicle plate', '91 abc 123');
  await phone.tap('Save declaration');

  await phone.tap('Send to transport system');

  await expect(phone.getText("Vehicle 91 ABC 123 is not on the carrier's licence.")).toBeVisible();
  await expect(phone.getText(/^Rejected$/)).toBeVisible();
  expect(await api.listRecords(adviser, 'transportDeclaration')).toMatchObject([{ status: 'rejected' }]);
});
