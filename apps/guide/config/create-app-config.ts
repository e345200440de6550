import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { readBuildSettings } from './build-settings';
import { addPhoneConfig } from './phone-config';

/** Returns the Expo config. `appDirectory` is the path of `apps/guide` from the Expo project that uses it. */
export function createAppConfig(appDirectory: string, settings = readBuildSettings()): ExpoConfig {
  const { cy, en } = settings.appName;
  const config: ExpoConfig = {
    name: en,
    slug: 'heritage-trail-guide',
    version,
    scheme: 'heritagetrails',
    userInterfaceStyle: 'automatic',
    web: { name: `${cy} · ${en}`, output: 'single', favicon: `${appDirectory}/assets/icons/favicon.png` },
    // Heavy screens load through createDeferredRoute, which works under both entries.
    plugins: [['expo-router', { asyncRoutes: false, sitemap: false }]],
  };
  return settings.isWebOnly ? config : addPhoneConfig(config, appDirectory, settings);
}
