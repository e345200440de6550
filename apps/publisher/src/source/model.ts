import type { Bounds, Localized, Position } from '@trails/content';
import type { MapData } from '../map/map-data';
import type { AudioProperties } from '../media/inspect-audio';
import type { ImageProperties } from '../media/inspect-image';
import type { ClipIndex } from './clip-index';
import type { GuideFile, TrailFile } from './schema';
import type { SourceLocation } from './source-location';

/** A file that exists, is within the limits and decodes. */
export interface SourceFile<Properties = unknown> {
  absolutePath: string;
  sha256: string;
  properties: Properties;
}

export interface SourceImage {
  file: SourceFile<ImageProperties>;
  alt: Localized;
  credit: Localized;
  location: SourceLocation;
}

export interface SourceMapImage {
  file: SourceFile<ImageProperties>;
  bounds: Bounds;
  credit: Localized;
  location: SourceLocation;
}

export interface SourceMapData {
  sha256: string;
  credit: Localized;
  /** Parses the file on the first call only. */
  read(): Promise<MapData>;
}

export interface SourceFrame {
  id: string;
  name: Localized;
  file: SourceFile<ImageProperties>;
  location: SourceLocation;
}

export interface SourceClip {
  /** Null if the file is named but unusable, which is already reported. */
  file: SourceFile<AudioProperties> | null;
  /** True if `trails narrate` wrote these bytes. */
  isDraft: boolean;
}

export interface SourcePoint {
  id: string;
  sameAs: string | null;
  title: Localized;
  position: Position | null;
  radiusM: number;
  images: SourceImage[];
  transcript: Localized;
  audio: Localized<SourceClip>;
  directions: Localized;
  location: SourceLocation;
}

export interface SourceTrail extends Pick<TrailFile, 'kind' | 'theme' | 'title' | 'summary' | 'accessNotes'> {
  slug: string;
  cover: SourceImage | null;
  gallery: SourceImage[];
  route: Position[];
  mapImage: SourceMapImage | null;
  points: SourcePoint[];
  draftIndex: ClipIndex;
  recordingIndex: ClipIndex;
  location: SourceLocation;
}

export interface SourceGuide extends Pick<
  GuideFile,
  | 'name'
  | 'tagline'
  | 'about'
  | 'accessibilityStatement'
  | 'imageCredit'
  | 'tiles'
  | 'allowMissingTranslations'
> {
  cover: SourceImage | null;
  mapData: SourceMapData | null;
  overviewMapImage: SourceMapImage | null;
  frames: SourceFrame[];
  trails: SourceTrail[];
  location: SourceLocation;
}

export function getPointPositions(trail: SourceTrail): Position[] {
  return trail.points.flatMap((point) => point.position ?? []);
}

/** Returns every position that the trail's map must show. */
export function getMappedPositions(trail: SourceTrail): Position[] {
  return [...trail.route, ...getPointPositions(trail)];
}

export function hasTranslation(localized: Localized<unknown>): boolean {
  return Object.keys(localized).length > 0;
}
