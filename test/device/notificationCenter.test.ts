import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationCenter } from '@/services/device/notificationCenter';
import type { PushMessage } from '@/services/push/types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const MESSAGE: PushMessage = { id: 'message-id', title: 'Task', body: 'Tomorrow', orgId: 'org-id', link: null };

beforeEach(() => jest.clearAllMocks());

it('creates a channel on Android only', async () => {
  await notificationCenter.configure();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('schedules a message under its id, at its time and on the channel', async () => {
  const showAt = '2027-03-08T05:00:00.000Z';

  await notificationCenter.scheduleMessage({ ...MESSAGE, showAt });

  expect(mocks.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: MESSAGE.id, trigger: { type: 'date', date: new Date(showAt), channelId: 'baret' } },
  ]);
});

it('reports the message whose tap started the app', async () => {
  await notificationCenter.presentMessage(MESSAGE);
  const [request] = mocks.scheduleNotificationAsync.mock.lastCall;
  mocks.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const handler = jest.fn();

  notificationCenter.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(MESSAGE);
});

it('reports a tap while the app is running', async () => {
  await notificationCenter.presentMessage(MESSAGE);
  const [request] = mocks.scheduleNotificationAsync.mock.lastCall;
  const handler = jest.fn();
  notificationCenter.onOpen(handler);
  const [emitResponse] = mocks.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: { request } });

  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %o to %s', async (response, expected) => {
  mocks.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await notificationCenter.getPermission()).toBe(expected);
});
