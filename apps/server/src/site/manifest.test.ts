import { symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  createManifestJson,
  createServerFixture,
  replaceManifest,
} from '../../../../test/support/site-fixture';

const requestManifest = (server, headers = {}) => server.inject({ url: '/manifest.json', headers });

test('serves the manifest unchanged, with a strong ETag, for revalidation', async () => {
  const manifest = { ...createManifestJson(), futureField: 1 };
  const { server } = await createServerFixture({ manifest });
  expect(await requestManifest(server)).toMatchObject({
    body: JSON.stringify(manifest),
    headers: { etag: expect.stringMatching(/^"\w+"$/), 'cache-control': 'no-cache' },
  });
});

test.each([
  ['alone', (etag) => ({ 'if-none-match': etag })],
  ['in a list', (etag) => ({ 'if-none-match': `"other", ${etag}` })],
  ['weakened by a proxy', (etag) => ({ 'if-none-match': `W/${etag}` })],
  ['with the no-cache that fetch adds', (etag) => ({ 'if-none-match': etag, 'cache-control': 'no-cache' })],
])('answers 304 to the current ETag %s', async (_name, createHeaders) => {
  const { server } = await createServerFixture();
  const { etag } = (await requestManifest(server)).headers;
  expect(await requestManifest(server, createHeaders(etag))).toMatchObject({ statusCode: 304, body: '' });
});

test('accepts the ETag that another server gave', async () => {
  const [first, second] = [await createServerFixture(), await createServerFixture()];
  const { etag } = (await requestManifest(first.server)).headers;
  expect((await requestManifest(second.server, { 'if-none-match': etag })).statusCode).toBe(304);
});

test('answers HEAD with the length and no body', async () => {
  const { server } = await createServerFixture();
  const expectedLength = String((await requestManifest(server)).rawPayload.length);
  expect(await server.inject({ method: 'HEAD', url: '/manifest.json' })).toMatchObject({
    body: '',
    headers: { 'content-length': expectedLength },
  });
});

test.each([
  ['gzip, br', 'br', brotliDecompressSync],
  ['gzip, br;q=0', 'gzip', gunzipSync],
])('answers Accept-Encoding: %s with %s', async (acceptEncoding, encoding, decompress) => {
  const { server } = await createServerFixture();
  const response = await requestManifest(server, { 'accept-encoding': acceptEncoding });
  expect(response.headers).toMatchObject({ 'content-encoding': encoding, vary: 'Accept-Encoding' });
  expect(JSON.parse(decompress(response.rawPayload))).toEqual(createManifestJson());
});

test('serves each replacement of the same size on the next request', async () => {
  const { server, siteDirectory } = await createServerFixture();
  for (const version of [4, 5, 6, 7, 8]) {
    await replaceManifest(siteDirectory, { ...createManifestJson(), version });
    expect((await requestManifest(server)).json().version).toBe(version);
  }
});

test('answers 404 until the first manifest is published', async () => {
  const { server, siteDirectory } = await createServerFixture({ manifest: null });
  expect((await requestManifest(server)).statusCode).toBe(404);
  await replaceManifest(siteDirectory, createManifestJson());
  expect((await requestManifest(server)).statusCode).toBe(200);
});

test('keeps the last valid manifest while the file is truncated', async () => {
  const { server, siteDirectory } = await createServerFixture();
  await requestManifest(server);
  await writeFile(path.join(siteDirectory, 'manifest.json'), '{"version": 4, "tra');
  expect((await requestManifest(server)).json().version).toBe(3);
});

test('does not serve a manifest that is a symlink out of the site directory', async () => {
  const otherSite = await createServerFixture();
  const { server, siteDirectory } = await createServerFixture({ manifest: null });
  await symlink(
    path.join(otherSite.siteDirectory, 'manifest.json'),
    path.join(siteDirectory, 'manifest.json'),
  );
  expect((await requestManifest(server)).statusCode).toBe(404);
});

test('a CORS preflight allows conditional and range requests', async () => {
  const { server } = await createServerFixture();
  const { headers } = await server.inject({
    method: 'OPTIONS',
    url: '/manifest.json',
    headers: { origin: 'https://app.example', 'access-control-request-method': 'GET' },
  });
  expect(headers['access-control-allow-headers']).toMatch(/Cache-Control.* If-None-Match.* Range/);
});

test('exposes the download headers to any origin', async () => {
  const { server } = await createServerFixture();
  expect((await requestManifest(server)).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': expect.stringContaining('Content-Length, Content-Range, ETag'),
    'cross-origin-resource-policy': 'cross-origin',
  });
});
