import { createHash } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatProblems, publishGuide, runWithProgress, UserError } from '@trails/publisher';
import { createPostgresUsageStore, createServer } from '@trails/server';
import { createMemoryUsageStore } from './memory-usage-store';
import { dropOfflineRequests } from './offline-requests';
import { CACHE_DIRECTORY, SAMPLE_DIRECTORY } from './paths';

const DEFAULT_PORT = 3000;

export function parseDevOptions() {
  const { values } = parseArgs({
    options: {
      content: { type: 'string' },
      map: { type: 'string' },
      lan: { type: 'boolean', default: false },
    },
  });
  const resolvePath = (value: string) => path.resolve(process.env.INIT_CWD ?? '.', value);
  return {
    contentDirectory: resolvePath(values.content ?? SAMPLE_DIRECTORY),
    mapFile: values.map === undefined ? undefined : resolvePath(values.map),
    isLan: values.lan,
  };
}

export type DevOptions = ReturnType<typeof parseDevOptions>;

/** Publishes the content directory to a site directory of its own, and returns that. */
export async function publishPreview({ contentDirectory, mapFile }: DevOptions): Promise<string> {
  const siteName = createHash('sha256').update(contentDirectory).digest('hex').slice(0, 12);
  const siteDirectory = path.join(CACHE_DIRECTORY, 'sites', siteName);
  const { problems } = await runWithProgress((onProgress) =>
    publishGuide({ contentDirectory, siteDirectory, mapFile, onProgress }),
  );
  if (problems.length > 0) console.error(formatProblems(problems));
  return siteDirectory;
}

/** Starts the real server on `PORT`, with an in-memory usage store unless `DATABASE_URL` is set. Returns the port. */
export async function startDevServer(
  directories: { siteDirectory: string; webDirectory?: string },
  isLan: boolean,
) {
  const { DATABASE_URL, PORT } = process.env;
  const usageStore = DATABASE_URL ? createPostgresUsageStore(DATABASE_URL) : createMemoryUsageStore();
  const server = await createServer({ ...directories, usageStore });
  dropOfflineRequests(server.server);

  const port = Number(PORT || DEFAULT_PORT);
  try {
    return new URL(await server.listen({ port, host: isLan ? '0.0.0.0' : '127.0.0.1' })).port;
  } catch (cause) {
    throw new UserError(`Cannot listen on port ${PORT || port}: ${String(cause)}`, {
      fix: 'Set PORT to a free port.',
      cause,
    });
  }
}
