import type { Language } from '@trails/content';
import { createStore } from 'zustand/vanilla';
import { createCatalogStore } from '../../apps/guide/src/features/catalog/catalog-store';
import type { DownloadDependencies } from '../../apps/guide/src/features/downloads/download-context';
import { createDownloadStore } from '../../apps/guide/src/features/downloads/download-store';
import { createDocuments } from '../../apps/guide/src/features/storage/documents';
import { createSimulatedNetwork } from '../../dev/stand-ins/network';
import { createAsset, createSimulatedServer } from './stand-ins/content-server';
import { createMemoryDownloadPorts } from './stand-ins/downloads';
import { createSimulatedLifecycle } from './stand-ins/platform';
import { createMemoryStorage } from './stand-ins/storage';
import { buildTrail } from './trail-factory';

export const ASSET_BYTES = 100;

/** Returns an `assets` entry of `ASSET_BYTES`. Equal labels give equal content. */
export function createLabelledAsset(label: string) {
  return createAsset(label.padEnd(ASSET_BYTES, '.'));
}

/** Builds a trail with 1 + 3 × `pointCount` assets. `labels` replaces the content of the given paths. */
export function buildTrailWithAssets({
  id = 'riverside',
  labels = {} as Record<string, string>,
  ...overrides
} = {}) {
  const trail = buildTrail({ id, offlineMapImage: 'map.png', ...overrides });
  const paths = [
    'map.png',
    ...trail.points.flatMap((point) => [...point.images, ...Object.values(point.audio)]),
  ];
  const assets = Object.fromEntries(
    paths.map((path) => [path, createLabelledAsset(labels[path] ?? `${id}/${path}`)]),
  );
  return { ...trail, assets };
}

export function buildGuideWithMap(label = 'overview') {
  return {
    overviewMap: { image: 'overview.png', bounds: { n: 52, s: 51, e: -3, w: -4 } },
    assets: { 'overview.png': createLabelledAsset(label) },
  };
}

type DevicePorts = Omit<DownloadDependencies['ports'], 'lifecycle' | 'network'>;

/** Loads and starts the catalog and download stores, as a launch of the app does. */
export async function launchDownloadStores(
  devicePorts: DevicePorts,
  { isOnline = true, language = 'en' as Language } = {},
) {
  const network = createSimulatedNetwork();
  network.setOnline(isOnline);
  const lifecycle = createSimulatedLifecycle();
  const ports = { ...devicePorts, network, lifecycle };
  const events: unknown[][] = [];
  const analytics = { capture: (...event: unknown[]) => void events.push(event) };
  const documents = createDocuments({ storage: ports.storage, onSaveError: () => undefined });
  const catalog = createCatalogStore({ ports, documents });
  const settings = { state: createStore(() => ({ language })) };
  const downloads = createDownloadStore({ ports, analytics, catalog, documents, settings });

  await Promise.all([catalog.load(), downloads.load()]);
  catalog.start();
  downloads.start();

  function getTrail(trailId = 'riverside') {
    const trail = downloads.getTrails().find(({ id }) => id === trailId);
    if (!trail) throw new Error(`No visible trail has the id ${trailId}`);
    return trail;
  }

  const getState = (trailId?: string) => downloads.getDownloadState(getTrail(trailId));
  return { catalog, downloads, events, network, getTrail, getState, setVisible: lifecycle.setVisible };
}

/** Returns a server and a device whose storage and files last across calls of `launchApp`. */
export function createDownloadFixture() {
  const server = createSimulatedServer();
  const ports = { ...createMemoryDownloadPorts(server), storage: createMemoryStorage() };
  const launchApp = (options?: Parameters<typeof launchDownloadStores>[1]) =>
    launchDownloadStores(ports, options);
  const listFetchedPaths = () =>
    server.listAssetRequests().map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  return { ...ports, server, launchApp, listFetchedPaths };
}
