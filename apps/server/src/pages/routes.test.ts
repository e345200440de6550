import { expect, test } from 'vitest';
import {
  createManifestJson,
  createServerFixture,
  replaceManifest,
} from '../../../../test/support/site-fixture';

async function getPage(url, pointOverrides = {}) {
  const manifest = createManifestJson();
  Object.assign(manifest.trails[0].points[0], pointOverrides);
  const { server } = await createServerFixture({ manifest });
  return (await server.inject(url)).body;
}

const findAudioUrls = (page) => page.match(/[^"]+\.mp3/g);

test('the bilingual page has the audio of both languages', async () => {
  expect(findAudioUrls(await getPage('/p/weir'))).toEqual([
    '/v3/trails/riverside/weir-cy.mp3',
    '/v3/trails/riverside/weir-en.mp3',
  ]);
});

test('finds a point whose id is typed with capitals', async () => {
  expect(await getPage('/p/Weir')).toBe(await getPage('/p/weir'));
});

test.each([
  '<html lang="cy">',
  'src="/v3/trails/riverside/plate-small.jpg"',
  'alt="Simnai dal"',
  'Croeso i’r <strong>tŷ</strong>.',
  'Archif y ddinas',
  'href="/point/weir"',
  'href="/p/weir/en"',
  'href="/p/bridge/cy"',
])('the Welsh page contains %s', async (markup) => {
  expect(await getPage('/p/weir/cy')).toContain(markup);
});

test('the English page has no Welsh content', async () => {
  expect(await getPage('/p/weir/en/')).not.toMatch(/Y gored|Croeso|weir-cy|Simnai|Archif|Trawsgrifiad/);
});

test('a missing recording falls back to the other language, with a label', async () => {
  const page = await getPage('/p/weir/cy', { audio: { en: 'weir-en.mp3' } });
  expect(findAudioUrls(page)).toEqual(['/v3/trails/riverside/weir-en.mp3']);
  expect(page).toContain('Ar gael yn Saesneg yn unig');
});

test('a point with only an id and an order has a numbered title', async () => {
  const emptyFields = { title: null, images: null, audio: null, transcript: null, durationSec: null };
  expect(await getPage('/p/weir/en', emptyFields)).toContain('<title>Point 1 – Valley Trails</title>');
});

test('markup in any field stays text', async () => {
  const text = { cy: '"><x-markup>', en: '[link](https://example.org/"><x-markup>) <x-markup>' };
  const manifest = createManifestJson();
  const [trail] = manifest.trails;
  manifest.guide.name = trail.title = text;
  Object.assign(trail.imageInfo['plate.jpg'], { alt: text, credit: text, thumbnail: text.cy });
  for (const point of trail.points) Object.assign(point, { title: text, transcript: text, directions: text });
  const { server } = await createServerFixture({ manifest });

  const { body } = await server.inject('/p/weir');
  expect(body).toContain('<audio');
  expect(body).not.toContain('<x-markup');
});

test('the same address serves the audio of a new version', async () => {
  const { server, siteDirectory } = await createServerFixture();
  await server.inject('/p/weir/en');
  await replaceManifest(siteDirectory, { ...createManifestJson(), version: 4 });
  expect(findAudioUrls((await server.inject('/p/weir/en')).body)).toEqual([
    '/v4/trails/riverside/weir-en.mp3',
  ]);
});

test.each(['/p/old-mill', '/p/old-mill/cy', '/p/constructor'])(
  '%s says that the point is removed, and links onward',
  async (url) => {
    const { server } = await createServerFixture();
    expect(await server.inject(url)).toMatchObject({
      statusCode: 404,
      body: expect.stringMatching(/mwyach.*no longer in the guide.*href="\/trail\/riverside"/s),
    });
  },
);

test('does not call a point removed while there is no manifest', async () => {
  const { server } = await createServerFixture({ manifest: null });
  expect(await server.inject('/p/weir')).toMatchObject({
    statusCode: 503,
    body: expect.stringContaining('try again later'),
  });
});
