import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { target } from '@/domain/notifications';
import type { Notifier, Permission } from './ports';

const CHANNEL = 'reminders';

// Android 13 reports "denied" before it has ever asked, so `canAskAgain` is what tells the two apart.
const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

export function createExpoNotifier(): Notifier {
  // Without a handler, a reminder that falls due while the app is open would not show.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    async nameChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    scheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier),

    async schedule({ id, at, title, body, kind, targetId }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { kind, targetId } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onOpen(handler) {
      function opened(response: Notifications.NotificationResponse | null): void {
        const tapped = target.safeParse(response?.notification.request.content.data);
        if (!tapped.success) return;
        Notifications.clearLastNotificationResponse();
        handler(tapped.data);
      }
      opened(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(opened);
      return () => subscription.remove();
    },
  };
}
