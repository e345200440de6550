import { symlink, utimes } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createDirectoryFixture, createServerFixture } from '../../../../test/support/site-fixture';

const AUDIO_PATH = 'v3/trails/riverside/weir-cy.mp3';
const AUDIO = '0123456789'.repeat(200);

async function createFixture() {
  const fixture = await createServerFixture({
    webDirectory: await createDirectoryFixture({ 'index.html': '<html>app</html>' }),
    siteFiles: {
      [AUDIO_PATH]: AUDIO,
      'v3/guide/tŷ #1 100%.jpg': 'picture',
      'v3/.private/notes.txt': 'secret',
      '.store/object': 'secret',
      'notes.txt': 'secret',
    },
  });
  const requestAudio = (headers = {}, method = 'GET') =>
    fixture.server.inject({ method, url: `/${AUDIO_PATH}`, headers });
  return { ...fixture, requestAudio, etag: (await requestAudio()).headers.etag };
}

test('serves an asset with the validators that a resumable download needs', async () => {
  const { requestAudio } = await createFixture();
  const response = await requestAudio();
  expect(response.body).toBe(AUDIO);
  expect(response.headers).toMatchObject({
    'content-type': 'audio/mpeg',
    'content-length': '2000',
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=31536000, immutable, no-transform',
    'last-modified': expect.stringMatching(/GMT$/),
    etag: expect.stringMatching(/^"\w+"$/),
  });
});

test('never compresses an asset', async () => {
  const { requestAudio } = await createFixture();
  const response = await requestAudio({ 'accept-encoding': 'br, gzip' });
  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.body).toBe(AUDIO);
});

test('gives the same ETag for a copy with another modification time', async () => {
  const [first, second] = [await createFixture(), await createFixture()];
  await utimes(path.join(second.siteDirectory, AUDIO_PATH), 1000, 1000);
  expect((await second.requestAudio()).headers.etag).toBe(first.etag);
});

test('answers HEAD with the length and no body', async () => {
  const { requestAudio, etag } = await createFixture();
  expect(await requestAudio({}, 'HEAD')).toMatchObject({
    statusCode: 200,
    body: '',
    headers: { 'content-length': '2000', etag },
  });
});

test('answers a matching If-None-Match with 304', async () => {
  const { requestAudio, etag } = await createFixture();
  expect(await requestAudio({ 'if-none-match': etag })).toMatchObject({
    statusCode: 304,
    body: '',
    headers: { etag },
  });
});

test.each([
  ['bytes=2-4', 'bytes 2-4/2000', '234'],
  ['bytes=1997-', 'bytes 1997-1999/2000', '789'],
  ['bytes=-2', 'bytes 1998-1999/2000', '89'],
])('answers Range: %s with 206', async (range, contentRange, body) => {
  const { requestAudio } = await createFixture();
  expect(await requestAudio({ range })).toMatchObject({
    statusCode: 206,
    body,
    headers: { 'content-range': contentRange },
  });
});

test('answers a range past the end with 416 and the length', async () => {
  const { requestAudio } = await createFixture();
  expect(await requestAudio({ range: 'bytes=2000-' })).toMatchObject({
    statusCode: 416,
    headers: { 'content-range': 'bytes */2000' },
  });
});

test.each(['if-range', 'if-match'])('resumes when %s has the current ETag', async (headerName) => {
  const { requestAudio, etag } = await createFixture();
  expect(await requestAudio({ range: 'bytes=1998-', [headerName]: etag })).toMatchObject({
    statusCode: 206,
    body: '89',
  });
});

test('resumes when If-Range has the Last-Modified date', async () => {
  const { requestAudio } = await createFixture();
  const lastModified = (await requestAudio()).headers['last-modified'];
  expect((await requestAudio({ range: 'bytes=1998-', 'if-range': lastModified })).statusCode).toBe(206);
});

test('sends the whole asset when If-Range has another ETag', async () => {
  const { requestAudio } = await createFixture();
  expect(await requestAudio({ range: 'bytes=5-', 'if-range': '"other"' })).toMatchObject({
    statusCode: 200,
    body: AUDIO,
  });
});

test('answers 412 when If-Match has another ETag', async () => {
  const { requestAudio } = await createFixture();
  expect((await requestAudio({ 'if-match': '"other"' })).statusCode).toBe(412);
});

test('decodes a percent-encoded file name once', async () => {
  const { server } = await createFixture();
  expect((await server.inject(`/v3/guide/${encodeURIComponent('tŷ #1 100%.jpg')}`)).body).toBe('picture');
});

test.each([
  '/v3/trails/riverside/missing.mp3',
  '/v9/trails/riverside/missing',
  '/v3/trails/riverside/',
  `/${AUDIO_PATH}/child`,
  `/v3/${'x'.repeat(300)}`,
  '/v3/.private/notes.txt',
  '/.store/object',
  '/notes.txt',
  '/v3/..%2Fnotes.txt',
  '/v3/..%5Cnotes.txt',
  '/v3/guide/a%00.jpg',
])('answers %s with an uncached 404 that is not the app', async (url) => {
  const { server } = await createFixture();
  expect(await server.inject({ url, headers: { accept: 'text/html' } })).toMatchObject({
    statusCode: 404,
    headers: { 'content-type': expect.stringContaining('json'), 'cache-control': 'no-store' },
  });
});

test('does not follow a symlink out of the site directory', async () => {
  const { server, siteDirectory } = await createFixture();
  await symlink(await createDirectoryFixture({ 'a.txt': 'secret' }), path.join(siteDirectory, 'v3/link'));
  expect((await server.inject('/v3/link/a.txt')).statusCode).toBe(404);
});

test('does not follow a symlink to a dot-name', async () => {
  const { server, siteDirectory } = await createFixture();
  await symlink('../.store/object', path.join(siteDirectory, 'v3/link.txt'));
  expect((await server.inject('/v3/link.txt')).statusCode).toBe(404);
});

test('serves a site directory that is itself a symlink under a dot-name', async () => {
  const parentDirectory = await createDirectoryFixture({ [`.cache/release/${AUDIO_PATH}`]: AUDIO });
  const siteDirectory = path.join(parentDirectory, '.cache/site');
  await symlink('release', siteDirectory);
  const { server } = await createServerFixture({ siteDirectory });
  expect((await server.inject(`/${AUDIO_PATH}`)).body).toBe(AUDIO);
});
