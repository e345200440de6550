import { useState } from 'react';
import { useTranslator } from '../../i18n/language-context';
import { ConfirmDialog } from '../../ui/dialog';
import { SwitchRow } from '../../ui/switch-row';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { BackgroundTrackingNotice } from './background-tracking-notice';

export function BackgroundTrackingSetting() {
  const { location, settings, walk } = useServices();
  const { formatMessage } = useTranslator();
  const isEnabled = useSetting('backgroundTracking');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  if (!location.supportsBackground) return <BackgroundTrackingNotice />;

  return (
    <>
      <SwitchRow
        label={formatMessage('walk.background.label')}
        description={formatMessage('walk.background.description')}
        value={isEnabled}
        onChange={(value) =>
          value ? setIsWarningOpen(true) : settings.updateSettings({ backgroundTracking: false })
        }
      />
      {isEnabled && <BackgroundTrackingNotice />}
      {isWarningOpen && (
        <ConfirmDialog
          title={formatMessage('onboarding.battery')}
          message={formatMessage('walk.background.batteryWarning')}
          confirmLabel={formatMessage('walk.background.enable')}
          onConfirm={walk.enableBackgroundTracking}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
