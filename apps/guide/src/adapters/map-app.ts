import { Linking, Platform } from 'react-native';
import type { MapApp } from '../ports/map-app';

/** Both URLs open the installed map app, or its website. They carry the destination, never the user's position. */
export function createMapApp(): MapApp {
  return {
    async openDirections({ lat, lng }) {
      await Linking.openURL(
        Platform.OS === 'ios'
          ? `https://maps.apple.com/?daddr=${lat},${lng}`
          : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
      );
    },
  };
}
