import MapPin from '@lucide/icons/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { MARKER_SIZE } from '../../ports/tile-map';
import { Icon } from '../../ui/icon';
import { NumberMarker } from '../../ui/number-marker';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme';
import { MAP_COLORS } from './map-theme';

interface PinGraphicProps {
  number: number;
  isVisited: boolean;
  isNext: boolean;
  isSmall: boolean;
}

/** A numbered pin. The next point's pin has a ring. */
export function PinGraphic({ number, isVisited, isNext, isSmall }: PinGraphicProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, isSmall && styles.small, isNext && { backgroundColor: colors.action }]}>
      <NumberMarker number={number} isVisited={isVisited} />
    </View>
  );
}

/** A group of pins. It is square and has an icon, so that its count is not read as a point's number. */
export function ClusterGraphic({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <View
        aria-hidden
        style={[styles.cluster, { backgroundColor: colors.action, borderColor: colors.surface }]}
      >
        {count < 100 && <Icon glyph={MapPin} color="onAction" size={13} strokeWidth={2.5} />}
        <Text variant="captionBold" color="onAction" maxScale={1}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function UserDotGraphic() {
  return (
    <View style={styles.marker}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  small: { transform: [{ scale: 0.65 }] },
  cluster: {
    minWidth: MARKER_SIZE - 2,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderWidth: 2,
    borderRadius: RADIUS.control + 2,
  },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.userDot,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
});
