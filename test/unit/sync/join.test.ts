import { readSetting } from '../../../src/database/settings';
import { lockManager } from '../../../src/services/managerLock';
import { readManagerStatus, setPin, unlockManager } from '../../../src/services/pin';
import { setCompanyName } from '../../../src/services/settings';
import { SyncFailure } from '../../../src/sync/client';
import { storedMembership } from '../../../src/sync/stored';
import { dumpTables } from '../../support/journals';
import { refusalOf } from '../../support/phone';
import { memoryServer } from '../../support/sync/memoryServer';
import { caller } from '../../support/sync/samples';
import { contentsOf, syncAll, syncedPhone } from '../../support/sync/syncedPhone';

/** Acme has an office phone, a PIN and one cylinder. Borealis has nothing yet. */
async function twoCompanies() {
  const server = memoryServer();
  const acme = await server.createCompany('Acme Air');
  const borealis = await server.createCompany('Borealis');
  const office = await syncedPhone(server, acme);
  await setPin(office.journal, '1111');
  const jug = await office.tag();
  await office.sync();
  const recordsOf = (company: typeof acme) => caller(server.access.connect(company)).records();
  return { server, acme, borealis, office, jug, recordsOf, phone: await syncedPhone(server) };
}

test('a fresh phone has nothing waiting, and a bad code or a plain address changes nothing', async () => {
  const { acme, phone } = await twoCompanies();
  const bad = await refusalOf(phone.engine.join({ ...acme, code: '0'.repeat(20) }));
  expect(bad).toMatchObject({ code: 'join_badCode', field: 'code' });
  const plain = await refusalOf(phone.engine.join({ ...acme, address: 'http://sync.test' }));
  expect(plain.field).toBe('address');
  expect(await phone.status()).toMatchObject({ headline: 'alone', waiting: 0 });
});

test('a phone with records asks before adding them, and the company’s PIN and name win', async () => {
  const { acme, office, phone } = await twoCompanies();
  phone.setTime('2999-01-01T10:00');
  await phone.site('Mine');
  await setPin(phone.journal, '2222');
  await setCompanyName(phone.journal, 'My own name');
  expect(await phone.engine.join(acme)).toEqual({
    companyName: 'Acme Air',
    question: 'addRecords',
  });
  await syncAll(phone, office);
  expect(await office.siteNames()).toEqual([]);

  await phone.engine.join({ ...acme, agreedTo: 'addRecords' });
  await syncAll(phone, office);
  expect(await office.siteNames()).toEqual(['Mine']);
  expect(await contentsOf(phone)).toEqual(await contentsOf(office));
  expect(await phone.read(db => readSetting(db, 'companyName'))).toBe('Acme Air');
  expect((await readManagerStatus(phone.journal)).isUnlocked).toBe(false);
  await unlockManager(phone.journal, '1111');
});

test('a PIN made while a first sync is stalled does not replace the company’s', async () => {
  const { acme, office, phone } = await twoCompanies();
  phone.tap.pull = (request, client) =>
    request.limit === 1 ? client.pull(request) : Promise.reject(new SyncFailure('unreachable'));
  await phone.engine.join(acme);
  phone.setTime('2999-01-01T10:00');
  await setPin(phone.journal, '2222');
  await phone.restart();
  delete phone.tap.pull;
  await syncAll(phone, office);
  expect((await refusalOf(unlockManager(office.journal, '2222'))).code).toBe('wrongPin');
  await unlockManager(phone.journal, '1111');
});

test('a company with no PIN takes that of the phone that joins it', async () => {
  const { server, borealis, phone } = await twoCompanies();
  await setPin(phone.journal, '2222');
  await phone.engine.join(borealis);
  await phone.sync();
  const { journal } = await syncedPhone(server, borealis);
  await expect(unlockManager(journal, '2222')).resolves.toBeUndefined();
});

test('a refused code keeps the records, and the rotated one needs no PIN', async () => {
  const { server, acme, office, recordsOf } = await twoCompanies();
  lockManager(office.journal);
  const rotated = server.rotate(acme.code);
  await office.site();
  await office.sync();
  expect(await office.status()).toMatchObject({ headline: 'badCode', waiting: 1 });
  expect((await office.engine.join(rotated)).question).toBeNull();
  await office.sync();
  expect(await recordsOf(rotated)).toHaveLength(3);
});

test('switching needs an empty queue, the PIN and a yes, and then nothing crosses over', async () => {
  const { acme, borealis, office, jug, recordsOf } = await twoCompanies();
  const agreed = { ...borealis, agreedTo: 'switchCompany' as const };
  lockManager(office.journal);
  await office.site();
  expect((await refusalOf(office.engine.join(agreed))).code).toBe('join_changesWaiting');
  await office.sync();
  expect((await refusalOf(office.engine.join(agreed))).code).toBe('needsPin');
  await unlockManager(office.journal, '1111');
  const mistaken = await office.engine.join({ ...borealis, agreedTo: 'addRecords' });
  expect(mistaken.question).toBe('switchCompany');
  expect(await office.siteNames()).toHaveLength(1);

  await office.engine.join(agreed);
  await office.site('Theirs');
  await office.sync();
  expect(JSON.stringify(await dumpTables(office))).not.toMatch(
    new RegExp(`${jug}|Acme|Dental|PinHash`),
  );
  expect(await recordsOf(borealis)).toMatchObject([{ fields: { name: 'Theirs' } }]);
  expect(await recordsOf(acme)).toHaveLength(3);
});

test('a page of the old company that is still on its way never reaches the new journal', async () => {
  const { acme, borealis, office, phone } = await twoCompanies();
  await phone.engine.join(acme);
  await phone.site('Late');
  await phone.sync();
  let switching: Promise<unknown> | undefined;
  office.tap.pull = async (request, client) => {
    delete office.tap.pull;
    switching = office.engine.join({ ...borealis, agreedTo: 'switchCompany' });
    await new Promise(resolve => setImmediate(resolve));
    return client.pull(request);
  };
  await office.sync();
  await switching;
  await office.sync();
  expect(await office.siteNames()).toEqual([]);
});

test('a phone that has lost its code still knows whose records it holds', async () => {
  const { acme, borealis, office } = await twoCompanies();
  await office.site();
  await storedMembership.clear(office.journal.storage);
  await office.restart();
  expect((await office.status()).headline).toBe('needsCode');
  const refusal = await refusalOf(office.engine.join({ ...borealis, agreedTo: 'addRecords' }));
  expect(refusal.code).toBe('join_changesWaiting');
  await office.engine.join(acme);
  await office.sync();
  expect((await office.status()).headline).toBe('synced');
});

test('a switch cut short before the new code was stored does not fall back on the old one', async () => {
  const { acme, borealis, office, recordsOf } = await twoCompanies();
  jest.spyOn(office.journal.storage, 'setItem').mockRejectedValueOnce(new Error('Power cut'));
  await expect(office.engine.join({ ...borealis, agreedTo: 'switchCompany' })).rejects.toThrow();
  await office.site('Theirs');
  await office.sync();
  expect((await office.status()).headline).toBe('needsCode');
  expect(await recordsOf(acme)).toHaveLength(2);
});

test('a new journal beside the old one’s cursor pulls everything again', async () => {
  const { office, phone } = await twoCompanies();
  Object.assign(phone.journal.storage, office.journal.storage);
  await phone.restart();
  await phone.sync();
  expect(await contentsOf(phone)).toEqual(await contentsOf(office));
});
