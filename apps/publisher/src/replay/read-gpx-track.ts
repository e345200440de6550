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

/** Returns the fixes of a walk along `lines` from time 0, with at least one fix a second. */
function simulateFixes(lines: Position[][]): Fix[][] {
  let elapsedMs = 0;
  return lines.map((line) =>
    line.flatMap((end, index) => {
      const start = line[index - 1] ?? end;
      const durationSec = calculateDistanceM(start, end) / WALKING_SPEED_MPS;
      const stepCount = Math.max(1, Math.ceil(durationSec));
      return Array.from({ length: stepCount }, (_, stepIndex) => {
        elapsedMs += (durationSec * 1000) / stepCount;
        const { lat, lng } = interpolatePosition(start, end, (stepIndex + 1) / stepCount);
        return { lat, lng, t: elapsedMs, acc: ASSUMED_ACCURACY_M };
      });
    }),
  );
}

export async function readGpxTrack(filePath: string): Promise<RecordedTrack> {
  const gpx = await readGpxFile(filePath);
  const trackSegments = listSegments(gpx, 'trk');
  const segments = trackSegments.length > 0 ? trackSegments : listSegments(gpx, 'rte');
  if (segments.length === 0) throw new UserError(`${filePath}: there is no track or route to replay.`);

  const assumptions = [`GPX has no accuracy, so each fix counts as accurate to ${ASSUMED_ACCURACY_M} m.`];
  const times = segments.flat().map(({ t }) => t);
  const validTimes = times.filter(Number.isFinite);
  // Some route planners give every position the time of the export.
  if (new Set(validTimes).size > 1) {
    const untimedCount = times.length - validTimes.length;
    if (untimedCount > 0)
      assumptions.push(`Skipped ${formatCount(untimedCount, 'position')} without a time.`);
    return { segments: segments.map((fixes) => fixes.filter(({ t }) => Number.isFinite(t))), assumptions };
  }

  const lengthKm = segments.reduce((sum, segment) => sum + calculatePathLengthM(segment), 0) / 1000;
  if (lengthKm > MAX_UNTIMED_LENGTH_KM) {
    throw new UserError(
      `${filePath}: the line is ${Math.round(lengthKm)} km long, over the limit of ${MAX_UNTIMED_LENGTH_KM} km for a file without times.`,
    );
  }
  assumptions.push(`The file has no times, so it is walked at ${WALKING_SPEED_KMH} km/h.`);
  return { segments: simulateFixes(segments), assumptions };
}
