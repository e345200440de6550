import { describe, expect, test } from 'vitest';
import { assertStoreSettings, readBuildSettings } from './build-settings';
import { createAppConfig } from './create-app-config';

const VALID_VARIABLES = {
  APP_ID: 'org.example.trails',
  EXPO_PUBLIC_SERVER_URL: 'https://trails.example.org',
};

const createConfig = (variables) => createAppConfig('.', readBuildSettings(variables));
const checkVariables = (variables) => assertStoreSettings(readBuildSettings(variables));

describe('assertStoreSettings', () => {
  test.each([' https://trails.example.org/ ', 'https://example.org:8443/guide'])(
    'accepts %j',
    (serverUrl) => {
      expect(() => checkVariables({ ...VALID_VARIABLES, EXPO_PUBLIC_SERVER_URL: serverUrl })).not.toThrow();
    },
  );

  test.each([
    '',
    'trails.example.org',
    'http://trails.example.org',
    'https://',
    'https://trails.example.org:port',
    'https://trails.example.org/?page=1',
    'https://user:secret@trails.example.org',
  ])('rejects the server URL %j', (serverUrl) => {
    expect(() => checkVariables({ ...VALID_VARIABLES, EXPO_PUBLIC_SERVER_URL: serverUrl })).toThrow(
      'EXPO_PUBLIC_SERVER_URL must be an https URL',
    );
  });

  test.each(['trails', 'org.my-town.trails', 'org.my_town.trails'])('rejects the app id %j', (appId) => {
    expect(() => checkVariables({ ...VALID_VARIABLES, APP_ID: appId })).toThrow('APP_ID must be');
  });

  test('lists every missing variable at once', () => {
    expect(() => checkVariables({})).toThrow(/EXPO_PUBLIC_SERVER_URL.*\nAPP_ID/);
  });
});

describe('createAppConfig', () => {
  test('reports a map key only for the platform that has one', () => {
    const { extra } = createConfig({ GOOGLE_MAPS_KEY_IOS: 'ios-key', GOOGLE_MAPS_KEY_ANDROID: ' ' });
    expect(extra).toEqual({ hasGoogleMapsKey: { ios: true, android: false } });
  });

  test.each(['https://example.org/guide', 'https://example.org:8443'])(
    'claims no links of %s',
    (serverUrl) => {
      const { android, ios } = createConfig({ EXPO_PUBLIC_SERVER_URL: serverUrl });
      expect(ios).not.toHaveProperty('associatedDomains');
      expect(android).not.toHaveProperty('intentFilters');
    },
  );

  test('omits native plugins and permission texts from a web build', () => {
    const { locales, plugins } = createConfig({ APP_WEB_ONLY: '1' });
    expect(plugins.map(([name]) => name)).toEqual(['expo-router']);
    expect(locales).toBeUndefined();
  });
});
