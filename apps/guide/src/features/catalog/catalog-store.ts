import { parseManifest, type Manifest } from '@trails/content';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { Content, ManifestResponse } from '../../ports/content';
import type { Lifecycle } from '../../ports/lifecycle';
import type { Network } from '../../ports/network';
import type { Documents } from '../storage/documents';

const MANIFEST_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface CatalogState {
  /** `ready` whenever there is a manifest, whether or not the server is reachable. */
  status: 'loading' | 'ready' | 'unavailable';
  manifest: Manifest | null;
}

interface CatalogDependencies {
  ports: { content: Content; lifecycle: Lifecycle; network: Network };
  documents: Documents;
}

/** Holds the latest manifest: the cached one at once, then the server's whenever it can be fetched. */
export function createCatalogStore({
  ports: { content, lifecycle, network },
  documents,
}: CatalogDependencies) {
  const state = createStore<CatalogState>(() => ({ status: 'loading', manifest: null }));
  // The JSON is cached unparsed, so that a later release can read the fields that this one ignores.
  const cache = documents.createDocument<ManifestResponse | null>({
    key: 'manifest',
    formatVersion: 1,
    schema: z.nullable(z.object({ json: z.unknown(), etag: z.nullable(z.string()) })),
    defaultValue: null,
  });
  /** The response that `state.manifest` was parsed from. */
  let appliedResponse: ManifestResponse | undefined;
  let activeRefresh: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  /** Throws, and changes nothing, if `response` is not a manifest. */
  function applyResponse(response: ManifestResponse): void {
    const isUnchanged =
      appliedResponse && JSON.stringify(response.json) === JSON.stringify(appliedResponse.json);
    if (!isUnchanged) {
      const { manifest, problems } = parseManifest(response.json);
      for (const problem of problems) console.warn(`Ignored an invalid part of the manifest: ${problem}`);
      state.setState({ status: 'ready', manifest });
    }
    appliedResponse = response;
  }

  cache.state.subscribe((response) => {
    try {
      if (response && response !== appliedResponse) applyResponse(response);
    } catch (error) {
      console.warn('Ignored the cached manifest', error);
    }
  });

  async function fetchManifest(): Promise<void> {
    const controller = new AbortController();
    const timeoutTimer = setTimeout(() => controller.abort(), MANIFEST_TIMEOUT_MS);
    const response = await content
      .fetchManifest(appliedResponse?.etag ?? null, controller.signal)
      .finally(() => clearTimeout(timeoutTimer));
    if (!response) return;
    applyResponse(response);
    await cache.update(() => response);
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => {
      if (lifecycle.isVisible()) void refreshInBackground();
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runRefresh(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      if (network.isOnline()) await fetchManifest();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      scheduleRetry();
    }
    if (!state.getState().manifest) state.setState({ status: 'unavailable' });
  }

  function refreshInBackground(): Promise<void> {
    return (activeRefresh ??= runRefresh().finally(() => (activeRefresh = undefined)));
  }

  return {
    state,
    load: cache.load,

    /** Fetches the manifest now, and again whenever the app reconnects or returns to the screen. */
    start(): void {
      network.subscribe((isOnline) => isOnline && void refreshInBackground());
      lifecycle.subscribe((isVisible) => isVisible && void refreshInBackground());
      void refreshInBackground();
    },

    /** Never rejects: after a failure the current manifest stays, and a retry is scheduled. */
    refreshManifest(): Promise<void> {
      if (!state.getState().manifest) state.setState({ status: 'loading' });
      return refreshInBackground();
    },
  };
}

export type CatalogStore = ReturnType<typeof createCatalogStore>;
