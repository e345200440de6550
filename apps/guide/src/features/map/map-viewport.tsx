import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { ThemeContext } from '../../ui/theme';
import { useMapTheme } from './map-theme';
import { suppressDragClicks } from './suppress-drag-clicks';
import type { CameraActions } from './use-map-camera';

const KEY_COMMANDS: Partial<Record<string, (actions: CameraActions) => void>> = {
  ArrowLeft: (actions) => actions.panTowards({ x: -1, y: 0 }),
  ArrowRight: (actions) => actions.panTowards({ x: 1, y: 0 }),
  ArrowUp: (actions) => actions.panTowards({ x: 0, y: -1 }),
  ArrowDown: (actions) => actions.panTowards({ x: 0, y: 1 }),
  '+': (actions) => actions.zoomBy(1),
  '=': (actions) => actions.zoomBy(1),
  '-': (actions) => actions.zoomBy(-1),
};

/** A browser scrolls a `hidden` overflow to show a focused pin, which would shift the map. `clip` never scrolls. */
const CLIPPED_OVERFLOW = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];

function getKeyboardProps(actions: CameraActions): object {
  if (Platform.OS !== 'web') return {};
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const runCommand = KEY_COMMANDS[event.key];
      if (!runCommand || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      runCommand(actions);
    },
  };
}

interface MapViewportProps {
  backgroundColor: string;
  /** Without them, the map takes no keyboard focus. */
  actions?: CameraActions;
  children: ReactNode;
}

/** Clips a map surface, gives it the map's theme, and moves it with the arrow, plus and minus keys. */
export function MapViewport({ backgroundColor, actions, children }: MapViewportProps) {
  const { formatMessage } = useTranslator();
  return (
    <View
      ref={suppressDragClicks}
      role="group"
      aria-label={formatMessage('map.label')}
      {...(actions && getKeyboardProps(actions))}
      style={[styles.viewport, { backgroundColor }]}
    >
      <ThemeContext value={useMapTheme()}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: CLIPPED_OVERFLOW },
});
