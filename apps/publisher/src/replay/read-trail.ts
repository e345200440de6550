import { statSync } from 'node:fs';
import path from 'node:path';
import { parseManifest, type ParsedManifest, type Trail } from '@trails/content';
import { UserError } from '../cli/user-error';
import { decodeUtf8, getErrorMessage, readInputFile } from '../import/formats/input-file';
import { MANIFEST_FILE_NAME } from '../site/layout';

async function readManifestFile(filePath: string): Promise<ParsedManifest> {
  try {
    return parseManifest(JSON.parse(decodeUtf8(await readInputFile(filePath), filePath)));
  } catch (cause) {
    const message =
      cause instanceof UserError ? cause.message : `${filePath}: not a manifest (${getErrorMessage(cause)}).`;
    throw new UserError(message, {
      cause,
      fix: 'Give the folder that "trails publish" wrote, or its manifest.json.',
    });
  }
}

/** Reads the walking trail `slug` from `manifestPath`, which is a manifest file or a site directory. */
export async function readTrail(manifestPath: string, slug: string): Promise<Trail> {
  const isDirectory = statSync(manifestPath, { throwIfNoEntry: false })?.isDirectory();
  const filePath = isDirectory ? path.join(manifestPath, MANIFEST_FILE_NAME) : manifestPath;
  const { manifest, problems } = await readManifestFile(filePath);

  const walks = manifest.trails.filter(({ kind }) => kind === 'walk');
  const trail = walks.find((walk) => walk.slug === slug);
  if (trail) return trail;

  const details = [`Its walks are: ${walks.map((walk) => walk.slug).join(', ') || 'none'}.`];
  if (problems.length > 0) details.push(`These parts are invalid: ${problems.join('; ')}.`);
  throw new UserError(`${filePath} has no walk "${slug}".`, { fix: details.join(' ') });
}
