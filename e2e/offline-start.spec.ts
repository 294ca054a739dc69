import { expect, test } from './support/fixtures';

test('the app restarts without the server, with its data and its queue', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await expect(phone.getText('Compliance score')).toBeVisible();
  // The preview's own files must still load, so only the API is cut off.
  await phone.page.route(/\/(me$|organizations\/)/, (route) => route.abort());
  await phone.openTab('Field entry');
  await phone.tap('Near miss');
  await phone.fillField('What happened?', 'A ladder slipped.');
  await phone.tap('Save report');
  await expect(phone.getText('Pending sync')).toBeVisible();

  await phone.page.reload();

  await expect(phone.page.getByRole('img', { name: 'Compliance score: 100' })).toBeVisible();
  await phone.tap('Sync: Offline');
  await expect(phone.getText('A ladder slipped.')).toBeVisible();
});
