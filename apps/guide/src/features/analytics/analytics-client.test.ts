import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSimulatedNetwork } from '../../../../../dev/stand-ins/network';
import {
  createMemoryUsageCollector,
  createSimulatedDevice,
  createSimulatedLifecycle,
} from '../../../../../test/support/stand-ins/platform';
import { createMemoryStorage } from '../../../../../test/support/stand-ins/storage';
import { createSettingsStore } from '../settings/settings-store';
import { createDocuments } from '../storage/documents';
import { BATCH_DELAY_MS, createAnalyticsClient, MAX_QUEUED_EVENTS } from './analytics-client';

let analytics, settings, network, usageCollector, storage;

async function launchApp() {
  vi.clearAllTimers();
  network = createSimulatedNetwork();
  const ports = {
    device: createSimulatedDevice(),
    lifecycle: createSimulatedLifecycle(),
    network,
    usageCollector,
  };
  const documents = createDocuments({ storage, onSaveError: vi.fn() });
  settings = createSettingsStore({ ports, documents });
  analytics = createAnalyticsClient({ ports, documents, settings });
  await settings.load();
  await analytics.load();
}

async function collectEvents(delayMs = BATCH_DELAY_MS) {
  await vi.advanceTimersByTimeAsync(delayMs);
  return usageCollector.getEvents();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2027-03-01T14:37:12Z') });
  storage = createMemoryStorage();
  usageCollector = createMemoryUsageCollector();
  await launchApp();
  await settings.updateSettings({ onboardingStep: 'done', language: 'cy' });
});
afterEach(() => vi.useRealTimers());

test('an event carries the day and the language, and no time', async () => {
  analytics.capture('trail_opened', { trailId: 'riverside' });
  expect(await collectEvents()).toEqual([
    {
      id: expect.any(String),
      event: 'trail_opened',
      timestamp: '2027-03-01T00:00:00.000Z',
      properties: { trailId: 'riverside', language: 'cy' },
    },
  ]);
});

test('events are sent in one batch under the install id', async () => {
  analytics.capture('app_open', {});
  analytics.capture('postcard_saved', {});
  await collectEvents();
  expect(usageCollector.batches).toMatchObject([
    { distinct_id: settings.state.getState().installId, events: { length: 2 } },
  ]);
});

test('nothing is sent before the Permissions Primer is answered', async () => {
  await settings.updateSettings({ onboardingStep: 'permissions' });
  analytics.capture('app_open', {});
  expect(await collectEvents()).toEqual([]);
});

test('a failed batch is sent again once the collector recovers', async () => {
  usageCollector.isAvailable = false;
  analytics.capture('app_open', {});
  await collectEvents();
  usageCollector.isAvailable = true;
  expect(await collectEvents(2 * BATCH_DELAY_MS)).toHaveLength(1);
});

test.each([
  ['2027-03-07T23:00:00Z', 1],
  ['2027-03-08T15:00:00Z', 0],
])('after a restart at %s, %i queued event is sent', async (restartTime, expectedCount) => {
  network.setOnline(false);
  analytics.capture('app_open', {});
  await collectEvents();
  await launchApp();
  vi.setSystemTime(new Date(restartTime));
  expect(await collectEvents()).toHaveLength(expectedCount);
});

test('a full queue drops its oldest event', async () => {
  for (let index = 0; index <= MAX_QUEUED_EVENTS; index += 1)
    analytics.capture('trail_opened', { trailId: `t${index}` });
  const events = await collectEvents();
  expect([events.length, events[0].properties.trailId]).toEqual([MAX_QUEUED_EVENTS, 't1']);
});

test('switching off discards queued events and those captured while off', async () => {
  analytics.capture('app_open', {});
  await analytics.setEnabled(false);
  analytics.capture('trail_opened', { trailId: 'riverside' });
  await analytics.setEnabled(true);
  analytics.capture('postcard_saved', {});
  expect(await collectEvents()).toMatchObject([{ event: 'postcard_saved' }]);
});

test('switching off renews the install id', async () => {
  const { installId } = settings.state.getState();
  await analytics.setEnabled(false);
  expect(settings.state.getState().installId).not.toBe(installId);
});
