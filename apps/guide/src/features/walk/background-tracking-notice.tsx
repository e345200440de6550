import BatteryWarning from '@lucide/icons/icons/battery-exclamation-point';
import Smartphone from '@lucide/icons/icons/smartphone';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { hasPermission } from '../location/location-access';
import { OpenSettingsButton } from '../location/open-settings-button';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { useBackgroundStatus } from './use-walk';

/** True if the user has turned background tracking on and the system permits it. */
export function useIsBackgroundAllowed(): boolean {
  const isEnabled = useSetting('backgroundTracking');
  return useStore(
    useServices().location.state,
    ({ access }) => isEnabled && hasPermission(access, 'background'),
  );
}

/** Says why the screen must stay on, and offers background tracking. Renders nothing when that works. */
export function BackgroundTrackingNotice() {
  const { location, walk } = useServices();
  const { formatMessage } = useTranslator();
  const isEnabled = useSetting('backgroundTracking');
  const isAllowed = useIsBackgroundAllowed();
  const hasFailed = useBackgroundStatus() === 'failed';
  const title = formatMessage('walk.screenOn.title');

  if (!location.supportsBackground) {
    return <Banner icon={Smartphone} title={title} message={formatMessage('walk.screenOn.browserBody')} />;
  }
  if (!isEnabled) {
    return (
      <Banner
        icon={BatteryWarning}
        title={formatMessage('walk.background.offerTitle')}
        message={formatMessage('walk.background.batteryWarning')}
      >
        <Button
          variant="secondary"
          label={formatMessage('walk.background.enable')}
          onPress={walk.enableBackgroundTracking}
        />
      </Banner>
    );
  }
  if (isAllowed && !hasFailed) return null;
  return (
    <Banner
      tone="warning"
      icon={Smartphone}
      title={title}
      message={formatMessage(isAllowed ? 'walk.background.failed' : 'walk.background.needsPermission')}
    >
      <OpenSettingsButton target="permission" />
    </Banner>
  );
}
