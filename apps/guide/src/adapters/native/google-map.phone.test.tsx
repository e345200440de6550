import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import { nativeMap, resetNativeMap } from '../../../../../test/support/doubles/react-native-maps';
import { createNativeTileMap } from './tile-map';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../../test/support/doubles/react-native-maps'),
);
jest.mock('expo-constants', () => ({ expoConfig: null }));

const position = { lat: 51.63, lng: -3.93 };
const coordinate = { latitude: 51.63, longitude: -3.93 };
const closeCamera = { centre: position, zoom: 17 };
const pin = {
  key: 'pin',
  appearanceKey: 'unvisited',
  position,
  label: 'Bridge',
  graphic: <View testID="pin" />,
  isOnScreen: true,
};

const getMap = () => screen.getByTestId('google-map');
const getPin = () => screen.getByRole('button', { name: 'Bridge' });

async function renderMap(overrides = {}) {
  const GoogleMap = await createNativeTileMap().loadComponent();
  const props = {
    mode: 'street',
    camera: { centre: position, zoom: 15 },
    limits: { minZoom: 3 },
    isCameraAnimated: true,
    lines: [],
    markers: [pin],
    userLocation: null,
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onTilesLoad: jest.fn(),
    ...overrides,
  };
  await render(<GoogleMap {...props} />);
  return { ...props, updateProps: (changes) => screen.rerender(<GoogleMap {...props} {...changes} />) };
}

async function moveNativeCamera({ isGesture }) {
  await fireEvent(getMap(), 'regionChangeStart', {}, { isGesture });
  nativeMap.camera = { center: { latitude: 51.7, longitude: -3.9 }, zoom: 12.5 };
  await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture });
}

async function drawPin() {
  await fireEvent(screen.getByTestId('pin').parent, 'layout');
  await act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeMap();
});
afterEach(() => jest.useRealTimers());

test.each([
  { hasGoogleMapsKey: undefined, platforms: [] },
  { hasGoogleMapsKey: { ios: true, android: false }, platforms: ['ios'] },
  { hasGoogleMapsKey: { ios: false, android: true }, platforms: ['android'] },
])('is configured only on the platforms with a key: $platforms', ({ hasGoogleMapsKey, platforms }) => {
  Constants.expoConfig = { extra: { hasGoogleMapsKey } };
  expect(createNativeTileMap().isConfigured()).toBe(platforms.includes(Platform.OS));
});

test.each([
  ['satellite', 'satellite'],
  ['street', 'standard'],
])('%s mode is the Google map type %s', async (mode, mapType) => {
  await renderMap({ mode });
  expect(getMap().props).toMatchObject({ provider: 'google', mapType });
});

test('tiles count as loaded on onMapLoaded and not on onMapReady', async () => {
  const { onTilesLoad } = await renderMap();
  await fireEvent(getMap(), 'mapReady');
  expect(onTilesLoad).not.toHaveBeenCalled();
  await fireEvent(getMap(), 'mapLoaded');
  expect(onTilesLoad).toHaveBeenCalled();
});

test('draws the dot and its accuracy without the location layer, which would prompt on iOS', async () => {
  await renderMap({ userLocation: { position, accuracyM: 12, label: 'Your location', graphic: <View /> } });
  expect(screen.getByLabelText('Your location')).toHaveProp('coordinate', coordinate);
  expect(screen.getByTestId('google-circle')).toHaveProp('radius', 12);
  expect(getMap()).not.toHaveProp('showsUserLocation');
});

test('a press reaches the marker', async () => {
  const onPress = jest.fn();
  await renderMap({ markers: [{ ...pin, onPress }] });
  await fireEvent.press(getPin());
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a marker stops tracking its view once it is drawn', async () => {
  await renderMap();
  await drawPin();
  expect(getPin()).toHaveProp('tracksViewChanges', false);
});

test('a marker is drawn again when its appearance changes', async () => {
  const { updateProps } = await renderMap();
  await drawPin();
  await updateProps({ markers: [{ ...pin, appearanceKey: 'visited' }] });
  expect(getPin()).toHaveProp('tracksViewChanges', true);
});

test('a camera change waits until the map is ready', async () => {
  const { updateProps } = await renderMap();
  await updateProps({ camera: closeCamera });
  await fireEvent(getMap(), 'mapReady');
  expect(nativeMap.camera).toMatchObject({ center: coordinate, zoom: 17 });
});

test('the camera jumps when it must not animate', async () => {
  const { updateProps } = await renderMap({ isCameraAnimated: false });
  await fireEvent(getMap(), 'mapReady');
  await updateProps({ camera: closeCamera });
  expect(nativeMap.commands).toEqual(['setCamera']);
});

test('reports the camera after a gesture', async () => {
  const { onCameraChange } = await renderMap();
  await moveNativeCamera({ isGesture: true });
  expect(onCameraChange).toHaveBeenCalledWith({ centre: { lat: 51.7, lng: -3.9 }, zoom: 12.5 });
});

test('a reported camera is not sent back to the map', async () => {
  const { onCameraChange, updateProps } = await renderMap();
  await fireEvent(getMap(), 'mapReady');
  await moveNativeCamera({ isGesture: true });
  await updateProps({ camera: onCameraChange.mock.lastCall[0] });
  expect(nativeMap.commands).toEqual([]);
});

test('a move by the app is not a gesture, so following continues', async () => {
  const { onGestureStart } = await renderMap();
  await moveNativeCamera({ isGesture: false });
  expect(onGestureStart).not.toHaveBeenCalled();
});
