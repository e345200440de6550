import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestPorts } from '../../../../test/support/test-ports';
import { launchWalk } from '../../../../test/support/walk-harness';
import { createServices } from './create-services';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('the app starts, and says so, when a store fails to load', async () => {
  const ports = createTestPorts();
  ports.device.readPreferences = () => Promise.reject(new Error('AccessibilityInfo is not available'));
  const { ready, toasts } = createServices(ports);
  await ready;
  expect(toasts.state.getState().toast.message).toMatch(/^Part of the app did not start/);
});

test('a full disk shows one toast a minute during a walk', async () => {
  const app = await launchWalk();
  const handleToast = vi.fn();
  app.toasts.state.subscribe(handleToast);
  app.ports.storage.beforeWrite = () => Promise.reject(new Error('The disk is full'));
  await app.standAt(100, { durationSec: 100 });
  expect(handleToast).toHaveBeenCalledTimes(2);
});
