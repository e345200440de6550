import type { BBox } from 'rbush';
import type { Canvas } from './canvas';
import { createBox } from './labels/collision-index';
import { drawGlyphs, placeText, shapeText } from './labels/text';
import type { Point } from './plane-geometry';
import { COLORS, type TextStyle } from './style';

/** Lengths are in canvas units. */
const MARGIN = 16;
const ROW_HEIGHT = 20;
const MAX_SCALE_BAR_LENGTH = 130;
const SCALE_BAR_HEIGHT = 4;
const SCALE_TEXT: TextStyle = { font: 'sansBold', size: 11, color: COLORS.ink };
const CREDIT_TEXT: TextStyle = { font: 'sans', size: 10, color: COLORS.mutedInk };

export interface Annotation {
  svg: string;
  box: BBox;
}

/** Returns the greatest of 1, 2 or 5 times a power of ten that is at most `maxDistanceM`. */
function roundDistanceDown(maxDistanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}

/** Draws the scale bar at the bottom left, above the credit. */
export function drawScaleBar(canvas: Canvas): Annotation {
  const distanceM = roundDistanceDown(MAX_SCALE_BAR_LENGTH * canvas.metresPerUnit);
  const length = distanceM / canvas.metresPerUnit;
  const text = shapeText(distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`, SCALE_TEXT);
  const centreY = canvas.height - MARGIN - ROW_HEIGHT;
  const textLeft = MARGIN + length + SCALE_TEXT.size / 2;
  const bar = `x="${MARGIN}" y="${centreY - SCALE_BAR_HEIGHT / 2}" height="${SCALE_BAR_HEIGHT}"`;
  return {
    svg:
      `<rect ${bar} width="${length}" fill="${COLORS.street}" stroke="${COLORS.ink}" stroke-width="0.8"/>` +
      `<rect ${bar} width="${length / 2}" fill="${COLORS.ink}"/>` +
      drawGlyphs(placeText(text, [textLeft + text.width / 2, centreY]), SCALE_TEXT),
    box: { minX: 0, maxX: textLeft + text.width + MARGIN, minY: centreY - ROW_HEIGHT, maxY: canvas.height },
  };
}

/** Draws `credit` at the bottom left, reduced in size if it is wider than the canvas. */
export function drawCredit(credit: string, canvas: Canvas): Annotation {
  const singleLine = credit.normalize('NFC').replace(/\s+/g, ' ');
  const fitScale = (canvas.width - 2 * MARGIN) / shapeText(singleLine, CREDIT_TEXT).width;
  const style = { ...CREDIT_TEXT, size: CREDIT_TEXT.size * Math.min(1, fitScale) };
  const text = shapeText(singleLine, style);
  const centre: Point = [MARGIN + text.width / 2, canvas.height - MARGIN];
  return {
    svg: drawGlyphs(placeText(text, centre), style),
    box: createBox(centre, text.width + 2 * MARGIN, ROW_HEIGHT),
  };
}
