import { selectText, type Waypoint } from '@trails/content';
import type { WalkNotification } from '../../ports/alerts';
import { getPointTitle } from '../trails/point-title';
import type { WalkDependencies } from './walk-dependencies';

/** Each alert vibrates, and shows a notification if the app is in the background. */
export function createWalkAlerts({ ports: { alerts, lifecycle }, settings, toasts }: WalkDependencies) {
  async function sendAlert(notification: WalkNotification): Promise<void> {
    try {
      alerts.vibrate();
      if (lifecycle.isVisible()) return;
      await alerts.showNotification(
        notification,
        settings.getTranslator().formatMessage('walk.notification.channel'),
      );
    } catch (error) {
      console.warn('Failed to send a walk alert', error);
    }
  }

  return {
    announceArrival(point: Waypoint): Promise<void> {
      const { formatMessage, language } = settings.getTranslator();
      const title = selectText(getPointTitle(point), language);
      return sendAlert({ title, body: formatMessage('walk.notification.arrival'), pointId: point.id });
    },

    announceOffRoute(): Promise<void> {
      const { formatMessage } = settings.getTranslator();
      const title = formatMessage('walk.offRoute.title');
      if (lifecycle.isVisible()) toasts.showToast(title);
      return sendAlert({ title, body: formatMessage('walk.offRoute.body') });
    },

    announceAutoPause(): Promise<void> {
      const { formatMessage } = settings.getTranslator();
      return sendAlert({
        title: formatMessage('walk.paused.title'),
        body: formatMessage('walk.paused.autoBody'),
      });
    },
  };
}
