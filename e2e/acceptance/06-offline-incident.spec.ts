import { expect, test } from '../support/fixtures';

const DESCRIPTION = 'A forklift reversed across the walkway at dock 2.';

test('a near miss saved offline with a photo reaches the safety manager after reconnecting', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization();
  const manager = await openPhone(await api.createMember(admin, 'safety'));
  await manager.openTile('safety', 'Incidents');
  await expect(manager.getText('No incidents yet')).toBeVisible();
  const reporter = await openPhone(await api.createMember(admin, 'field'));
  await reporter.openTab('Field entry');

  await reporter.setOffline(true);
  await reporter.tap('Near miss');
  await reporter.fillField('What happened?', DESCRIPTION);
  await reporter.addPhoto();
  await reporter.tap('Save report');
  await expect(reporter.getText('Pending sync')).toBeVisible();
  expect(await api.listRecords(admin, 'incident')).toEqual([]);
  await reporter.setOffline(false);

  await expect(manager.getText(DESCRIPTION)).toBeVisible();
  await expect(manager.page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 1600);
  await expect(reporter.getText('Pending sync')).toBeHidden();
});
