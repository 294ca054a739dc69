import { expect, test } from '../support/fixtures';
import { PHOTO_PATH } from '../support/phone';

const EXIT_QUESTION = 'Are all exits clear?';
const EXTINGUISHER_QUESTION = 'Is every extinguisher in date?';
const ACTION_DESCRIPTION = 'Replace the extinguishers';

test('an audit made offline delivers its photo and notifies the action owner after reconnecting', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization();
  const owner = await api.createMember(admin, 'ops', { name: 'Onur Çelik' });
  await api.createRecord(admin, 'checklists', {
    module: 'safety',
    name: 'Pump house round',
    sections: [{ title: 'Fire', questions: [{ text: EXIT_QUESTION }, { text: EXTINGUISHER_QUESTION }] }],
  });
  const phone = await openPhone(await api.createMember(admin, 'safety'));
  await phone.openTab('Field entry');

  await phone.setOffline(true);
  await phone.tap('Audit');
  await phone.tap('Pump house round');
  await phone.tap('Go to questions');
  await phone.getControl('Pass', phone.page.getByRole('radiogroup', { name: EXIT_QUESTION })).click();
  await phone.getControl('Fail', phone.page.getByRole('radiogroup', { name: EXTINGUISHER_QUESTION })).click();
  await phone.tap('Photo');
  await phone.chooseFile(PHOTO_PATH, () => phone.tapInSheet('Take a photo'));
  await expect(phone.getControl('Remove photo 1')).toBeVisible();
  await phone.tap('Action');
  await phone.page.getByRole('dialog').getByRole('textbox').fill(ACTION_DESCRIPTION);
  await phone.selectOption('Owner', owner.name);
  await phone.chooseInSheet('Done');
  await phone.tap('Review');
  await phone.tap('Finish audit');
  await expect(phone.getText('Pending sync')).toBeVisible();
  expect(await api.listRecords(admin, 'audit')).toEqual([]);
  await phone.setOffline(false);

  await expect(phone.getText('Pending sync')).toBeHidden();
  const [action] = await api.listRecords(owner, 'action');
  const failedQuestion = { answer: 'fail', photoUrls: [expect.any(String)], actionId: action?.id };
  expect(await api.listRecords(admin, 'audit')).toMatchObject([
    { id: action?.sourceId, score: 50, sections: [{ questions: [{ answer: 'pass' }, failedQuestion] }] },
  ]);
  expect(await api.listRecords(owner, 'notification')).toMatchObject([{ linkType: 'action', linkId: action?.id }]);
});
