import { selectText, type Language, type Trail, type Waypoint } from '@trails/content';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { LocalizedText } from '../../ui/localized-text';
import { NumberMarker } from '../../ui/number-marker';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Picture } from './picture';
import { getPointTitle } from './point-title';

interface PointRowProps {
  trail: Trail;
  point: Waypoint;
  isVisited: boolean;
  isHighlighted?: boolean;
  detail?: string;
  /** Defaults to the app's language. */
  detailLanguage?: Language;
  onPress(): void;
}

export function PointRow({
  trail,
  point,
  isVisited,
  isHighlighted = false,
  detail,
  detailLanguage,
  onPress,
}: PointRowProps) {
  const { colors, textScale } = useTheme();
  const { formatMessage, language } = useTranslator();
  const title = getPointTitle(point);
  const [image] = point.images;
  const visitedLabel = formatMessage(trail.kind === 'walk' ? 'trails.visited' : 'trails.heard');
  const labelParts = [`${point.order}. ${selectText(title, language)}`, detail, isVisited && visitedLabel];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <NumberMarker number={point.order} isVisited={isVisited} />
      <View style={styles.text}>
        <LocalizedText value={title} variant="label" color={isHighlighted ? 'action' : 'text'} />
        {detail !== undefined && (
          <Text variant="caption" color="textMuted" language={detailLanguage}>
            {detail}
          </Text>
        )}
      </View>
      {image !== undefined && textScale < 1.5 && (
        <View style={styles.thumbnail}>
          <Picture owner={trail} path={image} variant="thumbnail" aspectRatio={4 / 3} isDecorative />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
  thumbnail: { width: 72 },
});
