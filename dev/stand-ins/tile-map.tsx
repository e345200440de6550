import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { ImageMap } from '../../apps/guide/src/features/map/image-map/image-map';
import type { TileMap, TileMapProps } from '../../apps/guide/src/ports/tile-map';

export interface EmptyTileMap extends TileMap {
  /** Simulates a refused key or an exhausted quota. */
  setTilesFailing(areTilesFailing: boolean): void;
}

/** A tile provider that needs no key or network: Satellite and Street show their overlays on plain grey. */
export function createEmptyTileMap(): EmptyTileMap {
  const state = createStore(() => ({ areTilesFailing: false }));

  function EmptyMap(props: TileMapProps) {
    const { areTilesFailing } = useStore(state);
    const reportStatus = areTilesFailing ? props.onTilesError : props.onTilesLoad;
    useEffect(() => reportStatus(), [reportStatus]);
    return <ImageMap {...props} />;
  }

  return {
    isConfigured: () => true,
    getCredit: () => ({ cy: 'Teils gwag ar gyfer datblygu', en: 'Empty tiles for development' }),
    loadComponent: async () => EmptyMap,
    setTilesFailing: (areTilesFailing) => state.setState({ areTilesFailing }),
  };
}
