import type { Ports } from '../ports';
import { createHttpContent } from './http/content';
import { createHttpUsageCollector } from './http/usage-collector';
import { createLifecycle } from './lifecycle';
import { createMapApp } from './map-app';
import { createWebAlerts } from './web/alerts';
import { createWebAudio } from './web/audio';
import { createWebCamera } from './web/camera';
import { createWebDevice } from './web/device';
import { createWebDownloader } from './web/downloader';
import { createWebFiles } from './web/files';
import { createWebLocation } from './web/location';
import { createWebNetwork } from './web/network';
import { createWebPostcardImages } from './web/postcard-images';
import { createWebStorage } from './web/storage';
import { createWebTileMap } from './web/tile-map';
import { createWebWakeLock } from './web/wake-lock';

/** Returns the real adapters for browsers. */
export function createPorts(serverUrl: string): Ports {
  return {
    alerts: createWebAlerts(),
    audio: createWebAudio(),
    camera: createWebCamera(),
    content: createHttpContent(serverUrl),
    device: createWebDevice(),
    downloader: createWebDownloader(),
    files: createWebFiles(),
    lifecycle: createLifecycle(),
    location: createWebLocation(),
    mapApp: createMapApp(),
    network: createWebNetwork(),
    postcardImages: createWebPostcardImages(),
    storage: createWebStorage(),
    tileMap: createWebTileMap(),
    usageCollector: createHttpUsageCollector(serverUrl),
    wakeLock: createWebWakeLock(),
  };
}
