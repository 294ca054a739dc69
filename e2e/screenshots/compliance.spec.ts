import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('obligations, inspection file and portfolio of a consultant', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await expect(phone.getText(t('obligations.title'))).toBeVisible();
  await captureScreen(phone, 'compliance-01-dashboard');
  await phone.tap(t('obligations.details'));
  await captureScreen(phone, 'compliance-02-obligations');
  await phone.tap(t('obligations.kinds.basicTraining.title'));
  await expect(phone.getText(t('trainings.plan'))).toBeVisible();
  await captureScreen(phone, 'compliance-03-training-form');
  await phone.goBack();
  await phone.getText(t('obligations.kinds.employeeRepresentative.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'compliance-04-met');

  await phone.chooseAction(t('inspection.title'));
  await expect(phone.getText(t('inspection.overview'))).toBeVisible();
  await captureScreen(phone, 'compliance-05-inspection');
  expect(await captureReport(phone, 'compliance-file', () => phone.tap(t('common.sharePdf')))).toContain('Murat Kaya');
  await phone.tap('İzmir deposu');
  expect(await captureReport(phone, 'compliance-branch-file', () => phone.tap(t('common.sharePdf')))).not.toContain(
    'Murat Kaya',
  );
  await phone.goBack();

  await phone.openTab(t('shell.modulesTitle'));
  await phone.getControl(t('portfolio.title')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'compliance-06-tiles');
  await phone.tap(t('portfolio.title'));
  await expect(phone.getText('Ege Lojistik')).toBeVisible();
  await captureScreen(phone, 'compliance-07-portfolio');
  await phone.tapText('Ege Lojistik');
  await expect(phone.getControl('Ege Lojistik')).toBeVisible();
  await phone.setOffline(true);
  await phone.chooseFromSideMenu(t('portfolio.title'));
  await expect(phone.getText('Marmara Kimya')).toBeVisible();
  await captureScreen(phone, 'compliance-08-portfolio-offline');
  await phone.tapText('Ege Lojistik');
  await expect(phone.getText(t('obligations.title'))).toBeVisible();
});

test('a first drill meets its obligation', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.tap(t('obligations.details'));
  await captureScreen(phone, 'compliance-09-new-organization');
  await phone.tap(t('obligations.kinds.drill.title'));
  await phone.fillField(t('emergency.drill.fields.scenario'), 'Depoda yangın');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('obligations.metCount', { met: 1, all: 3 }))).toBeVisible();
  await captureScreen(phone, 'compliance-10-drill-met');
});
