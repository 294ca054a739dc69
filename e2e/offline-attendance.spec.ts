import { expect, test } from './support/fixtures';

test('two phones mark different attendees offline, and both sets of marks are kept', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const personIds = [
    await api.createRecord(admin, 'people', { fullName: 'Ali Güler', nationalId: '10000000146' }),
    await api.createRecord(admin, 'people', { fullName: 'Şule Ünal', nationalId: '10000000214' }),
  ];
  const trainingId = await api.createRecord(admin, 'trainings', {
    topic: 'First aid',
    plannedAt: new Date().toISOString(),
    durationHours: 16,
    trainer: 'Dr. Can Aksu',
    validMonths: 36,
  });
  await api.send(admin, 'POST', `/trainings/${trainingId}/add-attendees`, { personIds });
  const firstPhone = await openPhone(admin);
  const secondPhone = await openPhone(await api.createMember(admin, 'safety'));
  const phones = [firstPhone, secondPhone];
  for (const phone of phones) {
    await phone.openTile('safety', 'Trainings');
    await phone.tapText('First aid');
    await phone.tap('Take attendance');
    await phone.setOffline(true);
  }

  await firstPhone.tap('Present: Ali Güler');
  await secondPhone.tap('Absent: Şule Ünal');
  for (const phone of phones) await expect(phone.getText('Pending sync')).toBeVisible();
  for (const phone of phones) await phone.setOffline(false);

  for (const phone of phones) {
    await expect(phone.getControl('Present: Ali Güler')).toBeChecked();
    await expect(phone.getControl('Absent: Şule Ünal')).toBeChecked();
  }
});
