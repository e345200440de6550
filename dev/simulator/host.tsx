import type { ComponentType } from 'react';
import type { createDevApp } from './create-dev-app';
import { SimulatorDrawer } from './simulator-drawer';

export function selectRootComponent(buildDevApp: typeof createDevApp): ComponentType {
  const devApp = buildDevApp();
  devApp.simulator.startWalker();
  return () => <SimulatorDrawer {...devApp} />;
}
