import type { Position } from '@trails/content';
import type { Alerts, WalkNotification } from '../../../apps/guide/src/ports/alerts';
import type { MapApp } from '../../../apps/guide/src/ports/map-app';
import type { WakeLock } from '../../../apps/guide/src/ports/wake-lock';

interface RecordingAlerts extends Alerts {
  vibrationCount: number;
  notifications: WalkNotification[];
}

export function createRecordingAlerts(): RecordingAlerts {
  const alerts: RecordingAlerts = {
    vibrationCount: 0,
    notifications: [],
    requestPermission: async () => undefined,
    subscribeToTaps: () => undefined,
    vibrate() {
      alerts.vibrationCount += 1;
    },
    async showNotification(notification) {
      alerts.notifications.push(notification);
    },
  };
  return alerts;
}

export function createRecordingWakeLock(): WakeLock & { isHeld: boolean } {
  const wakeLock = {
    isHeld: false,
    async acquire() {
      wakeLock.isHeld = true;
    },
    async release() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}

export function createRecordingMapApp(): MapApp & { destinations: Position[] } {
  const destinations: Position[] = [];
  return {
    destinations,
    async openDirections(destination) {
      destinations.push(destination);
    },
  };
}
