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

const jsonFixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  t: z.number(),
  acc: z.number().nullish(),
});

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
  return { segments: [fixes], assumptions: [] };
}

/** Reads a GPX or JSON track. The content decides the format, not the file name. */
export async function readTrack(filePath: string): Promise<RecordedTrack> {
  const text = decodeUtf8(await readInputFile(filePath), filePath);
  return text.trimStart().startsWith('<') ? readGpxTrack(filePath) : parseJsonTrack(text, filePath);
}
