import { createReadStream, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { UserError } from '../../cli/user-error';
import { getErrorMessage } from '../formats/input-file';
import { isInsideDirectory } from './content-paths';

/** `path` is relative to the content directory. */
export type PlannedFile = { path: string; text: string } | { path: string; sourcePath: string };

interface StagedFile {
  stagedPath: string;
  targetPath: string;
  /** A copy of the file that is being replaced. */
  backupPath?: string;
}

async function stageFile(
  file: PlannedFile,
  contentDirectory: string,
  stagedPath: string,
): Promise<StagedFile> {
  const targetPath = path.join(contentDirectory, file.path);
  if (!isInsideDirectory(targetPath, contentDirectory)) {
    throw new Error(`${targetPath} leads outside the content folder through a link`);
  }
  await writeFile(stagedPath, 'text' in file ? file.text : createReadStream(file.sourcePath));
  if (!existsSync(targetPath)) return { stagedPath, targetPath };
  const backupPath = `${stagedPath}.backup`;
  await copyFile(targetPath, backupPath);
  return { stagedPath, targetPath, backupPath };
}

/** Renames each file into place, and undoes the renames if one fails. */
function commitFiles(files: StagedFile[]): void {
  const undoSteps: (() => void)[] = [];
  try {
    for (const { stagedPath, targetPath, backupPath } of files) {
      const createdDirectory = mkdirSync(path.dirname(targetPath), { recursive: true });
      if (createdDirectory) undoSteps.push(() => rmSync(createdDirectory, { recursive: true }));
      renameSync(stagedPath, targetPath);
      undoSteps.push(() => (backupPath ? renameSync(backupPath, targetPath) : rmSync(targetPath)));
    }
  } catch (error) {
    for (const undoStep of undoSteps.reverse()) undoStep();
    throw error;
  }
}

/** Writes all of `files` in order or, if one cannot be written, none of them. */
export async function writeFiles(contentDirectory: string, files: PlannedFile[]): Promise<void> {
  if (files.length === 0) return;
  let stagingDirectory: string | undefined;
  try {
    stagingDirectory = await mkdtemp(path.join(contentDirectory, '.import-'));
    const stagedFiles: StagedFile[] = [];
    for (const [index, file] of files.entries()) {
      stagedFiles.push(await stageFile(file, contentDirectory, path.join(stagingDirectory, String(index))));
    }
    commitFiles(stagedFiles);
  } catch (error) {
    throw new UserError(
      `Cannot write to ${contentDirectory}: ${getErrorMessage(error)}.\nNothing was imported.`,
    );
  } finally {
    if (stagingDirectory) await rm(stagingDirectory, { recursive: true });
  }
}
