import { createSimulatedLocation } from '../../dev/stand-ins/location';
import { createSimulatedNetwork } from '../../dev/stand-ins/network';
import { createSimulatedAudio } from './stand-ins/audio';
import { createSimulatedServer } from './stand-ins/content-server';
import { createMemoryDownloadPorts } from './stand-ins/downloads';
import {
  createMemoryUsageCollector,
  createSimulatedDevice,
  createSimulatedLifecycle,
} from './stand-ins/platform';
import { createMemoryPostcardImages, createSimulatedCamera } from './stand-ins/postcards';
import { createMemoryStorage } from './stand-ins/storage';
import { createRecordingAlerts, createRecordingMapApp, createRecordingWakeLock } from './stand-ins/walk';
import { buildTrail } from './trail-factory';

/** Returns a stand-in for each port that a store uses, with a simulated server that publishes `trails`. */
export function createTestPorts({
  guide = {},
  trails = [buildTrail(), buildTrail({ id: 'at-home', kind: 'audioOnly' })],
} = {}) {
  const server = createSimulatedServer();
  server.publishManifest({ version: 1, guide, trails });
  return {
    ...createMemoryDownloadPorts(server),
    alerts: createRecordingAlerts(),
    audio: createSimulatedAudio(),
    camera: createSimulatedCamera(),
    device: createSimulatedDevice(),
    lifecycle: createSimulatedLifecycle(),
    location: createSimulatedLocation(),
    mapApp: createRecordingMapApp(),
    network: createSimulatedNetwork(),
    postcardImages: createMemoryPostcardImages(),
    storage: createMemoryStorage(),
    usageCollector: createMemoryUsageCollector(),
    wakeLock: createRecordingWakeLock(),
  };
}
