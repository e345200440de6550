import { useTranslator } from '../../i18n/language-context';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useIsOnline } from '../catalog/use-is-online';
import { getProgressFraction } from './download-labels';
import type { DownloadState } from './download-state';

/** The bar and byte count of a queued or running download. */
export function DownloadProgress({ state }: { state: DownloadState }) {
  const { formatMessage, formatBytes } = useTranslator();
  const isOnline = useIsOnline();
  const sizes = { done: formatBytes(state.bytesDone), total: formatBytes(state.bytesTotal) };
  return (
    <>
      <ProgressBar label={formatMessage('downloads.progress')} fraction={getProgressFraction(state)} />
      {state.isSizeKnown && (
        <Text variant="caption" color="textMuted">
          {formatMessage('downloads.progressBytes', sizes)}
        </Text>
      )}
      {!isOnline && <Text variant="caption">{formatMessage('downloads.hint.offline')}</Text>}
    </>
  );
}
