import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { cameraPermission } from '../../../../../test/support/doubles/expo-camera';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import { imagePicker, PICKED_PHOTO_URI } from '../../../../../test/support/doubles/expo-image-picker';
import { createNativeCamera } from './camera';

jest.mock('expo-camera', () => jest.requireActual('../../../../../test/support/doubles/expo-camera'));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-file-system'),
);
jest.mock('expo-image-picker', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-image-picker'),
);

const camera = createNativeCamera();

beforeEach(() => {
  cameraPermission.isGranted = true;
  fileSystem.reset();
  imagePicker.reset();
});

describe('Preview', () => {
  async function renderPreview() {
    const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
    await render(<camera.Preview facing="front" {...props} />);
    return props;
  }

  test('is ready only once the camera has started', async () => {
    const { onReady } = await renderPreview();
    expect(onReady).not.toHaveBeenCalled();
    await fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('takes an upright, unmirrored selfie', async () => {
    const { ref } = await renderPreview();
    await fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
    const photo = JSON.parse(fileSystem.files.get(await ref.current.takePhoto()));
    expect(photo).toEqual({ facing: 'front', isMirrored: false, isUpright: true });
  });

  test('mounts no camera if permission is denied', async () => {
    cameraPermission.isGranted = false;
    const { onUnavailable } = await renderPreview();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('reports a camera that fails to start', async () => {
    const { onUnavailable } = await renderPreview();
    await fireEvent(screen.getByTestId('camera-view'), 'mountError');
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('pickPhoto', () => {
  test('works without camera permission', async () => {
    cameraPermission.isGranted = false;
    expect(await camera.pickPhoto()).toEqual({ status: 'picked', uri: PICKED_PHOTO_URI });
  });

  test('reports a cancellation', async () => {
    imagePicker.isCancelled = true;
    expect(await camera.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  test('reports a picker that cannot open as denied', async () => {
    imagePicker.errorCode = 'ERR_UNEXPECTED';
    expect(await camera.pickPhoto()).toEqual({ status: 'denied' });
  });

  test.each(['ERR_FAILED_TO_READ_IMAGE', 'ERR_FAILED_TO_WRITE_FILE'])('rejects on %s', async (errorCode) => {
    imagePicker.errorCode = errorCode;
    await expect(camera.pickPhoto()).rejects.toThrow(errorCode);
  });
});

describe('recoverPickedPhoto', () => {
  test('returns the photo that was picked while Android recreated the activity', async () => {
    imagePicker.pendingResult = { canceled: false, assets: [{ uri: PICKED_PHOTO_URI }] };
    expect(await camera.recoverPickedPhoto()).toEqual({ status: 'picked', uri: PICKED_PHOTO_URI });
  });

  test.each([null, { code: 'ERR_FAILED_TO_READ_FILE' }])('ignores the pending result %j', async (result) => {
    imagePicker.pendingResult = result;
    expect(await camera.recoverPickedPhoto()).toEqual({ status: 'cancelled' });
  });
});

describe('discardPhoto', () => {
  test('deletes the copy that holds the EXIF position', async () => {
    camera.discardPhoto((await camera.pickPhoto()).uri);
    expect(fileSystem.files.size).toBe(0);
  });

  test('tolerates a file that the system has purged', () => {
    expect(() => camera.discardPhoto(PICKED_PHOTO_URI)).not.toThrow();
  });
});
