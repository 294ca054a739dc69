import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

async function openSettings(phone: Phone): Promise<Phone> {
  await expect(phone.getText(t('dashboard.score'))).toBeVisible();
  await phone.chooseFromSideMenu(t('settings.title'));
  return phone;
}

test('the list and a preview', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'admin');
  await phone.openTile('organization', t('privacy.list.title'));
  await captureScreen(phone, 'privacy-01-list');
  await phone.tapText('Cemal Bulut');
  await captureScreen(phone, 'privacy-02-detail');
  await phone.tap(t('privacy.detail.review'));
  await expect(phone.getText(t('privacy.review.profiles'))).toBeVisible();
  await captureScreen(phone, 'privacy-03-review');
});

test("a user's request is declined, filed again and completed", async ({ api, openPhone }) => {
  const name = 'Selin Işık';
  const admin = await api.createOrganization();
  const member = await api.createMember(admin, 'field', { name });
  await api.createRecord(admin, 'candidates', { fullName: name, email: 'selin@example.com' });
  const incident = { type: 'nearMiss', occurredAt: new Date().toISOString() };
  await api.createRecord(admin, 'incidents', {
    ...incident,
    description: 'Palet raftan kaydı.',
    witnesses: 'SELİN IŞIK, Ali Er',
  });

  const userPhone = await openSettings(await openPhone(member));
  await userPhone.tap(t('privacy.own.title'));
  await captureScreen(userPhone, 'privacy-04-own-form');
  await userPhone.tap(t('privacy.own.submit'));
  await userPhone.tap(t('privacy.own.requestTitle'));
  await expect(userPhone.getText(t('privacy.detail.waiting'))).toBeVisible();
  await captureScreen(userPhone, 'privacy-05-own-pending');

  const adminPhone = await openSettings(await openPhone(admin));
  await adminPhone.tap(t('privacy.list.title'));
  await adminPhone.tapText(name);
  await adminPhone.tap(t('privacy.detail.decline'));
  await adminPhone.tapText(t('privacy.detail.identityReason'));
  await captureScreen(adminPhone, 'privacy-06-decline');
  await adminPhone.chooseInSheet(t('privacy.detail.decline'));
  await expect(userPhone.getText(t('privacy.detail.identityReason'))).toBeVisible();
  await captureScreen(userPhone, 'privacy-07-own-declined');
  await userPhone.goBack();
  await userPhone.getControl(t('privacy.own.title')).scrollIntoViewIfNeeded();
  await captureScreen(userPhone, 'privacy-08-own-settings');
  await userPhone.tap(t('privacy.own.title'));
  await userPhone.tap(t('privacy.own.submit'));

  await adminPhone.goBack();
  await adminPhone.tap(new RegExp(`${name}.*${t('privacy.statuses.pending')}`));
  await adminPhone.tap(t('privacy.detail.review'));
  await expect(adminPhone.getControl(t('privacy.review.selectAll'))).toBeVisible();
  await captureScreen(adminPhone, 'privacy-09-namesake');
  await adminPhone.tap(t('privacy.review.samePerson', { name }));
  await expect(adminPhone.getControl(t('privacy.review.selectAll'))).toBeHidden();
  await adminPhone.getText(t('privacy.review.mailTo', { email: member.email })).scrollIntoViewIfNeeded();
  await captureScreen(adminPhone, 'privacy-10-mentions');
  await adminPhone.tap(t('privacy.review.submit'));
  await captureScreen(adminPhone, 'privacy-11-confirm');
  await adminPhone.chooseInSheet(t('privacy.review.confirm'));
  await expect(adminPhone.getText(t('privacy.detail.completed'))).toBeVisible();
  await captureScreen(adminPhone, 'privacy-12-completed');
  await expect(userPhone.getText(t('privacy.section'))).toBeHidden();

  const anonymized = (await api.listRecords(admin, 'member')).find(({ isAnonymized }) => isAnonymized)!;
  await adminPhone.page.reload();
  await adminPhone.openTile('organization', t('members.title'));
  await adminPhone.tapText(anonymized.name);
  await captureScreen(adminPhone, 'privacy-17-anonymized-user');
});

test('an admin exports the records and logs a request', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'candidates', { fullName: 'Tanju Erdemli' });
  const phone = await openSettings(await openPhone(admin));
  await phone.tap(t('privacy.export.title'));
  await captureScreen(phone, 'privacy-13-export');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.chooseInSheet(t('privacy.export.confirm')),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  await captureScreen(phone, 'privacy-14-admin-settings');

  await phone.tap(t('privacy.list.title'));
  await captureScreen(phone, 'privacy-15-empty');
  await phone.tap(t('privacy.list.add'));
  await phone.selectOption(t('privacy.fields.subjectType'), t('privacy.subjectTypes.candidate'));
  await phone.selectOption(t('privacy.subjectTypes.candidate'), 'Tanju Erdemli');
  await phone.tap(t('common.form.moreDetails'));
  await captureScreen(phone, 'privacy-16-form');
  await phone.tap(new RegExp(`^${t('common.save')}$`));
  await expect(phone.getText(t('privacy.list.pendingCount', { count: 1 }))).toBeVisible();
});
