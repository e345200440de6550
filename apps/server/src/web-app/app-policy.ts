import { hash } from 'node:crypto';
import type { Guide } from '@trails/content';

export const PERMISSIONS_POLICY = 'geolocation=(self), camera=(self), microphone=()';

/** Returns the CSP source of a tile URL template, or nothing if its host is invalid. `{s}` becomes `*`. */
function getTileSources(urlTemplate: string): string[] {
  const origin = URL.parse(urlTemplate)?.origin.replace(/\/\/.*\{s\}[^.]*\./, '//*.') ?? '';
  return /^https?:\/\/(\*\.)?[\w.-]+(:\d+)?$/.test(origin) ? [origin] : [];
}

function getInlineScriptSources(indexHtml: string): string[] {
  const scripts = [...indexHtml.matchAll(/<script\b[^>]*>(.*?)<\/script>/gs)];
  return scripts.flatMap(([, code]) => (code ? `'sha256-${hash('sha256', code, 'base64')}'` : []));
}

/** Returns the web app's Content-Security-Policy. `indexHtml` is the build's own, with no content inserted. */
export function createAppPolicy(indexHtml: string, guide: Guide | undefined): string {
  const tileSources = Object.values(guide?.tiles ?? {}).flatMap(({ url }) => getTileSources(url));
  const localSources = ["'self'", 'blob:', 'data:'];
  const directives = {
    'default-src': ["'self'"],
    'script-src': ["'self'", ...getInlineScriptSources(indexHtml)],
    // react-native-web writes inline styles.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': [...localSources, ...tileSources],
    'media-src': localSources,
    'font-src': localSources,
    // A request that the service worker forwards is subject to connect-src.
    'connect-src': [...localSources, ...tileSources],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'self'"],
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}
