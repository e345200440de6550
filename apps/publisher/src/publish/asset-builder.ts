import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { AssetInfo } from '@trails/content';
import { createTaskQueue, type ProgressListener, type TaskQueue } from '../cli/task-queue';
import { UserError } from '../cli/user-error';
import type { RenderMapOptions } from '../map/render-map';
import { MAP_STYLE_VERSION } from '../map/style';
import { convertWavToMp3, encodeFrame, encodeMapImage, encodePicture, renderMap } from '../media/codecs';
import { calculateFileSha256, calculateSha256 } from '../media/hash';
import type { AudioProperties } from '../media/inspect-audio';
import type { ImageProperties } from '../media/inspect-image';
import { eraseId3Location } from '../media/location/erase-id3-location';
import { eraseMp4Location } from '../media/location/erase-mp4-location';
import { estimateImageMemoryMb, runWithinMemoryBudget } from '../media/memory-budget';
import { hasObject, storeObject } from '../site/object-store';
import type { BuildCache } from '../source/build-cache';
import type { SourceFile, SourceMapData } from '../source/model';

const RECORDING_BITRATE_KBPS = 64;
const MAP_RENDERING_MEMORY_MB = 100;

/** Outputs are cached under the hash that was checked, so they must come from those same bytes. */
function verifyUnchanged(file: SourceFile, currentSha256: string): void {
  if (currentSha256 === file.sha256) return;
  throw new UserError(`${file.absolutePath} changed while it was being published.`, {
    fix: 'Publish again.',
  });
}

async function readSourceFile(file: SourceFile): Promise<Buffer> {
  const bytes = await readFile(file.absolutePath);
  verifyUnchanged(file, calculateSha256(bytes));
  return bytes;
}

function convertImage<Output>(
  file: SourceFile<ImageProperties>,
  encode: (bytes: Buffer, format: string) => Promise<Output>,
): Promise<Output> {
  return runWithinMemoryBudget(estimateImageMemoryMb(file.properties), async () =>
    encode(await readSourceFile(file), file.properties.format),
  );
}

/** A phone can tag a recording with where it was made, which may be the narrator's home. */
async function readWithoutLocation(file: SourceFile<AudioProperties>): Promise<Buffer> {
  const bytes = await readSourceFile(file);
  if (file.properties.format === 'm4a') eraseMp4Location(bytes);
  else eraseId3Location(bytes);
  return bytes;
}

async function encodeAudio(file: SourceFile<AudioProperties>): Promise<Buffer> {
  if (file.properties.format !== 'wav') return readWithoutLocation(file);
  const mp3 = await convertWavToMp3(createReadStream(file.absolutePath), RECORDING_BITRATE_KBPS);
  verifyUnchanged(file, await calculateFileSha256(file.absolutePath));
  return mp3;
}

/** Converts source files to published files in the object store. A cached result is not computed again. */
export class AssetBuilder {
  private readonly queue: TaskQueue;

  constructor(
    private readonly siteDirectory: string,
    private readonly cache: BuildCache,
    onProgress: ProgressListener | undefined,
  ) {
    this.queue = createTaskQueue('Preparing pictures, audio and maps', onProgress);
  }

  buildPicture(file: SourceFile<ImageProperties>): Promise<{ picture: AssetInfo; thumbnail: AssetInfo }> {
    const encodeAndStore = async () => {
      const { picture, thumbnail } = await convertImage(file, encodePicture);
      return {
        picture: await storeObject(this.siteDirectory, picture),
        thumbnail: await storeObject(this.siteDirectory, thumbnail),
      };
    };
    return this.cache.getOrCompute(
      ['picture', file.sha256],
      () => this.queue.run(encodeAndStore),
      (outputs) => Object.values(outputs).every((info) => hasObject(this.siteDirectory, info)),
    );
  }

  buildAudio(file: SourceFile<AudioProperties>): Promise<AssetInfo> {
    return this.buildObject(['audio', file.sha256], () => encodeAudio(file));
  }

  buildFrame(file: SourceFile<ImageProperties>): Promise<AssetInfo> {
    return this.buildObject(['frame', file.sha256], () => convertImage(file, encodeFrame));
  }

  buildMapImage(file: SourceFile<ImageProperties>): Promise<AssetInfo> {
    return this.buildObject(['map-image', file.sha256], () => convertImage(file, encodeMapImage));
  }

  buildRenderedMap(
    source: SourceMapData | null,
    layout: Pick<RenderMapOptions, 'bounds' | 'routes' | 'pins'>,
  ): Promise<AssetInfo> {
    const credit = [...new Set(Object.values(source?.credit ?? {}))].join(' / ') || undefined;
    return this.buildObject(['map', MAP_STYLE_VERSION, source?.sha256, layout, credit], () =>
      runWithinMemoryBudget(MAP_RENDERING_MEMORY_MB, async () =>
        renderMap({ mapData: source && (await source.read()), ...layout, credit }),
      ),
    );
  }

  private buildObject(keyParts: unknown[], encode: () => Promise<Buffer>): Promise<AssetInfo> {
    return this.cache.getOrCompute(
      keyParts,
      () => this.queue.run(async () => storeObject(this.siteDirectory, await encode())),
      (info) => hasObject(this.siteDirectory, info),
    );
  }
}
