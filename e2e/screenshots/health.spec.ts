import { translateKey as t } from '@/locales/i18n';
import { SECOND_PHYSICIAN_LOGIN } from '@/server/dev/logins';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('examinations and medical notes', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'physician');
  await phone.openTile('health', t('health.tiles.due'));
  await expect(phone.getText('Kadir Erdem')).toBeVisible();
  await expect(phone.getText(t('health.categories.candidates'))).toBeVisible();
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

test('medical notes are granted and revoked', async ({ openPhone }) => {
  const reader = await openPhone(SECOND_PHYSICIAN_LOGIN);
  await reader.openTile('health', t('health.access.title'));
  await captureScreen(reader, 'health-11-access-needed');
  await reader.goBack();
  await reader.tap(t('health.tiles.restricted'));
  await reader.tapText('Murat Kaya');
  await reader.getText(t('health.access.neededMessage')).scrollIntoViewIfNeeded();
  await captureScreen(reader, 'health-12-person-access-needed');

  const grantor = await signInToDemo(await openPhone(), 'physician');
  await grantor.openTile('health', t('health.access.title'));
  await captureScreen(grantor, 'health-13-access');
  await grantor.tap(t('health.access.grant'));
  await captureScreen(grantor, 'health-14-grant');
  await grantor.chooseInSheet(t('health.access.confirmGrant', { count: 2 }));
  await expect(reader.getText(t('common.fileCount', { count: 1 }))).toBeVisible();
  await expect(reader.getText(t('health.access.neededMessage'))).toBeHidden();

  await grantor.tap(t('health.access.revoke'));
  await captureScreen(grantor, 'health-15-revoke');
  await grantor.chooseInSheet(t('health.access.revoke'));
  await expect(reader.getText(t('common.fileCount', { count: 1 }))).toBeHidden();
  await expect(grantor.getControl(t('health.access.grant'))).toBeVisible();
  await grantor.setOffline(true);
  await expect(grantor.getText(t('common.offlineNotice.onlineOnly'))).toBeVisible();
  await captureScreen(grantor, 'health-16-access-offline');
});

test('the only physician, whose predecessor granted nothing', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const predecessor = await api.createMember(admin, 'physician');
  const personId = await api.createRecord(admin, 'people', { fullName: 'Murat Kaya', nationalId: '10000000146' });
  await api.createRecord(predecessor, 'medical-notes', { personId, notedAt: '2026-01-05', text: 'Astım öyküsü var.' });
  await api.send(admin, 'POST', `/members/${predecessor.userId}/deactivate`);
  const phone = await openPhone(await api.createMember(admin, 'physician'));
  await phone.openTile('health', t('health.access.title'));
  await expect(phone.getText(t('health.access.orphanedTitle'))).toBeVisible();
  await captureScreen(phone, 'health-17-orphaned-notes');
});
