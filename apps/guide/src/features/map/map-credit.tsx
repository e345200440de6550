import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../ui/fonts';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';

/** The credit under a map. It keeps its size to leave room for the map: the mode sheet repeats it, scaled. */
export const MapCredit = memo(function MapCredit({ credit }: { credit: string }) {
  const { colors } = useTheme();
  if (credit === '') return null;
  return (
    <Text
      variant="small"
      color="textMuted"
      maxScale={1}
      style={[styles.credit, { backgroundColor: colors.surface }]}
    >
      {credit}
    </Text>
  );
});

const styles = StyleSheet.create({
  credit: {
    fontFamily: FONT_FAMILIES.text,
    textAlign: 'right',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
});
