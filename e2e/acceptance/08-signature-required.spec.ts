import { expect, test } from '../support/fixtures';
import { drawSignature } from '../support/signature';

test('Approve stays disabled until a termination is signed', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.send(admin, 'POST', '/modules/approvals/configure', { requiresSignature: true });
  const personId = await api.createRecord(admin, 'people', { fullName: 'Onur Çelik', nationalId: '10000000146' });
  await api.send(admin, 'POST', `/people/${personId}/request-termination`, {
    terminationDate: '2026-12-31',
    reason: 'resignation',
  });
  const phone = await openPhone(admin);
  await phone.openTab('Inbox');
  await phone.tap('Onur Çelik');
  const approveButton = phone.getControl('Approve');

  await expect(phone.getText('A signature is required')).toBeVisible();
  await expect(approveButton).toBeDisabled();
  await phone.page.getByRole('img', { name: 'Signature pad' }).click();
  await expect(approveButton).toBeDisabled();
  await drawSignature(phone);
  await approveButton.click();

  await expect(phone.page.getByRole('img', { name: `Signature of ${admin.name}` })).toBeVisible();
  expect(await api.listRecords(admin, 'person')).toMatchObject([{ status: 'terminated' }]);
});
