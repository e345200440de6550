import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { CAPTION_AREA, type PostcardTextLine } from '../../ports/postcard-images';

export const MAX_CAPTION_LENGTH = 60;

const SINGLE_LINE_FONT_SIZE = 76;
const TWO_LINE_FONT_SIZE = 54;
const TRAIL_FONT_SIZE = 34;
const LEADING = 1.3;

/** Normalises typed text and keeps its first 60 graphemes, so that ŵ and an emoji each count as one. */
export function limitCaption(text: string): string {
  const singleLine = text.normalize('NFC').replace(/[\r\n]+/g, ' ');
  return collectGraphemes(singleLine).slice(0, MAX_CAPTION_LENGTH).join('');
}

/** Estimates a text's width in ems, erring on the wide side. */
function estimateWidth(graphemes: string[]): number {
  return graphemes.reduce((width, grapheme) => {
    if (/^[ .,:;'’!ijl]$/.test(grapheme)) return width + 0.36;
    if (/^[mwŵMWŴ]$/.test(grapheme) || grapheme > '\u024F') return width + 1.2;
    return width + (grapheme === grapheme.toLowerCase() ? 0.64 : 0.88);
  }, 0);
}

/** Splits at the space nearest the middle, or at the middle if no space is near it. */
function splitInTwo(graphemes: string[]): string[][] {
  const middle = Math.floor(graphemes.length / 2);
  for (let distance = 0; distance <= middle * 0.7; distance += 1) {
    const index = [middle + distance, middle - distance].find((candidate) => graphemes[candidate] === ' ');
    if (index !== undefined) return [graphemes.slice(0, index), graphemes.slice(index + 1)];
  }
  return [graphemes.slice(0, middle), graphemes.slice(middle)];
}

function fitLines(lines: string[][], maxFontSize: number, fontFamily: string) {
  const fontSize = Math.min(
    maxFontSize,
    ...lines.map((line) => Math.floor(CAPTION_AREA.width / estimateWidth(line))),
  );
  return lines
    .filter((line) => line.length > 0)
    .map((line) => ({ text: line.join(''), fontFamily, fontSize }));
}

/** Breaks and sizes a postcard's text here, so that every platform draws the same lines. */
export function layOutText(
  caption: string,
  trailTitle: string,
  fonts: { title: string; bold: string },
): PostcardTextLine[] {
  const graphemes = collectGraphemes(caption.trim());
  const needsTwoLines = estimateWidth(graphemes) * TWO_LINE_FONT_SIZE > CAPTION_AREA.width;
  const lines = [
    ...(needsTwoLines
      ? fitLines(splitInTwo(graphemes), TWO_LINE_FONT_SIZE, fonts.title)
      : fitLines([graphemes], SINGLE_LINE_FONT_SIZE, fonts.title)),
    ...fitLines([collectGraphemes(trailTitle)], TRAIL_FONT_SIZE, fonts.bold),
  ];

  const totalHeight = lines.reduce((height, line) => height + line.fontSize * LEADING, 0);
  let bottom = CAPTION_AREA.top + (CAPTION_AREA.height - totalHeight) / 2;
  return lines.map((line) => {
    bottom += line.fontSize * LEADING;
    return { ...line, centerY: bottom - (line.fontSize * LEADING) / 2 };
  });
}
