import type { Camera } from '../../ports/camera';
import { CameraPreview } from './camera-preview';

export function createWebCamera(): Camera {
  return {
    Preview: CameraPreview,
    pickPhoto: () =>
      new Promise((resolve) => {
        // Safari fires no events on an input that is not in the document.
        const input = document.body.appendChild(document.createElement('input'));
        function finishPicking(): void {
          const file = input.files?.[0];
          input.remove();
          resolve(file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' });
        }
        Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
        input.addEventListener('change', finishPicking);
        input.addEventListener('cancel', finishPicking);
        input.click();
      }),
    // A browser keeps the page alive while its file chooser is open.
    recoverPickedPhoto: async () => ({ status: 'cancelled' }),
    discardPhoto: (uri) => URL.revokeObjectURL(uri),
    openSettings: null,
  };
}
