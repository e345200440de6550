import type { Trail } from '@trails/content';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import type { Translator } from '../../i18n/translator';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useServices } from '../services';
import { DeleteButton } from './delete-button';
import { DownloadBadge } from './download-badge';
import { DownloadButton } from './download-button';
import { formatDownloadError } from './download-labels';
import { DownloadProgress } from './download-progress';
import { isInProgress, type DownloadState } from './download-state';
import { useMeasuredDownloadState } from './use-download-state';

function formatHint(
  { formatMessage, formatBytes }: Translator,
  trail: Trail,
  state: DownloadState,
): string | null {
  if (state.isWithdrawn) return formatMessage('downloads.hint.withdrawn');
  if (state.status === 'ready')
    return formatMessage('downloads.hint.ready', { size: formatBytes(state.bytesTotal) });
  if (state.isAvailableOffline) return formatMessage('downloads.hint.stale');
  if (state.status !== 'none') return null;
  return formatMessage(trail.kind === 'walk' ? 'downloads.hint.none' : 'downloads.hint.noneAudioOnly');
}

/** A trail's download status and its actions, for Trail Detail. */
export function DownloadPanel({ trail }: { trail: Trail }) {
  const { downloads } = useServices();
  const { colors } = useTheme();
  const translator = useTranslator();
  const { formatMessage } = translator;
  const state = useMeasuredDownloadState(trail);
  const hint = formatHint(translator, trail, state);
  const hasFailedRequest = state.error !== null && state.error !== 'missing-files';
  const canDelete = state.status !== 'none' && !isInProgress(state) && !hasFailedRequest;

  return (
    <View style={[styles.panel, { borderColor: colors.divider }]}>
      <View aria-live={isInProgress(state) ? 'off' : 'polite'}>
        <DownloadBadge trail={trail} />
      </View>
      {isInProgress(state) && <DownloadProgress state={state} />}
      {state.status === 'ready' && !state.isWithdrawn && (
        <ProgressBar label={formatMessage('downloads.progress')} fraction={1} color="visited" />
      )}
      {state.error && (
        <Text role="alert" variant="caption">
          {formatDownloadError(translator, state.error, state)}
        </Text>
      )}
      {hint !== null && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      {!state.isWithdrawn && <DownloadButton state={state} />}
      {hasFailedRequest && (
        <Button
          variant="quiet"
          label={formatMessage('downloads.cancel')}
          onPress={() => downloads.cancelDownload(trail.id)}
        />
      )}
      {canDelete && (
        <DeleteButton
          variant="quiet"
          label={formatMessage('downloads.delete')}
          dialogTitle={formatMessage('downloads.delete.title')}
          dialogMessage={formatMessage('downloads.delete.message')}
          onConfirm={() => downloads.deleteDownload(trail.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingVertical: SPACING.lg, borderTopWidth: 1, borderBottomWidth: 1 },
});
