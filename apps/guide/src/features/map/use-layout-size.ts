import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../ports/tile-map';

/** Measures a view. Until its first layout, `size` is the window's. */
export function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen has no size. Its map keeps the last one.
    if (width > 0 && height > 0) setMeasuredSize({ width, height });
  }
  return { size: measuredSize ?? windowSize, isMeasured: measuredSize !== null, onLayout };
}
