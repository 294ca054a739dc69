import { translateKey as t } from '@/locales/i18n';
import { expect, test } from '../support/fixtures';
import { captureReport, captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Şükriye Gülçiçek Nurhayat Büyükçağlayanoğulları Işıközlü';

test('trainings, matrix and topics', async ({ openPhone }) => {
  const phone = await signInToDemo(await openPhone(), 'safety');
  await phone.tap(t('dashboard.counts.expiredTrainings'));
  await phone.tapText('Temel İSG eğitimi');
  await expect(phone.getText(t('trainings.expiredNotice'))).toBeVisible();
  await captureScreen(phone, 'trainings-01-expired');
  await phone.goBack();
  await phone.openTile('safety', t('trainings.title'));
  await captureScreen(phone, 'trainings-02-list');
  await phone.chooseAction(t('trainings.topics.title'));
  await captureScreen(phone, 'trainings-03-topics');
  await phone.goBack();
  await phone.tapText(t('trainings.matrix.title'));
  await captureScreen(phone, 'trainings-04-matrix');
  await phone.tap(t('trainings.matrix.views.never'));
  await phone.tap(t('trainings.matrix.planForDue'));
  await expect(phone.getText(t('trainings.selectDue'))).toBeVisible();
  await captureScreen(phone, 'trainings-05-form');
  await phone.goBack();
  await phone.tapText('Cemal Bulut');
  await expect(phone.getText(t('trainings.person.missing'))).toBeVisible();
  await captureScreen(phone, 'trainings-06-person');
});

test('a training from its plan to its certificates', async ({ api, openPhone }) => {
  const admin = await api.createOrganization('Marmara Kimya Sanayi ve Ticaret A.Ş.');
  for (const [index, fullName] of [LONG_NAME, 'Ali Güler', 'Cemal Bulut'].entries()) {
    await api.createRecord(admin, 'people', {
      fullName,
      jobTitle: 'Dolum operatörü',
      nationalId: `1000000010${index}`,
    });
  }
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('trainings.title'));
  await captureScreen(phone, 'trainings-07-empty');
  await phone.tap(t('trainings.add'));
  await phone.chooseInSheet(t('trainings.plan'));
  await phone.tap(t('trainings.selectDue'));
  await phone.fillField(t('trainings.fields.trainer'), 'Elif Demir');
  await expect(phone.getText('Ali Güler')).toBeVisible();
  await phone.tap(t('common.save'));
  await phone.tapText(t('people.count', { count: 3 }));
  await phone.tap(t('trainings.attendance.take'));
  await expect(phone.getText('Ali Güler')).toBeVisible();
  await captureScreen(phone, 'trainings-08-upcoming');
  await phone.tap(t('trainings.attendance.moveToToday'));
  await phone.setOffline(true);
  await phone.tap(`${t('trainings.attendance.views.absent')}: Cemal Bulut`);
  await phone.tap(`${t('trainings.attendance.views.present')}: Ali Güler`);
  await expect(phone.getControl(t('trainings.attendance.markRest', { count: 1 }))).toBeVisible();
  await captureScreen(phone, 'trainings-09-attendance-offline');
  await phone.tap(t('trainings.attendance.markRest', { count: 1 }));
  await phone.tap(t('common.done'));
  await phone.tap(t('trainings.certificate.issue', { count: 2 }));
  await expect(phone.getText(t('trainings.certificate.awaitingNumbers'))).toBeVisible();
  await captureScreen(phone, 'trainings-10-batch-offline');
  await phone.setOffline(false);
  await phone.tap(t('trainings.certificate.resume', { count: 2 }));
  await expect(phone.getText(t('trainings.certificate.ready', { count: 2 }))).toBeVisible();
  await captureScreen(phone, 'trainings-11-certified');
  await captureReport(phone, 'trainings-attendance-sheet', () => phone.tapText(t('trainings.sheet.title')));
  await phone.tapText(t('trainings.attendeesAndCertificates'));
  await captureScreen(phone, 'trainings-12-certificates');
  await phone.tapText(LONG_NAME);
  await captureScreen(phone, 'trainings-13-certificate');
  const text = await captureReport(phone, 'trainings-certificate', () =>
    phone.tap(t('common.file.share', { title: '' })),
  );
  expect(text).toContain(LONG_NAME);
});

test('a past training of a new topic', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  await api.createRecord(admin, 'people', { fullName: 'Ali Güler', nationalId: '10000000146' });
  const phone = await openPhone(admin);
  await phone.openTile('safety', t('trainings.title'));
  await phone.tap(t('trainings.add'));
  await phone.chooseInSheet(t('trainings.recordPast'));
  await phone.tap(t('trainings.topics.add'));
  await phone.fillField(t('trainings.topics.fields.name'), 'Yüksekte çalışma');
  await captureScreen(phone, 'trainings-14-topic-form');
  await phone.tap(t('common.save'));
  await expect(phone.getControl(`${t('trainings.fields.topic')}: Yüksekte çalışma`)).toBeVisible();
  await phone.tap(t('common.save'));
  await captureScreen(phone, 'trainings-15-past-form');
  await phone.tap(t('trainings.selectAll'));
  await expect(phone.getText('Ali Güler')).toBeVisible();
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('trainings.attendedCount', { present: 1, all: 1 }))).toBeVisible();
});
