import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

async function openInsights(phone: Phone): Promise<void> {
  await phone.openTab(t('shell.modulesTitle'));
  await phone.tap(t('insights.title'));
  await expect(phone.getText(t('insights.score.title'))).toBeVisible();
}

async function captureSection(phone: Phone, title: string, name: string): Promise<void> {
  await phone.getText(title).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, name);
}

test('insights', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await openInsights(phone);
  await captureScreen(phone, 'insights-01-score');
  await captureSection(phone, t('insights.byMonth'), 'insights-02-incidents');
  await phone.tap(new RegExp(`\\d{4}: ${t('insights.accidentCount', { count: 1 })}`));
  await expect(phone.getText('sıcak su')).toBeVisible();
  await captureScreen(phone, 'insights-03-month');
  await phone.goBack();
  await captureSection(phone, t('insights.rates.title'), 'insights-04-rates');
  await phone.tapText(t('insights.rates.monthCount', { count: 11 }));
  await captureScreen(phone, 'insights-05-hours');
  await phone.goBack();
  await captureSection(phone, t('insights.actions.title'), 'insights-06-actions');
  await phone.tap(t('insights.actions.range', { minDays: 8, maxDays: 30 }));
  await captureScreen(phone, 'insights-07-closed-actions');
});

test('insights before and after the first hours', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await openInsights(phone);
  await expect(phone.getText(t('insights.frequencyRate.title'))).toBeHidden();
  await captureScreen(phone, 'insights-08-empty');
  await phone.tap(t('insights.hours.add'));
  await phone.fillField(t('insights.hours.fields.hours'), '8100');
  await captureScreen(phone, 'insights-09-hours-form');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('insights.frequencyRate.title'))).toBeVisible();
  await phone.goBack();
  await phone.setOffline(true);
  await openInsights(phone);
  await captureScreen(phone, 'insights-10-offline');
});
