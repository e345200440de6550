import { router } from 'expo-router';
import Camera from '@lucide/icons/icons/camera';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import airmailFrame from '../../../assets/frames/airmail.png';
import welcomeImage from '../../../assets/welcome.webp';
import { formatDate } from '../../i18n/format-date';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Image } from '../../ui/image';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services';
import { POSTCARD_ASPECT_RATIO, PostcardImage } from './postcard-image';
import { formatPostcardLabel } from './postcard-label';

/** The window width at 100% text. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 600;

function ExamplePostcard() {
  return (
    <View aria-hidden style={styles.example}>
      <Image source={welcomeImage} />
      <Image source={airmailFrame} />
    </View>
  );
}

export function PostcardsScreen() {
  const translator = useTranslator();
  const { formatMessage, language } = translator;
  const { textScale } = useTheme();
  const postcards = useStore(useServices().postcards.state, (state) => state.postcards);
  const cellWidth = useWindowDimensions().width / textScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? '50%' : '25%';
  return (
    <Screen
      title={formatMessage('tabs.postcards')}
      isTextOnly={postcards.length === 0}
      footer={
        <Button
          icon={Camera}
          label={formatMessage('postcards.make')}
          onPress={() => router.push('/postcard/new')}
        />
      }
    >
      {postcards.length === 0 ? (
        <EmptyState
          illustration={<ExamplePostcard />}
          title={formatMessage('postcards.empty')}
          message={formatMessage('postcards.empty.body')}
        />
      ) : (
        <View style={styles.grid}>
          {postcards.map((postcard) => (
            <Touchable
              key={postcard.id}
              aria-label={formatPostcardLabel(postcard, translator)}
              onPress={() => router.push(`/postcard/${postcard.id}`)}
              style={[styles.cell, { width: cellWidth }]}
            >
              <PostcardImage filePath={postcard.filePath} />
              <Text variant="caption" color="textMuted">
                {formatDate(postcard.createdAt, language)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm, rowGap: SPACING.lg },
  cell: { paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  example: {
    width: 180,
    aspectRatio: POSTCARD_ASPECT_RATIO,
    marginBottom: SPACING.lg,
    transform: [{ rotate: '-4deg' }],
  },
});
