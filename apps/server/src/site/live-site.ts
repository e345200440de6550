import { parseManifest, type Manifest, type Trail, type Waypoint } from '@trails/content';
import type { FastifyBaseLogger } from 'fastify';
import { createCachedResponse, type CachedResponse } from '../http/cached-response';
import { createFileCache } from '../http/file-cache';

export interface TrailPoint {
  trail: Trail;
  point: Waypoint;
}

/** One revision of `manifest.json`. */
export interface Site {
  manifest: Manifest;
  manifestResponse: CachedResponse;
  pointsById: Map<string, TrailPoint>;
}

/** Resolves to the same object until the manifest changes, and to undefined while nothing is published. */
export type GetLiveSite = () => Promise<Site | undefined>;

async function parseSite(content: Buffer, logger: FastifyBaseLogger): Promise<Site> {
  const { manifest, problems } = parseManifest(JSON.parse(new TextDecoder().decode(content)));
  if (problems.length > 0) logger.warn({ problems }, 'manifest.json has invalid parts, which get no pages');
  logger.info({ version: manifest.version }, 'Loaded manifest.json');

  const trailPoints = manifest.trails.flatMap((trail) => trail.points.map((point) => ({ trail, point })));
  return {
    manifest,
    manifestResponse: await createCachedResponse('application/json; charset=utf-8', content),
    pointsById: new Map(trailPoints.map((trailPoint) => [trailPoint.point.id, trailPoint])),
  };
}

export function createLiveSiteGetter(siteDirectory: string, logger: FastifyBaseLogger): GetLiveSite {
  let lastValidSite: Site | undefined;
  return createFileCache(siteDirectory, 'manifest.json', async (content) => {
    try {
      lastValidSite = await parseSite(content, logger);
    } catch (error) {
      logger.error({ err: error }, 'manifest.json is invalid; the last valid one stays live');
    }
    return lastValidSite;
  });
}
