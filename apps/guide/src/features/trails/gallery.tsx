import { selectTranslation, type AssetOwner } from '@trails/content';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useCallback, useMemo, useState } from 'react';
import { PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Picture } from './picture';

const SWIPE_DISTANCE = 24;

/** Shows one of `paths` at a time with its credit. A swipe or the arrow buttons change the picture. */
export function Gallery({ owner, paths }: { owner: AssetOwner; paths: string[] }) {
  const { formatMessage, language } = useTranslator();
  const { height: windowHeight } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const total = paths.length;
  const moveBy = useCallback(
    (step: number) => setIndex((current) => (current + step + total) % total),
    [total],
  );
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease: (_event, { dx }) => moveBy(-Math.sign(dx)),
      }),
    [moveBy],
  );

  const path = paths[index] ?? paths[0];
  if (path === undefined) return null;
  const credit = selectTranslation(owner.imageInfo[path]?.credit, language);
  return (
    <View style={[styles.gallery, { maxWidth: windowHeight }]}>
      <View {...(total > 1 && swipe.panHandlers)}>
        <Picture key={path} owner={owner} path={path} variant="full" />
      </View>
      <View style={styles.caption}>
        <Text variant="footnote" color="textMuted" language={credit?.language} style={styles.credit}>
          {credit?.value}
        </Text>
        {total > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label={formatMessage('trails.previousPicture')}
              onPress={() => moveBy(-1)}
            />
            <Text variant="caption" color="textMuted" aria-live="polite">
              {index + 1}/{total}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={formatMessage('trails.nextPicture')}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { width: '100%', alignSelf: 'center', gap: SPACING.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  credit: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  pager: { flexDirection: 'row', alignItems: 'center' },
});
