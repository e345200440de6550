import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import {
  createFix,
  createPosition,
  createWalkTrail,
  simulateCleanWalk,
} from '../../../../test/support/simulated-walk';
import { runReplay } from './run-replay';

const directory = mkdtempSync(path.join(tmpdir(), 'trails-replay-'));
const route = [createPosition(0, 0), createPosition(400, 0)];
const trail = createWalkTrail(
  [createPosition(100, 0), createPosition(200, 70), createPosition(300, 10)],
  route,
);
const fixes = simulateCleanWalk(route);

function writeInput(name, content) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, typeof content === 'string' ? content : JSON.stringify(content));
  return filePath;
}
const manifestPath = writeInput('manifest.json', { version: 1, trails: [trail] });

function formatGpxPoints(tag, points) {
  const formatTime = (t) => (t === undefined ? '' : `<time>${new Date(t).toISOString()}</time>`);
  return points
    .map(({ lat, lng, t }) => `<${tag} lat="${lat}" lon="${lng}">${formatTime(t)}</${tag}>`)
    .join('');
}
const formatGpxTrack = (...segments) =>
  `<gpx><trk>${segments.map((points) => `<trkseg>${formatGpxPoints('trkpt', points)}</trkseg>`).join('')}</trk></gpx>`;

/** Replays one file for each item of `contents`, and returns what was printed for each. */
async function replayFiles(contents, { source = manifestPath, slug = 'riverside', json = true } = {}) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();
  const trackPaths = contents.map((content, index) => writeInput(`track-${index}`, content));
  await runReplay(source, slug, trackPaths, { sensitivity: 'standard', json });
  return log.mock.calls.map(([text]) => (json ? JSON.parse(text) : text));
}

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = undefined;
});
afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['JSON', fixes],
  ['JSON with a byte order mark', `\uFEFF${JSON.stringify(fixes)}`],
  ['JSON in reverse order', fixes.toReversed()],
  ['GPX with times', formatGpxTrack(fixes)],
  ['GPX with one time missing', formatGpxTrack([createPosition(200, 70), ...fixes])],
  ['GPX without times', formatGpxTrack(route)],
  ['GPX with one time repeated', formatGpxTrack(route.map((position) => ({ ...position, t: 0 })))],
  ['a GPX route', `<gpx><rte>${formatGpxPoints('rtept', route)}</rte></gpx>`],
])('replays %s', async (_name, content) => {
  expect(await replayFiles([content])).toMatchObject([
    { visitedPointIds: ['p1', 'p3'], distanceM: expect.closeTo(400, 0) },
  ]);
});

test('reads the manifest of a site directory', async () => {
  expect(await replayFiles([fixes], { source: directory })).toMatchObject([
    { visitedPointIds: ['p1', 'p3'] },
  ]);
});

test('treats the gap between GPX segments as a pause', async () => {
  const [report] = await replayFiles([formatGpxTrack(fixes.slice(0, 101), fixes.slice(200, 301))]);
  expect(report.distanceM).toBeCloseTo(260, 0);
});

test('an empty track visits nothing', async () => {
  expect(await replayFiles([[]])).toMatchObject([{ visitedPointIds: [], distanceM: 0 }]);
});

test.each([
  [fixes, 'MISSED   2  Point 2: nearest 70 m, outside its 30 m radius'],
  [[createFix(100, 5, 0)], 'Point 1: nearest 5 m, but not for 3 s inside its 30 m radius'],
  [[createFix(100, 5, 0, null)], 'Ignored 1 of 1 fixes'],
])('explains a missed point %#', async (track, expected) => {
  expect(await replayFiles([track], { json: false })).toEqual([expect.stringContaining(expected)]);
});

test.each([
  ['lat,lng', 'not a track'],
  [fixes.map((fix) => ({ ...fix, t: fix.t / 1000 })), '"t" is in seconds'],
  [[{ lat: 51, lng: -3, t: '10:00' }], 'item 1 has no number "t"'],
  [[{ lat: 510, lng: -3, t: 0 }], 'item 1 has a lat or lng that is out of range'],
  ['<gpx><wpt lat="51" lon="-3"/></gpx>', 'no track or route'],
  [formatGpxTrack([route[0], { lat: 0, lng: 0 }]), 'over the limit of 500 km'],
])('reports the bad track %# and replays the next', async (content, expected) => {
  expect(await replayFiles([content, fixes])).toMatchObject([
    { error: expect.stringContaining(expected) },
    { visitedPointIds: ['p1', 'p3'] },
  ]);
  expect(process.exitCode).toBe(1);
});

test('a directory with no manifest is refused with the fix', async () => {
  await expect(replayFiles([fixes], { source: import.meta.dirname })).rejects.toMatchObject({
    fix: expect.stringContaining('trails publish'),
  });
});

test('an unknown slug lists the walks', async () => {
  await expect(replayFiles([fixes], { slug: 'canal' })).rejects.toMatchObject({
    fix: 'Its walks are: riverside.',
  });
});
