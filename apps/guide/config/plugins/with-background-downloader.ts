import { CodeGenerator, withAppDelegate, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

const SESSION_HANDLER = `  public override func application(
    _ application: UIApplication,
    handleEventsForBackgroundURLSession identifier: String,
    completionHandler: @escaping () -> Void
  ) {
    if identifier.hasSuffix(".backgrounddownloadtask") {
      RNBackgroundDownloader.setCompletionHandlerWithIdentifier(identifier, completionHandler: completionHandler)
    } else {
      super.application(application, handleEventsForBackgroundURLSession: identifier, completionHandler: completionHandler)
    }
  }`;

const withSessionHandler: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-downloader',
      src: modConfig.modResults.contents,
      newSrc: SESSION_HANDLER,
      anchor: /^class AppDelegate\b.*\{$/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

/**
 * The library's plugin appends its URL session handler to the file's last class, `ReactNativeDelegate`,
 * where iOS never calls it. It adds none if one exists, and mods run in reverse order, so ours is listed last.
 */
const withBackgroundDownloader: ConfigPlugin = (config) =>
  withPlugins(config, ['@kesha-antonov/react-native-background-downloader', withSessionHandler]);

export default withBackgroundDownloader;
