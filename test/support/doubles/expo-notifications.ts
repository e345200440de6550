/** expo-notifications with its traps: Android needs a channel, and a tap that launched the app precedes any listener. */
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };

const createInitialState = () => ({
  hasPermission: false,
  channels: new Map(),
  shown: [],
  lastResponse: null,
});

export const nativeNotifications = {
  ...createInitialState(),
  listener: null,
  reset: () => void Object.assign(nativeNotifications, createInitialState()),
  tapLatest() {
    nativeNotifications.lastResponse = {
      notification: { request: { content: nativeNotifications.shown.at(-1) } },
    };
    nativeNotifications.listener?.(nativeNotifications.lastResponse);
  },
};

export const getLastNotificationResponse = () => nativeNotifications.lastResponse;
export const clearLastNotificationResponse = () => void (nativeNotifications.lastResponse = null);
export const addNotificationResponseReceivedListener = (listener) =>
  void (nativeNotifications.listener = listener);
export const setNotificationChannelAsync = async (id, channel) =>
  void nativeNotifications.channels.set(id, channel);

export async function requestPermissionsAsync() {
  nativeNotifications.hasPermission = Platform.OS === 'ios' || nativeNotifications.channels.size > 0;
}

export async function scheduleNotificationAsync({ content }) {
  if (nativeNotifications.hasPermission) nativeNotifications.shown.push(content);
}
