import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { httpSyncClient } from '../../../src/sync/httpClient';

const CODE = 'AB01CD23EF45GH67JK89';
const PUSH = { seen: null, changes: [] };

let server: Server;
afterEach(() => server.close().closeAllConnections());

async function clientOf(listener: RequestListener, signal?: AbortSignal) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return httpSyncClient({ address, code: CODE }, signal);
}

test('the code goes in the bearer header, and nowhere else', async () => {
  const seen = jest.fn();
  const client = await clientOf(({ url, headers }, response) => {
    seen(url, headers.authorization);
    response.end('{"reset":true}');
  });
  await client.pull({ since: '7', seen: null, limit: 500 });
  expect(seen).toHaveBeenCalledWith('/sync/pull?since=7&limit=500', `Bearer ${CODE}`);
});

test.each([
  [200, 'strangeReply'],
  [401, 'badCode'],
  [403, 'badCode'],
  [404, 'strangeReply'],
  [413, 'tooLarge'],
  [429, 'throttled'],
  [502, 'serverDown'],
])('a web page with status %i fails a push as %s', async (status, kind) => {
  const client = await clientOf((_, response) => response.writeHead(status).end('<h1>Wi-Fi</h1>'));
  await expect(client.push(PUSH)).rejects.toMatchObject({ kind });
});

test('a dropped connection is unreachable', async () => {
  const client = await clientOf(request => request.destroy());
  await expect(client.push(PUSH)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('aborting ends a request that has had no answer', async () => {
  const closer = new AbortController();
  const client = await clientOf(() => closer.abort(), closer.signal);
  await expect(client.push(PUSH)).rejects.toMatchObject({ kind: 'unreachable' });
});
