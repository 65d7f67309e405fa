import sql from 'sql-template-tag';
import { keyOf } from '../../../src/domain/rows';
import type { Invitation } from '../../../src/domain/syncCode';
import type { SyncAccess } from '../../../src/platform';
import type { Journal } from '../../../src/services/journal';
import type { SyncClient } from '../../../src/sync/client';
import { SyncEngine } from '../../../src/sync/engine';
import { headlineOf } from '../../../src/sync/status';
import { allRows } from '../journals';
import { testPhone } from '../phone';

/** Stands between a phone and its server. Each call is given the real client to go on with. */
export type Tap = {
  [Call in keyof SyncClient]?: (
    request: Parameters<SyncClient[Call]>[0],
    client: SyncClient,
  ) => ReturnType<SyncClient[Call]>;
};

export const tapped = (access: SyncAccess, tap: Tap): SyncAccess => ({
  ...access,
  connect(invitation, signal) {
    const client = access.connect(invitation, signal);
    return {
      push: request => tap.push?.(request, client) ?? client.push(request),
      pull: request => tap.pull?.(request, client) ?? client.pull(request),
    };
  },
});

/** A test phone with the real engine. With an invitation, it has joined and synced. */
export async function syncedPhone({ access }: { access: SyncAccess }, invitation?: Invitation) {
  const base = await testPhone();
  const tap: Tap = {};
  const open = () => SyncEngine.open(base.journal, tapped(access, tap));
  const phone = {
    ...base,
    tap,
    engine: await open(),
    sync: () => phone.engine.sync(),
    /** Once the engine has heard of the latest save. */
    async status() {
      await new Promise(resolve => setImmediate(resolve));
      return { ...phone.engine.status, headline: headlineOf(phone.engine.status) };
    },
    async restart() {
      await phone.engine.close();
      phone.engine = await open();
    },
    siteNames: async () =>
      (await base.read(db => db.all<{ name: string }>(sql`SELECT name FROM sites ORDER BY 1`))).map(
        site => site.name,
      ),
  };
  if (invitation) {
    await phone.engine.join(invitation);
    await phone.sync();
  }
  return phone;
}

export type SyncedPhone = Awaited<ReturnType<typeof syncedPhone>>;

/** Twice round, so that the first hears from the last. */
export async function syncAll(...phones: Pick<SyncedPhone, 'sync'>[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** All that two synced phones must agree on: each record and stamp, and all that is derived. */
export async function contentsOf({ journal }: { journal: Journal }) {
  const all = (statement: ReturnType<typeof sql>) =>
    journal.database.read(db => db.all<Record<string, unknown>>(statement));
  return {
    rows: Object.fromEntries((await allRows({ journal })).map(row => [keyOf(row), row])),
    states: await all(sql`SELECT * FROM cylinderStates ORDER BY cylinderId`),
    effects: (await all(sql`SELECT * FROM ledger ORDER BY id`)).map(
      ({ entryKey, ...rest }) => rest,
    ),
  };
}
