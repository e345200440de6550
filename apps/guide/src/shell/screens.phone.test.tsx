import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/render-app';
import { createSimulatedCamera } from '../../../../test/support/stand-ins/postcards';
import { buildTrail, getTestPosition } from '../../../../test/support/trail-factory';
import { TOAST_DURATION_MS } from '../features/toasts/use-toast-lifetime';

async function pressControl(name, role = 'button') {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('the Language Picker and the Permissions Primer lead to Trails in Welsh', async () => {
  await renderApp('/', { settings: { onboardingStep: 'language' } });
  await pressControl('Cymraeg');
  await pressControl('Caniatáu wrth ddefnyddio');
  expect(await screen.findByText('Glan yr Afon')).toHaveProp('accessibilityLanguage', 'cy');
});

test('Trail Detail downloads its trail', async () => {
  await renderApp();
  await pressControl(/Riverside/);
  await pressControl(/Download for offline/);
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('the Waypoint Sheet marks a point visited by hand', async () => {
  const { visits } = await renderApp('/point/riverside-2');
  await pressControl('Mark as visited');
  expect(visits.state.getState().visits).toMatchObject([{ pointId: 'riverside-2', method: 'manual' }]);
});

test('closing the Waypoint Sheet does not prolong a toast', async () => {
  const { toasts } = await renderApp('/point/riverside-2');
  await screen.findByRole('button', { name: 'Close' });
  await act(() => toasts.showToast('Queued: Bridge 3'));
  await act(() => jest.advanceTimersByTime(TOAST_DURATION_MS / 2));
  await pressControl('Close');
  await act(() => jest.advanceTimersByTime(TOAST_DURATION_MS / 2));
  expect(screen.queryByText('Queued: Bridge 3')).toBeNull();
});

test('the whole transcript follows the language switch', async () => {
  await renderApp('/trail/riverside/transcript');
  await pressControl('Cymraeg');
  expect(screen.getByText('Hanes pont 3.')).toBeOnTheScreen();
});

test('the Audio Trail Player plays the next point', async () => {
  const { ports } = await renderApp('/trail/at-home/listen');
  await pressControl('Next place');
  expect(ports.audio.getPlayingUri()).toMatch(/at-home\/2\.en\.mp3$/);
});

test('Trail Walk counts an arrival in its summary', async () => {
  const { ports } = await renderApp('/trail/riverside');
  await pressControl('Start walk');
  await pressControl('Start walk');
  await screen.findByRole('button', { name: 'Pause walk' });
  for (const delayMs of [1000, 4000]) {
    await act(() => ports.location.emitFix({ ...getTestPosition(0), acc: 10, t: Date.now() + delayMs }));
  }
  await pressControl('Close');
  await pressControl('End walk');
  await pressControl('End walk');
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('Explore finds a point by its transcript', async () => {
  await renderApp('/explore', { content: { trails: [buildTrail()] } });
  await fireEvent.changeText(await screen.findByLabelText('Search places'), 'hanes pont 2');
  expect(await screen.findByText('1 place found')).toBeOnTheScreen();
});

test('Settings erases progress after a confirmation', async () => {
  const { visits, downloads } = await renderApp('/settings');
  await act(() => visits.recordVisit(downloads.getTrails()[0].points[0], 'gps'));
  await pressControl('Erase walks and progress');
  await pressControl('Erase');
  await screen.findByText('Walks and progress erased');
  expect(visits.state.getState().visits).toEqual([]);
});

test("About shows the publisher's accessibility statement", async () => {
  await renderApp('/settings', {
    content: { guide: { accessibilityStatement: { en: 'Every clip has a transcript.' } } },
  });
  await pressControl('About this guide');
  expect(await screen.findByText('Every clip has a transcript.')).toBeOnTheScreen();
});

describe('a saved postcard', () => {
  let ports;

  beforeEach(async () => {
    ({ ports } = await renderApp('/postcards'));
    for (const name of ['Make a postcard', 'Take photo', 'Save', /^Postcard, /]) await pressControl(name);
  });

  test('leaves no original photo behind', () => {
    expect(ports.camera.discardedUris).toEqual(['file:///cache/selfie.jpg']);
  });

  test('is shared', async () => {
    await pressControl('Share');
    expect(ports.postcardImages.sharedPaths).toEqual([expect.stringMatching(/^postcards\/.+\.jpg$/)]);
  });

  test('is deleted with its file', async () => {
    await pressControl('Delete');
    await pressControl('Delete postcard');
    await screen.findByText('No postcards yet');
    expect(ports.postcardImages.filePaths.size).toBe(0);
  });
});

test('the editor shares the postcard that it saves', async () => {
  const { ports } = await renderApp('/postcards');
  for (const name of ['Make a postcard', 'Take photo', 'Save and share']) await pressControl(name);
  await screen.findByRole('button', { name: /^Postcard, / });
  expect(ports.postcardImages.sharedPaths).toEqual([...ports.postcardImages.filePaths]);
});

test('a postcard that cannot be saved stays in the editor', async () => {
  const { ports } = await renderApp('/postcard/new');
  ports.postcardImages.saveImage = () => Promise.reject(new Error('The disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControl('Take photo');
  await pressControl('Save');
  expect(await screen.findByText(/The postcard could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('with the camera and photos both denied, the editor links to the system settings', async () => {
  const camera = Object.assign(createSimulatedCamera(), {
    isCameraDenied: true,
    pickResult: { status: 'denied' },
  });
  await renderApp('/postcard/new', { ports: { camera } });
  await screen.findByText('The camera is not available');
  await pressControl('Choose from photos');
  await screen.findByText('No access to the camera or photos');
  await pressControl('Open system settings');
  expect(camera.settingsOpenCount).toBe(1);
});
