import type { ExpoConfig } from 'expo/config';
import { PALETTES } from '../src/ui/palettes';
import type { BuildSettings } from './build-settings';

/** Returns the config plugins that shape the iOS and Android projects. Permission texts are in `ios.infoPlist`. */
export function listNativePlugins(
  appDirectory: string,
  { googleMapsKeys }: BuildSettings,
): NonNullable<ExpoConfig['plugins']> {
  const { light, dark } = PALETTES.standard;
  const notificationIcon = `${appDirectory}/assets/icons/notification-icon.png`;
  const splashIcon = `${appDirectory}/assets/icons/splash-icon.png`;
  return [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-camera', { barcodeScannerEnabled: false, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: notificationIcon, color: light.action, enableRemoteNotifications: false }],
    [
      'expo-splash-screen',
      {
        image: splashIcon,
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { image: splashIcon, backgroundColor: dark.background },
      },
    ],
    ['react-native-localize', { locales: ['en', 'cy'] }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android },
    ],
    `${appDirectory}/config/plugins/with-background-downloader.ts`,
    `${appDirectory}/config/plugins/with-backup-exclusion.ts`,
    `${appDirectory}/config/plugins/with-optional-hardware.ts`,
    `${appDirectory}/config/plugins/without-background-fetch.ts`,
  ];
}
