import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSimulatedLocation } from '../../../../../dev/stand-ins/location';
import { renderApp } from '../../../../../test/support/render-app';
import { getTestPosition } from '../../../../../test/support/trail-factory';

beforeEach(() => void jest.useFakeTimers());

async function renderExplore(location = createSimulatedLocation({ permission: 'foreground' })) {
  await renderApp('/explore', { ports: { location } });
  await screen.findByLabelText('Search places');
  return {
    moveTo: (eastM) => act(() => location.emitFix({ ...getTestPosition(eastM), t: Date.now(), acc: 10 })),
  };
}

const getRows = () => screen.queryAllByRole('button', { name: /^\d\. Bridge/ });

test('Nearby lists the places within 1 km, nearest first', async () => {
  const { moveTo } = await renderExplore();
  await moveTo(1100);
  const [first, second, third] = getRows();
  expect(first).toHaveAccessibleName(/Bridge 3, 700\sm/);
  expect(second).toHaveAccessibleName(/Bridge 2, 900\sm/);
  expect(third).toBeUndefined();
});

test('far from every place, Nearby says so and names the nearest', async () => {
  const { moveTo } = await renderExplore();
  await moveTo(5400);
  expect(screen.getByText(/no places within 1\.0\skm/)).toBeOnTheScreen();
  expect(getRows()[0]).toHaveAccessibleName(/Bridge 3, 5\.0\skm/);
});

test('without permission, a prompt replaces Nearby until the user allows location', async () => {
  await renderExplore(createSimulatedLocation());
  expect(screen.queryByText('Nearby')).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Allow location' }));
  expect(await screen.findByText('Nearby')).toBeOnTheScreen();
});

test('turning location services off removes Nearby and the dot, and shows a banner', async () => {
  const location = createSimulatedLocation({ permission: 'foreground' });
  const { moveTo } = await renderExplore(location);
  await moveTo(100);
  await act(async () => location.setServicesEnabled(false));
  expect(await screen.findByText('Location services are off')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your location')).toBeNull();
  expect(getRows()).toHaveLength(0);
});

test('a search result opens its sheet', async () => {
  await renderExplore();
  await fireEvent.changeText(screen.getByLabelText('Search places'), 'pont 2');
  await screen.findByText('2 places found');
  await fireEvent.press(getRows()[0]);
  expect(await screen.findByRole('button', { name: 'Go to trail' })).toBeOnTheScreen();
});

test('a search with no results says what to try', async () => {
  await renderExplore();
  await fireEvent.changeText(screen.getByLabelText('Search places'), 'zeppelin');
  expect(await screen.findByText(/^Try fewer or shorter words/)).toBeOnTheScreen();
});
