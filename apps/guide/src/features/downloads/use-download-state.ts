import type { Trail } from '@trails/content';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../catalog/use-is-online';
import { useServices } from '../services';
import type { DownloadState } from './download-state';

export function useDownloadState(trail: Trail): DownloadState {
  const { downloads } = useServices();
  return useStore(
    downloads.state,
    useShallow(() => downloads.getDownloadState(trail)),
  );
}

/** Like `useDownloadState`, and asks the server for the size if the manifest does not give it. */
export function useMeasuredDownloadState(trail: Trail): DownloadState {
  const { downloads } = useServices();
  const state = useDownloadState(trail);
  const isOnline = useIsOnline();
  const shouldMeasure =
    isOnline && !state.isSizeKnown && (state.status === 'none' || state.status === 'stale');

  useEffect(() => {
    if (shouldMeasure) void downloads.measureTrail(trail.id);
  }, [downloads, shouldMeasure, trail.id]);

  return state;
}
