import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalLayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Shows its children over the whole window, and keeps focus inside them. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
