import { useTranslator } from '../../i18n/language-context';
import { SwitchRow } from '../../ui/switch-row';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';

export function AnalyticsSetting() {
  const { analytics } = useServices();
  const { formatMessage } = useTranslator();
  return (
    <SwitchRow
      label={formatMessage('settings.analytics')}
      description={formatMessage('settings.analytics.description')}
      value={useSetting('analyticsOn')}
      onChange={analytics.setEnabled}
    />
  );
}
