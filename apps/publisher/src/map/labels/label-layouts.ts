import type { BBox } from 'rbush';
import { extendLine, sampleLine, type Point } from '../plane-geometry';
import type { LabelStyle } from '../style';
import { createBox } from './collision-index';
import { LINE_HEIGHT, placeText, shapeText, type PlacedGlyph, type ShapedText } from './text';

/** One possible position of a label. */
export interface LabelLayout {
  centre: Point;
  glyphs: PlacedGlyph[];
  boxes: BBox[];
}

/** Lengths are in canvas units. */
const LABEL_PADDING = 3;
const SYMBOL_GAP = 5;
const POINT_LABEL_GAPS = [8, 28];
/** The gaps that clear the route line, and a pin on it. */
const SIDE_LABEL_GAPS = [9, 22];
const LINE_LABEL_STEP = 10;
const TANGENT_RADIUS = 8;
const CHORD_STEP = 4;
const MAX_BEND_RADIANS = 0.4;
const MAX_UNWRAPPED_LENGTH = 18;
const NAME_GAP = 2;

/** Splits a long `name` at the space nearest to its middle. */
function wrapName(name: string): string[] {
  const getImbalance = (index: number) => Math.abs(index - name.length / 2);
  const [spaceIndex] = [...name.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  if (name.length <= MAX_UNWRAPPED_LENGTH || spaceIndex === undefined) return [name];
  return [name.slice(0, spaceIndex), name.slice(spaceIndex + 1)];
}

/** Yields horizontal layouts of `names` on and around `anchor`, best first. */
export function* generatePointLayouts(
  names: string[],
  style: LabelStyle,
  anchor: Point,
): Generator<LabelLayout> {
  const rowHeight = style.size * LINE_HEIGHT;
  const rows = names.flatMap((name, nameIndex) =>
    wrapName(name).map((row) => ({ text: shapeText(row, style), extraOffset: nameIndex * NAME_GAP })),
  );
  const width = Math.max(...rows.map((row) => row.text.width));
  const height = rows.length * rowHeight + (names.length - 1) * NAME_GAP;

  const offsets: Point[] = style.symbol ? [] : [[0, 0]];
  for (const gap of style.symbol ? [SYMBOL_GAP] : POINT_LABEL_GAPS) {
    const [offsetX, offsetY] = [width / 2 + gap + NAME_GAP, height / 2 + gap];
    offsets.push([0, offsetY], [0, -offsetY], [offsetX, 0], [-offsetX, 0]);
  }

  for (const [offsetX, offsetY] of offsets) {
    const [x, y] = [anchor[0] + offsetX, anchor[1] + offsetY];
    const glyphs = rows.flatMap(({ text, extraOffset }, index) =>
      placeText(text, [x, y - height / 2 + (index + 0.5) * rowHeight + extraOffset]),
    );
    const boxes = [createBox([x, y], width + 2 * LABEL_PADDING, height + 2 * LABEL_PADDING)];
    if (style.symbol) boxes.push(createBox(anchor, 2 * SYMBOL_GAP));
    yield { centre: [x, y], glyphs, boxes };
  }
}

/** Returns the point at `distance` along `samples`, which are one unit apart. */
function interpolateSamples(samples: Point[], distance: number): Point {
  const clampedDistance = Math.min(Math.max(distance, 0), samples.length - 1);
  const [startX, startY] = samples[Math.floor(clampedDistance)] ?? [0, 0];
  const [endX, endY] = samples[Math.ceil(clampedDistance)] ?? [0, 0];
  const fraction = clampedDistance % 1;
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

/** Returns the midpoint and angle of the chord around `distance`, which smooths the line's corners. */
function measureChord(samples: Point[], distance: number, radius = TANGENT_RADIUS) {
  const [startX, startY] = interpolateSamples(samples, distance - radius);
  const [endX, endY] = interpolateSamples(samples, distance + radius);
  const centre: Point = [(startX + endX) / 2, (startY + endY) / 2];
  return { centre, angle: Math.atan2(endY - startY, endX - startX) };
}

function listChords(samples: Point[], radius = TANGENT_RADIUS) {
  const length = Math.ceil(samples.length / CHORD_STEP);
  return Array.from({ length }, (_, index) => measureChord(samples, index * CHORD_STEP, radius));
}

/** Places `text` along the curve that is parallel to `samples`, `sideOffset` below it. */
function placeAlongLine(text: ShapedText, samples: Point[], sideOffset: number): PlacedGlyph[] {
  // Chords as long as the offset keep the parallel curve from looping at a corner.
  const chords = listChords(samples, Math.max(TANGENT_RADIUS, Math.abs(sideOffset)));
  const parallelCurve = chords.map(({ centre, angle }): Point => [
    centre[0] - Math.sin(angle) * sideOffset,
    centre[1] + Math.cos(angle) * sideOffset,
  ]);
  // On the inside of a bend the parallel curve can be shorter than the text.
  const baseline = sampleLine(extendLine(parallelCurve, Math.abs(sideOffset)), 1);
  return text.glyphs.map(({ glyph, offset }) => ({
    glyph,
    ...measureChord(baseline, baseline.length / 2 + offset, TANGENT_RADIUS / 2),
  }));
}

/** Returns `samples` from left to right, or null if they bend too much to carry text. */
function orientForReading(samples: Point[]): Point[] | null {
  const { angle } = measureChord(samples, samples.length / 2, samples.length / 2);
  const isSmooth = listChords(samples).every(
    (chord) => Math.cos(chord.angle - angle) > Math.cos(MAX_BEND_RADIANS),
  );
  if (!isSmooth) return null;
  return Math.cos(angle) < 0 ? samples.toReversed() : samples;
}

/** Yields layouts of `names` that follow `line`, from its middle outwards: first on the line, then beside it. */
export function* generateLineLayouts(
  names: string[],
  style: LabelStyle,
  line: Point[],
  { canBeBeside }: { canBeBeside: boolean },
): Generator<LabelLayout> {
  const rowHeight = style.size * LINE_HEIGHT;
  const rows = names.map((name) => shapeText(name, style));
  const samples = sampleLine(line, 1);
  const spanLength = Math.ceil(Math.max(...rows.map((row) => row.width))) + 2 * TANGENT_RADIUS;
  const middleStart = Math.floor((samples.length - spanLength) / 2);

  const spans: Point[][] = [];
  for (let shift = 0; shift <= middleStart; shift += LINE_LABEL_STEP) {
    for (const start of new Set([middleStart - shift, middleStart + shift])) {
      const span = orientForReading(samples.slice(start, start + spanLength));
      if (span) spans.push(span);
    }
  }

  const sideOffsets = canBeBeside ? SIDE_LABEL_GAPS.map((gap) => (rows.length * rowHeight) / 2 + gap) : [];
  for (const blockOffset of [0, ...sideOffsets.flatMap((offset) => [-offset, offset])]) {
    for (const span of spans) {
      const glyphs = rows.flatMap((row, index) =>
        placeAlongLine(row, span, blockOffset + (index - (rows.length - 1) / 2) * rowHeight),
      );
      const boxes = glyphs.map((glyph) => createBox(glyph.centre, style.size + LABEL_PADDING));
      yield { centre: interpolateSamples(span, spanLength / 2), glyphs, boxes };
    }
  }
}
