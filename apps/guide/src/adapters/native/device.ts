import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from '../../ports/device';

export function createNativeDevice(): Device {
  return {
    createUuid: randomUUID,
    async readPreferences() {
      const [highContrast, reduceMotion] = await Promise.all([
        Platform.OS === 'ios'
          ? AccessibilityInfo.isDarkerSystemColorsEnabled()
          : AccessibilityInfo.isHighTextContrastEnabled(),
        AccessibilityInfo.isReduceMotionEnabled(),
      ]);
      return { languageCodes: getLocales().map((locale) => locale.languageCode), highContrast, reduceMotion };
    },
  };
}
