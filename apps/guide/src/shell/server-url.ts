/** The publisher's server, without a trailing slash. Empty means the web page's own origin. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');
