import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { selectText } from '@trails/content';
import { useTranslator } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Image } from '../../ui/image';
import { LocalizedText } from '../../ui/localized-text';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useGuide } from '../downloads/use-trails';
import { listFrames, useFrameSource, type PostcardFrame } from './frames';
import { POSTCARD_ASPECT_RATIO } from './postcard-image';

const OPTION_WIDTH = 58;

interface FrameSelectionProps {
  frame: PostcardFrame;
  onSelect(frame: PostcardFrame): void;
}

function FrameOption({ frame, isSelected, onSelect }: FrameSelectionProps & { isSelected: boolean }) {
  const { colors } = useTheme();
  const { language } = useTranslator();
  const source = useFrameSource(frame);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={selectText(frame.name, language) || frame.id}
      onPress={() => onSelect(frame)}
      style={[styles.option, { borderColor: isSelected ? colors.action : 'transparent' }]}
    >
      <View style={{ aspectRatio: POSTCARD_ASPECT_RATIO, backgroundColor: colors.surfaceSunken }}>
        {source !== undefined && <Image source={source} />}
      </View>
    </Touchable>
  );
}

export function FrameCarousel({ frame, onSelect }: FrameSelectionProps) {
  const { formatMessage } = useTranslator();
  const { reduceMotion } = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const frames = listFrames(useGuide());
  const index = frames.findIndex(({ id }) => id === frame.id);
  const moveBy = (step: number) => onSelect(frames.at((index + step) % frames.length) ?? frame);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(index - 2, 0) * OPTION_WIDTH, animated: !reduceMotion });
  }, [index, reduceMotion]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <View role="radiogroup" aria-label={formatMessage('postcards.frame')} style={styles.row}>
          {frames.map((option) => (
            <FrameOption
              key={option.id}
              frame={option}
              isSelected={option.id === frame.id}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={formatMessage('postcards.previousFrame')}
          onPress={() => moveBy(-1)}
        />
        <LocalizedText value={frame.name} variant="captionBold" aria-live="polite" style={styles.name} />
        <IconButton
          icon={ChevronRight}
          label={formatMessage('postcards.nextFrame')}
          onPress={() => moveBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  option: { width: OPTION_WIDTH, padding: 2, borderWidth: 3, borderRadius: RADIUS.control },
  name: { flexShrink: 1, textAlign: 'center' },
});
