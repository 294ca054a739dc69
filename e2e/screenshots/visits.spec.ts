import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('contracts and visits', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('contracts.title'));
  await captureScreen(phone, 'visits-01-contracts');
  await phone.tapText(t('contracts.records.contract.values.safety'));
  await captureScreen(phone, 'visits-02-contract');
  await phone.chooseAction(t('contracts.renew'));
  await captureScreen(phone, 'visits-11-renewal');
  await phone.goBack();
  await phone.tap(t('visits.title'));
  await captureScreen(phone, 'visits-03-list');
  await phone.tapText('Depo şefiyle');
  await captureScreen(phone, 'visits-04-detail');
});

test('a contract, then a visit from a draft and an action offline', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const firmId = await api.createRecord(admin, 'firms', { name: 'Körfez TMGDK', kind: 'hazmat', taxNo: '1234567890' });
  const phone = await openPhone(await api.createMember(admin, 'hazmat', { name: 'Ayşe Tan', firmId }));
  await phone.openTile('hazmat', t('visits.title'));
  await captureScreen(phone, 'visits-10-empty');
  await phone.openTile('hazmat', t('contracts.title'));
  await captureScreen(phone, 'visits-05-no-contracts');
  await phone.tap(t('contracts.add'));
  await phone.fillField(t('contracts.fields.monthlyMinutes'), '480');
  await captureScreen(phone, 'visits-06-contract-form');
  await phone.tap(t('contracts.save'));

  await phone.openTab(t('shell.fieldEntry.title'));
  await phone.setOffline(true);
  await phone.tap(t('visits.entries.hazmat.title'));
  await phone.fillField(t('visits.fields.minutes'), '180');
  await phone.fillField(t('visits.fields.notes'), 'Yükleme alanı ve araç levhaları kontrol edildi.');
  await phone.tap(t('visits.addRecommendation'));
  await phone.fillField(t('visits.recommendationNumber', { number: 1 }), 'Solmuş turuncu plakalar yenilenmeli.');
  await captureScreen(phone, 'visits-07-form');
  await phone.goBack();
  await phone.chooseInSheet(t('common.form.keepDraft'));
  await captureScreen(phone, 'visits-08-draft');
  await phone.tap('Yükleme alanı');
  await phone.tap(t('visits.save'));
  await phone.tapText(t('sync.pending'));
  await phone.tap(t('visits.createAction'));
  await captureScreen(phone, 'visits-09-action');
  await phone.tap(t('actions.save'));
  await phone.setOffline(false);

  await expect.poll(() => api.listRecords(admin, 'action')).toMatchObject([{ module: 'hazmat', sourceType: 'visit' }]);
  const [contract] = await api.listRecords(admin, 'contract');
  expect(Object.values(contract!.deliveredMinutes)).toEqual([180]);
});
