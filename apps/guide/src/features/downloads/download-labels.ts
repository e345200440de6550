import type { Translator } from '../../i18n/translator';
import type { DownloadError, DownloadState } from './download-state';
import { RESERVED_BYTES } from './fetch-files';

export function getProgressFraction({ bytesDone, bytesTotal }: DownloadState): number {
  return bytesTotal === 0 ? 0 : bytesDone / bytesTotal;
}

/** Appends the size to `label`, unless it is unknown or there is nothing to fetch. */
export function appendSize(
  { formatBytes }: Translator,
  label: string,
  { bytesTotal, isSizeKnown }: { bytesTotal: number; isSizeKnown: boolean },
): string {
  return isSizeKnown && bytesTotal > 0 ? `${label} (${formatBytes(bytesTotal)})` : label;
}

export function formatDownloadError(
  { formatMessage, formatBytes }: Translator,
  error: DownloadError,
  { bytesTotal, bytesDone }: DownloadState,
): string {
  switch (error) {
    case 'no-space':
      return formatMessage('downloads.error.noSpace', {
        size: formatBytes(bytesTotal - bytesDone + RESERVED_BYTES),
      });
    case 'connection':
      return formatMessage('downloads.error.connection');
    case 'server':
      return formatMessage('downloads.error.server');
    case 'corrupt-file':
      return formatMessage('downloads.error.corruptFile');
    case 'missing-files':
      return formatMessage('downloads.error.missingFiles');
  }
}
