import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Layers from '@lucide/icons/icons/layers';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { MapMode } from '../settings/settings-store';
import { ControlButton, ControlGroup } from './control-button';
import { useMapMode } from './use-map-mode';

const MODES = ['satellite', 'street', 'offline'] as const;
const MODE_MESSAGES = {
  satellite: { name: 'map.mode.satellite', description: 'map.mode.satelliteDescription' },
  street: { name: 'map.mode.street', description: 'map.mode.streetDescription' },
  offline: { name: 'map.mode.offline', description: 'map.mode.offlineDescription' },
} as const;

function ModeOption({ mode, onSelect }: { mode: MapMode; onSelect(): void }) {
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const { mode: currentMode, getDisabledReason } = useMapMode();
  const disabledReason = getDisabledReason(mode);
  const name = formatMessage(MODE_MESSAGES[mode].name);
  const detail = formatMessage(disabledReason ?? MODE_MESSAGES[mode].description);
  const detailText = (
    <Text variant="caption" color="textMuted">
      {detail}
    </Text>
  );
  return (
    <View style={[styles.option, { borderColor: colors.divider }]}>
      <Touchable
        role="radio"
        aria-checked={mode === currentMode}
        aria-label={`${name}. ${detail}`}
        disabled={disabledReason !== null}
        onPress={onSelect}
        style={styles.radio}
      >
        <View style={styles.radioText}>
          <Text variant="label">{name}</Text>
          {disabledReason === null && detailText}
        </View>
        <Icon glyph={mode === currentMode ? CircleCheck : Circle} color="action" size={26} />
      </Touchable>
      {/* Outside the disabled control, which is dimmed, so that the reason keeps its contrast. */}
      {disabledReason !== null && <View style={styles.reason}>{detailText}</View>}
    </View>
  );
}

/** The button that opens the choice of Satellite, Street or Offline. `credit` is the current map's. */
export const MapModeSwitch = memo(function MapModeSwitch({ credit }: { credit: string }) {
  const { formatMessage } = useTranslator();
  const { mode, setMode } = useMapMode();
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMessage('map.mode.title');

  function selectMode(selectedMode: MapMode): void {
    setMode(selectedMode);
    setIsOpen(false);
  }

  return (
    <>
      <ControlGroup>
        <ControlButton
          icon={Layers}
          label={formatMessage('map.mode.button', { mode: formatMessage(MODE_MESSAGES[mode].name) })}
          onPress={() => setIsOpen(true)}
        />
      </ControlGroup>
      {isOpen && (
        <Sheet label={title} onClose={() => setIsOpen(false)}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <View role="radiogroup" aria-label={title}>
            {MODES.map((option) => (
              <ModeOption key={option} mode={option} onSelect={() => selectMode(option)} />
            ))}
          </View>
          {credit !== '' && (
            <Text variant="caption" color="textMuted">
              {credit}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  option: { paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  radio: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  radioText: { flex: 1, gap: 2 },
  reason: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm, pointerEvents: 'none' },
});
