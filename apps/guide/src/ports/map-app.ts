import type { Position } from '@trails/content';

export interface MapApp {
  /** Opens the device's map app with directions from the user's location. */
  openDirections(destination: Position): Promise<void>;
}
