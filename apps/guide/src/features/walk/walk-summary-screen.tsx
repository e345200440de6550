import type { Position, Trail } from '@trails/content';
import { router } from 'expo-router';
import Camera from '@lucide/icons/icons/camera';
import Footprints from '@lucide/icons/icons/footprints';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LocalizedText } from '../../ui/localized-text';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { TrailMap } from '../map/trail-map';
import { useServices } from '../services';
import { PointRow } from '../trails/point-row';
import type { Journey } from './journey';
import { ResumeWalkButton } from './resume-walk-button';
import { useJourney, useJourneyTrail } from './use-walk';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.statistic}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

function TrackMap({ trail, journey }: { trail: Trail; journey: Journey }) {
  const { walk } = useServices();
  const [track, setTrack] = useState<Position[][]>();
  const visitedPointIds = useMemo(() => new Set(journey.visitedPointIds), [journey]);
  useEffect(() => {
    void walk.readTrack().then(setTrack);
  }, [walk, journey]);
  return (
    <View style={styles.map}>
      {track && <TrailMap isPreview trail={trail} visitedPointIds={visitedPointIds} track={track} />}
    </View>
  );
}

function AllTrailsButton() {
  const { formatMessage } = useTranslator();
  return (
    <Button
      variant="secondary"
      label={formatMessage('walk.summary.allTrails')}
      onPress={() => router.dismissTo('/')}
    />
  );
}

function NoSummaryScreen() {
  const { formatMessage } = useTranslator();
  const journey = useJourney();
  return (
    <Screen title={formatMessage('walk.summary.title')} hasBackButton>
      <EmptyState
        icon={Footprints}
        title={formatMessage('walk.summary.emptyTitle')}
        message={formatMessage('walk.summary.emptyBody')}
      >
        {journey ? <ResumeWalkButton /> : <AllTrailsButton />}
      </EmptyState>
    </Screen>
  );
}

export function WalkSummaryScreen() {
  const { narration, walk } = useServices();
  const { formatDistance, formatMessage, formatMinutes } = useTranslator();
  const journey = useStore(walk.state, (state) => state.endedJourney);
  const trail = useJourneyTrail();
  if (!journey || !trail) return <NoSummaryScreen />;

  const missedPoints = trail.points.filter(({ id }) => !journey.visitedPointIds.includes(id));
  const counts = { visited: journey.visitedPointIds.length, total: trail.points.length };
  const footer = (
    <Button
      icon={Camera}
      label={formatMessage('walk.summary.makePostcard')}
      onPress={() => router.push(`/postcard/new?trailId=${trail.id}`)}
    />
  );
  return (
    <Screen title={formatMessage('walk.summary.title')} hasBackButton footer={footer}>
      <LocalizedText variant="heading" headingLevel={2} value={trail.title} />
      <View style={styles.statistics}>
        <Statistic label={formatMessage('walk.summary.distance')} value={formatDistance(journey.distanceM)} />
        <Statistic
          label={formatMessage('walk.summary.duration')}
          value={formatMinutes(journey.durationMs / 60_000)}
        />
        <Statistic
          label={formatMessage('walk.summary.visited')}
          value={formatMessage('walk.summary.visitedCount', counts)}
        />
      </View>
      <TrackMap trail={trail} journey={journey} />
      {missedPoints.length > 0 && (
        <Section title={formatMessage('walk.summary.missed')}>
          <Text color="textMuted">{formatMessage('walk.summary.missedHint')}</Text>
          <View>
            {missedPoints.map((point) => (
              <PointRow
                key={point.id}
                trail={trail}
                point={point}
                isVisited={false}
                onPress={() => narration.openSheet({ trail, point })}
              />
            ))}
          </View>
        </Section>
      )}
      <AllTrailsButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  statistic: { flexGrow: 1, maxWidth: '100%' },
  map: { height: 440, borderRadius: RADIUS.picture, overflow: 'hidden' },
});
