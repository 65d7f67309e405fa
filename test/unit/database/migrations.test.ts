import { createDatabase } from '../../../src/database/connection';
import { JournalTooNewError, migrate, MIGRATIONS } from '../../../src/database/migrations';
import { openDatabase } from '../../../src/database/open';
import { listRefrigerants } from '../../../src/database/refrigerants';
import { failEachStatement } from '../../support/failingSqlite';
import { dumpTables } from '../../support/journals';
import { testPhone } from '../../support/phone';
import { memorySqlite } from '../../support/sqlite';

async function usedPhone() {
  const phone = await testPhone();
  await phone.tag();
  const contents = async () => [
    await dumpTables(phone),
    await phone.sqlite.execute('PRAGMA user_version', []),
  ];
  return { sqlite: phone.sqlite, contents };
}

test('a migration and its version move together or not at all, and only once', async () => {
  const { sqlite, contents } = await usedPhone();
  const next = [
    'ALTER TABLE cylinders ADD COLUMN runs DEFAULT 0',
    'UPDATE cylinders SET runs = runs + 1',
  ];
  const upgrade = () => migrate(createDatabase(sqlite), [...MIGRATIONS, next]);
  const before = await contents();
  await failEachStatement(sqlite, upgrade, async () => expect(await contents()).toEqual(before));

  await upgrade();
  expect(await sqlite.execute('SELECT tag, runs FROM cylinders', [])).toEqual([
    { tag: 'JUG-1', runs: 1 },
  ]);
});

test('a journal from a later version of the app is refused, and left as it is', async () => {
  const { sqlite, contents } = await usedPhone();
  await sqlite.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`, []);
  const before = await contents();
  await expect(openDatabase(sqlite)).rejects.toBeInstanceOf(JournalTooNewError);
  expect(await contents()).toEqual(before);
});

test.each(['PRAGMA user_version = 0', 'DROP TABLE journal'])(
  'a journal broken by %j is not wiped',
  async damage => {
    const { sqlite, contents } = await usedPhone();
    await sqlite.execute(damage, []);
    const before = await contents();
    await expect(openDatabase(sqlite)).rejects.toThrow();
    expect(await contents()).toEqual(before);
  },
);

test('a first start that keeps being cut short ends with one whole journal', async () => {
  const sqlite = await memorySqlite();
  const journals = () => sqlite.execute('SELECT id FROM journal', []);
  await failEachStatement(
    sqlite,
    () => openDatabase(sqlite),
    async () => {},
  );
  expect(await journals()).toHaveLength(1);
  expect(await createDatabase(sqlite).read(listRefrigerants)).toHaveLength(12);
});
