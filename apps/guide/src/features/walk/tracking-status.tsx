import Locate from '@lucide/icons/icons/locate';
import LocateFixed from '@lucide/icons/icons/locate-fixed';
import LocateOff from '@lucide/icons/icons/locate-off';
import Smartphone from '@lucide/icons/icons/smartphone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLocation } from '../location/use-has-location';
import { useServices } from '../services';
import { BackgroundTrackingNotice } from './background-tracking-notice';
import { useBackgroundStatus } from './use-walk';

const SIGNAL_BADGES = {
  searching: { icon: Locate, color: 'textMuted', labelKey: 'walk.signal.searching' },
  good: { icon: LocateFixed, color: 'visited', labelKey: 'walk.signal.good' },
  weak: { icon: LocateOff, color: 'danger', labelKey: 'walk.signal.weak' },
} as const;

/** Shows whether points can trigger: the GPS signal, and whether the screen must stay on. */
export function TrackingStatus() {
  const { formatMessage } = useTranslator();
  const { icon, color, labelKey } = useStore(
    useServices().location.state,
    ({ signal }) => SIGNAL_BADGES[signal],
  );
  const hasLocation = useHasLocation();
  const isBackgroundRunning = useBackgroundStatus() === 'running';
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasLocation) return null;

  return (
    <View>
      <View style={styles.row}>
        <View role="status" style={styles.item}>
          <Badge icon={icon} color={color} label={formatMessage(labelKey)} />
        </View>
        {isBackgroundRunning ? (
          <Badge icon={Smartphone} label={formatMessage('walk.background.running')} />
        ) : (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.item}
          >
            <Badge icon={Smartphone} color="action" label={formatMessage('walk.screenOn.title')} />
          </Touchable>
        )}
      </View>
      {isExpanded && <BackgroundTrackingNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  item: { maxWidth: '100%', justifyContent: 'center' },
});
