import CloudOff from '@lucide/icons/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsOnline } from '../catalog/use-is-online';
import { useIsAssetStored } from '../downloads/use-asset-uri';
import type { MapImage } from './map-content';
import { useMapMode } from './use-map-mode';

function NoticeBar({ message, children }: { message: string; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.warningSurface }]}>
      <View role="status" style={styles.message}>
        <Icon glyph={CloudOff} size={18} />
        <Text variant="caption" style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Shows when there is no connection and `image` is not downloaded. */
export const DownloadNotice = memo(function DownloadNotice({ image }: { image: MapImage }) {
  const { formatMessage } = useTranslator();
  const isOnline = useIsOnline();
  const isStored = useIsAssetStored(image.owner, image.path);
  return isOnline || isStored ? null : <NoticeBar message={formatMessage('map.downloadToView')} />;
});

export function TileFailureNotice({ hasOfflineMap }: { hasOfflineMap: boolean }) {
  const { formatMessage } = useTranslator();
  const { setMode } = useMapMode();
  return (
    <NoticeBar message={formatMessage('map.tilesFailed')}>
      {hasOfflineMap && (
        <Touchable onPress={() => setMode('offline')} style={styles.action}>
          <Text variant="captionBold" style={styles.actionText}>
            {formatMessage('map.useOffline')}
          </Text>
        </Touchable>
      )}
    </NoticeBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.margin,
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
  action: { maxWidth: '100%', justifyContent: 'center' },
  actionText: { textDecorationLine: 'underline' },
});
