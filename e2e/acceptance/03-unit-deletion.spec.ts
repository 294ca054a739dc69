import { expect, test } from '../support/fixtures';

test('deleting a unit that holds one person is refused', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const unitId = await api.createRecord(admin, 'units', { name: 'Depo', type: 'department' });
  await api.createRecord(admin, 'people', { fullName: 'Doğan Yücel', nationalId: '27182818254', unitId });
  const phone = await openPhone(admin);
  await phone.openTile('organization', 'Organization');

  await phone.tap('More actions: Depo');
  await phone.chooseInSheet('Delete');
  await phone.chooseInSheet('Delete');

  await expect(phone.getText('People belong to this unit')).toBeVisible();
  expect(await api.listRecords(admin, 'unit')).toMatchObject([{ id: unitId }]);
  await phone.chooseInSheet('Show personnel');
  await expect(phone.getText('Doğan Yücel')).toBeVisible();
});
