import { afterEach, describe, expect, test, vi } from 'vitest';
import { createServerFixture } from '../../../../test/support/site-fixture';
import { createBatch, createEvent } from '../../../../test/support/usage-events';
import { MAX_UNLISTED_IDS_PER_DAY } from './content-ids';
import { CLEANUP_INTERVAL_MS } from './retention';
import { MAX_BODY_BYTES } from './routes';

const createEvents = (eventCount) => Array.from({ length: eventCount }, () => createEvent());
const postEvents = (server, events, options) =>
  server.inject({ method: 'POST', url: '/events', body: createBatch(events), ...options });

afterEach(() => vi.useRealTimers());

describe('validation', () => {
  test('records each of the six events', async () => {
    const { server, usageStore } = await createServerFixture();
    const events = [
      createEvent('app_open'),
      createEvent('postcard_saved'),
      createEvent('point_triggered', { trailId: 'river', pointId: 'weir', method: 'gps' }),
      ...['trail_opened', 'walk_started', 'download_failed'].map((name) =>
        createEvent(name, { trailId: 'river' }),
      ),
    ];
    expect((await postEvents(server, events)).json()).toEqual({ accepted: 6, rejected: [] });
    expect(usageStore.getEvents()).toEqual(events);
  });

  test.each([
    ['an unknown name', { event: 'page_view' }, /^event: /],
    ['an invalid id', { id: '17' }, /^id: .*UUID/],
    ['a date that does not exist', { timestamp: '2027-02-30T00:00:00Z' }, /^timestamp: /],
    ['a date long ago', { timestamp: '0000-01-01T00:00:00+01:00' }, /^timestamp: /],
    ['a missing property', { event: 'trail_opened' }, /^properties.trailId: /],
    ['a coordinate', { properties: { lat: 51.6 } }, /^properties: .*lat/],
    ['an oversized property', { properties: { trailId: 'x'.repeat(200_000) } }, /^properties.trailId: .*100/],
    [
      'a __proto__ property',
      { properties: JSON.parse('{"__proto__": {"lat": 1}}') },
      /^properties: .*__proto__/,
    ],
    ['a NUL character', { properties: { trailId: 'a\0' } }, /^properties.trailId: /],
  ])('rejects an event with %s and records the rest', async (_name, overrides, reasonPattern) => {
    const { server, usageStore } = await createServerFixture();
    const [validEvent, invalidEvent] = [createEvent(), { ...createEvent(), ...overrides }];
    expect((await postEvents(server, [validEvent, invalidEvent])).json()).toEqual({
      accepted: 1,
      rejected: [{ index: 1, id: invalidEvent.id, reason: expect.stringMatching(reasonPattern) }],
    });
    expect(usageStore.getEvents()).toEqual([validEvent]);
  });

  test.each([null, 7, 'text', {}])('identifies the event %j by its index', async (value) => {
    const { server } = await createServerFixture();
    expect((await postEvents(server, [value])).json().rejected).toMatchObject([{ index: 0, id: null }]);
  });

  test.each([
    ['invalid JSON', '{"events": [', 400],
    ['no distinct_id', '{"events": []}', 400],
    ['too many events', JSON.stringify(createBatch(createEvents(1001))), 413],
    ['too many bytes', ' '.repeat(MAX_BODY_BYTES + 1), 413],
  ])('refuses a body with %s with a status that is not retried', async (_name, body, statusCode) => {
    const { server } = await createServerFixture();
    const response = await postEvents(server, [], { body, headers: { 'content-type': 'application/json' } });
    expect(response.json()).toMatchObject({ statusCode, message: expect.any(String) });
  });
});

describe('retention', () => {
  test.each([
    ['2027-03-08T23:59:59Z', '2027-03-01', 1],
    ['2027-03-09T00:00:00Z', '2027-03-01', 0],
    ['2027-03-08T23:59:59Z', '2027-03-09', 1],
    ['2027-03-08T23:59:59Z', '2027-03-10', 0],
  ])('at %s, an event of %s counts %i', async (now, day, expectedCount) => {
    vi.setSystemTime(now);
    const { server } = await createServerFixture();
    expect((await postEvents(server, [createEvent('app_open', {}, day)])).json().accepted).toBe(
      expectedCount,
    );
  });

  test('deletes the hashes of a day only after its events are refused', async () => {
    vi.useFakeTimers({
      now: new Date('2027-03-08T23:55:00Z'),
      toFake: ['Date', 'setInterval', 'clearInterval'],
    });
    const { server, usageStore } = await createServerFixture();
    const deleteHashesBefore = vi.spyOn(usageStore, 'deleteHashesBefore');
    await server.ready();
    vi.advanceTimersByTime(2 * CLEANUP_INTERVAL_MS);
    expect(deleteHashesBefore.mock.calls.flat()).toEqual(['2027-03-01', '2027-03-01', '2027-03-02']);
  });
});

describe('ids that are not in the manifest', () => {
  async function recordAfterQuota(event) {
    const { server, usageStore } = await createServerFixture();
    const quotaEvents = Array.from({ length: MAX_UNLISTED_IDS_PER_DAY }, (_, index) =>
      createEvent('trail_opened', { trailId: `old-${index}` }),
    );
    await postEvents(server, [...quotaEvents, event]);
    return usageStore.getEvents().at(-1).properties;
  }

  test.each([
    ['river', 'river'],
    ['old-0', 'old-0'],
    ['invented', '(other)'],
  ])('above the quota, the trail %s is counted as %s', async (trailId, expectedId) => {
    expect((await recordAfterQuota(createEvent('trail_opened', { trailId }))).trailId).toBe(expectedId);
  });

  test.each([
    ['river', 'weir', 'weir'],
    ['river', 'invented', '(other)'],
    ['invented', 'weir', '(other)'],
  ])('above the quota, the point %s/%s is counted as %s', async (trailId, pointId, expectedId) => {
    const event = createEvent('point_triggered', { trailId, pointId, method: 'gps' });
    expect((await recordAfterQuota(event)).pointId).toBe(expectedId);
  });
});

describe('rate limit', () => {
  const createProxiedClient = (remoteAddress, forwardedFor) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });

  test('by default, 60 phones behind one address can each send a full batch', async () => {
    const { server, usageStore } = await createServerFixture();
    await Promise.all(Array.from({ length: 60 }, () => postEvents(server, createEvents(100))));
    expect(usageStore.batches).toHaveLength(60);
  });

  test('counts events, and answers 429 with Retry-After', async () => {
    const { server } = await createServerFixture({ eventsPerMinute: 10 });
    await postEvents(server, createEvents(6));
    expect(await postEvents(server, createEvents(5))).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('accepts a batch that is larger than the limit once a minute', async () => {
    const { server } = await createServerFixture({ eventsPerMinute: 10 });
    await postEvents(server, createEvents(20));
    vi.setSystemTime(Date.now() + 61_000);
    expect((await postEvents(server, createEvents(20))).statusCode).toBe(200);
  });

  test.each([
    [
      'two clients of a local proxy',
      200,
      createProxiedClient('127.0.0.1', '192.0.2.1'),
      createProxiedClient('127.0.0.1', '192.0.2.2'),
    ],
    [
      'a client that prepends an address',
      429,
      createProxiedClient('127.0.0.1', '192.0.2.1'),
      createProxiedClient('127.0.0.1', '192.0.2.9, 192.0.2.1'),
    ],
    [
      'an untrusted proxy',
      429,
      createProxiedClient('198.51.100.1', '192.0.2.1'),
      createProxiedClient('198.51.100.1', '192.0.2.2'),
    ],
    [
      'two addresses of one IPv6 prefix',
      429,
      { remoteAddress: '2001:db8::1' },
      { remoteAddress: '2001:db8::2' },
    ],
  ])('the second request of %s gets %i', async (_name, statusCode, firstClient, secondClient) => {
    const { server } = await createServerFixture({ eventsPerMinute: 1 });
    await postEvents(server, createEvents(1), firstClient);
    expect((await postEvents(server, createEvents(1), secondClient)).statusCode).toBe(statusCode);
  });
});
