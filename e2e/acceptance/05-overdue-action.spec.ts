import { expect, test } from '../support/fixtures';

test('one overdue action makes the score 95 and green, and its count opens that action', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const fields = { module: 'safety', ownerUserId: admin.userId };
  await api.createRecord(admin, 'actions', { ...fields, description: 'Fit a guard', dueAt: '2026-01-05' });
  await api.createRecord(admin, 'actions', { ...fields, description: 'Mark the walkway', dueAt: '2099-01-05' });

  const phone = await openPhone(admin);

  await expect(phone.page.getByRole('img', { name: 'Compliance score: 95' })).toBeVisible();
  await expect(phone.getText(/^Good$/)).toBeVisible();
  await phone.tap('Overdue actions: 1');
  await expect(phone.getText('Mark the walkway')).toBeHidden();
  await expect(phone.getText('Fit a guard')).toBeVisible();
});
