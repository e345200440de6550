import type { Trail } from '@trails/content';
import { useMemo } from 'react';
import { createTrailContent } from './map-content';
import { MapView, type MapViewProps } from './map-view';

export interface TrailMapProps extends Omit<MapViewProps, 'content' | 'isInitiallyFollowing'> {
  trail: Trail;
}

/** The map of one trail. A new `fix` redraws only the dot, if the other props keep their identities. */
export function TrailMap({ trail, ...props }: TrailMapProps) {
  const content = useMemo(() => createTrailContent(trail), [trail]);
  return <MapView key={trail.id} content={content} isInitiallyFollowing {...props} />;
}
