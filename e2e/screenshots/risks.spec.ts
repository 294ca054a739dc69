import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';
import { drawSignature } from '../support/signature';

const ANALYSIS_FIELDS = { title: 'Boyahane', date: '2027-01-04', nextReviewAt: '2029-01-04' };

function tapCell(phone: Phone, likelihood: number, severity: number): Promise<void> {
  return phone.tap(t('risks.items.factors.matrix', { likelihood, severity }));
}

test('risk analysis list, detail and report', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.openTile('safety', t('risks.title'));
  await expect(phone.getText('Dolum hattı')).toBeVisible();
  await captureScreen(phone, 'risks-01-list');
  await phone.tap('Dolum hattı');
  await expect(phone.getText('Konveyör tahrik')).toBeVisible();
  await captureScreen(phone, 'risks-02-heat-map');
  await tapCell(phone, 4, 4);
  await captureScreen(phone, 'risks-03-cell');
  await phone.tapText('Konveyör tahrik');
  await captureScreen(phone, 'risks-04-hazard');
  await phone.goBack();
  await phone.tap(t('risks.tabs.details'));
  await captureScreen(phone, 'risks-05-details');
  await phone.goBack();
  await phone.tap('Tank sahası');
  await expect(phone.getText('Tanker boşaltımında')).toBeVisible();
  await captureScreen(phone, 'risks-06-fine-kinney');
  await captureReport(phone, 'risks-report', () => phone.tap(t('common.sharePdf')));
});

test('risk analysis from draft to revision and copy', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.send(admin, 'POST', '/modules/safety/configure', { requiresSignature: true });
  for (const name of ['Dolum hattı', 'Paketleme']) await api.createRecord(admin, 'units', { name, type: 'department' });
  const phone = await openPhone(await api.createMember(admin, 'safety', { name: 'Elif Demir' }));
  await phone.openTile('safety', t('risks.title'));
  await captureScreen(phone, 'risks-07-empty');
  await phone.tap(t('risks.add'));
  await phone.selectOption(t('common.unit'), 'Dolum hattı');
  await captureScreen(phone, 'risks-08-form');
  await phone.tap(t('risks.save'));
  await expect(phone.getText(t('risks.items.emptyTitle'))).toBeVisible();
  await captureScreen(phone, 'risks-09-no-hazards');

  await phone.setOffline(true);
  await phone.tap(t('risks.items.add'));
  await phone.tap(t('risks.items.save'));
  await captureScreen(phone, 'risks-10-hazard-errors');
  await phone.fillField(t('risks.itemFields.hazard'), 'Konveyör tahrikinde koruyucu yok');
  await tapCell(phone, 4, 4);
  await phone.fillField(t('risks.itemFields.controls'), 'Uyarı levhası');
  await captureScreen(phone, 'risks-11-high-hazard');
  await phone.tap(t('actions.add'));
  await phone.fillField(t('actions.descriptionPrompt'), 'Sabit koruyucu takılacak');
  await captureScreen(phone, 'risks-12-action-sheet');
  await phone.chooseInSheet(t('common.done'));
  await phone.addPhoto();
  await phone.tap(t('risks.items.addResidual'));
  const residualMatrix = phone.page.getByRole('radiogroup', { name: t('risks.itemFields.residualScore') });
  await phone.getControl(t('risks.items.factors.matrix', { likelihood: 1, severity: 4 }), residualMatrix).click();
  await captureScreen(phone, 'risks-13-residual');
  await phone.tap(t('risks.items.save'));

  await phone.tap(t('risks.approval.title'));
  await captureScreen(phone, 'risks-14-approval-offline');
  await phone.setOffline(false);
  await expect(phone.getText(t('risks.approval.unsynced'))).toBeHidden();
  await drawSignature(phone);
  await captureScreen(phone, 'risks-15-approval');
  await phone.tap(t('risks.approval.submit'));
  await captureReport(phone, 'risks-report-signed', () => phone.tap(t('common.sharePdf')));

  await phone.setOffline(true);
  await phone.chooseAction(t('risks.revising.start'));
  await captureScreen(phone, 'risks-16-revise');
  await phone.chooseInSheet(t('risks.revising.start'));
  await expect(phone.getControl(t('risks.approval.title'))).toBeVisible();
  await captureScreen(phone, 'risks-17-revision');
  await phone.chooseAction(t('risks.copy.title'));
  await phone.tap(`${t('risks.copy.units')}:`);
  await phone.tapInSheet('Paketleme');
  await phone.chooseInSheet(t('common.done'));
  await captureScreen(phone, 'risks-18-copy');
  await phone.tap(t('risks.copy.submit'));
  await expect(phone.getControl(t('risks.approval.title'))).toBeVisible();
  await phone.goBack();
  await captureScreen(phone, 'risks-19-pending');
  await phone.setOffline(false);
  await expect.poll(() => api.listRecords(admin, 'riskItem')).toHaveLength(3);
});

test('Fine-Kinney hazard form', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'risk-analyses', { ...ANALYSIS_FIELDS, method: 'fineKinney' });
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('risks.title'));
  await phone.tap(ANALYSIS_FIELDS.title);
  await phone.tap(t('risks.items.add'));
  await phone.fillField(t('risks.itemFields.hazard'), 'Boya kabininde solvent buharı');
  await phone.selectOption(t('risks.itemFields.likelihood'), /^0[.,]5/);
  await phone.selectOption(t('risks.itemFields.frequency'), '3');
  await phone.selectOption(t('risks.itemFields.severity'), '7');
  await captureScreen(phone, 'risks-20-fine-kinney-form');
  await phone.tap(t('risks.items.save'));
  await expect.poll(() => api.listRecords(admin, 'riskItem')).toMatchObject([{ score: 10.5 }]);
});

test('risk analysis report with 200 hazards', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const analysisId = await api.createRecord(admin, 'risk-analyses', { ...ANALYSIS_FIELDS, method: 'matrix' });
  for (let index = 0; index < 200; index++) {
    await api.createRecord(admin, 'risk-items', {
      analysisId,
      hazard: `İş istasyonu ${index + 1}: <b>ıslak</b> zeminde ağır yük taşınırken düşme`,
      controls: 'Çalışanlara ĞÜŞİÖÇ ğüşıöç eğitimi verildi. '.repeat(1 + (index % 4)),
      likelihood: 1 + (index % 3),
      severity: 1 + (index % 4),
    });
  }
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('risks.title'));
  await phone.tap(ANALYSIS_FIELDS.title);
  await expect(phone.getText('İş istasyonu')).toBeVisible();
  await captureScreen(phone, 'risks-21-long-analysis');

  const text = await captureReport(phone, 'risks-report-long', () => phone.chooseAction(t('common.sharePdf')));

  expect(text.match(/<b>ıslak<\/b>/g)).toHaveLength(200);
});
