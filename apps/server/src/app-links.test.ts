import { expect, test } from 'vitest';
import { createDirectoryFixture, createServerFixture } from '../../../test/support/site-fixture';

const IOS_URL = '/.well-known/apple-app-site-association';
const ANDROID_URL = '/.well-known/assetlinks.json';

test('associates trail and point links with the iOS app', async () => {
  const { server } = await createServerFixture({ appLinks: { iosAppId: 'ABCDE12345.org.example.trails' } });
  expect((await server.inject(IOS_URL)).json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.trails'], components: [{ '/': '/trail/*' }, { '/': '/point/*' }] },
  ]);
});

test('associates the host with the Android app', async () => {
  const { server } = await createServerFixture({
    appLinks: { androidAppId: 'org.example.trails', androidCertFingerprints: ['AB:CD'] },
  });
  expect((await server.inject(ANDROID_URL)).json()).toMatchObject([
    { target: { package_name: 'org.example.trails', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test.each([IOS_URL, ANDROID_URL])('answers %s with 404 when no app is set', async (url) => {
  const { server } = await createServerFixture({
    webDirectory: await createDirectoryFixture({ 'index.html': 'app' }),
  });
  expect((await server.inject(url)).statusCode).toBe(404);
});
