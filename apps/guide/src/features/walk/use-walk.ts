import { useStore } from 'zustand';
import { useServices } from '../services';

export function useJourney() {
  return useStore(useServices().walk.state, (state) => state.journey);
}

export function useJourneyTrail() {
  return useStore(useServices().walk.state, (state) => state.trail);
}

export function useIsTracking(): boolean {
  return useStore(useServices().walk.state, (state) => state.isTracking);
}

export function useBackgroundStatus() {
  return useStore(useServices().walk.resourceState, (state) => state.backgroundStatus);
}
