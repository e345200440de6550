import { useStore } from 'zustand';
import { useServices } from '../services';
import type { Settings } from './settings-store';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.state, (settings) => settings[key]);
}
