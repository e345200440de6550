import path from 'node:path';
import { LANGUAGES, type Language, type Localized, type Position } from '@trails/content';
import { readRouteFile } from '../import/read-route';
import { inspectAudio } from '../media/codecs';
import { readClipIndex, type ClipIndex } from './clip-index';
import type { FileLoader } from './file-loader';
import {
  getClipName,
  getDraftIndexPath,
  getDraftPath,
  getRecordingIndexPath,
  getTrailDirectory,
} from './layout';
import { loadImage, loadImages, loadMapImage } from './load-images';
import type { SourceClip, SourcePoint, SourceTrail } from './model';
import type { Problem } from './problem';
import type { ParsedPoint, ParsedTrail } from './read-content-files';
import { readTranscripts } from './read-transcripts';

interface TrailContext {
  loader: FileLoader;
  trail: ParsedTrail;
  draftIndex: ClipIndex;
}

/** Loads the point's recording, else its draft. Returns null if it has neither. */
async function loadClip(
  { loader, trail, draftIndex }: TrailContext,
  point: ParsedPoint,
  language: Language,
  hasTranscript: boolean,
): Promise<SourceClip | null> {
  const clipName = getClipName(point.id, language);
  const draftPath = getDraftPath(trail.slug, clipName);
  const recordingName = point.data.audio[language];
  const hasDraft = hasTranscript && loader.reader.hasEntry(draftPath);
  if (recordingName === undefined && !hasDraft) return null;

  const fileName = recordingName ?? path.posix.relative(getTrailDirectory(trail.slug), draftPath);
  const file = await loader.loadFile(
    fileName,
    'audio',
    point.location.getChild('audio', language),
    inspectAudio,
  );
  const isDraft =
    recordingName === undefined && file !== null && file.sha256 === draftIndex.get(clipName)?.audioSha256;
  return { file, isDraft };
}

function getPosition({ data: { lat, lng }, location }: ParsedPoint): Position | null {
  if (lat !== null && lng !== null) return { lat, lng };
  location.getChild(lat === null ? 'lat' : 'lng').reportError({
    code: 'missing-position',
    message: 'The point has no position.',
    fix: 'Give it "lat" and "lng". For a trail to hear at home, set "kind: audioOnly".',
  });
  return null;
}

async function loadPoint(context: TrailContext, point: ParsedPoint): Promise<SourcePoint> {
  const { loader, trail } = context;
  const { id, data, location } = point;
  const transcript = readTranscripts(loader.reader, trail.slug, point);
  const [images, ...clips] = await Promise.all([
    loadImages(loader, data.images, location.getChild('images')),
    ...LANGUAGES.map(async (language) => ({
      language,
      clip: await loadClip(context, point, language, language in transcript),
    })),
  ]);
  const audio: Localized<SourceClip> = {};
  for (const { language, clip } of clips) {
    if (clip !== null) audio[language] = clip;
  }
  return {
    id,
    sameAs: data.sameAs,
    title: data.title,
    position: trail.data.kind === 'walk' ? getPosition(point) : null,
    radiusM: data.radiusM,
    images,
    transcript,
    audio,
    directions: data.directions,
    location,
  };
}

async function loadRoute(loader: FileLoader, { data, location }: ParsedTrail): Promise<Position[]> {
  if (data.kind !== 'walk') return [];
  if (data.route === null) {
    location.getChild('route').reportWarning({
      code: 'missing-route',
      message:
        'The walk has no route, so its map shows no line, and its length is measured straight between points.',
      fix: 'Import a GPX or KML file of the route with "trails import".',
    });
    return [];
  }
  const file = await loader.loadFile(data.route, 'route', location.getChild('route'), readRouteFile);
  return file?.properties ?? [];
}

/** Loads the files that a trail names. An unusable file is reported and omitted. */
export async function loadTrail(
  loader: FileLoader,
  trail: ParsedTrail,
  problems: Problem[],
): Promise<SourceTrail> {
  const { slug, data, location } = trail;
  const draftIndex = readClipIndex(loader.reader, getDraftIndexPath(slug), problems);
  const recordingIndex = readClipIndex(loader.reader, getRecordingIndexPath(slug), problems);
  if (data.points.every((point) => point === null)) {
    location.getChild('points').reportError({
      code: 'no-points',
      message: 'The trail has no points.',
      fix: 'List them under "points", or import a sheet of places with "trails import".',
    });
  }
  const [cover, gallery, route, mapImage, points] = await Promise.all([
    loadImage(loader, data.cover, location.getChild('cover')),
    loadImages(loader, data.gallery, location.getChild('gallery')),
    loadRoute(loader, trail),
    loadMapImage(loader, data.map, location.getChild('map')),
    Promise.all(trail.points.map((point) => loadPoint({ loader, trail, draftIndex }, point))),
  ]);
  return { ...data, slug, cover, gallery, route, mapImage, points, draftIndex, recordingIndex, location };
}
