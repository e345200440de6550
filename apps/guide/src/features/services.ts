import { createContext, use } from 'react';
import type { Ports } from '../ports';
import type { Analytics } from '../ports/analytics';
import type { SettingsStore } from './settings/settings-store';
import type { ToastStore } from './toasts/toast-store';
import type { VisitStore } from './visits/visit-store';

/** The app's stores. They live outside React, so that a background task or a test can drive them. */
export interface Services {
  ports: Ports;
  /** Resolves once every store has loaded from storage. It does not wait for the network. */
  ready: Promise<void>;
  analytics: Analytics;
  settings: SettingsStore;
  toasts: ToastStore;
  visits: VisitStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
