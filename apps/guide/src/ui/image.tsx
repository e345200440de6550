import { Image as ExpoImage } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface ImageProps {
  /** A bundled image or a URI. */
  source: number | { uri: string };
  contentFit?: 'cover' | 'contain' | 'fill';
  /** Keeps the image out of the disk cache, so that deleting its file leaves no copy. */
  isPrivate?: boolean;
  onError?(): void;
}

/** A decorative image that fills its parent. */
export function Image({ isPrivate = false, ...props }: ImageProps) {
  return <ExpoImage {...props} cachePolicy={isPrivate ? 'none' : 'disk'} style={StyleSheet.absoluteFill} />;
}
