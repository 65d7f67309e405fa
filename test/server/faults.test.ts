import { execFileSync } from 'node:child_process';
import { runSql } from '../../dev/postgres';
import { editRow, type Row } from '../../src/domain/rows';
import { randomWork } from '../support/randomWork';
import { overHttp } from '../support/sync/realServer';
import { changeOf, entryRow, siteRow, STAMP } from '../support/sync/samples';
import { contentsOf, syncAll, syncedPhone } from '../support/sync/syncedPhone';
import { callerFor, cuttableLine, newCompany, newDatabase, serve, stallPushes } from './fixtures';

test('eight writers through two servers and a reader miss no row', async () => {
  const url = await newDatabase();
  const servers = await Promise.all([serve(url), serve(url)]);
  const { code } = await servers[0].createCompany('Acme Air');
  const via = (turn: number) => callerFor({ address: servers[turn % 2].address, code });
  const shared = siteRow();

  async function write(writer: number) {
    const ids: string[] = [];
    for (let round = 1; round <= 60; round++) {
      const entries = Array.from({ length: 5 }, () => entryRow());
      const edit = editRow(shared, { [`writer${writer}`]: round }, STAMP + round);
      expect((await via(writer).push(changeOf(...entries, edit))).rejected).toEqual([]);
      ids.push(...entries.map(entry => entry.id));
    }
    return ids;
  }

  let isWriting = true;
  const writing = Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(
    () => (isWriting = false),
  );
  const read: Row[] = [];
  let place = {};
  for (let turn = 0; ; turn++) {
    const wasWriting = isWriting;
    const page = await via(turn).pull({ ...place, limit: 50 });
    read.push(...(page.rows as Row[]));
    place = { since: page.since, seen: page.serverTime };
    if (!wasWriting && !page.more) break;
  }

  const written = (await writing).flat().sort();
  expect(written).toHaveLength(2400);
  const entries = read.filter(row => row.table === 'transactions');
  expect(entries.map(row => row.id).sort()).toEqual(written);
  const { fields } = read.filter(row => row.id === shared.id).at(-1)!;
  expect(Object.values(fields).filter(value => value === 60)).toHaveLength(8);
});

test('a server killed in mid-push loses nothing', async () => {
  const { url, server, invitation, serveAgain } = await newCompany();
  const phone = await syncedPhone(overHttp, invitation);
  await randomWork(phone, 1, { hoursApart: 0.0001 }).run(30);
  const { waiting } = await phone.status();

  const stall = await stallPushes(url);
  const syncing = phone.sync();
  await stall.untilOneWaits();
  await server.stop('SIGKILL');
  await syncing;
  await stall.release();
  expect(await phone.status()).toMatchObject({
    outcome: 'unreachable',
    headline: 'waiting',
    waiting,
  });
  expect(await runSql(url, 'SELECT row_key FROM journal_rows')).toHaveLength(1);

  await serveAgain();
  await phone.sync();
  expect((await phone.status()).headline).toBe('synced');
  expect(await contentsOf(await syncedPhone(overHttp, invitation))).toEqual(
    await contentsOf(phone),
  );
});

test('a restored pg_dump is refilled by the phones', async () => {
  const { url, server, invitation, serveAgain, records } = await newCompany();
  const phones = [await syncedPhone(overHttp, invitation), await syncedPhone(overHttp, invitation)];
  const lostPhone = await syncedPhone(overHttp, invitation);
  await randomWork(phones[0], 1).run(30);
  await syncAll(...phones, lostPhone);
  const dump = execFileSync('pg_dump', ['--format=custom', url]);
  const backedUp = await records();

  await randomWork(phones[1], 2).run(40);
  await randomWork(lostPhone, 3).run(40);
  await syncAll(...phones, lostPhone);
  const before = await contentsOf(phones[0]);
  expect((await records()).length).toBeGreaterThan(backedUp.length);

  await server.stop();
  const restored = await newDatabase();
  execFileSync('pg_restore', ['--single-transaction', '--dbname', restored], { input: dump });
  await serveAgain(restored);
  expect(await records()).toEqual(backedUp);

  // A phone that knows nothing of the loss moves the clock past what the others have seen.
  await callerFor(invitation).push();
  await syncAll(...phones);
  for (const phone of [...phones, await syncedPhone(overHttp, invitation)])
    expect(await contentsOf(phone)).toEqual(before);
});

test('it answers 503 while PostgreSQL is down, even from the start, and recovers by itself', async () => {
  const line = await cuttableLine(await newDatabase());
  line.cut();
  const server = await serve(line.url);
  const statusFor = async (code: string) =>
    (await fetch(`${server.address}/sync/pull?code=${code}`)).status;
  expect(await statusFor('0'.repeat(20))).toBe(503);
  line.mend();
  expect(await statusFor('0'.repeat(20))).toBe(401);

  const { push, records } = callerFor(await server.createCompany('Acme Air'));
  const change = changeOf(siteRow());
  line.cut();
  await expect(push(change)).rejects.toMatchObject({ kind: 'serverDown' });
  line.mend();
  await push(change);
  expect(await records()).toEqual(change.rows);
});

test('a connection lost in mid-push stores nothing and leaves the server up', async () => {
  const { url, push, records } = await newCompany();
  const stall = await stallPushes(url);
  const failed = expect(push(changeOf(siteRow()))).rejects.toMatchObject({ kind: 'serverDown' });
  await stall.untilOneWaits();
  await runSql(
    url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  await failed;
  await stall.release();
  expect(await records()).toEqual([]);
});

test('told to stop, it finishes the push under way first', async () => {
  const { url, server, push } = await newCompany();
  const stall = await stallPushes(url);
  const pushing = push(changeOf(siteRow()));
  await stall.untilOneWaits();
  const stopping = server.stop();
  await stall.release();
  expect((await pushing).rejected).toEqual([]);
  expect(await stopping).toBe(0);
});
