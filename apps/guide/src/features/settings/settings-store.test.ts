import { expect, test, vi } from 'vitest';
import { createSimulatedDevice } from '../../../../../test/support/stand-ins/platform';
import { createMemoryStorage } from '../../../../../test/support/stand-ins/storage';
import { createDocuments } from '../storage/documents';
import { createSettingsStore } from './settings-store';

async function loadSettings(preferences, storage = createMemoryStorage()) {
  const documents = createDocuments({ storage, onSaveError: vi.fn() });
  const settings = createSettingsStore({ ports: { device: createSimulatedDevice(preferences) }, documents });
  await settings.load();
  return settings;
}

test.each([
  [['fr', 'cy', 'en'], 'cy'],
  [['en', 'cy'], 'en'],
  [['de'], 'en'],
])('the device languages %j preselect %s', async (languageCodes, expected) => {
  expect((await loadSettings({ languageCodes })).state.getState().language).toBe(expected);
});

test("contrast and motion start from the system's", async () => {
  const preferences = { highContrast: true, reduceMotion: true };
  expect((await loadSettings(preferences)).state.getState()).toMatchObject(preferences);
});

test("a saved choice takes precedence over the system's on the next launch", async () => {
  const storage = createMemoryStorage();
  await (await loadSettings({ highContrast: true }, storage)).updateSettings({ highContrast: false });
  expect((await loadSettings({ highContrast: true }, storage)).state.getState().highContrast).toBe(false);
});
