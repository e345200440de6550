export { ErrorScreen as ErrorBoundary } from '../shell/error-screen';
export { RootLayout as default } from '../shell/root-layout';

/** Puts the tabs under any screen that a link opens, so that Back leads to Trails. */
export const unstable_settings = { anchor: '(tabs)' };
