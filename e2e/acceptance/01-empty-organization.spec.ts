import { expect, test } from '../support/fixtures';

test('after onboarding, an empty organization shows set-up cards and a score of 100', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createAccount());

  await phone.fillField('Legal name', 'Toros Döküm A.Ş.');
  await phone.tap('Continue');
  await phone.fillField('Tax number', '123 456 7890');
  await phone.tap('Finish');

  await expect(phone.page.getByRole('img', { name: 'Compliance score: 100' })).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Toros Döküm A.Ş.' })).toBeVisible();
  await expect(phone.getControl('Add your first department')).toBeVisible();
});

test('adding a department completes its set-up card', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const phone = await openPhone(admin);

  await phone.tap('Add your first department');
  await phone.fillField('Name', 'Dökümhane');
  await phone.tap('Save');

  await expect(phone.getText('Set up your workplace')).toBeVisible();
  await expect(phone.getControl('Add your first department')).toBeHidden();
  expect(await api.listRecords(admin, 'unit')).toMatchObject([{ name: 'Dökümhane', type: 'department' }]);
});
