import Check from '@lucide/icons/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, useTheme } from './theme';

/** A point's number in a disc: grey, or verdigris with a tick. Its parent supplies the spoken label. */
export function NumberMarker({ number, isVisited }: { number: number; isVisited: boolean }) {
  const { colors } = useTheme();
  const discColors = {
    backgroundColor: isVisited ? colors.visited : colors.unvisited,
    borderColor: colors.surface,
  };
  return (
    <View aria-hidden style={[styles.disc, styles.marker, discColors]}>
      <Text variant="captionBold" color={isVisited ? 'onVisited' : 'onUnvisited'} maxScale={1.15}>
        {number}
      </Text>
      {isVisited && (
        <View style={[styles.disc, styles.tick, discColors]}>
          <Icon glyph={Check} color="onVisited" size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  marker: { minWidth: 34, height: 34, borderWidth: 2 },
  tick: { position: 'absolute', top: -7, right: -7, width: 18, height: 18, borderWidth: 1.5 },
});
