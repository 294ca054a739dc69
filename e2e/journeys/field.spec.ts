import { expect, test } from '../support/fixtures';

const DESCRIPTION = 'Fit a guard on the mixer';

test('a field user completes an action offline with a photo, and the specialist verifies it', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization();
  const owner = await api.createMember(admin, 'field');
  const action = { module: 'safety', description: DESCRIPTION, ownerUserId: owner.userId, dueAt: '2099-01-05' };
  await api.createRecord(admin, 'actions', action);
  const specialistPhone = await openPhone(await api.createMember(admin, 'safety'));
  const ownerPhone = await openPhone(owner);
  await ownerPhone.tap(DESCRIPTION);

  await ownerPhone.setOffline(true);
  await ownerPhone.tap('Start work');
  await ownerPhone.tap('Mark as done');
  await ownerPhone.addPhoto();
  await ownerPhone.tap('Mark as done');
  await expect(ownerPhone.getText('Pending sync')).toBeVisible();
  await ownerPhone.setOffline(false);
  await specialistPhone.openTile('safety', 'Actions');
  await specialistPhone.tap('To verify');
  await specialistPhone.tapText(DESCRIPTION);
  await specialistPhone.tap('Verify');
  await specialistPhone.chooseInSheet('Verify');

  await expect.poll(() => api.listRecords(admin, 'action')).toMatchObject([{ status: 'verified' }]);
  expect(await api.listRecords(admin, 'actionComment')).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});
