import { expect, jest, test } from '@jest/globals';
import { AccessibilityInfo, Platform } from 'react-native';
import { createNativeDevice } from './device';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'fr', languageTag: 'fr-FR' },
    { languageCode: 'cy', languageTag: 'cy-GB' },
  ],
}));

test("lists the system's languages in order, without regions", async () => {
  expect((await createNativeDevice().readPreferences()).languageCodes).toEqual(['fr', 'cy']);
});

test("reads the platform's own contrast setting", async () => {
  // Each call resolves to false on the other platform.
  jest.spyOn(AccessibilityInfo, 'isDarkerSystemColorsEnabled').mockResolvedValue(Platform.OS === 'ios');
  jest.spyOn(AccessibilityInfo, 'isHighTextContrastEnabled').mockResolvedValue(Platform.OS === 'android');
  expect((await createNativeDevice().readPreferences()).highContrast).toBe(true);
});

test('reads the reduced motion setting', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  expect((await createNativeDevice().readPreferences()).reduceMotion).toBe(true);
});
