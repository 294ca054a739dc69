import { addToDate, getToday } from '@/utils/dates';
import { expect, test } from '../support/fixtures';
import { PHOTO_PATH } from '../support/phone';

const RESTRICTIONS = 'No lifting above 15 kg';

test('a physician examines an employee offline, hands the note over, and the admin sees only the result', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization();
  const physician = await api.createMember(admin, 'physician');
  await api.createRecord(admin, 'people', { fullName: 'Murat Kaya', nationalId: '10000000146' });
  const phone = await openPhone(physician);
  await phone.openTile('health', 'Examinations due');
  await phone.tapText('Murat Kaya');

  await phone.setOffline(true);
  await phone.tap('New examination');
  const examinedAt = addToDate(getToday(), -2, 'day');
  await phone.pickDate('Examination date', examinedAt);
  await phone.tap('Restricted');
  await phone.fillField('Work restrictions', RESTRICTIONS);
  await phone.tap('Save');
  await phone.tap('Add note');
  await phone.fillField('Findings', 'Lumbar disc herniation');
  await phone.tap('Attach a PDF or photo');
  await phone.chooseFile(PHOTO_PATH, () => phone.tapInSheet('Take a photo'));
  await expect(phone.getText('Attachment 1')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.getText('1 attachment')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => api.listRecords(physician, 'medicalNote'))
    .toMatchObject([{ fileUrls: [expect.any(String)] }]);
  expect(await api.listRecords(admin, 'examination')).toMatchObject([
    { kind: 'preEmployment', nextDueAt: addToDate(examinedAt, 1, 'year') },
  ]);

  const successor = await api.createMember(admin, 'field');
  await api.send(admin, 'PUT', `/members/${successor.userId}`, { role: 'physician', unitScope: [] });
  await phone.openTab('Inbox');
  await phone.tap('New workplace physician');
  await phone.tap('Hand over notes');
  await expect(phone.page.getByRole('dialog')).toContainText(successor.email);
  await phone.chooseInSheet('Hand over 1 note');
  await expect.poll(() => api.listRecords(successor, 'medicalNote')).toHaveLength(1);

  const adminPhone = await openPhone(admin);
  await adminPhone.openTile('health', 'Work restrictions');
  await adminPhone.tapText('Murat Kaya');
  await expect(adminPhone.getText('Pre-employment examination')).toBeVisible();
  await expect(adminPhone.getText(RESTRICTIONS)).toBeVisible();
  await expect(adminPhone.getText('Medical notes')).toBeHidden();
});
