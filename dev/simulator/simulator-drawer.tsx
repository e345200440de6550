import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PALETTES } from '../../apps/guide/src/ui/palettes';
import type { DevApp } from './create-dev-app';
import { SimulatorPanel } from './simulator-panel';

/** The app above a bar that opens the simulator, for screens too narrow to show both. */
export function SimulatorDrawer({ App, simulator }: DevApp) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <App />
      </View>
      {isOpen && (
        <View style={styles.panel}>
          <SimulatorPanel simulator={simulator} />
        </View>
      )}
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.bar}>
        <Text style={styles.label}>{isOpen ? 'Hide simulator' : 'Simulator'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { height: '40%', borderTopWidth: 1 },
  bar: {
    backgroundColor: PALETTES.standard.dark.background,
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  label: { color: PALETTES.standard.dark.text, fontSize: 13, lineHeight: 28, textAlign: 'center' },
});
