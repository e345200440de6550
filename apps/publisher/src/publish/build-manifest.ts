import { LANGUAGES, type Localized, type ManifestJson } from '@trails/content';
import { calculatePathLengthM } from '@trails/walk';
import type { ManifestContent } from '../site/manifests';
import { getClipName } from '../source/layout';
import { getPointPositions, type SourceGuide, type SourcePoint, type SourceTrail } from '../source/model';
import type { AssetBuilder } from './asset-builder';
import { AssetCollection } from './asset-collection';
import { compactRoute } from './compact-route';
import { expandSameAs } from './expand-same-as';

type TrailJson = ManifestJson['trails'][number];

function buildPoint(
  point: SourcePoint,
  trailId: string,
  order: number,
  assets: AssetCollection,
): TrailJson['points'][number] {
  const audio: Localized = {};
  const durationSec: Localized<number> = {};
  for (const language of LANGUAGES) {
    const file = point.audio[language]?.file;
    if (!file) continue;
    audio[language] = assets.addAudio(getClipName(point.id, language), file);
    durationSec[language] = Math.max(1, Math.round(file.properties.durationSec));
  }
  return {
    id: point.id,
    trailId,
    order,
    title: point.title,
    lat: point.position?.lat ?? null,
    lng: point.position?.lng ?? null,
    radiusM: point.radiusM,
    images: point.images.map((image) => assets.addImage(image)),
    audio,
    transcript: point.transcript,
    durationSec,
    directions: point.directions,
    sameAs: point.sameAs,
  };
}

async function buildTrail(trail: SourceTrail, assets: AssetCollection): Promise<TrailJson> {
  const { slug, kind, route } = trail;
  const map = kind === 'walk' ? assets.addMap(trail.mapImage, [trail], getPointPositions(trail)) : null;
  const cover = trail.cover ?? trail.gallery[0] ?? trail.points.flatMap((point) => point.images)[0];
  const lengthM = calculatePathLengthM(route.length > 0 ? route : getPointPositions(trail));
  const trailJson: TrailJson = {
    id: slug,
    slug,
    kind,
    theme: trail.theme,
    title: trail.title,
    summary: trail.summary,
    accessNotes: trail.accessNotes,
    coverImage: cover ? assets.addImage(cover) : null,
    gallery: trail.gallery.map((image) => assets.addImage(image)),
    lengthKm: Math.round(lengthM) / 1000,
    route: compactRoute(route),
    offlineMapImage: map?.image ?? null,
    offlineMapBounds: map?.bounds ?? null,
    offlineMapCredit: map?.credit ?? {},
    points: trail.points.map((point, index) => buildPoint(point, slug, index + 1, assets)),
  };
  return { ...trailJson, ...(await assets.build()) };
}

async function buildGuide(guide: SourceGuide, assets: AssetCollection): Promise<ManifestJson['guide']> {
  const walks = guide.trails.filter((trail) => trail.kind === 'walk');
  const guideJson: ManifestJson['guide'] = {
    name: guide.name,
    tagline: guide.tagline,
    about: guide.about,
    accessibilityStatement: guide.accessibilityStatement,
    coverImage: guide.cover && assets.addImage(guide.cover),
    overviewMap: walks.length > 0 ? assets.addMap(guide.overviewMapImage, walks) : null,
    frames: guide.frames.map((frame) => ({
      id: frame.id,
      name: frame.name,
      overlayImage: assets.addFrame(frame),
    })),
    tiles: { street: guide.tiles?.street ?? undefined, satellite: guide.tiles?.satellite ?? undefined },
  };
  return { ...guideJson, ...(await assets.build()) };
}

/** Builds every asset of a guide that has passed `checkGuide`, and returns the manifest that lists them. */
export async function buildManifestContent(
  source: SourceGuide,
  builder: AssetBuilder,
): Promise<ManifestContent> {
  const [guide, trails] = await Promise.all([
    buildGuide(source, new AssetCollection(builder, source)),
    Promise.all(
      expandSameAs(source.trails).map((trail) => buildTrail(trail, new AssetCollection(builder, source))),
    ),
  ]);
  return { guide, trails };
}
