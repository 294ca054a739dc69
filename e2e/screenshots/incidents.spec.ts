import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('incident list and detail', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('incidents.title'));
  await expect(phone.getControl(t('incidents.views.unclosed'))).toBeVisible();
  await captureScreen(phone, 'incidents-01-list');
  await Promise.all([phone.page.waitForEvent('download'), phone.chooseAction(t('incidents.export'))]);
  await phone.tapText('Forklift 2 numaralı');
  await captureScreen(phone, 'incidents-02-detail');
  await phone.tap(t('common.photos.open', { number: 1 }));
  await captureScreen(phone, 'incidents-03-photo');
  await phone.chooseInSheet(t('common.close'));
  await phone.chooseAction(t('common.delete'));
  await captureScreen(phone, 'incidents-04-delete');
  await phone.chooseInSheet(t('common.cancel'));
  await phone.goBack();
  await phone.fillField(t('incidents.search'), 'vinç');
  await expect(phone.getText(t('common.noMatchTitle'))).toBeVisible();
  await captureScreen(phone, 'incidents-05-no-match');
});

test('incident form offline', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'field');
  await phone.setOffline(true);
  await phone.openTab(t('shell.fieldEntry.title'));
  await phone.tap(t('incidents.types.nearMiss'));
  await phone.fillField(t('incidents.fields.description'), 'Asma kattaki korkuluğun bağlantısı gevşemiş.');
  await phone.addPhoto();
  await phone.tap(`${t('common.unit')}:`);
  await captureScreen(phone, 'incidents-06-unit-picker');
  await phone.chooseInSheet('Depo');
  await captureScreen(phone, 'incidents-07-form-offline');
  await phone.goBack();
  await captureScreen(phone, 'incidents-08-leave');
  await phone.chooseInSheet(t('common.form.keepEditing'));
  await phone.tap(t('incidents.save'));
  await expect(phone.getText(t('sync.pending'))).toBeVisible();
  await captureScreen(phone, 'incidents-09-field-entry');
});

test('an accident from report to closing', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', {
    fullName: 'Okan Ateş',
    jobTitle: 'Depo işçisi',
    nationalId: '10000000146',
    hireDate: '2024-03-01',
  });
  const phone = await openPhone(admin);
  const description = 'Yükleme rampasından inerken <b>ıslak</b> basamakta kaydı.';
  await phone.openTab(t('shell.fieldEntry.title'));
  await phone.tap(t('incidents.types.accident'));
  await phone.fillField(t('incidents.fields.description'), description);
  await phone.selectOption(t('incidents.fields.personId'), /Okan Ateş/);
  await phone.fillField(t('incidents.fields.injury'), 'Sağ ayak bileğinde burkulma');
  await phone.addPhoto();
  await captureScreen(phone, 'incidents-10-accident-form');
  await phone.tap(t('incidents.save'));
  await phone.openTab(t('dashboard.title'));
  await expect(phone.getText(t('incidents.sgk.dashboardTitle'))).toBeVisible();
  await captureScreen(phone, 'incidents-11-dashboard');
  await phone.tap(t('common.wholeOrganization'));
  await captureScreen(phone, 'incidents-12-accident');

  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.tap(t('incidents.sgk.copy'));
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toContain('10000000146');
  await phone.tap(t('incidents.sgk.record'));
  await phone.fillField(t('incidents.fields.sgkReference'), '41-7730388');
  await captureScreen(phone, 'incidents-13-sgk-notice');
  await phone.tap(t('common.save'));
  await phone.tap(t('incidents.investigate'));
  await phone.fillField(t('incidents.fields.rootCause'), 'Oluk, yağmur suyunu basamaklara akıtıyor.');
  await phone.selectOption(t('incidents.fields.rootCauseCategory'), t('incidents.causes.environment'));
  await captureScreen(phone, 'incidents-14-investigation');
  await phone.tap(t('common.save'));
  await phone.tap(t('incidents.close'));
  await expect(phone.getText(t('incidents.closedOn'))).toBeVisible();
  await phone.getControl(t('actions.add')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'incidents-15-closed');
  const text = await captureReport(phone, 'incidents-report', () => phone.tap(t('common.sharePdf')));
  expect(text).toContain(description);
});
