import { ExpoRoot, SplashScreen } from 'expo-router';
import { use, type ComponentProps, type ComponentType } from 'react';
import type { Services } from '../features/services';
import { useAppFonts } from '../ui/fonts';
import { AppProviders } from './app-providers';

/** Returns the root component. An entry passes the services that it built, and the routes. */
export function createApp(services: Services, routerProps: ComponentProps<typeof ExpoRoot>): ComponentType {
  // The first commit is empty until the fonts load. RootLayout hides the splash screen.
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    // With no Suspense boundary above it, the page's cover stays until this resolves.
    use(services.ready);
    const canRenderText = useAppFonts();
    return <AppProviders services={services}>{canRenderText && <ExpoRoot {...routerProps} />}</AppProviders>;
  };
}
