import { getAssetDirectory } from '@trails/content';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MapSurfaceProps } from '../../../ports/tile-map';
import { useTheme } from '../../../ui/theme';
import type { MapImage } from '../map-content';
import { GestureArea } from './gesture-area';
import { ImageLayer } from './image-layer';
import { LineLayer } from './line-layer';
import { createLiveCamera } from './live-camera';
import { MarkerLayer } from './marker-layer';
import { UserLocationLayer } from './user-location-layer';

interface ImageMapProps extends MapSurfaceProps {
  /** In drawing order, from the bottom. */
  images?: MapImage[];
  isInteractive?: boolean;
}

/** A map of georeferenced images, drawn with ordinary views on every platform. */
export function ImageMap({ images = [], isInteractive = true, ...surface }: ImageMapProps) {
  const { camera: targetCamera, isCameraAnimated, userLocation } = surface;
  const { reduceMotion } = useTheme();
  const [liveCamera] = useState(() => createLiveCamera(targetCamera));
  const camera = useStore(liveCamera.state);

  useLayoutEffect(() => {
    if (isCameraAnimated) liveCamera.animateTo(targetCamera);
    else liveCamera.jumpTo(targetCamera);
    return liveCamera.stopAnimation;
  }, [liveCamera, targetCamera, isCameraAnimated]);

  const layers = (
    <>
      {images.map((image, index) => (
        <ImageLayer
          key={getAssetDirectory(image.owner)}
          image={image}
          camera={camera}
          isFaded={index < images.length - 1}
        />
      ))}
      <LineLayer lines={surface.lines} camera={camera} size={surface.size} />
      <MarkerLayer markers={surface.markers} camera={camera} />
      {userLocation && <UserLocationLayer location={userLocation} camera={camera} />}
    </>
  );
  if (!isInteractive) return layers;
  return (
    <GestureArea
      liveCamera={liveCamera}
      limits={surface.limits}
      hasInertia={!reduceMotion}
      onGestureStart={surface.onGestureStart}
      onCameraChange={surface.onCameraChange}
    >
      {layers}
    </GestureArea>
  );
}
