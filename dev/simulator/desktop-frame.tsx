import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppFonts } from '../../apps/guide/src/ui/fonts';
import { PALETTES } from '../../apps/guide/src/ui/palettes';
import { RADIUS, SPACING } from '../../apps/guide/src/ui/theme';
import type { Simulator } from './simulator';
import { SimulatorPanel } from './simulator-panel';

/** The simulator beside the app. An iframe gives the app a phone-sized window, for its modals too. */
export function DesktopFrame() {
  const [simulator, setSimulator] = useState<Simulator>();
  useAppFonts();
  return (
    <View style={styles.page}>
      <iframe
        title="The app"
        src={window.location.href}
        allow="autoplay; camera; screen-wake-lock"
        onLoad={({ currentTarget }) => setSimulator(currentTarget.contentWindow?.simulator)}
        style={{ width: 390, height: '100%', maxHeight: 844, border: 0, borderRadius: RADIUS.sheet }}
      />
      <View style={styles.panel}>{simulator && <SimulatorPanel simulator={simulator} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.md,
    backgroundColor: PALETTES.standard.dark.surfaceSunken,
  },
  panel: { width: 400, maxHeight: '100%', borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
