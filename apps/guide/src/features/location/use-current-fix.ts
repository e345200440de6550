import type { Fix } from '@trails/walk';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services';

/** Watches the position while the calling screen is focused. It never prompts for permission. */
export function useCurrentFix(): Fix | null {
  const { location } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? location.retainWatch() : undefined), [isFocused, location]);
  return useStore(location.state, ({ fix }) => (isFocused ? fix : null));
}
