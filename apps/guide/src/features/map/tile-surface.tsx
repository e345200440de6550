import { useEffect, useState, type ComponentType } from 'react';
import type { TileMapProps } from '../../ports/tile-map';
import { useServices } from '../services';
import { ImageMap } from './image-map/image-map';

/** Google Maps reports no tile errors, so tiles that have not loaded by then count as failed. */
const TILE_TIMEOUT_MS = 10_000;

interface TileSurfaceProps extends Omit<TileMapProps, 'onTilesLoad' | 'onTilesError'> {
  onFailureChange: (hasFailed: boolean) => void;
}

/** Loads and shows the tile provider's map. Until its code has loaded, pins and the dot show without tiles. */
export function TileSurface({ onFailureChange, ...props }: TileSurfaceProps) {
  const { tileMap } = useServices().ports;
  const [provider, setProvider] = useState<{ Component: ComponentType<TileMapProps> } | null>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    tileMap.loadComponent().then(
      (Component) => setProvider({ Component }),
      () => setStatus('failed'),
    );
  }, [tileMap]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  useEffect(() => {
    onFailureChange(status === 'failed');
    return () => onFailureChange(false);
  }, [status, onFailureChange]);

  if (!provider) return <ImageMap {...props} />;
  return (
    <provider.Component
      {...props}
      onTilesLoad={() => setStatus('loaded')}
      onTilesError={() => setStatus('failed')}
    />
  );
}
