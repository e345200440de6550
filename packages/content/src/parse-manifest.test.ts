import { expect, test } from 'vitest';
import { getAssetUrl, guideSchema, parseManifest, selectTranslation, trailSchema } from './index';

const point = {
  id: 't2p1',
  order: 1,
  lat: 51.63,
  lng: -3.93,
  audio: { cy: 't2/p1_cy.mp3', en: 't2/p1_en.mp3' },
};
const minimalTrail = {
  id: 't2',
  slug: 'riverside',
  kind: 'walk',
  title: { cy: 'Glan yr Afon', en: 'Riverside' },
  lengthKm: 2.4,
  points: [point],
};
const parseTrails = (...trails) => parseManifest({ version: 3, trails }).manifest.trails;

test('applies defaults to a trail with only the required fields', () => {
  expect(parseTrails(minimalTrail)[0]).toMatchObject({
    contentVersion: 3,
    route: [],
    offlineMapImage: null,
    assets: {},
    points: [{ trailId: 't2', radiusM: 30, images: [], transcript: {} }],
  });
});

test('omits and reports an invalid trail, and keeps the others', () => {
  const { manifest, problems } = parseManifest({ version: 1, trails: [{ id: 'a b' }, null, minimalTrail] });
  expect(manifest.trails.map((trail) => trail.id)).toEqual(['t2']);
  expect(problems).toEqual([expect.stringContaining('trails[0]: id'), expect.stringContaining('trails[1]')]);
});

test('keeps the trails when the guide object is invalid', () => {
  const { manifest } = parseManifest({ version: 1, guide: { frames: 7 }, trails: [minimalTrail] });
  expect(manifest).toMatchObject({ guide: { frames: [] }, trails: [{ id: 't2' }] });
});

test('ignores unknown fields and an unknown theme', () => {
  expect(parseTrails({ ...minimalTrail, rating: 5, theme: 'roman' })).toEqual(parseTrails(minimalTrail));
});

test('sorts points by order', () => {
  const [trail] = parseTrails({ ...minimalTrail, points: [{ ...point, id: 'second', order: 2 }, point] });
  expect(trail.points.map(({ id }) => id)).toEqual(['t2p1', 'second']);
});

test.each(['../x.jpg', 'a/../../x.jpg', '/x.jpg', 'https://example.org/x.jpg', 'a\\x.jpg', '//host/x.jpg'])(
  'refuses the asset path %s',
  (coverImage) => expect(parseTrails({ ...minimalTrail, coverImage })).toEqual([]),
);

test.each(['<html></html>', null, { trails: [] }])('throws for %j', (json) => {
  expect(() => parseManifest(json)).toThrow(/Invalid manifest/);
});

test('a stored trail and guide parse again unchanged', () => {
  const { manifest } = parseManifest({
    version: 3,
    guide: { name: { en: 'Guide' } },
    trails: [minimalTrail],
  });
  const stored = JSON.parse(JSON.stringify(manifest));
  expect(trailSchema.parse(stored.trails[0])).toEqual(manifest.trails[0]);
  expect(guideSchema.parse(stored.guide)).toEqual(manifest.guide);
});

test('a blank translation falls back to the other language', () => {
  const [trail] = parseTrails({ ...minimalTrail, title: { cy: ' ', en: 'Riverside' } });
  expect(selectTranslation(trail.title, 'cy')).toEqual({
    value: 'Riverside',
    language: 'en',
    isFallback: true,
  });
});

test('getAssetUrl percent-encodes each path segment', () => {
  expect(getAssetUrl('', parseTrails(minimalTrail)[0], '%2e%2e/tŷ #1.jpg')).toBe(
    '/v3/trails/riverside/%252e%252e/t%C5%B7%20%231.jpg',
  );
});
