import type { LocatedWaypoint, Trail } from '@trails/content';
import { calculateBearingDeg, calculateDistanceM } from '@trails/walk';
import Check from '@lucide/icons/icons/check';
import Navigation2 from '@lucide/icons/icons/navigation-2';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { LocalizedText } from '../../ui/localized-text';
import { NumberMarker } from '../../ui/number-marker';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services';
import { getPointTitle } from '../trails/point-title';
import { useNextPoint } from './use-next-point';

/** Clockwise from north. */
const COMPASS_KEYS = [
  'walk.compass.n',
  'walk.compass.ne',
  'walk.compass.e',
  'walk.compass.se',
  'walk.compass.s',
  'walk.compass.sw',
  'walk.compass.w',
  'walk.compass.nw',
] as const;
const COMPASS_STEP_DEG = 360 / COMPASS_KEYS.length;

/** Selects rounded values, so that most fixes render nothing. The arrow matches the north-up map. */
function DistanceAndDirection({ point }: { point: LocatedWaypoint }) {
  const { location } = useServices();
  const { formatDistance, formatMessage } = useTranslator();
  const distance = useStore(
    location.state,
    ({ fix }) => fix && formatDistance(calculateDistanceM(fix, point)),
  );
  const compassIndex = useStore(location.state, ({ fix }) =>
    fix ? Math.round(calculateBearingDeg(fix, point) / COMPASS_STEP_DEG) % COMPASS_KEYS.length : 0,
  );
  const compassKey = COMPASS_KEYS[compassIndex];
  if (distance === null || !compassKey) return null;
  return (
    <View style={styles.direction}>
      <View style={{ transform: [{ rotate: `${compassIndex * COMPASS_STEP_DEG}deg` }] }}>
        <Icon glyph={Navigation2} color="action" size={16} isFilled />
      </View>
      <Text variant="label" style={styles.fill}>
        {formatMessage(compassKey, { distance })}
      </Text>
    </View>
  );
}

export function NextPointStrip({ trail, visitedPointIds }: { trail: Trail; visitedPointIds: string[] }) {
  const { narration } = useServices();
  const { formatMessage } = useTranslator();
  const point = useNextPoint(trail, visitedPointIds);
  if (visitedPointIds.length === trail.points.length) {
    return (
      <Banner
        tone="success"
        icon={Check}
        title={formatMessage('walk.complete.title')}
        message={formatMessage('walk.complete.body')}
      />
    );
  }
  if (!point) return null;

  // A point's directions lead on from it, so they apply only to a walker who comes from there.
  const previousPoint = trail.points[trail.points.findIndex(({ id }) => id === point.id) - 1];
  const directions =
    previousPoint && previousPoint.id === visitedPointIds.at(-1) ? previousPoint.directions : {};
  return (
    <View>
      <Touchable onPress={() => narration.openSheet({ trail, point })} style={styles.point}>
        <NumberMarker number={point.order} isVisited={false} />
        <View style={styles.fill}>
          <Text variant="caption" color="textMuted">
            {formatMessage('walk.next', { visited: visitedPointIds.length, total: trail.points.length })}
          </Text>
          <LocalizedText variant="subheading" value={getPointTitle(point)} />
          <DistanceAndDirection point={point} />
        </View>
      </Touchable>
      <LocalizedText variant="caption" value={directions} />
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  fill: { flex: 1 },
});
