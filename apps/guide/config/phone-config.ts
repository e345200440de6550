import type { ExpoConfig } from 'expo/config';
import { FALLBACK_APP_ID, getAppLinkHost, type BuildSettings } from './build-settings';
import { listNativePlugins } from './native-plugins';
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PERMISSION_TEXTS } from './permissions';

/** iOS reads the same paths from the server's apple-app-site-association file. */
const APP_LINK_PATH_PREFIXES = ['/trail/', '/point/'];

function createIosConfig(settings: BuildSettings): ExpoConfig['ios'] {
  const host = getAppLinkHost(settings);
  return {
    bundleIdentifier: settings.appId ?? FALLBACK_APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...IOS_PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    ...(host && { associatedDomains: [`applinks:${host}`] }),
  };
}

function createAndroidConfig(iconDirectory: string, settings: BuildSettings): ExpoConfig['android'] {
  const host = getAppLinkHost(settings);
  return {
    package: settings.appId ?? FALLBACK_APP_ID,
    // A backup would copy walked tracks and the install id off the device.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${iconDirectory}/adaptive-icon.png`,
      monochromeImage: `${iconDirectory}/monochrome-icon.png`,
      backgroundColor: '#CF7033',
    },
    ...(host && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    }),
  };
}

/** Returns `config` with everything that only iOS and Android need. */
export function addPhoneConfig(
  config: ExpoConfig,
  appDirectory: string,
  settings: BuildSettings,
): ExpoConfig {
  const { appName, easProjectId, googleMapsKeys } = settings;
  return {
    ...config,
    orientation: 'default',
    icon: `${appDirectory}/assets/icons/icon.png`,
    ios: createIosConfig(settings),
    android: createAndroidConfig(`${appDirectory}/assets/icons`, settings),
    // A key outside `ios` or `android` would reach both, and fail Android's release lint.
    locales: {
      cy: {
        ios: { ...IOS_PERMISSION_TEXTS.cy, CFBundleDisplayName: appName.cy },
        android: { app_name: appName.cy },
      },
      en: {
        ios: { ...IOS_PERMISSION_TEXTS.en, CFBundleDisplayName: appName.en },
        android: { app_name: appName.en },
      },
    },
    plugins: [...(config.plugins ?? []), ...listNativePlugins(appDirectory, settings)],
    extra: {
      hasGoogleMapsKey: { ios: Boolean(googleMapsKeys.ios), android: Boolean(googleMapsKeys.android) },
      ...(easProjectId && { eas: { projectId: easProjectId } }),
    },
  };
}
