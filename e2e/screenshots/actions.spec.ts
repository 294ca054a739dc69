import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

const DESCRIPTION = 'Asma kattaki korkuluğun bağlantıları yenilenecek';

test('action lists and detail', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.tap(t('dashboard.counts.overdueActions'));
  await captureScreen(phone, 'actions-01-overdue');
  await phone.openTile('safety', t('actions.title'));
  await captureScreen(phone, 'actions-02-list');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.chooseAction(t('actions.export'))]);
  expect(await download.failure()).toBeNull();
  await phone.tap(t('actions.filterByUnit'));
  await phone.selectOption(t('common.unit'), 'Depo');
  await captureScreen(phone, 'actions-03-unit-filter');
  await phone.tapText('2 numaralı rampada');
  await captureScreen(phone, 'actions-04-detail');
  await phone.getText(t('actions.records.action.events.start')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'actions-05-comments');
});

test('action workflow offline', async ({ api, openPhone }) => {
  const safety = await api.createMember(await api.createOrganization(), 'safety', { name: 'Elif Demir' });
  const phone = await openPhone(safety);
  await phone.openTile('safety', t('actions.title'));
  await captureScreen(phone, 'actions-06-empty');
  await phone.setOffline(true);
  await phone.tap(t('actions.add'));
  await phone.fillField(t('actions.descriptionPrompt'), DESCRIPTION);
  await captureScreen(phone, 'actions-07-form');
  await phone.tap(t('actions.save'));
  await expect(phone.getText(t('sync.pending'))).toBeVisible();
  await phone.openTab(t('dashboard.title'));
  await phone.getControl(DESCRIPTION).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'actions-08-dashboard');

  await phone.tap(DESCRIPTION);
  await captureScreen(phone, 'actions-15-open');
  await phone.tap(t('actions.steps.start'));
  await phone.tap(t('actions.steps.complete'));
  await phone.addPhoto();
  await phone.fillField(t('actions.fields.text'), 'Dört bağlantı cıvatası değiştirildi.');
  await captureScreen(phone, 'actions-09-completion');
  await phone.tap(t('actions.steps.complete'));
  await expect(phone.getControl(t('actions.steps.verify'))).toBeVisible();
  await captureScreen(phone, 'actions-10-to-verify');
  await phone.tap(t('actions.steps.return'));
  await phone.fillField(t('actions.fields.reason'), 'Topuk levhası takılmamış.');
  await captureScreen(phone, 'actions-11-return');
  await phone.chooseInSheet(t('actions.steps.return'));
  await phone.tap(t('actions.comments.add'));
  await phone.fillField(t('actions.comments.kinds.comment'), 'Levha bugün takılıyor.');
  await captureScreen(phone, 'actions-12-comment');
  await phone.tap(t('common.save'));
  await phone.tap(t('actions.steps.complete'));
  await phone.fillField(t('actions.fields.text'), 'Topuk levhası takıldı.');
  await phone.tap(t('actions.steps.complete'));
  await phone.tap(t('actions.steps.verify'));
  await captureScreen(phone, 'actions-13-verify');
  await phone.chooseInSheet(t('actions.steps.verify'));

  await phone.setOffline(false);
  await expect.poll(() => api.listRecords(safety, 'action')).toMatchObject([{ status: 'verified' }]);
  await expect(phone.getText(t('sync.pending'))).toBeHidden();
  await captureScreen(phone, 'actions-14-verified');
});

test('the correction of a completion that predates a return', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const safety = await api.createMember(admin, 'safety');
  const fields = { module: 'safety', description: DESCRIPTION, ownerUserId: admin.userId, dueAt: '2099-01-20' };
  const id = await api.createRecord(admin, 'actions', fields);
  const reason = 'Topuk levhası takılmamış.';
  const phone = await openPhone(admin);
  await phone.tap(DESCRIPTION);
  await phone.setOffline(true);
  await phone.tap(t('actions.steps.complete'));
  await phone.fillField(t('actions.fields.text'), 'Dört bağlantı cıvatası değiştirildi.');
  await phone.tap(t('actions.steps.complete'));
  await expect(phone.getText(t('actions.steps.awaitingVerification'))).toBeVisible();
  await api.send(safety, 'POST', `/actions/${id}/complete`);
  await api.send(safety, 'POST', `/actions/${id}/return`, { reason });
  await phone.setOffline(false);
  await phone.tap(t('sync.seeReason'));
  await expect(phone.getText(t('actions.errors.action_returned'))).toBeVisible();
  await captureScreen(phone, 'actions-16-refused-completion');
  await phone.tap(t('sync.correct'));
  await expect(phone.getText(t('actions.steps.returnReason'))).toBeVisible();
  await captureScreen(phone, 'actions-17-correction');
  await phone.tap(t('actions.steps.complete'));

  await expect.poll(() => api.listRecords(admin, 'action')).toMatchObject([{ status: 'done' }]);
});
