import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { launchWalk } from '../../../../../test/support/walk-harness';
import { findLocationProblem } from './location-access';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  [50, 'good'],
  [51, 'weak'],
  [NaN, 'weak'],
])('a fix with accuracy %d gives the signal "%s"', async (acc, expected) => {
  const app = await launchWalk();
  await app.emitFix(100, 0, acc);
  expect(app.location.state.getState().signal).toBe(expected);
});

test('the signal returns to "searching" when fixes stop', async () => {
  const app = await launchWalk();
  await app.emitFix(100);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(app.location.state.getState().signal).toBe('searching');
});

test('a screen shares the watch of a walk, and releasing it does not stop the walk', async () => {
  const app = await launchWalk();
  const releaseWatch = app.location.retainWatch();
  releaseWatch();
  expect([app.ports.location.watchCount, app.ports.location.isWatching()]).toEqual([1, true]);
});

test.each([
  ['blocked', (location) => location.setPermission('blocked')],
  ['servicesOff', (location) => location.setServicesEnabled(false)],
])('the problem "%s" during a walk clears the fix', async (expected, changeAccess) => {
  const app = await launchWalk();
  await app.emitFix(100);
  changeAccess(app.ports.location);
  await vi.advanceTimersByTimeAsync(0);
  const { access, fix } = app.location.state.getState();
  expect([findLocationProblem(access), fix]).toEqual([expected, null]);
});

test('the watch starts when permission is granted outside the app', async () => {
  const { ports } = await launchWalk({ permission: 'blocked' });
  ports.location.setPermission('foreground');
  await vi.advanceTimersByTimeAsync(5000);
  expect(ports.location.isWatching()).toBe(true);
});
