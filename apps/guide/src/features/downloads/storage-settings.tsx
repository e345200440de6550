import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTranslator } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useServices } from '../services';
import { DeleteButton } from './delete-button';

export function StorageSettings() {
  const { downloads } = useServices();
  const { formatMessage, formatBytes } = useTranslator();
  const { usedBytes, hasDownloads, hasRetainedTrail } = useStore(
    downloads.state,
    useShallow(downloads.getStorageSummary),
  );

  return (
    <View style={styles.settings}>
      <Text variant="label">{formatMessage('downloads.storage.used', { size: formatBytes(usedBytes) })}</Text>
      {hasDownloads ? (
        <DeleteButton
          variant="danger"
          label={formatMessage('downloads.deleteAll')}
          dialogTitle={formatMessage('downloads.deleteAll.title')}
          dialogMessage={formatMessage('downloads.deleteAll.message')}
          onConfirm={downloads.deleteAllDownloads}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {formatMessage(
            hasRetainedTrail && usedBytes > 0 ? 'downloads.storage.retained' : 'downloads.storage.empty',
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: SPACING.sm } });
