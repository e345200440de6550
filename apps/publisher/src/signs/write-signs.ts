import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { UserError } from '../cli/user-error';
import { listSigns, type Sign } from './list-signs';
import { renderSigns } from './render-signs';
import type { PaperSize } from './sign-styles';

export interface SignsOptions {
  contentDirectory: string;
  publicUrl: string;
  outputPath: string;
  paperSize: PaperSize;
  /** Limits the signs to one trail. */
  slug?: string;
}

export async function writeSigns({
  contentDirectory,
  publicUrl,
  outputPath,
  paperSize,
  slug,
}: SignsOptions): Promise<Sign[]> {
  if (!/\.html?$/i.test(outputPath)) {
    throw new UserError(
      `"${outputPath}" must end in .html. For a PDF, open that file in a browser and print it.`,
    );
  }
  const signs = listSigns(contentDirectory, publicUrl, slug);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFileAtomic(outputPath, await renderSigns(signs, paperSize));
  return signs;
}
