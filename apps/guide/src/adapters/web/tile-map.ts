import type { TileMap } from '../../ports/tile-map';

export function createWebTileMap(): TileMap {
  return {
    isConfigured: (source) => source !== undefined,
    getCredit: (source) => source?.credit ?? {},
    loadComponent: async () => (await import('./leaflet-map')).LeafletMap,
  };
}
