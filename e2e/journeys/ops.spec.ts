import { expect, test } from '../support/fixtures';
import { tapLastPushMessage } from '../support/push';

const DESCRIPTION = 'A pallet slid off the rack.';
const TITLE = 'Inspect the racks';

test('a manager follows up a field report offline, loses an edit conflict, and opens a task of another organization', async ({
  api,
  openPhone,
}) => {
  const admin = await api.createOrganization('Open Kimya');
  const manager = await api.createMember(admin, 'ops');
  const assignee = await api.createMember(admin, 'field', { name: 'Murat Kaya' });
  const otherAdmin = await api.createOrganization('Other Lojistik');
  const otherMembership = await api.createMember(otherAdmin, 'ops', { email: manager.email });
  const now = new Date().toISOString();
  const phone = await openPhone(manager);
  await phone.tap('Open Kimya');

  await test.step('a field report reaches the dashboard', async () => {
    await api.createRecord(assignee, 'incidents', { type: 'nearMiss', occurredAt: now, description: DESCRIPTION });
    await phone.tap(DESCRIPTION);
    await expect(phone.getText('Murat Kaya')).toBeVisible();
    await phone.goBack();
  });

  await test.step('a task is assigned, completed and reopened offline', async () => {
    await phone.openTab('Tasks');
    await phone.setOffline(true);
    await phone.tap('Month');
    await phone.tap('New task');
    await phone.fillField('Title', TITLE);
    await phone.selectOption('Assigned to', 'Murat Kaya');
    await phone.tap('Save task');
    await phone.tap(TITLE);
    for (const step of ['Mark as done', 'Reopen', 'Mark as done']) await phone.tap(step);
    await phone.setOffline(false);
    await expect.poll(() => api.listRecords(assignee, 'task')).toMatchObject([{ title: TITLE, status: 'done' }]);
  });

  await test.step('the later of two edits wins, and the offline editor sees what was replaced', async () => {
    await phone.setOffline(true);
    await phone.chooseAction('Edit task');
    await phone.fillField('Notes', 'Start with aisle 2.');
    await phone.tap('Save task');
    await expect(phone.getControl('Reopen')).toBeVisible();
    const [task] = await api.listRecords(assignee, 'task');
    const { id, title, dueAt, assigneeId, version: baseVersion } = task!;
    await api.send(assignee, 'PUT', `/tasks/${id}`, {
      title,
      dueAt,
      assigneeId,
      baseVersion,
      notes: 'One beam is bent.',
    });
    await phone.setOffline(false);
    await expect(phone.getText('One beam is bent.')).toBeVisible();
    await phone.goBack();
    await phone.openTab('Inbox');
    await phone.tap('Your edit was replaced');
    await expect(phone.getText('Start with aisle 2.')).toBeVisible();
    expect(await api.listRecords(admin, 'task')).toMatchObject([{ notes: 'One beam is bent.' }]);
  });

  await test.step('a tapped notification opens its task in another organization', async () => {
    await api.createRecord(otherAdmin, 'tasks', {
      title: 'Count the extinguishers',
      dueAt: now,
      assigneeId: manager.userId,
    });
    await tapLastPushMessage(phone);
    await expect(phone.getControl('Mark as done')).toBeVisible();
    await expect
      .poll(() => api.listRecords(otherMembership, 'notification'))
      .toMatchObject([{ readAt: expect.any(String) }]);
  });
});
