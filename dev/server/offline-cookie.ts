/** While a browser sends this cookie, the dev server drops its requests for content and usage. */
export const OFFLINE_COOKIE = 'simulateOffline=1';
