import { describe, expect, test } from 'vitest';
import { createSeeds, evaluateWalks, measureOffRouteDelaysSec } from '../../../test/support/walk-evaluation';

const seeds = createSeeds(50_000, 20);
const results = [
  { errorM: 3, maxErrorPercent: 2 },
  { errorM: 6, maxErrorPercent: 2.5 },
  { errorM: 12, maxErrorPercent: 5 },
].map((target) => ({ ...target, ...evaluateWalks(seeds, 'grid', { errorM: target.errorM }) }));

describe.each(results)('with an error of $errorM m', ({ errorM, maxErrorPercent, ...result }) => {
  test(`the mean distance error is at most ${maxErrorPercent} percent`, () => {
    expect(result.distanceErrorPercent).toBeLessThan(maxErrorPercent);
  });

  test.each([
    ['irregular', { intervalSec: [5, 15] }],
    ['winding', { correlationSec: 120, speedMps: 1 }],
    ['longStreets', { correlationSec: 10, whiteNoiseM: 2 }],
  ])('the distance target also holds on %s streets with %j', (pattern, variation) => {
    const { distanceErrorPercent } = evaluateWalks(seeds.slice(0, 6), pattern, { errorM, ...variation });
    expect(distanceErrorPercent).toBeLessThan(maxErrorPercent);
  });

  test('no point 70 m away triggers', () => {
    expect(result).toMatchObject({
      falseTriggerCount: 0,
      farPointCount: expect.toSatisfy((count) => count > 40),
    });
  });

  test('no false off-route alert is raised', () => {
    expect(result.offRouteAlertCount).toBe(0);
  });

  test('a walker 80 m off the route gets one alert within 30 s', () => {
    for (const seed of seeds) {
      expect(measureOffRouteDelaysSec(seed, { errorM })).toEqual([
        expect.toSatisfy((delaySec) => delaySec <= 30),
      ]);
    }
  });
});

test('over the three error levels, at most 0.5 percent of points passed within 15 m are missed', () => {
  expect(
    results.reduce((sum, { missedPercent }) => sum + missedPercent, 0) / results.length,
  ).toBeLessThanOrEqual(0.5);
});

test.each([[[1, 1]], [[5, 15]]])('clean fixes %j s apart measure within 1 percent', (intervalSec) => {
  const simulation = { errorM: 0, accuracyM: 10, outlierRate: 0, intervalSec };
  expect(evaluateWalks(seeds.slice(0, 5), 'grid', simulation).distanceErrorPercent).toBeLessThan(1);
});
