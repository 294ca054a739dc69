import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

async function attachPdf(phone: Phone): Promise<void> {
  await phone.tap(t('common.file.attach'));
  await phone.chooseFile('server/dev/demo/files/document.pdf', () => phone.tapInSheet(t('common.photos.pdf')));
  await expect(phone.getText(t('common.file.open'))).toBeVisible();
}

async function saveForm(phone: Phone): Promise<void> {
  const saveButton = phone.page.getByRole('button', { name: t('common.save'), exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

test('personnel list and file', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hr');
  await phone.openTile('personnel', t('people.title'));
  await captureScreen(phone, 'personnel-01-list');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.chooseAction(t('people.export'))]);
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  await phone.fillField(t('people.search'), 'murat');
  await phone.tapText('Murat Kaya');
  await captureScreen(phone, 'personnel-02-qualifications');
  await phone.tap('İlk yardımcı belgesi');
  await captureScreen(phone, 'personnel-03-qualification-menu');
  await phone.chooseInSheet(t('common.dismiss'));
  await phone.openTab(t('people.tabs.identity'));
  await captureScreen(phone, 'personnel-04-identity');
  await phone.tap(new RegExp(`^${t('people.tabs.job')}$`));
  await captureScreen(phone, 'personnel-05-job');
  await phone.openTab(t('personItems.ppeIssue.tab'));
  await captureScreen(phone, 'personnel-06-equipment');
  await phone.openTab(t('instructions.title'));
  await captureScreen(phone, 'personnel-07-instructions');
  await phone.openTab(t('documents.title'));
  await captureScreen(phone, 'personnel-08-documents');
  await phone.tap(t('common.moreActions', { title: 'Sürücü belgesi' }));
  await phone.chooseInSheet(t('documents.details'));
  await captureScreen(phone, 'personnel-09-document');
});

test('personnel registers', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'admin');
  await phone.openTile('personnel', t('personItems.qualification.title'));
  await captureScreen(phone, 'personnel-10-qualification-register');
  await phone.goBack();
  await captureScreen(phone, 'personnel-11-menu');
  await phone.tap(t('personItems.ppeIssue.title'));
  await captureScreen(phone, 'personnel-12-equipment-register');
  await phone.tap(t('personItems.ppeIssue.add'));
  await phone.tap(`${t('personItems.ppeIssue.fields.issues')}:`);
  await phone.tapInSheet('Bakım');
  await phone.tapInSheet(t('people.picker.selectAll'));
  await captureScreen(phone, 'personnel-13-person-picker');
  await phone.tapInSheet(t('people.picker.clear'));
  await phone.chooseInSheet(t('common.done'));
  await phone.goBack();
  await phone.openTile('organization', t('documents.companyTitle'));
  await captureScreen(phone, 'personnel-14-company-documents');
  await phone.openTile('personnel', t('instructions.title'));
  await captureScreen(phone, 'personnel-15-instruction-list');
  await phone.tapText('Kimyasal dökülmesine');
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'personnel-16-instruction-pending');
  await phone.tap(t('instructions.acknowledged'));
  await captureScreen(phone, 'personnel-17-instruction-acknowledged');
});

test('personnel forms offline', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Doğan Yücel', nationalId: '27182818284' });
  const phone = await openPhone(admin);
  await phone.openTile('personnel', t('people.title'));
  await phone.setOffline(true);
  await phone.tap(t('people.add'));
  await phone.fillField(t('people.fields.fullName'), 'Çağla Işıktaş');
  await phone.fillField(t('people.fields.nationalId'), '314 159 265');
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'personnel-20-person-form');
  await phone.fillField(t('people.fields.nationalId'), '31415926590');
  await saveForm(phone);
  await phone.tapText('Çağla Işıktaş');
  await captureScreen(phone, 'personnel-21-empty-file');

  await phone.tap(t('personItems.qualification.add'));
  await phone.tap('Forklift');
  await phone.pickDate(t('personItems.qualification.fields.expiresAt'), '2024-05-01');
  await captureScreen(phone, 'personnel-22-qualification-form');
  await saveForm(phone);
  await captureScreen(phone, 'personnel-23-pending-sync');

  await phone.openTab(t('personItems.ppeIssue.tab'));
  await phone.tap(t('personItems.ppeIssue.add'));
  await phone.tap(`${t('personItems.ppeIssue.fields.issues')}:`);
  await phone.tapInSheet('Doğan Yücel');
  await phone.chooseInSheet(t('common.done'));
  await captureScreen(phone, 'personnel-24-equipment-form');
  await phone.fillField(t('personItems.ppeIssue.fields.item'), 'Baret');
  await saveForm(phone);
  await phone.tap('Baret');
  await phone.chooseInSheet(t('common.edit'));
  await phone.fillField(t('personItems.ppeIssue.fields.item'), 'Vizörlü baret');
  await saveForm(phone);
  await phone.chooseAction(t('people.edit'));
  await phone.fillField(t('people.fields.phone'), '0555 000 00 00');
  await saveForm(phone);

  await phone.openTab(t('documents.title'));
  await phone.tap(t('documents.add'));
  await attachPdf(phone);
  await phone.fillField(t('documents.fields.name'), 'İş sözleşmesi');
  await captureScreen(phone, 'personnel-25-document-form');
  await saveForm(phone);

  await phone.setOffline(false);
  await expect.poll(() => api.listRecords(admin, 'document')).toHaveLength(1);
  expect((await api.listRecords(admin, 'ppeIssue')).map(({ item }) => item).sort()).toEqual(['Baret', 'Vizörlü baret']);
  expect((await api.listRecords(admin, 'personIdentity')).map(({ phone }) => phone)).toContain('0555 000 00 00');
});

test('instruction form and acknowledgement', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Doğan Yücel', nationalId: '27182818284' });
  const phone = await openPhone(admin);
  await phone.openTile('personnel', t('instructions.title'));
  await captureScreen(phone, 'personnel-26-no-instructions');
  await phone.tap(t('instructions.add'));
  await phone.fillField(t('instructions.fields.title'), 'Yüksekte çalışma talimatı');
  await attachPdf(phone);
  await captureScreen(phone, 'personnel-27-instruction-form');
  await saveForm(phone);
  await phone.tapText('Yüksekte çalışma talimatı');
  await phone.tap(t('people.picker.selectAll'));
  await phone.tap(t('instructions.record', { count: 1 }));
  await expect.poll(() => api.listRecords(admin, 'acknowledgement')).toHaveLength(1);
  await captureScreen(phone, 'personnel-28-all-acknowledged');
});

test('personnel import', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createOrganization());
  await phone.tap(t('people.setupTitle'));
  await captureScreen(phone, 'personnel-30-no-people');
  await phone.tap(t('peopleImport.title'));
  await captureScreen(phone, 'personnel-31-import');
  await phone.chooseFile('e2e/fixtures/people-faulty-rows.csv', () => phone.tap(t('peopleImport.chooseFile')));
  await expect(phone.getText(t('peopleImport.sameIdAsRow', { number: 2 }))).toBeVisible();
  await captureScreen(phone, 'personnel-32-import-faulty');
  await phone.chooseFile('e2e/fixtures/people-windows-1254.csv', () => phone.tap(t('peopleImport.chooseAnotherFile')));
  await expect(phone.getText(t('peopleImport.wrongEncoding', { encoding: 'UTF-8' }))).toBeVisible();
  await captureScreen(phone, 'personnel-33-import-encoding');
  await phone.tap('Windows-1254');
  await phone.tap('Yaptığı iş');
  await captureScreen(phone, 'personnel-34-import-column');
  await phone.chooseInSheet(t('peopleImport.fields.jobTitle'));
  const confirmButton = phone.getControl(t('peopleImport.confirm', { count: 3 }));
  await expect(confirmButton).toBeVisible();
  await captureScreen(phone, 'personnel-35-import-preview');
  await phone.getText(/Şebnem Öğüt/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'personnel-36-import-rows');
  await confirmButton.click();
  await expect(phone.getText(t('peopleImport.doneTitle'))).toBeVisible();
  await captureScreen(phone, 'personnel-37-import-done');
  await phone.tap(t('common.done'));
  await expect(phone.getText('Kalite şefi · Kalite')).toBeVisible();
});
