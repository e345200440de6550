import { expect, test } from 'vitest';
import {
  createManifestJson,
  createServerFixture,
  replaceManifest,
} from '../../../../test/support/site-fixture';

/** Uses a socket, because `server.inject` does not go through the HTTP server's listener. */
async function createListeningFixture() {
  const fixture = await createServerFixture();
  const url = `${await fixture.server.listen({ host: '127.0.0.1', port: 0 })}/manifest.json`;
  const fetchManifest = (headers) => fetch(url, { headers: { 'accept-encoding': 'gzip', ...headers } });
  const etag = (await fetchManifest()).headers.get('etag');
  return { ...fixture, etag, fetchManifest };
}

test("answers the current ETag with the status and headers of the manifest's route", async () => {
  const { server, etag, fetchManifest } = await createListeningFixture();
  const headers = { 'accept-encoding': 'gzip', 'if-none-match': etag };
  const expected = await server.inject({ url: '/manifest.json', headers });
  const response = await fetchManifest(headers);
  expect(response.status).toBe(304);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    ...expected.headers,
    date: expect.any(String),
  });
});

test('answers the previous ETag with the new manifest', async () => {
  const { siteDirectory, etag, fetchManifest } = await createListeningFixture();
  await replaceManifest(siteDirectory, { ...createManifestJson(), version: 4 });
  expect(await (await fetchManifest({ 'if-none-match': etag })).json()).toMatchObject({ version: 4 });
});

test('answers the ETag of another encoding with the manifest', async () => {
  const { etag, fetchManifest } = await createListeningFixture();
  expect((await fetchManifest({ 'if-none-match': etag, 'accept-encoding': 'br' })).status).toBe(200);
});
