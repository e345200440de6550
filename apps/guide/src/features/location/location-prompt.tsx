import LocateOff from '@lucide/icons/icons/locate-off';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useServices } from '../services';
import { findLocationProblem } from './location-access';
import { OpenSettingsButton } from './open-settings-button';

const MESSAGE_KEYS = {
  notGranted: ['location.denied.title', 'location.denied.body'],
  blocked: ['location.denied.title', 'location.blocked.body'],
  blockedInBrowser: ['location.denied.title', 'location.blocked.browserBody'],
  servicesOff: ['location.servicesOff.title', 'location.servicesOff.body'],
  approximate: ['location.approximate.title', 'location.approximate.body'],
} as const;

/** Says why location is unavailable or too coarse, and offers the fix. Renders nothing when it works. */
export function LocationPrompt() {
  const { location, ports } = useServices();
  const { formatMessage } = useTranslator();
  const problem = useStore(location.state, ({ access }) => findLocationProblem(access));
  if (!problem) return null;

  const isBlockedInBrowser = problem === 'blocked' && !ports.location.openSettings;
  const [titleKey, bodyKey] = MESSAGE_KEYS[isBlockedInBrowser ? 'blockedInBrowser' : problem];
  return (
    <Banner tone="warning" icon={LocateOff} title={formatMessage(titleKey)} message={formatMessage(bodyKey)}>
      {problem === 'notGranted' || isBlockedInBrowser ? (
        <Button
          variant="secondary"
          label={formatMessage('location.allow')}
          onPress={() => location.requestPermission('foreground')}
        />
      ) : (
        <OpenSettingsButton target={problem === 'servicesOff' ? 'services' : 'permission'} />
      )}
    </Banner>
  );
}
