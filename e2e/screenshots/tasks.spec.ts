import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { deliverPushMessages } from '../support/push';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('task list, calendar and form', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.getControl(t('tasks.checkbox', { title: '' })).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tasks-01-dashboard');
  await phone.getText(t('dashboard.fieldReports.title')).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'tasks-13-field-reports');
  await phone.openTab(t('tasks.title'));
  await expect(phone.getControl(t('tasks.views.mine'))).toBeVisible();
  await captureScreen(phone, 'tasks-02-list');
  await phone.tap('Rampa için');
  await captureScreen(phone, 'tasks-03-detail');
  await phone.chooseAction(t('tasks.edit'));
  await captureScreen(phone, 'tasks-04-form');
  await phone.tap(`${t('tasks.fields.linkId')}:`);
  await expect(phone.page.getByRole('radio', { name: 'Forklift', checked: true })).toBeVisible();
  await captureScreen(phone, 'tasks-05-link-picker');
  await phone.chooseInSheet(t('common.dismiss'));
  await phone.goBack();
  await phone.goBack();
  await phone.tap(t('tasks.layouts.month'));
  await captureScreen(phone, 'tasks-06-calendar');
  await phone.openTab(t('inbox.tab'));
  await captureScreen(phone, 'tasks-07-inbox');
});

test('permission prompt, replaced edit and notification settings', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const manager = await api.createMember(admin, 'ops', { name: 'Onur Çelik' });
  const phone = await openPhone();
  await phone.page.evaluate(() => (globalThis.pushFake.permission = 'undetermined'));
  await phone.signIn(manager.email);
  await phone.openTab(t('tasks.title'));
  await captureScreen(phone, 'tasks-08-empty');
  await phone.openTab(t('inbox.tab'));
  await captureScreen(phone, 'tasks-09-permission');
  await phone.tap(t('inbox.permission.request'));

  const task = { title: 'Yangın tüplerini saydır', assigneeId: manager.userId, dueAt: '2030-03-15T11:00:00Z' };
  const id = await api.createRecord(manager, 'tasks', { ...task, notes: 'Depodaki iki tüpün basıncı düşük.' });
  await api.send(admin, 'PUT', `/tasks/${id}`, { ...task, assigneeId: admin.userId });
  await deliverPushMessages(phone);
  await captureScreen(phone, 'tasks-10-foreground-message');
  await phone.tap(t('inbox.markAllRead'));
  await expect(phone.getControl(t('inbox.markAllRead'))).toBeHidden();
  await phone.tap(new RegExp(task.title));
  await expect(phone.getText(manager.name)).toBeVisible();
  await captureScreen(phone, 'tasks-11-replaced-edit');
  await phone.goBack();

  await phone.chooseFromSideMenu(t('settings.title'));
  await phone.tap(t('inbox.notificationCategories.reminder'));
  await expect
    .poll(() => api.listRecords(manager, 'notificationSetting'))
    .toMatchObject([{ mutedCategories: ['reminder'] }]);
  await captureScreen(phone, 'tasks-12-settings');
});
