import { useMemo } from 'react';
import { PALETTES } from '../../ui/palettes';
import { useTheme, type Theme } from '../../ui/theme';
import { useSetting } from '../settings/use-setting';

export const MAP_COLORS = {
  /** The ground colour of published maps, so that an image's edge does not stand out. */
  paper: '#F1EAD9',
  missingTiles: '#D9DBDC',
  outline: '#FFFFFF',
  userDot: '#1560D0',
  userAccuracy: 'rgba(21, 96, 208, 0.18)',
};

/** Returns the theme of whatever is drawn on a map. Maps are light in dark mode too. */
export function useMapTheme(): Theme {
  const theme = useTheme();
  const colors = PALETTES[useSetting('highContrast') ? 'highContrast' : 'standard'].light;
  return useMemo(() => ({ ...theme, colors }), [theme, colors]);
}
