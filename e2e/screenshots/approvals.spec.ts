import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureScreen, signInToDemo } from '../support/screenshots';
import { drawSignature } from '../support/signature';

test('approvals inbox, detail and approver lists', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'admin');
  await phone.getControl(t('approvals.waitingCount', { count: 2 })).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'approvals-01-dashboard');
  await phone.openTab(t('inbox.tab'));
  await captureScreen(phone, 'approvals-02-inbox');
  await phone.tap('Barış Acar');
  await expect(phone.getText(t('termination.holdings.equipment'))).toBeVisible();
  await captureScreen(phone, 'approvals-03-termination');
  await phone.tap(t('approvals.reject'));
  await phone.tapInSheet(t('approvals.reject'));
  await captureScreen(phone, 'approvals-04-rejection');
  await phone.chooseInSheet(t('common.dismiss'));
  await phone.goBack();
  await phone.tap('Kerem Aydın');
  await captureScreen(phone, 'approvals-05-offer');
  await phone.goBack();
  await phone.tap(t('approvals.seeAll'));
  await phone.tap(t('approvals.groups.pending'));
  await captureScreen(phone, 'approvals-06-list');
  await phone.chooseAction(t('approvals.policy.title'));
  await captureScreen(phone, 'approvals-07-approvers');
});

test('termination, a replaced approver and a signature', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const ops = await api.createMember(admin, 'ops', { name: 'Onur Çelik' });
  const person = { fullName: 'Barış Acar', nationalId: '10000000146', jobTitle: 'Teknisyen', hireDate: '2021-03-01' };
  const personId = await api.createRecord(admin, 'people', person);
  await api.createRecord(admin, 'ppe-issues', { personId, item: 'Baret', issuedAt: '2026-06-01' });
  await api.createRecord(admin, 'emergency-teams', { kind: 'firstAid', memberIds: [personId] });
  const phone = await openPhone(admin);
  await phone.openTile('organization', t('approvals.policy.title'));
  await phone.page
    .getByRole('button', { name: t('approvals.policy.add') })
    .nth(2)
    .click();
  await phone.chooseInSheet(ops.name);
  await expect(phone.getText(`1. ${ops.name}`)).toBeVisible();
  await phone.goBack();

  await phone.openTile('personnel', t('people.title'));
  await phone.tap('Barış Acar');
  await phone.page.getByRole('tab', { name: t('people.tabs.job'), exact: true }).click();
  await phone.tap(t('termination.request'));
  await expect(phone.getText(t('termination.holdings.equipment'))).toBeVisible();
  await phone.selectOption(t('termination.fields.reason'), t('termination.reasons.resignation'));
  await captureScreen(phone, 'approvals-08-termination-form');
  await phone.tap(t('approvals.submit'));
  await expect(phone.getControl(t('approvals.requestTitles.termination'))).toBeVisible();
  await captureScreen(phone, 'approvals-09-personnel-file');

  await api.send(admin, 'POST', `/members/${ops.userId}/deactivate`);
  await phone.tap(t('approvals.requestTitles.termination'));
  await expect(phone.getControl(t('approvals.replace'))).toBeVisible();
  await captureScreen(phone, 'approvals-10-absent-approver');
  await api.send(admin, 'POST', '/modules/approvals/configure', { requiresSignature: true });
  await phone.tap(t('approvals.replace'));
  await phone.chooseInSheet(admin.name);
  await drawSignature(phone);
  await captureScreen(phone, 'approvals-11-signed');
  await phone.tap(t('approvals.approve'));
  await phone.page.getByRole('img', { name: t('signature.imageOf', { name: admin.name }) }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'approvals-12-approved');
});
