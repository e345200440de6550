import { vi } from 'vitest';
import { createNarrationStore } from '../../apps/guide/src/features/narration/narration-store';
import { createSettingsStore } from '../../apps/guide/src/features/settings/settings-store';
import { createDocuments } from '../../apps/guide/src/features/storage/documents';
import { createToastStore } from '../../apps/guide/src/features/toasts/toast-store';
import { createVisitStore } from '../../apps/guide/src/features/visits/visit-store';
import { createSimulatedNetwork } from '../../dev/stand-ins/network';
import { createSimulatedAudio } from './stand-ins/audio';
import { createSimulatedDevice, createSimulatedLifecycle } from './stand-ins/platform';
import { createMemoryStorage } from './stand-ins/storage';

/** Builds the narration store over stand-ins. An asset's URI is its path. Requires fake timers. */
export async function createNarrationHarness({
  storage = createMemoryStorage(),
  isAssetStored = (_owner, _path) => true,
} = {}) {
  const audio = createSimulatedAudio();
  const ports = {
    audio,
    device: createSimulatedDevice(),
    lifecycle: createSimulatedLifecycle(),
    network: createSimulatedNetwork(),
  };
  const documents = createDocuments({ storage, onSaveError: vi.fn() });
  const settings = createSettingsStore({ ports, documents });
  const toasts = createToastStore();
  const visits = createVisitStore({ documents, analytics: { capture: vi.fn() } });
  const downloads = { resolveAssetUri: async (_owner, path) => path, isAssetStored };
  const narration = createNarrationStore({ ports, documents, downloads, settings, toasts, visits });
  await settings.load();
  await narration.load();

  /** Lets a pending clip load, then plays `seconds` of it. */
  async function playFor(seconds: number) {
    await vi.advanceTimersByTimeAsync(0);
    audio.advancePlayback(0);
    audio.advancePlayback(seconds);
  }
  return { ...ports, storage, settings, toasts, visits, narration, playFor };
}
