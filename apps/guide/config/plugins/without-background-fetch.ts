import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always declares the `fetch` background mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes))
      modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
