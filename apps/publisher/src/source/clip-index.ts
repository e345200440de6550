import { convertMarkdownToText } from '@trails/content/markdown';
import * as z from 'zod';
import { calculateSha256 } from '../media/hash';
import type { ContentReader } from './content-reader';
import { parseJson } from './parse-json';
import type { Problem } from './problem';
import { SourceLocation } from './source-location';
import { writeContentFile } from './write-content-file';

const FORMAT_VERSION = 1;

const clipRecordSchema = z.object({ audioSha256: z.string(), textSha256: z.string() });
const clipIndexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  clips: z.record(z.string().regex(/^[\w-]+\.\w+$/), clipRecordSchema),
});

/** Pairs each clip's audio with the text that it speaks, by clip name. Hashes survive a copy; file times do not. */
export type ClipIndex = Map<string, z.output<typeof clipRecordSchema>>;

/** Hashes the spoken text, so that a change of formatting or line wrapping does not count as an edit. */
export function hashTranscript(markdown: string): string {
  return calculateSha256(convertMarkdownToText(markdown).replaceAll(/\s+/g, ' ').trim());
}

export function readClipIndex(reader: ContentReader, file: string, problems: Problem[]): ClipIndex {
  const location = new SourceLocation({ file, problems });
  const text = reader.hasEntry(file) ? reader.readText(file, 'data', location) : null;
  if (text === null) return new Map();

  const { data } = clipIndexSchema.safeParse(parseJson(text));
  if (data === undefined) {
    location.reportError({
      code: 'unreadable-file',
      message: `${file} is damaged, or comes from a newer release.`,
      fix: 'Restore it from a backup, or delete it.',
    });
  }
  return new Map(Object.entries(data?.clips ?? {}));
}

export function writeClipIndex(reader: ContentReader, file: string, index: ClipIndex): Promise<void> {
  const clips = Object.fromEntries(
    [...index].sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1)),
  );
  return writeContentFile(
    reader,
    file,
    `${JSON.stringify({ formatVersion: FORMAT_VERSION, clips }, null, 2)}\n`,
  );
}
