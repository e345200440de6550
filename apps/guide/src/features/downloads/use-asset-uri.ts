import type { AssetOwner } from '@trails/content';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services';
import { getAssetFile } from './asset-files';

export function useIsAssetStored(owner: AssetOwner | null, path: string | null): boolean {
  const { downloads } = useServices();
  return useStore(
    downloads.state,
    () => owner !== null && path !== null && downloads.isAssetStored(owner, path),
  );
}

/** Returns the URI of the local file, else the server's URL. Undefined while a local file is being opened. */
export function useAssetUri(owner: AssetOwner | null, path: string | null): string | undefined {
  const { downloads } = useServices();
  const isStored = useIsAssetStored(owner, path);
  const [resolved, setResolved] = useState<{ fileName: string; uri: string }>();

  useEffect(() => {
    if (owner === null || path === null) return;
    let isCurrent = true;
    void downloads.resolveAssetUri(owner, path).then((uri) => {
      if (isCurrent) setResolved({ fileName: getAssetFile(owner, path).fileName, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [downloads, owner, path, isStored]);

  if (owner === null || path === null) return undefined;
  // The previous URI of the same file is kept until the next one resolves, so that a picture does not blink.
  if (resolved?.fileName === getAssetFile(owner, path).fileName) return resolved.uri;
  return isStored ? undefined : downloads.getServerUrl(owner, path);
}
