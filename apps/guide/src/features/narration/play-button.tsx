import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services';
import { hasAudio, type NarrationItem } from './narration-item';
import { isSounding, type PlaybackStatus } from './player';
import { useItemStatus } from './use-narration';

function getAction(status: PlaybackStatus | null) {
  if (status === 'ended') return { key: 'narration.replay', glyph: RotateCcw, isFilled: false } as const;
  if (status && isSounding(status)) return { key: 'narration.pause', glyph: Pause, isFilled: true } as const;
  return { key: 'narration.play', glyph: Play, isFilled: true } as const;
}

export function PlayButton({ item, size }: { item: NarrationItem; size: number }) {
  const { narration } = useServices();
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const { key, glyph, isFilled } = getAction(useItemStatus(item));
  return (
    <Touchable
      aria-label={formatMessage(key)}
      disabled={!hasAudio(item.point)}
      onPress={() => narration.togglePlayback(item)}
      style={[styles.button, { width: size, height: size, backgroundColor: colors.action }]}
    >
      <Icon glyph={glyph} color="onAction" size={size * 0.42} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
