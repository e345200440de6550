import type { Guide, Trail } from '@trails/content';
import { useStore } from 'zustand';
import { useServices } from '../services';

export function useTrails(): Trail[] {
  return useStore(useServices().downloads.state, (state) => state.trails);
}

export function useGuide(): Guide | null {
  return useStore(useServices().downloads.state, (state) => state.guide);
}
