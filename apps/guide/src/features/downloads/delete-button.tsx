import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslator } from '../../i18n/language-context';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';

interface DeleteButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  dialogTitle: string;
  dialogMessage: string;
  onConfirm(): void;
}

/** A button that asks for confirmation before it deletes. */
export function DeleteButton({ label, variant, dialogTitle, dialogMessage, onConfirm }: DeleteButtonProps) {
  const { formatMessage } = useTranslator();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon={Trash} label={label} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={dialogTitle}
          message={dialogMessage}
          confirmLabel={formatMessage('common.delete')}
          onConfirm={onConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
