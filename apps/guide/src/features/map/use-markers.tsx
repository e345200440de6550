import { selectText, type LocatedWaypoint, type Position, type Waypoint } from '@trails/content';
import { useDeferredValue, useMemo } from 'react';
import { useTranslator } from '../../i18n/language-context';
import type { Translator } from '../../i18n/translator';
import type { MapCamera, MapMarker, Size } from '../../ports/tile-map';
import { getPointTitle } from '../trails/point-title';
import { isInViewport } from './camera';
import { ClusterGraphic, PinGraphic } from './marker-graphics';
import { layOutPins, type PlacedPin } from './pin-layout';

/** From this zoom there are no clusters, so that points at the same position can be told apart. */
export const UNCLUSTERED_ZOOM = 17;
/**
 * How many overlapping pins move apart instead of forming a cluster; the first matching rule applies. In a
 * wide view a displaced pin would be streets away, and a crowded map has no free space to move it into.
 */
const SPREAD_RULES = [
  { minZoom: UNCLUSTERED_ZOOM, maxPointCount: Infinity, maxSpreadCount: Infinity },
  { minZoom: 13.5, maxPointCount: 30, maxSpreadCount: 4 },
  { minZoom: 15, maxPointCount: 150, maxSpreadCount: 2 },
];
const LAYOUT_ZOOM_STEP = 0.25;
/** Markers this many points outside the viewport are mounted, so that they are ready for a drag. */
const OVERSCAN = 120;

export interface MarkerOptions {
  visitedPointIds: ReadonlySet<string>;
  nextPointId?: string | null;
  onPointPress?: (point: Waypoint) => void;
  onClusterPress: (positions: Position[]) => void;
  /** A preview has small pins at their true positions, so that they leave its lines visible. */
  isPreview: boolean;
}

type Pin = PlacedPin<LocatedWaypoint>;

function getMaxSpreadCount(zoom: number, pointCount: number): number {
  const rule = SPREAD_RULES.find(
    ({ minZoom, maxPointCount }) => zoom >= minZoom && pointCount <= maxPointCount,
  );
  return rule?.maxSpreadCount ?? 1;
}

function createMarker(
  pin: Pin,
  options: MarkerOptions,
  translator: Translator,
): Omit<MapMarker, 'isOnScreen'> {
  const { formatMessage, language } = translator;
  const { onPointPress, onClusterPress } = options;
  if (pin.type === 'cluster') {
    const count = pin.items.length;
    return {
      key: `cluster/${pin.items[0]?.trailId}/${pin.items[0]?.id}`,
      appearanceKey: String(count),
      position: pin.position,
      label: formatMessage('map.cluster', { count }),
      graphic: <ClusterGraphic count={count} />,
      onPress: () => onClusterPress(pin.items),
    };
  }

  const point = pin.item;
  const isVisited = options.visitedPointIds.has(point.id);
  const isNext = point.id === options.nextPointId;
  const unvisitedLabelKey = isNext ? 'map.pin.next' : 'map.pin.unvisited';
  const labelValues = { order: point.order, title: selectText(getPointTitle(point), language) };
  return {
    key: `point/${point.trailId}/${point.id}`,
    appearanceKey: [point.order, isVisited, isNext].join(),
    position: pin.position,
    label: formatMessage(isVisited ? 'map.pin.visited' : unvisitedLabelKey, labelValues),
    graphic: (
      <PinGraphic number={point.order} isVisited={isVisited} isNext={isNext} isSmall={options.isPreview} />
    ),
    onPress: onPointPress && (() => onPointPress(point)),
  };
}

/** Returns the markers near the viewport, and a line from each displaced pin to its true position. */
export function useMarkers(
  points: LocatedWaypoint[],
  latestCamera: MapCamera,
  size: Size,
  options: MarkerOptions,
) {
  const { visitedPointIds, nextPointId, onPointPress, onClusterPress, isPreview } = options;
  const translator = useTranslator();
  // Deferred, so that mounting many markers does not block a gesture.
  const camera = useDeferredValue(latestCamera);
  const zoom = Math.floor(camera.zoom / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP;

  const pins = useMemo((): Pin[] => {
    if (isPreview)
      return points.map((item) => ({ type: 'single', item, position: item, isDisplaced: false }));
    const [centre] = points;
    const maxSpreadCount = getMaxSpreadCount(zoom, points.length);
    const priorityItem = points.find((point) => point.id === nextPointId);
    return centre ? layOutPins(points, { centre, zoom }, { maxSpreadCount, priorityItem }) : [];
  }, [points, zoom, isPreview, nextPointId]);

  const entries = useMemo(() => {
    const markerOptions = { visitedPointIds, nextPointId, onPointPress, onClusterPress, isPreview };
    return pins.map((pin) => ({ pin, marker: createMarker(pin, markerOptions, translator) }));
  }, [pins, visitedPointIds, nextPointId, onPointPress, onClusterPress, isPreview, translator]);

  return useMemo(() => {
    const nearbyEntries = entries.filter(({ pin }) => isInViewport(pin.position, camera, size, OVERSCAN));
    return {
      markers: nearbyEntries.map(({ marker }) => ({
        ...marker,
        isOnScreen: isInViewport(marker.position, camera, size),
      })),
      leaderLines: nearbyEntries.flatMap(({ pin }) =>
        pin.type === 'single' && pin.isDisplaced ? [[pin.item, pin.position]] : [],
      ),
    };
  }, [entries, camera, size]);
}
