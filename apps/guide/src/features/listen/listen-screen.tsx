import { selectText, type Trail, type Waypoint } from '@trails/content';
import ListOrdered from '@lucide/icons/icons/list-ordered';
import SkipBack from '@lucide/icons/icons/skip-back';
import SkipForward from '@lucide/icons/icons/skip-forward';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Button, IconButton } from '../../ui/button';
import { Markdown } from '../../ui/markdown';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import type { NarrationItem } from '../narration/narration-item';
import { NarrationOptions } from '../narration/narration-options';
import { PointHeading } from '../narration/point-heading';
import { TransportControls } from '../narration/transport-controls';
import { useItemLanguage } from '../narration/use-narration';
import { useServices } from '../services';
import { Gallery } from '../trails/gallery';
import { NotFoundScreen } from '../trails/not-found-screen';
import { PointListSheet } from './point-list-sheet';

/** The Audio Trail Player. It shows the loaded point, or else the bookmark, which all browser tabs share. */
export function ListenScreen({ trail }: { trail: Trail }) {
  const { narration } = useServices();
  const { formatMessage, language } = useTranslator();
  const [isListOpen, setIsListOpen] = useState(false);
  const loadedPointId = useStore(narration.playback, ({ item }) =>
    item?.trail.id === trail.id ? item.point.id : undefined,
  );
  const bookmarkedPointId = useStore(
    narration.history.state,
    ({ bookmarks }) => bookmarks[trail.id]?.pointId,
  );
  const pointId = loadedPointId ?? bookmarkedPointId;
  const point = trail.points.find(({ id }) => id === pointId) ?? trail.points[0];
  if (!point || trail.kind !== 'audioOnly') return <NotFoundScreen />;

  const item = { trail, point };
  const index = trail.points.indexOf(point);
  const previousPoint = trail.points[index - 1];
  const nextPoint = trail.points[index + 1];

  function selectPoint(selectedPoint: Waypoint | undefined): void {
    setIsListOpen(false);
    if (selectedPoint) narration.jumpToItem({ trail, point: selectedPoint });
  }

  const footer = (
    <TransportControls
      item={item}
      previousButton={
        <IconButton
          icon={SkipBack}
          label={formatMessage('listen.previous')}
          disabled={!previousPoint}
          onPress={() => selectPoint(previousPoint)}
        />
      }
      nextButton={
        <IconButton
          icon={SkipForward}
          label={formatMessage('listen.next')}
          disabled={!nextPoint}
          onPress={() => selectPoint(nextPoint)}
        />
      }
    />
  );

  return (
    <Screen title={selectText(trail.title, language)} hasBackButton footer={footer}>
      <Gallery key={point.id} owner={trail} paths={point.images} />
      <View style={styles.headingRow}>
        <View style={styles.heading}>
          <PointHeading item={item} />
        </View>
        <Button
          variant="secondary"
          icon={ListOrdered}
          label={formatMessage('listen.allPoints')}
          onPress={() => setIsListOpen(true)}
        />
      </View>
      <NarrationOptions item={item} />
      <PointTranscript trail={trail} point={point} />
      {isListOpen && (
        <PointListSheet
          trail={trail}
          currentPointId={point.id}
          onSelect={selectPoint}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}

function PointTranscript(item: NarrationItem) {
  return <Markdown value={item.point.transcript} language={useItemLanguage(item)} />;
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
