import type { FastifyInstance } from 'fastify';

/** `/p/*` is absent, so that a sign always opens its own page. */
const APP_PATH_PATTERNS = ['/trail/*', '/point/*'];

export interface AppLinks {
  /** `TEAM_ID.BUNDLE_ID` */
  iosAppId?: string;
  androidAppId?: string;
  androidCertFingerprints?: string[];
}

/** Serves the files that iOS and Android check before they open this host's links in the phone app. */
export function registerAppLinkRoutes(
  server: FastifyInstance,
  { iosAppId, androidAppId, androidCertFingerprints }: AppLinks,
): void {
  if (iosAppId) {
    const components = APP_PATH_PATTERNS.map((pattern) => ({ '/': pattern }));
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }
  if (androidAppId) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
}
