import { translate as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('incident list and detail', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('incidents.title'));
  await captureScreen(phone, 'incidents-01-list');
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
