import type { Alerts } from '../../ports/alerts';
import type { Device } from '../../ports/device';
import type { Lifecycle } from '../../ports/lifecycle';
import type { LocationProvider } from '../../ports/location';
import type { Storage } from '../../ports/storage';
import type { WakeLock } from '../../ports/wake-lock';
import type { Analytics } from '../../ports/analytics';
import type { DownloadStore } from '../downloads/download-store';
import type { LocationStore } from '../location/location-store';
import type { NarrationStore } from '../narration/narration-store';
import type { SettingsStore } from '../settings/settings-store';
import type { Documents } from '../storage/documents';
import type { ToastStore } from '../toasts/toast-store';
import type { VisitStore } from '../visits/visit-store';

export interface WalkDependencies {
  ports: {
    alerts: Alerts;
    device: Device;
    lifecycle: Lifecycle;
    location: LocationProvider;
    storage: Storage;
    wakeLock: WakeLock;
  };
  analytics: Analytics;
  documents: Documents;
  downloads: Pick<DownloadStore, 'retainTrail'>;
  location: LocationStore;
  narration: Pick<
    NarrationStore,
    'beginWalk' | 'discardPausedClip' | 'endWalk' | 'handleArrivals' | 'handleWalkerMoved' | 'openSheet'
  >;
  settings: SettingsStore;
  toasts: ToastStore;
  visits: VisitStore;
}
