import { setMaxListeners } from 'node:events';
import { createNativeDownloader } from '../../apps/guide/src/adapters/native/downloader';
import { createNativeFiles } from '../../apps/guide/src/adapters/native/files';
import { createNativeStorage } from '../../apps/guide/src/adapters/native/storage';
import type { SimulatedServer } from './stand-ins/content-server';
import { createMemoryContent } from './stand-ins/downloads';

// Each parallel transfer listens to the same AbortSignal, and Node warns above ten listeners.
setMaxListeners(20);

/** Returns the real phone adapters. The test must mock their two native libraries with the doubles. */
export function createNativeDownloadPorts(server: SimulatedServer) {
  return {
    content: createMemoryContent(server),
    downloader: createNativeDownloader(),
    files: createNativeFiles(),
    storage: createNativeStorage(),
  };
}
