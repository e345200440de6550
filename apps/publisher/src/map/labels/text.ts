import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font, type Glyph } from 'fontkit';
import type { Point } from '../plane-geometry';
import { COLORS, type FontName, type TextStyle } from '../style';

const FONT_FILES: Record<FontName, string> = {
  sans: '@expo-google-fonts/public-sans/500Medium/PublicSans_500Medium.ttf',
  sansBold: '@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf',
  sansItalic: '@expo-google-fonts/public-sans/500Medium_Italic/PublicSans_500Medium_Italic.ttf',
  serif: '@expo-google-fonts/besley/700Bold/Besley_700Bold.ttf',
};

/** As multiples of the font size. */
export const LINE_HEIGHT = 1.15;
const BASELINE_BELOW_CENTRE = 0.34;
const HALO_WIDTH = 0.26;

/** One line of text. A glyph's `offset` is the distance of its centre from the centre of the line. */
export interface ShapedText {
  width: number;
  glyphs: { glyph: Glyph; offset: number }[];
}

export interface PlacedGlyph {
  glyph: Glyph;
  centre: Point;
  /** Clockwise, in radians. */
  angle: number;
}

const fontCache = new Map<FontName, Font>();

function loadFont(name: FontName): Font {
  const cachedFont = fontCache.get(name);
  if (cachedFont) return cachedFont;
  const filePath = createRequire(import.meta.url).resolve(FONT_FILES[name]);
  const font = createFont(readFileSync(filePath)) as Font;
  fontCache.set(name, font);
  return font;
}

/** True if the style's font has every character of `text`. */
export function canDrawText(text: string, style: TextStyle): boolean {
  const font = loadFont(style.font);
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

export function shapeText(text: string, style: TextStyle): ShapedText {
  const font = loadFont(style.font);
  const scale = style.size / font.unitsPerEm;
  const run = font.layout(text, { liga: false });
  let width = 0;
  const glyphs = run.glyphs.map((glyph, index) => {
    const centre = width + (glyph.advanceWidth * scale) / 2;
    width += (run.positions[index]?.xAdvance ?? 0) * scale + (style.letterSpacing ?? 0);
    return { glyph, centre };
  });
  return { width, glyphs: glyphs.map(({ glyph, centre }) => ({ glyph, offset: centre - width / 2 })) };
}

/** Places horizontal `text` around its centre. */
export function placeText(text: ShapedText, [x, y]: Point): PlacedGlyph[] {
  return text.glyphs.map(({ glyph, offset }) => ({ glyph, centre: [x + offset, y], angle: 0 }));
}

/** Returns SVG outlines of `glyphs` over a halo, so that rendering needs no installed font. */
export function drawGlyphs(glyphs: PlacedGlyph[], style: TextStyle): string {
  const scale = style.size / loadFont(style.font).unitsPerEm;
  const outlines = glyphs.map(({ glyph, centre, angle }) =>
    glyph.path
      .transform(scale, 0, 0, -scale, (-glyph.advanceWidth * scale) / 2, style.size * BASELINE_BELOW_CENTRE)
      .rotate(angle)
      .translate(...centre)
      .toSVG(),
  );
  const halo = `stroke="${style.haloColor ?? COLORS.halo}" stroke-width="${style.size * HALO_WIDTH}"`;
  return `<path d="${outlines.join('')}" fill="${style.color}" ${halo} paint-order="stroke"/>`;
}
