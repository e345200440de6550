import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { publishGuide } from '@trails/publisher';
import { buildWebApp } from '../../dev/server/web-build';
import { generateGuide } from './generated-guide';

/** Builds the dev web app and publishes the generated guide, once for all workers. */
export default async function setUpBrowserTests() {
  const directory = await mkdtemp(path.join(tmpdir(), 'trails-browser-'));
  const contentDirectory = path.join(directory, 'content');
  await generateGuide(contentDirectory);
  await publishGuide({ contentDirectory, siteDirectory: path.join(directory, 'site') });
  process.env.TEST_GUIDE_DIRECTORY = directory;
  process.env.TEST_DEV_WEB_DIRECTORY ??= await buildWebApp('dev');
  return () => rm(directory, { recursive: true });
}
