import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { assertStoreSettings, readBuildSettings } from '../build-settings';

function checkSettings<ModConfig>(modConfig: ModConfig): ModConfig {
  assertStoreSettings(readBuildSettings());
  return modConfig;
}

/** Fails `expo prebuild`, the first step of every phone build. A web export runs no mods and needs no settings. */
const withStoreSettingsCheck: ConfigPlugin = (config) =>
  withAndroidManifest(withInfoPlist(config, checkSettings), checkSettings);

export default withStoreSettingsCheck;
