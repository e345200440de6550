import type { FileLoader } from './file-loader';
import { loadImage, loadImageFile, loadMapImage } from './load-images';
import { loadMapData } from './load-map-data';
import { loadTrail } from './load-trail';
import type { SourceFrame, SourceGuide } from './model';
import type { Problem } from './problem';
import { readContentFiles } from './read-content-files';
import type { FrameEntry } from './schema';
import type { SourceLocation } from './source-location';

async function loadFrame(
  loader: FileLoader,
  entry: FrameEntry | null,
  location: SourceLocation,
): Promise<SourceFrame | null> {
  if (entry === null) return null;
  const file = await loadImageFile(loader, entry.file, location.getChild('file'));
  return file && { id: entry.id, name: entry.name, file, location };
}

/** Loads the content directory. Whatever is unusable is appended to `problems` and omitted from the result. */
export async function loadGuide(
  loader: FileLoader,
  mapFile: string | undefined,
  problems: Problem[],
): Promise<SourceGuide> {
  const files = readContentFiles(loader.reader, problems);
  const { data, location } = files.guide;
  const mapData = await loadMapData(loader, files.guide, mapFile);
  const [cover, overviewMapImage, frames, trails] = await Promise.all([
    loadImage(loader, data.cover, location.getChild('cover')),
    loadMapImage(loader, data.overviewMap, location.getChild('overviewMap')),
    Promise.all(
      data.frames.map((entry, index) => loadFrame(loader, entry, location.getChild('frames', index))),
    ),
    Promise.all(files.trails.map((trail) => loadTrail(loader, trail, problems))),
  ]);
  return {
    ...data,
    cover,
    mapData,
    overviewMapImage,
    frames: frames.filter((frame) => frame !== null),
    trails,
    location,
  };
}
