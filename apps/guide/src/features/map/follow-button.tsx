import { isWithinBounds, type Bounds, type Position } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import LocateFixed from '@lucide/icons/icons/locate-fixed';
import { memo, useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { SPACING } from '../../ui/theme';
import { useServices } from '../services';
import { clampPosition } from './camera';
import { ControlButton, ControlGroup } from './control-button';
import type { CameraActions } from './use-map-camera';

interface FollowButtonProps {
  userPosition: Position;
  /** The area that the camera can reach. */
  bounds: Bounds;
  isFollowing: boolean;
  actions: CameraActions;
}

type FollowToggleProps = Omit<FollowButtonProps, 'userPosition'> & { positionRef: RefObject<Position> };

const FollowToggle = memo(function FollowToggle({
  positionRef,
  bounds,
  isFollowing,
  actions,
}: FollowToggleProps) {
  const { toasts } = useServices();
  const { formatMessage, formatDistance } = useTranslator();

  function toggleFollowing(): void {
    const userPosition = positionRef.current;
    if (isFollowing) {
      actions.stopFollowing();
    } else if (isWithinBounds(userPosition, bounds)) {
      actions.startFollowing(userPosition);
    } else {
      const distance = formatDistance(calculateDistanceM(userPosition, clampPosition(userPosition, bounds)));
      toasts.showToast(formatMessage('map.outside', { distance }));
    }
  }

  return (
    <View style={styles.corner}>
      <ControlGroup>
        <ControlButton
          icon={LocateFixed}
          label={formatMessage(isFollowing ? 'map.stopFollowing' : 'map.follow')}
          isActive={isFollowing}
          onPress={toggleFollowing}
        />
      </ControlGroup>
    </View>
  );
});

/** Turns follow-me on and off. It passes `userPosition` on in a ref, so that a fix does not redraw it. */
export function FollowButton({ userPosition, ...props }: FollowButtonProps) {
  const positionRef = useRef(userPosition);
  useLayoutEffect(() => {
    positionRef.current = userPosition;
  }, [userPosition]);
  return <FollowToggle positionRef={positionRef} {...props} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', bottom: SPACING.sm, right: SPACING.sm },
});
