import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

test('postings, pipeline, candidates and offers', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'hr');
  await phone.openTile('hr', t('hr.postings.title'));
  await expect(phone.getText(t('hr.applications.stages.screening'))).toBeVisible();
  await captureScreen(phone, 'hr-01-postings');
  await phone.tap('Proses teknisyeni');
  await phone.tap(t('hr.applications.stages.interview'));
  await expect(phone.getControl(t('hr.applications.stages.interview'))).toBeChecked();
  await expect(phone.getControl('Zeynep Arslan')).toBeVisible();
  await captureScreen(phone, 'hr-02-pipeline');
  await phone.tap(t('common.moreActions', { title: 'Zeynep Arslan' }));
  await captureScreen(phone, 'hr-03-card-menu');
  await phone.chooseInSheet(t('hr.applications.reject'));
  await phone.tapInSheet(t('hr.applications.rejectionReasons.salary'));
  await captureScreen(phone, 'hr-04-rejection');
  await phone.chooseInSheet(t('common.dismiss'));
  await phone.tap('Zeynep Arslan');
  await captureScreen(phone, 'hr-05-application');
  await phone.goBack();
  await phone.chooseAction(t('hr.postings.showDetails'));
  await captureScreen(phone, 'hr-06-posting');
  await phone.goBack();

  await phone.openTile('hr', t('hr.candidates.title'));
  await captureScreen(phone, 'hr-07-candidates');
  await phone.fillField(t('hr.candidates.search'), 'irem');
  await phone.tap('İrem Şahin');
  await expect(phone.getControl('Kalite kontrol analisti')).toBeVisible();
  await captureScreen(phone, 'hr-08-candidate');
  await phone.goBack();
  await phone.goBack();
  await captureScreen(phone, 'hr-09-menu');
  await phone.tap(t('hr.interviews.title'));
  await captureScreen(phone, 'hr-10-interviews');
  await phone.goBack();

  await phone.tap(t('hr.offers.title'));
  await captureScreen(phone, 'hr-11-offers');
  await phone.tap('Deniz Karaca');
  await captureScreen(phone, 'hr-12-offer');
  const letter = await captureReport(phone, 'hr-offer-letter', () => phone.tap(t('hr.offers.shareLetter')));
  expect(letter).toMatch(/Marmara Kimya[^]*Deniz Karaca[^]*₺62.500.00/);
  await phone.tap(t('hr.offers.decline'));
  await captureScreen(phone, 'hr-20-offer-decline');
});

test('recruitment forms', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'units', { name: 'Üretim', type: 'department' });
  await api.createRecord(admin, 'candidates', { fullName: 'Zeynep Arslan', phone: '+90 555 000 01 10' });
  const phone = await openPhone(await api.createMember(admin, 'hr'));
  await phone.openTile('hr', t('hr.candidates.title'));
  await phone.tap('Zeynep Arslan');
  await captureScreen(phone, 'hr-23-candidate-without-posting');
  await phone.goBack();
  await phone.openTile('hr', t('hr.postings.title'));
  await captureScreen(phone, 'hr-13-no-postings');
  await phone.tap(t('hr.postings.add'));
  await phone.fillField(t('hr.postings.fields.title'), 'Proses teknisyeni');
  await phone.selectOption(t('common.unit'), 'Üretim');
  await captureScreen(phone, 'hr-14-posting-form');
  await phone.tap(t('common.save'));
  await phone.tap(t('hr.postings.open'));
  await phone.tap(t('hr.postings.showBoard'));
  await captureScreen(phone, 'hr-21-empty-pipeline');
  await phone.tap(t('hr.applications.add'));
  await expect(phone.getControl('Zeynep Arslan')).toBeVisible();
  await captureScreen(phone, 'hr-15-candidate-picker');
  await phone.chooseInSheet(t('hr.candidates.add'));
  await phone.fillField(t('hr.candidates.fields.fullName'), 'Zehra Arslan');
  await phone.fillField(t('hr.candidates.fields.phone'), '05550000110');
  await expect(phone.getText(t('hr.candidates.duplicate.phone', { name: 'Zeynep Arslan' }))).toBeVisible();
  await captureScreen(phone, 'hr-16-candidate-form');
  await phone.tap(t('common.save'));

  await phone.tap('Zehra Arslan');
  await expect(phone.getText(t('hr.applications.appliedOn'))).toBeVisible();
  await phone.chooseAction(t('hr.applications.moveTo.offer'));
  await phone.tap(t('hr.offers.add'));
  await phone.fillField(t('hr.offers.fields.salary'), '52500,75');
  await captureScreen(phone, 'hr-17-offer-form');
  await phone.tap(t('common.save'));
  await expect(phone.getControl(t('approvals.submit'))).toBeEnabled();
  await captureScreen(phone, 'hr-22-draft-offer');
  await phone.goBack();
  await phone.chooseAction(t('hr.hire.start'));
  await phone.fillField(t('people.fields.nationalId'), '10000000146');
  await captureScreen(phone, 'hr-18-hire-form');
  await phone.tap(t('approvals.submit'));
  await expect(phone.getText(t('approvals.waitingFor', { name: admin.name }))).toBeVisible();
  await captureScreen(phone, 'hr-19-locked-application');
});

test('a rehire, and an employee whose hire was withdrawn', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const postingId = await api.createRecord(admin, 'postings', { title: 'Proses teknisyeni' });
  await api.send(admin, 'POST', `/postings/${postingId}/open`);

  async function createApplicationAtOffer(fullName: string): Promise<string> {
    const candidateId = await api.createRecord(admin, 'candidates', { fullName, phone: '0555 000 01 10' });
    const applicationId = await api.createRecord(admin, 'applications', { postingId, candidateId });
    await api.send(admin, 'POST', `/applications/${applicationId}/move`, { stage: 'offer' });
    return applicationId;
  }

  const hire = { nationalId: '10000000214', hireDate: '2031-02-03' };
  await api.send(admin, 'POST', `/applications/${await createApplicationAtOffer('Şule Ünal')}/request-hire`, hire);
  const [request] = await api.listRecords(admin, 'approvalRequest');
  await api.send(admin, 'POST', `/approval-requests/${request?.id}/withdraw`);
  await api.send(admin, 'POST', '/modules/approvals/configure', { isEnabled: false });
  const personId = await api.createRecord(admin, 'people', { fullName: 'Zeynep Kaya', nationalId: '10000000146' });
  await api.createRecord(admin, 'ppe-issues', {
    personId,
    item: 'Baret',
    issuedAt: '2024-06-01',
    replaceBy: '2025-06-01',
  });
  await api.createRecord(admin, 'responsibilities', { personId, duty: 'Sıcak iş izinleri', assignedAt: '2024-06-01' });
  const termination = { terminationDate: '2025-03-31', reason: 'resignation' };
  await api.send(admin, 'POST', `/people/${personId}/request-termination`, termination);
  await createApplicationAtOffer('Zeynep Arslan');

  const phone = await openPhone(admin);
  await phone.openTile('hr', t('hr.candidates.title'));
  await phone.tap('Zeynep Arslan');
  await phone.tap('Proses teknisyeni');
  await expect(phone.getText(t('hr.applications.appliedOn'))).toBeVisible();
  await phone.chooseAction(t('hr.hire.start'));
  await phone.fillField(t('people.fields.nationalId'), hire.nationalId);
  await phone.tap(t('hr.hire.start'));
  await expect(phone.getText(t('people.errors.national_id_name_mismatch'))).toBeVisible();
  await captureScreen(phone, 'hr-24-mistyped-national-id');
  await phone.fillField(t('people.fields.nationalId'), '10000000146');
  await expect(phone.getText(t('hr.hire.formerEmployee', { name: 'Zeynep Kaya' }))).toBeVisible();
  await captureScreen(phone, 'hr-25-rehire-form');
  await phone.tap(t('hr.hire.start'));
  await phone.tap(t('hr.hire.showFile'));
  await phone.tap(t('personItems.ppeIssue.tab'));
  await expect(phone.getText(t('personItems.ppeIssue.ended'))).toBeVisible();
  await captureScreen(phone, 'hr-26-past-equipment');
  await phone.page.getByRole('tab', { name: t('people.tabs.job'), exact: true }).click();
  await phone.getText('Sıcak iş izinleri').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'hr-27-past-duty');
  for (let screenCount = 0; screenCount < 3; screenCount++) await phone.goBack();

  await phone.openTile('personnel', t('people.title'));
  await phone.tap(t('people.add'));
  await phone.fillField(t('people.fields.fullName'), 'Şule Ünal');
  await phone.fillField(t('people.fields.nationalId'), hire.nationalId);
  await expect(phone.getText(t('people.candidateFileHolder', { name: 'Şule Ünal' }))).toBeVisible();
  await captureScreen(phone, 'hr-28-candidate-file');
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('people.count', { count: 2 }))).toBeVisible();
  await expect(phone.getControl(t('people.statuses.candidate'))).toBeHidden();
  await captureScreen(phone, 'hr-29-activated-file');
});

test('adding a former employee, with the HR module on and off', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const name = 'Zeynep Kaya';
  await api.send(admin, 'POST', '/modules/approvals/configure', { isEnabled: false });
  const personId = await api.createRecord(admin, 'people', { fullName: name, nationalId: '10000000146' });
  const termination = { terminationDate: '2025-03-31', reason: 'resignation' };
  await api.send(admin, 'POST', `/people/${personId}/request-termination`, termination);

  const phone = await openPhone(admin);
  await phone.openTile('personnel', t('people.title'));
  await phone.tap(t('people.add'));
  await phone.fillField(t('people.fields.fullName'), name);
  await phone.fillField(t('people.fields.nationalId'), '10000000146');
  await expect(phone.getText(t('people.formerEmployeeNeedsHire', { name }))).toBeVisible();
  await captureScreen(phone, 'hr-30-former-employee-needs-hire');

  await api.send(admin, 'POST', '/modules/hr/configure', { isEnabled: false });
  await expect(phone.getText(t('people.formerEmployeeHolder', { name }))).toBeVisible();
  await phone.pickDate(t('people.fields.hireDate'), termination.terminationDate);
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'hr-31-rehire-without-hr');
  await phone.pickDate(t('people.fields.hireDate'), '2025-04-01');
  await phone.tap(t('common.save'));
  await expect(phone.getControl(name)).toBeVisible();
  await expect.poll(() => api.listRecords(admin, 'person')).toMatchObject([{ id: personId, status: 'active' }]);
});
