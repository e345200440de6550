/** What a publisher sets for a phone build. docs/phones.md lists the environment variables. */
export type BuildSettings = ReturnType<typeof readBuildSettings>;

type Environment = Record<string, string | undefined>;

/** The ids that both stores accept: iOS forbids underscores, and Android forbids hyphens. */
const APP_ID_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;

/** Without any id, prebuild would stop before `assertStoreSettings` can name the missing variable. */
export const FALLBACK_APP_ID = 'org.example.trails';

/** An empty variable counts as unset. */
export function readBuildSettings(environment: Environment = process.env) {
  const readVariable = (name: string) => environment[name]?.trim() || undefined;
  return {
    appId: readVariable('APP_ID'),
    appName: { cy: readVariable('APP_NAME_CY') ?? 'Llwybrau', en: readVariable('APP_NAME_EN') ?? 'Trails' },
    serverUrl: readVariable('EXPO_PUBLIC_SERVER_URL'),
    googleMapsKeys: {
      ios: readVariable('GOOGLE_MAPS_KEY_IOS'),
      android: readVariable('GOOGLE_MAPS_KEY_ANDROID'),
    },
    easProjectId: readVariable('EAS_PROJECT_ID'),
    /** The web build scripts set it, so that they load no native plugin and bundle no permission text. */
    isWebOnly: readVariable('APP_WEB_ONLY') === '1',
  };
}

/** Returns null unless `serverUrl` is an https URL with no credentials that a path can be appended to. */
function parseServerUrl(serverUrl = ''): URL | null {
  return /^https:\/\/[^\s?#@]+$/i.test(serverUrl) ? URL.parse(serverUrl) : null;
}

/** Returns the host whose links open the app. Both systems verify only a host's root, on the default port. */
export function getAppLinkHost({ serverUrl }: BuildSettings): string | undefined {
  const url = parseServerUrl(serverUrl);
  return url?.port === '' && url.pathname === '/' ? url.hostname : undefined;
}

/** Throws an error that lists every setting that a store build lacks. */
export function assertStoreSettings({ appId = '', serverUrl = '' }: BuildSettings): void {
  const problems: string[] = [];
  if (parseServerUrl(serverUrl) === null) {
    problems.push(
      'EXPO_PUBLIC_SERVER_URL must be an https URL with no query or credentials, such as https://trails.example.org',
    );
  }
  if (!APP_ID_PATTERN.test(appId)) {
    problems.push('APP_ID must be a reverse domain name of letters and digits, such as org.example.trails');
  }
  if (problems.length > 0) {
    throw new Error(`Invalid settings for a store build (see docs/phones.md):\n${problems.join('\n')}`);
  }
}
