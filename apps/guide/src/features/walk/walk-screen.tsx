import { selectText, type Trail, type Waypoint } from '@trails/content';
import { Redirect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { TrailMap } from '../map/trail-map';
import { useServices } from '../services';
import { useNextPoint } from './use-next-point';
import { useJourney, useJourneyTrail } from './use-walk';
import { WalkPanel } from './walk-panel';

/** The only part of the screen that renders on every fix. */
function WalkMap({ trail, visitedPointIds }: { trail: Trail; visitedPointIds: string[] }) {
  const { location, narration } = useServices();
  const fix = useStore(location.state, (state) => state.fix);
  const nextPoint = useNextPoint(trail, visitedPointIds);
  const visitedIdSet = useMemo(() => new Set(visitedPointIds), [visitedPointIds]);
  const openPoint = useCallback(
    (point: Waypoint) => narration.openSheet({ trail, point }),
    [narration, trail],
  );
  return (
    <TrailMap
      trail={trail}
      visitedPointIds={visitedIdSet}
      nextPointId={nextPoint?.id}
      fix={fix}
      onPointPress={openPoint}
    />
  );
}

export function WalkScreen() {
  const { colors, textScale } = useTheme();
  const { formatMessage, language } = useTranslator();
  const { width, height } = useWindowDimensions();
  const journey = useJourney();
  const trail = useJourneyTrail();
  if (!journey || !trail) return <Redirect href="/walk/summary" />;

  const isLandscape = width > height;
  // With large text, the language switch leaves no room for a long title.
  const title = textScale < 1.5 ? selectText(trail.title, language) : formatMessage('walk.summary.title');
  return (
    <Screen title={title} hasBackButton isScrollable={false}>
      <View style={[styles.fill, isLandscape && styles.row]}>
        <WalkMap trail={trail} visitedPointIds={journey.visitedPointIds} />
        <View
          style={[
            isLandscape ? styles.sidePanel : styles.bottomPanel,
            { backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          <WalkPanel trail={trail} journey={journey} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bottomPanel: { flexShrink: 1, maxHeight: '60%', borderTopWidth: 1 },
  sidePanel: { width: '50%', maxWidth: 400, borderTopWidth: 1, borderLeftWidth: 1 },
});
