import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { parseStream, type IFormat } from 'music-metadata';
import { isSystemError } from '../cli/system-error';
import { UserError } from '../cli/user-error';
import { MAX_AUDIO_DURATION_MINUTES } from '../source/limits';
import { decodeWav } from './mp3';

const EXPORT_FIX = 'Export it as MP3, AAC (.m4a) or 16-bit WAV, for example with Audacity.';

const MIN_COMPLETE_FRACTION = 0.9;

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

/** At a constant bitrate, `duration` comes from the header and `numberOfSamples` from the file size. */
function isTruncatedMp3({ duration, numberOfSamples, sampleRate }: IFormat): boolean {
  if (!duration || !numberOfSamples || !sampleRate) return false;
  return numberOfSamples / sampleRate < duration * MIN_COMPLETE_FRACTION;
}

/** Decodes the samples, because a streaming recorder leaves the header's length unset. */
async function measureWavDurationSec(filePath: string): Promise<number> {
  let durationSec = 0;
  for await (const { samples, sampleRate } of decodeWav(createReadStream(filePath))) {
    durationSec += samples.length / sampleRate;
  }
  return durationSec;
}

async function readAudioProperties(filePath: string): Promise<AudioProperties> {
  const format = await readFormat(filePath);
  const { container = '', codec = '', duration: durationSec = 0, hasVideo } = format;
  if (hasVideo) throw new UserError('It is a video.', { fix: EXPORT_FIX });
  if (container === 'WAVE') return { format: 'wav', durationSec: await measureWavDurationSec(filePath) };
  if (container === 'MPEG' && codec.endsWith('Layer 3')) {
    if (isTruncatedMp3(format))
      throw new UserError('It is cut short.', { fix: 'Copy it again from the original.' });
    return { format: 'mp3', durationSec };
  }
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
