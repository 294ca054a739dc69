import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { tapLastPushMessage } from '../support/push';

const TASK = { title: 'Inspect the eyewash stations', dueAt: new Date().toISOString() };

async function editNotes(phone: Phone, notes: string): Promise<void> {
  await phone.chooseAction('Edit task');
  await phone.fillField('Notes', notes);
  await phone.tap('Save task');
  await expect(phone.getControl('Mark as done')).toBeVisible();
}

test('the later of two edits wins, and the offline editor sees what was replaced', async ({ api, openPhone }) => {
  const admin = await api.createOrganization();
  const manager = await openPhone(await api.createMember(admin, 'ops'));
  const assignee = await openPhone(await api.createMember(admin, 'field', { name: 'Murat Kaya' }));
  await manager.openTab('Tasks');
  await manager.tap('New task');
  await manager.fillField('Title', TASK.title);
  await manager.selectOption('Assigned to', 'Murat Kaya');
  await manager.tap('Save task');
  await manager.tap('All open');
  await manager.tap(TASK.title);
  await assignee.tap(TASK.title);

  await assignee.setOffline(true);
  await editNotes(assignee, 'Station 2 is dry.');
  await editNotes(manager, 'Start with the filling line.');
  await assignee.setOffline(false);

  await expect(assignee.getText('Start with the filling line.')).toBeVisible();
  await assignee.goBack();
  await assignee.openTab('Inbox');
  await assignee.tap('Your edit was replaced');
  await expect(assignee.getText('Station 2 is dry.')).toBeVisible();
  expect(await api.listRecords(admin, 'task')).toMatchObject([{ notes: 'Start with the filling line.' }]);
});

test('a task is created, completed and reopened offline', async ({ api, openPhone }) => {
  const manager = await api.createMember(await api.createOrganization(), 'ops');
  const phone = await openPhone(manager);
  await phone.openTab('Tasks');
  await phone.setOffline(true);

  await phone.tap('Month');
  await phone.tap('New task');
  await phone.fillField('Title', TASK.title);
  await phone.tap('Save task');
  await phone.tap(TASK.title);
  for (const step of ['Mark as done', 'Reopen', 'Mark as done']) await phone.tap(step);
  await phone.setOffline(false);

  await expect.poll(() => api.listRecords(manager, 'task')).toMatchObject([{ title: TASK.title, status: 'done' }]);
});

test('a tapped notification opens its task in another organization', async ({ api, openPhone }) => {
  const manager = await api.createMember(await api.createOrganization('Open Kimya'), 'ops');
  const otherAdmin = await api.createOrganization('Other Lojistik');
  const otherMembership = await api.createMember(otherAdmin, 'ops', { email: manager.email });
  const phone = await openPhone(manager);
  await phone.tap('Open Kimya');
  await api.createRecord(otherAdmin, 'tasks', { ...TASK, assigneeId: manager.userId });

  await tapLastPushMessage(phone);

  await expect(phone.getControl('Mark as done')).toBeVisible();
  await expect
    .poll(() => api.listRecords(otherMembership, 'notification'))
    .toMatchObject([{ readAt: expect.any(String) }]);
});
