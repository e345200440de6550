import { useStore } from 'zustand';
import { useServices } from '../services';
import { canWatchPosition } from './location-access';

/** True if permission is granted and location services are on. */
export function useHasLocation(): boolean {
  return useStore(useServices().location.state, ({ access }) => canWatchPosition(access));
}
