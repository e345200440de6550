import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ScreenOffset } from '../camera';
import { createGestureController, type GestureOptions } from './gesture-controller';
import type { LiveCamera } from './live-camera';
import { useBrowserGestures } from './use-browser-gestures';

interface GestureAreaProps extends GestureOptions {
  liveCamera: LiveCamera;
  children: ReactNode;
}

function readTouches({ nativeEvent }: GestureResponderEvent): ScreenOffset[] {
  return Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({ x: pageX, y: pageY }));
}

/** Moves `liveCamera` with the user's gestures. A tap on a pin reaches the pin, and a drag from it pans. */
export function GestureArea({ liveCamera, children, ...options }: GestureAreaProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [controller] = useState(() => createGestureController(liveCamera));

  useBrowserGestures(viewRef, (focus, zoomChange) => controller.zoomAt(focus, zoomChange, options));

  /** Sees every touch before a pin does. Returns true to take it from the pin. */
  function captureTouchStart(event: GestureResponderEvent): boolean {
    const touches = readTouches(event);
    const isFirstContact = touches.length === event.nativeEvent.changedTouches.length;
    if (!isFirstContact) return true;
    controller.startTouch(touches, event.nativeEvent.timestamp);
    viewRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      controller.setViewportCentre({ x: pageX + width / 2, y: pageY + height / 2 });
    });
    return touches.length > 1;
  }

  const updateTouch = (event: GestureResponderEvent) =>
    controller.moveTouch(readTouches(event), event.nativeEvent.timestamp, options);
  const endTouch = (event: GestureResponderEvent) =>
    controller.endTouch(event.nativeEvent.timestamp, options);

  return (
    <View
      ref={viewRef}
      onStartShouldSetResponderCapture={captureTouchStart}
      onStartShouldSetResponder={() => true}
      onMoveShouldSetResponderCapture={(event) => controller.exceedsTapSlop(readTouches(event))}
      // Returning true stops an enclosing Android ScrollView from taking the drag.
      onResponderGrant={() => true}
      onResponderStart={updateTouch}
      onResponderMove={updateTouch}
      onResponderEnd={updateTouch}
      onResponderTerminationRequest={() => false}
      onResponderRelease={endTouch}
      onResponderTerminate={endTouch}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
