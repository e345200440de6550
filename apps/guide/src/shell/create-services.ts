import { createAnalyticsClient } from '../features/analytics/analytics-client';
import { createCatalogStore } from '../features/catalog/catalog-store';
import { createDownloadStore } from '../features/downloads/download-store';
import { createLocationStore } from '../features/location/location-store';
import { createNarrationStore } from '../features/narration/narration-store';
import { createPostcardStore } from '../features/postcards/postcard-store';
import { createSettingsStore } from '../features/settings/settings-store';
import { createToastStore } from '../features/toasts/toast-store';
import { createVisitStore } from '../features/visits/visit-store';
import { createWalkStore } from '../features/walk/walk-store';
import type { Services } from '../features/services';
import { createDocuments } from '../features/storage/documents';
import type { Ports } from '../ports';

/** A walk saves every few seconds, and each toast is announced over the narration. */
const SAVE_ERROR_TOAST_INTERVAL_MS = 60_000;

/** Builds the stores, starts loading them and defines the background task. It needs no React. */
export function createServices(ports: Ports): Services {
  const toasts = createToastStore();
  const documents = createDocuments({ storage: ports.storage, onSaveError: reportSaveError });
  const settings = createSettingsStore({ ports, documents });
  const analytics = createAnalyticsClient({ ports, documents, settings });
  const visits = createVisitStore({ documents, analytics });
  const postcards = createPostcardStore({ ports, documents, analytics });
  const catalog = createCatalogStore({ ports, documents });
  const downloads = createDownloadStore({ ports, documents, analytics, catalog, settings });
  const location = createLocationStore({ ports, settings });
  const narration = createNarrationStore({ ports, documents, downloads, settings, toasts, visits });
  const walk = createWalkStore({
    ports,
    documents,
    analytics,
    downloads,
    location,
    narration,
    settings,
    toasts,
    visits,
  });

  let lastSaveErrorToastMs = -Infinity;

  function reportSaveError(error: unknown): void {
    console.warn('Could not save a document', error);
    if (Date.now() - lastSaveErrorToastMs < SAVE_ERROR_TOAST_INTERVAL_MS) return;
    lastSaveErrorToastMs = Date.now();
    toasts.showToast(settings.getTranslator().formatMessage('common.saveFailed'));
  }

  /** Never rejects, because the app renders nothing until every store has loaded. */
  async function loadStore(store: { load(): Promise<void> }): Promise<void> {
    try {
      await store.load();
    } catch (error) {
      console.warn('Could not load a store', error);
      toasts.showToast(settings.getTranslator().formatMessage('error.startFailed'));
    }
  }

  async function loadStores(): Promise<void> {
    await Promise.all([
      loadStore(catalog).then(catalog.start),
      // Narration reacts to a change of language, which loading the settings is not.
      loadStore(settings).then(() => Promise.all([analytics, location, narration].map(loadStore))),
      ...[downloads, postcards, visits].map(loadStore),
    ]);
    await loadStore(walk);
    downloads.start();
  }

  // A streamed clip can fail because its version was pruned from the server.
  narration.playback.subscribe(({ status }, previous) => {
    if (status === 'failed' && previous.status !== 'failed') void catalog.refreshManifest();
  });

  const ready = loadStores();
  walk.defineBackgroundTask(ready);
  return {
    ports,
    ready,
    analytics,
    catalog,
    downloads,
    location,
    narration,
    postcards,
    settings,
    toasts,
    visits,
    walk,
  };
}
