import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translateKey } from '@/locales/i18n';
import type { NotificationCenter, PushMessage } from '@/services/push/types';

const CHANNEL_ID = 'baret';

async function requestNotification(
  message: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const { id, title, body } = message;
  const data = { message: JSON.stringify(message), isScheduled: 'showAt' in message };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export const notificationCenter: NotificationCenter = {
  async configure() {
    // Applies in the foreground, where the app itself announces every message except a scheduled one.
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const isScheduled = request.content.data?.isScheduled === true;
        return {
          shouldShowBanner: isScheduled,
          shouldPlaySound: isScheduled,
          shouldShowList: true,
          shouldSetBadge: false,
        };
      },
    });
    if (Platform.OS !== 'android') return;
    // Android 13 shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: translateKey('inbox.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  presentMessage: (message) => requestNotification(message, { channelId: CHANNEL_ID }),

  scheduleMessage: (message) =>
    requestNotification(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(message.showAt),
      channelId: CHANNEL_ID,
    }),

  cancelMessage: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearMessages() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const message = response?.notification.request.content.data?.message;
      if (typeof message !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(JSON.parse(message));
    }
    // The tap that started the app can precede the listener.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
