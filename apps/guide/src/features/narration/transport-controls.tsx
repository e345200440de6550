import { selectTranslation } from '@trails/content';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import RotateCw from '@lucide/icons/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { SEEK_STEP_SEC } from '../../ports/audio';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { TARGET_SIZE, useTheme } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import { useServices } from '../services';
import { getBookmarkedSec } from './listening-history';
import { hasAudio, isSameItem, type NarrationItem } from './narration-item';
import { PlayButton } from './play-button';
import { SeekBar } from './seek-bar';
import { useItemLanguage } from './use-narration';

function StepButton({ glyph, ...props }: TouchableProps & { glyph: IconGlyph }) {
  return (
    <Touchable {...props} style={styles.step}>
      <Icon glyph={glyph} color="action" size={40} strokeWidth={1.3} />
      <Text variant="small" color="action" maxScale={1} style={styles.stepLabel}>
        {SEEK_STEP_SEC}
      </Text>
    </Touchable>
  );
}

interface TransportControlsProps {
  item: NarrationItem;
  previousButton?: ReactNode;
  nextButton?: ReactNode;
}

/** The seek bar, play button and 15-second steps for `item`, whether or not it is the loaded clip. */
export function TransportControls({ item, previousButton, nextButton }: TransportControlsProps) {
  const { narration } = useServices();
  const { formatMessage } = useTranslator();
  const { textScale } = useTheme();
  const language = useItemLanguage(item);
  const playback = useStore(narration.playback, (state) => (isSameItem(item, state.item) ? state : null));
  const bookmarkedSec = useStore(narration.history.state, (history) => getBookmarkedSec(history, item));
  const positionSec = playback?.positionSec ?? bookmarkedSec;
  const durationSec =
    playback?.durationSec || (selectTranslation(item.point.durationSec, language)?.value ?? 0);
  const seekTo = (targetSec: number) => narration.seekItem(item, targetSec);
  const isSilent = !hasAudio(item.point);

  return (
    <View style={styles.controls}>
      <View style={[styles.seekBar, { flexBasis: 240 * textScale }]}>
        <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seekTo} />
      </View>
      <View style={styles.buttons}>
        {previousButton}
        <StepButton
          glyph={RotateCcw}
          aria-label={formatMessage('narration.stepBack', { seconds: SEEK_STEP_SEC })}
          disabled={isSilent}
          onPress={() => seekTo(positionSec - SEEK_STEP_SEC)}
        />
        <PlayButton item={item} size={60} />
        <StepButton
          glyph={RotateCw}
          aria-label={formatMessage('narration.stepForward', { seconds: SEEK_STEP_SEC })}
          disabled={isSilent}
          onPress={() => seekTo(positionSec + SEEK_STEP_SEC)}
        />
        {nextButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  seekBar: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexGrow: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  step: { width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  stepLabel: { position: 'absolute' },
});
