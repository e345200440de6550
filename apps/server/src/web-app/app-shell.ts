import type { Manifest } from '@trails/content';
import { html } from '@trails/html';
import { createCachedResponse, HTML_CONTENT_TYPE, type CachedResponse } from '../http/cached-response';
import { createFileCache } from '../http/file-cache';
import { joinText } from '../pages/localized-text';
import type { GetLiveSite } from '../site/live-site';
import { createAppPolicy } from './app-policy';
import { renderGuideCover } from './guide-cover';

const COVER_MARKER = '<!--guide-cover-->';

export interface AppShell {
  response: CachedResponse;
  contentSecurityPolicy: string;
}

function insertGuide(indexHtml: string, manifest: Manifest): string {
  const name = joinText(manifest.guide.name);
  if (name === '') return indexHtml;
  // Replacer functions keep a `$` in the guide's text literal.
  return indexHtml
    .replace(/<title>.*?<\/title>/s, () => html`<title>${name}</title>`.markup)
    .replace(COVER_MARKER, () => renderGuideCover(manifest));
}

async function createAppShell(indexHtml: string, manifest: Manifest | undefined): Promise<AppShell> {
  const document = manifest ? insertGuide(indexHtml, manifest) : indexHtml;
  return {
    response: await createCachedResponse(HTML_CONTENT_TYPE, document),
    contentSecurityPolicy: createAppPolicy(indexHtml, manifest?.guide),
  };
}

/** Returns a getter for `index.html` with the live guide inserted, or undefined while there is no build. */
export function createAppShellGetter(
  webDirectory: string,
  getLiveSite: GetLiveSite,
): () => Promise<AppShell | undefined> {
  const getIndexHtml = createFileCache(webDirectory, 'index.html', (content) => content.toString());
  let entry: { indexHtml: string; manifest: Manifest | undefined; shell: Promise<AppShell> } | undefined;

  return async () => {
    const indexHtml = await getIndexHtml();
    if (indexHtml === undefined) return undefined;
    const manifest = (await getLiveSite())?.manifest;
    if (entry?.indexHtml !== indexHtml || entry.manifest !== manifest) {
      entry = { indexHtml, manifest, shell: createAppShell(indexHtml, manifest) };
    }
    return entry.shell;
  };
}
