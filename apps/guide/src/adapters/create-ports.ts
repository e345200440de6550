import type { Ports } from '../ports';
import { createHttpContent } from './http/content';
import { createHttpUsageCollector } from './http/usage-collector';
import { createLifecycle } from './lifecycle';
import { createMapApp } from './map-app';
import { createNativeAlerts } from './native/alerts';
import { createNativeAudio } from './native/audio';
import { createNativeCamera } from './native/camera';
import { createNativeDevice } from './native/device';
import { createNativeDownloader } from './native/downloader';
import { createNativeFiles } from './native/files';
import { createNativeLocation } from './native/location';
import { createNativeNetwork } from './native/network';
import { createNativePostcardImages } from './native/postcard-images';
import { createNativeStorage } from './native/storage';
import { createNativeTileMap } from './native/tile-map';
import { createNativeWakeLock } from './native/wake-lock';

/** Returns the real adapters for phones. */
export function createPorts(serverUrl: string): Ports {
  return {
    alerts: createNativeAlerts(),
    audio: createNativeAudio(),
    camera: createNativeCamera(),
    content: createHttpContent(serverUrl),
    device: createNativeDevice(),
    downloader: createNativeDownloader(),
    files: createNativeFiles(),
    lifecycle: createLifecycle(),
    location: createNativeLocation(),
    mapApp: createMapApp(),
    network: createNativeNetwork(),
    postcardImages: createNativePostcardImages(),
    storage: createNativeStorage(),
    tileMap: createNativeTileMap(),
    usageCollector: createHttpUsageCollector(serverUrl),
    wakeLock: createNativeWakeLock(),
  };
}
