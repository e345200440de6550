import { useEffect, useState, type ComponentType } from 'react';
import { LoadingState } from '../ui/loading-state';
import { ErrorScreen } from './error-screen';

const PRELOAD_DELAY_MS = 1500;

const screenLoaders: (() => Promise<unknown>)[] = [];

/** Loads every lazy screen soon after the first screen, so that each still opens if the signal is lost. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => void Promise.allSettled(screenLoaders.map((load) => load())),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

/** Loads a screen's code when it first opens. Unlike `React.lazy`, a failed load can be retried. */
export function createLazyScreen(loadScreen: () => Promise<ComponentType>): ComponentType {
  let loadedScreen: { Screen: ComponentType } | null = null;

  async function loadOnce() {
    loadedScreen ??= { Screen: await loadScreen() };
    return loadedScreen;
  }
  screenLoaders.push(loadOnce);

  return function LazyScreen() {
    const [loaded, setLoaded] = useState(loadedScreen);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!hasFailed) loadOnce().then(setLoaded, () => setHasFailed(true));
    }, [hasFailed]);

    if (hasFailed) return <ErrorScreen retry={() => setHasFailed(false)} />;
    return loaded ? <loaded.Screen /> : <LoadingState />;
  };
}
