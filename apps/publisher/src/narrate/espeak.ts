import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Language } from '@trails/content';
import { hasErrorCode } from '../cli/system-error';
import { UserError } from '../cli/user-error';
import { MAX_FILE_BYTES } from '../source/limits';

const VOICES: Record<Language, { name: string; wordsPerMinute: number }> = {
  cy: { name: 'cy', wordsPerMinute: 165 },
  en: { name: 'en-gb-x-rp', wordsPerMinute: 160 },
};

/** Returns `text` spoken in `language`, as a WAV file. */
export type SpeechSynthesizer = (text: string, language: Language) => Promise<Buffer>;

export const synthesizeWithEspeak: SpeechSynthesizer = async (text, language) => {
  const { name, wordsPerMinute } = VOICES[language];
  // "-b 1" declares UTF-8. The text goes through stdin, so that it is never parsed as an option.
  const args = ['-v', name, '-s', String(wordsPerMinute), '-b', '1', '--stdin', '--stdout'];
  const execution = promisify(execFile)('espeak-ng', args, {
    encoding: 'buffer',
    maxBuffer: MAX_FILE_BYTES.audio,
  });
  // A write fails only if the process exits early, which rejects `execution` with the actual cause.
  execution.child.stdin?.on('error', () => {});
  // espeak-ng reads text between [[ and ]] as phoneme codes.
  execution.child.stdin?.end(`${text.replaceAll(/\[+/g, '[')}\n`);
  try {
    return (await execution).stdout;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) {
      throw new UserError('Draft narration needs the program espeak-ng, which was not found.', {
        fix: 'Install it with "apt install espeak-ng" or "brew install espeak-ng", or name your own recordings under "audio".',
        cause: error,
      });
    }
    throw new UserError(`espeak-ng failed. ${error instanceof Error ? error.message.trim() : ''}`, {
      fix: `Check that "espeak-ng --voices" lists ${name}.`,
      cause: error,
    });
  }
};
