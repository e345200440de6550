import { Platform } from 'react-native';

/** The publisher's server, without a trailing slash. Empty means the web page's own origin. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');

// Prebuild checks the variable, but Xcode and Gradle bundle later, possibly in another environment.
if (SERVER_URL === '' && Platform.OS !== 'web') {
  throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built (see docs/phones.md)');
}
