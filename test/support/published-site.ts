import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getAssetDirectory, parseManifest } from '@trails/content';
import { expect } from 'vitest';

/** Reads the live manifest as the app does. */
export function readLiveManifest(siteDirectory) {
  const { manifest, problems } = parseManifest(
    JSON.parse(readFileSync(path.join(siteDirectory, 'manifest.json'), 'utf8')),
  );
  expect(problems).toEqual([]);
  return manifest;
}

export function getAssetFilePath(siteDirectory, owner, assetPath) {
  return path.join(siteDirectory, getAssetDirectory(owner), assetPath);
}

export function listVersionDirectories(siteDirectory) {
  return readdirSync(siteDirectory)
    .filter((name) => name.startsWith('v'))
    .map((name) => Number(name.slice(1)))
    .sort();
}

/** Asserts that every file of the live manifest exists with its declared size and hash. */
export function expectCompleteSite(siteDirectory) {
  const { guide, trails } = readLiveManifest(siteDirectory);
  for (const owner of [guide, ...trails]) {
    expect(Object.keys(owner.assets)).not.toEqual([]);
    for (const [assetPath, expected] of Object.entries(owner.assets)) {
      const data = readFileSync(getAssetFilePath(siteDirectory, owner, assetPath));
      expect({ bytes: data.length, sha256: createHash('sha256').update(data).digest('hex') }).toEqual(
        expected,
      );
    }
  }
}
