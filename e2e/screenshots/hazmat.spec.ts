import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('declarations', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hazmat');
  await phone.getText(t('hazmat.dashboard.dueSheetsHint')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hazmat-00-dashboard');
  await phone.openTile('hazmat', t('declarations.title'));
  await captureScreen(phone, 'hazmat-01-declarations');
  await phone.tapText('Benzin');
  await expect(phone.getText(t('declarations.records.transportDeclaration.events.send'))).toBeVisible();
  await captureScreen(phone, 'hazmat-02-rejected');
  await phone.tap(t('declarations.correct'));
  await captureScreen(phone, 'hazmat-03-correction');
  await phone.goBack();
  await phone.goBack();
  await phone.tapText('Sodyum hidroksit');
  await captureScreen(phone, 'hazmat-04-sent');
  const text = await captureReport(phone, 'hazmat-transport-document', () =>
    phone.tap(t('declarations.shareDocument')),
  );
  expect(text).toContain('UN 1090 Aseton, 3, II, (D/E)');
  await phone.chooseAction(t('declarations.copy'));
  await phone.tap(t('common.form.moreDetails'));
  await phone.getText(t('declarations.loadNumber', { number: 2 })).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hazmat-05-loads');
  await phone.getText(t('declarations.fields.consigneeName')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hazmat-06-parties');
  await phone.page
    .getByRole('button', { name: t('declarations.chooseEarlier') })
    .last()
    .click();
  await captureScreen(phone, 'hazmat-06-suggestions');
});

test('cancelled declaration', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hazmat');
  await phone.openTile('hazmat', t('declarations.title'));
  await phone.tapText('Sodyum hidroksit');
  // The write stays queued, so the demo data of the other tests is unchanged.
  await phone.setOffline(true);
  await phone.chooseAction(t('declarations.markCancelled'));
  await expect(phone.getText(t('declarations.markCancelledTitle'))).toBeVisible();
  await captureScreen(phone, 'hazmat-20-cancellation');
  await phone.chooseInSheet(t('declarations.markCancelled'));
  await expect(phone.getText(t('declarations.cancelledMessage'))).toBeVisible();
  await captureScreen(phone, 'hazmat-21-cancelled');
  await phone.goBack();
  await phone.page.getByRole('radio', { name: t('declarations.statuses.cancelled') }).click();
  await captureScreen(phone, 'hazmat-22-cancelled-list');
});

test('materials offline', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hazmat');
  await phone.openTile('hazmat', t('materials.title'));
  await expect(phone.getControl(t('materials.sheetDue'))).toBeVisible();
  await captureScreen(phone, 'hazmat-07-materials');
  await phone.setOffline(true);
  await phone.tapText('Metanol');
  await expect(phone.getText(t('materials.sheetOffline'))).toBeVisible();
  await captureScreen(phone, 'hazmat-08-material');
});

test('work plan and annual summary', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'admin');
  await phone.openTile('hazmat', t('workPlan.title'));
  await captureScreen(phone, 'hazmat-09-work-plan');
  await captureReport(phone, 'hazmat-work-plan', () => phone.chooseAction(t('common.sharePdf')));
  await phone.goBack();
  await captureScreen(phone, 'hazmat-10-menu');
  await phone.tap(t('hazmat.summary.title'));
  await expect(phone.getControl(t('hazmat.summary.export'))).toBeVisible();
  await captureScreen(phone, 'hazmat-11-summary');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(t('hazmat.summary.export'))]);
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
});

test('work plan in the calendar', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hazmat');
  await phone.openTab(t('tasks.title'));
  await phone.tap(t('tasks.layouts.month'));
  await phone.page.mouse.wheel(0, 2000);
  await captureScreen(phone, 'hazmat-23-calendar-work-plan');
});

test('first material and declaration', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.openTile('hazmat', t('materials.title'));
  await captureScreen(phone, 'hazmat-12-no-materials');
  await phone.tap(t('materials.add'));
  await phone.fillField(t('hazmat.fields.unNumber'), '81');
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'hazmat-13-material-errors');
  await phone.fillField(t('hazmat.fields.unNumber'), '0081');
  await phone.fillField(t('hazmat.fields.shippingName'), 'Patlayıcı, tahripli, tip A');
  await phone.selectOption(t('hazmat.fields.adrClass'), '1');
  await phone.selectOption(t('hazmat.fields.transportCategory'), '1');
  await phone.selectOption(t('hazmat.fields.physicalState'), t('hazmat.physicalStates.solid'));
  await phone.tap(t('common.save'));
  await phone.tapText('UN 0081');
  await phone.tap(t('materials.declare'));
  await phone.fillField(t('declarations.fields.quantityKg'), '30');
  await phone.fillField(t('declarations.fields.vehiclePlate'), '41 ABC 123');
  await captureScreen(phone, 'hazmat-14-declaration-form');
  await phone.tap(t('common.form.moreDetails'));
  await phone.tap(t('declarations.addLoad'));
  await phone.tap(`${t('declarations.material')}: ${t('declarations.chooseMaterial')}`);
  await phone.chooseInSheet('Patlayıcı');
  await phone.page
    .getByRole('textbox', { name: t('declarations.fields.quantityKg') })
    .last()
    .fill('20');
  await phone.tap(t('declarations.save'));
  await expect(phone.getText(t('declarations.pointsOfAllLoads'))).toBeVisible();
  await phone.setOffline(true);
  await phone.tap(t('declarations.send'));
  await expect(phone.getText(t('declarations.queuedOffline'))).toBeVisible();
  await captureScreen(phone, 'hazmat-15-queued-offline');
});

test('first work plan', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.openTile('hazmat', t('workPlan.title'));
  await phone.tap(t('hazmat.previousYear'));
  await phone.tap(t('workPlan.add'));
  await phone.fillField(t('workPlan.fields.title'), 'Tank sahası dolum denetimi');
  await captureScreen(phone, 'hazmat-16-activity-form');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('workPlan.overdueCount', { count: 1 }))).toBeVisible();
  await captureScreen(phone, 'hazmat-17-overdue-activity');
  await phone.tap(t('hazmat.nextYear'));
  await captureScreen(phone, 'hazmat-18-no-plan');
  await phone.tap(t('workPlan.copyYear', { year: new Date().getFullYear() - 1 }));
  await expect(phone.getText('Tank sahası dolum denetimi')).toBeVisible();
});

test('U-ETDS set-up', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.openTile('hazmat', t('hazmat.setup.title'));
  await phone.fillField(t('hazmat.setup.username'), '123456');
  await phone.fillField(t('hazmat.setup.password'), 'example-password');
  await captureScreen(phone, 'hazmat-19-setup');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('hazmat.setup.complete'))).toBeVisible();
});
