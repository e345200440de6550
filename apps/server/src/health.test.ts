import { expect, test, vi } from 'vitest';
import { createServerFixture } from '../../../test/support/site-fixture';

async function getStatusCodes(server) {
  const responses = await Promise.all(
    ['/healthz', '/readyz', '/readyz/database'].map((url) => server.inject(url)),
  );
  return responses.map(({ statusCode }) => statusCode);
}

test('every check passes with a manifest and a database', async () => {
  const { server } = await createServerFixture();
  expect(await getStatusCodes(server)).toEqual([200, 200, 200]);
});

test('only the readiness check fails without a manifest', async () => {
  const { server } = await createServerFixture({ manifest: null });
  expect(await getStatusCodes(server)).toEqual([200, 503, 200]);
});

test('only the database check fails without the database', async () => {
  const { server, usageStore } = await createServerFixture();
  vi.spyOn(usageStore, 'checkAvailability').mockRejectedValue(new Error('Connection refused'));
  expect(await getStatusCodes(server)).toEqual([200, 200, 503]);
});
