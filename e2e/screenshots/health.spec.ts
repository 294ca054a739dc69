import { translateKey as t } from '@/locales/i18n';
import { SECOND_PHYSICIAN_LOGIN } from '@/server/dev/logins';
import type { Schemas } from '@/types/api';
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

test('a returning physician', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const firmId = await api.createRecord(admin, 'firms', { name: 'Körfez OSGB', kind: 'safety', taxNo: '1234567890' });
  const physician = await api.createMember(admin, 'physician', { name: 'Dr. Can Aksu', firmId });
  const personId = await api.createRecord(admin, 'people', { fullName: 'Murat Kaya', nationalId: '10000000146' });
  await api.createRecord(physician, 'medical-notes', { personId, notedAt: '2026-01-05', text: 'Astım öyküsü var.' });
  await api.send(admin, 'POST', `/members/${physician.userId}/deactivate`);
  await api.send(admin, 'POST', `/members/${physician.userId}/reactivate`);
  const phone = await openPhone(physician);
  await phone.openTile('health', t('health.tiles.due'));
  await phone.tapText('Murat Kaya');
  await phone.getText(t('health.access.lockedHint')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'health-18-person-locked-notes');
  await phone.tapText(t('health.access.lockedHint'));
  await captureScreen(phone, 'health-19-locked-notes');

  const adminPhone = await openPhone(admin);
  await adminPhone.openTile('organization', t('firms.title'));
  await adminPhone.tap('Körfez OSGB');
  await adminPhone.chooseAction(t('firms.unlink'));
  await captureScreen(adminPhone, 'health-20-unlink-warning');
  await adminPhone.chooseInSheet(t('common.cancel'));
  await adminPhone.tap('Dr. Can Aksu');
  await adminPhone.tap(t('members.edit'));
  await adminPhone.selectOption(t('members.fields.role'), t('common.roles.safety'));
  await captureScreen(adminPhone, 'health-21-role-warning');
});

test('a note is reviewed after a deletion request', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const physician = await api.createMember(admin, 'physician');
  const personId = await api.createRecord(admin, 'people', { fullName: 'Murat Kaya', nationalId: '10000000146' });
  const text = 'Baş dönmesi nedeniyle revire Cemal Bulut getirdi. C. Bulut, bayılma olmadığını söyledi.';
  await api.createRecord(physician, 'medical-notes', { personId, notedAt: '2026-01-05', text });
  const requestId = await api.createRecord(admin, 'deletion-requests', {
    subjectType: 'other',
    subjectName: 'Cemal Bulut',
  });
  const { hash } = await api.send<Schemas['ErasurePreview']>(admin, 'GET', `/deletion-requests/${requestId}/preview`);
  await api.send(admin, 'POST', `/deletion-requests/${requestId}/complete`, {
    previewHash: hash,
    includedIds: [],
    keptKeys: [],
  });
  const phone = await openPhone(physician);
  await phone.openTile('health', t('health.review.title'));
  await captureScreen(phone, 'health-23-review-list');
  await phone.goBack();
  await captureScreen(phone, 'health-22-review-tile');
  await phone.openTab(t('inbox.tab'));
  await phone.tapText((await api.listRecords(physician, 'notification'))[0]!.title);
  await phone.tapText('Murat Kaya');
  await phone.page.getByRole('checkbox', { name: 'Cemal Bulut' }).click();
  await phone.page.getByRole('checkbox', { name: 'C. Bulut' }).click();
  await captureScreen(phone, 'health-24-review');
  await phone.tap(t('health.review.redact'));
  await captureScreen(phone, 'health-25-review-confirmation');
  await phone.chooseInSheet(t('health.review.redact'));
  await expect(phone.getText('Bulut')).toBeHidden();
  await captureScreen(phone, 'health-26-reviewed');
  await phone.goBack();
  await expect(phone.getText(t('health.review.emptyTitle'))).toBeVisible();
});
