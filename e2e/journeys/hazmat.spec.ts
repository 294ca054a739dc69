import { expect, test } from '../support/fixtures';

test('an adviser lists a material, ships it offline, corrects a refusal and plans the year', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization();
  const firmId = await api.createRecord(admin, 'firms', { name: 'Anadolu TMGDK', kind: 'hazmat', taxNo: '1234567890' });
  const adviser = await api.createMember(admin, 'hazmat', { firmId });
  const phone = await openPhone(adviser);
  await phone.openTile('hazmat', 'Materials');

  await phone.setOffline(true);
  await phone.tap('Add material');
  await phone.fillField('UN number', '1203');
  await phone.fillField('Proper shipping name', 'Petrol');
  await phone.selectOption('Class', '3');
  await phone.selectOption('Transport category', '2');
  await phone.tap('Save');
  await expect(phone.getText('No safety data sheet')).toBeVisible();
  await phone.goBack();

  await phone.tap('Transport declarations');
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
  await expect(phone.getText('U‑ETDS reference')).toBeVisible();

  await phone.goBack();
  await phone.openTile('hazmat', 'Annual work plan');
  await phone.tap('Use the starter plan');
  await phone.tap('Done: Update the inventory');
  await expect(phone.getText('1 of 12 done')).toBeVisible();
  await expect.poll(() => api.listRecords(adviser, 'workPlanItem')).toHaveLength(12);
});
