import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createServices } from '../../apps/guide/src/shell/create-services';
import { createTestPorts } from '../support/test-ports';
import version1 from './version-1.json';

// Users' devices hold documents like these. Never edit a sample: add another for a new format.

describe('the documents of format version 1', () => {
  let services;

  beforeAll(async () => {
    vi.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
    const ports = createTestPorts();
    ports.network.setOnline(false);
    for (const [key, document] of Object.entries(version1))
      ports.storage.values.set(key, JSON.stringify(document));
    services = createServices(ports);
    await services.ready;
  });
  afterAll(() => vi.useRealTimers());

  test('keep the settings', () => {
    expect(services.settings.state.getState()).toMatchObject(version1.settings.data);
  });

  test('keep the visits', () => {
    expect(services.visits.state.getState()).toMatchObject(version1.visits.data);
  });

  test('keep the postcards', () => {
    expect(services.postcards.state.getState()).toMatchObject(version1.postcards.data);
  });

  test('keep the listening history', () => {
    expect(services.narration.history.state.getState()).toMatchObject(version1.listening.data);
  });

  test('keep the cached trails', () => {
    expect(services.downloads.getTrails().map(({ id }) => id)).toEqual(['riverside', 'at-home']);
  });

  test('keep the download record, whose files this test does not store', () => {
    const [trail] = services.downloads.getTrails();
    expect(services.downloads.getDownloadState(trail)).toMatchObject({
      status: 'failed',
      error: 'missing-files',
    });
  });

  test('keep the unfinished journey and its track', async () => {
    expect(services.walk.state.getState().journey).toMatchObject({
      status: 'paused',
      visitedPointIds: ['riverside-1'],
    });
    expect(await services.walk.readTrack()).toMatchObject([{ length: 2 }]);
  });

  test('keep the queued usage events', async () => {
    services.ports.network.setOnline(true);
    await vi.advanceTimersByTimeAsync(0);
    expect(services.ports.usageCollector.getEvents()).toEqual(version1['usage-events'].data.events);
  });
});
