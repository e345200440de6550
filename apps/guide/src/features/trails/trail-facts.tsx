import { selectTranslation, type Trail } from '@trails/content';
import { estimateWalkMinutes } from '@trails/walk';
import Clock from '@lucide/icons/icons/clock';
import Footprints from '@lucide/icons/icons/footprints';
import MapPin from '@lucide/icons/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { LocalizedText } from '../../ui/localized-text';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const THEME_KEYS = {
  industrial: 'trails.theme.industrial',
  victorian: 'trails.theme.victorian',
  natural: 'trails.theme.natural',
  sculptural: 'trails.theme.sculptural',
} as const;

/** A trail's theme, title, length, estimated time and point count. */
export function TrailFacts({ trail, isScreenTitle = false }: { trail: Trail; isScreenTitle?: boolean }) {
  const { formatMessage, formatDistance, formatMinutes, language } = useTranslator();
  const isWalk = trail.kind === 'walk';
  const themeKey = isWalk ? trail.theme && THEME_KEYS[trail.theme] : 'trails.theme.atHome';
  const narrationSec = trail.points.reduce(
    (total, point) => total + (selectTranslation(point.durationSec, language)?.value ?? 0),
    0,
  );
  const minuteCount = isWalk ? estimateWalkMinutes(trail.lengthKm) : Math.ceil(narrationSec / 60);
  return (
    <View style={styles.block}>
      {themeKey && (
        <Text variant="captionBold" color="action">
          {formatMessage(themeKey)}
        </Text>
      )}
      <LocalizedText
        value={trail.title}
        variant={isScreenTitle ? 'title' : 'heading'}
        headingLevel={isScreenTitle ? 1 : undefined}
      />
      <View style={styles.facts}>
        {isWalk && <Badge icon={Footprints} label={formatDistance(trail.lengthKm * 1000)} />}
        {minuteCount > 0 && <Badge icon={Clock} label={formatMinutes(minuteCount)} />}
        <Badge icon={MapPin} label={formatMessage('trails.pointCount', { count: trail.points.length })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
