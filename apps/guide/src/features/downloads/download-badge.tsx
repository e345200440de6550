import type { Trail } from '@trails/content';
import Archive from '@lucide/icons/icons/archive';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Clock from '@lucide/icons/icons/clock';
import Cloud from '@lucide/icons/icons/cloud';
import Download from '@lucide/icons/icons/download';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useTranslator } from '../../i18n/language-context';
import type { PlainMessageKey } from '../../i18n/translator';
import { Badge } from '../../ui/badge';
import { getProgressFraction } from './download-labels';
import type { DownloadState } from './download-state';
import { useDownloadState } from './use-download-state';

function getFailureKey({ error, isAvailableOffline }: DownloadState): PlainMessageKey {
  if (error === 'missing-files') return 'downloads.status.incomplete';
  return isAvailableOffline ? 'downloads.status.updateFailed' : 'downloads.status.failed';
}

export function DownloadBadge({ trail }: { trail: Trail }) {
  const { formatMessage } = useTranslator();
  const state = useDownloadState(trail);

  if (state.isWithdrawn)
    return <Badge icon={Archive} label={formatMessage('downloads.status.withdrawn')} color="text" />;
  switch (state.status) {
    case 'none':
      return <Badge icon={Cloud} label={formatMessage('downloads.status.none')} />;
    case 'queued':
      return <Badge icon={Clock} label={formatMessage('downloads.status.queued')} color="text" />;
    case 'downloading': {
      const percent = Math.floor(getProgressFraction(state) * 100);
      return (
        <Badge
          icon={Download}
          label={formatMessage('downloads.status.downloading', { percent })}
          color="text"
        />
      );
    }
    case 'ready':
      return <Badge icon={CircleCheck} label={formatMessage('downloads.status.ready')} color="visited" />;
    case 'stale':
      return <Badge icon={RefreshCw} label={formatMessage('downloads.status.stale')} color="text" />;
    case 'failed':
      return <Badge icon={TriangleAlert} label={formatMessage(getFailureKey(state))} color="danger" />;
  }
}
