import type { UsageCollector } from './analytics';
import type { Device } from './device';
import type { Lifecycle } from './lifecycle';

/** Everything that the app needs from the platform and the network. An entry supplies the implementations. */
export interface Ports {
  device: Device;
  lifecycle: Lifecycle;
  usageCollector: UsageCollector;
}
