import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import unicodeRanges from '@fontsource/besley/unicode.json' with { type: 'json' };

export interface FontSubset {
  unicodeRange: string;
  woff2: Buffer;
}

/** Reads the subsets of Besley Bold. ŵ and ŷ are in the extended Latin one. */
export function readTitleFont(): FontSubset[] {
  const require = createRequire(import.meta.url);
  return Object.entries(unicodeRanges).map(([name, unicodeRange]) => ({
    unicodeRange,
    woff2: readFileSync(require.resolve(`@fontsource/besley/files/besley-${name}-700-normal.woff2`)),
  }));
}

/** Returns the `@font-face` rule that loads `subset` from `url`. */
export function createFontFaceCss(subset: FontSubset, url: string): string {
  return `
@font-face { font-family: Besley; font-weight: 700; font-display: swap;
  src: url(${url}) format('woff2'); unicode-range: ${subset.unicodeRange}; }`;
}
