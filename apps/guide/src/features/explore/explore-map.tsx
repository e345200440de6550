import type { Trail, Waypoint } from '@trails/content';
import { memo, useCallback, useMemo } from 'react';
import { useGuide } from '../downloads/use-trails';
import { useCurrentFix } from '../location/use-current-fix';
import { createOverviewContent } from '../map/map-content';
import { MapView } from '../map/map-view';
import { useServices } from '../services';
import { useVisitedPointIds } from '../visits/use-visited-point-ids';
import type { Place } from './places';

/** The map of every place and route in the guide. */
export const ExploreMap = memo(function ExploreMap({ trails, places }: { trails: Trail[]; places: Place[] }) {
  const { narration } = useServices();
  const guide = useGuide();
  const fix = useCurrentFix();
  const visitedPointIds = useVisitedPointIds();
  const content = useMemo(() => {
    const points = places.map((place) => place.point);
    return createOverviewContent(guide, trails, points);
  }, [guide, trails, places]);

  const openPoint = useCallback(
    (point: Waypoint) => {
      const trail = trails.find(({ id }) => id === point.trailId);
      if (trail) narration.openSheet({ trail, point });
    },
    [trails, narration],
  );

  return <MapView content={content} fix={fix} visitedPointIds={visitedPointIds} onPointPress={openPoint} />;
});
