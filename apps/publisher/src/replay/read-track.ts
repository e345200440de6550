import { isValidFix, type Fix } from '@trails/walk';
import * as z from 'zod';
import { UserError } from '../cli/user-error';
import { decodeUtf8, readInputFile } from '../import/formats/input-file';
import { parseJson } from '../source/parse-json';
import { readGpxTrack } from './read-gpx-track';

export interface RecordedTrack {
  segments: Fix[][];
  /** One sentence for each value that the file lacks and the replay supplies. */
  assumptions: string[];
}

const MAX_EPOCH_SEC = 10_000_000_000;
const MIN_FIX_INTERVAL_MS = 40;

const jsonFixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  acc: z.number().nullish(),
});

/** True if, read as milliseconds, the times would give a fix rate that no receiver has. */
function hasTimesInSeconds(fixes: Fix[]): boolean {
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (!first || !last || last.t > MAX_EPOCH_SEC) return false;
  const meanIntervalMs = (last.t - first.t) / (fixes.length - 1);
  return meanIntervalMs > 0 && meanIntervalMs < MIN_FIX_INTERVAL_MS;
}

function parseJsonTrack(text: string, filePath: string): RecordedTrack {
  const fix = 'A track is GPX, or a JSON array of {lat, lng, t, acc} with t in epoch milliseconds.';
  const json = parseJson(text);
  if (!Array.isArray(json)) throw new UserError(`${filePath}: not a track.`, { fix });

  const fixes = json.map((value, index): Fix => {
    const { data, error } = jsonFixSchema.safeParse(value);
    if (error) {
      const fieldName = String(error.issues[0]?.path[0] ?? 'lat');
      throw new UserError(`${filePath}: item ${index + 1} has no number "${fieldName}".`, { fix });
    }
    return { lat: data.lat, lng: data.lng, t: data.t, acc: data.acc ?? NaN };
  });
  const invalidIndex = fixes.findIndex((item) => !isValidFix(item));
  if (invalidIndex >= 0) {
    throw new UserError(`${filePath}: item ${invalidIndex + 1} has a lat or lng that is out of range.`);
  }
  if (hasTimesInSeconds(fixes)) throw new UserError(`${filePath}: "t" is in seconds.`, { fix });
  return { segments: [fixes], assumptions: [] };
}

/** Reads a GPX or JSON track. The content decides the format, not the file name. */
export async function readTrack(filePath: string): Promise<RecordedTrack> {
  const text = decodeUtf8(await readInputFile(filePath), filePath);
  return text.trimStart().startsWith('<') ? readGpxTrack(filePath) : parseJsonTrack(text, filePath);
}
