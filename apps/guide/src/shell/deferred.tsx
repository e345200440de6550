import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '../features/catalog/use-is-online';
import { LoadingState } from '../ui/loading-state';
import type * as DeferredComponents from './deferred-components';
import { ErrorScreen } from './error-screen';

type ComponentName = keyof typeof DeferredComponents;

const useChunk = create<{ components: typeof DeferredComponents | null; hasFailed: boolean }>(() => ({
  components: null,
  hasFailed: false,
}));

/** Unlike with `React.lazy`, a failed load can be retried. */
async function loadChunk(): Promise<void> {
  useChunk.setState({ hasFailed: false });
  try {
    useChunk.setState({ components: await import('./deferred-components') });
  } catch (error) {
    console.warn('Could not load the deferred components', error);
    useChunk.setState({ hasFailed: true });
  }
}

/** Loads the deferred components after the caller's first render, and again when the connection changes. */
export function useDeferredLoading(): void {
  const isOnline = useIsOnline();
  useEffect(() => void loadChunk(), [isOnline]);
}

export function Deferred({ name, fallback }: { name: ComponentName; fallback?: ReactNode }) {
  const components = useChunk((state) => state.components);
  if (!components) return fallback;
  const Component = components[name];
  return <Component />;
}

function ScreenFallback() {
  useDeferredLoading();
  return useChunk((state) => state.hasFailed) ? <ErrorScreen retry={loadChunk} /> : <LoadingState />;
}

export function createDeferredRoute(name: ComponentName): ComponentType {
  return function DeferredRoute() {
    return <Deferred name={name} fallback={<ScreenFallback />} />;
  };
}
