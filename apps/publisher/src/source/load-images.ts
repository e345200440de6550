import { inspectImage } from '../media/codecs';
import type { ImageProperties } from '../media/inspect-image';
import type { FileLoader } from './file-loader';
import type { SourceFile, SourceImage, SourceMapImage } from './model';
import type { ImageEntry, MapImageEntry } from './schema';
import type { SourceLocation } from './source-location';

export async function loadImageFile(
  loader: FileLoader,
  fileName: string,
  location: SourceLocation,
): Promise<SourceFile<ImageProperties> | null> {
  const file = await loader.loadFile(fileName, 'image', location, inspectImage);
  if (file?.properties.needsFont) {
    location.reportWarning({
      code: 'svg-text',
      message: `${fileName} has lettering that needs a font, so it may look different on another computer.`,
      fix: 'Convert the text to paths in your drawing program, or export the picture as PNG.',
    });
  }
  return file;
}

export async function loadImage(
  loader: FileLoader,
  entry: ImageEntry | null,
  location: SourceLocation,
): Promise<SourceImage | null> {
  if (entry === null) return null;
  const file = await loadImageFile(loader, entry.file, location.getChild('file'));
  return file && { file, alt: entry.alt, credit: entry.credit, location };
}

export async function loadImages(
  loader: FileLoader,
  entries: (ImageEntry | null)[],
  location: SourceLocation,
): Promise<SourceImage[]> {
  const images = await Promise.all(
    entries.map((entry, index) => loadImage(loader, entry, location.getChild(index))),
  );
  return images.filter((image) => image !== null);
}

export async function loadMapImage(
  loader: FileLoader,
  entry: MapImageEntry | null,
  location: SourceLocation,
): Promise<SourceMapImage | null> {
  if (entry === null) return null;
  const file = await loadImageFile(loader, entry.image, location.getChild('image'));
  return file && { file, bounds: entry.bounds, credit: entry.credit, location };
}
