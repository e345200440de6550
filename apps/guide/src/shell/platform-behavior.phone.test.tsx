import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from '../../../../test/support/render-app';
import { createSimulatedCamera } from '../../../../test/support/stand-ins/postcards';

const IS_IOS = Platform.OS === 'ios';

const findHostViews = (type) => screen.container.queryAll((view) => view.type === type);

beforeEach(() => void jest.useFakeTimers());

test('a sheet presents no view controller on iOS', async () => {
  await renderApp('/point/riverside-1');
  await screen.findByRole('button', { name: 'Mark as visited' });
  expect(findHostViews('Modal')).toHaveLength(IS_IOS ? 0 : 1);
});

test('only a drag from the edge goes back', async () => {
  await renderApp('/trail/riverside');
  expect(findHostViews('RNSScreen').at(-1)).toHaveProp('fullScreenSwipeEnabled', 'false');
});

test('the app makes room for the keyboard on Android', async () => {
  await renderApp('/');
  const [rootView] = screen.container.queryAll((view) => view.props.onLayout !== undefined);
  await fireEvent(rootView, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } });
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
  if (IS_IOS) expect(rootView).not.toHaveStyle({ paddingBottom: 300 });
  else expect(rootView).toHaveStyle({ paddingBottom: 300 });
});

test('the seek bar follows a finger that has drifted onto another view', async () => {
  const { narration } = await renderApp('/point/riverside-1');
  const slider = await screen.findByRole('slider');
  await fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });
  await fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 70, locationX: 10 } });
  await fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 160, locationX: 4 } });
  const { positionSec, durationSec } = narration.playback.getState();
  expect(positionSec / durationSec).toBe(0.5);
});

test('the Postcard Editor reports a picked photo that cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const camera = { ...createSimulatedCamera(), pickPhoto: () => Promise.reject(new Error('Read failed')) };
  await renderApp('/postcard/new', { ports: { camera } });
  await fireEvent.press(await screen.findByRole('button', { name: /photos/ }));
  expect(await screen.findByText(/Choose another/)).toBeOnTheScreen();
});
