import type { ExpoConfig } from 'expo/config';

/** Returns the Expo config. `appDirectory` is the path of `apps/guide` from the Expo project that uses it. */
export function createAppConfig(appDirectory: string): ExpoConfig {
  return {
    name: 'Llwybrau · Trails',
    slug: 'heritage-trail-guide',
    version: '1.0.0',
    scheme: 'heritagetrails',
    userInterfaceStyle: 'automatic',
    icon: `${appDirectory}/assets/icons/icon.png`,
    web: { output: 'single', favicon: `${appDirectory}/assets/icons/favicon.png` },
    // Heavy screens load through createLazyScreen, which works under both entries.
    plugins: [['expo-router', { asyncRoutes: false, sitemap: false }]],
  };
}
