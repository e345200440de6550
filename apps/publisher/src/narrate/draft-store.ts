import { rm } from 'node:fs/promises';
import path from 'node:path';
import { calculateFileSha256, calculateSha256 } from '../media/hash';
import { hashTranscript, readClipIndex, writeClipIndex, type ClipIndex } from '../source/clip-index';
import type { ContentReader } from '../source/content-reader';
import { getDraftIndexPath, getDraftPath } from '../source/layout';
import type { Problem } from '../source/problem';
import type { ParsedTrail } from '../source/read-content-files';
import { writeContentFile } from '../source/write-content-file';

/** `recording` is a file at a draft's path that `narrate` did not write. It is never replaced or removed. */
export type DraftStatus = 'absent' | 'current' | 'outdated' | 'recording';

/** The drafts directory of one trail. */
export class DraftStore {
  private readonly index: ClipIndex;

  constructor(
    private readonly reader: ContentReader,
    private readonly trail: ParsedTrail,
    problems: Problem[],
  ) {
    this.index = readClipIndex(reader, getDraftIndexPath(trail.slug), problems);
  }

  listClipNames(): string[] {
    return [...this.index.keys()];
  }

  async getStatus(clipName: string, transcript: string): Promise<DraftStatus> {
    const draftPath = getDraftPath(this.trail.slug, clipName);
    if (!this.reader.hasEntry(draftPath)) return 'absent';
    const record = this.index.get(clipName);
    const absolutePath = this.reader.resolveFile(draftPath, 'audio', this.trail.location);
    if (
      !record ||
      absolutePath === null ||
      record.audioSha256 !== (await calculateFileSha256(absolutePath))
    ) {
      return 'recording';
    }
    return record.textSha256 === hashTranscript(transcript) ? 'current' : 'outdated';
  }

  /** In this order, a kill can leave a record without its file, but never a draft that looks like a recording. */
  async saveDraft(clipName: string, transcript: string, mp3: Buffer): Promise<void> {
    await this.removeFile(clipName);
    this.index.set(clipName, { audioSha256: calculateSha256(mp3), textSha256: hashTranscript(transcript) });
    await this.saveIndex();
    await writeContentFile(this.reader, getDraftPath(this.trail.slug, clipName), mp3);
  }

  /** Removes nothing if the file is a recording. */
  async removeDraft(clipName: string): Promise<void> {
    if ((await this.getStatus(clipName, '')) === 'recording') return;
    await this.removeFile(clipName);
    this.index.delete(clipName);
    await this.saveIndex();
  }

  private removeFile(clipName: string): Promise<void> {
    return rm(path.join(this.reader.directory, getDraftPath(this.trail.slug, clipName)), { force: true });
  }

  private saveIndex(): Promise<void> {
    return writeClipIndex(this.reader, getDraftIndexPath(this.trail.slug), this.index);
  }
}
