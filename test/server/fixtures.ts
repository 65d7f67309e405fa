import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { runSql } from '../../dev/postgres';
import type { Invitation } from '../../src/domain/syncCode';
import { httpSyncClient } from '../../src/sync/httpClient';
import { startServer, throwawayDatabase } from '../support/sync/realServer';
import { caller } from '../support/sync/samples';

export const callerFor = (invitation: Invitation) => caller(httpSyncClient(invitation));

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function newDatabase(): Promise<string> {
  const database = await throwawayDatabase();
  cleanUps.push(database.drop);
  return database.url;
}

export async function serve(...args: Parameters<typeof startServer>) {
  const server = await startServer(...args);
  cleanUps.push(() => server.stop('SIGKILL'));
  return server;
}

/** A new database, a server on it and a company, for the length of one test. */
export async function newCompany() {
  const url = await newDatabase();
  const server = await serve(url);
  const invitation = await server.createCompany('Acme Air');
  const serveAgain = (at = url) => serve(at, { PORT: new URL(server.address).port });
  return { url, server, invitation, serveAgain, ...callerFor(invitation) };
}

/** Makes the next push wait in the middle of its transaction, with the clock already advanced. */
export async function stallPushes(url: string) {
  const holder = new pg.Client(url);
  await holder.connect();
  cleanUps.push(() => holder.end());
  await holder.query('BEGIN; LOCK journal_rows IN SHARE MODE');
  const waiters = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return {
    async untilOneWaits() {
      while ((await runSql(url, waiters)).length === 0) await sleep(20);
    },
    release: () => holder.query('COMMIT'),
  };
}

/** Another address for a database, on a line that the test can cut. */
export async function cuttableLine(url: string) {
  const { host, port } = new pg.Client(url);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let isCut = false;
  const relay = net.createServer(near => {
    if (isCut) return near.destroy();
    const far = net.connect(target);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  cleanUps.push(cut, () => relay.close());
  const relayed = new URL(url);
  relayed.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  relayed.searchParams.delete('host');
  return { url: relayed.href, cut, mend: () => void (isCut = false) };
}
