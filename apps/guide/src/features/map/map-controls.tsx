import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Minus from '@lucide/icons/icons/minus';
import Move from '@lucide/icons/icons/move';
import Plus from '@lucide/icons/icons/plus';
import Scan from '@lucide/icons/icons/scan';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import type { Size } from '../../ports/tile-map';
import { SPACING } from '../../ui/theme';
import { ControlButton, ControlGroup } from './control-button';
import { MapModeSwitch } from './map-mode-switch';
import type { CameraActions, Padding } from './use-map-camera';

/** In a shorter map the toolbar is a row, to leave room for the buttons along the bottom. */
const MIN_HEIGHT_FOR_VERTICAL_TOOLBAR = 260;
const PIN_CLEARANCE = 32;
const CONTROL_CLEARANCE = 80;

const PADDING_WITHOUT_CONTROLS: Padding = {
  top: PIN_CLEARANCE,
  right: PIN_CLEARANCE,
  bottom: PIN_CLEARANCE,
  left: PIN_CLEARANCE,
};
const PADDING_WITH_CONTROLS: Padding = {
  ...PADDING_WITHOUT_CONTROLS,
  top: CONTROL_CLEARANCE,
  right: CONTROL_CLEARANCE,
};
/** A portrait map has the height to centre its content vertically. */
const PORTRAIT_PADDING: Padding = { ...PADDING_WITH_CONTROLS, bottom: CONTROL_CLEARANCE };

const PAN_BUTTONS = [
  { labelKey: 'map.moveWest', icon: ChevronLeft, direction: { x: -1, y: 0 } },
  { labelKey: 'map.moveNorth', icon: ChevronUp, direction: { x: 0, y: -1 } },
  { labelKey: 'map.moveSouth', icon: ChevronDown, direction: { x: 0, y: 1 } },
  { labelKey: 'map.moveEast', icon: ChevronRight, direction: { x: 1, y: 0 } },
] as const;

/** Returns the padding that keeps a fitted pin whole and clear of the controls. */
export function getMapPadding(size: Size, hasControls: boolean): Padding {
  if (!hasControls) return PADDING_WITHOUT_CONTROLS;
  return size.height > size.width ? PORTRAIT_PADDING : PADDING_WITH_CONTROLS;
}

interface MapControlsProps {
  size: Size;
  credit: string;
  actions: CameraActions;
}

/** The mode switch, and a button for each thing that a drag or a pinch does. */
export const MapControls = memo(function MapControls({ size, credit, actions }: MapControlsProps) {
  const { formatMessage } = useTranslator();
  const [hasPanButtons, setHasPanButtons] = useState(false);
  return (
    <>
      <View style={styles.modeSwitch}>
        <MapModeSwitch credit={credit} />
      </View>
      <View style={styles.toolbar}>
        <ControlGroup isVertical={size.height >= MIN_HEIGHT_FOR_VERTICAL_TOOLBAR}>
          <ControlButton icon={Plus} label={formatMessage('map.zoomIn')} onPress={() => actions.zoomBy(1)} />
          <ControlButton
            icon={Minus}
            label={formatMessage('map.zoomOut')}
            onPress={() => actions.zoomBy(-1)}
          />
          <ControlButton icon={Scan} label={formatMessage('map.showAll')} onPress={actions.showAll} />
          <ControlButton
            icon={Move}
            label={formatMessage('map.move')}
            aria-expanded={hasPanButtons}
            isActive={hasPanButtons}
            onPress={() => setHasPanButtons(!hasPanButtons)}
          />
        </ControlGroup>
      </View>
      {hasPanButtons && (
        <View style={styles.panButtons}>
          <ControlGroup>
            {PAN_BUTTONS.map(({ labelKey, icon, direction }) => (
              <ControlButton
                key={labelKey}
                icon={icon}
                label={formatMessage(labelKey)}
                onPress={() => actions.panTowards(direction)}
              />
            ))}
          </ControlGroup>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  modeSwitch: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  toolbar: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  // Between the follow button and the bottom left corner, where Google's logo must stay visible.
  panButtons: { position: 'absolute', bottom: SPACING.sm, right: 62 },
});
