import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';

test('teams and plans offline', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'field');
  await phone.openTile('safety', t('emergency.title'));
  await expect(phone.getText('Esra Yalçın')).toBeVisible();
  await captureScreen(phone, 'emergency-01-teams');
  await phone.setOffline(true);
  await phone.tapText(t('emergency.team.kinds.firstAid'));
  await expect(phone.getText('Gizem Özkan')).toBeVisible();
  await captureScreen(phone, 'emergency-02-team');
  await phone.goBack();
  await phone.tap(t('emergency.views.plans'));
  await phone.tapText('Gebze fabrikası acil durum planı');
  await expect(phone.getText(t('emergency.plan.downloaded'))).toBeVisible();
  await captureScreen(phone, 'emergency-03-plan');
});

test('drills and responsibilities', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('emergency.title'));
  await phone.tap(t('emergency.views.plans'));
  await captureScreen(phone, 'emergency-14-plans');
  await phone.tap(t('emergency.views.drills'));
  await captureScreen(phone, 'emergency-04-drills');
  await phone.tapText('Solvent deposunda');
  await captureScreen(phone, 'emergency-05-drill');
  await phone.goBack();
  await phone.openTile('safety', t('responsibilities.title'));
  await expect(phone.getText('Ahmet Yılmaz')).toBeVisible();
  await captureScreen(phone, 'emergency-06-responsibilities');
  await phone.tapText(t('responsibilities.kinds.employeeRepresentative'));
  await captureScreen(phone, 'emergency-07-responsibility');
  await phone.tapText('Ahmet Yılmaz');
  await phone.tap(t('people.tabs.job'));
  await expect(phone.getText(t('responsibilities.kinds.safetyCommitteeMember'))).toBeVisible();
  await captureScreen(phone, 'emergency-08-person-duties');
});

test('a first team, plan, drill and duty', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Ali Güler', nationalId: '10000000146' });
  const phone = await openPhone(admin);

  async function saveForm(screenName: string, expectedText: string): Promise<void> {
    await captureScreen(phone, screenName);
    await phone.tap(t('common.save'));
    await expect(phone.getText(expectedText)).toBeVisible();
  }

  await phone.openTile('safety', t('emergency.title'));
  await captureScreen(phone, 'emergency-09-empty');
  await phone.tap(t('emergency.team.add'));
  await phone.selectOption(t('emergency.team.fields.leaderId'), 'Ali Güler');
  await saveForm('emergency-10-team-form', t('emergency.team.complete'));

  await phone.tap(t('emergency.views.plans'));
  await phone.tap(t('emergency.plan.add'));
  await phone.fillField(t('emergency.plan.fields.title'), 'Fabrika planı');
  await saveForm('emergency-11-plan-form', 'Fabrika planı');

  await phone.tap(t('emergency.views.drills'));
  await phone.tap(t('emergency.drill.add'));
  await phone.fillField(t('emergency.drill.fields.scenario'), 'Depoda yangın');
  await saveForm('emergency-12-drill-form', 'Depoda yangın');

  await phone.openTile('safety', t('responsibilities.title'));
  await captureScreen(phone, 'emergency-15-no-duties');
  await phone.tap(t('responsibilities.add'));
  await phone.selectOption(t('responsibilities.fields.personId'), 'Ali Güler');
  await saveForm('emergency-13-duty-form', t('responsibilities.count', { count: 1 }));
});
