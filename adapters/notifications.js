import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermission } from './permission';

const CHANNEL_ID = 'default';

// Android shows neither the permission prompt nor a notification until a channel exists.
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: Constants.expoConfig.name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification({ id, title, body }, trigger) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export function createNotifications() {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    show: (notification) => scheduleNotification(notification),
    schedule: (notification) =>
      scheduleNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS refuses an interval of zero.
        seconds: Math.max(1, Math.ceil(notification.delayMs / 1000)),
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
