import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  getAssetDirectory,
  selectTranslation,
  type AssetOwner,
  type Guide,
  type Language,
  type Manifest,
  type Trail,
} from '@trails/content';

/** What one download holds: a trail, and the guide from the same manifest. */
export interface TrailPackage {
  trail: Trail;
  guide: Guide;
}

export interface AssetFile {
  /** The name in the file store. Assets with the same content have the same name. */
  fileName: string;
  owner: AssetOwner;
  path: string;
  /** Null if the manifest has no `assets` entry for `path`. */
  bytes: number | null;
  sha256: string | null;
}

const filesByOwner = new WeakMap<AssetOwner, Map<string, AssetFile>>();

export function isTrail(owner: AssetOwner): owner is Trail {
  return 'slug' in owner;
}

export function findTrailPackage(manifest: Manifest | null, trailId: string): TrailPackage | undefined {
  const trail = manifest?.trails.find(({ id }) => id === trailId);
  return manifest && trail ? { trail, guide: manifest.guide } : undefined;
}

function createAssetFile(owner: AssetOwner, path: string): AssetFile {
  const info = owner.assets[path];
  // Without a content hash the versioned address identifies the file, because its bytes never change.
  const baseName = info?.sha256 ?? bytesToHex(sha256(utf8ToBytes(`${getAssetDirectory(owner)}/${path}`)));
  // iOS selects the decoder for a local audio file by its extension.
  const extension = /\.[a-z0-9]{1,8}$/.exec(path.toLowerCase())?.[0] ?? '';
  return {
    fileName: baseName + extension,
    owner,
    path,
    bytes: info?.bytes ?? null,
    sha256: info?.sha256 ?? null,
  };
}

function listPaths(owner: AssetOwner): string[] {
  const referencedPaths = isTrail(owner)
    ? [
        owner.offlineMapImage,
        ...owner.points.flatMap((point) => [...Object.values(point.audio), ...point.images]),
        ...owner.gallery,
      ]
    : [owner.overviewMap?.image, ...owner.frames.map((frame) => frame.overlayImage)];
  const thumbnails = Object.values(owner.imageInfo).map((info) => info.thumbnail);
  const paths = [...referencedPaths, owner.coverImage, ...thumbnails, ...Object.keys(owner.assets)];
  return paths.filter((path) => typeof path === 'string');
}

function getFilesByPath(owner: AssetOwner): Map<string, AssetFile> {
  const files =
    filesByOwner.get(owner) ?? new Map(listPaths(owner).map((path) => [path, createAssetFile(owner, path)]));
  filesByOwner.set(owner, files);
  return files;
}

export function getAssetFile(owner: AssetOwner, path: string): AssetFile {
  return getFilesByPath(owner).get(path) ?? createAssetFile(owner, path);
}

export function listOwnerFiles(owner: AssetOwner): AssetFile[] {
  return [...getFilesByPath(owner).values()];
}

/** Returns one file per `fileName`, at the index of its first occurrence. */
export function removeDuplicateFiles(files: AssetFile[]): AssetFile[] {
  return [...new Map(files.map((file) => [file.fileName, file])).values()];
}

export function listPackageFiles({ trail, guide }: TrailPackage): AssetFile[] {
  return removeDuplicateFiles([...listOwnerFiles(trail), ...listOwnerFiles(guide)]);
}

/** Lists the map first, then each point's narration in `language` with its pictures, then all other files. */
export function listFilesInDownloadOrder(trailPackage: TrailPackage, language: Language): AssetFile[] {
  const { trail } = trailPackage;
  const pointPaths = trail.points.flatMap((point) => [
    selectTranslation(point.audio, language)?.value,
    ...point.images,
  ]);
  const priorityFiles = [trail.offlineMapImage, ...pointPaths]
    .filter((path) => typeof path === 'string')
    .map((path) => getAssetFile(trail, path));
  return removeDuplicateFiles([...priorityFiles, ...listPackageFiles(trailPackage)]);
}
