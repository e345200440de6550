/** Colours by role. */
export interface Palette {
  background: string;
  surface: string;
  /** A recessed area: a notice, or a picture that has not loaded. */
  surfaceSunken: string;
  text: string;
  textMuted: string;
  action: string;
  onAction: string;
  actionSurface: string;
  visited: string;
  onVisited: string;
  visitedSurface: string;
  unvisited: string;
  onUnvisited: string;
  danger: string;
  warningSurface: string;
  /** The outline of a control. */
  border: string;
  divider: string;
  scrim: string;
}

const light: Palette = {
  background: '#F7F1E5',
  surface: '#FFFCF5',
  surfaceSunken: '#EDE4D1',
  text: '#1F2A32',
  textMuted: '#55606A',
  action: '#A2471C',
  onAction: '#FFFCF5',
  actionSurface: '#F7E4D4',
  visited: '#1D6B5D',
  onVisited: '#FFFCF5',
  visitedSurface: '#DDECE3',
  unvisited: '#5B666F',
  onUnvisited: '#FFFCF5',
  danger: '#A5232B',
  warningSurface: '#FAE8BC',
  border: '#857B69',
  divider: '#DDD2BC',
  scrim: 'rgba(20, 27, 32, 0.55)',
};

const dark: Palette = {
  background: '#171E23',
  surface: '#212B32',
  surfaceSunken: '#2C3840',
  text: '#F3ECDD',
  textMuted: '#B4BCC0',
  action: '#F0A071',
  onAction: '#171E23',
  actionSurface: '#3E2C22',
  visited: '#7CCBB8',
  onVisited: '#171E23',
  visitedSurface: '#1C3833',
  unvisited: '#A9B2B8',
  onUnvisited: '#171E23',
  danger: '#FF9E9E',
  warningSurface: '#3F3418',
  border: '#84919A',
  divider: '#36434C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const lightHighContrast: Palette = {
  ...light,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceSunken: '#ECECEC',
  text: '#000000',
  textMuted: '#262D33',
  action: '#702A08',
  onAction: '#FFFFFF',
  visited: '#08463B',
  onVisited: '#FFFFFF',
  unvisited: '#3C444B',
  onUnvisited: '#FFFFFF',
  danger: '#800D14',
  border: '#000000',
  divider: '#55606A',
  scrim: 'rgba(0, 0, 0, 0.8)',
};

const darkHighContrast: Palette = {
  ...dark,
  background: '#000000',
  surface: '#0D1114',
  surfaceSunken: '#222A30',
  text: '#FFFFFF',
  textMuted: '#E4E8EA',
  action: '#FFC7A3',
  onAction: '#000000',
  visited: '#A5EBD9',
  onVisited: '#000000',
  unvisited: '#D0D6DA',
  onUnvisited: '#000000',
  danger: '#FFC2C2',
  border: '#FFFFFF',
  divider: '#84919A',
  scrim: 'rgba(0, 0, 0, 0.85)',
};

export const PALETTES = {
  standard: { light, dark },
  highContrast: { light: lightHighContrast, dark: darkHighContrast },
};
