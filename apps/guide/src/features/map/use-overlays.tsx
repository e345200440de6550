import type { Position } from '@trails/content';
import type { Fix } from '@trails/walk';
import { useMemo } from 'react';
import { useTranslator } from '../../i18n/language-context';
import type { MapLine, MapUserLocation } from '../../ports/tile-map';
import { MAP_COLORS, useMapTheme } from './map-theme';
import { UserDotGraphic } from './marker-graphics';

const USER_DOT_GRAPHIC = <UserDotGraphic />;

function createLines(name: string, paths: Position[][], color: string, width: number): MapLine[] {
  return paths
    .filter((positions) => positions.length > 1)
    .map((positions, index) => ({ key: `${name}/${index}`, positions, color, width }));
}

/** Styles the routes, the walked `track` and the lines to displaced pins. */
export function useMapLines(
  routes: Position[][],
  track: Position[][] | undefined,
  leaderLines: Position[][],
): MapLine[] {
  const { colors } = useMapTheme();
  const routeLines = useMemo(
    () => [
      ...createLines('outline', routes, MAP_COLORS.outline, 7),
      ...createLines('route', routes, colors.action, track ? 2 : 4),
      ...createLines('track', track ?? [], colors.visited, 5),
    ],
    [routes, track, colors],
  );
  return useMemo(() => {
    if (leaderLines.length === 0) return routeLines;
    return [
      ...routeLines,
      ...createLines('leaderOutline', leaderLines, MAP_COLORS.outline, 4),
      ...createLines('leader', leaderLines, colors.text, 2),
    ];
  }, [routeLines, leaderLines, colors]);
}

export function useUserLocation(fix: Fix | null): MapUserLocation | null {
  const label = useTranslator().formatMessage('map.userLocation');
  return useMemo(
    () =>
      fix && {
        position: fix,
        accuracyM: Number.isFinite(fix.acc) ? Math.max(0, fix.acc) : 0,
        accuracyColor: MAP_COLORS.userAccuracy,
        label,
        graphic: USER_DOT_GRAPHIC,
      },
    [fix, label],
  );
}
