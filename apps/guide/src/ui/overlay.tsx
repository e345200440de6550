import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ModalLayer } from './modal-layer';
import { SPACING, useTheme } from './theme';

/** The ids of mounted overlays, oldest first. Only the first shows, and the others wait. */
const useOverlayQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayProps {
  label: string;
  justifyContent: ViewStyle['justifyContent'];
  onClose(): void;
  children: ReactNode;
}

/** A modal layer that keeps focus inside it. The scrim, Escape and Android's Back close it. */
export function Overlay({ label, justifyContent, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const id = useId();
  const isFirst = useOverlayQueue(({ ids }) => ids[0] === id);

  useLayoutEffect(() => {
    useOverlayQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayQueue.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);

  if (!isFirst) return null;
  const padding = {
    paddingTop: insets.top + SPACING.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[{ flex: 1, justifyContent }, padding]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
    </ModalLayer>
  );
}
