import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpUsageCollector } from './usage-collector';

async function sendBatchTo(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return createHttpUsageCollector(`http://127.0.0.1:${server.address().port}`).sendBatch({
    distinct_id: 'id',
    events: [],
  });
}

test.each([
  [200, '{"rejected":[]}', 'settled'],
  [400, '{}', 'settled'],
  [404, 'Not found', 'settled'],
  [413, '{}', 'settled'],
  [429, '{}', 'retry'],
  [503, '{}', 'retry'],
  [200, '<html>Sign in to Wi-Fi</html>', 'retry'],
])('status %i with body %s gives %s', async (status, body, expected) => {
  expect(await sendBatchTo((_request, response) => response.writeHead(status).end(body))).toBe(expected);
});

test('a dropped connection gives retry', async () => {
  expect(await sendBatchTo((request) => request.socket.destroy())).toBe('retry');
});
