import { LANGUAGES, type Localized } from '@trails/content';
import type { ContentReader } from './content-reader';
import { getTranscriptPath } from './layout';
import type { ParsedPoint } from './read-content-files';

/** Omits a transcript that is absent or blank. One that is unreadable, and so already reported, is empty. */
export function readTranscripts(reader: ContentReader, slug: string, point: ParsedPoint): Localized {
  const transcripts: Localized = {};
  for (const language of LANGUAGES) {
    const filePath = getTranscriptPath(slug, point.id, language);
    if (!reader.hasEntry(filePath)) continue;
    const text = reader.readText(filePath, 'transcript', point.location)?.trim();
    if (text !== '') transcripts[language] = text ?? '';
  }
  return transcripts;
}
