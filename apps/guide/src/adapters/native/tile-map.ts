import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { TileMap } from '../../ports/tile-map';

export function createNativeTileMap(): TileMap {
  return {
    // Mounting a Google map in a build with no API key crashes the app.
    isConfigured: () => Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true,
    getCredit: () => ({}),
    loadComponent: async () => (await import('./google-map')).GoogleMap,
  };
}
