import type { Trail, Waypoint } from '@trails/content';
import { useRef, useState, type ComponentRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { focusFirstButton } from '../../ui/page-metadata';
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

/** Lists a trail's points. It opens with the current one in view and focused. */
export function PointListSheet({ trail, currentPointId, onSelect, onClose }: PointListSheetProps) {
  const { formatMessage, language } = useTranslator();
  const visitedPointIds = useVisitedPointIds();
  const [initialPointId] = useState(currentPointId);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const initialRowRef = useRef<ComponentRef<typeof View>>(null);

  function revealInitialRow({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    focusFirstButton(initialRowRef.current);
  }

  return (
    <Sheet label={formatMessage('listen.allPoints')} onClose={onClose} scrollRef={scrollRef}>
      <Text variant="heading" headingLevel={2}>
        {formatMessage('listen.allPoints')}
      </Text>
      <View>
        {trail.points.map((point) => (
          <View
            key={point.id}
            ref={point.id === initialPointId ? initialRowRef : undefined}
            onLayout={point.id === initialPointId ? revealInitialRow : undefined}
          >
            <PointRow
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
          </View>
        ))}
      </View>
    </Sheet>
  );
}
