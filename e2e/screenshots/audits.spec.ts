import { translateKey as t } from '@/locales/i18n';
import { listStarterChecklists } from '@/models/starterChecklists';
import { expect, test } from '../support/fixtures';
import { type Phone, PHOTO_PATH } from '../support/phone';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

async function passSection({ page }: Phone): Promise<void> {
  for (const button of await page.getByRole('radio', { name: t('audits.answers.pass'), exact: true }).all()) {
    await button.click();
  }
}

test('audit list, detail and checklists', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.tapText(t('dashboard.counts.overdueAudits'));
  await captureScreen(phone, 'audits-01-overdue');
  await phone.tapText('Raf sistemleri kontrolü');
  await captureScreen(phone, 'audits-02-quick-detail');
  await phone.tap(t('audits.repeat'));
  await captureScreen(phone, 'audits-03-quick-form');
  await phone.goBack();
  await phone.goBack();
  await phone.openTile('safety', t('audits.titles.safety'));
  await captureScreen(phone, 'audits-04-list');
  await phone.tapText('Aylık saha turu');
  await captureScreen(phone, 'audits-05-detail');
  await captureReport(phone, 'audits-report', () => phone.tap(t('common.sharePdf')));
  await phone.goBack();
  await phone.chooseAction(t('audits.checklists.title'));
  await phone.tap(t('audits.checklists.add'));
  await captureScreen(phone, 'audits-06-checklists');
  await phone.chooseInSheet(t('common.dismiss'));
  await phone.tap('Aylık saha turu');
  await captureScreen(phone, 'audits-07-checklist');
  await phone.chooseAction(t('audits.checklists.edit'));
  await captureScreen(phone, 'audits-08-checklist-form');
});

test('an audit from a starter checklist, resumed from its draft', async ({ api, openPhone }) => {
  const phone = await openPhone(
    await api.createMember(await api.createOrganization(), 'safety', { name: 'Elif Demir' }),
  );
  const checklistName = listStarterChecklists('safety')[1]!.name;
  await phone.openTile('safety', t('audits.titles.safety'));
  await captureScreen(phone, 'audits-09-empty');
  await phone.tap(t('audits.start'));
  await captureScreen(phone, 'audits-10-start');
  await phone.tap(checklistName);
  await expect(phone.getControl(t('audits.toQuestions'))).toBeVisible();
  await captureScreen(phone, 'audits-11-set-up');
  await phone.tap(t('audits.toQuestions'));
  await phone.tap(t('audits.answers.pass'));
  await phone.page
    .getByRole('radio', { name: t('audits.answers.fail') })
    .nth(1)
    .click();
  await phone.tap(new RegExp(`^${t('audits.note')}$`));
  await phone.fillField(t('audits.note'), 'Pompa dairesindeki ikisinin tarihi geçmiş.');
  await phone.tap(new RegExp(`^${t('audits.note')}$`));
  await phone.tap(t('audits.photo'));
  await phone.chooseFile(PHOTO_PATH, () => phone.tapInSheet(t('common.photos.camera')));
  await phone.tap(t('audits.action'));
  await phone.fillField(t('actions.descriptionPrompt'), 'Söndürücüleri değiştir');
  await captureScreen(phone, 'audits-12-action');
  await phone.chooseInSheet(t('common.done'));
  await phone.page
    .getByRole('radio', { name: t('audits.answers.notApplicable') })
    .nth(2)
    .click();
  await captureScreen(phone, 'audits-13-questions');
  await phone.tap(t('audits.nextSection'));
  await passSection(phone);
  await phone.goBack();
  await phone.chooseInSheet(t('common.form.keepDraft'));
  await captureScreen(phone, 'audits-14-draft');
  await phone.tap(t('audits.resume'));
  await phone.tap(t('audits.nextSection'));
  await passSection(phone);
  await phone.tap(t('audits.review'));
  await captureScreen(phone, 'audits-15-review');
  await expect(phone.getControl(t('audits.finish'))).toBeDisabled();
});

test('a hazardous-goods checklist and quick result', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const phone = await openPhone(admin);
  await phone.openTab(t('shell.fieldEntry.title'));
  await phone.tap(t('audits.audit'));
  await phone.tap(t('audits.modules.hazmat'));
  await phone.tap(t('audits.checklists.manage'));
  await phone.tap(t('audits.checklists.add'));
  await phone.chooseInSheet(t('audits.checklists.blank'));
  await phone.fillField(t('audits.checklists.fields.name'), 'Rampa kontrolü');
  await phone.fillField(t('audits.checklists.sectionNumber', { number: 1 }), 'Rampa');
  await phone.fillField(t('audits.checklists.questionNumber', { number: 1 }), 'Takoz yerinde mi?');
  await phone.tap(t('audits.checklists.addQuestion'));
  await phone.tap(t('audits.checklists.save'));
  await captureScreen(phone, 'audits-16-checklist-error');
  await phone.fillField(t('audits.checklists.questionNumber', { number: 2 }), 'Zemin kuru mu?');
  await phone.tap(t('audits.checklists.save'));
  await expect(phone.getControl('Rampa kontrolü')).toBeVisible();
  await phone.goBack();
  await captureScreen(phone, 'audits-17-start-hazmat');
  await phone.tap(t('audits.quickResult'));
  await phone.tap(t('audits.save'));
  await expect(phone.getControl(t('common.sharePdf'))).toBeVisible();
  await captureScreen(phone, 'audits-18-saved');
});

test('the report of a 200-question audit', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const question = { text: 'IŞIK ölçümü <b>güncel</b> mi? Çğıİöşü', answer: 'fail', note: 'Ölçüm raporu bulunamadı.' };
  const sections = Array(4).fill({ title: 'Aydınlatma', questions: Array(50).fill(question) });
  await api.createRecord(admin, 'audits', {
    module: 'safety',
    title: 'Yıllık denetim',
    date: '2027-01-04',
    result: 'findings',
    sections,
  });
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('audits.titles.safety'));
  await phone.tapText('Yıllık denetim');

  const text = await captureReport(phone, 'audits-report-200', () => phone.tap(t('common.sharePdf')));

  expect(text).toContain(question.text);
});
