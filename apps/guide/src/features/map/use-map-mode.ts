import { useIsOnline } from '../catalog/use-is-online';
import { useGuide } from '../downloads/use-trails';
import { useServices } from '../services';
import type { MapMode } from '../settings/settings-store';
import { useSetting } from '../settings/use-setting';

/** Returns the mode to show: the user's choice if it is available, else Offline. The choice is kept. */
export function useMapMode() {
  const { ports, settings } = useServices();
  const chosenMode = useSetting('mapMode');
  const isOnline = useIsOnline();
  const tiles = useGuide()?.tiles;

  /** Returns the message that says why `mode` is disabled, or null if it is available. */
  function getDisabledReason(mode: MapMode) {
    if (mode === 'offline') return null;
    if (!ports.tileMap.isConfigured(tiles?.[mode])) return 'map.mode.notConfigured';
    return isOnline ? null : 'map.mode.needsConnection';
  }

  const mode = getDisabledReason(chosenMode) === null ? chosenMode : 'offline';
  return {
    mode,
    tileSource: mode === 'offline' ? undefined : tiles?.[mode],
    getDisabledReason,
    setMode: (mapMode: MapMode) => void settings.updateSettings({ mapMode }),
  };
}
