import { createNumberEnumSchema, languageSchema } from '@trails/content';
import { z } from 'zod/v3';
import { getTranslator } from '../../i18n/translator';
import type { Ports } from '../../ports';
import type { Documents } from '../storage/documents';

export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;

const settingsSchema = z.object({
  onboardingStep: z.enum(['language', 'permissions', 'done']),
  language: languageSchema,
  textScale: createNumberEnumSchema(TEXT_SCALES),
  highContrast: z.boolean(),
  reduceMotion: z.boolean(),
  autoPlay: z.boolean(),
  backgroundTracking: z.boolean(),
  sensitivity: z.enum(['standard', 'wide']),
  mapMode: z.enum(['satellite', 'street', 'offline']),
  analyticsOn: z.boolean(),
  installId: z.string(),
});

export type Settings = z.output<typeof settingsSchema>;
export type MapMode = Settings['mapMode'];

const DEFAULT_SETTINGS: Settings = {
  onboardingStep: 'language',
  language: 'en',
  textScale: 1,
  highContrast: false,
  reduceMotion: false,
  autoPlay: true,
  backgroundTracking: false,
  sensitivity: 'standard',
  mapMode: 'offline',
  analyticsOn: true,
  installId: '',
};

interface SettingsDependencies {
  ports: Pick<Ports, 'device'>;
  documents: Documents;
}

export function createSettingsStore({ ports: { device }, documents }: SettingsDependencies) {
  const document = documents.createDocument({
    key: 'settings',
    formatVersion: 1,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return document.update((settings) => ({ ...settings, ...changes }));
  }

  /** Loads the settings. On the first launch they start from the system's preferences. */
  async function load(): Promise<void> {
    await document.load();
    if (document.state.getState().installId !== '') return;

    const { languageCodes, highContrast, reduceMotion } = await device.readPreferences();
    const language = languageCodes.find((code) => code === 'cy' || code === 'en') ?? 'en';
    const initialSettings = { language, highContrast, reduceMotion, installId: device.createUuid() } as const;
    await document.update((settings) =>
      settings.installId === '' ? { ...settings, ...initialSettings } : settings,
    );
  }

  return {
    state: document.state,
    load,
    updateSettings,
    /** Returns the translator for the current language, for code outside React. */
    getTranslator: () => getTranslator(document.state.getState().language),
  };
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
