import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpContent } from './content';

const { signal } = new AbortController();

async function createContent(handleRequest) {
  const server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close().closeAllConnections());
  return createHttpContent(`http://127.0.0.1:${server.address().port}`);
}

function serveManifest(request, response) {
  const isUnchanged = request.headers['if-none-match'] === '"a"';
  response.writeHead(isUnchanged ? 304 : 200, { ETag: '"a"' }).end('{"version":1}');
}

test('returns the manifest with its ETag', async () => {
  const content = await createContent(serveManifest);
  expect(await content.fetchManifest(null, signal)).toEqual({ json: { version: 1 }, etag: '"a"' });
});

test('returns null if the manifest is unchanged', async () => {
  const content = await createContent(serveManifest);
  expect(await content.fetchManifest('"a"', signal)).toBeNull();
});

test('rejects an error status even if its body is JSON', async () => {
  const content = await createContent((_request, response) => response.writeHead(403).end('{}'));
  await expect(content.fetchManifest(null, signal)).rejects.toMatchObject({ status: 403 });
});

test('an abort ends a request whose body has stalled', async () => {
  const controller = new AbortController();
  const content = await createContent((_request, response) => response.write('{', () => controller.abort()));
  await expect(content.fetchManifest(null, controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
});

test.each([
  [{ 'Content-Length': 12 }, 12],
  [{ 'Content-Length': 12, 'Content-Encoding': 'gzip' }, null],
  [{}, null],
])('the HEAD headers %j give the size %s', async (headers, expectedBytes) => {
  const content = await createContent((_request, response) => response.writeHead(200, headers).end());
  const url = content.getAssetUrl({ contentVersion: 1 }, 'map.svg');
  expect((await content.fetchAssetHeaders(url, signal)).bytes).toBe(expectedBytes);
});
