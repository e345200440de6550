import { createContext, use } from 'react';
import { PALETTES, type Palette } from './palettes';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { picture: 4, control: 6, sheet: 16, round: 999 } as const;
export const TARGET_SIZE = 48;
export const HEADER_HEIGHT = 56;
const MAX_CONTENT_WIDTH = 680;

/** Centres a block and limits it to a readable width. */
export const READABLE_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export type ColorRole = keyof Palette;

export interface Theme {
  colors: Palette;
  /** The system's font scale combined with the app's text size setting. */
  textScale: number;
  reduceMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: PALETTES.standard.light,
  textScale: 1,
  reduceMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Multiplies the two scales up to 3, but never returns less than the system's. */
export function combineTextScales(systemScale: number, appScale: number): number {
  return Math.max(systemScale, Math.min(systemScale * appScale, 3));
}
