import { selectText, selectTranslation } from '@trails/content';
import { router, usePathname } from 'expo-router';
import SkipForward from '@lucide/icons/icons/skip-forward';
import X from '@lucide/icons/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { READABLE_COLUMN, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services';
import { Picture } from '../trails/picture';
import { getPointTitle } from '../trails/point-title';
import { PlayButton } from './play-button';

const STATUS_KEYS = {
  loading: 'common.loading',
  playing: 'narration.status.playing',
  paused: 'narration.status.paused',
  blocked: 'narration.notHeard',
  ended: 'narration.status.ended',
  failed: 'narration.status.failed',
} as const;

function ProgressLine() {
  const { colors } = useTheme();
  const percent = useStore(useServices().narration.playback, ({ positionSec, durationSec }) =>
    durationSec > 0 ? Math.min(positionSec / durationSec, 1) * 100 : 0,
  );
  return (
    <View style={{ backgroundColor: colors.divider }}>
      <View style={{ height: 2, width: `${percent}%`, backgroundColor: colors.action }} />
    </View>
  );
}

/** Keeps the loaded clip at hand on every screen but its own player. */
export function MiniPlayer() {
  const { narration } = useServices();
  const { colors, textScale } = useTheme();
  const { formatMessage, language } = useTranslator();
  const pathname = usePathname();
  const item = useStore(narration.playback, (playback) => playback.item);
  const status = useStore(narration.playback, (playback) => playback.status);
  const queuedCount = useStore(narration.state, ({ queue }) => queue.length);
  if (!item) return null;
  const playerPath = `/trail/${item.trail.slug}/listen`;
  if (pathname === playerPath) return null;

  const title = getPointTitle(item.point);
  const [image] = item.point.images;
  const details = [formatMessage(STATUS_KEYS[status])];
  if (queuedCount > 0) details.push(formatMessage('narration.queuedCount', { count: queuedCount }));

  return (
    <View
      role="region"
      aria-label={formatMessage('narration.miniPlayer')}
      style={{ backgroundColor: colors.surface }}
    >
      <ProgressLine />
      <View style={styles.row}>
        <Touchable
          aria-label={[selectText(title, language), ...details].join(', ')}
          onPress={() => (item.trail.kind === 'walk' ? narration.openSheet(item) : router.push(playerPath))}
          style={styles.summary}
        >
          {image !== undefined && textScale < 1.5 && (
            <View style={styles.thumbnail}>
              <Picture owner={item.trail} path={image} variant="thumbnail" aspectRatio={1} isDecorative />
            </View>
          )}
          <View style={styles.text}>
            <Text
              variant="captionBold"
              numberOfLines={1}
              language={selectTranslation(title, language)?.language}
            >
              {selectText(title, language)}
            </Text>
            {textScale < 2 && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {details.join(' · ')}
              </Text>
            )}
          </View>
        </Touchable>
        <PlayButton item={item} size={44} />
        <IconButton
          icon={queuedCount > 0 ? SkipForward : X}
          label={formatMessage(queuedCount > 0 ? 'narration.skip' : 'narration.stop')}
          onPress={narration.skipClip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: SPACING.margin,
    paddingRight: SPACING.sm,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 44 },
  text: { flex: 1 },
});
