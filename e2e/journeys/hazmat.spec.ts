import { expect, test } from '../support/fixtures';

const PETROL = {
  unNumber: '1203',
  shippingName: 'Petrol',
  adrClass: '3',
  transportCategory: 2,
  physicalState: 'liquid',
};

test('an adviser sends a shipment offline, and corrects it after a refusal', async ({ api, openPhone }) => {
  const adviser = await api.createMember(await api.createOrganization(), 'hazmat');
  await api.createRecord(adviser, 'materials', PETROL);
  const phone = await openPhone(adviser);
  await phone.openTile('hazmat', 'Transport declarations');

  await phone.setOffline(true);
  await phone.tap('New declaration');
  await phone.selectOption('Material', 'Petrol');
  await phone.fillField('Net weight', '300');
  await phone.fillField('Volume', '400');
  await phone.fillField('Vehicle plate', '91 ABC 123');
  await phone.tap('Save declaration');
  await expect(phone.getText('1,200 · not exempt')).toBeVisible();
  await phone.tap('Send to transport system');
  await expect(phone.getText('Not sent yet.')).toBeVisible();

  await phone.setOffline(false);
  await phone.tap('Correct and send again');
  await phone.fillField('Vehicle plate', '41 ABC 123');
  await phone.tap('Save and send');
  await expect(phone.getText('U-ETDS reference')).toBeVisible();

  await phone.goBack();
  await phone.openTile('hazmat', 'Annual work plan');
  await phone.tap('Use the starter plan');
  await phone.tap('Done: Update the inventory');
  await expect(phone.getText('1 of 12 done')).toBeVisible();
  await expect.poll(() => api.listRecords(adviser, 'workPlanItem')).toHaveLength(12);
});
