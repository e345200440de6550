import { useRef, useState, type KeyboardEvent } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { formatClockTime } from './clock-time';

const STEP_SEC = 5;
const KEY_STEPS_SEC: Record<string, number> = {
  ArrowLeft: -STEP_SEC,
  ArrowDown: -STEP_SEC,
  ArrowRight: STEP_SEC,
  ArrowUp: STEP_SEC,
};

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

/** A slider for touch, the arrow keys and screen readers' adjust gestures. */
export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps) {
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const leftPageX = useRef(0);
  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);
  const percent = durationSec > 0 ? (shownSec / durationSec) * 100 : 0;
  const times = { position: formatClockTime(shownSec), duration: formatClockTime(durationSec) };

  // During a drag, Android measures `locationX` from whichever view is under the finger.
  const getTouchedSec = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(Math.max((nativeEvent.pageX - leftPageX.current) / width, 0), 1) * durationSec;

  function handleKeyDown(event: KeyboardEvent): void {
    const stepSec = KEY_STEPS_SEC[event.key];
    if (stepSec === undefined) return;
    event.preventDefault();
    onSeek(positionSec + stepSec);
  }
  const keyboardProps: object = Platform.OS === 'web' ? { tabIndex: 0, onKeyDown: handleKeyDown } : {};

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption" color="textMuted" style={styles.time}>
        {times.position}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={formatMessage('narration.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={formatMessage('narration.positionValue', times)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSec + (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC))
        }
        {...keyboardProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => durationSec > 0}
        onResponderGrant={({ nativeEvent }) => {
          leftPageX.current = nativeEvent.pageX - nativeEvent.locationX;
        }}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
        onResponderTerminate={() => setDraggedSec(null)}
        onResponderRelease={(event) => {
          setDraggedSec(null);
          onSeek(getTouchedSec(event));
        }}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.action }]} />
          <View style={[styles.thumb, { left: `${percent}%`, backgroundColor: colors.action }]} />
        </View>
      </View>
      <Text aria-hidden variant="caption" color="textMuted" style={styles.time}>
        {times.duration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: 44, justifyContent: 'center' },
  track: { height: 4, borderRadius: RADIUS.round, pointerEvents: 'none' },
  thumb: { position: 'absolute', top: -6, width: 16, height: 16, marginLeft: -8, borderRadius: RADIUS.round },
});
