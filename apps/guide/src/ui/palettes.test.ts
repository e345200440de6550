import { describe, expect, test } from 'vitest';
import { PALETTES } from './palettes';

const SURFACES = [
  'background',
  'surface',
  'surfaceSunken',
  'actionSurface',
  'visitedSurface',
  'warningSurface',
];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'action', 'visited', 'danger'].flatMap((role) =>
    SURFACES.map((surface) => [role, surface]),
  ),
  ['onAction', 'action'],
  ['onVisited', 'visited'],
  ['onUnvisited', 'unvisited'],
];
const OUTLINE_PAIRS = [
  ['border', 'background'],
  ['border', 'surface'],
  ['border', 'surfaceSunken'],
];

/** WCAG 2.2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minimumRatio, palette, pairs) {
  return pairs.filter((roles) => {
    const luminances = roles.map((role) => calculateLuminance(palette[role]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each([
  ['standard', 'light', 4.5],
  ['standard', 'dark', 4.5],
  ['highContrast', 'light', 7],
  ['highContrast', 'dark', 7],
])('the %s %s palette', (contrast, scheme, minimumRatio) => {
  test(`gives text ${minimumRatio}:1 on every surface`, () => {
    expect(findPairsBelow(minimumRatio, PALETTES[contrast][scheme], TEXT_PAIRS)).toEqual([]);
  });

  test('gives outlines 3:1', () => {
    expect(findPairsBelow(3, PALETTES[contrast][scheme], OUTLINE_PAIRS)).toEqual([]);
  });
});
