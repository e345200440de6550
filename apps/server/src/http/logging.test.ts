import { expect, test, vi } from 'vitest';
import { createServerFixture } from '../../../../test/support/site-fixture';
import { createBatch, createEvent } from '../../../../test/support/usage-events';

async function createFixture() {
  const logLines = [];
  const logger = { level: 'debug', stream: { write: (line) => logLines.push(line) } };
  return { logLines, ...(await createServerFixture({ logger })) };
}

test('logs a request as JSON with its route pattern', async () => {
  const { server, logLines } = await createFixture();
  await server.inject('/p/weir');
  expect(JSON.parse(logLines.at(-1))).toMatchObject({
    req: { method: 'GET', route: '/p/:pointId' },
    res: { statusCode: 200 },
  });
});

test('logs no install id, client address or point, whatever the outcome', async () => {
  const { server, usageStore, logLines } = await createFixture();
  vi.spyOn(usageStore, 'recordBatch').mockRejectedValueOnce(new Error('Connection lost'));
  const batch = createBatch([createEvent('point_triggered', { pointId: 'weir', method: 'gps' })]);
  const json = JSON.stringify(batch);
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': '192.0.2.44' };

  for (const body of [json, json, json.slice(0, -1)])
    await server.inject({ method: 'POST', url: '/events', headers, body });
  for (const url of ['/p/weir', '/v3/weir.mp3', `/missing?id=${batch.distinct_id}`])
    await server.inject({ url, headers });

  expect(logLines.join()).toContain('Connection lost');
  expect(logLines.join()).not.toMatch(new RegExp(`${batch.distinct_id}|192\\.0\\.2\\.44|weir`));
});

test('sends the message of an unexpected error to the log and not to the client', async () => {
  const { server, logLines } = await createFixture();
  server.get('/failure', () => Promise.reject(new Error('EACCES: /srv/private')));
  expect(await server.inject('/failure')).toMatchObject({
    statusCode: 500,
    body: expect.not.stringContaining('/srv/private'),
  });
  expect(logLines.join()).toContain('/srv/private');
});
