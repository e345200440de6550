import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.wifi',
];

/** Google Play infers required hardware from permissions, and would hide the app from a tablet that lacks it. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = otherFeatures.concat(
      OPTIONAL_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    );
    return modConfig;
  });

export default withOptionalHardware;
