import { v4 as createUuid } from '@lukeed/uuid/secure';
import type { Device } from '../../ports/device';

export function createWebDevice(): Device {
  return {
    // `crypto.randomUUID` is missing on a plain-HTTP LAN address, where publishers preview a guide.
    createUuid,
    readPreferences: async () => ({
      languageCodes: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
      highContrast: matchMedia('(prefers-contrast: more)').matches,
      reduceMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
    }),
  };
}
