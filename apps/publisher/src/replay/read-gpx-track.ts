import type { Position } from '@trails/content';
import {
  calculateDistanceM,
  calculatePathLengthM,
  interpolatePosition,
  WALKING_SPEED_KMH,
  type Fix,
} from '@trails/walk';
import { formatCount } from '../cli/format';
import { UserError } from '../cli/user-error';
import { readGpxFile, type GpxCollection } from '../import/formats/gpx';
import type { RecordedTrack } from './read-track';

const ASSUMED_ACCURACY_M = 10;
const MAX_UNTIMED_LENGTH_KM = 500;
const WALKING_SPEED_MPS = WALKING_SPEED_KMH / 3.6;

const hasTime = ({ t }: Fix) => Number.isFinite(t);

/** Returns the non-empty segments of one GPX type. A missing or invalid time is NaN. */
function listSegments({ features }: GpxCollection, gpxType: 'trk' | 'rte'): Fix[][] {
  return features
    .flatMap(({ geometry, properties }) => {
      if (properties.gpxType !== gpxType || geometry.type !== 'MultiLineString') return [];
      return geometry.coordinates.map((segment, segmentIndex) => {
        const times = properties.coordinateProperties?.times[segmentIndex];
        return segment.map(([lng = NaN, lat = NaN], index) => ({
          lat,
          lng,
          t: Date.parse(times?.[index] ?? ''),
          acc: ASSUMED_ACCURACY_M,
        }));
      });
    })
    .filter((segment) => segment.length > 0);
}

/** Some route planners give every position the time of the export. */
function isTimed(segment: Fix[]): boolean {
  return new Set(segment.filter(hasTime).map(({ t }) => t)).size > 1;
}

/** Returns the fixes of a walk along `line` from time 0, with at least one fix a second. */
function simulateFixes(line: Position[]): Fix[] {
  let elapsedMs = 0;
  return line.flatMap((end, index) => {
    const start = line[index - 1] ?? end;
    const durationSec = calculateDistanceM(start, end) / WALKING_SPEED_MPS;
    const stepCount = Math.max(1, Math.ceil(durationSec));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      elapsedMs += (durationSec * 1000) / stepCount;
      const { lat, lng } = interpolatePosition(start, end, (stepIndex + 1) / stepCount);
      return { lat, lng, t: elapsedMs, acc: ASSUMED_ACCURACY_M };
    });
  });
}

export async function readGpxTrack(filePath: string): Promise<RecordedTrack> {
  const gpx = await readGpxFile(filePath);
  const trackSegments = listSegments(gpx, 'trk');
  const segments = trackSegments.length > 0 ? trackSegments : listSegments(gpx, 'rte');
  if (segments.length === 0) throw new UserError(`${filePath}: there is no track or route to replay.`);

  const untimedSegments = segments.filter((segment) => !isTimed(segment));
  const untimedKm = untimedSegments.reduce((sum, segment) => sum + calculatePathLengthM(segment), 0) / 1000;
  if (untimedKm > MAX_UNTIMED_LENGTH_KM) {
    throw new UserError(
      `${filePath}: ${Math.round(untimedKm)} km has no times, which is over the limit of ${MAX_UNTIMED_LENGTH_KM} km. Export only this walk.`,
    );
  }

  const assumptions = [`GPX has no accuracy, so each fix counts as accurate to ${ASSUMED_ACCURACY_M} m.`];
  const skippedCount = segments
    .filter(isTimed)
    .flat()
    .filter((fix) => !hasTime(fix)).length;
  if (skippedCount > 0) assumptions.push(`Skipped ${formatCount(skippedCount, 'position')} without a time.`);
  if (untimedKm > 0)
    assumptions.push(
      `${untimedKm.toFixed(2)} km has no times, so it is walked at ${WALKING_SPEED_KMH} km/h.`,
    );
  return {
    segments: segments.map((segment) =>
      isTimed(segment) ? segment.filter(hasTime) : simulateFixes(segment),
    ),
    assumptions,
  };
}
