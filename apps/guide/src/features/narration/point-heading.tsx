import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { LocalizedText } from '../../ui/localized-text';
import { Text } from '../../ui/text';
import { getPointTitle } from '../trails/point-title';
import { getPointIndex, type NarrationItem } from './narration-item';
import { useItemLanguage } from './use-narration';

export function PointHeading({ item }: { item: NarrationItem }) {
  const { formatMessage } = useTranslator();
  const language = useItemLanguage(item);
  return (
    <View>
      <Text variant="captionBold" color="textMuted">
        {formatMessage('narration.pointNumber', {
          number: getPointIndex(item) + 1,
          total: item.trail.points.length,
        })}
      </Text>
      <LocalizedText
        value={getPointTitle(item.point)}
        language={language}
        variant="heading"
        headingLevel={2}
      />
    </View>
  );
}
