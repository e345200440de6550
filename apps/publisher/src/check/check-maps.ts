import { isWithinBounds, type Position } from '@trails/content';
import { findUncoveredPositions } from '../map/map-data';
import type { BuildCache } from '../source/build-cache';
import { getPointPositions } from '../source/model';
import type { SourceGuide, SourceMapData, SourceMapImage, SourceTrail } from '../source/model';

/** A point that is far from the route is already reported, so the route stands for the whole walk. */
function getCheckedPositions(trail: SourceTrail): Position[] {
  return trail.route.length > 0 ? trail.route : getPointPositions(trail);
}

function checkMapImage({ bounds, location }: SourceMapImage, positions: Position[]): void {
  const outsidePosition = positions.find((position) => !isWithinBounds(position, bounds));
  if (outsidePosition === undefined) return;
  location.getChild('bounds').reportError({
    code: 'outside-map',
    message: `The walk passes ${outsidePosition.lat}, ${outsidePosition.lng}, which is off this map.`,
    fix: "Check that n, s, e and w are the picture's edges, or use a map that covers the whole walk.",
  });
}

async function checkMapCoverage(
  trail: SourceTrail,
  mapData: SourceMapData,
  cache: BuildCache,
): Promise<void> {
  const positions = getCheckedPositions(trail);
  const isCovered = await cache.getOrCompute(
    ['coverage', mapData.sha256, positions],
    async () => findUncoveredPositions(await mapData.read(), positions).length === 0,
  );
  if (isCovered) return;
  trail.location.getChild('route').reportWarning({
    code: 'outside-map',
    message: 'The map data does not cover the whole walk, so some of its map will be blank.',
    fix: 'Export map data for a larger area.',
  });
}

export async function checkMaps(
  { trails, mapData, overviewMapImage }: SourceGuide,
  cache: BuildCache,
): Promise<void> {
  if (overviewMapImage !== null) checkMapImage(overviewMapImage, trails.flatMap(getCheckedPositions));
  for (const trail of trails.filter(({ kind }) => kind === 'walk')) {
    if (trail.mapImage !== null) checkMapImage(trail.mapImage, getCheckedPositions(trail));
    else if (mapData !== null) await checkMapCoverage(trail, mapData, cache);
  }
}
