import type { Trail } from '@trails/content';
import { router } from 'expo-router';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleDashed from '@lucide/icons/icons/circle-dashed';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DownloadBadge } from '../downloads/download-badge';
import { useVisitedCount } from '../visits/use-visited-point-ids';
import { Picture } from './picture';
import { TrailFacts } from './trail-facts';

function ProgressBadge({ trail }: { trail: Trail }) {
  const { formatMessage } = useTranslator();
  const visitedCount = useVisitedCount(trail.points);
  const progressKey = trail.kind === 'walk' ? 'trails.visitedProgress' : 'trails.heardProgress';
  return (
    <Badge
      icon={visitedCount > 0 ? CircleCheck : CircleDashed}
      color={visitedCount > 0 ? 'visited' : 'textMuted'}
      label={formatMessage(progressKey, { visitedCount, total: trail.points.length })}
    />
  );
}

/** The cover sits above the text, or beside it where both fit. */
export function TrailCard({ trail }: { trail: Trail }) {
  const { colors, textScale } = useTheme();
  return (
    <Touchable
      onPress={() => router.push(`/trail/${trail.slug}`)}
      style={[styles.card, { borderColor: colors.divider }]}
    >
      {trail.coverImage !== null && (
        <View style={styles.cover}>
          <Picture
            owner={trail}
            path={trail.coverImage}
            variant="thumbnail"
            aspectRatio={16 / 9}
            isDecorative
          />
        </View>
      )}
      <View style={[styles.text, { flexBasis: 300 * textScale }]}>
        <TrailFacts trail={trail} />
        <View style={styles.status}>
          <ProgressBadge trail={trail} />
          <DownloadBadge trail={trail} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.md,
    columnGap: SPACING.margin,
    marginTop: SPACING.xs,
    paddingBottom: SPACING.margin,
    borderBottomWidth: 1,
  },
  cover: { flexGrow: 1, flexBasis: 200 },
  text: { flexGrow: 1, flexShrink: 1, gap: 6 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
});
