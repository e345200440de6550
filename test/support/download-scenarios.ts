import fc from 'fast-check';
import { ASSET_BYTES } from './download-fixtures';
import type { ServerFault } from './stand-ins/content-server';

export const TRAIL_IDS = ['riverside', 'canal'];
export const POINT_COUNT = 2;

const trailId = fc.constantFrom(...TRAIL_IDS);
const assetPath = fc.constantFrom('map.png', '1.cy.mp3', '1.en.mp3', '2.jpg', '2.en.mp3');

const fault: fc.Arbitrary<ServerFault> = fc.oneof(
  fc.record({ type: fc.constantFrom('cut', 'stall'), byteCount: fc.nat(ASSET_BYTES) }),
  fc.record({ type: fc.constant('status'), status: fc.constantFrom(404, 500) }),
  fc.record({ type: fc.constantFrom('unreachable', 'login-page', 'wrong-bytes') }),
);

/** A run of requests with one outcome. Long runs of faults exhaust the retries. */
const faultRun = fc
  .tuple(fc.option(fault, { freq: 3, nil: undefined }), fc.constantFrom(1, 1, 1, 2, 5, 30))
  .map(([outcome, length]) => Array<ServerFault | undefined>(length).fill(outcome));

const action = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('download'), trailId }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('cancel', 'delete'), trailId }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('refresh', 'update-all') }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('publish'),
      trailId,
      changedPaths: fc.array(assetPath, { maxLength: 3 }),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('kill'),
      changesUntilKill: fc.integer({ min: 1, max: 14 }),
      transferOutcome: fc.constantFrom('continue', 'pause', 'cancel'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('set-disk-full'), isFull: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('set-online'), isOnline: fc.boolean() }) },
);

/** A file takes 250 ms, so the short delays put the next action in the middle of a download. */
const step = fc.record({ action, delayMs: fc.constantFrom(0, 60, 120, 200, 300, 2500, 25_000) });

export const downloadScenario = fc.record({
  faults: fc.array(faultRun, { minLength: 5, maxLength: 25 }).map((runs) => runs.flat()),
  steps: fc.array(step, { minLength: 10, maxLength: 25 }),
});
