import { expect, test } from '../support/fixtures';

test('a hazard of likelihood 4 and severity 4 shows 16 as high, and is saved only with an action', async ({
  api,
  openPhone,
}) => {
  const safety = await api.createMember(await api.createOrganization(), 'safety');
  const phone = await openPhone(safety);
  await phone.openTile('safety', 'Risk analyses');
  await phone.tap('New risk analysis');
  await phone.tap('Save analysis');
  await phone.tap('Add hazard');

  await phone.fillField('Hazard', 'Unguarded conveyor drive');
  await phone.tap('Likelihood 4, severity 4');
  await expect(phone.getText(/^Likely × Major.*16.*High$/)).toBeVisible();
  await expect(phone.getText('A high risk needs an action before you can save.')).toBeVisible();
  await expect(phone.getControl('Save hazard')).toBeDisabled();
  await phone.tap('Add action');
  await phone.fillField('What must be done?', 'Fit a guard');
  await phone.chooseInSheet('Done');
  await phone.tap('Save hazard');

  await expect(phone.getText('1 action')).toBeVisible();
  await expect.poll(() => api.listRecords(safety, 'riskItem')).toMatchObject([{ score: 16, level: 'high' }]);
  expect(await api.listRecords(safety, 'action')).toMatchObject([
    { description: 'Fit a guard', sourceType: 'riskItem' },
  ]);
});
