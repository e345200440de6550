import { selectText } from '@trails/content';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { useTranslator } from '../../i18n/language-context';
import { ChoiceGroup } from '../../ui/choice-group';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useTrails } from '../downloads/use-trails';
import { limitCaption, MAX_CAPTION_LENGTH } from './caption';

interface PostcardFieldsProps {
  caption: string;
  trailId: string | null;
  onCaptionChange(caption: string): void;
  onTrailChange(trailId: string | null): void;
}

export function PostcardFields({ caption, trailId, onCaptionChange, onTrailChange }: PostcardFieldsProps) {
  const { formatMessage, language } = useTranslator();
  const trailChoices = useTrails().map((trail) => ({
    value: trail.id,
    label: selectText(trail.title, language),
  }));
  return (
    <View style={styles.fields}>
      <TextField
        label={formatMessage('postcards.caption')}
        value={caption}
        enterKeyHint="done"
        onChangeText={(text) => onCaptionChange(limitCaption(text))}
      />
      <Text variant="caption" color="textMuted" style={styles.counter}>
        {countGraphemes(caption)}/{MAX_CAPTION_LENGTH}
      </Text>
      <Text variant="label">{formatMessage('postcards.trail')}</Text>
      <ChoiceGroup
        label={formatMessage('postcards.trail')}
        choices={[{ value: null, label: formatMessage('postcards.noTrail') }, ...trailChoices]}
        value={trailId}
        onChange={onTrailChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm }, counter: { textAlign: 'right' } });
