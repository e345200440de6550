import { router } from 'expo-router';
import Footprints from '@lucide/icons/icons/footprints';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { useServices } from '../services';

export function ResumeWalkButton() {
  const { walk } = useServices();
  const { formatMessage } = useTranslator();

  function resumeWalk(): void {
    void walk.resumeWalk();
    router.navigate('/walk');
  }

  return <Button icon={Footprints} label={formatMessage('walk.resume')} onPress={resumeWalk} />;
}
