import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 20_000_000;

/** Bundles the service worker into `outputDirectory`, with that directory's files as its precache. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{br,gz,map}', 'metadata.json', 'sw.js'],
    // These names contain a content hash, so the worker can take them from the HTTP cache.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);

  await build({
    entryPoints: [path.join(__dirname, 'service-worker.ts')],
    outfile: path.join(outputDirectory, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}
