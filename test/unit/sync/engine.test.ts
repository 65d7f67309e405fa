import sql from 'sql-template-tag';
import { listRejected } from '../../../src/database/pending';
import { editRow } from '../../../src/domain/rows';
import type { PulledPage, PushRequest } from '../../../src/domain/wire';
import { editRefrigerant } from '../../../src/services/refrigerants';
import { editSite } from '../../../src/services/sites';
import { voidEntry } from '../../../src/services/voids';
import { SyncFailure } from '../../../src/sync/client';
import { storedQueue } from '../../../src/sync/stored';
import { memoryServer } from '../../support/sync/memoryServer';
import { caller, changeOf, siteRow, STAMP } from '../../support/sync/samples';
import { contentsOf, syncAll, syncedPhone, type SyncedPhone } from '../../support/sync/syncedPhone';

async function twoPhones() {
  const server = memoryServer();
  const invitation = await server.createCompany('Acme Air');
  const another = () => syncedPhone(server, invitation);
  const direct = caller(server.access.connect(invitation));
  return { server, direct, another, a: await another(), b: await another() };
}

const charge = (phone: SyncedPhone, cylinderId: string, lb: number) =>
  phone.order([{ kind: 'charge', cylinderId, measure: { lb } }]);

function edit(phone: SyncedPhone, edits: Parameters<typeof editSite>[1]) {
  phone.unlock();
  return editSite(phone.journal, edits);
}

test('two offline phones charge 3 and 4 lb from gross 35, and both end at 28', async () => {
  const { a, b } = await twoPhones();
  const jug = await a.tag();
  await syncAll(a, b);
  await charge(a, jug, 3_00);
  await charge(b, jug, 4_00);
  await syncAll(a, b);
  expect((await b.cylinder(jug)).grossLb).toBe(28_00);
  expect(await contentsOf(a)).toEqual(await contentsOf(b));
});

test('one save is one change in the stored queue, which a restart rebuilds', async () => {
  const { a } = await twoPhones();
  await a.tag();
  expect(await a.status()).toMatchObject({ headline: 'waiting', waiting: 1 });
  const queued = await storedQueue.read(a.journal.storage);
  expect(queued).toHaveLength(1);
  await storedQueue.clear(a.journal.storage);
  await a.restart();
  expect(await storedQueue.read(a.journal.storage)).toEqual(queued);
  await a.sync();
  expect(await storedQueue.read(a.journal.storage)).toEqual([]);
});

test('a save does not wait for a push under way, and outlives that push’s receipt', async () => {
  const { a, b } = await twoPhones();
  const { id } = await a.site();
  a.tap.push = async (request, client) => {
    delete a.tap.push;
    await edit(a, { id, name: 'Renamed in flight' });
    return client.push(request);
  };
  await syncAll(a, b);
  expect(await b.siteNames()).toEqual(['Renamed in flight']);
});

test('a new phone resets no price', async () => {
  const { a, another } = await twoPhones();
  a.unlock();
  await editRefrigerant(a.journal, { id: 'r410a', pricePerLb: 60_00 });
  const late = await another();
  await syncAll(a, late);
  expect((await contentsOf(late)).rows['refrigerants/r410a'].fields.pricePerLb).toBe(60_00);
});

test('a clock a year ahead does not outrank edits made after it has synced', async () => {
  const { a, b, direct } = await twoPhones();
  a.wait(365 * 24 * 3_600_000);
  const { id } = await a.site('Ahead');
  await syncAll(a, b);
  await edit(b, { id, name: 'Mended' });
  await syncAll(b, a);
  expect(await a.siteNames()).toEqual(['Mended']);
  expect((await direct.records())[0].updatedAt).toBeLessThan(Date.now() + 60_000);
});

test('when two phones void one entry, both show the void that arrived first', async () => {
  const { a, b } = await twoPhones();
  const jug = await a.tag();
  await charge(a, jug, 3_00);
  await syncAll(a, b);
  const [{ id }] = await a.timeline(jug);
  for (const phone of [a, b]) {
    phone.unlock();
    await voidEntry(phone.journal, { id, reason: phone === a ? 'First' : 'Second' });
  }
  await syncAll(a, b);
  expect((await b.timeline(jug))[0]).toMatchObject({ voided: true, voidReason: 'First' });
});

test('a later version’s field and every digit of a coordinate survive an edit here', async () => {
  const { server, a, direct } = await twoPhones();
  const restore = server.backUp();
  const site = editRow(siteRow({ lat: 0.1 + 0.2 }), { gateCode: '4412' }, STAMP + 1);
  await direct.push(changeOf(site));
  await a.sync();
  await edit(a, { id: site.id, notes: 'Ladder' });
  restore();
  await a.sync();
  expect(await direct.records()).toMatchObject([{ fields: { ...site.fields, notes: 'Ladder' } }]);
});

test('no row blocks a pull, and unreadable ones are not passed over in silence', async () => {
  const { a, b } = await twoPhones();
  await a.site();
  const strangers = [null, { ...siteRow(), table: 'photos' }, siteRow({ lat: 200 })];
  b.tap.pull = async (request, client) => {
    const page = (await client.pull(request)) as PulledPage;
    return { ...page, rows: [...strangers, ...page.rows] };
  };
  await syncAll(a, b);
  expect(await b.siteNames()).toEqual(['Elm Dental']);
  expect(await b.status()).toMatchObject({ headline: 'outdated', unread: 3 });
});

test('a rejected change stays with its reason, holds back no other, and goes once mended', async () => {
  const { a, b } = await twoPhones();
  const { id } = await a.site('Spoiled');
  await a.site('Sound');
  await a.journal.database.write(db => db.run(sql`UPDATE sites SET lat = 200 WHERE id = ${id}`));
  await syncAll(a, b);
  await a.restart();
  expect(await b.siteNames()).toEqual(['Sound']);
  expect(await a.status()).toMatchObject({ headline: 'rejected', rejected: 1 });
  expect(await a.read(listRejected)).toMatchObject([{ rejection: 'invalid', rows: [{ id }] }]);

  await a.sync();
  await edit(a, { id, lat: 20 });
  await a.sync();
  expect((await a.status()).headline).toBe('synced');
});

test('pushes shrink to what a proxy lets through, and never split a change', async () => {
  const { a } = await twoPhones();
  const jugs = [];
  for (const tag of 'ABCDE') jugs.push(await a.tag({ tag }));
  await a.order(jugs.map(cylinderId => ({ kind: 'charge', cylinderId, measure: { lb: 1_00 } })));
  const passed: PushRequest[] = [];
  a.tap.push = async (request, client) => {
    if (request.changes.flatMap(change => change.rows).length > 5)
      throw new SyncFailure('tooLarge');
    passed.push(request);
    return client.push(request);
  };
  await a.sync();
  const sizes = passed.flatMap(request => request.changes.map(change => change.rows.length));
  expect(sizes).toEqual([2, 2, 2, 2, 2, 1]);
  expect(await a.read(listRejected)).toMatchObject([{ rejection: 'tooLarge' }]);
});

test('a first sync shows its progress, halves a page that times out, and resumes after a restart', async () => {
  const server = memoryServer();
  const invitation = await server.createCompany('Acme Air');
  const rows = Array.from({ length: 2499 }, () => siteRow());
  await caller(server.access.connect(invitation)).push(changeOf(...rows));
  const phone = await syncedPhone(server);
  const limits: number[] = [];
  phone.tap.pull = async (request, client) => {
    if (request.since === null) return client.pull(request);
    limits.push(request.limit);
    throw new SyncFailure('timeout');
  };
  await phone.engine.join(invitation);
  await phone.sync();
  expect(limits).toEqual([1000, 500]);
  expect(await phone.status()).toMatchObject({ headline: 'unfinished', progress: 0.4 });

  delete phone.tap.pull;
  await phone.restart();
  const shares = new Set<number | null>();
  phone.engine.listen(() => shares.add(phone.engine.status.progress));
  await phone.sync();
  expect([...shares]).toEqual([0, 0.8, null]);
  expect(await phone.siteNames()).toHaveLength(2499);
});

test('a backlog longer than the queue goes whole, and no stored value grows with it', async () => {
  const { server, a, direct } = await twoPhones();
  const restore = server.backUp();
  await direct.push(changeOf(...Array.from({ length: 4500 }, () => siteRow())));
  await a.sync();
  restore();
  const setItem = jest.spyOn(a.journal.storage, 'setItem');
  await a.sync();
  expect(await direct.records()).toHaveLength(4500);
  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(100_000);
});
