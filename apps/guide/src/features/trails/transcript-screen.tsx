import type { Trail } from '@trails/content';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { LocalizedText } from '../../ui/localized-text';
import { Markdown } from '../../ui/markdown';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { getPointTitle } from './point-title';

/** Every point's transcript on one page. The header's language switch changes its language. */
export function TranscriptScreen({ trail }: { trail: Trail }) {
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  return (
    <Screen title={formatMessage('narration.transcript')} hasBackButton isTextOnly>
      <LocalizedText value={trail.title} variant="title" headingLevel={2} />
      <Markdown value={trail.summary} />
      {trail.points.map((point, index) => (
        <View key={point.id} style={[styles.point, { borderColor: colors.divider }]}>
          <View>
            <Text variant="captionBold" color="action">
              {formatMessage('narration.pointNumber', { number: index + 1, total: trail.points.length })}
            </Text>
            <LocalizedText value={getPointTitle(point)} variant="heading" headingLevel={2} />
          </View>
          <Markdown value={point.transcript} />
          <LocalizedText value={point.directions} variant="caption" color="textMuted" selectable />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: { gap: SPACING.md, marginTop: SPACING.sm, paddingTop: SPACING.xl, borderTopWidth: 1 },
});
