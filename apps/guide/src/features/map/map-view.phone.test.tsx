import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSimulatedLocation } from '../../../../../dev/stand-ins/location';
import { renderApp } from '../../../../../test/support/render-app';
import { buildTrail, getTestPosition } from '../../../../../test/support/trail-factory';
import { createNativeTileMap } from '../../adapters/native/tile-map';

jest.mock('react-native-maps', () =>
  jest.requireActual('../../../../../test/support/doubles/react-native-maps'),
);

const TILE_FAILURE = 'This map is not loading.';
const mappedTrail = buildTrail({
  offlineMapImage: 'map.png',
  offlineMapBounds: { n: 51.64, s: 51.62, e: -3.91, w: -3.94 },
});
const googleMapWithKey = { ...createNativeTileMap(), isConfigured: () => true };

const getButton = (name) => screen.getByRole('button', { name });
const queryPins = () => screen.queryAllByRole('button', { name: /^Place \d/ });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderMap({ mapMode = 'offline', tileMap = googleMapWithKey, trail = mappedTrail } = {}) {
  const location = createSimulatedLocation({ permission: 'foreground' });
  const services = await renderApp('/explore', {
    ports: { location, tileMap },
    settings: { mapMode },
    content: { trails: [trail] },
  });
  await fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  const moveTo = (eastM) =>
    act(() => location.emitFix({ ...getTestPosition(eastM), t: Date.now(), acc: 10 }));
  return { ...services, moveTo };
}

beforeEach(() => void jest.useFakeTimers());

test('a pin’s label says that it is visited', async () => {
  const { visits } = await renderMap();
  await act(() => visits.recordVisit(mappedTrail.points[1], 'manual'));
  expect(getButton('Place 2: Bridge 2, visited')).toBeOnTheScreen();
});

test('a cluster of points at one position opens into separate pins', async () => {
  await renderMap({ trail: buildTrail({ pointCount: 6, spacingM: 0 }), mapMode: 'street' });
  await fireEvent.press(getButton('Zoom out'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Zoom in to 6 places' }));
  expect(queryPins()).toHaveLength(6);
});

test.each(['offline', 'street'])(
  'in %s mode a fix renders the dot, and no pin or control',
  async (mapMode) => {
    const { moveTo } = await renderMap({ mapMode });
    await moveTo(100);
    await advanceTime(1000);
    const labels = ['Your location', /^Place 1/, 'Zoom in', 'Follow my location', /^Map type/];
    const readProps = () => labels.map((label) => screen.getByLabelText(label).props);
    const propsBefore = readProps();

    await moveTo(110);

    const propsAfter = readProps();
    expect(labels.filter((_label, index) => propsAfter[index] !== propsBefore[index])).toEqual([
      'Your location',
    ]);
  },
);

test('without an API key, no Google map is mounted and the modes say why', async () => {
  await renderMap({ mapMode: 'satellite', tileMap: createNativeTileMap() });
  expect(screen.queryByTestId('google-map')).toBeNull();
  await fireEvent.press(getButton('Map type: Offline'));
  expect(screen.getByRole('radio', { name: 'Satellite. Not provided with this guide' })).toBeDisabled();
});

test('tiles that never load leave the pins and the dot, and Offline is offered after 10 s', async () => {
  const { moveTo } = await renderMap({ mapMode: 'satellite' });
  await moveTo(100);
  await advanceTime(10_000);
  expect(queryPins()).toHaveLength(3);
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();

  await fireEvent.press(getButton('Use the offline map'));

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.queryByText(TILE_FAILURE)).toBeNull();
});

test('tiles that load late clear the notice', async () => {
  await renderMap({ mapMode: 'street' });
  await advanceTime(10_000);
  await fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
  expect(screen.queryByText(TILE_FAILURE)).toBeNull();
});

test('the pins show if the code of the tile map cannot be loaded', async () => {
  const tileMap = { ...googleMapWithKey, loadComponent: () => Promise.reject(new Error('Network error')) };
  await renderMap({ mapMode: 'street', tileMap });
  expect(await screen.findByText(TILE_FAILURE)).toBeOnTheScreen();
  expect(queryPins()).toHaveLength(3);
});

test('the chosen mode returns with the connection', async () => {
  const { ports } = await renderMap({ mapMode: 'street' });
  await act(async () => ports.network.setOnline(false));
  expect(getButton('Map type: Offline')).toBeOnTheScreen();
  await act(async () => ports.network.setOnline(true));
  expect(getButton('Map type: Street')).toBeOnTheScreen();
});
