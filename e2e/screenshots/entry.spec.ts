import { translateKey as t } from '@/locales/i18n';
import { DEMO_LOGINS } from '@/server/dev/logins';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in and onboarding', async ({ api, openPhone }) => {
  const { email } = await api.createAccount();
  const phone = await openPhone();
  await expect(phone.getText(t('auth.signIn.title'))).toBeVisible();
  await captureScreen(phone, 'entry-01-sign-in');
  await phone.signIn('unknown@example.com');
  await expect(phone.getText(t('auth.errors.no_access'))).toBeVisible();
  await captureScreen(phone, 'entry-02-no-access');

  await phone.fillField(t('auth.email'), email);
  await phone.tap(t('auth.signIn.requestCode'));
  await expect(phone.getText(t('auth.code.title'))).toBeVisible();
  const [code] = (await api.listMails(email))[0]!.text.match(/\d{6}/)!;
  await phone.page.keyboard.type(code.slice(0, 4), { delay: 100 });
  await captureScreen(phone, 'entry-03-code');

  await phone.page.route('**/changes*', () => {});
  await phone.page.keyboard.type(code.slice(4), { delay: 100 });
  await expect(phone.getText(t('auth.setPassword.hint'))).toBeVisible();
  await captureScreen(phone, 'entry-04-set-password');
  await phone.tap(t('auth.setPassword.reset.skip'));
  await captureScreen(phone, 'entry-05-first-sync', { isLoading: true });
  await phone.page.unrouteAll();
  await phone.page.reload();

  await phone.fillField(t('organization.fields.name'), 'Toros Döküm A.Ş.');
  await captureScreen(phone, 'entry-06-onboarding-name');
  await phone.tap(t('common.continue'));
  await phone.fillField(t('organization.fields.taxNo'), '123456789');
  await phone.tap(t('organization.onboarding.finish'));
  await captureScreen(phone, 'entry-07-onboarding-error');
  await phone.fillField(t('organization.fields.taxNo'), '1234567890');
  await phone.tap(t('organization.onboarding.finish'));
  await expect(phone.getText(t('dashboard.score'))).toBeVisible();
  await captureScreen(phone, 'entry-08-empty-dashboard');
});

test('organization picker, dashboard and menus', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_LOGINS.safety);
  // The score appears once the last organization is downloaded.
  await expect(phone.getControl('Trakya Ambalaj')).toContainText('100');
  await captureScreen(phone, 'entry-09-picker');
  await phone.tap('Marmara Kimya');
  await expect(phone.getText(t('dashboard.score'))).toBeVisible();
  await captureScreen(phone, 'entry-10-dashboard');
  await phone.tap(t('common.menu'));
  await captureScreen(phone, 'entry-11-side-menu');
  await phone.chooseInSheet('Marmara Kimya');
  await phone.openTab(t('shell.modulesTitle'));
  await captureScreen(phone, 'entry-12-modules');
  await phone.tap(t('shell.modules.safety.title'));
  await captureScreen(phone, 'entry-13-safety-menu');
});

test('sign-in offline, and an account without access', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const member = await api.createMember(admin, 'field');
  const phone = await openPhone();
  await expect(phone.getText(t('auth.signIn.title'))).toBeVisible();
  // The preview downloads the logo, which a phone has in its bundle.
  await phone.page.waitForLoadState('networkidle');
  await phone.setOffline(true);
  await phone.signIn(member.email);
  await expect(phone.getText(t('common.connection.unreachable'))).toBeVisible();
  await captureScreen(phone, 'entry-14-sign-in-offline');
  await phone.setOffline(false);
  await phone.tap(t('common.retry'));
  await expect(phone.getText(t('dashboard.score'))).toBeVisible();

  await api.send(admin, 'POST', `/members/${member.userId}/deactivate`);
  await expect(phone.getText(t('auth.picker.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'entry-15-no-organization');
});
