import { selectText } from '@trails/content';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getPointTitle } from '../../apps/guide/src/features/trails/point-title';
import { LanguageContext } from '../../apps/guide/src/i18n/language-context';
import { Button } from '../../apps/guide/src/ui/button';
import { ChoiceGroup } from '../../apps/guide/src/ui/choice-group';
import { SwitchRow } from '../../apps/guide/src/ui/switch-row';
import { Text } from '../../apps/guide/src/ui/text';
import { SPACING, useTheme } from '../../apps/guide/src/ui/theme';
import type { Simulator } from './simulator';

const ENGLISH = { language: 'en', setLanguage() {} } as const;
const SPEED_CHOICES = [1, 5, 20, 50].map((value) => ({ value, label: `${value}×` }));
const MAX_MEASURABLE_SPEED_FACTOR = 5;
const ACCURACY_CHOICES = [5, 10, 30, 80].map((value) => ({ value, label: `${value} m` }));

const SWITCH_LABELS = {
  isMoving: 'Walk along the route',
  waitsForNarration: 'Stand still while a place plays',
  isLocationRefused: 'Refuse location',
  areServicesOff: 'Location services off',
  isOffline: 'Go offline',
};

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  const { colors } = useTheme();
  const { setState } = simulator.state;
  const state = useStore(simulator.state);
  const isTracking = useStore(simulator.services.walk.state).isTracking;
  const trail = useStore(simulator.services.downloads.state, () => simulator.getTrail());

  const renderSwitch = (name: keyof typeof SWITCH_LABELS) => (
    <SwitchRow
      label={SWITCH_LABELS[name]}
      value={state[name]}
      onChange={(value) => setState({ [name]: value })}
    />
  );

  return (
    <LanguageContext value={ENGLISH}>
      <ScrollView style={{ backgroundColor: colors.surface }} contentContainerStyle={styles.content}>
        <Text variant="heading" headingLevel={2}>
          Walk simulator
        </Text>
        <Text variant="caption" color="textMuted">
          {isTracking
            ? `${Math.round(state.alongM)} m along ${selectText(trail?.title, 'en')}`
            : 'Open a trail in the app and start the walk. The walker sets off from the first place.'}
        </Text>
        <View>
          {renderSwitch('isMoving')}
          {renderSwitch('waitsForNarration')}
        </View>
        <View style={styles.row}>
          <Text variant="label">Speed</Text>
          <ChoiceGroup
            label="Walking speed"
            choices={SPEED_CHOICES}
            value={state.speedFactor}
            onChange={(speedFactor) => setState({ speedFactor })}
          />
        </View>
        {state.speedFactor > MAX_MEASURABLE_SPEED_FACTOR && (
          <Text variant="caption" color="textMuted">
            The app takes strides this long for GPS errors, so the summary’s track and distance will be short.
          </Text>
        )}
        <View style={styles.row}>
          <Text variant="label">Accuracy</Text>
          <ChoiceGroup
            label="GPS accuracy"
            choices={ACCURACY_CHOICES}
            value={state.accuracyM}
            onChange={(accuracyM) => setState({ accuracyM })}
          />
        </View>
        <View>
          {renderSwitch('isLocationRefused')}
          {renderSwitch('areServicesOff')}
          {renderSwitch('isOffline')}
        </View>
        <Text variant="label">Jump to a place</Text>
        <View style={styles.points}>
          {trail?.points.map((point) => (
            <Button
              key={point.id}
              variant="secondary"
              label={String(point.order)}
              aria-label={`Jump to ${point.order}: ${selectText(getPointTitle(point), 'en')}`}
              onPress={() => simulator.jumpToPoint(point)}
            />
          ))}
        </View>
      </ScrollView>
    </LanguageContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  points: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
