import type { Trail } from '@trails/content';
import Download from '@lucide/icons/icons/download';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { DownloadButton } from './download-button';
import { formatDownloadError } from './download-labels';
import { DownloadProgress } from './download-progress';
import { isInProgress } from './download-state';
import { useMeasuredDownloadState } from './use-download-state';

/** Offers the download before a walk. It opens no dialog, so it can sit inside a sheet. */
export function DownloadOffer({ trail }: { trail: Trail }) {
  const translator = useTranslator();
  const { formatMessage } = translator;
  const state = useMeasuredDownloadState(trail);
  if (state.isAvailableOffline || state.isWithdrawn) return null;

  const hint = formatMessage(
    state.status === 'downloading' ? 'downloads.offer.canStart' : 'downloads.hint.none',
  );
  return (
    <Banner
      tone={state.error ? 'warning' : 'info'}
      icon={Download}
      title={formatMessage('downloads.offer.title')}
      message={state.error ? formatDownloadError(translator, state.error, state) : hint}
    >
      {isInProgress(state) && <DownloadProgress state={state} />}
      <DownloadButton state={state} />
    </Banner>
  );
}
