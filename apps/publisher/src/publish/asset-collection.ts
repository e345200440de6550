import path from 'node:path';
import type { AssetInfo, Bounds, ImageInfo, Localized, Position } from '@trails/content';
import { calculateMapBounds } from '../map/bounds';
import { getMapExtension } from '../media/image-formats';
import type { AudioProperties } from '../media/inspect-audio';
import { getMappedPositions, hasTranslation } from '../source/model';
import type {
  SourceFile,
  SourceFrame,
  SourceGuide,
  SourceImage,
  SourceMapImage,
  SourceTrail,
} from '../source/model';
import type { AssetBuilder } from './asset-builder';

const MAX_BASE_NAME_LENGTH = 60;

export interface PublishedMap {
  image: string;
  bounds: Bounds;
  credit: Localized;
}

/** Returns the file's name without its extension, in lowercase ASCII that is safe in a URL and on any disk. */
function getSafeBaseName(filePath: string): string {
  const name = path
    .parse(filePath)
    .name.normalize('NFD')
    .replaceAll(/\p{Mark}/gu, '')
    .toLowerCase();
  return (
    name
      .match(/[a-z0-9]+/g)
      ?.join('-')
      .slice(0, MAX_BASE_NAME_LENGTH) ?? 'picture'
  );
}

/**
 * The assets of one trail, or of the guide. Each `add` method returns the asset's path at once, and `build`
 * does the encoding, so paths and key order depend only on the content.
 */
export class AssetCollection {
  private readonly buildersByPath = new Map<string, () => Promise<AssetInfo>>();
  private readonly imagePathsByKey = new Map<string, string>();
  private readonly imageInfo: Record<string, ImageInfo> = {};

  constructor(
    private readonly builder: AssetBuilder,
    private readonly guide: SourceGuide,
  ) {}

  addImage({ file, alt, credit }: SourceImage): string {
    // A picture used twice is published once, unless its alt text or credit differs: both are keyed by path.
    const key = JSON.stringify([file.absolutePath, alt, credit]);
    const existingPath = this.imagePathsByKey.get(key);
    if (existingPath !== undefined) return existingPath;

    const baseName = getSafeBaseName(file.absolutePath);
    let name = baseName;
    for (let suffix = 2; this.buildersByPath.has(`images/${name}.jpg`); suffix++)
      name = `${baseName}-${suffix}`;

    const imagePath = this.addAsset(
      `images/${name}.jpg`,
      async () => (await this.builder.buildPicture(file)).picture,
    );
    const thumbnail = this.addAsset(
      `thumbnails/${name}.jpg`,
      async () => (await this.builder.buildPicture(file)).thumbnail,
    );
    this.imageInfo[imagePath] = {
      thumbnail,
      alt,
      credit: hasTranslation(credit) ? credit : this.guide.imageCredit,
    };
    this.imagePathsByKey.set(key, imagePath);
    return imagePath;
  }

  addAudio(clipName: string, file: SourceFile<AudioProperties>): string {
    const extension = file.properties.format === 'wav' ? 'mp3' : file.properties.format;
    return this.addAsset(`audio/${clipName}.${extension}`, () => this.builder.buildAudio(file));
  }

  addFrame({ id, file }: SourceFrame): string {
    return this.addAsset(`frames/${id}.png`, () => this.builder.buildFrame(file));
  }

  /** Adds the publisher's own `mapImage`, else a map of `trails` rendered from the guide's map data. */
  addMap(mapImage: SourceMapImage | null, trails: SourceTrail[], pins: Position[] = []): PublishedMap {
    if (mapImage !== null) {
      const { file, bounds, credit } = mapImage;
      const image = this.addAsset(`map.${getMapExtension(file.properties.format)}`, () =>
        this.builder.buildMapImage(file),
      );
      return { image, bounds, credit };
    }
    const { mapData } = this.guide;
    const bounds = calculateMapBounds(trails.flatMap(getMappedPositions));
    const routes = trails.map((trail) => trail.route);
    const image = this.addAsset('map.png', () =>
      this.builder.buildRenderedMap(mapData, { bounds, routes, pins }),
    );
    return { image, bounds, credit: mapData?.credit ?? {} };
  }

  async build(): Promise<{ assets: Record<string, AssetInfo>; imageInfo: Record<string, ImageInfo> }> {
    const entries = await Promise.all(
      Array.from(
        this.buildersByPath,
        async ([assetPath, buildAsset]) => [assetPath, await buildAsset()] as const,
      ),
    );
    return { assets: Object.fromEntries(entries), imageInfo: this.imageInfo };
  }

  private addAsset(assetPath: string, buildAsset: () => Promise<AssetInfo>): string {
    this.buildersByPath.set(assetPath, buildAsset);
    return assetPath;
  }
}
