import { waitFor } from '@testing-library/react-native';
import { buildCategoryChange } from '@/models/notifications';
import { buildTaskCompletion } from '@/models/tasks';
import { connectPush, type Push } from '@/services/push/connectPush';
import { LocalPushGateway } from '@/services/push/localPushGateway';
import { SessionManager } from '@/services/session/sessionManager';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { FakeNotificationCenter } from '../support/fakeNotificationCenter';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

const HOUR_MS = 3_600_000;

let center: FakeNotificationCenter;
let server: FakeServer;
let phone: TestPhone;
let push: Push;
let runBackgroundTask: () => Promise<void>;

/** Starts the app's services as the entry point does, with no React tree. */
async function startApp(): Promise<void> {
  await phone.sessionManager.findSession()?.workspace.close();
  phone.sessionManager = new SessionManager(phone.device);
  const sessionRestored = phone.sessionManager.restoreSession();
  push = connectPush(phone.device, phone.sessionManager, sessionRestored);
  await sessionRestored;
}

function putNotification(fields: Partial<Schemas['Notification']> = {}): string {
  const defaults = { title: 'New task', body: '', linkType: 'task', linkId: createId(), readAt: null };
  return server.putRecord('notification', { ...defaults, ...fields }).id;
}

/** Returns the id of the deadline's only reminder. */
function putDeadline(hoursUntilReminder: number, fields: Partial<Schemas['Deadline']> = {}): string {
  const remindAtMs = Date.now() + hoursUntilReminder * HOUR_MS;
  const reminder = { id: createId(), dayOffset: 1, remindAt: new Date(remindAtMs).toISOString() };
  server.putRecord('deadline', {
    label: { en: 'Contract ends', tr: 'Sözleşme bitişi' },
    title: 'Anadolu OSGB',
    linkType: 'contract',
    linkId: createId(),
    dueDate: new Date(remindAtMs + 24 * HOUR_MS).toISOString().slice(0, 10),
    dueAt: null,
    reminders: [reminder],
    ...fields,
  });
  return reminder.id;
}

beforeEach(async () => {
  center = new FakeNotificationCenter();
  server = new FakeServer();
  phone = new TestPhone(server, {
    createPushGateway: (findWorkspace) => new LocalPushGateway(center, findWorkspace),
    registerBackgroundTask: (task) => (runBackgroundTask = task),
  });
  await startApp();
  await phone.signIn();
});

describe('a notification', () => {
  it('is shown by the background task of a restarted app', async () => {
    const id = putNotification();

    await startApp();
    await runBackgroundTask();

    expect(center.presentedMessages).toMatchObject([{ id, title: 'New task', orgId: server.orgId }]);
  });

  it('reaches onMessage as soon as it is synced', async () => {
    const handler = jest.fn();
    push.gateway.onMessage(handler);
    const id = putNotification();

    await phone.syncAll();

    await waitFor(() => expect(handler.mock.calls).toMatchObject([[{ id }]]));
  });

  it('is shown once across a restart and a new sign-in', async () => {
    putNotification();
    await runBackgroundTask();

    await startApp();
    await phone.sessionManager.signOut();
    await phone.signIn();
    await runBackgroundTask();

    expect(center.presentedMessages).toHaveLength(1);
  });

  it('is not shown if it was read on another phone', async () => {
    putNotification({ readAt: new Date().toISOString() });

    await runBackgroundTask();

    expect(center.presentedMessages).toEqual([]);
  });

  it('is part of one summary when more than five arrive together', async () => {
    for (let index = 0; index < 6; index++) putNotification();

    await runBackgroundTask();

    expect(center.presentedMessages).toMatchObject([{ title: '6 new notifications', link: null }]);
  });

  it('waits for the screens when its tap started the app', async () => {
    putNotification();
    await runBackgroundTask();
    center.launchMessage = center.presentedMessages[0];

    await startApp();

    await waitFor(() => expect(push.openedMessage.getState()).toEqual(center.launchMessage));
  });
});

describe('the local schedule', () => {
  it('holds the nearest 50 reminders of 1,000 deadlines', async () => {
    const farthestFirst = Array.from({ length: 1000 }, (_item, index) => putDeadline(1000 - index));

    await runBackgroundTask();

    expect(center.listScheduledIds()).toEqual(farthestFirst.slice(-50).reverse());
  });

  it('is cancelled by signing out', async () => {
    putDeadline(1);
    await runBackgroundTask();

    await phone.sessionManager.signOut();

    await waitFor(() => expect(center.listScheduledIds()).toEqual([]));
  });

  it("suppresses the server's copy of a scheduled reminder", async () => {
    const id = putDeadline(1);
    await runBackgroundTask();

    putNotification({ id, category: 'reminder' });
    await runBackgroundTask();

    expect(center.presentedMessages).toEqual([]);
  });

  it('follows a moved deadline', async () => {
    const id = createId();
    putDeadline(1, { id });
    await runBackgroundTask();

    const movedReminderId = putDeadline(48, { id });
    await runBackgroundTask();

    expect(center.listScheduledIds()).toEqual([movedReminderId]);
  });

  it('drops a task that is completed offline', async () => {
    const task = server.putRecord('task', { title: 'Inspect', dueAt: '2100-01-01T09:00:00.000Z', completedAt: null });
    putDeadline(1, { linkType: 'task', linkId: task.id, dueAt: task.dueAt });
    await runBackgroundTask();
    expect(center.listScheduledIds()).toHaveLength(1);

    await phone.setOnline(false);
    await phone.queueWrite(buildTaskCompletion({ ...task, syncState: 'synced' }, phone.workspace.userId, new Date()));

    await waitFor(() => expect(center.listScheduledIds()).toEqual([]));
  });

  it('is emptied when reminders are muted offline', async () => {
    putDeadline(1);
    await runBackgroundTask();

    await phone.setOnline(false);
    await phone.queueWrite(
      await buildCategoryChange(phone.replica, { category: 'reminder', isEnabled: false, title: '' }),
    );

    await waitFor(() => expect(center.listScheduledIds()).toEqual([]));
  });

  it('is filled once the permission is granted', async () => {
    center.permission = 'undetermined';
    const id = putDeadline(1);
    await runBackgroundTask();
    expect(center.listScheduledIds()).toEqual([]);

    await push.gateway.requestPermission();

    expect(center.listScheduledIds()).toEqual([id]);
  });
});
