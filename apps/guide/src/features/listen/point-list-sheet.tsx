import type { Trail, Waypoint } from '@trails/content';
import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { formatPointDuration } from '../narration/clock-time';
import { PointRow } from '../trails/point-row';
import { useVisitedPointIds } from '../visits/use-visited-point-ids';

interface PointListSheetProps {
  trail: Trail;
  currentPointId: string;
  onSelect(point: Waypoint): void;
  onClose(): void;
}

export function PointListSheet({ trail, currentPointId, onSelect, onClose }: PointListSheetProps) {
  const { formatMessage, language } = useTranslator();
  const visitedPointIds = useVisitedPointIds();
  return (
    <Sheet label={formatMessage('listen.allPoints')} onClose={onClose}>
      <Text variant="heading" headingLevel={2}>
        {formatMessage('listen.allPoints')}
      </Text>
      <View>
        {trail.points.map((point) => (
          <PointRow
            key={point.id}
            trail={trail}
            point={point}
            isVisited={visitedPointIds.has(point.id)}
            isHighlighted={point.id === currentPointId}
            detail={
              point.id === currentPointId
                ? formatMessage('listen.current')
                : formatPointDuration(point, language)
            }
            onPress={() => onSelect(point)}
          />
        ))}
      </View>
    </Sheet>
  );
}
