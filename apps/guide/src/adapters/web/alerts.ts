import { Vibration } from 'react-native';
import type { Alerts } from '../../ports/alerts';

/** A hidden page receives no fixes, so it never has anything to notify. */
export function createWebAlerts(): Alerts {
  return {
    vibrate: () => Vibration.vibrate(),
    requestPermission: () => Promise.resolve(),
    showNotification: () => Promise.resolve(),
    subscribeToTaps: () => undefined,
  };
}
