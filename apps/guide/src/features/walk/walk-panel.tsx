import type { Trail } from '@trails/content';
import Pause from '@lucide/icons/icons/pause';
import RouteOff from '@lucide/icons/icons/route-off';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { READABLE_COLUMN, SPACING, useTheme } from '../../ui/theme';
import { LocationPrompt } from '../location/location-prompt';
import type { Journey } from './journey';
import { NextPointStrip } from './next-point-strip';
import { TrackingStatus } from './tracking-status';
import { useIsTracking } from './use-walk';
import { WalkControls } from './walk-controls';

/** The window height at 100% text. In a shorter window, the controls scroll with the rest of the panel. */
const MIN_HEIGHT_FOR_PINNED_CONTROLS = 380;

/** Everything on Trail Walk except the map. */
export function WalkPanel({ trail, journey }: { trail: Trail; journey: Journey }) {
  const { colors, textScale } = useTheme();
  const { formatMessage } = useTranslator();
  const areControlsPinned = useWindowDimensions().height / textScale >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  const isTracking = useIsTracking();
  const remainingCount = trail.points.length - journey.visitedPointIds.length;
  const controls = <WalkControls remainingCount={remainingCount} />;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isTracking ? (
          <LocationPrompt />
        ) : (
          <Banner
            icon={Pause}
            title={formatMessage('walk.paused.title')}
            message={formatMessage(journey.isAutoPaused ? 'walk.paused.autoBody' : 'walk.paused.body')}
          />
        )}
        {isTracking && journey.isOffRoute && remainingCount > 0 && (
          <Banner
            tone="warning"
            icon={RouteOff}
            title={formatMessage('walk.offRoute.title')}
            message={formatMessage('walk.offRoute.body')}
          />
        )}
        <View>
          <NextPointStrip trail={trail} visitedPointIds={journey.visitedPointIds} />
          {isTracking && <TrackingStatus />}
        </View>
        {!areControlsPinned && controls}
      </ScrollView>
      {areControlsPinned && (
        <View style={[styles.pinnedControls, { borderColor: colors.divider }]}>{controls}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...READABLE_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  pinnedControls: {
    ...READABLE_COLUMN,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
});
