import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import { shareSheet } from '../../../../../test/support/doubles/expo-sharing';
import { createNativePostcardImages } from './postcard-images';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-file-system'),
);
jest.mock('expo-sharing', () => jest.requireActual('../../../../../test/support/doubles/expo-sharing'));
jest.mock('react-native-view-shot', () =>
  jest.requireActual('../../../../../test/support/doubles/react-native-view-shot'),
);

const FILE_PATH = 'postcards/first.jpg';
const SAVED_URI = `file:///container/documents/${FILE_PATH}`;
const COMPOSITION = {
  photoUri: 'file:///cache/photo.jpg',
  frameSource: { uri: 'file:///frames/poster.png' },
  plateColor: null,
  textColor: '#000000',
  lines: [{ text: 'Canal day', fontFamily: 'Besley', fontSize: 75, centerY: 1190 }],
};

const images = createNativePostcardImages();
const getLayers = () => screen.getAllByTestId('postcard-layer');

async function renderCanvas(pixelRatio = 3) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const props = { ref: createRef(), width: 300, onStatusChange: jest.fn() };
  await render(<images.Canvas composition={COMPOSITION} {...props} />);
  return props;
}

async function loadLayers() {
  for (const layer of getLayers()) await fireEvent(layer, 'load');
}

/** Returns the view-shot double's description of the saved file. */
async function savePostcard(pixelRatio?: number) {
  const { ref } = await renderCanvas(pixelRatio);
  await loadLayers();
  await images.saveImage(await ref.current.captureJpeg(), FILE_PATH);
  return JSON.parse(fileSystem.files.get(SAVED_URI));
}

beforeEach(() => fileSystem.reset());

describe('Canvas', () => {
  test.each([2, 2.625, 3, 3.5])(
    'captures an unscaled 1080×1350 JPEG at pixel ratio %d',
    async (pixelRatio) => {
      expect(await savePostcard(pixelRatio)).toEqual({
        format: 'jpg',
        width: 1080,
        height: 1350,
        drawnWidth: 1080,
        isOpaque: true,
      });
    },
  );

  test('is ready only once the photo and the frame have loaded', async () => {
    const { onStatusChange } = await renderCanvas();
    const [photo, frame] = getLayers();
    await fireEvent(frame, 'load');
    expect(onStatusChange).toHaveBeenLastCalledWith('loading');
    await fireEvent(photo, 'load');
    expect(onStatusChange).toHaveBeenLastCalledWith('ready');
  });

  test('is loading again after a change of frame', async () => {
    const props = await renderCanvas();
    await loadLayers();
    const composition = { ...COMPOSITION, frameSource: { uri: 'file:///frames/copper.png' } };
    await screen.rerender(<images.Canvas composition={composition} {...props} />);
    expect(props.onStatusChange).toHaveBeenLastCalledWith('loading');
  });

  test('reports a photo that cannot be decoded', async () => {
    const { onStatusChange } = await renderCanvas();
    await fireEvent(getLayers()[0], 'error');
    expect(onStatusChange).toHaveBeenLastCalledWith('failed');
  });

  test("sizes the caption in postcard pixels, whatever the system's text size", async () => {
    await renderCanvas(3);
    expect(screen.getByText('Canal day')).toHaveStyle({ fontSize: 25 });
    expect(screen.getByText('Canal day')).toHaveProp('allowFontScaling', false);
  });
});

test('saveImage leaves no temporary file', async () => {
  await savePostcard();
  expect([...fileSystem.files.keys()]).toEqual([SAVED_URI]);
});

test('resolveImageUri follows the container, which an iOS update moves', async () => {
  await savePostcard();
  fileSystem.documentUri = 'file:///moved/documents';
  expect(await images.resolveImageUri(FILE_PATH)).toBe(`file:///moved/documents/${FILE_PATH}`);
});

test('deleteImage deletes the file', async () => {
  await savePostcard();
  await images.deleteImage(FILE_PATH);
  expect(fileSystem.files.size).toBe(0);
});

test('deleteImage tolerates a missing file', async () => {
  await expect(images.deleteImage(FILE_PATH)).resolves.toBeUndefined();
});

test("shareImage shares the file as a JPEG, with an anchor for an iPad's popover", async () => {
  await savePostcard();
  await images.shareImage(FILE_PATH);
  expect(shareSheet.lastRequest).toMatchObject({
    uri: SAVED_URI,
    mimeType: 'image/jpeg',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});
