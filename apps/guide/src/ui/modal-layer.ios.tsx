import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalLayerProps } from './modal-layer';

/**
 * `Modal` presents a view controller. iOS refuses that while another modal, the photo picker or the share sheet
 * is open or closing, and React Native does not retry. This layer is an ordinary view in the window.
 */
export function ModalLayer({ children }: ModalLayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}
