import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('measurements and workplace analyses', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('measurements.title'));
  await expect(phone.getText(t('measurements.next'))).toBeVisible();
  await captureScreen(phone, 'measurements-01-list');
  await phone.tapText(t('measurements.kinds.noise'));
  await expect(phone.getText(t('measurements.trend'))).toBeVisible();
  await captureScreen(phone, 'measurements-02-detail');
  await phone.goBack();
  await phone.openTile('safety', t('analyses.title'));
  await expect(phone.getText(t('measurements.next'))).toBeVisible();
  await captureScreen(phone, 'measurements-03-analyses');
  await phone.tapText('İçme suyu');
  await captureScreen(phone, 'measurements-04-analysis');
});

test('a first measurement and analysis', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.openTile('safety', t('analyses.title'));
  await phone.tap(t('analyses.add'));
  await phone.fillField(t('analyses.fields.title'), 'İçme suyu');
  await captureScreen(phone, 'measurements-05-analysis-form');
  await phone.tap(t('common.save'));
  await expect(phone.getText('İçme suyu')).toBeVisible();

  await phone.openTile('safety', t('measurements.title'));
  await captureScreen(phone, 'measurements-06-empty');
  await phone.tap(t('measurements.add'));
  await phone.selectOption(t('measurements.fields.kind'), t('measurements.otherKind'));
  await phone.fillField(t('measurements.newKind'), 'Bağıl nem');
  await phone.fillField(t('measurements.fields.value'), '85,5');
  await phone.fillField(t('measurements.fields.unit'), '%');
  await phone.fillField(t('measurements.fields.limit'), '70');
  await captureScreen(phone, 'measurements-07-form');
  await phone.tap(t('common.save'));
  await phone.tapText('Bağıl nem');
  await expect(phone.getText(t('measurements.breachHasNoAction'))).toBeVisible();
  await phone.tap(t('actions.add'));
  await expect(phone.page.getByRole('textbox').first()).toBeVisible();
  await captureScreen(phone, 'measurements-08-action');
});
