import qrcode from 'qrcode';
import { formatInvitation } from '../../src/domain/syncCode';
import { readManagerStatus, setPin, unlockManager } from '../../src/services/pin';
import { setCompanyName } from '../../src/services/settings';
import { codeIn, overHttp, runProgram } from '../support/sync/realServer';
import { syncAll, syncedPhone } from '../support/sync/syncedPhone';
import { cuttableLine, newCompany, newDatabase } from './fixtures';

const oneLine = (words: string) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

test('a missing or mistaken setting is named in one line', async () => {
  await expect(runProgram('main', { DATABASE_URL: '' })).rejects.toMatchObject(
    oneLine('DATABASE_URL is not set'),
  );
  const { url: DATABASE_URL, cut } = await cuttableLine(await newDatabase());
  await expect(runProgram('main', { DATABASE_URL, PORT: 'eighty' })).rejects.toMatchObject(
    oneLine('PORT'),
  );
  const plain = { DATABASE_URL, PUBLIC_URL: 'http://sync.example.com' };
  await expect(runProgram('company', plain, 'list')).rejects.toMatchObject(oneLine('https'));
  cut();
  await expect(runProgram('company', { DATABASE_URL }, 'list')).rejects.toMatchObject(
    oneLine('PostgreSQL is unavailable'),
  );
});

test('a TRUST_PROXY that names no address is reported in one line', async () => {
  const env = { DATABASE_URL: await newDatabase(), TRUST_PROXY: 'true' };
  await expect(runProgram('main', env)).rejects.toMatchObject(oneLine('TRUST_PROXY'));
});

test('TRUST_PROXY takes a list of addresses, ranges and range names', async () => {
  const TRUST_PROXY = 'loopback, 192.0.2.7,192.0.2.0/24, 2001:db8::/32';
  const env = { DATABASE_URL: await newDatabase(), TRUST_PROXY };
  expect(await runProgram('company', env, 'list')).toContain('no companies');
});

test('create prints the code in groups, and a QR code of the address and the code', async () => {
  const env = { DATABASE_URL: await newDatabase(), PUBLIC_URL: 'sync.example.com/' };
  const output = await runProgram('company', env, 'create', 'Acme Air');
  expect(output).toMatch(/Sync code: ([0-9A-Z]{4}-){4}[0-9A-Z]{4}\n/);
  const invitation = formatInvitation({
    address: 'https://sync.example.com',
    code: codeIn(output),
  });
  expect(output).toContain(await qrcode.toString(invitation, { type: 'terminal', small: true }));
  await expect(runProgram('company', env, 'create', 'acme  air')).rejects.toMatchObject(
    oneLine('already exists'),
  );
});

test('list shows each company by the name that its manager last gave it', async () => {
  const { server, invitation } = await newCompany();
  await server.createCompany('Borealis');
  const phone = await syncedPhone(overHttp, invitation);
  phone.unlock();
  await setCompanyName(phone.journal, 'Acme "Air" & Sons');
  await phone.site();
  await phone.sync();
  expect(await server.company('list')).toMatch(/1 +2 .* Acme "Air" & Sons\n +2 +1 .* Borealis\n/);
  await expect(server.company('rotate', 'Nobody')).rejects.toMatchObject(oneLine('no company'));
});

test('after rotate the old code is refused, and the new one keeps the journal', async () => {
  const { server, invitation } = await newCompany();
  const phone = await syncedPhone(overHttp, invitation);
  const rotated = { ...invitation, code: codeIn(await server.company('rotate', 'acme air')) };
  await phone.site();
  await phone.sync();
  expect(await phone.status()).toMatchObject({ headline: 'badCode', waiting: 1 });

  await phone.engine.join(rotated);
  await phone.sync();
  expect(await (await syncedPhone(overHttp, rotated)).siteNames()).toEqual(['Elm Dental']);
});

test('reset-pin clears the PIN on every phone, and a new one can be set', async () => {
  const { server, invitation } = await newCompany();
  const office = await syncedPhone(overHttp, invitation);
  const truck = await syncedPhone(overHttp, invitation);
  await setPin(office.journal, '1111');
  await syncAll(office, truck);
  expect((await readManagerStatus(truck.journal)).hasPin).toBe(true);

  await server.company('reset-pin', '1');
  await truck.sync();
  await setPin(truck.journal, '2222');
  await syncAll(truck, office);
  await expect(unlockManager(office.journal, '2222')).resolves.toBeUndefined();
});
