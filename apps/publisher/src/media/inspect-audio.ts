import { createReadStream } from 'node:fs';
import { open, readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { parseStream, type IFormat } from 'music-metadata';
import { isSystemError } from '../cli/system-error';
import { UserError } from '../cli/user-error';
import { MAX_AUDIO_DURATION_MINUTES } from '../source/limits';
import { decodeWav } from './mp3';
import { scanMp3Frames } from './mp3-frames';

const EXPORT_FIX = 'Export it as MP3, AAC (.m4a) or 16-bit WAV, for example with Audacity.';

/** Encoders differ in whether the count that they declare includes the header frame and the final padding. */
const MAX_MISSING_MP3_FRAMES = 2;
/** A streaming recorder cannot know the final size of a WAV, and declares 0 or about 2 GB or more. */
const MIN_PLACEHOLDER_WAV_BYTES = 2_000_000_000;

export interface AudioProperties {
  /** Detected from the content, not from the file name. */
  format: 'mp3' | 'm4a' | 'aac' | 'wav';
  durationSec: number;
}

async function readFormat(filePath: string): Promise<IFormat> {
  const { size } = await stat(filePath);
  // A stream from a file handle has no `path`, so music-metadata selects its parser by content, not extension.
  const stream = (await open(filePath)).createReadStream();
  try {
    return (await parseStream(stream, { size }, { duration: true, skipCovers: true })).format;
  } finally {
    stream.destroy();
  }
}

function assertComplete(isComplete: boolean): void {
  if (!isComplete) throw new UserError('It is cut short.', { fix: 'Copy it again from the original.' });
}

async function inspectMp3(filePath: string): Promise<AudioProperties> {
  const { durationSec, frameCount, declaredFrameCount } = scanMp3Frames(await readFile(filePath));
  assertComplete(declaredFrameCount - frameCount <= MAX_MISSING_MP3_FRAMES);
  return { format: 'mp3', durationSec };
}

async function inspectWav(filePath: string): Promise<AudioProperties> {
  const riffHeader = await buffer(createReadStream(filePath, { end: 7 }));
  const declaredBytes = riffHeader.readUInt32LE(4);
  assertComplete(declaredBytes >= MIN_PLACEHOLDER_WAV_BYTES || declaredBytes <= (await stat(filePath)).size);

  let durationSec = 0;
  for await (const { samples, sampleRate } of decodeWav(createReadStream(filePath))) {
    durationSec += samples.length / sampleRate;
  }
  return { format: 'wav', durationSec };
}

async function readAudioProperties(filePath: string): Promise<AudioProperties> {
  const format = await readFormat(filePath);
  const { container = '', codec = '', duration: durationSec = 0, hasVideo } = format;
  if (hasVideo) throw new UserError('It is a video.', { fix: EXPORT_FIX });
  if (container === 'WAVE') return inspectWav(filePath);
  if (container === 'MPEG' && codec.endsWith('Layer 3')) return inspectMp3(filePath);
  if (container.startsWith('ADTS')) return { format: 'aac', durationSec };
  if (codec === 'MPEG-4/AAC') return { format: 'm4a', durationSec };
  if (codec === 'ALAC') {
    throw new UserError('It is Apple Lossless (ALAC) audio, which not every phone plays.', {
      fix: `${EXPORT_FIX} In the iPhone's Voice Memos settings, set Audio Quality to Compressed.`,
    });
  }
  if (codec === '') throw new Error('No audio track found');
  const description = codec === container ? codec : `${codec} (${container})`;
  throw new UserError(`It is ${description} audio, which not every phone plays.`, { fix: EXPORT_FIX });
}

/** Identifies a recording. Throws a UserError if it cannot be published. */
export async function inspectAudio(filePath: string): Promise<AudioProperties> {
  const properties = await readAudioProperties(filePath).catch((error: unknown) => {
    if (error instanceof UserError || isSystemError(error)) throw error;
    throw new UserError('It is damaged, or in a format that cannot be read.', {
      fix: EXPORT_FIX,
      cause: error,
    });
  });
  if (!(properties.durationSec > 0))
    throw new UserError('No sound could be read from it.', { fix: EXPORT_FIX });

  const durationMinutes = Math.ceil(properties.durationSec / 60);
  if (durationMinutes > MAX_AUDIO_DURATION_MINUTES) {
    throw new UserError(
      `It lasts ${durationMinutes} minutes, over the limit of ${MAX_AUDIO_DURATION_MINUTES}.`,
      {
        fix: 'Shorten it, or share it between several points.',
      },
    );
  }
  return properties;
}
