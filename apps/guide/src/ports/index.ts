import type { Alerts } from './alerts';
import type { UsageCollector } from './analytics';
import type { AudioOutput } from './audio';
import type { Camera } from './camera';
import type { Content } from './content';
import type { Device } from './device';
import type { Downloader } from './downloader';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { LocationProvider } from './location';
import type { MapApp } from './map-app';
import type { Network } from './network';
import type { PostcardImages } from './postcard-images';
import type { Storage } from './storage';
import type { TileMap } from './tile-map';
import type { WakeLock } from './wake-lock';

/** Everything that the app needs from the platform and the network. An entry supplies the implementations. */
export interface Ports {
  alerts: Alerts;
  audio: AudioOutput;
  camera: Camera;
  content: Content;
  device: Device;
  downloader: Downloader;
  files: Files;
  lifecycle: Lifecycle;
  location: LocationProvider;
  mapApp: MapApp;
  network: Network;
  postcardImages: PostcardImages;
  storage: Storage;
  tileMap: TileMap;
  usageCollector: UsageCollector;
  wakeLock: WakeLock;
}
