import type { Position } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import { formatDistance } from '../../cli/format';
import { UserError } from '../../cli/user-error';
import {
  isCoarseGridReference,
  parseEastingNorthing,
  parseLatLng,
  parsePositionCell,
  parseXY,
} from '../values/parse-position';
import type { Row } from './row';

/** Two positions of one place may differ by this much: a six-figure grid reference alone allows 141 m. */
export const MAX_POSITION_DISAGREEMENT_M = 250;

const COLUMN_PAIRS = [
  { keys: ['latitude', 'longitude'], parsePair: parseLatLng },
  { keys: ['easting', 'northing'], parsePair: parseEastingNorthing },
  { keys: ['x', 'y'], parsePair: parseXY },
] as const;

interface PositionCandidate {
  text: string;
  parsePosition: () => Position;
}

/** Returns the position of `candidate`, or undefined if its text is not one. */
function tryParsePosition(candidate: PositionCandidate): Position | undefined {
  try {
    return candidate.parsePosition();
  } catch (error) {
    if (error instanceof UserError) return undefined;
    throw error;
  }
}

/** Lists the forms in which `row` gives a position, the most precise first. */
function listCandidates(row: Row): PositionCandidate[] {
  const candidates: PositionCandidate[] = [];
  for (const { keys, parsePair } of COLUMN_PAIRS) {
    const [first, second] = [row.getCell(keys[0]), row.getCell(keys[1])];
    const parsePosition = () => {
      if (first && second) return parsePair(first, second);
      throw new UserError(`the ${first ? keys[1] : keys[0]} is missing.`);
    };
    if (first || second) candidates.push({ text: `${first}, ${second}`, parsePosition });
  }
  for (const key of ['coordinates', 'gridReference', 'location'] as const) {
    const text = row.getCell(key);
    const candidate = { text, parsePosition: () => parsePositionCell(text) };
    if (text && (key !== 'location' || tryParsePosition(candidate))) candidates.push(candidate);
  }
  return candidates;
}

/** Returns the position of `row`, if it has one. Throws a UserError if it has two that disagree. */
export function readPosition(row: Row, addNote: (note: string) => void): Position | undefined {
  const [preferred, ...others] = listCandidates(row);
  if (!preferred) return undefined;
  const position = preferred.parsePosition();
  for (const other of others) {
    const distanceM = calculateDistanceM(position, tryParsePosition(other) ?? position);
    if (distanceM > MAX_POSITION_DISAGREEMENT_M) {
      throw new UserError(
        `the positions "${preferred.text}" and "${other.text}" are ${formatDistance(distanceM)} apart. Correct or clear one.`,
      );
    }
  }
  if (isCoarseGridReference(preferred.text)) {
    addNote(
      `"${preferred.text}" is only exact to 100 m. Give 8 or 10 figures, so that it plays in the right spot.`,
    );
  }
  return position;
}
