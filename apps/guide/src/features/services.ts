import { createContext, use } from 'react';
import type { Ports } from '../ports';
import type { AnalyticsClient } from './analytics/analytics-client';
import type { CatalogStore } from './catalog/catalog-store';
import type { DownloadStore } from './downloads/download-store';
import type { LocationStore } from './location/location-store';
import type { NarrationStore } from './narration/narration-store';
import type { PostcardStore } from './postcards/postcard-store';
import type { SettingsStore } from './settings/settings-store';
import type { ToastStore } from './toasts/toast-store';
import type { VisitStore } from './visits/visit-store';
import type { WalkStore } from './walk/walk-store';

/** The app's stores. They live outside React, so that a background task or a test can drive them. */
export interface Services {
  ports: Ports;
  /** Resolves once every store has loaded from storage. It does not wait for the network. */
  ready: Promise<void>;
  analytics: AnalyticsClient;
  catalog: CatalogStore;
  downloads: DownloadStore;
  location: LocationStore;
  narration: NarrationStore;
  postcards: PostcardStore;
  settings: SettingsStore;
  toasts: ToastStore;
  visits: VisitStore;
  walk: WalkStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
