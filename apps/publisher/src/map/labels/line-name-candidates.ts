import RBush, { type BBox } from 'rbush';
import type { Canvas } from '../canvas';
import { joinLines } from '../join-lines';
import type { LineFeature } from '../map-data';
import { extendLine, formatPoint, sampleLine, type Point } from '../plane-geometry';
import { FOLLOWED_LINE_PRIORITY } from '../style';
import { createBox } from './collision-index';
import { generateLineLayouts, type LabelLayout } from './label-layouts';
import { getLabelText, type LabelCandidate, type LabelText } from './label-text';

/** Lengths are in canvas units. A line that shares less than this with the route only crosses it. */
const MIN_FOLLOWED_LENGTH = 20;
const MAX_OVERHANG = 40;
const STREET_CORRIDOR_WIDTH = 14;
/** A label with more of its letters on other streets would be read as their name. */
const MAX_FRACTION_ON_OTHER_STREETS = 0.45;

type StreetIndex = RBush<BBox & { name: string | undefined }>;

function createStreetIndex(lines: LineFeature<Point>[]): StreetIndex {
  const entries = lines
    .filter(({ kind }) => kind === 'street' || kind === 'mainRoad')
    .flatMap(({ vertices, names }) =>
      sampleLine(vertices, STREET_CORRIDOR_WIDTH).map((point) => ({
        ...createBox(point, STREET_CORRIDOR_WIDTH),
        name: names[0],
      })),
    );
  const index: StreetIndex = new RBush();
  return index.load(entries);
}

/** Yields layouts on or beside `line`, which can overhang its ends but do not lie along another street. */
function* generateFollowedLayouts(
  { names, style }: LabelText,
  line: Point[],
  streets: StreetIndex,
): Generator<LabelLayout> {
  for (const layout of generateLineLayouts(names, style, extendLine(line, MAX_OVERHANG), {
    canBeBeside: true,
  })) {
    const glyphsOnOtherStreets = layout.glyphs.filter(({ centre }) =>
      streets.search(createBox(centre, 1)).some(({ name }) => name !== names[0]),
    );
    if (glyphsOnOtherStreets.length <= layout.glyphs.length * MAX_FRACTION_ON_OTHER_STREETS) yield layout;
  }
}

/** OpenStreetMap splits a street wherever a tag changes, so lines with the same names are joined. */
function joinNamedLines(lines: LineFeature<Point>[], canvas: Canvas): { text: LabelText; line: Point[] }[] {
  const groups = new Map<string, { text: LabelText; parts: Point[][] }>();
  for (const line of lines) {
    const text = getLabelText(line, canvas);
    if (!text) continue;
    const key = [line.kind, ...text.names].join('\n');
    const group = groups.get(key) ?? { text, parts: [] };
    group.parts.push(line.vertices);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(({ text, parts }) =>
    joinLines(parts, { getKey: formatPoint, canReverse: true }).map((line) => ({ text, line })),
  );
}

/** Directions name the streets that the route follows, so those get priority, however short they are. */
export function listLineCandidates(
  lines: LineFeature<Point>[],
  canvas: Canvas,
  isOnRoute: (point: Point) => boolean,
): LabelCandidate[] {
  const streets = createStreetIndex(lines);
  return joinNamedLines(lines, canvas).map(({ text, line }) => {
    const { names, style } = text;
    const samples = sampleLine(line, 1);
    const size = samples.length;
    if (samples.filter(isOnRoute).length < MIN_FOLLOWED_LENGTH) {
      return { names, style, size, layouts: generateLineLayouts(names, style, line, { canBeBeside: false }) };
    }
    const layouts = generateFollowedLayouts(text, line, streets);
    return { names, style: { ...style, priority: FOLLOWED_LINE_PRIORITY }, size, layouts };
  });
}
