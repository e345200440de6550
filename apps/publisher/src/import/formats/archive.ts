import { unzipSync, type Unzipped } from 'fflate';
import { UserError } from '../../cli/user-error';
import { assertSizeWithinLimit, getErrorMessage } from './input-file';

const MAX_ARCHIVE_ENTRY_COUNT = 5_000;

/** Extracts the ZIP entries whose names match `namePattern`, if together they expand to at most `limitMb`. */
export function extractArchive(
  bytes: Uint8Array,
  filePath: string,
  namePattern: RegExp,
  limitMb: number,
): Unzipped {
  let entryCount = 0;
  let expandedBytes = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, size, originalSize }) => {
        entryCount += 1;
        if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
          throw new UserError(
            `${filePath}: the archive is over the limit of ${MAX_ARCHIVE_ENTRY_COUNT} files.`,
          );
        }
        if (!namePattern.test(name)) return false;
        // fflate allocates no more than the declared size, so a false declaration cannot exceed the limit.
        expandedBytes += Math.max(size, originalSize);
        assertSizeWithinLimit(`${filePath}: the unpacked content`, expandedBytes, limitMb);
        return true;
      },
    });
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError(
      `${filePath}: cannot be unpacked (${getErrorMessage(error)}). Save it again, without a password.`,
    );
  }
}
