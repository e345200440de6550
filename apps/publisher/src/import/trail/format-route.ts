import type { Position } from '@trails/content';

const COORDINATE_DECIMALS = 7;

export function formatRouteAsGpx(route: Position[]): string {
  const trackPoints = route.map(
    ({ lat, lng }) =>
      `<trkpt lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lng.toFixed(COORDINATE_DECIMALS)}"/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="trails import" xmlns="http://www.topografix.com/GPX/1/1">
<trk><trkseg>
${trackPoints.join('\n')}
</trkseg></trk>
</gpx>
`;
}
