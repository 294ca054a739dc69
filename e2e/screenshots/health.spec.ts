import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('examinations and medical notes', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'physician');
  await phone.openTile('health', t('health.tiles.due'));
  await expect(phone.getText('Kadir Erdem')).toBeVisible();
  await captureScreen(phone, 'health-02-due');
  await phone.goBack();
  await captureScreen(phone, 'health-01-menu');
  await phone.tap(t('health.tiles.restricted'));
  await captureScreen(phone, 'health-03-restricted');
  await phone.tapText('Murat Kaya');
  await captureScreen(phone, 'health-04-person');
  await phone.tap(t('health.kinds.periodic'));
  await captureScreen(phone, 'health-05-examination');
  const reportText = await captureReport(phone, 'health-report', () => phone.tap(t('health.report.share')));
  await phone.tapText(t('common.fileCount', { count: 1 }));
  await expect(phone.getText('L4-L5')).toBeVisible();
  await captureScreen(phone, 'health-06-note');
  expect(reportText).not.toContain('L4-L5');
});

test('a first examination and note', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Murat Kaya', nationalId: '10000000146' });
  const phone = await openPhone(await api.createMember(admin, 'physician'));
  await phone.openTile('health', t('health.tiles.due'));
  await phone.tapText('Murat Kaya');
  await expect(phone.getText(t('health.neverExaminedMessage'))).toBeVisible();
  await captureScreen(phone, 'health-07-never-examined');
  await phone.tap(t('health.add'));
  await phone.tap(t('health.shortResults.fitWithRestrictions'));
  await phone.fillField(t('health.fields.restrictions'), 'Yüksekte çalışamaz.');
  await captureScreen(phone, 'health-08-form');
  await phone.tap(t('common.save'));
  await phone.tap(t('health.note.add'));
  await phone.fillField(t('health.note.fields.text'), 'Baş dönmesi öyküsü var.');
  await captureScreen(phone, 'health-09-note-form');
  await phone.tap(t('common.save'));
  await expect(phone.getControl(t('health.note.add'))).toBeVisible();
  await phone.goBack();
  await expect(phone.getText(t('health.empty.due.title'))).toBeVisible();
  await captureScreen(phone, 'health-10-nobody-due');
});
