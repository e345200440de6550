import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSimulatedLocation } from '../../../../../dev/stand-ins/location';
import { renderApp } from '../../../../../test/support/render-app';
import { buildTrail, getTestPosition } from '../../../../../test/support/trail-factory';

const BATTERY_WARNING = /can drain your battery/;

beforeEach(() => void jest.useFakeTimers());

/** Presses the last match, which is the one in a dialog if there is one. */
async function pressControl(name, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function renderWalk(trail = buildTrail()) {
  const location = createSimulatedLocation({ permission: 'foreground' });
  location.openSettings = jest.fn(async () => undefined);
  const services = await renderApp('/', { ports: { location } });
  await act(() => services.walk.startWalk(trail));
  await pressControl('Resume walk');
  await screen.findByText('Searching for GPS');
  return services;
}

/** Walks east from the first point at 1 m/s, with a fix every 5 s. */
async function walkEast({ ports }, distanceM) {
  await act(async () => {
    for (let eastM = 0; eastM <= distanceM; eastM += 5) {
      await ports.location.emitFix({ ...getTestPosition(eastM), t: Date.now(), acc: 8 });
      await jest.advanceTimersByTimeAsync(5000);
    }
  });
  await pressControl('Close');
}

test('Start walk offers background tracking in one tap', async () => {
  const { ports } = await renderApp('/trail/riverside');
  await pressControl('Start walk');
  expect(screen.getByText(BATTERY_WARNING)).toBeOnTheScreen();
  await pressControl('Turn on background tracking');
  await pressControl('Start walk');
  expect(await screen.findByText('Works in your pocket')).toBeOnTheScreen();
  expect(ports.location.backgroundNotification.title).toBe('Riverside');
});

test('starting another trail asks first, and Cancel keeps the unfinished walk', async () => {
  const { walk } = await renderWalk(buildTrail({ id: 'canal' }));
  await act(async () => router.push('/trail/riverside'));
  await pressControl('Start walk');
  expect(screen.getByText('End your other walk?')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(walk.state.getState().journey.trailId).toBe('canal');
});

test('the battery warning shows each time background tracking is turned on', async () => {
  const { settings } = await renderApp('/settings');
  await pressControl('Background tracking', 'switch');
  await pressControl('Turn on background tracking');
  expect(settings.state.getState().backgroundTracking).toBe(true);
  await pressControl('Background tracking', 'switch');
  await pressControl('Background tracking', 'switch');
  expect(screen.getByText(BATTERY_WARNING)).toBeOnTheScreen();
});

test('Directions to the start opens the map app at the start of the route', async () => {
  const { ports } = await renderApp('/trail/riverside');
  await pressControl('Directions to the start');
  expect(ports.mapApp.destinations).toEqual([getTestPosition(0)]);
});

test("the strip shows the distance, direction and publisher's directions to the next point", async () => {
  const trail = buildTrail();
  trail.points[0].directions = { en: 'Follow the river.' };
  await walkEast(await renderWalk(trail), 60);
  expect(screen.getByText('140 m east')).toBeOnTheScreen();
  expect(screen.getByText('Follow the river.')).toBeOnTheScreen();
});

test.each([
  ['Location services are off', 'services', (location) => location.setServicesEnabled(false)],
  ['Turn on precise location', 'permission', (location) => location.setPrecise(false)],
  ['The guide cannot see your location', 'permission', (location) => location.setPermission('blocked')],
])('"%s" leads to the %s settings', async (title, target, changeAccess) => {
  const { ports } = await renderWalk();
  await act(async () => changeAccess(ports.location));
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressControl('Open system settings');
  expect(ports.location.openSettings).toHaveBeenCalledWith(target);
});

test('the summary shows distance, time, visits and missed points', async () => {
  await walkEast(await renderWalk(), 120);
  await pressControl('End walk');
  await pressControl('End walk');
  for (const text of ['120 m', '2 min', '1 of 3', 'Bridge 2', 'Bridge 3']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
