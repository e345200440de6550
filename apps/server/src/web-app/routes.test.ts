import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  createDirectoryFixture,
  createManifestJson,
  createServerFixture,
  replaceManifest,
} from '../../../../test/support/site-fixture';

const SCRIPT_PATH = '_expo/static/js/web/entry-abc.js';
const FONT_PATH = 'assets/__node_modules/@fonts/besley/bold.abc.ttf';

async function createFixture(guideOverrides = {}) {
  const webDirectory = await createDirectoryFixture({
    'index.html': '<title>App</title><div id="root"><!--guide-cover--></div><script>start()</script>',
    'app.webmanifest': '{"name":"App","display":"standalone"}',
    'sw.js': 'worker',
    [SCRIPT_PATH]: 'identity',
    [`${SCRIPT_PATH}.br`]: 'br',
    [`${SCRIPT_PATH}.gz`]: 'gzip',
    [FONT_PATH]: 'font',
  });
  const manifest = createManifestJson();
  Object.assign(manifest.guide, guideOverrides);
  return { webDirectory, ...(await createServerFixture({ webDirectory, manifest })) };
}

async function getDirective(server, url, name) {
  const policy = (await server.inject(url)).headers['content-security-policy'];
  return policy.split('; ').find((directive) => directive.startsWith(name));
}

test.each(['/', '/index.html', '/trail/riverside/listen', '/postcard/new?trailId=a.b', '/visits/today'])(
  'serves the app at %s with the title of the guide',
  async (url) => {
    const { server } = await createFixture();
    expect((await server.inject(url)).body).toContain('<title>Llwybrau’r Cwm / Valley Trails</title>');
  },
);

test.each([
  '<span lang="cy">Llwybrau’r Cwm</span>',
  '<span lang="en">Walk and listen</span>',
  'src="/v3/guide/plate-small.jpg"',
])('the cover contains %s', async (markup) => {
  const { server } = await createFixture();
  expect((await server.inject('/')).body).toContain(markup);
});

test('keeps markup and replacement patterns in the name as text', async () => {
  const { server } = await createFixture({ name: { en: '</title><b>$`' } });
  const { body } = await server.inject('/');
  expect(body).toContain('<title>&lt;/title&gt;&lt;b&gt;$`</title>');
  expect(body).not.toContain('<b>');
});

test('shows a newly published name', async () => {
  const { server, siteDirectory } = await createFixture();
  await server.inject('/');
  await replaceManifest(siteDirectory, { version: 4, guide: { name: { en: 'Renamed' } }, trails: [] });
  expect((await server.inject('/')).body).toContain('<title>Renamed</title>');
});

test('serves a new build without a restart', async () => {
  const { server, webDirectory } = await createFixture();
  await server.inject('/');
  await writeFile(path.join(webDirectory, 'index.html'), 'rebuilt');
  expect((await server.inject('/')).body).toBe('rebuilt');
});

test('serves the app before anything is published', async () => {
  const { webDirectory } = await createFixture();
  const { server } = await createServerFixture({ webDirectory, manifest: null });
  expect((await server.inject('/')).body).toContain('<title>App</title>');
});

test('sets the name in the web app manifest', async () => {
  const { server } = await createFixture();
  expect((await server.inject('/app.webmanifest')).json()).toEqual({
    name: 'Llwybrau’r Cwm / Valley Trails',
    display: 'standalone',
  });
});

test.each([
  [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  [FONT_PATH, 'public, max-age=31536000, immutable'],
  ['sw.js', 'no-cache'],
  ['index.html', 'no-cache'],
])('serves %s with Cache-Control: %s', async (relativePath, cacheControl) => {
  const { server } = await createFixture();
  expect(await server.inject(`/${relativePath}`)).toMatchObject({
    statusCode: 200,
    headers: { 'cache-control': cacheControl },
  });
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
])('answers Accept-Encoding: %s with the %s sibling', async (acceptEncoding, encoding) => {
  const { server } = await createFixture();
  expect(
    await server.inject({ url: `/${SCRIPT_PATH}`, headers: { 'accept-encoding': acceptEncoding } }),
  ).toMatchObject({
    body: encoding,
    headers: {
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      vary: 'Accept-Encoding',
    },
  });
});

test('serves a file that has no compressed sibling', async () => {
  const { server } = await createFixture();
  expect((await server.inject({ url: '/sw.js', headers: { 'accept-encoding': 'br' } })).body).toBe('worker');
});

test.each(['/_expo/static/js/web/old.js', '/assets/missing', '/favicon.ico'])(
  'answers %s with 404',
  async (url) => {
    const { server } = await createFixture();
    expect((await server.inject(url)).statusCode).toBe(404);
  },
);

test('allows only its own scripts and the inline script of the build', async () => {
  const { server } = await createFixture();
  expect(await getDirective(server, '/', 'script-src')).toBe(
    `script-src 'self' 'sha256-${hash('sha256', 'start()', 'base64')}'`,
  );
});

test.each([
  ['https://tiles.example/{z}/{x}/{y}.png?key=1', ' https://tiles.example'],
  ['https://{s}.tiles.example/{z}/{x}/{y}.png', ' https://*.tiles.example'],
  ['http://tile{s}.maps.example:8000/{z}/{x}/{y}.png', ' http://*.maps.example:8000'],
  ['https://tiles.example;script-src/{z}', ''],
])('derives the image sources from the tile URL %s', async (url, expectedSuffix) => {
  const { server } = await createFixture({ tiles: { street: { url } } });
  expect(await getDirective(server, '/', 'img-src')).toBe(`img-src 'self' blob: data:${expectedSuffix}`);
});

test('lets the service worker fetch tiles', async () => {
  const { server } = await createFixture({
    tiles: { satellite: { url: 'https://tiles.example/{z}/{x}/{y}' } },
  });
  expect(await getDirective(server, '/sw.js', 'connect-src')).toContain('https://tiles.example');
});

test('sends the security headers that the app works under', async () => {
  const { server } = await createFixture();
  expect((await server.inject('/')).headers).toMatchObject({
    'content-security-policy': expect.not.stringContaining('upgrade-insecure-requests'),
    'permissions-policy': expect.stringContaining('geolocation=(self), camera=(self)'),
    'referrer-policy': 'strict-origin',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});
