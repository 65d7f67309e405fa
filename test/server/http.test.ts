import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { runSql } from '../../dev/postgres';
import { formatSyncCode, type Invitation } from '../../src/domain/syncCode';
import { SYNC_LIMITS } from '../../src/domain/wire';
import { changeOf, siteRow } from '../support/sync/samples';
import { newCompany } from './fixtures';

const WRONG_CODE = 'WR0NG'.repeat(4);

async function ask({ address, code }: Invitation, path: string, body?: string) {
  const response = await fetch(`${address}/sync/${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(code && { Authorization: `Bearer ${code}` }),
    },
    body,
  });
  return { status: response.status, headers: response.headers, ...(await response.json()) };
}

test('the code may come as ?code=, must then match the header, and is never logged or stored', async () => {
  const { url, server, invitation } = await newCompany();
  const { code } = invitation;
  const headerless = { ...invitation, code: '' };
  expect((await ask(headerless, `pull?code=${code}&since=`)).status).toBe(200);
  expect((await ask(invitation, `pull?%63ode=${formatSyncCode(code)}`)).status).toBe(200);
  expect((await ask(invitation, `pull?code=${WRONG_CODE}`)).status).toBe(403);
  expect((await ask(headerless, `pull?code=${code}&code=${code}`)).status).toBe(401);
  expect((await ask(headerless, 'pull')).status).toBe(401);
  expect((await ask(headerless, `push?code=${WRONG_CODE}`, '{"changes":[]}')).status).toBe(401);
  expect((await ask(invitation, `${code}?code=${code}`)).status).toBe(404);
  await server.stop();

  const companies = await runSql(url, 'SELECT companies::text FROM companies');
  expect(companies).toHaveLength(1);
  const kept = JSON.stringify([companies, server.log.map(line => JSON.parse(line))]);
  expect(kept).toContain('/sync/pull');
  for (const secret of [code, formatSyncCode(code), WRONG_CODE]) expect(kept).not.toContain(secret);
});

test('wrong codes are throttled, and a good one from the same address is not', async () => {
  const { invitation } = await newCompany();
  const guess = () => ask({ ...invitation, code: WRONG_CODE }, 'pull');
  for (let tries = 0; tries < 30; tries++) expect((await guess()).status).toBe(401);
  const throttled = await guess();
  expect(throttled).toMatchObject({ status: 429, error: expect.stringContaining('30 wrong') });
  expect(Number(throttled.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await ask(invitation, 'pull')).status).toBe(200);
});

test('a request that is malformed or past a limit is told which', async () => {
  const { invitation } = await newCompany();
  const pushOf = (changes: unknown) => JSON.stringify({ changes });
  const cases: [path: string, body: string | undefined, status: number, words: string][] = [
    ['pull?since=yesterday', undefined, 400, 'since'],
    [`pull?seen=${'9'.repeat(30)}`, undefined, 400, 'seen'],
    ['pull?limit=1001', undefined, 400, '1000'],
    ['push', '{"changes":', 400, 'JSON'],
    ['push', 'null', 400, 'object'],
    ['push', pushOf([{ rows: [] }]), 400, 'changes[0].id'],
    ['push', pushOf(Array(5001).fill(0)), 413, '5000 changes'],
    ['push', pushOf([{ id: 'a', rows: Array(5001).fill(0) }]), 413, '5000 rows'],
  ];
  for (const [path, body, status, words] of cases) {
    expect(await ask(invitation, path, body)).toMatchObject({
      status,
      error: expect.stringContaining(words),
    });
  }
});

test('a body past the limit is refused by its stated length, before it is sent', async () => {
  const { address, code } = (await newCompany()).invitation;
  const headers = {
    Authorization: `Bearer ${code}`,
    'Content-Type': 'application/json',
    'Content-Length': SYNC_LIMITS.bodyBytes + 1,
  };
  const pushing = request(`${address}/sync/push`, { method: 'POST', headers });
  pushing.flushHeaders();
  const [response] = await once(pushing, 'response');
  expect(response.statusCode).toBe(413);
  expect(await text(response)).toContain('at most 8388608 bytes');
  pushing.destroy();
});

test('pages are compressed and never cached', async () => {
  const { invitation, push } = await newCompany();
  await push(changeOf(...Array.from({ length: 1200 }, () => siteRow())));
  const { headers, rows, more } = await ask(invitation, 'pull');
  expect([rows.length, more]).toEqual([1000, true]);
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect(headers.get('Cache-Control')).toBe('no-store');
});
