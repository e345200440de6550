import Download from '@lucide/icons/icons/download';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import X from '@lucide/icons/icons/x';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { useServices } from '../services';
import { appendSize } from './download-labels';
import type { DownloadState } from './download-state';

/** Downloads, cancels, retries or updates. It is one element in every status, so it keeps the focus. */
export function DownloadButton({ state }: { state: DownloadState }) {
  const { downloads } = useServices();
  const translator = useTranslator();
  const { formatMessage } = translator;
  const startDownload = () => downloads.downloadTrail(state.trailId);
  const cancelDownload = () => downloads.cancelDownload(state.trailId);

  switch (state.status) {
    case 'none': {
      const label = appendSize(translator, formatMessage('downloads.download'), state);
      return <Button variant="secondary" icon={Download} label={label} onPress={startDownload} />;
    }
    case 'stale': {
      const label = appendSize(translator, formatMessage('downloads.update'), state);
      return <Button variant="secondary" icon={RefreshCw} label={label} onPress={startDownload} />;
    }
    case 'failed':
      return (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={formatMessage('common.retry')}
          onPress={startDownload}
        />
      );
    case 'queued':
    case 'downloading':
      return (
        <Button
          variant="secondary"
          icon={X}
          label={formatMessage('downloads.cancel')}
          onPress={cancelDownload}
        />
      );
    case 'ready':
      return null;
  }
}
