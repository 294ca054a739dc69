import { translateKey as t } from '@/locales/i18n';
import { DEMO_PASSWORD } from '@/server/dev/logins';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('settings', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'field');
  await phone.chooseFromSideMenu(t('settings.title'));
  await captureScreen(phone, 'settings-01-top');
  await phone.tap(new RegExp(`^${t('auth.signOut.title')}$`));
  await captureScreen(phone, 'settings-02-sign-out');
});

test('name, devices and password', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const phone = await openPhone(admin);
  await expect(phone.getText(t('dashboard.score'))).toBeVisible();
  await phone.chooseFromSideMenu(t('settings.title'));
  await phone.tap(admin.name);
  await phone.fillField(t('settings.name.label'), 'Hakan Er');
  await captureScreen(phone, 'settings-03-name');
  await phone.tap(t('common.save'));
  await expect(phone.getControl('Hakan Er')).toBeVisible();

  await phone.tap(t('settings.devices.title'));
  await expect(phone.getText(t('settings.devices.current'))).toBeVisible();
  await captureScreen(phone, 'settings-04-devices');
  await phone.chooseAction(t('settings.devices.revoke'));
  await phone.chooseInSheet(t('settings.devices.revoke'));
  await expect(phone.getText(t('settings.devices.revoked'))).toBeVisible();
  await phone.goBack();

  await phone.tap(t('settings.password.change'));
  await phone.fillField(t('settings.password.current'), 'wrong password');
  await phone.fillField(t('auth.setPassword.label'), 'another long password');
  await phone.tap(t('auth.setPassword.submit'));
  await expect(phone.getText(t('auth.errors.wrong_password'))).toBeVisible();
  await captureScreen(phone, 'settings-05-password');
  await phone.fillField(t('settings.password.current'), DEMO_PASSWORD);
  await phone.tap(t('auth.setPassword.submit'));
  await expect(phone.getText(t('auth.setPassword.saved'))).toBeVisible();
});
