import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../keyValueStorage';
import type { PushGateway, PushMessage } from '../pushGateway';
import { createPushEvents } from '../pushEvents';
import { createExpoPermission } from './expoPermission';

const CHANNEL_ID = 'dispatch';
const LAST_TAPPED_ID_KEY = 'lastTappedNotificationId';

function readMessage({ identifier, content }: Notifications.NotificationRequest): PushMessage {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    deepLink: String(content.data?.deepLink ?? '/inbox'),
  };
}

export function createNativePushGateway(storage: KeyValueStorage): PushGateway {
  const permission = createExpoPermission(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync,
  );
  const events = createPushEvents();

  function handleTap(response: Notifications.NotificationResponse): void {
    const message = readMessage(response.notification.request);
    Notifications.clearLastNotificationResponse();
    // The launching tap can also reach the listener, and Android replays it from Recents.
    if (storage.getString(LAST_TAPPED_ID_KEY) !== message.id) {
      storage.setString(LAST_TAPPED_ID_KEY, message.id);
      events.reportTap(message);
    }
  }

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(handleTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleTap(launchResponse);
  }

  return {
    async register() {
      // Android shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Jobs, permits and alerts',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return permission.request();
    },
    getPermissionStatus: permission.getStatus,
    async show(message) {
      events.reportReceipt(message);
      if ((await permission.getStatus()) === 'granted') {
        const { id, title, body, deepLink } = message;
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { deepLink } },
          trigger: { channelId: CHANNEL_ID },
        });
      }
    },
    onReceive: events.onReceive,
    onTap: events.onTap,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
