import type { Position } from '@trails/content';
import { UserError } from '../cli/user-error';
import { readMapFile } from './formats/map-file';
import { buildRoute } from './route/build-route';

/** Reads the route of a GPX, KML, KMZ or GeoJSON file. A UserError's message begins with `filePath`. */
export async function readRouteFile(filePath: string): Promise<Position[]> {
  const content = await readMapFile(filePath);
  const { route, notes } = buildRoute(content.lines);
  if (route.length > 0) return route;
  const message = `${filePath}: the file holds no track, route or line. Draw the route and export it again.`;
  throw new UserError([message, ...content.notes, ...notes].join('\n'));
}
