import { useState } from 'react';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { useServices } from '../services';

export function EraseProgressButton() {
  const { narration, toasts, visits, walk } = useServices();
  const { formatMessage } = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseProgress(): Promise<void> {
    await walk.eraseJourneys();
    await Promise.all([visits.eraseVisits(), narration.eraseHistory()]);
    toasts.showToast(formatMessage('settings.erase.done'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={formatMessage('settings.erase')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={formatMessage('settings.erase.title')}
          message={formatMessage('settings.erase.body')}
          confirmLabel={formatMessage('settings.erase.confirm')}
          isDestructive
          onConfirm={eraseProgress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
