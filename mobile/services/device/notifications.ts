import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { LocalNotification, NotificationPermission } from '~/types/device';

const channelId = 'work';

// Without a handler, a notification raised while the app is in front is thrown away.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const ensureChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export async function readNotificationPermission(): Promise<NotificationPermission> {
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undecided' : 'denied';
}

/** Shows the phone's question, or its settings once it will no longer ask. */
export async function askForNotifications(channelName: string) {
  // Android 13 asks only once the app has a channel.
  await ensureChannel(channelName);
  const { canAskAgain } = await Notifications.getPermissionsAsync();
  await (canAskAgain === false ? Linking.openSettings() : Notifications.requestPermissionsAsync());
}

/** Only the phone's own settings can undo a refusal, and this platform can open them. */
export const canUndoRefusal: boolean = true;

export async function showNotification(notification: LocalNotification, channelName: string) {
  const { id, title, body, path } = notification;
  await ensureChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger: { channelId },
  });
}

export function onNotificationTap(open: (path: string) => void) {
  const listener = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') open(path);
  });
  return () => listener.remove();
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
