export interface SystemPreferences {
  /** Language codes such as `cy`, most preferred first. */
  languageCodes: string[];
  highContrast: boolean;
  reduceMotion: boolean;
}

export interface Device {
  readPreferences(): Promise<SystemPreferences>;
  /** Returns a random version 4 UUID. */
  createUuid(): string;
}
