import type { ComponentType } from 'react';
import type { LocationPermission } from '../../apps/guide/src/ports/location';
import { OFFLINE_COOKIE } from '../server/offline-cookie';
import type { createDevApp } from './create-dev-app';
import { DesktopFrame } from './desktop-frame';
import type { Simulator } from './simulator';
import { SimulatorDrawer } from './simulator-drawer';

declare global {
  interface Window {
    /** For the desktop frame's panel, and for browser tests. */
    simulator?: Simulator;
    /** Browser tests set this to hide the simulator and send their own fixes. */
    isSimulatorScripted?: boolean;
  }
}

const MIN_DESKTOP_WIDTH = 880;
const PERMISSION_KEY = 'simulator.permission';

export function selectRootComponent(buildDevApp: typeof createDevApp): ComponentType {
  const isFramed = window.parent !== window;
  if (!isFramed && !window.isSimulatorScripted && window.innerWidth >= MIN_DESKTOP_WIDTH) return DesktopFrame;

  const permission = (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as LocationPermission;
  const devApp = buildDevApp({ permission });
  const { simulator } = devApp;
  window.simulator = simulator;
  simulator.services.location.state.subscribe(({ access }) =>
    localStorage.setItem(PERMISSION_KEY, access.permission),
  );
  simulator.state.subscribe(({ isOffline }) => {
    document.cookie = `${OFFLINE_COOKIE}; path=/${isOffline ? '' : '; max-age=0'}`;
  });
  simulator.state.setState({ isLocationRefused: permission === 'blocked' });

  if (!window.isSimulatorScripted) simulator.startWalker();
  return isFramed || window.isSimulatorScripted ? devApp.App : () => <SimulatorDrawer {...devApp} />;
}
