import { expect, test } from '../support/fixtures';
import { deliverPushMessages, tapLastPushMessage } from '../support/push';

test('the assignee of a training planned 7 days ahead receives a push that day', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const assigneePhone = await openPhone(await api.createMember(admin, 'safety', { name: 'Elif Demir' }));
  await expect(assigneePhone.getText('Compliance score')).toBeVisible();
  const adminPhone = await openPhone(admin);

  await adminPhone.openTile('safety', 'Trainings');
  await adminPhone.tap('Add training');
  // The form proposes a date 7 days ahead.
  await adminPhone.chooseInSheet('Plan a training');
  await adminPhone.selectOption('Assignee', 'Elif Demir');
  await adminPhone.tap('Save');
  await expect.poll(() => api.listRecords(admin, 'training')).toHaveLength(1);
  await api.runScheduledJob('sendReminders');

  await expect
    .poll(async () => (await deliverPushMessages(assigneePhone)).filter(({ link }) => link?.category === 'reminder'))
    .toMatchObject([{ title: 'Training: Basic safety training', body: expect.stringContaining('in 7 days') }]);
  await tapLastPushMessage(assigneePhone);
  await expect(assigneePhone.getControl('Take attendance')).toBeVisible();
});
