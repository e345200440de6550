import type { FastifyInstance } from 'fastify';
import { createCachedResponse, sendCachedResponse } from '../http/cached-response';
import { createFileCache } from '../http/file-cache';
import { HttpError } from '../http/http-error';
import { sendFile } from '../http/send-file';
import { joinText } from '../pages/localized-text';
import type { GetLiveSite } from '../site/live-site';
import { PERMISSIONS_POLICY } from './app-policy';
import { createAppShellGetter } from './app-shell';
import { findBuildFile, isHashedPath } from './build-file';

interface WebAppRoutesOptions {
  webDirectory: string;
  getLiveSite: GetLiveSite;
}

/** The app's routes consist of ids and slugs, which have no dot. Every other path names a file. */
function isAppRoute(relativePath: string): boolean {
  return relativePath === 'index.html' || (!relativePath.includes('.') && !isHashedPath(relativePath));
}

/** Serves the single-page output of `expo export`. */
export function registerWebAppRoutes(
  server: FastifyInstance,
  { webDirectory, getLiveSite }: WebAppRoutesOptions,
): void {
  const getAppShell = createAppShellGetter(webDirectory, getLiveSite);
  const getWebManifest = createFileCache(webDirectory, 'app.webmanifest', (content): object =>
    JSON.parse(content.toString()),
  );

  server.get('/app.webmanifest', async (_request, reply) => {
    const webManifest = await getWebManifest();
    if (!webManifest) throw new HttpError(404, 'File not found');
    const name = joinText((await getLiveSite())?.manifest.guide.name);
    const json = JSON.stringify(name === '' ? webManifest : { ...webManifest, name });
    return sendCachedResponse(reply, await createCachedResponse('application/manifest+json', json));
  });

  server.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    async handler({ params: { '*': relativePath }, headers }, reply) {
      const shell = await getAppShell();
      if (!shell) throw new HttpError(404, 'The web app is not built; run `npm run build`');
      // Files get the policy too, because a service worker takes its policy from its own response.
      reply.header('content-security-policy', shell.contentSecurityPolicy);

      if (isAppRoute(relativePath)) {
        return sendCachedResponse(reply.header('permissions-policy', PERMISSIONS_POLICY), shell.response);
      }
      const buildFile = findBuildFile(webDirectory, relativePath, headers['accept-encoding']);
      if (!buildFile) throw new HttpError(404, 'File not found');
      return sendFile(reply, buildFile.file, buildFile.headers);
    },
  });
}
