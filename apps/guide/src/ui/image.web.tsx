import { Asset } from 'expo-asset';
import type { ImageProps } from './image';

export function Image({ source, contentFit = 'cover', onError }: ImageProps) {
  return (
    <img
      src={typeof source === 'object' ? source.uri : Asset.fromModule(source).uri}
      alt=""
      loading="lazy"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: contentFit }}
    />
  );
}
