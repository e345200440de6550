import CameraOff from '@lucide/icons/icons/camera-off';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useServices } from '../services';
import type { PhotoSource } from './use-photo-source';

/** Offers the photo library in place of the camera, and the system's settings if that is denied too. */
export function CameraUnavailable({ source }: { source: PhotoSource }) {
  const { openSettings } = useServices().ports.camera;
  const { formatMessage } = useTranslator();
  const { isLibraryDenied } = source;
  return (
    <EmptyState
      icon={CameraOff}
      title={formatMessage(isLibraryDenied ? 'postcards.noAccess' : 'postcards.noCamera')}
      message={formatMessage(isLibraryDenied ? 'postcards.noAccess.body' : 'postcards.noCamera.body')}
    >
      <Button
        variant={isLibraryDenied ? 'secondary' : 'primary'}
        label={formatMessage('postcards.pick')}
        onPress={source.pickPhoto}
      />
      {openSettings && (
        <Button
          variant={isLibraryDenied ? 'primary' : 'secondary'}
          label={formatMessage('common.openSettings')}
          onPress={openSettings}
        />
      )}
      <Button variant="quiet" label={formatMessage('common.retry')} onPress={source.restartCamera} />
    </EmptyState>
  );
}
