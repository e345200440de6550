import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import type { Alerts } from '../../ports/alerts';

const CHANNEL_ID = 'walk';

/** Creates the channel, or renames it. Android 13 shows the permission prompt only once a channel exists. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: true,
  });
}

export function createNativeAlerts(): Alerts {
  return {
    async requestPermission(channelName) {
      await saveChannel(channelName);
      await Notifications.requestPermissionsAsync();
    },

    vibrate: () => Vibration.vibrate(),

    async showNotification({ title, body, pointId }, channelName) {
      await saveChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        // iOS vibrates only for a notification that has a sound.
        content: { title, body, sound: true, data: pointId === undefined ? {} : { pointId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const pointId = response?.notification.request.content.data?.pointId;
        if (typeof pointId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(pointId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    },
  };
}
