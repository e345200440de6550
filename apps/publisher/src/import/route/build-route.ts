import type { Position } from '@trails/content';
import { calculateDistanceM, calculatePathLengthM } from '@trails/walk';
import { formatDistance } from '../../cli/format';
import { UserError } from '../../cli/user-error';
import type { SourceLine } from '../formats/source-content';
import { arrangeSegments, findGaps, type Segment } from './arrange-segments';

const DEFAULT_MAX_GAP_M = 100;
const MAX_SEGMENT_COUNT = 1_000;
/** A longer step between two fixes of a recording is lost signal, not a path. */
const MAX_RECORDED_STEP_M = 500;
const MIN_SEGMENT_LENGTH_M = 1;
const MIN_REPORTED_GAP_M = 10;
const MAX_LISTED_LINE_COUNT = 20;

export interface RouteOptions {
  /** Names or 1-based numbers of the lines to use. By default every line is used. */
  lineSelectors?: string[];
  /** The longest gap that is closed with a straight line. */
  maxGapM?: number;
}

interface NumberedLine extends SourceLine {
  number: number;
  label: string;
  lengthM: number;
}

function numberLine(line: SourceLine, index: number): NumberedLine {
  const number = index + 1;
  const label = line.name ? `line ${number} "${line.name}"` : `line ${number}`;
  return { ...line, number, label, lengthM: calculatePathLengthM(line.positions) };
}

function formatLineList(lines: NumberedLine[]): string {
  const items = lines
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map((line) => `${line.label}, ${formatDistance(line.lengthM)}`);
  if (lines.length > items.length) items.push(`and ${lines.length - items.length} more`);
  return items.map((item) => `\n  ${item}`).join('');
}

function selectLines(lines: NumberedLine[], selectors: string[]): NumberedLine[] {
  return selectors.flatMap((selector) => {
    const matches = lines.filter(
      ({ name, number }) => String(number) === selector || name?.toLowerCase() === selector.toLowerCase(),
    );
    if (matches.length === 0)
      throw new UserError(`--line "${selector}" matches no line.${formatLineList(lines)}`);
    return matches;
  });
}

/** Returns why `line` is not part of the route by default, or undefined if it is. */
function getExclusionReason(line: NumberedLine, hasTrack: boolean): string | undefined {
  const fix = `To use it as the route, import with --line ${line.number}.`;
  if (line.lengthM < MIN_SEGMENT_LENGTH_M) return 'it never moves from one spot.';
  if (line.kind === 'outline') return `it is the outline of an area. ${fix}`;
  if (line.kind === 'plan' && hasTrack) return `it is a planned route, and there is also a track. ${fix}`;
  return undefined;
}

function convertToSegments(lines: NumberedLine[]): Segment[] {
  return lines.flatMap(({ label, kind, positions }) => {
    const [start, end] = [positions[0], positions.at(-1)];
    return start && end ? [{ label, isRecording: kind === 'recording', positions, start, end }] : [];
  });
}

function assertContinuousRecording({ filePath, label, positions }: NumberedLine, maxStepM: number): void {
  positions.forEach((position, index) => {
    const stepM = calculateDistanceM(position, positions[index + 1] ?? position);
    if (stepM <= maxStepM) return;
    throw new UserError(
      `${filePath}: ${label} has a gap of ${formatDistance(stepM)} after ${position.lat}, ${position.lng}, where ` +
        'nothing was recorded. Mend it in a route editor, or import with --max-gap METRES to accept a straight line.',
    );
  });
}

/**
 * Joins `sourceLines` into one route, which is empty if no line is usable. `notes` reports each line left out
 * and each gap closed. Throws a UserError for a gap over `maxGapM`.
 */
export function buildRoute(
  sourceLines: SourceLine[],
  { lineSelectors = [], maxGapM = DEFAULT_MAX_GAP_M }: RouteOptions = {},
): { route: Position[]; notes: string[] } {
  const allLines = sourceLines.map(numberLine);
  const fileNames = [...new Set(allLines.map((line) => line.filePath))].join(', ');
  const notes: string[] = [];

  const lines = selectLines(allLines, lineSelectors);
  if (lineSelectors.length === 0) {
    const hasTrack = allLines.some((line) => getExclusionReason(line, true) === undefined);
    for (const line of allLines) {
      const reason = getExclusionReason(line, hasTrack);
      if (reason) notes.push(`${line.filePath}: ${line.label} is left out, because ${reason}`);
      else lines.push(line);
    }
  }
  if (lines.length > MAX_SEGMENT_COUNT) {
    throw new UserError(
      `${fileNames}: ${lines.length} lines are over the limit of ${MAX_SEGMENT_COUNT} for one route. ` +
        'If this is a street map, name it under "map" in guide.yaml instead.',
    );
  }

  const segments = arrangeSegments(convertToSegments(lines));
  for (const { from, to, distanceM } of findGaps(segments)) {
    const description = `${fileNames}: a gap of ${formatDistance(distanceM)} between ${from.label} and ${to.label}`;
    if (distanceM > maxGapM) {
      throw new UserError(
        `${description} means that they are not one route. Import with --line NUMBER for each line that you ` +
          `want, or with --max-gap METRES to accept a straight line.${formatLineList(allLines)}`,
      );
    }
    if (distanceM >= MIN_REPORTED_GAP_M) notes.push(`${description} is closed with a straight line.`);
  }
  for (const line of lines) {
    if (line.kind === 'recording') assertContinuousRecording(line, Math.max(maxGapM, MAX_RECORDED_STEP_M));
  }
  return { route: segments.flatMap((segment) => segment.positions), notes };
}
