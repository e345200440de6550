import Flag from '@lucide/icons/icons/flag';
import Footprints from '@lucide/icons/icons/footprints';
import Pause from '@lucide/icons/icons/pause';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { SPACING } from '../../ui/theme';
import { useServices } from '../services';
import { useIsTracking } from './use-walk';

/** Pause or resume, and End walk, which asks first while points remain. */
export function WalkControls({ remainingCount }: { remainingCount: number }) {
  const { walk } = useServices();
  const { formatMessage } = useTranslator();
  const isTracking = useIsTracking();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        variant={isTracking ? 'secondary' : 'primary'}
        icon={isTracking ? Pause : Footprints}
        label={formatMessage(isTracking ? 'walk.pause' : 'walk.resume')}
        onPress={isTracking ? walk.pauseWalk : walk.resumeWalk}
        style={styles.button}
      />
      <Button
        variant={isTracking && remainingCount === 0 ? 'primary' : 'secondary'}
        icon={Flag}
        label={formatMessage('walk.end')}
        onPress={remainingCount === 0 ? walk.endWalk : () => setIsConfirmOpen(true)}
        style={styles.button}
      />
      {isConfirmOpen && (
        <ConfirmDialog
          title={formatMessage('walk.endConfirm.title')}
          message={formatMessage('walk.endConfirm.body', { count: remainingCount })}
          confirmLabel={formatMessage('walk.end')}
          cancelLabel={formatMessage('walk.endConfirm.cancel')}
          onConfirm={walk.endWalk}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
