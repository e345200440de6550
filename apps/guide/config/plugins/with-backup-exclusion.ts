import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)`;

/** Keeps walked tracks and downloads out of iCloud backups, as `allowBackup: false` does on Android. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
