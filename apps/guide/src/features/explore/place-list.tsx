import type { Language } from '@trails/content';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../ui/theme';
import { useServices } from '../services';
import { PointRow } from '../trails/point-row';
import { useVisitedPointIds } from '../visits/use-visited-point-ids';
import type { Place } from './places';

const INITIAL_ROW_COUNT = 8;
const ROWS_PER_BATCH = 3;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 3;

interface PlaceRowProps extends Place {
  detail?: string;
  detailLanguage?: Language;
}

/** A row that opens a place's Waypoint Sheet. */
export const PlaceRow = memo(function PlaceRow({ trail, point, ...detailProps }: PlaceRowProps) {
  const { narration } = useServices();
  const isVisited = useVisitedPointIds().has(point.id);
  return (
    <PointRow
      trail={trail}
      point={point}
      isVisited={isVisited}
      {...detailProps}
      onPress={() => narration.openSheet({ trail, point })}
    />
  );
});

interface PlaceListProps<Item> {
  header: ReactElement;
  places: Item[];
  renderPlace(place: Item): ReactElement;
}

/** A scrolling list that mounts only the rows near the screen. */
export function PlaceList<Item extends Place>({ header, places, renderPlace }: PlaceListProps<Item>) {
  return (
    <FlatList
      data={places}
      keyExtractor={({ trail, point }) => `${trail.id}/${point.id}`}
      renderItem={({ item }) => renderPlace(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={RENDER_WINDOW_SIZE}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.md },
  header: { gap: SPACING.sm },
});
