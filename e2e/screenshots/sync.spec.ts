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
