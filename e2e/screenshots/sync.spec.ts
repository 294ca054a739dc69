import { randomUUID } from 'node:crypto';
import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen } from '../support/screenshots';

async function reportNearMiss(phone: Phone, description: string, unitName: string): Promise<void> {
  await phone.tap(t('incidents.types.nearMiss'));
  await phone.fillField(t('incidents.fields.description'), description);
  await phone.selectOption(t('common.unit'), unitName);
  await phone.addPhoto();
  await phone.tap(t('incidents.save'));
  await expect(phone.getText(t('sync.pending'))).toBeVisible();
}

test('sync queue', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const unitId = await api.createRecord(admin, 'units', { name: 'Eski depo', type: 'department' });
  const phone = await openPhone(admin);
  await phone.openTab(t('shell.fieldEntry.title'));
  await phone.setOffline(true);
  await reportNearMiss(phone, 'Raf ayağı eğilmiş', 'Eski depo');
  await api.send(admin, 'DELETE', `/units/${unitId}`);
  await phone.setOffline(false);
  await expect(phone.getText(t('sync.notSent'))).toBeVisible();
  await phone.setOffline(true);
  await reportNearMiss(phone, 'Rampada yağ döküntüsü', t('common.wholeOrganization'));

  await phone.tap(t('sync.statusLabel', { status: t('common.offline') }));
  await expect(phone.page.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'sync-01-queue');
  await phone.tap('Raf ayağı');
  await captureScreen(phone, 'sync-02-entry');
  await phone.goBack();
  await phone.setOffline(false);
  await phone.tap(t('sync.correct'));
  await phone.selectOption(t('common.unit'), t('common.wholeOrganization'));
  await phone.tap(t('incidents.save'));
  await expect(phone.getText(t('sync.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'sync-03-empty');
});

test('correction of a refused command', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Doğan Yücel', nationalId: '27182818284' });
  const deletedId = await api.createRecord(admin, 'people', { fullName: 'Çağla Işıktaş', nationalId: '31415926590' });
  const phone = await openPhone(admin);
  await phone.openTile('personnel', t('personItems.ppeIssue.title'));
  await phone.setOffline(true);
  await phone.tap(t('personItems.ppeIssue.add'));
  await phone.tap(`${t('personItems.ppeIssue.fields.issues')}:`);
  await phone.tapInSheet(t('people.picker.selectAll'));
  await phone.chooseInSheet(t('common.done'));
  await phone.fillField(t('personItems.ppeIssue.fields.item'), 'Kaynak maskesi');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('sync.pending'))).toBeVisible();
  await phone.tap(t('sync.statusLabel', { status: t('common.offline') }));
  await api.send(admin, 'DELETE', `/people/${deletedId}`);
  await phone.setOffline(false);

  await phone.tap(t('sync.correct'));
  await captureScreen(phone, 'sync-04-command-correction');
  await phone.tap(t('common.save'));
  await expect.poll(() => api.listRecords(admin, 'ppeIssue')).toHaveLength(1);
});

test('correction of a refused revision', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.send(admin, 'POST', '/modules/safety/configure', { isEnabled: true, requiresSignature: false });
  const dates = { date: '2026-09-28', nextReviewAt: '2028-09-28' };
  const analysisId = await api.createRecord(admin, 'risk-analyses', { title: 'Boyahane', method: 'matrix', ...dates });
  await api.createRecord(admin, 'risk-items', { analysisId, hazard: 'Solvent buharı', likelihood: 2, severity: 3 });
  await api.send(admin, 'POST', `/risk-analyses/${analysisId}/approve`, {});
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('risks.title'));
  await phone.tap('Boyahane');
  await phone.setOffline(true);
  await phone.chooseAction(t('risks.revising.start'));
  await phone.chooseInSheet(t('risks.revising.start'));
  await expect(phone.getControl(t('risks.approval.title'))).toBeVisible();
  await phone.tapText('Solvent buharı');
  await phone.chooseAction(t('common.edit'));
  await phone.fillField(t('risks.itemFields.controls'), 'Lokal havalandırma');
  await phone.tap(t('risks.items.save'));
  await expect(phone.getControl(t('risks.items.save'))).toBeHidden();
  await phone.tap(t('sync.statusLabel', { status: t('common.offline') }));
  const otherDraftId = randomUUID();
  await api.send(admin, 'POST', `/risk-analyses/${analysisId}/revise`, { id: otherDraftId, ...dates });
  await phone.setOffline(false);

  await phone.tap(t('sync.correct'));
  await expect(phone.getText(t('risks.revising.blocked', { number: 2 }))).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await captureScreen(phone, 'sync-05-blocked-revision');
  await api.send(admin, 'POST', `/risk-analyses/${otherDraftId}/approve`, {});
  await expect(phone.getText(t('risks.revising.basedOn', { number: 2 }))).toBeVisible();
  await captureScreen(phone, 'sync-06-revision-correction');
  await phone.tap(t('risks.revising.start'));
  await expect(phone.getText(t('sync.emptyTitle'))).toBeVisible();
  const items = await api.listRecords(admin, 'riskItem');
  expect(items.map(({ controls }) => controls === 'Lokal havalandırma').sort()).toEqual([false, false, true]);
});

test('correction of refused application commands', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const unitId = await api.createRecord(admin, 'units', { name: 'Üretim', type: 'department' });
  const postingId = await api.createRecord(admin, 'postings', { title: 'Proses teknisyeni', unitId });
  await api.send(admin, 'POST', `/postings/${postingId}/open`);
  const candidateId = await api.createRecord(admin, 'candidates', { fullName: 'Zeynep Arslan' });
  const path = `/applications/${await api.createRecord(admin, 'applications', { postingId, candidateId })}`;
  const phone = await openPhone(admin);
  await phone.openTile('hr', t('hr.candidates.title'));
  await phone.tap('Zeynep Arslan');
  await phone.tap('Proses teknisyeni');
  await expect(phone.getText(t('hr.applications.appliedOn'))).toBeVisible();
  await phone.setOffline(true);
  await phone.chooseAction(t('hr.applications.moveTo.screening'));
  await phone.tap(t('hr.interviews.schedule'));
  await phone.chooseInSheet(t('common.done'));
  await phone.chooseAction(t('hr.applications.reject'));
  await phone.tapInSheet(t('hr.applications.rejectionReasons.salary'));
  await phone.chooseInSheet(t('hr.applications.reject'));
  await phone.tap(t('sync.statusLabel', { status: t('common.offline') }));
  await api.send(admin, 'POST', `${path}/move`, { stage: 'offer' });
  const hire = { nationalId: '27182818284', hireDate: '2027-09-28', unitId, jobTitle: 'Proses teknisyeni' };
  await api.send(admin, 'POST', `${path}/request-hire`, hire);
  await phone.setOffline(false);

  for (const name of ['sync-07-move-correction', 'sync-08-interview-correction']) {
    await expect(phone.page.getByRole('status')).toBeHidden();
    await phone.tap(t('sync.correct'));
    await captureScreen(phone, name);
    await phone.goBack();
    await phone.chooseAction(t('sync.discard'));
    await phone.chooseInSheet(t('sync.discard'));
    await expect(phone.getText(t('sync.discarded'))).toBeVisible();
  }
  await expect(phone.page.getByRole('status')).toBeHidden();
  await phone.tap(t('sync.correct'));
  await captureScreen(phone, 'sync-09-rejection-correction');
  const [hireRequest] = await api.listRecords(admin, 'approvalRequest');
  await api.send(admin, 'POST', `/approval-requests/${hireRequest?.id}/withdraw`);
  await phone.tap(t('hr.applications.reject'));
  await expect.poll(() => api.listRecords(admin, 'application')).toMatchObject([{ stage: 'rejected' }]);
});
