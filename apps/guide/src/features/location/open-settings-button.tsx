import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { useServices } from '../services';
import { useTask } from '../toasts/use-task';

export function OpenSettingsButton({ target }: { target: 'permission' | 'services' }) {
  const { openSettings } = useServices().ports.location;
  const { formatMessage } = useTranslator();
  const { runTask } = useTask('location.settingsFailed');
  if (!openSettings) return null;
  return (
    <Button
      variant="secondary"
      label={formatMessage('common.openSettings')}
      onPress={() => runTask(() => openSettings(target))}
    />
  );
}
