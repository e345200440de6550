import { createPorts } from '../../apps/guide/src/adapters/create-ports';
import { createApp } from '../../apps/guide/src/shell/create-app';
import { createServices } from '../../apps/guide/src/shell/create-services';
import { routeContext } from '../../apps/guide/src/shell/route-context';
import { SERVER_URL } from '../../apps/guide/src/shell/server-url';
import { createSimulatedLocation } from '../stand-ins/location';
import { createSimulatedNetwork } from '../stand-ins/network';
import { createEmptyTileMap } from '../stand-ins/tile-map';
import { createSimulator } from './simulator';

/** Builds the app with stand-ins for location, connectivity and map tiles, and real adapters for the rest. */
export function createDevApp(locationOptions?: Parameters<typeof createSimulatedLocation>[0]) {
  const realPorts = createPorts(SERVER_URL);
  const location = createSimulatedLocation(locationOptions);
  const network = createSimulatedNetwork();
  network.setOnline(realPorts.network.isOnline());
  realPorts.network.subscribe(network.setOnline);

  const services = createServices({ ...realPorts, location, network, tileMap: createEmptyTileMap() });
  return {
    App: createApp(services, { context: routeContext }),
    simulator: createSimulator(services, location, network),
  };
}

export type DevApp = ReturnType<typeof createDevApp>;
