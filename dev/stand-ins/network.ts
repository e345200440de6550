import { createStore } from 'zustand/vanilla';
import type { Network } from '../../apps/guide/src/ports/network';

export interface SimulatedNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const isOnline = createStore(() => true);
  return {
    isOnline: isOnline.getState,
    subscribe: isOnline.subscribe,
    setOnline: (value) => isOnline.setState(value),
  };
}
